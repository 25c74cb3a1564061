import {hasPlan, type PlanResult} from '../results';
import {type AnyResult, type PlannedDive, planOf} from '../trip/trip-dive';
import {isDanger, type Warning} from '../warning';

/** The same for two plans' warnings if they are about the same thing, whatever their figures. */
const warningKey = (warning: Warning): string =>
  'gas' in warning
    ? `${warning.code} ${warning.gas.o2Pct}/${warning.gas.hePct}`
    : warning.code;

/** Whether a plan has a danger about the same thing. */
export const hasDangerLike = ({warnings}: PlanResult, danger: Warning) =>
  warnings.some(
    each => isDanger(each) && warningKey(each) === warningKey(danger),
  );

export const dangersAdded = (before: PlanResult, after: PlanResult) =>
  after.warnings.filter(each => isDanger(each) && !hasDangerLike(before, each));

/** The cautions that a plan gains. */
export const cautionsAdded = (before: PlanResult, after: PlanResult) => {
  const known = new Set(before.warnings.map(warningKey));
  return after.warnings.filter(
    each => !isDanger(each) && !known.has(warningKey(each)),
  );
};

/** Each danger to a diver or to anyone on their schedule, once, with those who have it. */
export const dangersFor = ({dive, results}: PlannedDive, member: number) => {
  const together = dive.options.sharedSchedule ? results : [results[member]];
  const dangers = together.flatMap(result => result.warnings.filter(isDanger));
  return [
    ...new Map(dangers.map(each => [warningKey(each), each])).values(),
  ].map(danger => ({
    ...danger,
    diverIds: together
      .filter(result => hasDangerLike(result, danger))
      .map(result => result.diverId),
  }));
};

/** A diver's bailout, if they are on the loop and it has a way up. */
export const bailoutOf = (tripDive: PlannedDive, member: number) => {
  const bailout = planOf(tripDive, member)?.bailout;
  return bailout && hasPlan(bailout) ? bailout : null;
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
