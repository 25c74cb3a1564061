import {StyleSheet, View} from 'react-native';
import type {Reading} from '../../engine';
import {readingText} from '../chart/reading-text';
import {Figure, type LabelledText, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {useAnnounceChange} from '../generic/useAnnounce';
import {fractionsName} from '../plan/gas-names';

export const ReadOut = ({reading}: {reading: Reading}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const {toSurface, gauge, ceiling} = readingText(locale, reading);
  const figures: LabelledText[] = [
    [t('tissues.at'), f.time(reading.timeMin)],
    [t('table.depth'), f.depthFelt(reading.depthM)],
    toSurface,
    reading.setpoint === null
      ? [t('table.gas'), fractionsName(locale, reading.gas)]
      : [t('tissues.setpoint'), f.plain(reading.setpoint)],
  ];
  const pairs: LabelledText[] = [
    ceiling,
    [t('tissues.gfNow'), f.load(Math.max(...reading.gfPcts))],
    [t('tissues.ppO2'), f.ppO2(reading.ppO2)],
    gauge,
  ];
  useAnnounceChange(figures.map(figure => figure.join(' ')).join(', '));
  return (
    <View>
      <View style={styles.line}>
        {figures.map(([label, value], index) => (
          <Figure
            key={index}
            label={label}
            value={value}
            style={styles.quarter}
          />
        ))}
      </View>
      <View style={styles.line}>
        {pairs.map(([label, value], index) => (
          <View key={index} style={styles.half}>
            <Pair label={label} value={value} />
          </View>
        ))}
      </View>
    </View>
  );
};

// Fixed places, so that nothing jumps while the figures change under a drag.
const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap'},
  quarter: {minWidth: '25%'},
  half: {minWidth: '50%'},
});
