import {useMemo} from 'react';
import {View} from 'react-native';
import {
  chainOf,
  hasOutcome,
  isDanger,
  planGradually,
  type PlannedDive,
  planOf,
  type TripDive,
  type Trips,
  type Work,
} from '../../engine';
import {tripIn} from '../../state/edits/arranged';
import {saveDive} from '../../state/edits/dives';
import {useTripsAndDives} from '../../state/open-trip';
import {useWork} from '../../state/work';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Pending} from '../generic/Pending';

interface Later {
  /** Those that are still only planned. */
  later: TripDive[];
  /** When the first of them starts without the edit. */
  savedStartMin: number;
}

function* laterThan(
  {dive, previous, index}: PlannedDive,
  saved: Trips,
): Work<Later | null> {
  const edited = saveDive(dive, {afterDiveId: previous?.id})(saved);
  const chainIn = (library: Trips) =>
    chainOf(tripIn(library, dive.tripId), library);
  const later = (yield* planGradually(chainIn(edited)))
    .slice(index + 1)
    .filter(each => each.dived.length === 0);
  const {slots, diveAt} = chainIn(saved);
  const next = slots.findIndex(slot => slot.id === later.at(0)?.id);
  return next < 0 ? null : {later, savedStartMin: diveAt(next).startMin};
}

const isTroubled = (tripDive: TripDive) =>
  !hasOutcome(tripDive) ||
  tripDive.results.some(result => result.warnings.some(isDanger));

/** What the edit in hand does to the rest of the trip. */
export const LaterDives = ({tripDive}: {tripDive: PlannedDive}) => {
  const library = useTripsAndDives();
  const hasLater =
    tripDive.site.trip.diveIds.filter(id => id !== tripDive.id).length >
    tripDive.index;
  const outlook = useWork(
    useMemo(
      () => (hasLater ? () => laterThan(tripDive, library) : null),
      [hasLater, tripDive, library],
    ),
  );
  return (
    hasLater &&
    outlook !== null && <Pending>{outlook && <Outlook {...outlook} />}</Pending>
  );
};

const Outlook = ({later, savedStartMin}: Later) => {
  const {t, f} = useLocale();
  const next = planOf(later[0]);
  const count = later.filter(isTroubled).length;
  return (
    <View>
      <Pair
        label={t('plan.nextRunTime')}
        value={next ? f.time(next.totalRunTimeMin) : t('plan.noPlan')}
      />
      {next && later[0].startMin !== savedStartMin && (
        <Flag
          kind="info"
          title={t('plan.nextMoves', {
            from: f.clock(savedStartMin),
            to: f.clock(later[0].startMin),
          })}
        />
      )}
      {count > 0 && (
        <Flag kind="danger" title={t('plan.laterTroubled', {count})} />
      )}
    </View>
  );
};
