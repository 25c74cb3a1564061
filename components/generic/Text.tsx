import {createContext, memo, useContext} from 'react';
import {Text as NativeText, type TextProps, type TextStyle} from 'react-native';
import type {Tone} from '../../stylesheets/colors';
import {themedStyles} from '../../stylesheets/theme';

export const MAX_TEXT_SCALE = 2;

/** How far the phone's text size may enlarge the text inside. */
export const TextScale = createContext(MAX_TEXT_SCALE);

export interface Props extends TextProps {
  kind?: 'title' | 'heading' | 'figure' | 'body' | 'small' | 'caption';
  tone?: Tone;
  bold?: boolean;
}

export const Text = memo(
  ({kind = 'body', tone, bold, style, ...rest}: Props) => {
    const most = useContext(TextScale);
    const styles = useStyles();
    const tones = useTones();
    const isHeading = kind === 'title' || kind === 'heading';
    return (
      <NativeText
        role={isHeading ? 'heading' : undefined}
        aria-level={kind === 'heading' ? 2 : undefined}
        maxFontSizeMultiplier={kind === 'title' ? Math.min(1.4, most) : most}
        style={[
          styles[kind],
          tones[tone ?? (isHeading ? 'label' : 'text')],
          bold && styles.bold,
          style,
        ]}
        {...rest}
      />
    );
  },
);

const useStyles = themedStyles((_, fonts) => {
  const sized = (
    fontSize: number,
    lineHeight: number,
    fontFamily: string,
  ): TextStyle => ({
    fontSize,
    lineHeight,
    fontFamily,
  });
  return {
    title: sized(26, 34, fonts.bold),
    heading: sized(18, 26, fonts.bold),
    figure: {...sized(21, 26, fonts.bold), fontVariant: ['tabular-nums']},
    body: sized(16, 22, fonts.regular),
    small: sized(14, 20, fonts.regular),
    caption: sized(13, 17, fonts.regular),
    bold: {fontFamily: fonts.medium},
  };
});

const useTones = themedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [tone, {color}]),
  ),
);
