import {dequal} from 'dequal';
import type {Dive} from './dive';
import {uncuredNotices} from './gaps';
import {byId, type Changes, type Library} from './library';
import type {Trip} from './trip';

/** Gives `now` to each trip that differs from what it was, or has a dive that does. */
const stampedTrips = (before: Library, after: Library, now: string): Trip[] => {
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

/** Dives as they are stored: naming their trip and in its order, so that both outlive it. */
export const divesInTripOrder = ({
  trips,
  dives,
}: Pick<Library, 'trips' | 'dives'>): Dive[] => {
  const unlisted = byId(dives);
  const listed = trips.flatMap(({id: tripId, diveIds}) =>
    diveIds
      .flatMap(id => unlisted.get(id) ?? [])
      .map(dive => (dive.tripId === tripId ? dive : {...dive, tripId})),
  );
  listed.forEach(dive => unlisted.delete(dive.id));
  return [...listed, ...unlisted.values()];
};

const isSame = (a: unknown, b: unknown) =>
  Array.isArray(a) && Array.isArray(b)
    ? a.length === b.length && a.every((each, index) => each === b[index])
    : a === b;

/** Without the collections that hold the very records that they did. */
const realChanges = (before: Library, changes: Changes): Changes =>
  Object.fromEntries(
    Object.entries(changes).filter(
      ([key, value]) => !isSame(value, before[key as keyof Library]),
    ),
  );

/** What is really changed by putting records back, with the notices that this cures. */
export const restoring = (before: Library, changes: Changes): Changes => {
  const restored = realChanges(before, changes);
  const notices = uncuredNotices(before, {...before, ...restored}, restored);
  return realChanges(before, {...restored, notices});
};

/** An edit as it is stored. With no `now`, trips keep the stamps that it gave them. */
export const completeChanges = (
  before: Library,
  changes: Changes,
  now: string | null,
): Changes => {
  const after = {...before, ...changes};
  return realChanges(before, {
    notices: uncuredNotices(before, after),
    ...changes,
    ...((changes.trips || changes.dives) && {
      trips: now ? stampedTrips(before, after, now) : after.trips,
      dives: divesInTripOrder(after),
    }),
  });
};
