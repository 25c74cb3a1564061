import {Icon} from '../../assets/icons';
import {roundDown, roundNearest, roundUp} from '../../format/rounding';
import {readNumber} from '../../format/typed-number';
import {toStored, unitOf} from '../../format/units';
import {isInRange, type Range} from '../../models/limits';
import {TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Field, type GroupedFieldProps, spokenLabel} from './Field';
import {InputBox} from './Input';
import {type Locale, useLocale} from './locale';
import {NumberInput} from './NumberInput';
import {Touchable} from './Touchable';
import {useTyping} from './useTyping';

interface Props extends GroupedFieldProps {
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
  onStep(direction: 1 | -1): void;
}

const Stepper = ({label, direction, onStep}: StepperProps) => {
  const styles = useStyles();
  const {t} = useLocale();
  return (
    <Touchable
      aria-label={t(direction > 0 ? 'common.increase' : 'common.decrease', {
        label,
      })}
      style={styles.stepper}
      onPress={() => onStep(direction)}>
      <Icon name={direction > 0 ? 'plus' : 'minus'} size={20} />
    </Touchable>
  );
};

/** The one number field: typed or stepped, in the user's units. */
export const NumberField = ({
  label,
  group,
  hint,
  error,
  value,
  onChange,
  range,
}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const spoken = spokenLabel(label, group);
  const {quantity} = range;
  const {step} = unitOf(quantity, f.units);

  const {text, typingError, onChangeText, onBlur} = useTyping(value, onChange, {
    write: stored =>
      f.plain(f.shown(quantity, stored, range.whole && roundNearest)),
    read: typed => {
      const reading = readNumber(typed, range.whole !== undefined);
      return 'value' in reading
        ? {value: toStored(quantity, f.units, reading.value)}
        : reading;
    },
  });
  const outOfRange = isInRange(value, range)
    ? error
    : rangeError(locale, range);
  const problem = typingError ? t(`errors.${typingError}`) : outOfRange;

  const stepBy = (direction: 1 | -1) => {
    const steps = f.shown(quantity, value || 0) / step;
    const onGrid = direction > 0 ? roundDown(steps) : roundUp(steps);
    const least = range.aboveMin ? step : f.shown(quantity, range.min, roundUp);
    const most = f.shown(quantity, range.max, roundDown);
    const next = Math.min(most, Math.max(least, (onGrid + direction) * step));
    onChange(toStored(quantity, f.units, next));
  };

  return (
    <Field label={label} hint={hint} error={problem}>
      <InputBox isInvalid={Boolean(problem)}>
        <Stepper label={spoken} direction={-1} onStep={stepBy} />
        <NumberInput
          label={`${spoken}, ${f.unit(quantity)}`}
          text={text}
          // Divers say a gradient factor without its percent.
          unit={quantity === 'gradient' ? undefined : f.unit(quantity)}
          isWhole={range.whole !== undefined}
          isInvalid={Boolean(problem)}
          onChangeText={onChangeText}
          onBlur={onBlur}
        />
        <Stepper label={spoken} direction={1} onStep={stepBy} />
      </InputBox>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  stepper: {
    // Over the edge of a long number's input.
    zIndex: 1,
    width: TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.badge,
  },
}));
