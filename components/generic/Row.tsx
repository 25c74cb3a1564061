import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, useRules} from '../../stylesheets/layout';
import {GAP, GUTTER, TARGET} from '../../stylesheets/metrics';
import {Touchable} from './Touchable';

interface Props {
  picture: ReactNode;
  /** Controls of their own, outside the part that `onPress` covers. */
  actions: ReactNode;
  onPress(): void;
}

/** A flat list row: a small picture, its text, and a hairline. */
export const Row = ({
  picture,
  actions,
  onPress,
  children,
}: PropsWithChildren<Props>) => {
  const rules = useRules();
  return (
    <View style={[styles.row, rules.below]}>
      <Touchable style={styles.main} onPress={onPress}>
        {picture}
        <View style={layout.fill}>{children}</View>
      </Touchable>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: GUTTER,
    paddingVertical: 10,
  },
  actions: {width: TARGET, justifyContent: 'center'},
});
