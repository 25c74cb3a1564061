import {
  chainOf,
  planAtOnce,
  simplified,
  type Slot,
  slotOf,
  type TripDive,
  withStart,
  withTeamAlong,
} from '../../engine';
import {atClock, type Dive} from '../../models/dive';
import {
  type DivedEntry,
  divedStartMin,
  wasPlanned,
  withEntries,
} from '../../models/dived';
import type {Kit} from '../../models/kit';
import {byId, type Library, upsert} from '../../models/library';
import {defaultKit, kitFromProfile} from '../../models/profile-fill';
import type {Trip} from '../../models/trip';
import {answeredSteps} from '../../services/log/gas-answer';
import type {ImportRow} from '../../services/log/rows';
import {unplannedDive} from '../../services/log/stand-in';
import type {Edit} from '../library';
import {arranged} from './arranged';

const usualKit = (diverId: string, {divers, gases, settings}: Library): Kit => {
  const diver = byId(divers).get(diverId);
  return diver
    ? kitFromProfile(diver, gases)
    : {...defaultKit(settings.units), diverId};
};

/** The new and changed dives that these logs make. Pauses after each, with the share that is done. */
export function* divesFromLogs(
  rows: ImportRow[],
  {trip, diverId}: {trip: Trip; diverId: string},
  library: Library,
): Generator<number, Dive[], void> {
  const kit = usualKit(diverId, library);
  const like = library.dives.findLast(dive => dive.tripId === trip.id) ?? null;
  const dives: Dive[] = [];
  for (const {logged, startMin, target, gas} of rows) {
    const steps = answeredSteps(logged, gas);
    if (!steps) {
      throw new Error('A log is never added on a guessed gas');
    }
    const entry: DivedEntry = {
      diverId,
      source: 'log',
      isOwn: true,
      isUnplanned: !target || !wasPlanned(target.dive),
      startMin,
      loggedStartMin: logged.startMin,
      levels: [],
      steps: simplified(steps, kit),
    };
    dives.push(
      target
        ? withTeamAlong(target, withEntries(target.dive, [entry]))
        : unplannedDive(entry, kit, {tripId: trip.id, like}, library),
    );
    yield dives.length / rows.length;
  }
  return dives;
}

/** All in order of time. A dive that no longer follows the one that it did keeps its time. */
const merged = (tripDives: TripDive[], dives: Dive[]): Slot[] => {
  const changed = byId(dives);
  const before = byId(tripDives);
  let earliestMin = -Infinity;
  const kept = tripDives.map(({id, dive: saved, orderMin}) => {
    const dive = changed.get(id) ?? saved;
    // A plan that follows a late dive is late too.
    earliestMin =
      (dive && divedStartMin(dive)) ?? Math.max(earliestMin, orderMin);
    return {id, dive, atMin: earliestMin};
  });
  const added = dives
    .filter(dive => !before.has(dive.id))
    .map(dive => ({...slotOf(dive), atMin: divedStartMin(dive) ?? 0}));
  return [...kept, ...added]
    .sort((a, b) => a.atMin - b.atMin)
    .map(({id, dive}, index, all) => {
      const was = before.get(id);
      const isParted = was && was.previous?.id !== all[index - 1]?.id;
      return isParted && dive?.start.kind === 'interval'
        ? withStart({id, dive}, atClock(was.startMin))
        : {id, dive};
    });
};

/** The trip may be a new one. */
export const saveLoggedDives =
  (trip: Trip, dives: Dive[]): Edit =>
  stored => {
    const library = {trips: upsert(stored.trips, [trip]), dives: stored.dives};
    const tripDives = planAtOnce(chainOf(trip, library));
    return arranged(trip, library, merged(tripDives, dives));
  };
