import {hasPlan, type PlanResult} from '../results';
import {divesWithPlans} from './exposure';
import type {TripDive} from './trip-dive';

/** Published guidelines, not the tissue model: see docs/model.md. */
const WAIT_HOURS = {single: 12, repetitive: 18, stops: 48};

export interface Flight {
  clockMin: number;
  hours: number;
  reason: keyof typeof WAIT_HOURS;
}

/** Stops that were entered as levels are still decompression. */
const decompresses = ({kind, warnings}: PlanResult) =>
  kind === 'deco' || warnings.some(({code}) => code === 'noDirectAscent');

/** When everyone on the trip may fly; null while any dive has no plan. */
export const earliestFlight = (tripDives: TripDive[]): Flight | null => {
  if (
    tripDives.length === 0 ||
    divesWithPlans(tripDives).length < tripDives.length
  ) {
    return null;
  }
  const withoutStops = tripDives.length > 1 ? 'repetitive' : 'single';
  return tripDives
    .flatMap(tripDive => tripDive.results.filter(hasPlan))
    .map((plan): Flight => {
      const reason = decompresses(plan) ? 'stops' : withoutStops;
      const hours = WAIT_HOURS[reason];
      const clockMin = plan.tissuesAtSurface.timestampMin + hours * 60;
      return {clockMin, hours, reason};
    })
    .reduce((latest, each) =>
      each.clockMin > latest.clockMin ? each : latest,
    );
};
