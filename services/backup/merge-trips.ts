import {copyIdOf} from '../../models/copies';
import {freeNames} from '../../models/free-name';
import {strayDives} from '../../models/gaps';
import {byId, type Records} from '../../models/library';
import type {Trip} from '../../models/trip';
import {withAlternatives} from './alternatives';
import type {Choices} from './choices';
import type {TripComparison} from './compare-trips';
import {matchTrips, type TripMatch} from './match-trips';

export interface TripOutcome extends TripMatch {
  /** The trip of this phone that stands for the file's afterwards. */
  result: Trip;
  /** Its dives were here, and only the file still had the trip itself. */
  isRegrouped: boolean;
}

/** Dives that outlived their trip get it back, and can then be compared like any. */
const tripsOfStrays = (library: Records, file: Records): Trip[] => {
  const strays = strayDives(library);
  library.trips.forEach(trip => strays.delete(trip.id));
  return file.trips.flatMap(trip => {
    const diveIds = strays.get(trip.id)?.map(dive => dive.id);
    return diveIds ? {...trip, diveIds, changedAt: null} : [];
  });
};

export const mergeTrips = (
  library: Records,
  file: Records,
  choices: Choices,
) => {
  const regrouped = byId(tripsOfStrays(library, file));
  const before = [...library.trips, ...regrouped.values()];
  const dives = byId(library.dives);
  const sentDives = byId(file.dives);
  const usedIds = new Set([
    ...dives.keys(),
    ...before.flatMap(trip => [trip.id, ...trip.diveIds]),
  ]);
  const freeId = (id: string) => (usedIds.has(id) ? copyIdOf(id) : id);
  const namesHere = new Set(before.map(trip => trip.name));
  const freeName = freeNames([...before, ...file.trips]);
  // Trips that shared a name on the other phone still do here.
  const nameFor = ({name}: Trip) =>
    namesHere.has(name) ? freeName(name) : name;
  const takenDiveIds: string[] = [];

  const takeDive = (sentId: string, id: string, tripId: string) => {
    const dive = sentDives.get(sentId);
    if (dive) {
      dives.set(id, {...dive, id, tripId});
      takenDiveIds.push(id);
    }
    // A dive that the sender has lost stays listed, and so blocks those after it.
    return id;
  };
  const add = (sent: Trip): Trip => {
    const id = freeId(sent.id);
    const diveIds = sent.diveIds.map(each => takeDive(each, freeId(each), id));
    return {...sent, id, name: nameFor(sent), diveIds};
  };
  const update = (sent: Trip, comparison: TripComparison): Trip => {
    const {here, hereIds, details} = comparison;
    const diveIds = sent.diveIds.map(id =>
      takeDive(id, hereIds.get(id) ?? freeId(id), here.id),
    );
    const kept = new Set(diveIds);
    here.diveIds.filter(id => !kept.has(id)).forEach(id => dives.delete(id));
    const name = details.includes('name') ? nameFor(sent) : here.name;
    return {...sent, id: here.id, name, diveIds};
  };
  const resultOf = ({sent, comparison, conflict}: TripMatch): Trip => {
    if (!comparison) {
      return add(sent);
    }
    if (conflict ? conflict.choice === 'update' : regrouped.has(sent.id)) {
      return update(sent, comparison);
    }
    for (const [sentId, id] of comparison.hereIds) {
      if (!dives.has(id)) {
        takeDive(sentId, id, comparison.here.id);
      }
    }
    return conflict?.choice === 'keepBoth' ? add(sent) : comparison.here;
  };

  const outcomes = matchTrips({...library, trips: before}, file, choices).map(
    (match): TripOutcome => ({
      ...match,
      result: resultOf(match),
      isRegrouped: regrouped.has(match.sent.id),
    }),
  );
  const listedIds = new Set(outcomes.flatMap(({result}) => result.diveIds));
  for (const {id, tripId} of [...strayDives(file).values()].flat()) {
    if (!dives.has(id) && !listedIds.has(id)) {
      takeDive(id, id, tripId);
    }
  }
  return {
    trips: withAlternatives(before, outcomes),
    dives: [...dives.values()],
    outcomes,
    takenDiveIds,
  };
};
