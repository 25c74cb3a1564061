import {StyleSheet, View} from 'react-native';
import {
  departureAfter,
  flightAfter,
  type TripDive,
  tripsDivedBy,
} from '../../engine';
import {ALTITUDE_FROM_M, type Trip} from '../../models/trip';
import {useRules} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {OpenerRow} from '../generic/Opener';
import {dayAndTime} from '../plan/history-text';
import {departureText} from './GoingUp';

interface Props {
  trip: Trip;
  /** Undefined until the whole trip is planned. */
  last?: TripDive;
  onOpen(sheet: 'flying' | 'goingUp'): void;
}

/** The times to fly and to go up, at the top of a trip. */
export const AfterDiving = ({
  trip: {highestPointM, elevationM},
  last,
  onOpen,
}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const rules = useRules();
  const goesUp = highestPointM !== null && highestPointM > elevationM;
  const flight = last && flightAfter(last);
  const departure = last && goesUp && departureAfter(last, highestPointM);
  const unknown = last ? '–' : '…';
  return (
    <View style={rules.below}>
      <OpenerRow
        label={t('flying.title')}
        value={flight ? dayAndTime(locale, flight.clockMin) : unknown}
        tone="text"
        onPress={() => onOpen('flying')}
      />
      {flight &&
        tripsDivedBy(last, flight.clockMin).map(({id, name}) => (
          <View key={id} style={styles.flag}>
            <Flag kind="caution" title={t('flying.divesAgain', {name})} />
          </View>
        ))}
      {(goesUp || elevationM > ALTITUDE_FROM_M) && (
        <OpenerRow
          label={
            goesUp
              ? t('goingUp.to', {elevation: f.elevation(highestPointM)})
              : t('goingUp.title')
          }
          value={departure ? departureText(locale, departure) : undefined}
          tone="text"
          onPress={() => onOpen('goingUp')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({flag: {paddingBottom: 8}});
