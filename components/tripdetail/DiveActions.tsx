import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Icon} from '../../assets/icons';
import {TARGET} from '../../stylesheets/metrics';
import {IconButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import type {Grip} from './useReorder';

interface HandleProps {
  index: number;
  grip: Grip;
}

/** Screen readers reorder from the row's menu instead. */
const Handle = memo(({index, grip}: HandleProps) => {
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    onActivate: event => grip.lift(index, event.absoluteY),
    onUpdate: event => grip.move(event.absoluteY),
    onDeactivate: event => grip.drop(event.canceled),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="grip" tone="muted" />
      </View>
    </GestureDetector>
  );
});

interface Props extends HandleProps {
  name: string;
  onMenu(): void;
}

/** The end of a dive's row: its menu, over the handle that drags it. */
export const DiveActions = ({name, onMenu, ...handle}: Props) => {
  const {t} = useLocale();
  return (
    <>
      <IconButton
        icon="more"
        tone="muted"
        label={t('common.actionsFor', {name})}
        onPress={onMenu}
      />
      <Handle {...handle} />
    </>
  );
};

const styles = StyleSheet.create({
  handle: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
