import type {Collection} from './collections';
import type {Folder} from './folder';
import type {StoredFile} from './reading';

const keptFileOf = (collection: Collection, number: number) =>
  `${collection}.unreadable-${number}.json`;

/** The damaged files of a collection that have been kept, oldest first. */
export const keptFiles = async (folder: Folder, collection: Collection) => {
  const names: string[] = [];
  while (await folder.has(keptFileOf(collection, names.length + 1))) {
    names.push(keptFileOf(collection, names.length + 1));
  }
  return names;
};

/** Moves a file out of the way, which needs no free space, and gives its new name. */
export const setAside = async (folder: Folder, file: StoredFile) => {
  const kept = await keptFiles(folder, file.collection);
  const keptAs = keptFileOf(file.collection, kept.length + 1);
  await folder.rename(file.name, keptAs);
  return keptAs;
};

/** The name for a copy: the next free one, unless an earlier start made this copy. */
export const nameForCopy = async (folder: Folder, file: StoredFile) => {
  const kept = await keptFiles(folder, file.collection);
  const last = kept.at(-1);
  const lastText = last && (await folder.readText(last).catch(() => ''));
  return last && lastText === file.text
    ? last
    : keptFileOf(file.collection, kept.length + 1);
};
