import type {Changes, Library} from '../models/library';
import type {Files} from './device';
import {type Collection, COLLECTIONS, SCHEMAS} from './storage/collections';
import {dataFolder, type Folder} from './storage/folder';
import {loadLibrary, type StorageNotice} from './storage/loading';
import {newQueue} from './storage/queue';
import {replaceTogether, settle} from './storage/transaction';
import {wrappedText} from './storage/versioned';

export type {StorageNotice};

export interface Storage {
  /** As it was on opening. */
  library: Library;
  notices: StorageNotice[];
  /**
   * Has taken effect in full if it resolves, and not at all if it rejects.
   * `onStored` runs as soon as it has, before the files are tidied.
   */
  save(changes: Changes, onStored?: () => void): Promise<void>;
}

export class NewerDataError extends Error {
  name = 'NewerDataError';
}

/**
 * Records refer to each other, so one newer file of records locks all four:
 * beside dives that cannot be read, every diver would look free to delete.
 */
const isLocked = (collection: Collection, notices: StorageNotice[]) =>
  notices.some(
    notice =>
      notice.kind === 'newer' &&
      (notice.collection === 'settings') === (collection === 'settings'),
  );

const savingTo = (folder: Folder, notices: StorageNotice[]) => {
  const inTurn = newQueue();
  return async (changes: Changes, onStored = () => {}) => {
    const changed = COLLECTIONS.filter(collection => changes[collection]);
    if (changed.some(collection => isLocked(collection, notices))) {
      throw new NewerDataError('A newer version of the app stored this data');
    }
    const texts = changed.map(collection => {
      const data = SCHEMAS[collection].parse(changes[collection]);
      return {collection, text: wrappedText(data)};
    });
    if (texts.length) {
      await inTurn(() => replaceTogether(folder, texts, onStored));
    } else {
      onStored();
    }
  };
};

/** Rejects where going on could lose data. Opening again is always safe. */
export const openStorage = async (files: Files): Promise<Storage> => {
  const folder = dataFolder(files);
  await folder.create();
  await settle(folder);
  const {library, notices} = await loadLibrary(folder);

  const save = savingTo(folder, notices);
  const emptied = notices
    .filter(notice => notice.kind === 'unreadable')
    .map(({collection}) => [collection, library[collection]]);
  // Should this fail, the user is only told again at the next start.
  await save(Object.fromEntries(emptied)).catch(() => {});
  return {library, notices, save};
};
