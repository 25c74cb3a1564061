import type {GetRecoilValue} from 'recoil';
import {
  chainFrom,
  newStartIn,
  type Place,
  placeOf,
  quickPlace,
  withStopsIn,
} from '../engine';
import {wallClockMin} from '../models/clock';
import {type Dive, type DiveStart, withOptions} from '../models/dive';
import {diveAfter} from '../models/profile-fill';
import {
  changedDefaults,
  isQuickPlan,
  QUICK_PLAN_ID,
  quickDive,
  quickTrip,
} from '../models/quick-plan';
import {
  derived,
  derivedFamily,
  divesByIdState,
  divesState,
  libraryState,
  quickPlanState,
  tripsState,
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

const tripsAndDives = (get: GetRecoilValue) => ({
  trips: get(tripsState),
  dives: get(divesState),
});

const quickPlaceState = derivedFamily(
  'quickPlace',
  ({nowMin = 0, isRested}: DiveIds, get) =>
    quickPlace(get(quickTripState(nowMin)), tripsAndDives(get), !isRested),
);

/** Where a dive is with this start and team; null if its trip is gone. */
export const placeFor = (
  ids: DiveIds,
  draft: {start: DiveStart; diverIds?: string[]},
  get: GetRecoilValue,
): Place | null => {
  if (isQuickPlan(ids)) {
    return get(quickPlaceState(ids));
  }
  const open = get(openTripState(ids.tripId));
  return (
    open &&
    placeOf(open.trip, tripsAndDives(get), {id: ids.diveId, ...draft}, ids)
  );
};

/** The dive before any edit: as stored, or as a new one starts. */
export const originalState = derivedFamily(
  'original',
  (ids: DiveIds, get): Dive | null => {
    const {tripId, diveId, nowMin = 0} = ids;
    if (isQuickPlan(ids)) {
      return get(quickDiveState(nowMin));
    }
    const open = get(openTripState(tripId));
    const saved = get(divesByIdState).get(diveId);
    if (!open || saved) {
      return (open && saved) ?? null;
    }
    const library = get(libraryState);
    const start = newStartIn(open.trip, library, ids);
    const before = placeFor(ids, {start}, get)?.previous ?? open.chain.slots[0];
    return {...diveAfter(before?.dive, {tripId, start}, library), id: diveId};
  },
);

export const diveTripState = derivedFamily(
  'diveTrip',
  (ids: DiveIds, get): OpenTrip | null => {
    if (!isQuickPlan(ids)) {
      return get(openTripState(ids.tripId));
    }
    const place = get(quickPlaceState(ids));
    const slot = {id: ids.diveId, dive: get(originalState(ids))};
    return {
      trip: place.site.trip,
      site: place.site,
      chain: chainFrom(place, [slot]),
    };
  },
);
