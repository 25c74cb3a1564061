import {memo} from 'react';
import type {Segment} from '../../engine/segments';
import {Tag} from '../generic/Chip';
import {Amount} from '../generic/Figures';
import {Table, TableRow} from '../generic/Table';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {tableText, type RowText} from './table-text';

const WIDTHS = [5.4, 3.8, 4.7, 4.4];

const StopRow = memo((row: RowText) => (
  <TableRow widths={WIDTHS}>
    <>
      <Text bold={row.isStop}>{row.depth}</Text>
      {row.remark !== '' && (
        <Text kind="small" tone="muted">
          {row.remark}
        </Text>
      )}
    </>
    <Amount bold={row.isStop}>{row.stop}</Amount>
    <Amount bold={false}>{row.runTime}</Amount>
    {row.isSwitch ? (
      <Tag label={row.gas} tone={row.tone} />
    ) : (
      <Text>{row.gas}</Text>
    )}
  </TableRow>
));

export const StopTable = memo(({segments}: {segments: Segment[]}) => {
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
});
