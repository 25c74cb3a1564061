import {chainFrom, type Place, siteOf, withStopsIn} from '../engine';
import {wallClockMin} from '../models/clock';
import {type Dive, withOptions} from '../models/dive';
import {nextDive} from '../models/profile-fill';
import {
  changedDefaults,
  isQuickPlan,
  QUICK_PLAN_ID,
  quickDive,
  quickTrip,
} from '../models/quick-plan';
import {placeIn} from '../models/trip';
import {
  derived,
  derivedFamily,
  divesByIdState,
  libraryState,
  quickPlanState,
} from './atoms';
import {type OpenTrip, openTripState} from './open-trip';

/** What a route carries to name a dive. An id that is not stored yet stands for a new dive. */
export type DiveIds = {
  tripId: string;
  diveId: string;
  /** A new dive goes on the day of this midnight, or after that dive, or else last. */
  dayMin?: number;
  afterDiveId?: string;
  /** When a quick plan starts. */
  nowMin?: number;
  /** A quick plan that leaves out the earlier dives. */
  isRested?: boolean;
};

export const quickPlanIds = () => ({
  tripId: QUICK_PLAN_ID,
  diveId: QUICK_PLAN_ID,
  nowMin: Math.floor(wallClockMin()),
});

// Apart from its dive, so that remembering an edit does not plan it again.
const quickElevationState = derived(
  'quickElevation',
  get => get(quickPlanState).elevationM,
);
const quickArrivalState = derived(
  'quickArrival',
  get => get(quickPlanState).arrival,
);

const quickTripState = derivedFamily('quickTrip', (nowMin: number, get) =>
  quickTrip(
    {elevationM: get(quickElevationState), arrival: get(quickArrivalState)},
    nowMin,
  ),
);

export const quickDiveState = derivedFamily(
  'quickDive',
  (nowMin: number, get) => {
    const library = get(libraryState);
    const dive = quickDive(library, nowMin);
    const {units, ...options} = changedDefaults(library);
    return withOptions(units ? withStopsIn(dive, units) : dive, options);
  },
);

/** The dive before any edit: as stored, or as a new one starts. */
export const originalState = derivedFamily(
  'original',
  (ids: DiveIds, get): Dive | null => {
    if (isQuickPlan(ids)) {
      return get(quickDiveState(ids.nowMin ?? 0));
    }
    const saved = get(divesByIdState).get(ids.diveId);
    const open = get(openTripState(ids.tripId));
    const next = !saved && open ? nextDive(open.trip, get(libraryState)) : null;
    return saved ?? (next && {...next, id: ids.diveId});
  },
);

export const placeState = derivedFamily(
  'place',
  (ids: DiveIds, get): Place | null => {
    if (isQuickPlan(ids)) {
      return {
        site: siteOf(get(quickTripState(ids.nowMin ?? 0))),
        previous: null,
      };
    }
    const open = get(openTripState(ids.tripId));
    const index = open ? placeIn(open.trip, ids.diveId) : 0;
    return (
      open && {
        site: open.site,
        previous: index ? open.chain.diveAt(index - 1) : null,
      }
    );
  },
);

export const diveTripState = derivedFamily(
  'diveTrip',
  (ids: DiveIds, get): OpenTrip | null => {
    if (!isQuickPlan(ids)) {
      return get(openTripState(ids.tripId));
    }
    const place = get(placeState(ids));
    const slot = {id: ids.diveId, dive: get(originalState(ids))};
    return (
      place && {
        trip: get(quickTripState(ids.nowMin ?? 0)),
        site: place.site,
        chain: chainFrom(place, [slot]),
      }
    );
  },
);
