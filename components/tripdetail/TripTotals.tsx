import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  type DiverOxygen,
  divesWithPlans,
  exposureTrack,
  oxygenByDiver,
  type TripDive,
} from '../../engine';
import {useDivers} from '../../state/library';
import {useWork} from '../../state/work';
import {layout} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Pending} from '../generic/Pending';
import {Terms} from '../generic/Terms';
import {DiverChips} from '../plan/DiverChips';
import {diverName} from '../plan/names';
import {Notes} from '../plan/Notes';
import {OxygenDays} from './OxygenDays';
import {TripChart} from './TripChart';

/** A longer trip's chart and table wait for a tap, so that it opens quickly. */
const OPEN_UP_TO_DIVES = 40;

const OxygenWarnings = ({oxygen}: {oxygen: DiverOxygen[]}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const messages = oxygen.flatMap(({diverId, days}) =>
    days.map(
      ({midnightMin, otu, over}) =>
        over && {
          kind: over.severity,
          title: diverName(locale, divers, diverId),
          text: t('trip.otuOver', {
            day: f.shortDay(midnightMin),
            otu: f.otu(otu),
            limit: over.limit,
          }),
        },
    ),
  );
  return (
    messages.some(Boolean) && (
      <View style={[layout.stack, styles.warnings]}>
        <Notes messages={messages} />
      </View>
    )
  );
};

const OneDiver = ({
  tripDives,
  oxygen,
}: {
  tripDives: TripDive[];
  oxygen: DiverOxygen[];
}) => {
  const diverIds = oxygen.map(each => each.diverId);
  const [chosenId, setChosenId] = useState(diverIds[0]);
  const member = Math.max(0, diverIds.indexOf(chosenId));
  const {diverId, days} = oxygen[member];
  return (
    <>
      <DiverChips
        diverIds={diverIds}
        member={member}
        onChange={index => setChosenId(diverIds[index])}
      />
      <TripChart
        tripDives={divesWithPlans(tripDives)}
        diverId={diverId}
        track={exposureTrack(tripDives, diverId)}
      />
      <OxygenDays days={days} />
    </>
  );
};

/** Everyone's oxygen warnings, and each diver's whole trip. */
export const TripTotals = ({tripDives}: {tripDives?: TripDive[]}) => {
  const {t} = useLocale();
  const oxygen = useWork(
    useMemo(
      () => (tripDives ? () => oxygenByDiver(tripDives) : null),
      [tripDives],
    ),
  );
  return (
    <View style={[layout.padded, styles.totals]}>
      <Pending>
        {tripDives && oxygen && (
          <>
            <OxygenWarnings oxygen={oxygen} />
            <Fold
              title={t('trip.whole')}
              startsOpen={
                tripDives.length > 1 && tripDives.length <= OPEN_UP_TO_DIVES
              }>
              {divesWithPlans(tripDives).length < tripDives.length && (
                <Note kind="caution" text={t('trip.partial')} />
              )}
              {oxygen.length > 0 && (
                <OneDiver tripDives={tripDives} oxygen={oxygen} />
              )}
            </Fold>
          </>
        )}
      </Pending>
      <Terms />
    </View>
  );
};

const styles = StyleSheet.create({
  // The fold's hairline lies on that of the last row.
  totals: {gap: 0, paddingTop: 0, marginTop: -1},
  warnings: {paddingTop: GUTTER},
});
