import {
  COLLECTIONS,
  fileOf,
  oldFormatFileOf,
  stagedFileOf,
} from './collections';
import {type Folder, moveOver} from './folder';
import type {ReadFiles, StoredFile} from './reading';
import type {Replacement} from './transaction';
import {FORMAT_VERSION} from './versioned';

// An upgrade is a save of everything. The old files are renamed, not replaced,
// and stay the data until the last of the new ones is in its place.

export const isOldFormat = ({envelope}: StoredFile): boolean =>
  envelope !== undefined && envelope.version < FORMAT_VERSION;

/** The files that hold the data, also where an upgrade was cut short. */
export const readDataFiles = async (readFiles: ReadFiles) => {
  const current = await readFiles(COLLECTIONS, fileOf);
  if (current.some(file => file.collection === COLLECTIONS.at(-1))) {
    return current;
  }
  const unrenamed = current.filter(isOldFormat);
  const renamed = await readFiles(COLLECTIONS, oldFormatFileOf);
  return COLLECTIONS.flatMap(
    collection =>
      [...unrenamed, ...renamed, ...current].find(
        file => file.collection === collection,
      ) ?? [],
  );
};

/** Reads the new files back, and only then renames the old ones. */
export const retireOldFiles = async (
  folder: Folder,
  oldFiles: StoredFile[],
  texts: Replacement['texts'],
): Promise<void> => {
  for (const {collection, text} of texts) {
    if ((await folder.readText(stagedFileOf(collection))) !== text) {
      throw new Error(`The new file of ${collection} did not read back`);
    }
  }
  for (const {collection, name} of [...oldFiles].reverse()) {
    if (name === fileOf(collection) && (await folder.has(name))) {
      await moveOver(folder, name, oldFormatFileOf(collection));
    }
  }
};

/** For a later start that has read everything: by then the new files are on the disk. */
export const discardOldFiles = async (folder: Folder): Promise<void> => {
  for (const name of COLLECTIONS.map(oldFormatFileOf)) {
    if (await folder.has(name)) {
      await folder.discard(name);
    }
  }
};
