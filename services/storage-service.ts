import type {Changes, Library} from '../models/library';
import {USER_COLLECTIONS} from '../models/notices';
import type {Files} from './device';
import type {Collection} from './storage/collections';
import {dataFolder, type Folder} from './storage/folder';
import {type LastGood, lastGoodWriter, readLastGood} from './storage/last-good';
import {type Loaded, loadLibrary} from './storage/loading';
import {newQueue} from './storage/queue';
import {savingTo} from './storage/saving';
import {keptFiles} from './storage/set-aside';
import {discardOldFiles, isOldFormat} from './storage/upgrade';

export {ReadFailure} from './storage/reading';
export {NewerDataError} from './storage/saving';
export type {Collection, LastGood};

export interface Storage {
  /** As it was on opening. */
  library: Library;
  /** Stored by a newer version of the app. They show empty, and refuse saves. */
  newer: Collection[];
  /**
   * Has taken effect in full if it resolves, and not at all if it rejects.
   * `onStored` runs as soon as it has, before the files are tidied.
   */
  save(changes: Changes, onStored?: () => void): Promise<void>;
  /** Does nothing while a loss is unacknowledged. Never rejects. */
  keepLastGood(library: Library): Promise<void>;
  readLastGood(): Promise<LastGood | null>;
  /** The names of all damaged files that have been kept. */
  listKept(): Promise<string[]>;
  readKept(name: string): Promise<string>;
}

const isWhole = ({notices, settings}: Library) =>
  settings.noticeAccepted && notices.every(({kind}) => kind === 'rulesChanged');

const keepingLastGood = (folder: Folder, loaded: Loaded) => {
  const needsOldFiles =
    loaded.files.some(isOldFormat) || !isWhole(loaded.library);
  const write = lastGoodWriter(folder, loaded.library);
  const inTurn = newQueue();
  const keep = async (library: Library) => {
    if (!isWhole(library) || loaded.newer.length > 0) {
      return;
    }
    await write(library);
    if (!needsOldFiles) {
      await discardOldFiles(folder);
    }
  };
  return (library: Library) => inTurn(() => keep(library)).catch(() => {});
};

/**
 * Rejects where going on could lose data, and opening again is always safe.
 * `givenUp` are the collections of a ReadFailure that the user sets aside.
 */
export const openStorage = async (
  files: Files,
  givenUp: Collection[] = [],
): Promise<Storage> => {
  const folder = dataFolder(files);
  await folder.create();
  const loaded = await loadLibrary(folder, givenUp);
  const save = savingTo(folder, loaded);
  // A full disk must not keep a diver from their plans.
  await save({}).catch(() => {});
  return {
    library: loaded.library,
    newer: loaded.newer,
    save,
    keepLastGood: keepingLastGood(folder, loaded),
    readLastGood: () => readLastGood(folder),
    listKept: async () =>
      (
        await Promise.all(USER_COLLECTIONS.map(each => keptFiles(folder, each)))
      ).flat(),
    readKept: folder.readText,
  };
};
