import type {Collection} from './collections';
import type {Folder} from './folder';
import {type Envelope, envelopeOf, parseJson} from './versioned';

/** These files are there, and the phone would not hand them over. They may be healthy. */
export class ReadFailure extends Error {
  name = 'ReadFailure';
  collections: Collection[];

  constructor(collections: Collection[]) {
    super(`Could not read: ${collections.join(', ')}`);
    this.collections = collections;
  }
}

export interface StoredFile {
  collection: Collection;
  name: string;
  text: string;
  /** Undefined if the text cannot be parsed. */
  envelope?: Envelope;
}

/**
 * Reads those of the collections' files that exist. One that cannot be read is a
 * ReadFailure, unless the user has given it up: then it counts as damaged.
 */
export const fileReader =
  (folder: Folder, givenUp: Collection[]) =>
  async (
    collections: readonly Collection[],
    nameOf: (collection: Collection) => string,
  ): Promise<StoredFile[]> => {
    const failed: Collection[] = [];
    const read = async (collection: Collection) => {
      const name = nameOf(collection);
      try {
        const text = await folder.readText(name);
        return [
          {collection, name, text, envelope: envelopeOf(parseJson(text))},
        ];
      } catch {
        if (!(await folder.has(name))) {
          return [];
        }
        failed.push(collection);
        return [{collection, name, text: ''}];
      }
    };
    const files = await Promise.all(collections.map(read));
    if (failed.some(collection => !givenUp.includes(collection))) {
      throw new ReadFailure([...new Set([...givenUp, ...failed])]);
    }
    return files.flat();
  };

export type ReadFiles = ReturnType<typeof fileReader>;

export const envelopesOf = (files: StoredFile[]) =>
  Object.fromEntries(files.map(file => [file.collection, file.envelope]));
