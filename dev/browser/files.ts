import {createStore, del, get, promisifyRequest, set} from 'idb-keyval';
import type {Files} from '../../services/device';
import {hasFault} from './faults';

type Content = string | Blob;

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
      if (hasFault('fail-reads')) {
        throw new Error('Input/output error');
      }
      const content = await contentOf(path);
      return content instanceof Blob ? content.text() : content;
    },
    write: async (path, text, encoding) => {
      if (hasFault('fail-writes')) {
        throw new Error('No space left on device');
      }
      const content = encoding
        ? new Blob([Uint8Array.from(atob(text), byte => byte.charCodeAt(0))])
        : text;
      await set(path, content, store);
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
