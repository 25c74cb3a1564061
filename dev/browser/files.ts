import {createStore, del, get, keys, set} from 'idb-keyval';
import type {Files} from '../../services/device';
import {hasFault} from './faults';

/** Files in IndexedDB, by path, so that they survive a reload. */
export const browserFiles = (name: string) => {
  const store = createStore(name, 'files');
  const contentOf = async (path: string) => {
    const content = await get<Blob>(path, store);
    if (content === undefined) {
      throw new Error(`No such file: ${path}`);
    }
    return content;
  };
  const files: Files = {
    documentsDir: '/documents',
    cacheDir: '/cache',
    makeDirectory: async () => {},
    exists: async path => (await keys(store)).includes(path),
    read: async path => (await contentOf(path)).text(),
    write: async (path, text, encoding) => {
      if (hasFault('fail-writes')) {
        throw new Error('No space left on device');
      }
      const content = encoding
        ? Uint8Array.from(atob(text), byte => byte.charCodeAt(0))
        : text;
      await set(path, new Blob([content]), store);
    },
    move: async (from, to) => {
      await set(to, await contentOf(from), store);
      await del(from, store);
    },
    remove: path => del(path, store),
  };
  return {files, contentOf};
};
