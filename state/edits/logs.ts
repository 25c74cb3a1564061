import {simplified, withTeamAlong} from '../../engine';
import type {Dive} from '../../models/dive';
import {type DivedEntry, wasPlanned, withEntries} from '../../models/dived';
import type {Kit} from '../../models/kit';
import {byId, type Library, upsert} from '../../models/library';
import {defaultKit, kitFromProfile} from '../../models/profile-fill';
import type {Trip} from '../../models/trip';
import {answeredSteps} from '../../services/log/gas-answer';
import type {ImportRow} from '../../services/log/rows';
import {unplannedDive} from '../../services/log/stand-in';
import type {Edit} from '../library';
import {saveDivesIn} from './dives';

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

/** The trip may be a new one. */
export const saveLoggedDives =
  (trip: Trip, logged: Dive[]): Edit =>
  ({trips, dives}) =>
    saveDivesIn(trip.id, logged)({trips: upsert(trips, [trip]), dives});
