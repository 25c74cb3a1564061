import {useRecoilCallback, useRecoilValue} from 'recoil';
import {
  chainOf,
  fixedMinOf,
  outlineOf,
  planFollowed,
  planGradually,
  type Trips,
  type Work,
} from '../engine';
import {midnightOf, tripStartMin} from '../models/clock';
import type {Trip} from '../models/trip';
import type {TripSummary} from '../services/cache-service';
import {derived, derivedFamily, divesByIdState, tripsState} from './atoms';
import {tripsAndDivesState} from './open-trip';
import {useServices} from './services';
import {summaryKey} from './summary-key';
import {useWork} from './work';

/** The midnights of a trip's first and last day. */
export interface TripDays {
  firstMin: number;
  lastMin: number;
}

// Each day's first dive stores its time, so this takes no planning.
const tripDaysState = derived('tripDays', get => {
  const dives = get(divesByIdState);
  const daysOf = (trip: Trip): TripDays => {
    const times = trip.diveIds.flatMap(id => {
      const dive = dives.get(id);
      return (dive && fixedMinOf(dive)) ?? [];
    });
    const firstMin = times.at(0) ?? tripStartMin(trip);
    return {
      firstMin: midnightOf(firstMin),
      lastMin: midnightOf(Math.max(firstMin, ...times)),
    };
  };
  return Object.fromEntries(
    get(tripsState).map(trip => [trip.id, daysOf(trip)]),
  );
});

export const useTripDays = () => useRecoilValue(tripDaysState);

const summaryKeyState = derivedFamily('summaryKey', (tripId: string, get) => {
  const library = get(tripsAndDivesState);
  const trip = library.trips.find(({id}) => id === tripId);
  return trip ? summaryKey(trip, library, get(divesByIdState)) : '';
});

/** A trip's first profile, from the result cache where it can be. */
export const useTripSummary = (trip: Trip, isWanted: boolean) => {
  const {cache} = useServices();
  const key = useRecoilValue(summaryKeyState(trip.id));
  const cached = cache.get(trip.id, key);
  const summarise = useRecoilCallback(
    ({snapshot}) =>
      () =>
        summarising(
          trip,
          snapshot.getLoadable(tripsAndDivesState).getValue(),
          summary => cache.put(trip.id, key, summary),
        ),
    [trip, cache, key],
  );
  return useWork(summarise, isWanted && !cached) ?? cached;
};

function* summarising(
  trip: Trip,
  library: Trips,
  keep: (summary: TripSummary) => void,
): Work<TripSummary> {
  const first = (yield* planGradually(chainOf(trip, library), 1)).at(0);
  const followed =
    first?.dive && planFollowed(first, first.dive.team[0].diverId);
  const summary = {outline: followed ? outlineOf(followed.segments) : []};
  keep(summary);
  return summary;
}
