import {useMemo} from 'react';
import {View} from 'react-native';
import {
  chainFrom,
  isDanger,
  planGradually,
  planOf,
  type TripDive,
} from '../../engine';
import {useDiveTrip} from '../../state/open-dive';
import {useWork} from '../../state/work';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Pending} from '../generic/Pending';

const isTroubled = (tripDive: TripDive) =>
  !planOf(tripDive) ||
  tripDive.results.some(result => result.warnings.some(isDanger));

/** What the edit in hand does to the rest of the trip. */
export const LaterDives = ({tripDive}: {tripDive: TripDive}) => {
  const saved = useDiveTrip()?.chain;
  const next = tripDive.index + 1;
  const start = useMemo(
    () =>
      saved?.slots[next]
        ? () =>
            planGradually(
              chainFrom(
                {site: tripDive.site, previous: tripDive},
                saved.slots.slice(next),
              ),
            )
        : null,
    [tripDive, saved, next],
  );
  const later = useWork(start);
  return (
    saved &&
    start && (
      <Pending>
        {later && (
          <Outlook later={later} savedStartMin={saved.diveAt(next).startMin} />
        )}
      </Pending>
    )
  );
};

const Outlook = ({
  later,
  savedStartMin,
}: {
  later: TripDive[];
  savedStartMin: number;
}) => {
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
