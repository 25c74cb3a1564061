import {midnightOf} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {isDived} from '../../models/dived';
import type {DivedResult} from '../dived';
import {type Water, waterOf} from '../pressure';
import {
  type DiverStart,
  hasPlan,
  type PlanResult,
  type Schedule,
} from '../results';
import type {Aftermath} from './history';
import type {Site} from './site';

/** One place in a trip: a dive with its plans, linked to the place before. */
export interface TripDive<R extends AnyResult = PlanResult> {
  id: string;
  /** Null for a dive that the trip lists and storage has lost. */
  dive: Dive | null;
  index: number;
  site: Site;
  /** In the same trip. */
  previous: TripDive<R> | null;
  /** The earlier dive, of any trip, that has no plan and so leaves this one without. */
  blockedBy: TripDive<AnyResult> | null;
  /** On the site's clock, as dived if it was. After a dive with no plan, only the earliest possible. */
  startMin: number;
  endMin: number;
  /** Its turn among other trips' dives: its start, but never before that of `previous`. */
  orderMin: number;
  starts: DiverStart[];
  /** The plans, also once it is dived. */
  results: (R | Blocked)[];
  /** In the team's order. Empty while it is only planned, or is blocked. */
  dived: DivedResult[];
  /** Remembers `aftermathOf`, which is asked for any diver at any later dive. */
  aftermaths: Map<string, Aftermath | null>;
}

export type Blocked = Extract<PlanResult, {kind: 'blocked'}>;
export type AnyResult = Schedule | PlanResult;

/** Where a dive goes: at a site, after a dive or first. */
export type Place<R extends AnyResult = PlanResult> = Pick<
  TripDive<R>,
  'site' | 'previous'
>;

/** A place whose dive is there. */
export type PlannedDive<R extends AnyResult = PlanResult> = TripDive<R> & {
  dive: Dive;
};

export const hasDive = (tripDive: TripDive): tripDive is PlannedDive =>
  tripDive.dive !== null;

/** Whether it is known how everyone left the water. */
export const hasOutcome = ({dive, dived, results}: TripDive<AnyResult>) =>
  dived.length > 0 || (dive !== null && results.every(hasPlan));

export const divesBefore = ({previous}: Place): TripDive[] => {
  const tripDives = [];
  for (let each = previous; each; each = each.previous) {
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
  !previous || previous.orderMin < midnightOf(startMin);

/** An interval after a dive that has no plan gives no time. */
export const hasKnownStart = ({dive, blockedBy}: TripDive): boolean =>
  dive !== null && (!blockedBy || dive.start.kind === 'clock' || isDived(dive));
