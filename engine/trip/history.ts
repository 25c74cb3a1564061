import {midnightOf} from '../../models/clock';
import {partIn} from '../../models/team';
import {cnsAfterRest} from '../assess/oxygen';
import type {DiverStart} from '../results';
import {restUntil} from '../tissues';
import {followAlong, type Outcome, outcomeOf, planFollowed} from './followed';
import {HISTORY_GAP_MIN, restOnTheWay, type Site} from './site';
import type {AnyResult, Place, TripDive} from './trip-dive';

type AnyDive = TripDive<AnyResult>;

/** A diver on leaving the water, linked to the time before that they did. */
export interface Aftermath {
  tripDive: AnyDive;
  before: Aftermath | null;
  /** Null after a dive that has no plan. */
  outcome: Outcome | null;
}

export const surfacedMin = ({outcome, tripDive}: Aftermath): number =>
  outcome?.tissues.timestampMin ?? tripDive.endMin;

/** A diver's dives that ended after `sinceMin`, the latest first. */
export const aftermathsSince = (last: Aftermath | null, sinceMin: number) => {
  const recent = [];
  for (
    let each = last;
    each && surfacedMin(each) > sinceMin;
    each = each.before
  ) {
    recent.push(each);
  }
  return recent;
};

/** A dive counts on the day that it starts. */
export const otuOnDay = (last: Aftermath | null, clockMin: number): number => {
  const midnightMin = midnightOf(clockMin);
  let otu = 0;
  for (const {tripDive, outcome} of aftermathsSince(last, midnightMin)) {
    otu += outcome && tripDive.startMin >= midnightMin ? outcome.otu : 0;
  }
  return otu;
};

/** A diver's state at a site at `clockMin`, after they last left the water. */
export const startAfter = (
  last: Aftermath | null,
  site: Site,
  clockMin: number,
): DiverStart => {
  if (!last?.outcome) {
    const tissues = restUntil(site.rested, site.surfaceBar, clockMin);
    return {tissues, cnsPct: 0, otu: 0, intervalMin: null};
  }
  const {tissues, cnsPct} = last.outcome;
  const intervalMin = clockMin - tissues.timestampMin;
  const onArrival =
    last.tripDive.site.trip === site.trip
      ? tissues
      : restOnTheWay(tissues, site, clockMin);
  return {
    tissues: restUntil(onArrival, site.surfaceBar, clockMin),
    cnsPct: cnsAfterRest(cnsPct, Math.max(0, intervalMin)),
    otu: otuOnDay(last, clockMin),
    intervalMin,
  };
};

/** Within a trip everything carries, however long ago. */
const carriedTo = (last: Aftermath | null, site: Site, clockMin: number) =>
  last &&
  (last.tripDive.site.trip === site.trip ||
    clockMin - surfacedMin(last) < HISTORY_GAP_MIN)
    ? last
    : null;

/** A short dive that falls inside a longer one must not start the rest any sooner. */
const notBefore = (outcome: Outcome, before: Aftermath | null): Outcome =>
  before && surfacedMin(before) > outcome.tissues.timestampMin
    ? {
        ...outcome,
        tissues: {...outcome.tissues, timestampMin: surfacedMin(before)},
      }
    : outcome;

/** `isAsPlanned` if the dive's own results hold for this diver. */
const after = (
  before: Aftermath | null,
  tripDive: AnyDive,
  diverId: string,
  isAsPlanned: boolean,
): Aftermath => {
  const {dive, site, startMin} = tripDive;
  const followed = planFollowed(tripDive, diverId);
  const startAt = (clockMin = startMin) => startAfter(before, site, clockMin);
  const outcome =
    dive &&
    followed &&
    (isAsPlanned
      ? outcomeOf(followed)
      : followAlong(dive, followed, diverId, site.surfaceBar, startAt));
  return {tripDive, before, outcome: outcome && notBefore(outcome, before)};
};

/** What came before a dive, without the dives that ended after `sinceMin`. */
const olderThan = (last: Aftermath | null, sinceMin: number) =>
  (aftermathsSince(last, sinceMin).at(-1) ?? last)?.before ?? null;

/** How a diver last left the water, in any trip, before a dive at this place. */
export const historyAt = (
  {site, previous}: Place<AnyResult>,
  diverId: string,
  orderMin: number,
): Aftermath | null => {
  const others = site.otherDives(
    diverId,
    previous && previous.orderMin,
    orderMin,
  );
  let last = previous && aftermathOf(previous, diverId);
  for (const other of others) {
    const own = aftermathOf(other, diverId);
    const before =
      carriedTo(last, other.site, other.orderMin) ??
      olderThan(own, orderMin - HISTORY_GAP_MIN);
    // Its own history differs if that counts an alternative to this trip.
    last = before === own?.before ? own : after(before, other, diverId, false);
  }
  return carriedTo(last, site, orderMin);
};

const workOutAftermath = (tripDive: AnyDive, diverId: string) => {
  const {dive} = tripDive;
  const before = historyAt(tripDive, diverId, tripDive.orderMin);
  const part = dive && partIn(dive, diverId);
  if (part === 'satOut') {
    return before;
  }
  const lead =
    dive && part === 'assumed' && aftermathOf(tripDive, dive.team[0].diverId);
  return lead && lead.before === before
    ? lead
    : after(before, tripDive, diverId, part === 'listed');
};

/** How a diver last left the water, up to and with this dive; null if they never went in. */
export const aftermathOf = (
  tripDive: AnyDive,
  diverId: string,
): Aftermath | null => {
  if (!tripDive.aftermaths.has(diverId)) {
    tripDive.aftermaths.set(diverId, workOutAftermath(tripDive, diverId));
  }
  return tripDive.aftermaths.get(diverId) ?? null;
};
