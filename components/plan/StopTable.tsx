import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Segment} from '../../engine';
import {Tag} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {Cell, Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import {type RowText, tableText} from './table-text';

const WIDTHS = [5.4, 4.2, 4.7, 4.2];

const StopRow = memo((row: RowText) => (
  <TableRow>
    <Cell isFirst flex={WIDTHS[0]} bold={row.isStop} style={styles.depth}>
      {row.depth}
      {row.remark !== '' && (
        <Text kind="small" tone="muted">{`\n${row.remark}`}</Text>
      )}
    </Cell>
    <Cell flex={WIDTHS[1]} bold={row.isStop} style={styles.stop}>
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
  const locale = useLocale();
  const {t} = locale;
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
      {tableText(locale, segments).map((row, index, rows) => (
        // Stops count from the surface: an edit adds or drops the deepest.
        <StopRow key={index && rows.length - index} {...row} />
      ))}
    </Table>
  );
};

const styles = StyleSheet.create({
  // These two overlap, since no row has both a long word and a long stop.
  depth: {flexBasis: 16, marginRight: -16},
  stop: {flexBasis: 16, marginLeft: -16},
  switch: {flex: WIDTHS[3], alignItems: 'flex-end'},
});
