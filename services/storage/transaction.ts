import {
  type Collection,
  COLLECTIONS,
  fileOf,
  stagedFileOf,
} from './collections';
import {type Folder, moveOver} from './folder';
import type {ReadFiles} from './reading';
import {setAside} from './set-aside';

// A save writes its files beside the current ones while a marker exists.
// Removing the marker is the one step at which the whole save takes effect:
// staged files are void with it, and are the data without it.

const MARKER = 'saving';

const rollBack = async (folder: Folder) => {
  for (const collection of COLLECTIONS) {
    await folder.discard(stagedFileOf(collection));
  }
  await folder.discard(MARKER);
};

const rollForward = async (folder: Folder, staged: Collection[]) => {
  for (const collection of staged) {
    await moveOver(folder, stagedFileOf(collection), fileOf(collection));
  }
};

const findUnsettled = async (folder: Folder) => {
  const [isMarked, ...isStaged] = await Promise.all(
    [MARKER, ...COLLECTIONS.map(stagedFileOf)].map(folder.has),
  );
  return {isMarked, staged: COLLECTIONS.filter((_, index) => isStaged[index])};
};

/** Undoes or finishes a save of this run. Needs no free space, and can be repeated. */
const settle = async (folder: Folder) => {
  const {isMarked, staged} = await findUnsettled(folder);
  return isMarked ? rollBack(folder) : rollForward(folder, staged);
};

/**
 * The same for the run before, and says whether its last save was lost. Nothing
 * is synced, so a power cut can have kept a staged file's name and not its text.
 */
export const recover = async (
  folder: Folder,
  readFiles: ReadFiles,
): Promise<boolean> => {
  const {isMarked, staged} = await findUnsettled(folder);
  if (isMarked) {
    await rollBack(folder);
    return false;
  }
  const files = await readFiles(staged, stagedFileOf);
  const whole = files.filter(file => file.envelope);
  if (whole.length === files.length) {
    await rollForward(folder, staged);
    return false;
  }
  // Files are replaced in order, so only the first can have lost its forerunner.
  if (files[0].envelope && !(await folder.has(fileOf(staged[0])))) {
    await rollForward(folder, [staged[0]]);
  }
  for (const {name} of whole) {
    await folder.discard(name);
  }
  // The broken ones go last, so that a further crash finds the save still void.
  for (const file of files.filter(({envelope}) => !envelope)) {
    await setAside(folder, file);
  }
  return true;
};

export interface Replacement {
  texts: {collection: Collection; text: string}[];
  /** Runs once the new files are written. If it rejects, so does the save. */
  beforeEffect?(): Promise<void>;
  onStored(): void;
}

/** Replaces all of these files and resolves, or none of them and rejects. */
export const replaceTogether = async (
  folder: Folder,
  {texts, beforeEffect, onStored}: Replacement,
): Promise<void> => {
  await settle(folder);
  try {
    await folder.write(MARKER, '');
    for (const {collection, text} of texts) {
      await folder.write(stagedFileOf(collection), text);
    }
    await beforeEffect?.();
    await folder.discard(MARKER);
    onStored();
  } finally {
    // The outcome is decided. The next save or start tidies what this cannot.
    await settle(folder).catch(() => {});
  }
};
