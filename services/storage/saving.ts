import type {Changes} from '../../models/library';
import {type Collection, COLLECTIONS, fileOf} from './collections';
import type {Folder} from './folder';
import type {Loaded} from './loading';
import {newQueue} from './queue';
import {READERS} from './records';
import {recordsJson} from './records-json';
import {type Replacement, replaceTogether} from './transaction';
import {isOldFormat, retireOldFiles} from './upgrade';
import {wrap} from './versioned';

export class NewerDataError extends Error {
  name = 'NewerDataError';
}

/**
 * Records refer to each other, so one newer file of records locks them all:
 * beside dives that cannot be read, every diver would look free to delete.
 */
const isLocked = (collection: Collection, newer: Collection[]) =>
  newer.some(each => (each === 'settings') === (collection === 'settings'));

/** Refuses what the next start could not read. */
const textOf = (collection: Collection, data: unknown) => {
  const checked = READERS[collection](data, () => {
    throw new TypeError(`Not the shape of ${collection}`);
  });
  return {collection, text: recordsJson(wrap(checked))};
};

/** The collections that opening has upgraded or repaired, so far only in memory. */
const unstoredChanges = ({library, files, newer, repaired}: Loaded) => {
  const collections = files.some(isOldFormat) ? COLLECTIONS : repaired;
  return Object.fromEntries(
    collections
      .filter(collection => !isLocked(collection, newer))
      .map(collection => [collection, library[collection]]),
  );
};

/** Makes sure that the first save replaces nothing but what was read or is kept. */
const protectOriginals = async (
  folder: Folder,
  {files, newer, losses}: Loaded,
  texts: Replacement['texts'],
) => {
  const seen = new Set([...files.map(file => file.collection), ...newer]);
  for (const collection of COLLECTIONS.filter(each => !seen.has(each))) {
    // The file library reports a file that it may not open as missing.
    if (await folder.has(fileOf(collection))) {
      throw new Error(`The file of ${collection} was hidden at the start`);
    }
  }
  for (const {collection, keptAs} of losses) {
    const partlyRead = files.find(file => file.collection === collection);
    if (partlyRead && keptAs) {
      await folder.write(keptAs, partlyRead.text);
    }
  }
  const oldFiles = files
    .filter(isOldFormat)
    .filter(file => !isLocked(file.collection, newer));
  if (oldFiles.length > 0) {
    await retireOldFiles(folder, oldFiles, texts);
  }
};

/** What opening changed goes along with every save until one has worked. */
export const savingTo = (folder: Folder, loaded: Loaded) => {
  const inTurn = newQueue();
  const {newer} = loaded;
  let unsettled: Loaded | null = loaded;

  const save = async (changes: Changes, onStored: () => void) => {
    if (COLLECTIONS.some(each => changes[each] && isLocked(each, newer))) {
      throw new NewerDataError('A newer version of the app stored this data');
    }
    const opening = unsettled;
    const all: Changes = {...(opening && unstoredChanges(opening)), ...changes};
    const texts = COLLECTIONS.filter(collection => all[collection]).map(
      collection => textOf(collection, all[collection]),
    );
    if (texts.length === 0) {
      return onStored();
    }
    await replaceTogether(folder, {
      texts,
      beforeEffect: opening
        ? () => protectOriginals(folder, opening, texts)
        : undefined,
      onStored: () => {
        unsettled = null;
        onStored();
      },
    });
  };
  return (changes: Changes, onStored = () => {}) =>
    inTurn(() => save(changes, onStored));
};
