export {
  type Choices,
  NO_CHOICES,
  type Offer,
  TRIP_CHOICES,
} from './backup/choices';
export type {MixOffer, ProfilePart} from './backup/compare-profiles';
export type {DiveDifference} from './backup/compare-trips';
export {
  type Backup,
  BACKUP_TYPE,
  BackupRefused,
  backupText,
  parseBackup,
  readBackup,
} from './backup/file';
export {withSenderNamed} from './backup/match-divers';
export {type BackupMerge, mergeBackup} from './backup/merge';
export type {DiverOutcome} from './backup/merge-divers';
export type {TripOutcome} from './backup/merge-trips';
export {someTrips} from './backup/some-trips';
