import {useRef} from 'react';
import {Pressable, type TextInput, useWindowDimensions} from 'react-native';
import {TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Input} from './Input';
import {MAX_TEXT_SCALE, Text} from './Text';

/** The input reaches this far beyond its text, to be a target for a thumb. */
const REACH = {x: 16, y: 10};
/** Widths in the bold fonts, whose digits are tabular. */
const DIGIT_EM = 0.65;
const MARK_EM = 0.3;
const MAX_EM = 4;

const widthEmOf = (text: string) => {
  const digits = text.replace(/[., ]/g, '').length;
  const widthEm = digits * DIGIT_EM + (text.length - digits) * MARK_EM;
  return Math.min(MAX_EM, Math.max(DIGIT_EM, widthEm));
};

/** What the steppers leave on the narrowest phone. Longer numbers shrink to it. */
const MAX_TEXT_WIDTH = 48;
const FONT_SIZE = 20;

interface Props {
  label: string;
  text: string;
  unit?: string;
  isWhole: boolean;
  isInvalid: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
}

/**
 * A large number with its unit beside it, or under it where there is no room.
 * The input is as wide as its text, which centres it without centring its text.
 */
export const NumberInput = ({
  label,
  text,
  unit,
  isWhole,
  isInvalid,
  onChangeText,
  onBlur,
}: Props) => {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const scale = Math.min(MAX_TEXT_SCALE, useWindowDimensions().fontScale);
  const widthEm = widthEmOf(text);
  const fontSize = Math.min(FONT_SIZE, Math.floor(MAX_TEXT_WIDTH / widthEm));
  const size = {
    fontSize,
    width: Math.ceil(widthEm * fontSize * scale) + 2 * REACH.x,
    height: (TARGET - 2 * REACH.y) * scale + 2 * REACH.y,
  };
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.middle}
      onPress={() => input.current?.focus()}>
      <Input
        ref={input}
        label={label}
        isInvalid={isInvalid}
        inputMode={isWhole ? 'numeric' : 'decimal'}
        selectTextOnFocus
        style={[styles.input, size]}
        value={text}
        onChangeText={onChangeText}
        onBlur={onBlur}
      />
      {unit !== undefined && (
        <Text kind="caption" tone="muted" style={styles.unit} aria-hidden>
          {unit}
        </Text>
      )}
    </Pressable>
  );
};

const useStyles = themedStyles((_, fonts) => ({
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'flex-end',
    justifyContent: 'center',
    columnGap: 4,
    minHeight: TARGET,
  },
  input: {
    flexShrink: 0,
    marginHorizontal: -REACH.x,
    marginVertical: -REACH.y,
    paddingLeft: REACH.x,
    paddingRight: 0,
    fontFamily: fonts.bold,
    fontVariant: ['tabular-nums'],
  },
  unit: {fontSize: 12, lineHeight: 14, marginBottom: 2, letterSpacing: -0.3},
}));
