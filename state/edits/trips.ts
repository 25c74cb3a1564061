import {tripStartMin} from '../../models/clock';
import {atClock, type Dive} from '../../models/dive';
import {newId} from '../../models/ids';
import {byId, upsert} from '../../models/library';
import type {Trip} from '../../models/trip';
import type {Edit} from '../library';

/** Moves a dive of this trip by as much as the trip's start has moved. */
const following = (trip: Trip, trips: Trip[]) => {
  const laterMin =
    tripStartMin(trip) - tripStartMin(byId(trips).get(trip.id) ?? trip);
  return (dive: Dive): Dive =>
    laterMin && dive.tripId === trip.id && dive.start.kind === 'clock'
      ? {...dive, start: atClock(dive.start.clockMin + laterMin)}
      : dive;
};

export const saveTrip =
  (trip: Trip): Edit =>
  ({trips, dives}) => ({
    trips: upsert(trips, [trip]),
    dives: dives.map(following(trip, trips)),
  });

export const deleteTrip =
  (tripId: string): Edit =>
  ({trips, dives}) => ({
    trips: trips.filter(trip => trip.id !== tripId),
    dives: dives.filter(dive => dive.tripId !== tripId),
  });

/** Stores `copy` as a new trip, with its own copies of the dives that it lists. */
export const saveTripCopy =
  (copy: Trip): Edit =>
  ({trips, dives}) => {
    const tripId = newId();
    const originals = byId(dives.map(following(copy, trips)));
    const diveIds = copy.diveIds.map(newId);
    // A lost dive stays a gap in the copy, so that it still blocks those after it.
    const copies = copy.diveIds.flatMap((id, index) => {
      const dive = originals.get(id);
      return dive ? {...dive, id: diveIds[index], tripId} : [];
    });
    return {
      trips: [...trips, {...copy, id: tripId, diveIds}],
      dives: [...dives, ...copies],
    };
  };
