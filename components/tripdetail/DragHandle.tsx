import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from '../../assets/icons';
import {TARGET} from '../../stylesheets/metrics';
import type {Grip} from './useReorder';

/** A finger that moves sooner is scrolling. */
const HOLD_MS = 300;

/** Screen readers reorder from the row's menu instead. */
export const DragHandle = memo(({index, grip}: {index: number; grip: Grip}) => {
  const {fingerY, lift, drop} = grip;
  const gesture = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    onActivate: event => {
      'worklet';
      fingerY.set(event.absoluteY);
      scheduleOnRN(lift, index, event.absoluteY);
    },
    onUpdate: event => {
      'worklet';
      fingerY.set(event.absoluteY);
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(drop, event.canceled);
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="grip" tone="muted" />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
