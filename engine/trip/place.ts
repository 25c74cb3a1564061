import {surfacingMin, tripStartMin} from '../../models/clock';
import type {Dive, DiveStart} from '../../models/dive';
import {divedStartMin, entryFor, isDived} from '../../models/dived';
import {totalBottomMin} from '../../models/levels';
import {hasValidSite} from '../../models/trip';
import {type DivedResult, followDived} from '../dived';
import {planDive} from '../plan-dive';
import {type DecoEngine, hasPlan} from '../results';
import {danger} from '../warning';
import {
  type Aftermath,
  aftermathsSince,
  historyAt,
  startAfter,
} from './history';
import {memoised} from './memoised';
import type {Site} from './site';
import {
  type AnyResult,
  type Blocked,
  hasOutcome,
  type Place,
  type PlannedDive,
  type TripDive,
} from './trip-dive';

/** How long passing an M-value stays a danger on later dives. */
const OVER_M_VALUE_MIN = 48 * 60;

/** When a dive starts, if what it follows ends at `afterMin`. */
export const startMinOf = (start: DiveStart, afterMin: number): number =>
  start.kind === 'clock' ? start.clockMin : afterMin + start.intervalMin;

/** A dive's times at a place, which are known before it is planned. */
export const timesAt = (
  {site, previous}: Place<AnyResult>,
  dive: Dive | null,
) => {
  const afterMin = previous?.endMin ?? tripStartMin(site.trip);
  const plannedMin = dive ? startMinOf(dive.start, afterMin) : afterMin;
  const startMin = (dive && divedStartMin(dive)) ?? plannedMin;
  const orderMin = Math.max(startMin, previous?.orderMin ?? startMin);
  return {plannedMin, startMin, orderMin};
};

const withPassedMValue = <R extends AnyResult | DivedResult>(
  result: R,
  last: Aftermath | null,
  startMin: number,
): R => {
  let gfPct = 0;
  for (const {outcome} of aftermathsSince(last, startMin - OVER_M_VALUE_MIN)) {
    gfPct = Math.max(gfPct, outcome?.overGfPct ?? 0);
  }
  return gfPct > 0 && 'warnings' in result
    ? {
        ...result,
        warnings: [
          danger({code: 'afterOverMValue', gfPct}),
          ...result.warnings,
        ],
      }
    : result;
};

const followTeam = memoised((dive, surfaceBar, starts) =>
  dive.team.map((kit, member) =>
    followDived(dive, kit, surfaceBar, () => starts[member]),
  ),
);

/** Puts a dive, or the gap that a lost one leaves, after `previous`. */
export const followWith = <R extends AnyResult, D extends Dive | null>(
  engine: DecoEngine<R>,
  site: Site,
  previous: TripDive<R> | null,
  id: string,
  dive: D,
): TripDive<R> & {dive: D} => {
  const place = {site, previous};
  const {plannedMin, startMin, orderMin} = timesAt(place, dive);
  const histories = (dive?.team ?? []).map(kit =>
    historyAt(place, kit.diverId, orderMin),
  );
  const unknown =
    previous && !hasOutcome(previous)
      ? previous
      : histories.find(last => last && !last.outcome)?.tripDive;
  const blockedBy = unknown ? unknown.blockedBy ?? unknown : null;
  const tripDive: TripDive<R> & {dive: D} = {
    id,
    dive,
    index: previous ? previous.index + 1 : 0,
    site,
    previous,
    blockedBy,
    startMin,
    endMin: startMin,
    orderMin,
    starts: [],
    results: [],
    dived: [],
    aftermaths: new Map(),
  };
  if (!dive) {
    return tripDive;
  }
  if (blockedBy) {
    tripDive.results = dive.team.map(
      ({diverId}): Blocked => ({
        kind: 'blocked',
        diveId: id,
        diverId,
        blockedById: blockedBy.id,
        warnings: [],
      }),
    );
  } else {
    const warned = <T extends R | DivedResult>(result: T, member: number) =>
      withPassedMValue(result, histories[member], startMin);
    tripDive.starts = histories.map(last => startAfter(last, site, plannedMin));
    tripDive.results = engine(dive, site.surfaceBar, tripDive.starts).map(
      warned,
    );
    if (isDived(dive) && hasValidSite(site.trip)) {
      const starts = histories.map((last, member) =>
        startAfter(last, site, entryFor(dive, member).startMin),
      );
      tripDive.dived = followTeam(dive, site.surfaceBar, starts).map(warned);
    }
  }
  const lead: AnyResult = tripDive.results[0];
  tripDive.endMin =
    tripDive.dived.at(0)?.tissuesAtSurface.timestampMin ??
    surfacingMin(
      startMin,
      hasPlan(lead) ? lead.totalRunTimeMin : totalBottomMin(dive),
    );
  return tripDive;
};

export const planAt = ({site, previous}: Place, dive: Dive): PlannedDive =>
  followWith(planDive, site, previous, dive.id, dive);
