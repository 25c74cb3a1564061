import {midnightOf} from '../../models/clock';
import {otuLimitPassed} from '../assess/warnings';
import {hasPlan} from '../results';
import {saturatedWithAir} from '../tissues';
import {gradients} from '../tolerance';
import type {Work} from '../work';
import {planFollowed, startOf} from './history';
import type {TripDive} from './trip-dive';

/** When a surface interval is sampled, in minutes. Most changes early. */
const REST_SAMPLES = [0, 10, 30, 60, 120, 240, 480];

/** The dives up to the first that has no plan: after it nothing is known. */
export const divesWithPlans = (tripDives: TripDive[]): TripDive[] =>
  tripDives.filter(
    tripDive => tripDive.dive && tripDive.results.every(hasPlan),
  );

export interface ExposurePoint {
  clockMin: number;
  /**
   * The fullest compartment, from rested (0) to its surface M-value (100). A
   * gradient would not do: it is 0 long before the extra gas is gone.
   */
  loadingPct: number;
  cnsPct: number;
}

/** A diver's tissue loading and CNS on entering, on surfacing and in between. */
export const exposureTrack = (
  tripDives: TripDive[],
  diverId: string,
): ExposurePoint[] =>
  divesWithPlans(tripDives).flatMap((tripDive, index, planned) => {
    const {surfaceBar} = tripDive.site;
    const rested = gradients(saturatedWithAir(surfaceBar, 0), surfaceBar);
    const at = (after: TripDive | null, clockMin: number) => {
      const {tissues, cnsPct} = startOf(
        tripDive.site,
        after,
        diverId,
        clockMin,
      );
      const shares = gradients(tissues, surfaceBar).map(
        (gradient, i) => (gradient - rested[i]) / (1 - rested[i]),
      );
      return {clockMin, cnsPct, loadingPct: 100 * Math.max(0, ...shares)};
    };
    const nextMin = planned[index + 1]?.startMin ?? Infinity;
    // On their own schedule, a buddy does not surface when the lead does.
    const ownMin = planFollowed(tripDive, diverId)?.tissuesAtSurface
      .timestampMin;
    const surfacedMin = Math.min(ownMin ?? tripDive.endMin, nextMin);
    return [
      at(tripDive.previous, tripDive.startMin),
      ...REST_SAMPLES.map(minutes => surfacedMin + minutes)
        .filter(clockMin => clockMin <= nextMin)
        .map(clockMin => at(tripDive, clockMin)),
    ];
  });

export interface OxygenDay {
  midnightMin: number;
  peakCnsPct: number;
  otu: number;
  over: {severity: 'danger' | 'caution'; limit: number} | null;
}

/** A dive counts on the day that it starts. */
export const oxygenByDay = (
  tripDives: TripDive[],
  diverId: string,
): OxygenDay[] => {
  const days = new Map<number, OxygenDay>();
  for (const tripDive of divesWithPlans(tripDives)) {
    const plan = planFollowed(tripDive, diverId);
    if (!plan) {
      continue;
    }
    const midnightMin = midnightOf(tripDive.startMin);
    const day = days.get(midnightMin);
    const surfacedMin = plan.tissuesAtSurface.timestampMin;
    const {cnsPct} = startOf(tripDive.site, tripDive, diverId, surfacedMin);
    const {otu} = startOf(tripDive.site, tripDive, diverId, tripDive.startMin);
    const over = otuLimitPassed(otu);
    const peakCnsPct = Math.max(day?.peakCnsPct ?? 0, cnsPct);
    days.set(midnightMin, {midnightMin, peakCnsPct, otu, over});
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
