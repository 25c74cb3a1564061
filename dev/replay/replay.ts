import {
  type AnyResult,
  type DecoEngine,
  followWith,
  hasPlan,
  planDive,
  type PlanResult,
  siteOf,
  type TripDive,
} from '../../engine';
import type {ReplayTrip} from './read-trips';

export const tripDivesOf = <R extends AnyResult>(
  {trip, dives}: ReplayTrip,
  engine: DecoEngine<R>,
): TripDive<R>[] => {
  const site = siteOf(trip);
  let previous: TripDive<R> | null = null;
  return dives.map(dive => {
    previous = followWith(engine, site, previous, dive.id, dive);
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
