import {readTime, type TimeKind, writeTime} from '../../format/typed-time';
import {isInRange, RANGES} from '../../models/limits';
import {themedStyles} from '../../stylesheets/theme';
import {Field, useFieldStyles} from './Field';
import {Input, InputBox} from './Input';
import {useLocale} from './locale';
import {useTyping} from './useTyping';

interface Props {
  label: string;
  error?: string;
  kind: TimeKind;
  value: number;
  onChange(minutes: number): void;
}

/** Hours and minutes on a keypad with no colon. Says how it read the entry. */
export const TimeField = ({label, error, kind, value, onChange}: Props) => {
  const styles = useStyles();
  const field = useFieldStyles();
  const {t, f} = useLocale();
  const range = kind === 'clock' ? RANGES.timeOfDayMin : RANGES.intervalMin;
  const {text, typingError, ...typing} = useTyping(value, onChange, {
    read: typed => readTime(typed, kind),
    write: minutes => writeTime(minutes, kind),
  });
  const outOfRange = isInRange(value, range)
    ? error
    : t('errors.range', {
        min: writeTime(range.min, kind),
        max: writeTime(range.max, kind),
      });
  const problem = typingError ? t(`errors.${typingError}`) : outOfRange;
  const reading =
    kind === 'clock'
      ? t('common.atTime', {time: writeTime(value, kind)})
      : f.duration(value);
  return (
    <Field label={label} hint={reading} error={problem}>
      <InputBox isInvalid={Boolean(problem)}>
        <Input
          label={label}
          isInvalid={Boolean(problem)}
          inputMode="numeric"
          selectTextOnFocus
          style={[field.inset, styles.input]}
          value={text}
          {...typing}
        />
      </InputBox>
    </Field>
  );
};

const useStyles = themedStyles((_, fonts) => ({
  input: {fontSize: 20, fontFamily: fonts.bold},
}));
