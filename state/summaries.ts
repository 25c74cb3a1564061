import {useCallback} from 'react';
import {useRecoilValue} from 'recoil';
import {ENGINE_VERSION} from '../engine';
import type {Work} from '../engine/explore/work';
import {outlineOf} from '../engine/segments';
import {planOnward, siteOf, slotsOf} from '../engine/trip';
import {planOf} from '../engine/trip/leg';
import {DAY_MIN, tripStartMin} from '../models/clock';
import type {Dive} from '../models/dive';
import {totalBottomMin} from '../models/levels';
import {type PlanSettings, planSettingsOf} from '../models/settings';
import type {Trip} from '../models/trip';
import type {ResultCache, TripSummary} from '../services/cache-service';
import {divesByIdState, tripsState} from './atoms';
import {useSettings} from './library';
import {useServices} from './services';
import {useWork} from './work';

type Dives = ReadonlyMap<string, Dive>;

const LOOK_BACK_MIN = 2 * DAY_MIN;
/** No supported ascent, stops and travel together, takes longer. */
const LONGEST_ASCENT_MIN = 600;

/** Plans a trip that is not the open one, pausing after each dive. */
export const planGradually = (
  trip: Trip,
  dives: Dives,
  settings: PlanSettings,
) =>
  planOnward(
    {site: siteOf(trip, settings), previous: null},
    slotsOf(trip, dives),
  );

function* summarise(
  trip: Trip,
  dives: Dives,
  settings: PlanSettings,
  cache: ResultCache,
): Work<TripSummary> {
  const inputs = trip.diveIds.map(id => dives.get(id));
  const key = JSON.stringify([
    ENGINE_VERSION,
    planSettingsOf(settings),
    trip,
    inputs,
  ]);
  const cached = cache.get(trip.id, key);
  if (cached) {
    return cached;
  }
  const legs = yield* planGradually(trip, dives, settings);
  const first = legs.length ? planOf(legs[0]) : null;
  const summary = {
    outline: first ? outlineOf(first.segments) : [],
    surfacingsMin: legs.map(leg => leg.endMin),
  };
  cache.put(trip.id, key, summary);
  return summary;
}

const useSummarise = () => {
  const {cache} = useServices();
  const dives = useRecoilValue(divesByIdState);
  const settings = useSettings();
  return useCallback(
    (trip: Trip) => summarise(trip, dives, settings, cache),
    [dives, settings, cache],
  );
};

/** A trip's first profile and its dates, from the result cache where it can be. */
export const useTripSummary = (trip: Trip, isWanted: boolean) => {
  const summaryOf = useSummarise();
  return useWork(
    useCallback(() => summaryOf(trip), [summaryOf, trip]),
    isWanted,
  );
};

const latestEndMin = (trip: Trip, dives: Dives) =>
  trip.diveIds
    .flatMap(id => dives.get(id) ?? [])
    .reduce(
      (clockMin, dive) =>
        clockMin +
        dive.surfaceIntervalMin +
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
  const summaryOf = useSummarise();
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
          const {surfacingsMin} = yield* summaryOf(trip);
          if (surfacingsMin.some(min => min >= sinceMin && min <= toMin)) {
            return trip;
          }
        }
      }
      return null;
    },
    [summaryOf, trips, dives, tripId, fromMin, toMin],
  );
  return useWork(search);
};
