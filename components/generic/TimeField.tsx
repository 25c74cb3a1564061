import {TextInput, View} from 'react-native';
import {readTime, type TimeKind, writeTime} from '../../format/typed-time';
import {isInRange, RANGES} from '../../models/limits';
import {themedStyles} from '../../stylesheets/theme';
import {Field, useFieldStyles} from './Field';
import {useLocale} from './locale';
import {steady} from './steady';
import {useTyping} from './useTyping';

interface Props {
  label: string;
  error?: string;
  kind: TimeKind;
  value: number;
  onChange(minutes: number): void;
}

/** Hours and minutes on a keypad with no colon. Says how it read the entry. */
export const TimeField = steady(
  'onChange',
  ({label, error, kind, value, onChange}: Props) => {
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
        <View style={[field.box, problem ? field.invalid : null]}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(problem)}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={2}
            style={[field.input, field.inset, styles.input]}
            value={text}
            {...typing}
          />
        </View>
      </Field>
    );
  },
);

const useStyles = themedStyles((_, fonts) => ({
  input: {fontSize: 18, fontFamily: fonts.bold},
}));
