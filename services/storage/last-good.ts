import type {Library} from '../../models/library';
import {backupJson, parseBackup} from '../backup/file';
import {COLLECTIONS, oldFormatFileOf} from './collections';
import {type Folder, moveOver} from './folder';
import {readLibrary} from './migrations';
import {envelopesOf, fileReader} from './reading';

// A backup of everything, kept beside the files. Nothing is synced, so a power
// cut can take the newest one along with a save: the one before it is kept too.

const NEWEST = 'last-good.json';
const OLDER = 'last-good.older.json';

/** Twice the 30 s after which Linux writes a file out unasked. */
const ON_DISK_AFTER_MS = 60_000;

export interface LastGood {
  library: Library;
  /** Null for the files from before an upgrade. */
  savedAt: string | null;
}

const readOldFiles = async (folder: Folder): Promise<LastGood | null> => {
  const files = await fileReader(folder, [])(COLLECTIONS, oldFormatFileOf);
  return files.length
    ? {library: readLibrary(envelopesOf(files), () => {}), savedAt: null}
    : null;
};

/** Never rejects. */
export const readLastGood = (folder: Folder): Promise<LastGood | null> => {
  const read = (name: string) => folder.readText(name).then(parseBackup);
  return read(NEWEST)
    .catch(() => read(OLDER))
    .catch(() => readOldFiles(folder))
    .catch(() => null);
};

export const hasLastGood = (folder: Folder) => folder.has(NEWEST);

export const lastGoodWriter = (folder: Folder) => {
  let writtenAtMs = 0;
  return async (library: Library): Promise<void> => {
    const isOnDisk = Date.now() - writtenAtMs > ON_DISK_AFTER_MS;
    if (isOnDisk && (await folder.has(NEWEST))) {
      await moveOver(folder, NEWEST, OLDER);
    }
    // A write that fails halfway must never become the older one.
    writtenAtMs = Infinity;
    await folder.write(NEWEST, backupJson(library));
    writtenAtMs = Date.now();
  };
};
