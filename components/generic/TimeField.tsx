import {useState} from 'react';
import {View} from 'react-native';
import {
  alsoMinutes,
  readTime,
  type TimeKind,
  writeTime,
} from '../../format/typed-time';
import {isInRange, RANGES} from '../../models/limits';
import {themedStyles} from '../../stylesheets/theme';
import {TextButton} from './Button';
import {Field, useFieldStyles} from './Field';
import {Input, InputBox} from './Input';
import {useLocale} from './locale';
import {ArrivalShield} from './TapGuard';
import {useTyping} from './useTyping';

interface Props {
  label: string;
  error?: string;
  kind: TimeKind;
  /** Says how it read the entry only while that is not plain to see. */
  isCompact?: boolean;
  value: number;
  onChange(minutes: number): void;
}

/** Hours and minutes on a keypad with no colon. Says how it read the entry. */
export const TimeField = ({
  label,
  error,
  kind,
  isCompact,
  value,
  onChange,
}: Props) => {
  const styles = useStyles();
  const field = useFieldStyles();
  const {t, f} = useLocale();
  const range = kind === 'clock' ? RANGES.timeOfDayMin : RANGES.intervalMin;
  const {text, typingError, onChangeText, onBlur} = useTyping(value, onChange, {
    read: typed => readTime(typed, kind),
    write: minutes => writeTime(minutes, kind),
  });
  // Outlives the typed text, which a tap on the offer may tidy first.
  const [entry, setEntry] = useState('');
  const asRead = readTime(entry, kind);
  const otherMin =
    kind === 'duration' && 'value' in asRead && asRead.value === value
      ? alsoMinutes(entry)
      : undefined;
  const outOfRange = isInRange(value, range)
    ? error
    : t('errors.range', {
        min: writeTime(range.min, kind),
        max: writeTime(range.max, kind),
      });
  const problem = typingError ? t(`errors.${typingError}`) : outOfRange;
  const time = writeTime(value, kind);
  const atTime = text === time ? '' : t('common.atTime', {time});
  const reading = kind === 'clock' ? atTime : f.duration(value);
  return (
    <Field
      label={label}
      hint={isCompact && text === time ? undefined : reading}
      error={problem}>
      <InputBox isInvalid={Boolean(problem)}>
        <Input
          label={label}
          isInvalid={Boolean(problem)}
          inputMode="numeric"
          selectTextOnFocus
          style={[field.inset, styles.input]}
          value={text}
          onChangeText={typed => {
            setEntry(typed);
            onChangeText(typed);
          }}
          onBlur={onBlur}
        />
        {otherMin !== undefined && (
          <View style={styles.offer}>
            <TextButton
              label={t('common.meant', {time: f.interval(otherMin)})}
              spoken={t('common.use', {value: f.interval(otherMin)})}
              onPress={() => onChange(otherMin)}
            />
            <ArrivalShield />
          </View>
        )}
      </InputBox>
    </Field>
  );
};

const useStyles = themedStyles((colors, fonts) => ({
  input: {
    flexShrink: 1,
    minWidth: 0,
    paddingRight: 0,
    fontSize: 20,
    fontFamily: fonts.bold,
  },
  offer: {paddingHorizontal: 8, backgroundColor: colors.badge},
}));
