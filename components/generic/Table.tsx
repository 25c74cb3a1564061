import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRules} from '../../stylesheets/layout';
import {Text} from './Text';

interface RowProps {
  /** How the width is shared. The first column is set left, the rest right. */
  widths: readonly number[];
  isHead?: boolean;
}

export const TableRow = ({
  widths,
  isHead,
  children,
}: PropsWithChildren<RowProps>) => (
  <View role="row" accessible style={[styles.row, useRules().below]}>
    {Children.map(children, (child, column) => (
      <View
        role={isHead ? 'columnheader' : 'cell'}
        style={[column ? styles.right : styles.left, {flex: widths[column]}]}>
        {child}
      </View>
    ))}
  </View>
);

interface Props {
  label: string;
  heads: string[];
  widths: readonly number[];
  children: ReactNode;
}

export const Table = ({label, heads, widths, children}: Props) => (
  <View role="table" aria-label={label}>
    <TableRow isHead widths={widths}>
      {heads.map((head, column) => (
        <Text
          key={column}
          kind="small"
          tone="label"
          style={column > 0 && styles.head}>
          {head}
        </Text>
      ))}
    </TableRow>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 5},
  left: {alignItems: 'flex-start'},
  right: {alignItems: 'flex-end'},
  head: {textAlign: 'right'},
});
