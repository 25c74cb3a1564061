import {dequal} from 'dequal';
import type {Dive} from '../../models/dive';
import {hasPlan, type PlanResult} from '../results';
import type {Trips} from '../trip/calendar';
import type {AnyResult, TripDive} from '../trip/trip-dive';
import {isDanger, type Warning} from '../warning';
import {hasDirectAscent} from './concerns';

// What the two solvers share.

export interface SolverOptions {
  runTimeCapMin?: number;
  /** The library with a changed dive saved in it. A dive that is in no trip has none. */
  save?(dive: Dive): Trips;
}

export interface Goal {
  allowsStops: boolean;
  runTimeCapMin?: number;
}

type Cause =
  | {kind: 'warning'; warning: Warning}
  | {
      kind:
        | 'stops'
        | 'noDirectAscent'
        | 'bailoutStops'
        | 'runTime'
        | 'outOfRange'
        | 'order'
        | 'arrival';
    };

/** What goes wrong, for which diver of this dive or of a later one. */
export type Obstacle = Cause & {member: number; later?: TripDive};

/** How far a search came, and what it ran into there. */
export interface Reach {
  minutes: number | null;
  /** Null if nothing is in the way. */
  obstacle: (Obstacle & {atMin: number}) | null;
}

export interface Solution extends Reach {
  /** The dive with the answer in it, and nothing else changed. */
  dive: Dive | null;
  laterGainingStops: number;
  /** The plan meets the goal, though it lies beyond a value that does not. */
  planPassesBeyond: boolean;
}

export interface Solutions {
  noStops: Solution;
  withStops: Solution | null;
  /** By diver, the plan's dangers on which the solved value has no effect. */
  standing: Warning[][];
}

/** A danger that two plans have with the very same figures does not come from what differs. */
export const dangersInBoth = (one: PlanResult[], other: PlanResult[]) =>
  one.map(({warnings}, member) =>
    warnings.filter(
      warning =>
        isDanger(warning) &&
        other[member].warnings.some(each => dequal(each, warning)),
    ),
  );

const causeIn = (
  result: AnyResult,
  {allowsStops, runTimeCapMin = Infinity}: Goal,
  forbids: (warning: Warning) => boolean,
): Cause | null => {
  if (!hasPlan(result)) {
    return {kind: 'outOfRange'};
  }
  if (!allowsStops && !hasDirectAscent(result)) {
    return {kind: result.kind === 'deco' ? 'stops' : 'noDirectAscent'};
  }
  if ('warnings' in result) {
    const warning = result.warnings.find(forbids);
    if (warning) {
      return {kind: 'warning', warning};
    }
    if (!allowsStops && result.bailout?.kind === 'deco') {
      return {kind: 'bailoutStops'};
    }
  }
  return result.totalRunTimeMin > runTimeCapMin + 1e-9
    ? {kind: 'runTime'}
    : null;
};

/** What keeps a team from a goal. Every danger does, but those that are `standing`. */
export const obstacleTo = (
  goal: Goal,
  results: AnyResult[],
  standing: Warning[][],
  counts: (warning: Warning) => boolean = isDanger,
): Obstacle | null => {
  for (let member = 0; member < results.length; member++) {
    const cause = causeIn(
      results[member],
      goal,
      warning =>
        counts(warning) &&
        !standing[member].some(each => dequal(each, warning)),
    );
    if (cause) {
      return {...cause, member};
    }
  }
  return null;
};
