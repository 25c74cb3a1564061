import {type PropsWithChildren, type Ref, useContext, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {TARGET} from '../../stylesheets/metrics';
import {themedStyles, useTheme} from '../../stylesheets/theme';
import {useFieldStyles} from './Field';
import {FormContext} from './form-context';
import {MAX_TEXT_SCALE} from './Text';

interface Props extends Omit<TextInputProps, 'textAlign' | 'onFocus'> {
  ref?: Ref<TextInput>;
  label: string;
  isInvalid: boolean;
}

/**
 * The text input of every field. Its text must start at the left: Android
 * takes centred text for scrolled, and keeps a swipe that starts on it.
 */
export const Input = ({label, isInvalid, style, ...rest}: Props) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const form = useContext(FormContext);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      // In landscape, Android's own editor would cover the plan.
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.muted}
      style={[styles.input, style]}
      onFocus={form?.reportFocus}
      {...rest}
    />
  );
};

/** The outline around an input, which shows its focus and its error. */
export const InputBox = ({
  isInvalid,
  children,
}: PropsWithChildren<{isInvalid: boolean}>) => {
  const {box} = useFieldStyles();
  const styles = useStyles();
  const [hasFocus, setFocus] = useState(false);
  return (
    <View
      style={[box, hasFocus && styles.focused, isInvalid && styles.invalid]}
      onFocus={() => setFocus(true)}
      onBlur={() => setFocus(false)}>
      {children}
    </View>
  );
};

const useStyles = themedStyles((colors, fonts) => ({
  input: {
    width: '100%',
    minHeight: TARGET,
    paddingVertical: 0,
    fontSize: 16,
    fontFamily: fonts.regular,
    color: colors.text,
  },
  focused: {
    borderColor: colors.label,
    outlineColor: colors.label,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {borderColor: colors.danger, outlineColor: colors.danger},
}));
