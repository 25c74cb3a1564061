import type {Library} from '../../models/library';
import {fileOf, SCHEMAS, type Collection} from './collections';
import type {Folder} from './folder';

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

const setAside = async (folder: Folder, collection: Collection) =>
  folder.rename(
    fileOf(collection),
    keptFileOf(collection, (await countKept(folder, collection)) + 1),
  );

/** One passing read error must not cost the user a collection. */
const readTwiceIfNeeded = async <C extends Collection>(
  folder: Folder,
  collection: C,
) => {
  const read = () => folder.read(fileOf(collection), SCHEMAS[collection]);
  const contents = await read();
  return contents.kind === 'damaged' ? read() : contents;
};

export const loadCollection = async <C extends Collection>(
  folder: Folder,
  collection: C,
): Promise<Loaded<C>> => {
  if (await folder.has(fileOf(collection))) {
    const contents = await readTwiceIfNeeded(folder, collection);
    if (contents.kind === 'valid') {
      return {data: contents.data};
    }
    if (contents.kind === 'newer') {
      return {notice: {kind: 'newer', collection}};
    }
    await setAside(folder, collection);
  }
  // Asking the folder also finds a file that an interrupted start set aside.
  const count = await countKept(folder, collection);
  const keptAs = keptFileOf(collection, count);
  return count ? {notice: {kind: 'unreadable', collection, keptAs}} : {};
};
