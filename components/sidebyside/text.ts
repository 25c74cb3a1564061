import {
  type AlignedCell,
  type AlignedRow,
  alignPlans,
  type Bailout,
  type Breathing,
  hasPlan,
  type PlanResult,
  type TableRow,
} from '../../engine';
import {roundNearest} from '../../format/rounding';
import type {Tone} from '../../stylesheets/colors';
import type {Locale} from '../generic/locale';
import {fractionsName, gasTone} from '../plan/gas-names';

export interface Column {
  head: string;
  /** A column stays empty if this is null or has no way up. */
  plan: PlanResult | Bailout | null;
  dangers?: string[];
}

/** What is said of a whole row, or else of one of its cells. Unused words are empty. */
export interface Labels {
  /** The gas or setpoint that begins here. */
  gas: string;
  tone: Tone;
  remark: string;
}

export interface CellText extends Labels {
  /** Whole minutes; empty for a level, and for a switch in passing. */
  stop: string;
  runTime: string;
}

export interface DepthText extends Labels {
  depth: string;
  isStop: boolean;
  cells: (CellText | null)[];
}

/** A gas by its fractions, or on the loop its setpoint. */
export const breathingName = (locale: Locale, {gas, setpoint}: Breathing) =>
  setpoint === null
    ? fractionsName(locale, gas)
    : locale.t('sideBySide.setpoint', {setpoint: locale.f.plain(setpoint)});

export const breathingTone = ({gas, setpoint}: Breathing): Tone =>
  setpoint === null ? gasTone(gas) : 'label';

export const remarkOn = ({t}: Locale, {kind}: TableRow) =>
  kind === 'safety' ||
  kind === 'break' ||
  kind === 'passing' ||
  kind === 'travel'
    ? t(`table.${kind}`)
    : '';

const depthText = (locale: Locale, row: AlignedRow): DepthText => {
  const {f} = locale;
  const present = row.cells.filter(cell => cell !== null);
  const [first] = present;
  const isKindShared = present.every(cell => cell.kind === first.kind);
  const isLevel = present.some(cell => cell.kind === 'level');
  const labels = (cell: AlignedCell, hasGas: boolean, hasRemark: boolean) => ({
    gas: hasGas ? breathingName(locale, cell) : '',
    tone: breathingTone(cell),
    remark: hasRemark ? remarkOn(locale, cell) : '',
  });
  return {
    ...labels(first, row.isChangeShared, isKindShared),
    depth: isLevel ? f.depth(row.depthM) : f.stopDepth(row.depthM),
    isStop: !isLevel && present.some(cell => cell.timeMin > 0),
    cells: row.cells.map(
      cell =>
        cell && {
          ...labels(cell, cell.isChange && !row.isChangeShared, !isKindShared),
          stop:
            cell.kind !== 'level' && cell.timeMin > 0
              ? f.runTime(cell.timeMin)
              : '',
          runTime: f.runTime(cell.runTimeMin),
        },
    ),
  };
};

/** Plans side by side in words, for screens, images, shared text and the PDF. */
export const sideBySideText = (locale: Locale, columns: Column[]) => {
  const {f} = locale;
  const plans = columns.map(({plan}) => (plan && hasPlan(plan) ? plan : null));
  return {
    heads: columns.map(column => column.head),
    rows: alignPlans(plans, depthM =>
      f.shown('depth', depthM, roundNearest),
    ).map(row => depthText(locale, row)),
    runTimes: plans.map(plan => (plan ? f.runTime(plan.totalRunTimeMin) : '–')),
    hasDanger: columns.map(column => Boolean(column.dangers?.length)),
  };
};

/** Each danger once, after the heads that have it unless all do. */
export const dangerLines = ({t, f}: Locale, columns: Column[]): string[] => {
  const byHeads = new Map<string, string[]>();
  for (const title of new Set(columns.flatMap(({dangers = []}) => dangers))) {
    const having = columns.filter(({dangers}) => dangers?.includes(title));
    const isOfAll = having.length > 1 && having.length === columns.length;
    const heads = isOfAll ? '' : having.map(({head}) => head).join(' | ');
    byHeads.set(heads, [...(byHeads.get(heads) ?? []), title]);
  }
  return [...byHeads].map(([label, titles]) => {
    const value = titles.join(f.dot);
    return label ? t('common.labelled', {label, value}) : value;
  });
};

/** What fits a screen of 320 points, and a wrist slate. */
export const MAX_COLUMNS = 4;

/** In as few tables as will do, as equal as can be. */
export const inTables = <T>(columns: T[], maxColumns = MAX_COLUMNS): T[][] => {
  const count = Math.ceil(columns.length / maxColumns);
  const size = Math.ceil(columns.length / count);
  return Array.from({length: count}, (_, table) =>
    columns.slice(table * size, (table + 1) * size),
  );
};

/** The table for a chat app, whose proportional font keeps no columns: `21 m: 1 (29) | 1 (34)`. */
export const sideBySideLines = (locale: Locale, columns: Column[]) => {
  const {t} = locale;
  const {heads, rows, runTimes} = sideBySideText(locale, columns);
  const words = (...parts: string[]) => parts.filter(Boolean).join(' ');
  const line = (label: string, values: string[]) =>
    t('common.labelled', {label, value: values.join(' | ')});
  return [
    line(t('table.depth'), heads),
    ...rows.map(row =>
      line(
        words(row.depth, row.gas, row.remark),
        row.cells.map(cell =>
          cell
            ? words(cell.stop, `(${cell.runTime})`, cell.gas, cell.remark)
            : '–',
        ),
      ),
    ),
    line(t('plan.runTime'), runTimes),
    ...dangerLines(locale, columns).map(each => `▲ ${each}`),
  ];
};
