import {createStore, del, get, promisifyRequest, set} from 'idb-keyval';
import type {Files} from '../../services/device';
import {hasFault} from './faults';

/** IndexedDB is quicker with short text as a string, and with long text as a Blob. */
type Content = string | Blob;
const LONG_TEXT = 200_000;

const existing = (path: string, content: Content | undefined) => {
  if (content === undefined) {
    throw new Error(`No such file: ${path}`);
  }
  return content;
};

/** Files in IndexedDB, by path, so that they survive a reload. */
export const browserFiles = (name: string) => {
  const store = createStore(name, 'files');
  const contentOf = async (path: string) =>
    existing(path, await get(path, store));
  const files: Files = {
    documentsDir: '/documents',
    cacheDir: '/cache',
    makeDirectory: async () => {},
    exists: async path =>
      (await store('readonly', all => promisifyRequest(all.count(path)))) > 0,
    read: async path => {
      const content = await contentOf(path);
      return content instanceof Blob ? content.text() : content;
    },
    write: async (path, text, encoding) => {
      if (hasFault('fail-writes')) {
        throw new Error('No space left on device');
      }
      const part = encoding
        ? Uint8Array.from(atob(text), byte => byte.charCodeAt(0))
        : text;
      const isBlob = encoding || text.length > LONG_TEXT;
      await set(path, isBlob ? new Blob([part]) : text, store);
    },
    move: (from, to) =>
      store('readwrite', async all => {
        all.put(existing(from, await promisifyRequest(all.get(from))), to);
        all.delete(from);
        await promisifyRequest(all.transaction);
      }),
    remove: path => del(path, store),
  };
  return {files, contentOf};
};
