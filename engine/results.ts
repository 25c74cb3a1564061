import type {Dive} from '../models/dive';
import type {CarriedGas} from '../models/gas';
import type {Segment, StopKind} from './segments';
import type {TissueState} from './tissues';

export interface Stop {
  kind: StopKind;
  depthM: number;
  timeMin: number;
  /** When the diver leaves it. */
  runTimeMin: number;
  gasId: string;
}

export type RangeReason = 'tooLong' | 'noStopDepth' | 'overLine';

interface Surfacing {
  segments: Segment[];
  /** On a no-stop dive, at most a switch off a hypoxic gas and a safety stop. */
  stops: Stop[];
  totalRunTimeMin: number;
  /** From leaving the last level to the surface. */
  ascentTimeMin: number;
  tissuesAtSurface: TissueState;
  surfacingGfPct: number;
}

export type Schedule =
  | (Surfacing & {kind: 'deco'; firstStopM: number | null})
  | (Surfacing & {kind: 'noStop'; noStopLimitMin: number})
  /** Its segments end with the last level that could be reached. */
  | {kind: 'outOfRange'; reason: RangeReason; segments: Segment[]};

type AtDepth = {gas: CarriedGas; depthM: number};

export type Finding =
  | {code: 'outOfRange'; reason: RangeReason}
  | ({code: 'ppO2High'; ppO2: number; limitBar: number} & AtDepth)
  | ({code: 'hypoxic'; ppO2: number} & AtDepth)
  | {code: 'hypoxicAtSurface'; gas: CarriedGas; ppO2: number}
  | {code: 'gasShort'; gas: CarriedGas; usedL: number; availableL: number}
  | {code: 'underReserve'; gas: CarriedGas; endBar: number}
  | ({code: 'minimumGas'; neededBar: number; plannedBar: number} & AtDepth)
  | {code: 'cns'; cnsPct: number; limitPct: number}
  | ({code: 'density'; density: number; limit: number} & AtDepth)
  | ({code: 'narcosis'; narcoticDepthM: number} & AtDepth)
  | ({code: 'counterDiffusion'; n2RisePct: number; heFallPct: number} & AtDepth)
  | {
      code: 'unusedGas';
      gas: CarriedGas;
      reason: 'notRicher' | 'tooRich' | 'outranked';
    }
  | {code: 'fastAscent'; rate: number; limit: number}
  | {code: 'noDirectAscent'; depthM: number}
  | {code: 'otu'; otu: number; limit: number}
  | {code: 'startsOverLine'; gfPct: number; limitPct: number}
  | {code: 'noBreakGas'; oxygenMin: number}
  | {code: 'zeroInterval'};

export type Warning = Finding & {severity: 'danger' | 'caution'};

/** One cylinder's account. Pressures allow for compressibility. */
export interface Supply {
  gas: CarriedGas;
  usedL: number;
  availableL: number;
  startBar: number;
  endBar: number;
  /** What sharing gas from the worst point takes, and what is left there. */
  minimum: {depthM: number; neededBar: number; plannedBar: number} | null;
  /** The bottom gas only. */
  turnBar: number | null;
}

interface Assessment {
  gasUseL: Record<string, number>;
  supplies: Supply[];
  maxPpO2: number;
  /** At surfacing, with what is left from earlier dives. */
  cnsPct: number;
  otu: number;
}

/** One diver's plan for one dive. */
export type PlanResult = {
  diveId: string;
  diverId: string;
  warnings: Warning[];
} & (
  | (Schedule & Assessment)
  | {kind: 'blocked'; blockedById: string}
  /** A stored dive that is outside the forms' limits. */
  | {kind: 'invalid'}
);

export type Surfaced<R = PlanResult> = Extract<R, {kind: 'deco' | 'noStop'}>;

/** With or without a way up, its bottom phase has gas and oxygen figures. */
export type Assessed = Extract<PlanResult, Assessment>;

export const isAssessed = (result: PlanResult): result is Assessed =>
  'segments' in result;

export const hasPlan = <R extends {kind: PlanResult['kind']}>(
  result: R,
): result is Surfaced<R> => result.kind === 'deco' || result.kind === 'noStop';

export const isDanger = (warning: Warning) => warning.severity === 'danger';

export const stopTimeMin = (plan: {stops: Stop[]}): number =>
  plan.stops.reduce((sum, stop) => sum + stop.timeMin, 0);

/** How a diver enters the water. */
export interface DiverStart {
  tissues: TissueState;
  cnsPct: number;
  /** From the dives that started earlier on the same day. */
  otu: number;
  /** Since they last surfaced; null before their first dive. */
  intervalMin: number | null;
}

/** Starts and results are one for each diver, the lead first. */
export type DecoEngine<R = PlanResult> = (
  dive: Dive,
  surfaceBar: number,
  starts: DiverStart[],
) => R[];
