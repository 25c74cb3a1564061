import {useMemo} from 'react';
import {
  chainOf,
  countedTrips,
  planGradually,
  type Trips,
  type Work,
} from '../engine';
import type {Trip} from '../models/trip';
import {useTripsAndDives} from './open-trip';
import {useWork} from './work';

function* countedBy(trip: Trip, library: Trips): Work<Trip[]> {
  const found = [trip];
  for (let index = 0; index < found.length; index++) {
    const tripDives = yield* planGradually(chainOf(found[index], library));
    found.push(
      ...countedTrips(tripDives).filter(each => !found.includes(each)),
    );
  }
  return found.slice(1);
}

/** The trips that this one counts, and those that they count. Undefined until known. */
export const useCountedTrips = (trip?: Trip) => {
  const library = useTripsAndDives();
  return useWork(
    useMemo(
      () => (trip ? () => countedBy(trip, library) : null),
      [trip, library],
    ),
  );
};
