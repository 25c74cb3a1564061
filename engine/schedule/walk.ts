import type {Dive, Kit} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import type {PlanSettings} from '../../models/settings';
import type {GfLine} from '../gf-line';
import type {Water} from '../pressure';
import type {RangeReason} from '../results';
import {breathe, type Segment, type SegmentKind} from '../segments';
import type {Loading} from '../tissues';

export const STOP_STEP_M = 3;
/** For the stops, and apart from them for the travel up. */
export const MAX_DECO_MIN = 300;

/** One diver, part of the way through a dive. */
export interface Walker {
  kit: Kit;
  loading: Loading;
  gas: CarriedGas;
  /** Breathed in place of `gas` during an oxygen break. */
  breakGas: CarriedGas | null;
  /** How far into the round of oxygen and break. */
  oxygenMin: number;
  line: GfLine;
  segments: Segment[];
}

/** A team on one schedule, as it is worked out. Never leaves this folder. */
export interface Walk {
  dive: Dive;
  settings: PlanSettings;
  water: Water;
  team: Walker[];
  depthM: number;
  timeMin: number;
  stopsMin: number;
  travelUpMin: number;
  failure: RangeReason | null;
}

export const freshLine = ({gfLow, gfHigh}: Kit): GfLine => ({
  gfLow,
  gfHigh,
  firstStopM: null,
});

const hasFirstStop = (diver: Walker) => diver.line.firstStopM !== null;

export const isPastFirstStop = (walk: Walk) => walk.team.some(hasFirstStop);

export const isStopDepth = (depthM: number) => depthM % STOP_STEP_M === 0;

/** The deepest multiple of 3 m that is shallower than `depthM`. */
export const stopAbove = (depthM: number): number =>
  (Math.ceil(depthM / STOP_STEP_M) - 1) * STOP_STEP_M;

/** Takes the whole team through one segment. */
export const advance = (
  walk: Walk,
  kind: SegmentKind,
  toM: number,
  durationMin: number,
): void => {
  const {depthM: fromM, timeMin: startMin, team} = walk;
  for (let i = 0; i < team.length; i++) {
    const diver = team[i];
    const {loading: before, breakGas} = diver;
    const gas = breakGas ?? diver.gas;
    diver.loading = breathe(before, gas, walk.water, fromM, toM, durationMin);
    diver.segments.push({
      kind: breakGas && (kind === 'deco' || kind === 'switch') ? 'break' : kind,
      fromM,
      toM,
      startMin,
      durationMin,
      gas,
      line: diver.line,
      before,
      after: diver.loading,
    });
  }
  walk.depthM = toM;
  walk.timeMin += durationMin;
};

export const travelUp = (walk: Walk, toM: number): void => {
  const {ascentRate, decoAscentRate} = walk.dive;
  const slowed = decoAscentRate !== null && isPastFirstStop(walk);
  const minutes = (walk.depthM - toM) / (slowed ? decoAscentRate : ascentRate);
  advance(walk, 'ascent', toM, minutes);
  walk.travelUpMin += minutes;
  if (walk.travelUpMin > MAX_DECO_MIN + 1e-9) {
    walk.failure ??= 'tooLong';
  }
};
