import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../stylesheets/colors';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Cell, Table, TableRow} from '../generic/Table';
import {DepthRow} from './DepthRow';
import {
  type Column,
  dangerLines,
  inTables,
  MAX_COLUMNS,
  sideBySideText,
} from './text';

/** A figure for each column, under the run times. */
export interface Total {
  label: string;
  values: {text: string; tone?: Tone}[];
}

/** The depth's share of a row, where each plan has 1. */
const depthFlexFor = (columns: number) => 0.4 + 0.3 * columns;

interface Props {
  /** The table's name, for screen readers. */
  label: string;
  columns: Column[];
  totals?: Total[];
}

/** Up to four plans, a row a depth: the minutes at each stop, and then its run time. */
export const SideBySide = ({label, columns, totals = []}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const {heads, rows, runTimes, hasDanger} = sideBySideText(locale, columns);
  const depthFlex = depthFlexFor(columns.length);
  const isTight = columns.length >= MAX_COLUMNS;
  const digits = Math.max(...runTimes.map(time => time.length));
  const kind = isTight ? 'small' : 'body';
  return (
    <View style={layout.tightStack}>
      <Table
        label={label}
        heads={[
          t('table.depth'),
          ...heads.map(head => head.replaceAll(f.dot, '\n')),
        ]}
        widths={[depthFlex, ...heads.map(() => 1)]}>
        {rows.map((row, index) => (
          <DepthRow
            // Stops count from the surface: an edit adds or drops the deepest.
            key={rows.length - index}
            row={row}
            depthFlex={depthFlex}
            isTight={isTight}
            digits={digits}
          />
        ))}
        <TableRow>
          <Cell isFirst flex={depthFlex} kind="small">
            {t('plan.runTime')}
          </Cell>
          {runTimes.map((time, column) => (
            <Cell
              key={column}
              flex={1}
              bold
              kind={kind}
              tone={hasDanger[column] ? 'danger' : 'text'}>
              {hasDanger[column] ? `▲\u00a0${time}` : time}
            </Cell>
          ))}
        </TableRow>
        {totals.map((total, index) => (
          <TableRow key={index}>
            <Cell isFirst flex={depthFlex} kind="small" tone="label">
              {total.label}
            </Cell>
            {total.values.map(({text, tone}, column) => (
              <Cell key={column} flex={1} kind="small" tone={tone}>
                {text}
              </Cell>
            ))}
          </TableRow>
        ))}
      </Table>
      {dangerLines(locale, columns).map(line => (
        <Flag key={line} kind="danger" title={line} />
      ))}
    </View>
  );
};

/** Any number of plans, in as many tables as they need. */
export const SideBySideTables = ({
  label,
  columns,
}: Omit<Props, 'totals'>): ReactNode =>
  inTables(columns).map((some, index) => (
    <SideBySide key={index} label={label} columns={some} />
  ));
