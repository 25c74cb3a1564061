import {dequal} from 'dequal';
import type {Dive} from './dive';
import {byId, type Changes, type Library} from './library';
import type {Trip} from './trip';

const isSameList = <T>(a: T[], b: T[]) =>
  a.length === b.length && a.every((each, index) => each === b[index]);

/** Gives `now` to each trip that differs from what it was, or has a dive that does. */
export const stampedTrips = (
  before: Library,
  after: Library,
  now: string,
): Trip[] => {
  const tripsBefore = byId(before.trips);
  const [divesBefore, divesAfter] = [before.dives, after.dives].map(byId);
  return after.trips.map(trip => {
    const was = tripsBefore.get(trip.id);
    const isUnchanged =
      was &&
      (was === trip || dequal(was, {...trip, changedAt: was.changedAt})) &&
      trip.diveIds.every(id => dequal(divesBefore.get(id), divesAfter.get(id)));
    return isUnchanged ? was : {...trip, changedAt: now};
  });
};

/** The order in which dives are stored, so that it outlives a lost file of trips. */
export const divesInTripOrder = ({
  trips,
  dives,
}: Pick<Library, 'trips' | 'dives'>): Dive[] => {
  const unlisted = byId(dives);
  const listed = trips
    .flatMap(trip => trip.diveIds)
    .flatMap(id => unlisted.get(id) ?? []);
  listed.forEach(dive => unlisted.delete(dive.id));
  return [...listed, ...unlisted.values()];
};

/** An edit as it is stored. With no `now`, trips keep the stamps that it gave them. */
export const completeChanges = (
  before: Library,
  changes: Changes,
  now: string | null,
): Changes => {
  const {trips: givenTrips, dives: givenDives, ...rest} = changes;
  if (!givenTrips && !givenDives) {
    return rest;
  }
  const after = {...before, ...changes};
  const trips = now ? stampedTrips(before, after, now) : after.trips;
  const dives = divesInTripOrder(after);
  return {
    ...rest,
    ...(!isSameList(trips, before.trips) && {trips}),
    ...(!isSameList(dives, before.dives) && {dives}),
  };
};
