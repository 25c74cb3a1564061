import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {
  type DiverOxygen,
  exposureTrack,
  oxygenByDiver,
  plannedLegs,
} from '../../engine/trip/exposure';
import type {Leg} from '../../engine/trip/leg';
import {useDivers} from '../../state/library';
import {useWork} from '../../state/work';
import {layout} from '../../stylesheets/layout';
import {Fold} from '../generic/Fold';
import {Note} from '../generic/Note';
import {Pending} from '../generic/Pending';
import {useWords} from '../generic/words';
import {DiverChips} from '../plan/DiverChips';
import {diverName} from '../plan/names';
import {Notes} from '../plan/Notes';
import {Flying} from './Flying';
import {OxygenDays} from './OxygenDays';
import {TripChart} from './TripChart';

/** A longer trip's chart and table wait for a tap, so that it opens quickly. */
const OPEN_UP_TO_DIVES = 40;

const OxygenWarnings = ({oxygen}: {oxygen: DiverOxygen[]}) => {
  const words = useWords();
  const {t, f} = words;
  const divers = useDivers();
  const messages = oxygen.flatMap(({diverId, days}) =>
    days.map(
      ({midnightMin, otu, over}) =>
        over && {
          kind: over.severity,
          title: diverName(words, divers, diverId),
          text: t('trip.otuOver', {
            day: f.shortDay(midnightMin),
            otu: f.otu(otu),
            limit: over.limit,
          }),
        },
    ),
  );
  return <Notes messages={messages} />;
};

const OneDiver = ({legs, oxygen}: {legs: Leg[]; oxygen: DiverOxygen[]}) => {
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
        legs={plannedLegs(legs)}
        diverId={diverId}
        track={exposureTrack(legs, diverId)}
      />
      <OxygenDays days={days} />
    </>
  );
};

/** When the team may fly, everyone's oxygen warnings, and each diver's whole trip. */
export const TripTotals = ({legs}: {legs?: Leg[]}) => {
  const {t} = useWords();
  const oxygen = useWork(
    useMemo(() => (legs ? () => oxygenByDiver(legs) : null), [legs]),
  );
  return (
    <View style={layout.padded}>
      <Pending>
        {legs && oxygen && (
          <>
            <OxygenWarnings oxygen={oxygen} />
            <Flying legs={legs} />
            <Fold
              title={t('trip.whole')}
              startsOpen={legs.length <= OPEN_UP_TO_DIVES}>
              {plannedLegs(legs).length < legs.length && (
                <Note kind="caution" text={t('trip.partial')} />
              )}
              {oxygen.length > 0 && <OneDiver legs={legs} oxygen={oxygen} />}
            </Fold>
          </>
        )}
      </Pending>
    </View>
  );
};
