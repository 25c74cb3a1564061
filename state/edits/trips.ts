import {newId} from '../../models/ids';
import {byId, upsert} from '../../models/library';
import type {Trip} from '../../models/trip';
import type {Edit} from '../library';

export const saveTrip =
  (trip: Trip): Edit =>
  ({trips}) => ({trips: upsert(trips, [trip])});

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
    const originals = byId(dives);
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
