import {memo, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../stylesheets/colors';
import {GAP, RADIUS} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {type Props as TextProps, Text} from './Text';

/** Sets a formatted quantity with its number in bold and its unit plain. */
export const Amount = ({
  children,
  style,
  ...rest
}: TextProps & {children: string}) => {
  const styles = useStyles();
  const [number, ...unit] = children.split(' ');
  const isFigure = rest.kind === 'figure';
  return (
    <Text bold={!isFigure} style={[styles.tabular, style]} {...rest}>
      {number}
      {unit.length > 0 && (
        <Text
          kind={isFigure ? 'small' : rest.kind}
          tone={isFigure ? 'muted' : rest.tone}>
          {` ${unit.join(' ')}`}
        </Text>
      )}
    </Text>
  );
};

interface Labelled {
  label: string;
  value: string;
  tone?: Tone;
}

/** A blue label over a large value. */
export const Figure = memo(({label, value, tone}: Labelled) => {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text kind="small" tone="label">
        {label}
      </Text>
      <Amount kind="figure" tone={tone}>
        {value}
      </Amount>
    </View>
  );
});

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
