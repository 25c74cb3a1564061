import type {Page} from '@playwright/test';
import type {Library} from '../../models/library';
import {wrap} from '../../services/storage/versioned';

/** Texts by file name. */
export type DataFiles = Record<string, string>;

/** Reads the browser stand-in's data files, after writing any that are given. */
export const dataFiles = (page: Page, texts: DataFiles = {}) =>
  page.evaluate(async given => {
    const FOLDER = '/documents/shotline/';
    const answer = <T>(request: IDBRequest<T>) =>
      new Promise<T>(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const opening = indexedDB.open('shotline');
    opening.onupgradeneeded = () => opening.result.createObjectStore('files');
    const transaction = (await answer(opening)).transaction(
      'files',
      'readwrite',
    );
    const done = new Promise(resolve => (transaction.oncomplete = resolve));
    const store = transaction.objectStore('files');
    Object.entries(given).forEach(([name, text]) =>
      store.put(text, FOLDER + name),
    );
    const [paths, contents] = await Promise.all([
      answer(store.getAllKeys()),
      answer(store.getAll()),
      done,
    ]);
    const found: DataFiles = {};
    for (const [index, path] of paths.map(String).entries()) {
      if (path.startsWith(FOLDER)) {
        found[path.slice(FOLDER.length)] = await new Blob([
          contents[index],
        ]).text();
      }
    }
    return found;
  }, texts);

export const filesOf = (library: Library): DataFiles =>
  Object.fromEntries(
    Object.entries(library).map(([name, data]) => [
      `${name}.json`,
      JSON.stringify(wrap(data)),
    ]),
  );

/** Stores files before the app has started. */
export const storeFiles = async (page: Page, files: DataFiles) => {
  await page.route('**/blank', route =>
    // Without an icon of its own, the browser would ask the server for one.
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto('blank');
  await page.unrouteAll();
  await dataFiles(page, files);
};
