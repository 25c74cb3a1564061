import {
  type AnyResult,
  type DecoEngine,
  followWith,
  hasDive,
  planDive,
  siteOf,
  type TripDive,
} from '../../engine';
import type {ReplayTrip} from './read-trips';
import {planRow, teamRow} from './rows';

export const tripDivesOf = <R extends AnyResult>(
  {trip, dives}: ReplayTrip,
  engine: DecoEngine<R>,
): TripDive<R>[] => {
  const site = siteOf(trip);
  let previous: TripDive<R> | null = null;
  return dives.map(dive => {
    previous = followWith(engine, site, previous, dive.id, dive);
    return previous;
  });
};

/** One object a dive, as the replay script prints them. */
export const replay = (trip: ReplayTrip) =>
  tripDivesOf(trip, planDive)
    .filter(hasDive)
    .map(tripDive => teamRow(tripDive, planRow));
