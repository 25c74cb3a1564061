import {dataFiles, storeFiles} from '../../dev/drive/store';
import {dive} from '../../dev/library-builder';
import {fixturesOf} from '../unit/storage/fixtures';
import {expect, libraryWith, test} from './app';

const TWO = [dive('A', 20, 20), dive('B', 18, 30, 60)];

const hasFile = (page, name) =>
  expect.poll(async () => name in (await dataFiles(page)));

test('a failed save keeps the screen and its input', async ({app}) => {
  await app.openDive(TWO);
  await app.enter({'Max depth': 15});
  await app.setFaults('fail-writes');
  await app.tap('Save');
  await app.sees('Could not save');
  await expect(app.field('Max depth')).toHaveValue('15');
  expect((await app.stored('dives'))[1].levels[0].depthM).toBe(18);
  await app.setFaults('');
  await app.tap('Save');
  await expect(app.row('B')).toContainText('15 m');
});

test('an unreadable file is kept, and a lost dive blocks later ones until deleted', async ({
  app,
  page,
}) => {
  await app.start(libraryWith([TWO[0]]), {'dives.json': '{"cut'});
  await app.sees('Could not be read: dives');
  expect(Object.values(await dataFiles(page))).toContain('{"cut');
  await app.tap(/^Reef/);
  await app.tap('Add dive');
  await app.sees('No plan until “Dive 1” has one');
  await app.tap('Save');
  await app.tap(/^This dive is missing/);
  await app.tap('Delete dive');
  await app.tap('Delete');
  await app.sees('No stops');
});

test('dives outlive the loss of their diver', async ({app}) => {
  await app.start(libraryWith(TWO), {'divers.json': '', 'results.json': 'x'});
  await app.tap(/^Reef/);
  await app.openRow('B');
  await app.sees('Unknown diver');
  await app.runsFor(32);
});

test('data from a newer version is never overwritten', async ({app, page}) => {
  const newer = '{"version":99,"data":{}}';
  await app.start(libraryWith(TWO), {'trips.json': newer});
  await app.createTrip();
  await app.sees('Could not save');
  expect((await dataFiles(page))['trips.json']).toBe(newer);
});

test('reads that fail are tried again before anything may be set aside', async ({
  app,
  page,
}) => {
  await app.start(libraryWith(TWO));
  await page.goto('?fail-reads');
  await app.sees('Cannot open your data');
  await app.lacks('Set them aside');
  await app.tap('Try again');
  await app.sees('Set them aside');
  await app.setFaults('');
  await app.tap('Try again');
  await app.sees('1 trip · 2 dives');
  await app.lacks('Could not be read');
});

test('a notice outlasts a restart, and one tap restores the last good state', async ({
  app,
  page,
}) => {
  await app.start(libraryWith(TWO));
  await hasFile(page, 'last-good.json').toBe(true);
  await storeFiles(page, {'dives.json': '{"cut'});
  await page.goto('');
  expect((await app.shared('Share dives.unreadable-1.json')).text).toBe(
    '{"cut',
  );
  await page.reload();
  await app.tap('Open a backup');
  await app.sees('This backup lacks: dives (2)');
  await app.tap('Back');
  await app.tap(/^Restore the last good state/);
  await app.lacks('Could not be read');
  await app.tap(/^Reef/);
  await expect(app.row('B')).toContainText('18 m');
});

test('dives that lost their trip are regrouped, and planned once it has an elevation', async ({
  app,
}) => {
  await app.start(libraryWith(TWO, {elevationM: 2000}), {'trips.json': ''});
  await app.tap(/^12 June 2027 · 2 dives/);
  await expect(app.control('button', 'Save')).toBeDisabled();
  await app.enter({Name: 'Lake', Elevation: 2000});
  await app.tap('Save');
  await app.lacks('lost their trip');
  await app.lacks('Could not be read');
  await app.tap(/^Lake/);
  await app.sees('0.795 bar');
  await expect(app.row('B')).toContainText('18 m');
});

test('an unsaved dive survives the app being killed, unreadable field and all', async ({
  app,
  page,
}) => {
  await app.openDive(TWO);
  await app.enter({'Bottom time': '', 'Max depth': 27});
  await expect
    .poll(async () => (await dataFiles(page))['draft.json'] ?? '')
    .toContain('"depthM":27');
  await page.reload();
  await app.tap('Keep editing');
  await expect(app.field('Max depth')).toHaveValue('27');
  await expect(app.field('Bottom time')).toHaveValue('');
  await app.enter({'Bottom time': 12});
  await app.tap('Save');
  await hasFile(page, 'draft.json').toBe(false);
  expect((await app.stored('dives'))[1].levels).toMatchObject([
    {depthM: 27, timeMin: 12},
  ]);
});

test('format 1 says once what has changed, lists dives to review and offers feet', async ({
  app,
  page,
}) => {
  const {stored} = fixturesOf(1);
  await storeFiles(page, {
    ...stored,
    'settings.json': stored['settings.json'].replace('"ja"', '"en"'),
  });
  await page.goto('');
  await app.sees('2 trips · 3 dives');
  await app.tap('See what has changed');
  await app.tap(/^Wreck/);
  await expect(app.field('Bottom time')).toHaveValue('25');
  await app.tap('Back');
  await app.tap('See what has changed');
  await app.tap('Move stops to feet');
  await app.tap('Cancel');
  await app.tap('Got it');
  await app.lacks('rules have changed');
  await page.reload();
  await app.sees('2 trips · 3 dives');
  await app.lacks('rules have changed');
});

test('the sample is kept apart from the user’s data', async ({app, page}) => {
  await app.start(libraryWith(TWO));
  await page.goto('?sample');
  await app.sees('Red Sea liveaboard');
  await page.goto('');
  await app.sees('1 trip · 2 dives');
});

test('files that the browser holds as Blobs open too', async ({app, page}) => {
  await app.start(libraryWith(TWO));
  await page.evaluate(
    () =>
      new Promise(resolve => {
        indexedDB.open('shotline').onsuccess = ({target}) => {
          const transaction = target.result.transaction('files', 'readwrite');
          transaction.oncomplete = () => resolve();
          transaction.objectStore('files').openCursor().onsuccess = event => {
            const cursor = event.target.result;
            cursor?.update(new Blob([cursor.value]));
            cursor?.continue();
          };
        };
      }),
  );
  await page.reload();
  await app.sees('1 trip · 2 dives');
});
