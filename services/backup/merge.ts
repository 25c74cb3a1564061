import type {Changes, Library} from '../../models/library';
import type {Backup} from './file';
import {type DiverOutcome, mergeDivers} from './merge-divers';
import {mergeTrips, type TripOutcome} from './merge-trips';

export interface BackupMerge {
  /** Only the collections that grow: empty if the file adds nothing. */
  changes: Changes;
  trips: TripOutcome[];
  divers: DiverOutcome[];
}

/** What opening a backup adds. No stored record or setting ever changes. */
export const mergeBackup = (library: Library, backup: Backup): BackupMerge => {
  const {trips, dives, outcomes: tripOutcomes} = mergeTrips(library, backup);
  const {divers, gases, outcomes: diverOutcomes} = mergeDivers(library, backup);
  return {
    changes: {
      ...(trips.length > library.trips.length && {trips}),
      ...(dives.length > library.dives.length && {dives}),
      ...(divers.length > library.divers.length && {divers}),
      ...(gases.length > library.gases.length && {gases}),
    },
    trips: tripOutcomes,
    divers: diverOutcomes,
  };
};
