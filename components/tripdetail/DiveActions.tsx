import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from '../../assets/icons';
import {TARGET} from '../../stylesheets/metrics';
import {IconButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import type {Grip} from './useReorder';

/** A finger that moves sooner is scrolling. */
const HOLD_MS = 300;

/** Screen readers reorder from the row's menu instead. */
const Handle = ({index, grip}: {index: number; grip: Grip}) => {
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
};

interface Props {
  id: string;
  name: string;
  index: number;
  /** Null for a dive that cannot be moved. */
  grip: Grip | null;
  onMenu(diveId: string): void;
}

/** The end of a dive's row: its menu, over the handle that drags it. */
export const DiveActions = ({id, name, index, grip, onMenu}: Props) => {
  const {t} = useLocale();
  // A row is read before it is touched, and a gesture takes long to set up.
  const isDue = useDeferredValue(true, false);
  return (
    <View style={styles.actions}>
      {isDue && (
        <IconButton
          icon="more"
          tone="muted"
          label={t('common.actionsFor', {name})}
          onPress={() => onMenu(id)}
        />
      )}
      {isDue && grip && <Handle index={index} grip={grip} />}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {height: 2 * TARGET},
  handle: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
