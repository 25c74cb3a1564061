import {StyleSheet} from 'react-native';
import type {Moment} from '../../engine';
import {Figure, Figures} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {fractionsName} from '../plan/gas-names';

export const ReadOut = ({moment}: {moment: Moment}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const figures = [
    [t('table.depth'), f.depthFelt(moment.depthM)],
    [t('chart.ceiling'), f.ceiling(moment.ceilingM)],
    [t('table.gas'), fractionsName(locale, moment.gas)],
    [t('tissues.ppO2'), f.ppO2(moment.ppO2)],
    [t('tissues.gfNow'), f.load(Math.max(...moment.gfPcts))],
    [t('tissues.gfAllowed'), f.load(moment.allowedGfPct)],
  ];
  return (
    <Figures badge>
      {figures.map(([label, value]) => (
        <Figure key={label} label={label} value={value} style={styles.third} />
      ))}
    </Figures>
  );
};

// Fixed places, so that nothing jumps while the figures change under a drag.
const styles = StyleSheet.create({third: {minWidth: '30%'}});
