import {dequal} from 'dequal';
import type {Dive} from './dive';
import {type TripsAndDives, uncuredNotices} from './gaps';
import {byId, type Changes, type Library} from './library';
import type {Trip} from './trip';

/** Later than the stamp before, even if that came from a phone whose clock is ahead. */
const nextStamp = (now: string, last?: string | null) =>
  last && Date.parse(last) >= Date.parse(now)
    ? new Date(Date.parse(last) + 1).toISOString()
    : now;

/** Stamps each trip that differs from what it was, or has a dive that does. */
const stampedTrips = (
  before: Library,
  {trips, dives}: TripsAndDives,
  now: string,
): Trip[] => {
  const tripsBefore = byId(before.trips);
  const moved = (list: Dive[], other: Dive[]) =>
    list.filter((dive, index) => dive !== other[index]);
  const divesBefore = byId(moved(before.dives, dives));
  const changedIds = new Set(
    moved(dives, before.dives)
      .filter(dive => !dequal(dive, divesBefore.get(dive.id)))
      .map(dive => dive.tripId),
  );
  return trips.map(trip => {
    const was = tripsBefore.get(trip.id);
    const isUnchanged =
      was &&
      !changedIds.has(trip.id) &&
      dequal(was, {...trip, changedAt: was.changedAt});
    return isUnchanged
      ? was
      : {...trip, changedAt: nextStamp(now, was?.changedAt)};
  });
};

/** Dives as they are stored: naming their trip and in its order, so that both outlive it. */
export const divesInTripOrder = ({trips, dives}: TripsAndDives): Dive[] => {
  const unlisted = byId(dives);
  const listed: Dive[] = [];
  for (const {id: tripId, diveIds} of trips) {
    for (const id of diveIds) {
      const dive = unlisted.get(id);
      if (dive) {
        listed.push(dive.tripId === tripId ? dive : {...dive, tripId});
        unlisted.delete(id);
      }
    }
  }
  return [...listed, ...unlisted.values()];
};

const hasSameRecords = (a: unknown, b: unknown) =>
  Array.isArray(a) && Array.isArray(b)
    ? a.length === b.length && a.every((each, index) => each === b[index])
    : a === b;

/** Without the collections that hold the very records that they did. */
const realChanges = (before: Library, changes: Changes): Changes =>
  Object.fromEntries(
    Object.entries(changes).filter(
      ([key, value]) => !hasSameRecords(value, before[key as keyof Library]),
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
  const completed = {notices: uncuredNotices(before, after), ...changes};
  if (changes.trips || changes.dives) {
    const dives = divesInTripOrder(after);
    const trips = now
      ? stampedTrips(before, {...after, dives}, now)
      : after.trips;
    return realChanges(before, {...completed, trips, dives});
  }
  return realChanges(before, completed);
};
