import {memo, type PropsWithChildren} from 'react';
import {View, type ViewStyle} from 'react-native';
import {partsOf} from '../../format';
import type {Tone} from '../../stylesheets/colors';
import {GAP, RADIUS} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Blank, Blanks} from './Blank';
import {type Props as TextProps, Text} from './Text';

/** A blank for a number in bold, and its unit plain. */
const WithUnit = memo(({unit, style, ...rest}: TextProps & {unit: string}) => {
  const styles = useStyles();
  const isFigure = rest.kind === 'figure';
  return (
    <Text bold={!isFigure} style={[styles.tabular, style]} {...rest}>
      <Blank />
      {unit !== '' && (
        <Text
          kind={isFigure ? 'small' : rest.kind}
          tone={isFigure ? 'muted' : rest.tone}>
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
});

/** Sets a formatted quantity. */
export const Amount = ({children, ...rest}: TextProps & {children: string}) => {
  const {number, unit} = partsOf(children);
  return (
    <Blanks value={[number]}>
      <WithUnit unit={unit} {...rest} />
    </Blanks>
  );
};

export type LabelledText = [label: string, value: string];

interface Labelled {
  label: string;
  value: string;
  tone?: Tone;
}

/** A blue label over a large value. */
export const Figure = memo(
  ({label, value, tone, style}: Labelled & {style?: ViewStyle}) => {
    const styles = useStyles();
    const {number, unit} = partsOf(value);
    return (
      <Blanks value={[number]}>
        <View accessible style={[styles.figure, style]}>
          <Text kind="small" tone="label">
            {label}
          </Text>
          <WithUnit kind="figure" tone={tone} unit={unit} />
        </View>
      </Blanks>
    );
  },
);

/** A blue label beside a plain value. */
export const Pair = memo(({label, value, tone}: Labelled) => {
  const styles = useStyles();
  return (
    <Blanks value={[` ${value}`]}>
      <Text kind="small" tone={tone} style={styles.figure}>
        <Text kind="small" tone="label">
          {label}
        </Text>
        <Blank />
      </Text>
    </Blanks>
  );
});

/** Figures spread across the page, on the pale badge or bare. */
export const Figures = ({
  badge,
  children,
}: PropsWithChildren<{badge?: boolean}>) => {
  const styles = useStyles();
  return (
    <View style={[styles.figures, badge && styles.badge]}>{children}</View>
  );
};

const useStyles = themedStyles(colors => ({
  tabular: {fontVariant: ['tabular-nums']},
  figure: {maxWidth: '100%'},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: 8,
  },
  badge: {backgroundColor: colors.badge, borderRadius: RADIUS, padding: GAP},
}));
