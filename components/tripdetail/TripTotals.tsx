import {memo, useCallback, useState} from 'react';
import {View} from 'react-native';
import {
  exposureTrack,
  oxygenByDay,
  plannedLegs,
} from '../../engine/trip/exposure';
import {earliestFlight} from '../../engine/trip/flying';
import type {Leg} from '../../engine/trip/leg';
import {useWork} from '../../state/work';
import {layout} from '../../stylesheets/layout';
import {Note} from '../generic/Note';
import {Pending} from '../generic/Pending';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {DiverChips} from '../plan/DiverChips';
import {OxygenDays} from './OxygenDays';
import {TripChart} from './TripChart';

const Flying = ({legs}: {legs: Leg[]}) => {
  const {t, f} = useWords();
  const flight = earliestFlight(legs);
  return (
    <View style={layout.tightStack}>
      <Text kind="heading">{t('flying.title')}</Text>
      {flight && (
        <Text bold>{`${f.day(flight.clockMin)}${f.dot}${f.clock(
          flight.clockMin,
        )}`}</Text>
      )}
      <Text kind="small">
        {flight
          ? t(`flying.${flight.reason}`, {
              hours: f.amount('hours', flight.hours),
            })
          : t('flying.unknown')}
      </Text>
      <Text kind="small" tone="muted">
        {t('flying.source')}
      </Text>
    </View>
  );
};

/** The whole trip for one diver at a time, and when the team may fly. */
export const TripTotals = memo(({legs}: {legs: Leg[]}) => {
  const {t} = useWords();
  const diverIds = [
    ...new Set(legs.flatMap(leg => leg.results.map(result => result.diverId))),
  ];
  const [chosenId, setChosenId] = useState('');
  const member = Math.max(0, diverIds.indexOf(chosenId));
  const diverId = diverIds[member];
  const totals = useWork(
    useCallback(
      function* () {
        const track = exposureTrack(legs, diverId);
        yield;
        return {track, days: oxygenByDay(legs, diverId)};
      },
      [legs, diverId],
    ),
  );
  const planned = plannedLegs(legs);

  return (
    <View style={layout.padded}>
      <Text kind="heading">{t('trip.whole')}</Text>
      {planned.length < legs.length && (
        <Note kind="caution" text={t('trip.partial')} />
      )}
      <DiverChips
        diverIds={diverIds}
        member={member}
        onChange={index => setChosenId(diverIds[index])}
      />
      {planned.length > 0 && (
        <Pending>
          {totals && (
            <>
              <TripChart
                legs={planned}
                diverId={diverId}
                track={totals.track}
              />
              <OxygenDays days={totals.days} />
            </>
          )}
        </Pending>
      )}
      <Flying legs={legs} />
    </View>
  );
});
