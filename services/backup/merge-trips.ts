import {dequal} from 'dequal';
import type {Dive} from '../../models/dive';
import {freeName} from '../../models/free-name';
import {byId, type Library} from '../../models/library';
import type {Trip} from '../../models/trip';
import {agree, type FullTrip} from './compare';
import {copyIdOf, originOf} from './copies';
import type {Backup} from './file';

export interface TripOutcome {
  /** As it is, or will be, called here. */
  name: string;
  diveCount: number;
  outcome: 'new' | 'present' | 'copy';
  /** How many lost dives a present trip gets back. */
  restoredCount: number;
}

type DivesById = Map<string, Dive>;

const inFull = (trip: Trip, dives: DivesById): FullTrip => ({
  trip,
  dives: trip.diveIds.map(id => dives.get(id)),
});

/** The sent dives that this trip lacks, under the ids that it lists. */
const divesToAdd = (trip: Trip, sent: FullTrip, dives: DivesById): Dive[] =>
  trip.diveIds.flatMap((id, index) => {
    const dive = sent.dives[index];
    return dive && !dives.has(id) ? {...dive, id, tripId: trip.id} : [];
  });

/** The trip itself if it agrees, else the most complete copy that does. */
const findPresent = (sent: FullTrip, trips: Trip[], dives: DivesById) => {
  const origin = originOf(sent.trip.id);
  const rank = (trip: Trip) =>
    trip.id === sent.trip.id ? -1 : divesToAdd(trip, sent, dives).length;
  return trips
    .filter(trip => trip.id.startsWith(origin))
    .sort((a, b) => rank(a) - rank(b))
    .find(trip => agree(inFull(trip, dives), sent));
};

const asCopy = ({trip}: FullTrip, trips: Trip[]): Trip => ({
  ...trip,
  id: copyIdOf(trip.id),
  name: freeName(trip.name, trips),
  diveIds: trip.diveIds.map(copyIdOf),
});

/**
 * Dives outlive a lost trips file. The trip takes back those that are as it
 * sent them, and finds new ids where its own belong to anything else.
 */
const asNew = (sent: FullTrip, listed: Set<string>, dives: DivesById): Trip => {
  const fits = (here: Dive | undefined, dive = here) =>
    !here || dequal(here, {...dive, tripId: sent.trip.id});
  const diveIds = sent.trip.diveIds.map((id, index) =>
    !listed.has(id) && fits(dives.get(id), sent.dives[index])
      ? id
      : copyIdOf(id),
  );
  return {...sent.trip, diveIds};
};

/** The library's trips and dives, followed by those that the backup adds. */
export const mergeTrips = (library: Library, backup: Backup) => {
  const trips = byId(library.trips);
  const dives = byId(library.dives);
  const listed = new Set(library.trips.flatMap(trip => trip.diveIds));
  const sentDives = byId(backup.dives);

  const place = (sent: FullTrip): [TripOutcome['outcome'], Trip] => {
    const present = findPresent(sent, library.trips, dives);
    if (present) {
      return ['present', present];
    }
    return trips.has(sent.trip.id)
      ? ['copy', asCopy(sent, [...trips.values()])]
      : ['new', asNew(sent, listed, dives)];
  };

  const outcomes: TripOutcome[] = [];
  for (const sent of backup.trips.map(trip => inFull(trip, sentDives))) {
    const [outcome, trip] = place(sent);
    const added = divesToAdd(trip, sent, dives);
    trips.set(trip.id, trip);
    added.forEach(dive => dives.set(dive.id, dive));
    outcomes.push({
      name: trip.name,
      diveCount: sent.dives.filter(Boolean).length,
      outcome,
      restoredCount: outcome === 'present' ? added.length : 0,
    });
  }
  return {trips: [...trips.values()], dives: [...dives.values()], outcomes};
};
