import {hasPlan, type PlanResult} from '../results';
import type {AnyResult, PlannedDive} from '../trip/trip-dive';
import {isDanger, type Warning} from '../warning';

/** The same for two plans' warnings if they are about the same thing, whatever their figures. */
export const warningKey = (warning: Warning): string =>
  'gas' in warning
    ? `${warning.code} ${warning.gas.o2Pct}/${warning.gas.hePct}`
    : warning.code;

/** The results of one diver and of all who hold the same stops. */
export const onScheduleOf = <R extends AnyResult>(
  {dive, results}: PlannedDive<R>,
  member: number,
) => (dive.options.sharedSchedule ? results : [results[member]]);

/** Each danger to a diver or to anyone on their schedule, once. */
export const dangersFor = (tripDive: PlannedDive, member: number) => {
  const dangers = onScheduleOf(tripDive, member).flatMap(result =>
    result.warnings.filter(isDanger),
  );
  return [...new Map(dangers.map(each => [warningKey(each), each])).values()];
};

/** No stops, and none that a shallow level stands in for. */
export const hasDirectAscent = (result: AnyResult): boolean =>
  result.kind === 'noStop' && result.heldAtM === null;

/** What `after` loses of the free way up that `before` has, if anything. */
export const stopsGained = (before: PlanResult, after: PlanResult) => {
  if (before.kind !== 'noStop' || !hasPlan(after)) {
    return null;
  }
  if (after.kind === 'deco') {
    return 'stops';
  }
  if (hasDirectAscent(before) && !hasDirectAscent(after)) {
    return 'noDirectAscent';
  }
  return before.bailout?.kind === 'noStop' && after.bailout?.kind === 'deco'
    ? 'bailoutStops'
    : null;
};
