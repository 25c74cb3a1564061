import {dequal} from 'dequal';
import {
  chainOf,
  chainWith,
  opensDay,
  type Slot,
  timesAt,
  type Trips,
  withStart,
} from '../../engine';
import {isoDate, midnightOf} from '../../models/clock';
import {atClock} from '../../models/dive';
import {upsert} from '../../models/library';
import type {Trip} from '../../models/trip';

export const tripIn = ({trips}: Trips, tripId: string): Trip => {
  const trip = trips.find(each => each.id === tripId);
  if (!trip) {
    throw new Error('The trip is gone');
  }
  return trip;
};

/** Whichever dive has become a day's first stores its time. Days after the change are not planned. */
const withDaysPinned = (trip: Trip, library: Trips, slots: Slot[]): Slot[] => {
  const saved = new Set(chainOf(trip, library).slots.map(slot => slot.dive));
  const {diveAt} = chainWith(trip, library, slots);
  let hasMoved = false;
  return slots.map((slot, index) => {
    const start = slot.dive?.start;
    hasMoved = !saved.has(slot.dive) || (hasMoved && start?.kind !== 'clock');
    if (!hasMoved || start?.kind !== 'interval') {
      return slot;
    }
    const tripDive = diveAt(index);
    return opensDay(tripDive) && !tripDive.blockedBy
      ? withStart(slot, atClock(timesAt(tripDive, slot.dive).plannedMin))
      : slot;
  });
};

const startOfFirst = (slots: Slot[]) => {
  const start = slots.at(0)?.dive?.start;
  return (
    start?.kind === 'clock' && {
      startDate: isoDate(start.clockMin),
      dayStartMin: Math.floor(start.clockMin - midnightOf(start.clockMin)),
    }
  );
};

/** The library in which a trip has just these dives, and starts with the first. */
export const arranged = (trip: Trip, library: Trips, slots: Slot[]): Trips => {
  const pinned = withDaysPinned(trip, library, slots);
  const diveIds = pinned.map(slot => slot.id);
  const replaced = new Set([...trip.diveIds, ...diveIds]);
  const next = {...trip, ...startOfFirst(pinned), diveIds};
  return {
    trips: dequal(next, tripIn(library, trip.id))
      ? library.trips
      : upsert(library.trips, [next]),
    dives: [
      ...library.dives.filter(dive => !replaced.has(dive.id)),
      ...pinned.flatMap(slot => slot.dive ?? []),
    ],
  };
};
