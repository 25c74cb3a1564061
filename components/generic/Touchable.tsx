import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** Anything that can be tapped: a button by default, which shows the press. */
export const Touchable = ({style, disabled, ...rest}: Props) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
