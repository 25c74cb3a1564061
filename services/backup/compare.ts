import {dequal} from 'dequal';
import type {Dive} from '../../models/dive';
import type {Trip} from '../../models/trip';
import {originOf} from './copies';

/** A trip with each dive that it lists, or undefined where that is lost. */
export interface FullTrip {
  trip: Trip;
  dives: (Dive | undefined)[];
}

const withOriginIds = (trip: Trip): Trip => ({
  ...trip,
  id: originOf(trip.id),
  diveIds: trip.diveIds.map(originOf),
});

/** A copy is renamed on arrival, so its name is no difference. */
const isSameTrip = (a: Trip, b: Trip) =>
  (a.id !== b.id || a.name === b.name) &&
  dequal(withOriginIds(a), withOriginIds({...b, name: a.name}));

const isSameDive = (a: Dive, b: Dive) =>
  dequal(a, {...b, id: a.id, tripId: a.tripId});

/** True if they differ only by being a copy, or in dives that either has lost. */
export const agree = (a: FullTrip, b: FullTrip): boolean =>
  isSameTrip(a.trip, b.trip) &&
  a.dives.every((dive, index) => {
    const other = b.dives[index];
    return !dive || !other || isSameDive(dive, other);
  });
