import {midnightOf} from '../../models/clock';
import {otuLimitPassed} from '../assess/warnings';
import {hasPlan} from '../results';
import type {Work} from '../work';
import {planFollowed} from './followed';
import {aftermathOf, historyAt, otuOnDay, startAfter} from './history';
import {loadingScaleAt} from './site';
import {hasOutcome, type TripDive} from './trip-dive';

/** How long the track goes on after the last dive. */
const LAST_REST_MIN = 480;
/** A rest is sampled at times that grow by this factor, as most changes early. */
const SAMPLE_GROWTH = 1.5;
const FIRST_SAMPLE_MIN = 10;

/** The dives up to the first that has no plan: after it nothing is known. */
export const divesWithPlans = (tripDives: TripDive[]): TripDive[] =>
  tripDives.filter(hasOutcome);

export interface ExposurePoint {
  clockMin: number;
  loadingPct: number;
  cnsPct: number;
}

/** A diver's tissue loading and CNS on entering, on surfacing and in between. */
export const exposureTrack = (
  tripDives: TripDive[],
  diverId: string,
): ExposurePoint[] =>
  divesWithPlans(tripDives).flatMap((tripDive, index, planned) => {
    const {site, previous, startMin, orderMin} = tripDive;
    const loadingPctOf = loadingScaleAt(site.surfaceBar);
    const at = (after: TripDive | null, clockMin: number) => {
      const place = {site, previous: after};
      const last = historyAt(place, diverId, Math.max(orderMin, clockMin));
      const {tissues, cnsPct} = startAfter(last, site, clockMin);
      return {clockMin, cnsPct, loadingPct: Math.max(0, loadingPctOf(tissues))};
    };
    // On their own schedule, a buddy does not surface when the lead does.
    const ownMin =
      planFollowed(tripDive, diverId)?.tissuesAtSurface.timestampMin ??
      tripDive.endMin;
    const nextMin = planned[index + 1]?.startMin ?? ownMin + LAST_REST_MIN;
    const points = [
      at(previous, startMin),
      at(tripDive, Math.min(ownMin, nextMin)),
    ];
    for (
      let restMin = FIRST_SAMPLE_MIN;
      ownMin + restMin < nextMin;
      restMin *= SAMPLE_GROWTH
    ) {
      points.push(at(tripDive, ownMin + restMin));
    }
    return points;
  });

export interface OxygenDay {
  midnightMin: number;
  peakCnsPct: number;
  otu: number;
  over: {severity: 'danger' | 'caution'; limit: number} | null;
}

/** A dive counts on the day that it starts, with that day's earlier dives in any trip. */
export const oxygenByDay = (
  tripDives: TripDive[],
  diverId: string,
): OxygenDay[] => {
  const days = new Map<number, OxygenDay>();
  for (const tripDive of divesWithPlans(tripDives)) {
    const last = aftermathOf(tripDive, diverId);
    if (last?.tripDive === tripDive && last.outcome) {
      const midnightMin = midnightOf(tripDive.startMin);
      const otu = otuOnDay(last, midnightMin);
      const peakCnsPct = Math.max(
        days.get(midnightMin)?.peakCnsPct ?? 0,
        last.outcome.cnsPct,
      );
      days.set(midnightMin, {
        midnightMin,
        peakCnsPct,
        otu,
        over: otuLimitPassed(otu),
      });
    }
  }
  return [...days.values()];
};

export interface DiverOxygen {
  diverId: string;
  days: OxygenDay[];
}

/** The same for everyone who is listed on a dive with a plan. */
export function* oxygenByDiver(tripDives: TripDive[]): Work<DiverOxygen[]> {
  const results = divesWithPlans(tripDives).flatMap(
    tripDive => tripDive.results,
  );
  const all = [];
  for (const diverId of new Set(results.map(result => result.diverId))) {
    all.push({diverId, days: oxygenByDay(tripDives, diverId)});
    yield;
  }
  return all;
}

/** The highest of any diver; null while a dive has no plan. */
export const peakCnsPct = (tripDives: TripDive[]): number | null =>
  tripDives.length && tripDives.every(hasOutcome)
    ? Math.max(
        ...tripDives.flatMap(({dived, results}) =>
          (dived.length ? dived : results.filter(hasPlan)).map(
            each => each.cnsPct,
          ),
        ),
      )
    : null;
