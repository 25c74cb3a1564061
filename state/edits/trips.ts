import type {Trips} from '../../engine';
import {midnightOfDate, tripStartMin} from '../../models/clock';
import {atClock, type Dive, type OffTeam} from '../../models/dive';
import {newId} from '../../models/ids';
import type {Kit} from '../../models/kit';
import {byId, upsert} from '../../models/library';
import {withPart} from '../../models/team';
import type {Trip} from '../../models/trip';
import type {Edit} from '../library';
import {saveDive} from './dives';

const later = (dive: Dive, laterMin: number): Dive => ({
  ...dive,
  start:
    dive.start.kind === 'clock'
      ? atClock(dive.start.clockMin + laterMin)
      : dive.start,
  dived: dive.dived.map(entry => ({
    ...entry,
    startMin: entry.startMin + laterMin,
  })),
});

/** A new date moves every dive by whole days. A new time moves only the first. */
export const saveTrip =
  (trip: Trip) =>
  ({trips, dives}: Trips): Trips => {
    const saved = byId(trips).get(trip.id) ?? trip;
    const laterMin =
      midnightOfDate(trip.startDate) - midnightOfDate(saved.startDate);
    const moved = {
      trips: upsert(trips, [trip]),
      dives: laterMin
        ? dives.map(dive =>
            dive.tripId === trip.id ? later(dive, laterMin) : dive,
          )
        : dives,
    };
    const first = moved.dives.find(dive => dive.id === trip.diveIds[0]);
    return first && trip.dayStartMin !== saved.dayStartMin
      ? saveDive({...first, start: atClock(tripStartMin(trip))})(moved)
      : moved;
  };

const withoutAlternative = (trip: Trip, otherId: string): Trip =>
  trip.alternativeIds.includes(otherId)
    ? {
        ...trip,
        alternativeIds: trip.alternativeIds.filter(id => id !== otherId),
      }
    : trip;

export const deleteTrip =
  (tripId: string): Edit =>
  ({trips, dives}) => ({
    trips: trips
      .filter(trip => trip.id !== tripId)
      .map(trip => withoutAlternative(trip, tripId)),
    dives: dives.filter(dive => dive.tripId !== tripId),
  });

export const markAlternative =
  (tripId: string, otherId: string): Edit =>
  ({trips}) => ({
    trips: trips.map(trip =>
      trip.id === tripId
        ? {...trip, alternativeIds: [...trip.alternativeIds, otherId]}
        : trip,
    ),
  });

export const countBoth =
  (tripId: string, otherId: string): Edit =>
  ({trips}) => ({
    trips: trips.map(trip =>
      trip.id === tripId || trip.id === otherId
        ? withoutAlternative(withoutAlternative(trip, otherId), tripId)
        : trip,
    ),
  });

/** Stores an edited trip as a new one, with its own copies of the plans. */
export const saveTripCopy =
  (edited: Trip): Edit =>
  ({trips, dives}) => {
    const ids = {id: newId(), diveIds: edited.diveIds.map(newId)};
    const original = byId(trips).get(edited.id) ?? edited;
    const originals = byId(dives);
    // A lost dive stays a gap in the copy, so that it still blocks those after it.
    const copies = edited.diveIds.flatMap((id, index) => {
      const dive = originals.get(id);
      return dive
        ? {...dive, id: ids.diveIds[index], tripId: ids.id, dived: []}
        : [];
    });
    // At another time it is another trip, and no trip's alternative unless the user says so.
    const alternativeIds = trips
      .filter(
        trip =>
          tripStartMin(edited) === tripStartMin(original) &&
          (trip.alternativeIds.includes(original.id) ||
            original.alternativeIds.includes(trip.id)),
      )
      .map(trip => trip.id);
    return saveTrip({...edited, ...ids, alternativeIds})({
      trips: [...trips, {...original, ...ids}],
      dives: [...dives, ...copies],
    });
  };

/** Says what someone did on dives that do not list them. A kit that they once had there is kept. */
export const setPartIn =
  (diveIds: string[], part: OffTeam['part'], kit: Kit): Edit =>
  ({dives}) => ({
    dives: dives.map(dive =>
      diveIds.includes(dive.id) ? withPart(dive, kit.diverId, part, kit) : dive,
    ),
  });
