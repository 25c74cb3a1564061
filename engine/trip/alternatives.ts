import type {Trip} from '../../models/trip';
import {calendarOf, itineraryIn, type Trips} from './calendar';
import {
  areAlternatives,
  type Itinerary,
  reaches,
  sharesDiver,
  startTogether,
} from './itinerary';

const canCountFor = (own: Itinerary, other: Itinerary) =>
  reaches(other, own.fromMin, own.untilMin) && sharesDiver(own, other);

/** The trips that this one would count, or count for, if they were not its alternatives. */
export const alternativesOf = (trip: Trip, library: Trips) => {
  const own = itineraryIn(library, trip);
  return calendarOf(library).itineraries.flatMap(other =>
    own &&
    other !== own &&
    areAlternatives(own, other) &&
    (canCountFor(own, other) || canCountFor(other, own))
      ? {trip: other.trip, startsTogether: startTogether(own, other)}
      : [],
  );
};
