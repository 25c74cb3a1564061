import type {Cell, Line, Panel} from '../../services/pdf/printout';
import type {Locale} from '../generic/locale';
import type {RangeText} from '../range/text';
import {type Column, dangerLines, sideBySideText} from '../sidebyside/text';

type Table = Required<Pick<Panel, 'table' | 'below'>>;

export const dangerLine = (text: string): Line => ({
  text: `▲ ${text}`,
  isBold: true,
});

const columnsOf = (first: string, share: number, heads: string[]) => [
  {head: first, share},
  ...heads.map(head => ({head, share: 1, isFigure: true})),
];

/** Plans side by side, as on the slate. */
export const stopsTable = (
  locale: Locale,
  columns: Column[],
  totals: {label: string; values: {text: string}[]}[] = [],
): Table => {
  const {t} = locale;
  const {heads, rows, runTimes, hasDanger} = sideBySideText(locale, columns);
  const depthRows = rows.map((row): Cell[] => [
    {text: row.depth, isBold: row.isStop, tag: row.gas, note: row.remark},
    ...row.cells.map(cell => ({
      text: cell?.stop ?? '',
      isBold: true,
      aside: cell?.runTime ?? '–',
      tag: cell?.gas,
      note: cell?.remark,
    })),
  ]);
  const runTimeRow = [
    {text: t('plan.runTime')},
    ...runTimes.map((time, column) => ({
      text: hasDanger[column] ? `▲${time}` : time,
      isBold: true,
    })),
  ];
  return {
    table: {
      columns: columnsOf(
        t('table.depth'),
        Math.min(1.5, 0.5 + heads.length / 3),
        heads,
      ),
      rows: [
        ...depthRows,
        runTimeRow,
        ...totals.map(({label, values}) => [{text: label}, ...values]),
      ],
    },
    below: [
      ...dangerLines(locale, columns).map(dangerLine),
      {text: t('sideBySide.key')},
    ],
  };
};

/** Run times by depth and time, with the letters of each cell's dangers. */
export const runTimesTable = (
  {t}: Locale,
  {times, rows, dangers}: RangeText,
  key: string,
): Table => ({
  table: {
    columns: columnsOf(t('table.depth'), 1, times),
    rows: rows.map(({depth, cells}) => [
      {text: depth, isBold: true},
      ...cells.map(cell => ({
        text: cell?.runTime ?? '–',
        isBold: cell?.hasStops,
        // Beside the run time, a bailout's would read as a stop and its run time.
        note: [cell?.bailout, cell?.letters && `▲${cell.letters}`]
          .filter(Boolean)
          .join(' '),
      })),
    ]),
  },
  below: [...dangers.map(dangerLine), {text: key}],
});
