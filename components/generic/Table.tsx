import {memo, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRules} from '../../stylesheets/layout';
import {type Props as TextProps, Text} from './Text';

type CellProps = TextProps & {
  /** Its share of the row's width. */
  flex: number;
  isFirst?: boolean;
};

/** One element a cell, because an edit redraws most of a long table. */
export const Cell = memo(({flex, isFirst, ...text}: CellProps) => (
  <Text
    role="cell"
    style={[isFirst ? styles.left : styles.right, {flex}]}
    {...text}
  />
));

export const TableRow = ({children}: PropsWithChildren) => {
  const rules = useRules();
  return (
    <View role="row" accessible style={[styles.row, rules.below]}>
      {children}
    </View>
  );
};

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
}: PropsWithChildren<Props>) => (
  <View role="table" aria-label={label}>
    <TableRow>
      {heads.map((head, column) => (
        <Cell
          key={column}
          role="columnheader"
          kind="small"
          tone="label"
          flex={widths[column]}
          isFirst={column === 0}>
          {head}
        </Cell>
      ))}
    </TableRow>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 5},
  left: {fontVariant: ['tabular-nums']},
  right: {fontVariant: ['tabular-nums'], textAlign: 'right'},
});
