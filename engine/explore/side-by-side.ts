import {isSameMix} from '../../models/gas';
import type {Segment} from '../segments';
import {tableOf, type TableRow} from '../table';

/** A plan, or a bailout, whose own rows begin at `fromMin`. */
interface Course {
  segments: Segment[];
  fromMin?: number;
}

export interface AlignedCell extends TableRow {
  /** The diver goes onto this gas or setpoint here. */
  isChange: boolean;
}

export interface AlignedRow {
  depthM: number;
  /** One for each plan; null where it passes this depth by. */
  cells: (AlignedCell | null)[];
  /** Every plan makes the same change here, so that it can be said once. */
  isChangeShared: boolean;
}

/** A cell, and what decides its row. */
interface Entry {
  cell: AlignedCell;
  /** Counts the changes of direction: even on a way down, and odd on a way up. */
  phase: number;
  depth: number;
  /** Orders what happens at one depth. */
  rank: number;
}

const RANKS = {
  travel: 0,
  level: 0,
  deco: 1,
  switch: 1,
  safety: 1,
  passing: 1,
  break: 2,
  surface: 3,
};

const breatheAlike = (a: TableRow, b: TableRow) =>
  a.setpoint === b.setpoint && (a.setpoint !== null || isSameMix(a.gas, b.gas));

const entriesOf = (segments: Segment[], shown: (depthM: number) => number) => {
  const rows = tableOf(segments);
  let phase = 0;
  return rows.slice(0, -1).map((row, index): Entry => {
    const {kind, depthM, setpoint} = row;
    const isUnderWay = kind === 'travel' || kind === 'passing';
    if (isUnderWay && rows[index + 1].depthM > depthM) {
      phase += phase % 2;
    } else if (phase % 2 === 0) {
      phase += 1;
    } else if (depthM > rows[index - 1].depthM) {
      phase += 2;
    }
    const isChange =
      row.isSwitch ||
      kind === 'travel' ||
      setpoint !== (rows[index - 1]?.setpoint ?? null);
    return {
      cell: {...row, isChange},
      phase,
      depth: shown(depthM),
      rank: RANKS[kind],
    };
  });
};

/** A bailout's time at depth stands beside the level that it leaves. */
const fromBailout = (entries: Entry[], fromMin: number) => {
  const own = entries.filter(({cell}) => cell.runTimeMin > fromMin);
  own[0].cell.kind = 'switch';
  return own;
};

const order = (a: Entry, b: Entry) =>
  a.phase - b.phase ||
  (a.phase % 2 ? b.depth - a.depth : a.depth - b.depth) ||
  a.rank - b.rank;

const queuesOf = (
  courses: (Course | null)[],
  shown: (depthM: number) => number,
) => {
  const queues = courses.map(each =>
    each ? entriesOf(each.segments, shown) : [],
  );
  const lastPhases = queues.map(queue => queue.at(-1)?.phase ?? 0);
  const lastPhase = Math.max(...lastPhases);
  return queues.map((queue, column) => {
    const fromMin = courses[column]?.fromMin;
    // Last ascents belong together, however often each plan went down again.
    return fromMin === undefined
      ? queue.map(each =>
          each.phase === lastPhases[column]
            ? {...each, phase: lastPhase}
            : each,
        )
      : fromBailout(queue, fromMin);
  });
};

/** A lone level that is the same in every plan says only what was entered. */
const withoutCommonBottom = (rows: AlignedRow[], plans: number) => {
  const cells = rows[0]?.cells.filter(cell => cell !== null) ?? [];
  const isCommon =
    cells.length === plans &&
    cells.every(
      cell =>
        !cell.isChange &&
        Math.abs(cell.runTimeMin - cells[0].runTimeMin) < 1e-6,
    );
  const rest = rows.slice(1);
  const isLone = rest.every(row => row.cells.every(c => c?.kind !== 'level'));
  return isCommon && isLone && rest.length ? rest : rows;
};

/**
 * Several plans' tables as one, a row a depth, with each column in the order that it
 * is dived. Depths share a row if `shown` makes the same figure of them.
 */
export const alignPlans = (
  courses: (Course | null)[],
  shown = (depthM: number) => depthM,
): AlignedRow[] => {
  const queues = queuesOf(courses, shown);
  const heads = () => queues.flatMap(queue => queue.slice(0, 1));
  const firsts = heads().map(({cell}) => cell);
  const startAlike = firsts.every(cell => breatheAlike(cell, firsts[0]));
  if (!startAlike) {
    firsts.forEach(cell => (cell.isChange = true));
  }

  const rows: AlignedRow[] = [];
  for (let waiting = heads(); waiting.length; waiting = heads()) {
    const [next] = waiting.sort(order);
    const cells = queues.map(queue =>
      queue.length && !order(queue[0], next) ? queue.shift()!.cell : null,
    );
    const changes = cells.filter(
      cell => cell?.isChange && breatheAlike(cell, next.cell),
    );
    // Plans that begin alike share that, also if they begin at different depths.
    const isSharedStart =
      startAlike &&
      cells.every(cell => !cell || (cell.isChange && firsts.includes(cell)));
    rows.push({
      depthM: next.cell.depthM,
      cells,
      isChangeShared: changes.length === firsts.length || isSharedStart,
    });
  }
  return withoutCommonBottom(rows, firsts.length);
};
