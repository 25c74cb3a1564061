import {TextInput, useWindowDimensions, View} from 'react-native';
import {Icon} from '../../assets/icons';
import {roundDown, roundNearest, roundUp} from '../../format/rounding';
import {readNumber} from '../../format/typed-number';
import {unitOf} from '../../format/units';
import {isInRange, type Range} from '../../models/limits';
import {TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Field, type FieldProps, useFieldStyles} from './Field';
import {type Locale, useLocale} from './locale';
import {steady} from './steady';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useTyping} from './useTyping';

interface Props extends FieldProps {
  /** In stored units, and only ever changed by the user's own edit. */
  value: number;
  onChange(value: number): void;
  range: Range;
}

const rangeError = ({t, f}: Locale, {quantity, min, max, aboveMin}: Range) =>
  t(aboveMin ? 'errors.aboveMin' : 'errors.range', {
    min: f.number(f.shown(quantity, min, roundUp)),
    max: f.amount(quantity, max, roundDown),
  });

interface StepperProps {
  label: string;
  direction: 1 | -1;
  onPress(): void;
}

const Stepper = steady(
  'onPress',
  ({label, direction, onPress}: StepperProps) => {
    const styles = useStyles();
    const {t} = useLocale();
    return (
      <Touchable
        aria-label={t(direction > 0 ? 'common.increase' : 'common.decrease', {
          label,
        })}
        style={styles.stepper}
        onPress={onPress}>
        <Icon name={direction > 0 ? 'plus' : 'minus'} size={20} />
      </Touchable>
    );
  },
);

/** The one number field: typed or stepped, in the user's units. */
export const NumberField = steady(
  'onChange',
  ({label, hint, error, value, onChange, range}: Props) => {
    const field = useFieldStyles();
    const styles = useStyles();
    const locale = useLocale();
    const {t, f} = locale;
    const scale = Math.min(2, Math.max(1, useWindowDimensions().fontScale));
    const {quantity} = range;
    const {perStored, step} = unitOf(quantity, f.units);
    const toStored = (shown: number) => roundNearest(shown / perStored, 10);

    const {text, typingError, ...typing} = useTyping(value, onChange, {
      write: stored =>
        f.plain(f.shown(quantity, stored, range.whole && roundNearest)),
      read: typed => {
        const reading = readNumber(typed, range.whole !== undefined);
        return 'value' in reading ? {value: toStored(reading.value)} : reading;
      },
    });
    const outOfRange = isInRange(value, range)
      ? error
      : rangeError(locale, range);
    const problem = typingError ? t(`errors.${typingError}`) : outOfRange;

    const stepper = (direction: 1 | -1) => {
      const steps = f.shown(quantity, value || 0) / step;
      const onGrid = direction > 0 ? roundDown(steps) : roundUp(steps);
      const least = range.aboveMin
        ? step
        : f.shown(quantity, range.min, roundUp);
      const most = f.shown(quantity, range.max, roundDown);
      const next = Math.min(most, Math.max(least, (onGrid + direction) * step));
      return (
        <Stepper
          label={label}
          direction={direction}
          onPress={() => onChange(toStored(next))}
        />
      );
    };

    return (
      <Field label={label} hint={hint} error={problem}>
        <View style={[field.box, problem ? field.invalid : null]}>
          {stepper(-1)}
          <View style={[styles.middle, {height: TARGET * scale}]}>
            <Text kind="small" tone="muted" style={styles.unit} aria-hidden>
              {f.unit(quantity)}
            </Text>
            <TextInput
              aria-label={`${label}, ${f.unit(quantity)}`}
              aria-invalid={Boolean(problem)}
              inputMode={range.whole ? 'numeric' : 'decimal'}
              selectTextOnFocus
              maxFontSizeMultiplier={2}
              style={[
                field.input,
                styles.input,
                {paddingBottom: (UNIT_HEIGHT - 3) * scale},
                text.length > 4 && styles.long,
              ]}
              value={text}
              {...typing}
            />
          </View>
          {stepper(1)}
        </View>
      </Field>
    );
  },
);

const UNIT_HEIGHT = 15;

const useStyles = themedStyles((colors, fonts) => ({
  stepper: {
    width: TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.badge,
  },
  middle: {flex: 1, justifyContent: 'flex-end'},
  long: {fontSize: 13},
  unit: {
    fontSize: 11,
    lineHeight: UNIT_HEIGHT,
    textAlign: 'center',
    letterSpacing: -0.2,
  },
  // Laid over its unit, so that the whole middle takes the tap and typing
  // cannot move anything else.
  input: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontSize: 18,
    fontFamily: fonts.bold,
    fontVariant: ['tabular-nums'],
  },
}));
