import type {Library} from '../../models/library';
import {
  type Collection,
  COLLECTIONS,
  EMPTY_LIBRARY,
  fileOf,
  SCHEMAS,
} from './collections';
import type {Folder} from './folder';
import type {Contents} from './versioned';

export type StorageNotice =
  | {kind: 'unreadable'; collection: Collection; keptAs: string}
  | {kind: 'newer'; collection: Collection};

interface Loaded<C extends Collection> {
  data?: Library[C];
  notice?: StorageNotice;
}

const keptFileOf = (collection: Collection, number: number) =>
  `${collection}.unreadable-${number}.json`;

const countKept = async (folder: Folder, collection: Collection) => {
  let count = 0;
  while (await folder.has(keptFileOf(collection, count + 1))) {
    count += 1;
  }
  return count;
};

const setAside = async (folder: Folder, collection: Collection) => {
  const number = (await countKept(folder, collection)) + 1;
  await folder.rename(fileOf(collection), keptFileOf(collection, number));
  return number;
};

const keptNotice = (collection: Collection, number: number): StorageNotice => ({
  kind: 'unreadable',
  collection,
  keptAs: keptFileOf(collection, number),
});

const read = <C extends Collection>(folder: Folder, collection: C) =>
  folder.read(fileOf(collection), SCHEMAS[collection]);

const loadCollection = async <C extends Collection>(
  folder: Folder,
  collection: C,
  first: Contents<Library[C]>,
): Promise<Loaded<C>> => {
  const hasFailed = first.kind === 'damaged';
  if (hasFailed && !(await folder.has(fileOf(collection)))) {
    // A start that was cut short may have set it aside and told nobody.
    const last = await countKept(folder, collection);
    return last ? {notice: keptNotice(collection, last)} : {};
  }
  // One passing read error must not cost the user a collection.
  const contents = hasFailed ? await read(folder, collection) : first;
  switch (contents.kind) {
    case 'valid':
      return {data: contents.data};
    case 'newer':
      return {notice: {kind: 'newer', collection}};
    case 'damaged':
      return {
        notice: keptNotice(collection, await setAside(folder, collection)),
      };
  }
};

/** Reads all files at once, and then sees to any that failed, one at a time. */
export const loadLibrary = async (folder: Folder) => {
  const contents = await Promise.all(
    COLLECTIONS.map(collection => read(folder, collection)),
  );
  let library = EMPTY_LIBRARY;
  const notices: StorageNotice[] = [];
  for (const [index, collection] of COLLECTIONS.entries()) {
    const {data, notice} = await loadCollection(
      folder,
      collection,
      contents[index],
    );
    library = {...library, [collection]: data ?? library[collection]};
    if (notice) {
      notices.push(notice);
    }
  }
  return {library, notices};
};
