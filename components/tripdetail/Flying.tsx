import {View} from 'react-native';
import {earliestFlight, type TripDive} from '../../engine';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

export const Flying = ({tripDives}: {tripDives: TripDive[]}) => {
  const {t, f} = useLocale();
  const flight = earliestFlight(tripDives);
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
