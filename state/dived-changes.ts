import {
  chainOf,
  earliestFlight,
  planGradually,
  type Trips,
  tripsReaching,
  type Work,
} from '../engine';
import {isDived, wasPlanned} from '../models/dived';
import {byId} from '../models/library';
import type {Trip} from '../models/trip';
import {changeOf, type PlanChange} from './plan-changes';

export interface TripChanges {
  /** One for each dive that is still to come. */
  dives: PlanChange[];
  flying: {wasMin: number; nowMin: number} | null;
}

export const restsOnDived = (trip: Trip, library: Trips): boolean => {
  const reaching = byId(tripsReaching(trip, library));
  return library.dives.some(dive => isDived(dive) && reaching.has(dive.tripId));
};

const onlyPlans = ({trips, dives}: Trips): Trips => {
  const unplanned = byId(dives.filter(dive => !wasPlanned(dive)));
  return {
    trips: trips.map(trip => ({
      ...trip,
      diveIds: trip.diveIds.filter(id => !unplanned.has(id)),
    })),
    dives: dives
      .filter(wasPlanned)
      .map(dive => (isDived(dive) ? {...dive, dived: []} : dive)),
  };
};

/** A trip as it stands, against the same trip if everything had gone to plan. */
export function* divedChanges(trip: Trip, library: Trips): Work<TripChanges> {
  const plans = onlyPlans(library);
  const asPlanned = byId(plans.trips).get(trip.id) ?? trip;
  const before = yield* planGradually(chainOf(asPlanned, plans));
  const after = yield* planGradually(chainOf(trip, library));
  const planned = byId(before);
  const [was, now] = [before, after].map(earliestFlight);
  return {
    dives: after.flatMap(tripDive => {
      const plan = planned.get(tripDive.id);
      const isToCome = tripDive.dive && !isDived(tripDive.dive);
      return plan && isToCome ? changeOf(plan, tripDive) : [];
    }),
    flying:
      was && now && was.clockMin !== now.clockMin
        ? {wasMin: was.clockMin, nowMin: now.clockMin}
        : null,
  };
}
