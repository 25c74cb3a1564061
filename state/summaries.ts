import hash from '@emotion/hash';
import {useCallback, useMemo} from 'react';
import {useRecoilValue} from 'recoil';
import {
  chainFrom,
  ENGINE_VERSION,
  outlineOf,
  planGradually,
  planOf,
  siteOf,
  type Slot,
  slotsOf,
  startMinOf,
  type Work,
} from '../engine';
import {DAY_MIN, tripStartMin} from '../models/clock';
import type {Dive} from '../models/dive';
import {totalBottomMin} from '../models/levels';
import type {Trip} from '../models/trip';
import type {ResultCache, TripSummary} from '../services/cache-service';
import {recordText} from '../services/storage/record-text';
import {divesByIdState, tripsState} from './atoms';
import {useServices} from './services';
import {useWork} from './work';

type Dives = ReadonlyMap<string, Dive>;

const LOOK_BACK_MIN = 2 * DAY_MIN;
/** No supported ascent, stops and travel together, takes longer. */
const LONGEST_ASCENT_MIN = 600;

function* summarise(
  trip: Trip,
  slots: Slot[],
  cache: ResultCache,
): Work<TripSummary> {
  const key = hash(
    [
      JSON.stringify([ENGINE_VERSION, trip]),
      ...slots.map(({dive}) => dive && recordText(dive)),
    ].join(),
  );
  const cached = cache.get(trip.id, key);
  if (cached) {
    return cached;
  }
  const tripDives = yield* planGradually(
    chainFrom({site: siteOf(trip), previous: null}, slots),
  );
  const first = tripDives.length ? planOf(tripDives[0]) : null;
  const summary = {
    outline: first ? outlineOf(first.segments) : [],
    surfacingsMin: tripDives.map(tripDive => tripDive.endMin),
  };
  cache.put(trip.id, key, summary);
  return summary;
}

const knownSlots = new WeakMap<Trip, Slot[]>();

/** The same list until one of the trip's own dives changes. */
const steadySlotsOf = (trip: Trip, dives: Dives) => {
  const fresh = slotsOf(trip, dives);
  const known = knownSlots.get(trip);
  const slots = known?.every(({dive}, i) => dive === fresh[i].dive)
    ? known
    : fresh;
  knownSlots.set(trip, slots);
  return slots;
};

/** A trip's first profile and its dates, from the result cache where it can be. */
export const useTripSummary = (trip: Trip, isWanted: boolean) => {
  const {cache} = useServices();
  const dives = useRecoilValue(divesByIdState);
  const slots = useMemo(() => steadySlotsOf(trip, dives), [trip, dives]);
  return useWork(
    useCallback(() => summarise(trip, slots, cache), [trip, slots, cache]),
    isWanted,
  );
};

const latestEndMin = (trip: Trip, dives: Dives) =>
  trip.diveIds
    .flatMap(id => dives.get(id) ?? [])
    .reduce(
      (clockMin, dive) =>
        startMinOf(dive.start, clockMin) +
        totalBottomMin(dive) +
        LONGEST_ASCENT_MIN,
      tripStartMin(trip),
    );

/** Another trip with a dive that ends between 48 h before `fromMin` and `toMin`. */
export const useUncountedTrip = (
  tripId: string,
  fromMin: number,
  toMin = fromMin,
) => {
  const {cache} = useServices();
  const trips = useRecoilValue(tripsState);
  const dives = useRecoilValue(divesByIdState);
  const search = useCallback(
    function* (): Work<Trip | null> {
      const sinceMin = fromMin - LOOK_BACK_MIN;
      for (const trip of trips) {
        if (
          trip.id !== tripId &&
          tripStartMin(trip) < toMin &&
          latestEndMin(trip, dives) >= sinceMin
        ) {
          const {surfacingsMin} = yield* summarise(
            trip,
            slotsOf(trip, dives),

            cache,
          );
          if (surfacingsMin.some(min => min >= sinceMin && min <= toMin)) {
            return trip;
          }
        }
      }
      return null;
    },
    [cache, trips, dives, tripId, fromMin, toMin],
  );
  return useWork(search);
};
