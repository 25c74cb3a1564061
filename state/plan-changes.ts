import {
  chainOf,
  dangersAdded,
  isDanger,
  planGradually,
  planOf,
  type PlanResult,
  type TripDive,
  type Work,
} from '../engine';
import {roundUp} from '../format/rounding';
import type {Library} from '../models/library';

export interface PlanChange {
  before: TripDive;
  after: TripDive;
  /** The first diver whose run time shows differently, or -1. */
  member: number;
  /** Each diver's results, with only the dangers that come or go. */
  gained: PlanResult[];
  lost: PlanResult[];
}

/** Where a diver of one dive is in the other's team, or else who has their place. */
export const memberIn = (other: TripDive, one: TripDive, member: number) => {
  const id = one.results[member]?.diverId;
  const index = other.results.findIndex(({diverId}) => diverId === id);
  return index < 0 ? member : index;
};

const dangersOnlyIn = (one: TripDive, other: TripDive): PlanResult[] =>
  one.results.map((result, member) => {
    const known = other.results[memberIn(other, one, member)];
    return {
      ...result,
      warnings: known
        ? dangersAdded(known, result)
        : result.warnings.filter(isDanger),
    };
  });

export const hasWarnings = (results: PlanResult[]) =>
  results.some(({warnings}) => warnings.length > 0);

const shownRunTime = (tripDive: TripDive, member: number) =>
  roundUp(planOf(tripDive, member)?.totalRunTimeMin ?? 0);

export const changeOf = (before: TripDive, after: TripDive): PlanChange => ({
  before,
  after,
  member: after.results.findIndex(
    (_, member) =>
      shownRunTime(before, memberIn(before, after, member)) !==
      shownRunTime(after, member),
  ),
  gained: dangersOnlyIn(after, before),
  lost: dangersOnlyIn(before, after),
});

/**
 * By trip, the dives whose run time or dangers differ between two libraries of
 * the same dives. Tissues carry across trips, so untouched trips are planned too.
 */
export function* planChanges(
  from: Library,
  to: Library,
): Work<Map<string, PlanChange[]>> {
  const changes = new Map<string, PlanChange[]>();
  for (const trip of from.trips) {
    const before = yield* planGradually(chainOf(trip, from));
    const after = yield* planGradually(chainOf(trip, to));
    changes.set(
      trip.id,
      before
        .map((tripDive, index) => changeOf(tripDive, after[index]))
        .filter(
          ({member, gained, lost}) =>
            member >= 0 || hasWarnings(gained) || hasWarnings(lost),
        ),
    );
  }
  return changes;
}
