import {midnightOf} from '../../models/clock';
import {memberOf, partIn} from '../../models/team';
import {cnsAfterRest, oxygenDose} from '../assess/oxygen';
import {waterOf} from '../pressure';
import {type DiverStart, hasPlan} from '../results';
import {breathe} from '../segments';
import {type Loading, restUntil} from '../tissues';
import type {Aftermath, AnyResult, Site, TripDive} from './trip-dive';

/** The plan that a diver followed on this dive, or null if they stayed dry. */
export const planFollowed = <R extends AnyResult>(
  {dive, results}: TripDive<R>,
  diverId: string,
) => {
  if (!dive || partIn(dive, diverId) === 'satOut') {
    return null;
  }
  const member = memberOf(dive, diverId);
  const result = results[Math.max(0, member)];
  return hasPlan(result) ? result : null;
};

const otuOnDay = (last: Aftermath | null, clockMin: number) =>
  last?.midnightMin === midnightOf(clockMin) ? last.otu : 0;

const workOutAftermath = (tripDive: TripDive<AnyResult>, diverId: string) => {
  const {dive, site, previous} = tripDive;
  const plan = planFollowed(tripDive, diverId);
  if (!dive || !plan) {
    return aftermathOf(previous, diverId);
  }
  // A bare schedule has no oxygen figures, and whoever asked for one needs none.
  const {cnsPct, otu} = 'otu' in plan ? plan : {cnsPct: 0, otu: 0};
  const day = {
    otu: otuOnDay(aftermathOf(previous, diverId), tripDive.startMin) + otu,
    midnightMin: midnightOf(tripDive.startMin),
  };
  if (partIn(dive, diverId) === 'listed') {
    return {tissues: plan.tissuesAtSurface, cnsPct, ...day};
  }
  if (
    aftermathOf(previous, diverId) ===
    aftermathOf(previous, dive.team[0].diverId)
  ) {
    return aftermathOf(tripDive, dive.team[0].diverId);
  }
  const start = startOf(site, previous, diverId, tripDive.startMin);
  const water = waterOf(site.surfaceBar, dive.options.waterType);
  const loading = plan.segments.reduce<Loading>(
    (before, each) =>
      breathe(before, each, water, each.fromM, each.toM, each.durationMin),
    start.tissues,
  );
  return {
    tissues: {...plan.tissuesAtSurface, ...loading},
    cnsPct: start.cnsPct + oxygenDose(plan.segments, water).cnsPct,
    ...day,
  };
};

/** How a diver last left the water, up to this dive; null if they never went in. */
const aftermathOf = (
  tripDive: TripDive<AnyResult> | null,
  diverId: string,
): Aftermath | null => {
  if (tripDive && !tripDive.aftermaths.has(diverId)) {
    tripDive.aftermaths.set(diverId, workOutAftermath(tripDive, diverId));
  }
  return tripDive?.aftermaths.get(diverId) ?? null;
};

/** A diver's state at `clockMin`, after the dives up to `previous`. */
export const startOf = (
  site: Site,
  previous: TripDive<AnyResult> | null,
  diverId: string,
  clockMin: number,
): DiverStart => {
  const last = aftermathOf(previous, diverId);
  const state = last?.tissues ?? site.rested;
  const restMin = Math.max(0, clockMin - state.timestampMin);
  return {
    tissues: restUntil(state, site.surfaceBar, clockMin),
    cnsPct: last ? cnsAfterRest(last.cnsPct, restMin) : 0,
    otu: otuOnDay(last, clockMin),
    intervalMin: last && restMin,
  };
};
