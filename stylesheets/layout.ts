import {StyleSheet} from 'react-native';
import {GAP, GUTTER} from './metrics';
import {themedStyles} from './theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  hidden: {display: 'none'},
  besideInput: {paddingVertical: GAP},
  shrink: {flexShrink: 1},
  stack: {gap: GAP},
  tightStack: {gap: 4},
  padded: {padding: GUTTER, gap: GAP},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  /** Label and value pairs that run on like a sentence. */
  pairs: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  spread: {justifyContent: 'space-between'},
  top: {alignItems: 'flex-start'},
  /** For a line of small text whose tap target is taller than it looks. */
  snug: {marginVertical: -GAP},
  middle: {alignItems: 'center'},
  centred: {textAlign: 'center'},
  right: {textAlign: 'right'},
});

export const useRules = themedStyles(colors => ({
  below: {borderBottomWidth: 1, borderColor: colors.hairline},
  above: {borderTopWidth: 1, borderColor: colors.hairline},
}));
