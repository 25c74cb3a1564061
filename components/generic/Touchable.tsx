import {useLayoutEffect, useRef} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {usePauseTaps} from './TapGuard';

/** A control that goes this soon after a tap went because of it. */
const EFFECT_MS = 1000;

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

/**
 * Anything that can be tapped: a button by default, which shows the press. If
 * a tap removes it, a second tap does not reach what takes its place.
 */
export const Touchable = ({style, disabled, onPress, ...rest}: Props) => {
  const pauseTaps = usePauseTaps();
  const pressedAt = useRef(-Infinity);
  useLayoutEffect(
    () => () => {
      if (Date.now() - pressedAt.current < EFFECT_MS) {
        pauseTaps();
      }
    },
    [pauseTaps],
  );
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      onPress={() => {
        pressedAt.current = Date.now();
        onPress?.();
      }}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
