import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Segment} from '../../engine/segments';
import {Tag} from '../generic/Chip';
import {Cell, Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {type RowText, tableText} from './table-text';

const WIDTHS = [5.4, 4.2, 4.7, 4.2];

const StopRow = memo((row: RowText) => (
  <TableRow>
    <Cell isFirst flex={WIDTHS[0]} bold={row.isStop}>
      {row.depth}
      {row.remark !== '' && (
        <Text kind="small" tone="muted">{`\n${row.remark}`}</Text>
      )}
    </Cell>
    <Cell flex={WIDTHS[1]} bold={row.isStop}>
      {row.stop}
    </Cell>
    <Cell flex={WIDTHS[2]}>{row.runTime}</Cell>
    {row.isSwitch ? (
      <View role="cell" style={styles.switch}>
        <Tag label={row.gas} tone={row.tone} />
      </View>
    ) : (
      <Cell flex={WIDTHS[3]}>{row.gas}</Cell>
    )}
  </TableRow>
));

export const StopTable = ({segments}: {segments: Segment[]}) => {
  const words = useWords();
  const {t} = words;
  return (
    <Table
      label={t('table.title')}
      heads={[
        t('table.depth'),
        t('table.stop'),
        t('plan.runTime'),
        t('table.gas'),
      ]}
      widths={WIDTHS}>
      {tableText(words, segments).map((row, index, rows) => (
        // Counted from the surface, where an edit changes the fewest rows' places.
        <StopRow key={rows.length - index} {...row} />
      ))}
    </Table>
  );
};

const styles = StyleSheet.create({
  switch: {flex: WIDTHS[3], alignItems: 'flex-end'},
});
