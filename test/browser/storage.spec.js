import {dataFiles} from '../../dev/drive/store';
import {dive} from '../../dev/library-builder';
import {sampleLibrary} from '../../dev/sample';
import {expect, libraryWith, test} from './app';

const TWO = [dive('A', 20, 20), dive('B', 18, 30, 60)];

const open = async (app, page, buffer) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tap('Open a file'),
  ]);
  await chooser.setFiles({
    name: 'trip.json',
    mimeType: 'application/json',
    buffer: Buffer.from(buffer),
  });
};

test('a failed save keeps the screen and its input', async ({app}) => {
  await app.openDive(TWO);
  await app.enter({'Max depth': 15});
  await app.setFaults('fail-writes');
  await app.tap('Save');
  await app.sees('Could not save');
  await expect(app.field('Max depth')).toHaveValue('15');
  expect((await app.stored('dives'))[1].maxDepthM).toBe(18);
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

test('a handed-over trip is shown first, and added once', async ({
  app,
  page,
}) => {
  await app.start(sampleLibrary());
  await app.tap('Actions for Mountain lake');
  await app.tap('Send to another phone');
  const {bytes} = await app.shared('Share as a file');

  await app.start(libraryWith(TWO));
  await app.tap('Backup and hand-over');
  await open(app, page, bytes);
  await app.sees('2 dives · will be added');
  await app.tap('Add');
  await app.sees('2 trips · 4 dives');
  await app.tap('Backup and hand-over');
  await open(app, page, bytes);
  await app.sees('Everything in this file is already here.');
  await expect(app.control('button', 'Add')).toBeDisabled();
  await app.tap('Cancel');

  const before = await app.stored('dives');
  for (const [content, cause] of [
    [bytes.subarray(0, 400), 'It is damaged or incomplete.'],
    ['<uddf/>', 'It is not a Shotline file.'],
    [JSON.stringify({...JSON.parse(bytes), version: 99}), 'a newer version'],
    [Buffer.alloc(20_000_001), 'over the limit of 20 MB'],
  ]) {
    await open(app, page, content);
    await app.sees(cause);
  }
  expect(await app.stored('dives')).toEqual(before);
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
