import {planDive} from '../../engine';
import {type DecoEngine, hasPlan, type PlanResult} from '../../engine/results';
import {followWith, siteOf} from '../../engine/trip';
import type {AnyResult, TripDive} from '../../engine/trip/trip-dive';
import {DEFAULT_SETTINGS} from '../../models/settings';
import type {ReplayTrip} from './read-trips';

export const tripDivesOf = <R extends AnyResult>(
  {trip, dives}: ReplayTrip,
  engine: DecoEngine<R>,
): TripDive<R>[] => {
  const site = siteOf(trip, DEFAULT_SETTINGS);
  let previous: TripDive<R> | null = null;
  return dives.map(({dive, settings}) => {
    previous = followWith(engine, {...site, settings}, previous, dive.id, dive);
    return previous;
  });
};

const rounded = (value: number) => Math.round(value * 1000) / 1000;

const rowOf = (result: PlanResult) =>
  hasPlan(result)
    ? {
        kind: result.kind,
        stops: result.stops.map(s => [s.depthM, s.timeMin, Number(s.gasId)]),
        runTimeMin: rounded(result.totalRunTimeMin),
        surfacingGfPct: rounded(result.surfacingGfPct),
        cnsPct: rounded(result.cnsPct),
        otu: rounded(result.otu),
        gasUseL: result.supplies.map(s => rounded(result.gasUseL[s.gas.id])),
        ...(result.kind === 'deco'
          ? {firstStopM: result.firstStopM}
          : {noStopLimitMin: result.noStopLimitMin}),
      }
    : {kind: result.kind};

/** One object a dive, as the replay script prints them. */
export const replay = (trip: ReplayTrip) =>
  tripDivesOf(trip, planDive).map(({results: [lead, ...buddies]}) => ({
    ...rowOf(lead),
    ...(buddies.length ? {team: buddies.map(rowOf)} : {}),
  }));
