import {type Collection, COLLECTIONS, fileOf} from './collections';
import type {Folder} from './folder';

// A save writes its files beside the current ones while a marker exists.
// Removing the marker is the one step at which the whole save takes effect:
// staged files are void with it, and are the data without it.

const MARKER = 'saving';

const stagedFileOf = (collection: Collection) => `${collection}.next.json`;

const rollBack = async (folder: Folder) => {
  for (const collection of COLLECTIONS) {
    await folder.discard(stagedFileOf(collection));
  }
  await folder.discard(MARKER);
};

const rollForward = async (folder: Folder, staged: Collection[]) => {
  for (const collection of staged) {
    // iOS does not move onto an existing file.
    await folder.discard(fileOf(collection));
    await folder.rename(stagedFileOf(collection), fileOf(collection));
  }
};

/** Undoes or finishes a save. Needs no free space, and can be repeated. */
export const settle = async (folder: Folder): Promise<void> => {
  const [isMarked, ...isStaged] = await Promise.all(
    [MARKER, ...COLLECTIONS.map(stagedFileOf)].map(folder.has),
  );
  const staged = COLLECTIONS.filter((_, index) => isStaged[index]);
  return isMarked ? rollBack(folder) : rollForward(folder, staged);
};

/** Replaces all of these files and resolves, or none of them and rejects. */
export const replaceTogether = async (
  folder: Folder,
  texts: {collection: Collection; text: string}[],
  onStored: () => void,
): Promise<void> => {
  await settle(folder);
  try {
    await folder.write(MARKER, '');
    for (const {collection, text} of texts) {
      await folder.write(stagedFileOf(collection), text);
    }
    await folder.discard(MARKER);
    onStored();
  } finally {
    // The outcome is decided. The next save or start tidies what this cannot.
    await settle(folder).catch(() => {});
  }
};
