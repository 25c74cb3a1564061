import {type StyleProp, type TextStyle, View} from 'react-native';
import type {Tone} from '../../stylesheets/colors';
import {RADIUS, TARGET} from '../../stylesheets/metrics';
import {themedStyles, useTheme} from '../../stylesheets/theme';
import {steady} from './steady';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {UNSEEN} from './unseen';

interface Props {
  label: string;
  tone?: Tone;
}

/** An outlined word that is only read. */
export const Tag = ({label, tone = 'label'}: Props) => {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.tag, {borderColor: colors[tone]}]}>
      <Text kind="small" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
};

interface ChipProps extends Props {
  onPress(): void;
  /** Given, the chip is one of a set to choose from. */
  chosen?: boolean;
  disabled?: boolean;
  spoken?: string;
  /** A longer label, whose size the chip keeps. */
  roomFor?: string;
}

export const Chip = steady(
  'onPress',
  ({
    label,
    tone = 'label',
    chosen,
    spoken,
    roomFor = label,
    ...rest
  }: ChipProps) => {
    const {colors} = useTheme();
    const styles = useStyles();
    const isShort = label !== roomFor;
    const text = (locale: string, style: StyleProp<TextStyle>) => (
      <Text kind="small" bold tone={chosen ? 'onBrand' : tone} style={style}>
        {locale}
      </Text>
    );
    return (
      <Touchable
        role={chosen === undefined ? 'button' : 'radio'}
        aria-checked={chosen}
        aria-label={spoken}
        style={[
          styles.tag,
          styles.chip,
          {borderColor: colors[tone]},
          chosen && styles.chosen,
        ]}
        {...rest}>
        {text(roomFor, isShort && UNSEEN)}
        {isShort && text(label, styles.over)}
      </Touchable>
    );
  },
);

const useStyles = themedStyles(colors => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  chip: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  over: {position: 'absolute'},
  chosen: {backgroundColor: colors.brand},
}));
