import {memo, type PropsWithChildren} from 'react';
import {View, type ViewStyle} from 'react-native';
import {partsOf} from '../../format';
import type {Tone} from '../../stylesheets/colors';
import {GAP, RADIUS} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {type Props as TextProps, Text} from './Text';

/** Sets a formatted quantity: its number in bold, and its unit plain. */
export const Amount = ({
  children,
  kind,
  tone,
  style,
  ...rest
}: TextProps & {children: string}) => {
  const styles = useStyles();
  const {number, unit} = partsOf(children);
  const isFigure = kind === 'figure';
  return (
    <Text
      kind={kind}
      tone={tone}
      bold={!isFigure}
      style={[styles.tabular, style]}
      {...rest}>
      {number}
      {unit !== '' && (
        <Text
          kind={isFigure ? 'caption' : kind}
          tone={isFigure ? 'muted' : tone}>
          {` ${unit}`}
        </Text>
      )}
    </Text>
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
    return (
      <View accessible style={[styles.figure, style]}>
        <Text kind="caption" tone="label">
          {label}
        </Text>
        <Amount kind="figure" tone={tone}>
          {value}
        </Amount>
      </View>
    );
  },
);

/** A blue label beside a plain value. */
export const Pair = memo(({label, value, tone}: Labelled) => {
  const styles = useStyles();
  return (
    <Text kind="small" tone={tone} style={styles.figure}>
      <Text kind="small" tone="label">
        {label}
      </Text>
      {` ${value}`}
    </Text>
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
