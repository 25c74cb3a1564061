import {StyleSheet, type TextInputProps} from 'react-native';
import {fitsLength, LIMITS} from '../../models/limits';
import {Field, type FieldProps, useFieldStyles} from './Field';
import {Input, InputBox} from './Input';
import {useLocale} from './locale';

interface Props
  extends FieldProps,
    Pick<TextInputProps, 'placeholder' | 'multiline' | 'autoFocus'> {
  value: string;
  onChange(text: string): void;
  most?: number;
}

/** Text that is too long is refused with a message, never cut. */
export const TextField = ({
  label,
  hint,
  error,
  onChange,
  most = LIMITS.nameLength,
  ...input
}: Props) => {
  const styles = useFieldStyles();
  const {t, f} = useLocale();
  const problem = fitsLength(input.value, most)
    ? error
    : t('errors.tooLong', {most: f.number(most)});
  return (
    <Field label={label} hint={hint} error={problem}>
      <InputBox isInvalid={Boolean(problem)}>
        <Input
          label={label}
          isInvalid={Boolean(problem)}
          style={[styles.inset, input.multiline && own.multiline]}
          onChangeText={onChange}
          {...input}
        />
      </InputBox>
    </Field>
  );
};

const own = StyleSheet.create({
  multiline: {minHeight: 96, paddingVertical: 10, textAlignVertical: 'top'},
});
