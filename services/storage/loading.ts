import type {Library} from '../../models/library';
import {type Collection, fileOf, SCHEMAS} from './collections';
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
  if (!(await folder.has(fileOf(collection)))) {
    // A start that was cut short may have set it aside and told nobody.
    const last = await countKept(folder, collection);
    return last ? {notice: keptNotice(collection, last)} : {};
  }
  const contents = await readTwiceIfNeeded(folder, collection);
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
