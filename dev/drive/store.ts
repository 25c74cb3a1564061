import type {Page} from '@playwright/test';
import type {Library} from '../../models/library';
import {wrap} from '../../services/storage/versioned';

/** Reads the browser stand-in's data files, after writing any that are given. */
export const dataFiles = (page: Page, texts: Record<string, string> = {}) =>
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
    const found: Record<string, string> = {};
    for (const [index, path] of paths.map(String).entries()) {
      if (path.startsWith(FOLDER)) {
        found[path.slice(FOLDER.length)] = await new Blob([
          contents[index],
        ]).text();
      }
    }
    return found;
  }, texts);

/** Stores a library before the app has started. `texts` replace whole files. */
export const storeLibrary = async (
  page: Page,
  library: Library,
  texts: Record<string, string> = {},
) => {
  await page.route('**/blank', route =>
    route.fulfill({contentType: 'text/html', body: ''}),
  );
  await page.goto('blank');
  await page.unrouteAll();
  const files = Object.entries(library).map(([name, data]) => [
    `${name}.json`,
    JSON.stringify(wrap(data)),
  ]);
  await dataFiles(page, {...Object.fromEntries(files), ...texts});
};
