import {memo, type PropsWithChildren, useContext} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {layout, useRules} from '../../stylesheets/layout';
import {type Props as TextProps, Text, TextScale} from './Text';

type CellProps = TextProps & {
  /** Its share of the row's width. */
  flex: number;
  isFirst?: boolean;
};

/** One element a cell, because an edit redraws most of a long table. */
export const Cell = memo(({flex, isFirst, style, ...text}: CellProps) => (
  <Text
    role="cell"
    style={[styles.cell, !isFirst && layout.right, {flexGrow: flex}, style]}
    {...text}
  />
));

export const TableRow = ({
  hint,
  children,
}: PropsWithChildren<{hint?: string}>) => {
  const rules = useRules();
  return (
    <View
      role="row"
      accessible
      accessibilityHint={hint}
      style={[styles.row, rules.below]}>
      {children}
    </View>
  );
};

/** Columns cannot stack, so their text grows only as far as the screen is wider. */
const NARROWEST = 300;

interface Props {
  label: string;
  heads: string[];
  widths: readonly number[];
}

export const Table = ({
  label,
  heads,
  widths,
  children,
}: PropsWithChildren<Props>) => {
  const most = useContext(TextScale);
  const {width} = useWindowDimensions();
  return (
    <TextScale value={Math.min(most, Math.max(1, width / NARROWEST))}>
      <View role="table" aria-label={label}>
        {/* VoiceOver does not read the table's own label. */}
        <TableRow hint={label}>
          {heads.map((head, column) => (
            <Cell
              key={column}
              role="columnheader"
              kind="caption"
              tone="label"
              flex={widths[column]}
              isFirst={column === 0}>
              {head}
            </Cell>
          ))}
        </TableRow>
        {children}
      </View>
    </TextScale>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 2},
  cell: {flexBasis: 0, minWidth: 0, fontVariant: ['tabular-nums']},
});
