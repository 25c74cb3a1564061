import type {Library} from '../../models/library';
import {USER_COLLECTIONS} from '../../models/notices';
import {backupJson, parseBackup} from '../backup/file';
import {COLLECTIONS, oldFormatFileOf} from './collections';
import {type Folder, moveOver} from './folder';
import {readLibrary} from './migrations';
import {envelopesOf, fileReader} from './reading';
import {parseJson} from './versioned';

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

/** The library that an upgrade started from, for as long as its files are kept. Never rejects. */
export const readOldFiles = async (
  folder: Folder,
): Promise<LastGood | null> => {
  const readFiles = fileReader(folder, []);
  const files = await readFiles(COLLECTIONS, oldFormatFileOf).catch(() => []);
  return files.length
    ? {library: readLibrary(envelopesOf(files), () => {}), savedAt: null}
    : null;
};

/** Never rejects. */
export const readLastGood = (folder: Folder): Promise<LastGood | null> => {
  const read = (name: string) => folder.readText(name).then(parseBackup);
  return read(NEWEST)
    .catch(() => read(OLDER))
    .catch(() => readOldFiles(folder));
};

/** Gives the function that copies a library, unless that is still the one `opened` or last copied. */
export const lastGoodWriter = (folder: Folder, opened: Library) => {
  let kept = opened;
  let writtenAtMs: number | undefined;
  // Only a copy that is whole, and on the disk, may take the older one's place.
  const isNewestSafe = async () =>
    writtenAtMs === undefined
      ? parseJson(await folder.readText(NEWEST).catch(() => '')) !== undefined
      : Date.now() - writtenAtMs > ON_DISK_AFTER_MS;

  return async (library: Library): Promise<void> => {
    // The quick plan changes with every keystroke, and goes along with the next copy.
    const isStale = USER_COLLECTIONS.some(
      each => each !== 'quickPlan' && library[each] !== kept[each],
    );
    const hasNewest = await folder.has(NEWEST);
    if (hasNewest && !isStale) {
      return;
    }
    if (hasNewest && (await isNewestSafe())) {
      await moveOver(folder, NEWEST, OLDER);
    }
    writtenAtMs = Infinity;
    await folder.write(NEWEST, backupJson(library));
    writtenAtMs = Date.now();
    kept = library;
  };
};
