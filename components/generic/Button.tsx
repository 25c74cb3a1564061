import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../../assets/icons';
import type {Tone} from '../../stylesheets/colors';
import {layout} from '../../stylesheets/layout';
import {RADIUS, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Action {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

const TONES = {
  primary: 'onBrand',
  secondary: 'label',
  danger: 'danger',
} as const;

export const Button = ({
  label,
  look = 'secondary',
  onPress,
  disabled,
}: Action & {look?: keyof typeof TONES}) => {
  const styles = useStyles();
  return (
    <Touchable
      // With another label it is another control, which a double tap must not reach.
      key={label}
      style={[styles.button, look === 'primary' && styles.primary]}
      onPress={onPress}
      disabled={disabled}>
      <Text bold tone={TONES[look]} style={layout.centred}>
        {label}
      </Text>
    </Touchable>
  );
};

/** Buttons side by side, which stack when their labels do not fit. */
export const Buttons = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  return <View style={styles.buttons}>{children}</View>;
};

type IconAction = Action & {icon: IconName; tone?: Tone};

export const IconButton = ({
  label,
  icon,
  tone,
  onPress,
  disabled,
}: IconAction) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={styles.icon}
      onPress={onPress}
      disabled={disabled}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
};

/** A lesser action, or one line of a menu. */
export const LinkButton = ({
  label,
  icon,
  tone = 'label',
  onPress,
  disabled,
}: IconAction) => {
  const styles = useStyles();
  return (
    <Touchable style={styles.link} onPress={onPress} disabled={disabled}>
      <Icon name={icon} tone={tone} size={20} />
      <Text bold tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
};

/** A word to tap at the end of a line. */
export const TextButton = ({
  label,
  spoken,
  onPress,
  disabled,
}: Action & {spoken?: string}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={spoken}
      style={styles.word}
      disabled={disabled}
      onPress={onPress}>
      <Text kind="small" bold tone="label">
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.badge,
  },
  primary: {backgroundColor: colors.brand},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  icon: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  word: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TARGET,
    paddingVertical: 4,
  },
}));
