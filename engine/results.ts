import type {Dive} from '../models/dive';
import type {Draw} from './breathing/gas-use';
import type {Segment, StopKind} from './segments';
import type {TissueState} from './tissues';
import type {RangeReason, Warning} from './warning';

export interface Stop {
  kind: StopKind;
  depthM: number;
  timeMin: number;
  /** When the diver leaves it. */
  runTimeMin: number;
  gasId: string;
}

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

type NoStop = Surfacing & {kind: 'noStop'};

export type Ascent =
  | (Surfacing & {kind: 'deco'; firstStopM: number | null})
  | NoStop
  /** Its segments end with the last level that could be reached. */
  | {kind: 'outOfRange'; reason: RangeReason; segments: Segment[]};

export type Schedule =
  | Exclude<Ascent, NoStop>
  | (NoStop & {
      noStopLimitMin: number;
      /** The first earlier level from which a direct ascent would need stops. */
      heldAtM: number | null;
    });

/** Its segments, run time and oxygen count from the start of the dive. Its stops are its own. */
export type Bailout = Ascent & {
  /** Where and when the diver leaves the loop. */
  fromM: number;
  fromMin: number;
  cnsPct: number;
  otu: number;
};

/** What sharing gas from the worst point takes, and what is left there. */
export interface Minimum {
  depthM: number;
  neededBar: number;
  plannedBar: number;
}

/** One cylinder's gauge, allowing for compressibility. A bailout's is that of its own worst level. */
export interface CylinderUse extends Draw {
  availableL: number;
  startBar: number;
  endBar: number;
  minimum: Minimum | null;
  /** The back gas only, and only with a turn rule. */
  turnBar: number | null;
  hasDanger: boolean;
}

interface Assessment {
  gasUseL: Record<string, number>;
  /** In the kit's order, and a loop's oxygen last. */
  cylinders: CylinderUse[];
  /** On the loop, from the worst level. */
  bailout: Bailout | null;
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

export const stopTimeMin = (plan: {stops: Stop[]}): number =>
  plan.stops.reduce((sum, stop) => sum + stop.timeMin, 0);

/** How a diver enters the water. */
export interface DiverStart {
  tissues: TissueState;
  cnsPct: number;
  /** From the dives that started earlier on the same day. */
  otu: number;
  /** Since they last surfaced, so negative while they are still under water; null before their first dive. */
  intervalMin: number | null;
}

/** Starts and results are one for each diver, the lead first. */
export type DecoEngine<R = PlanResult> = (
  dive: Dive,
  surfaceBar: number,
  starts: DiverStart[],
) => R[];
