import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Segment} from '../../engine/segments';
import {Blank, Blanks} from '../generic/Blank';
import {Tag} from '../generic/Chip';
import {Cell, Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {type RowText, tableText} from './table-text';

const WIDTHS = [5.4, 4.2, 4.7, 4.2];

/** All of a row but its two times, which are what an edit changes. */
const StopRow = memo((row: Omit<RowText, 'stop' | 'runTime'>) => (
  <TableRow>
    <Cell isFirst flex={WIDTHS[0]} bold={row.isStop} style={styles.depth}>
      {row.depth}
      {row.remark !== '' && (
        <Text kind="small" tone="muted">{`\n${row.remark}`}</Text>
      )}
    </Cell>
    <Cell flex={WIDTHS[1]} bold={row.isStop} style={styles.stop}>
      <Blank at={0} />
    </Cell>
    <Cell flex={WIDTHS[2]}>
      <Blank at={1} />
    </Cell>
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
      {tableText(words, segments).map(
        ({stop, runTime, ...row}, index, rows) => (
          // Stops count from the surface: an edit adds or drops the deepest.
          <Blanks key={index && rows.length - index} value={[stop, runTime]}>
            <StopRow {...row} />
          </Blanks>
        ),
      )}
    </Table>
  );
};

const styles = StyleSheet.create({
  // These two overlap, since no row has both a long word and a long stop.
  depth: {flexBasis: 16, marginRight: -16},
  stop: {flexBasis: 16, marginLeft: -16},
  switch: {flex: WIDTHS[3], alignItems: 'flex-end'},
});
