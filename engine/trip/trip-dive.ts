import {midnightOf} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {type Water, waterOf} from '../pressure';
import {
  type DiverStart,
  hasPlan,
  type PlanResult,
  type Schedule,
} from '../results';
import type {TissueState} from '../tissues';

/** What all the dives of a trip share. */
export interface Site {
  surfaceBar: number;
  /** A diver who has not dived yet, on arriving. */
  rested: TissueState;
}

/** A diver on leaving the water. */
export interface Aftermath {
  tissues: TissueState;
  cnsPct: number;
  /** The sum for the day that began at `midnightMin`. */
  otu: number;
  midnightMin: number;
}

/** One place in a trip: a dive with its plans, linked to the place before. */
export interface TripDive<R extends AnyResult = PlanResult> {
  id: string;
  /** Null for a dive that the trip lists and storage has lost. */
  dive: Dive | null;
  index: number;
  site: Site;
  previous: TripDive<R> | null;
  /** The earlier dive that has no plan, and so leaves this one without. */
  blockedBy: TripDive<R> | null;
  /** On the site's clock. After a dive with no plan, only the earliest possible. */
  startMin: number;
  endMin: number;
  starts: DiverStart[];
  results: (R | Blocked)[];
  /** Remembers `aftermathOf`, which is asked for any diver at any later dive. */
  aftermaths: Map<string, Aftermath | null>;
}

export type Blocked = Extract<PlanResult, {kind: 'blocked'}>;
export type AnyResult = Schedule | PlanResult;

/** A place whose dive is there. */
export type PlannedDive<R extends AnyResult = PlanResult> = TripDive<R> & {
  dive: Dive;
};

export const hasDive = (tripDive: TripDive): tripDive is PlannedDive =>
  tripDive.dive !== null;

export const divesBefore = (tripDive: TripDive): TripDive[] => {
  const tripDives = [];
  for (let each = tripDive.previous; each; each = each.previous) {
    tripDives.push(each);
  }
  return tripDives.reverse();
};

export const waterAt = ({site, dive}: PlannedDive): Water =>
  waterOf(site.surfaceBar, dive.options.waterType);

/** One diver's plan, the lead's by default; null if they have none. */
export const planOf = (tripDive: TripDive, member = 0) => {
  const result = tripDive.results[member];
  return result && hasPlan(result) ? result : null;
};

export const opensDay = ({previous, startMin}: TripDive): boolean =>
  !previous || previous.startMin < midnightOf(startMin);
