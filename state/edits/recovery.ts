import {restoring} from '../../models/changes';
import {isoDate, midnightOf, wallClockMin} from '../../models/clock';
import {copyIdOf} from '../../models/copies';
import type {Dive} from '../../models/dive';
import {freeNames} from '../../models/free-name';
import {lackedIds, strayDives} from '../../models/gaps';
import {byId, type Changes, type Library} from '../../models/library';
import {lostCollections, type Notice} from '../../models/notices';
import {newTrip, type Trip} from '../../models/trip';
import type {Edit} from '../library';

/** Those records of `good` that `ids` ask for and are not here. */
const lacked = <T extends {id: string}>(
  here: T[],
  good: T[],
  ids: string[],
) => {
  const wanted = lackedIds(ids, here);
  return good.filter(record => wanted.has(record.id));
};

/** Lost trips with the dives that outlived them, which may have been added or moved since. */
const withTheirDives = (trips: Trip[], library: Library): Trip[] => {
  const strays = strayDives(library);
  const placed = new Set([
    ...library.trips.flatMap(trip => trip.diveIds),
    ...library.dives.map(dive => dive.id),
  ]);
  return trips.map(trip => {
    const diveIds = strays.get(trip.id)?.map(dive => dive.id) ?? [];
    trip.diveIds.forEach((id, index) => {
      if (!placed.has(id)) {
        diveIds.splice(index, 0, id);
      }
    });
    return {...trip, diveIds};
  });
};

/** Puts back what was lost, and leaves everything that is here as it is. */
export const putBack =
  (good: Library) =>
  (library: Library): Changes => {
    const lost = lostCollections(library.notices);
    const lostIds = (collection: 'trips' | 'divers') =>
      lost.has(collection) ? good[collection].map(({id}) => id) : [];
    const trips = library.trips.concat(
      withTheirDives(
        lacked(library.trips, good.trips, lostIds('trips')),
        library,
      ),
    );
    const freeName = freeNames(library.divers);
    const divers = library.divers.concat(
      lacked(library.divers, good.divers, lostIds('divers')).map(diver => ({
        ...diver,
        name: freeName(diver.name),
      })),
    );
    const diveIds = trips.flatMap(trip => trip.diveIds);
    const gasIds = divers.flatMap(diver => diver.gasIds);
    return restoring(library, {
      trips,
      dives: library.dives.concat(lacked(library.dives, good.dives, diveIds)),
      divers,
      gases: library.gases.concat(lacked(library.gases, good.gases, gasIds)),
      ...(lost.has('settings') && {settings: good.settings}),
      ...(lost.has('quickPlan') && {quickPlan: good.quickPlan}),
    });
  };

export const acknowledge =
  (told: Notice[]): Edit =>
  ({notices}) => ({
    notices: notices.filter(notice => told.every(({id}) => id !== notice.id)),
  });

export const deleteStrays =
  (strays: Dive[]): Edit =>
  ({dives}) => {
    const gone = byId(strays);
    return {dives: dives.filter(dive => !gone.has(dive.id))};
  };

/** A trip for dives that have lost theirs. Nothing says where it was, so the user must. */
export const tripForStrays = (
  strays: Dive[],
  name: string,
  trips: Trip[],
): Trip => {
  const [{tripId, start}] = strays;
  const startMin = start.kind === 'clock' ? start.clockMin : null;
  return {
    ...newTrip(name, isoDate(startMin ?? wallClockMin())),
    ...(startMin !== null && {dayStartMin: startMin - midnightOf(startMin)}),
    id: trips.some(trip => trip.id === tripId) ? copyIdOf(tripId) : tripId,
    elevationM: NaN,
    diveIds: strays.map(dive => dive.id),
  };
};
