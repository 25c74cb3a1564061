import {StyleSheet, View} from 'react-native';
import type {Moment} from '../../engine/explore/moments';
import {Figure, Figures} from '../generic/Figures';
import {useWords} from '../generic/words';
import {fractionsName} from '../plan/names';

export const ReadOut = ({moment}: {moment: Moment}) => {
  const words = useWords();
  const {t, f} = words;
  const figures = [
    [t('table.depth'), f.depthFelt(moment.depthM)],
    [t('chart.ceiling'), f.ceiling(moment.ceilingM)],
    [t('table.gas'), fractionsName(words, moment.gas)],
    [t('tissues.ppO2'), f.ppO2(moment.ppO2)],
    [t('tissues.gfNow'), f.load(Math.max(...moment.gfPcts))],
    [t('tissues.gfAllowed'), f.load(moment.allowedGfPct)],
  ];
  return (
    <Figures badge>
      {figures.map(([label, value]) => (
        <View key={label} style={styles.third}>
          <Figure label={label} value={value} />
        </View>
      ))}
    </Figures>
  );
};

// Fixed places, so that nothing jumps while the figures change under a drag.
const styles = StyleSheet.create({third: {minWidth: '30%'}});
