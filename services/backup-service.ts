export {BackupRefused, backupText, readBackup} from './backup/file';
export type {Backup} from './backup/file';
export {mergeBackup} from './backup/merge';
export type {BackupMerge} from './backup/merge';
