import {midnightOf} from '../../models/clock';
import {otuLimitPassed} from '../assess/warnings';
import type {Work} from '../explore/work';
import {hasPlan} from '../results';
import {saturatedWithAir} from '../tissues';
import {gradients} from '../tolerance';
import {planFollowed, startOf} from './history';
import type {Leg} from './leg';

/** When a surface interval is sampled, in minutes. Most changes early. */
const REST_SAMPLES = [0, 10, 30, 60, 120, 240, 480];

/** The legs up to the first that has no plan: after it nothing is known. */
export const plannedLegs = (legs: Leg[]): Leg[] =>
  legs.filter(leg => leg.dive && leg.results.every(hasPlan));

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
export const exposureTrack = (legs: Leg[], diverId: string): ExposurePoint[] =>
  plannedLegs(legs).flatMap((leg, index, planned) => {
    const {surfaceBar} = leg.site;
    const rested = gradients(saturatedWithAir(surfaceBar, 0), surfaceBar);
    const at = (after: Leg | null, clockMin: number) => {
      const {tissues, cnsPct} = startOf(leg.site, after, diverId, clockMin);
      const shares = gradients(tissues, surfaceBar).map(
        (gradient, i) => (gradient - rested[i]) / (1 - rested[i]),
      );
      return {clockMin, cnsPct, loadingPct: 100 * Math.max(0, ...shares)};
    };
    const nextMin = planned[index + 1]?.startMin ?? Infinity;
    // On their own schedule, a buddy does not surface when the lead does.
    const ownMin = planFollowed(leg, diverId)?.tissuesAtSurface.timestampMin;
    const surfacedMin = Math.min(ownMin ?? leg.endMin, nextMin);
    return [
      at(leg.previous, leg.startMin),
      ...REST_SAMPLES.map(minutes => surfacedMin + minutes)
        .filter(clockMin => clockMin <= nextMin)
        .map(clockMin => at(leg, clockMin)),
    ];
  });

export interface OxygenDay {
  midnightMin: number;
  peakCnsPct: number;
  otu: number;
  over: {severity: 'danger' | 'caution'; limit: number} | null;
}

/** A dive counts on the day that it starts. */
export const oxygenByDay = (legs: Leg[], diverId: string): OxygenDay[] => {
  const days = new Map<number, OxygenDay>();
  for (const leg of plannedLegs(legs)) {
    const plan = planFollowed(leg, diverId);
    if (!plan) {
      continue;
    }
    const midnightMin = midnightOf(leg.startMin);
    const day = days.get(midnightMin);
    const surfacedMin = plan.tissuesAtSurface.timestampMin;
    const {cnsPct} = startOf(leg.site, leg, diverId, surfacedMin);
    const {otu} = startOf(leg.site, leg, diverId, leg.startMin);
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
export function* oxygenByDiver(legs: Leg[]): Work<DiverOxygen[]> {
  const results = plannedLegs(legs).flatMap(leg => leg.results);
  const all = [];
  for (const diverId of new Set(results.map(result => result.diverId))) {
    all.push({diverId, days: oxygenByDay(legs, diverId)});
    yield;
  }
  return all;
}
