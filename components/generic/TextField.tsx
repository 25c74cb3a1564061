import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {fitsLength, LIMITS} from '../../models/limits';
import {useTheme} from '../../stylesheets/theme';
import {Field, type FieldProps, useFieldStyles} from './Field';
import {useLocale} from './locale';
import {steady} from './steady';

interface Props
  extends FieldProps,
    Pick<TextInputProps, 'placeholder' | 'multiline' | 'autoFocus'> {
  value: string;
  onChange(text: string): void;
  most?: number;
}

/** Text that is too long is refused with a message, never cut. */
export const TextField = steady(
  'onChange',
  ({
    label,
    hint,
    error,
    onChange,
    most = LIMITS.nameLength,
    ...input
  }: Props) => {
    const {colors} = useTheme();
    const styles = useFieldStyles();
    const {t, f} = useLocale();
    const problem = fitsLength(input.value, most)
      ? error
      : t('errors.tooLong', {most: f.number(most)});
    return (
      <Field label={label} hint={hint} error={problem}>
        <View style={[styles.box, problem ? styles.invalid : null]}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(problem)}
            style={[
              styles.input,
              styles.inset,
              input.multiline && own.multiline,
            ]}
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={2}
            onChangeText={onChange}
            {...input}
          />
        </View>
      </Field>
    );
  },
);

const own = StyleSheet.create({
  multiline: {minHeight: 96, paddingVertical: 10, textAlignVertical: 'top'},
});
