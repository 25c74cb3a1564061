import {surfacePressureBar} from '../../engine';
import {roundNearest} from '../../format/rounding';
import {maxDepthMOf, runTimeMinOf} from '../../models/dived';
import type {Mix} from '../../models/gas';
import {RANGES} from '../../models/limits';
import {DiveError, type DiveProblem} from './problems';
import {type LogStep, type Reading, stepsFrom} from './readings';

/** All that is taken from a file: nothing of the diver, the place or the computer. */
export interface LoggedDive {
  /** Its place in the file, from 1. */
  number: number;
  /** On the computer's clock. */
  startMin: number;
  /** Null where the file has none that could be true. */
  surfaceBar: number | null;
  steps: LogStep[];
  maxDepthM: number;
  runTimeMin: number;
  lacksGas: boolean;
  lacksSetpoint: boolean;
}

export interface SkippedDive {
  number: number;
  startMin: number | null;
  problem: DiveProblem;
  detail: string;
}

export interface Log {
  /** In the file's order. */
  dives: (LoggedDive | SkippedDive)[];
  /** Those that the file defines, whether or not it says who breathed them. */
  mixes: Mix[];
  /** The file does not say how far its clock is from the site's. */
  isUtc: boolean;
}

/** Reading pauses often, with the share that is done. */
export type LogWork = Generator<number, Log, void>;

export const isSkipped = (dive: Log['dives'][number]): dive is SkippedDive =>
  'problem' in dive;

const LOWEST_SURFACE_BAR = surfacePressureBar(RANGES.elevationM.max);
const HIGHEST_SURFACE_BAR = 1.1;
const DETAIL_LENGTH = 40;

/** Null for fractions that no gas has. */
export const mixOf = (o2Pct: number, hePct: number): Mix | null => {
  const mix = {o2Pct: roundNearest(o2Pct, 1), hePct: roundNearest(hePct, 1)};
  return mix.o2Pct >= 1 && mix.hePct >= 0 && mix.o2Pct + mix.hePct <= 100
    ? mix
    : null;
};

/** A dive from what `read` finds, or else the reason that there is none. */
export const loggedDive = (
  about: {number: number; startMin: number | null; surfaceBar: number},
  read: () => Reading[],
): LoggedDive | SkippedDive => {
  const {number, startMin, surfaceBar} = about;
  try {
    const steps = stepsFrom(read());
    if (startMin === null) {
      throw new DiveError('noStart');
    }
    const isPossible =
      surfaceBar >= LOWEST_SURFACE_BAR && surfaceBar <= HIGHEST_SURFACE_BAR;
    return {
      number,
      startMin,
      surfaceBar: isPossible ? surfaceBar : null,
      steps,
      maxDepthM: maxDepthMOf(steps),
      runTimeMin: runTimeMinOf(steps),
      lacksGas: steps.some(step => step.mix === null),
      lacksSetpoint: steps.some(step => step.isLoop && step.loopBar === null),
    };
  } catch (error) {
    if (!(error instanceof DiveError)) {
      throw error;
    }
    const detail = error.detail.slice(0, DETAIL_LENGTH);
    return {number, startMin, problem: error.problem, detail};
  }
};
