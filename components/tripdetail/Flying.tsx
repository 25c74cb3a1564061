import {View} from 'react-native';
import {earliestFlight} from '../../engine/trip/flying';
import type {Leg} from '../../engine/trip/leg';
import {layout} from '../../stylesheets/layout';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';

export const Flying = ({legs}: {legs: Leg[]}) => {
  const {t, f} = useWords();
  const flight = earliestFlight(legs);
  return (
    <View style={layout.tightStack}>
      <Text kind="heading">{t('flying.title')}</Text>
      {flight && (
        <Text bold>
          {f.day(flight.clockMin) + f.dot + f.clock(flight.clockMin)}
        </Text>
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
