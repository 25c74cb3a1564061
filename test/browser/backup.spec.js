import {writeFile} from 'node:fs/promises';
import {dive, startLibrary} from '../../dev/library-builder';
import {sampleLibrary} from '../../dev/sample';
import {backupText} from '../../services/backup-service';
import {EMPTY_LIBRARY} from '../../services/storage/collections';
import {edited} from '../unit/storage/records';
import {expect, libraryWith, test} from './app';

const TWO = [dive('A', 20, 20), dive('B', 18, 30, 60)];

const pick = async (app, page, content) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tap('Open a file'),
  ]);
  // A large file is far quicker to hand over by its path than as bytes.
  const path = test.info().outputPath('trip.json');
  await writeFile(path, content);
  await chooser.setFiles(path);
};

/** As if it were tapped in another app. */
const handIn = (page, content) =>
  page.evaluate(text => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], '7'));
    dispatchEvent(new DragEvent('drop', {dataTransfer}));
  }, content);

test('a new phone gets everything, settings too, and a bad file only its cause', async ({
  app,
  page,
}) => {
  const sample = sampleLibrary();
  await app.start({...sample, settings: {...sample.settings, lastStopM: 6}});
  await app.tap('Backup and hand-over');
  const {name, bytes} = await app.shared('Save to files');
  expect(name).toMatch(/^Shotline-\d{4}-\d\d-\d\d-\d{4}\.shotline$/);

  await app.start({...EMPTY_LIBRARY, settings: sample.settings});
  await app.tap('Backup and hand-over');
  await pick(app, page, bytes);
  await app.sees('Last stop: 6 m instead of 3 m');
  await app.tap('Apply');
  await app.tap('Backup and hand-over');
  expect((await app.stored('settings')).lastStopM).toBe(6);
  await pick(app, page, bytes);
  await app.sees('Everything in this file is already here.');
  await expect(app.control('button', 'Apply')).toBeDisabled();
  await app.tap('Cancel');

  for (const [content, cause] of [
    [bytes.subarray(0, 400), 'It is damaged or incomplete.'],
    ['depth,time', 'It is not a Shotline file.'],
    [JSON.stringify({...JSON.parse(bytes), version: 99}), 'a newer version'],
    [Buffer.alloc(20_000_001), 'over the limit of 20 MB'],
  ]) {
    await pick(app, page, content);
    await app.sees(cause);
  }
  expect(await app.stored('dives')).toEqual(sample.dives);
});

test('a trip that is sent twice is recognised and updated, and that can be undone', async ({
  app,
  page,
}) => {
  const first = libraryWith(TWO, {changedAt: '2020-01-01T00:00:00.000Z'});
  const [{id}] = first.trips;
  await app.start(edited(first, 'trips', id, {name: 'Wall'}));
  await app.tap(/^Wall/);
  await app.openRow('B');
  await app.enter({'Max depth': 21});
  await app.tap(/^Options/);
  await app.choose('Fresh');
  await app.tap('Done');
  await app.tap('Save');
  await app.tap('Back');
  await app.tap('Actions for Wall');
  await app.tap('Send to another phone');
  const second = await app.shared('Share as a file');

  const anna = {
    ...first.divers[0],
    id: 'anna',
    name: 'Anna',
    gfLow: 55,
    gasIds: [],
  };
  await app.start({...EMPTY_LIBRARY, settings: first.settings, divers: [anna]});
  await app.sees('No trips yet');
  await handIn(page, backupText(first));
  await app.pick('Who is the file’s “Me”.*', 'Anna');
  await app.tap('Apply');
  await app.sees('1 trip · 2 dives');

  await handIn(page, second.text);
  await app.sees('the file is newer');
  await app.sees('Name: Wall instead of Reef');
  await app.sees(
    'B: 21 m / 30 min instead of 18 m / 30 min · Water: Fresh instead of Salt',
  );
  await app.lacks('Who is');
  await app.tick(/^GF: .* instead of 55/);
  await app.tap('Apply');
  await expect(app.control('button', /^Wall/)).toBeVisible();
  expect((await app.stored('dives'))[1]).toMatchObject({
    levels: [{depthM: 21}],
    team: [{diverId: 'anna'}],
  });
  expect((await app.stored('divers'))[0].gfLow).toBe(first.divers[0].gfLow);

  await app.tap('Undo');
  await app.tap(/^Reef/);
  await expect(app.row('B')).toContainText('18 m');
});

test('a trip is sent with the earlier trips that its plans count', async ({
  app,
}) => {
  const {library, addTrip} = startLibrary();
  addTrip({name: 'Spring', startDate: '2027-03-01'}, TWO);
  addTrip({name: 'Eve', startDate: '2027-06-11'}, TWO);
  addTrip({name: 'Reef', startDate: '2027-06-12'}, TWO);
  await app.start(library);
  await app.tap('Actions for Reef');
  await app.tap('Send to another phone');
  const sentNames = async () =>
    JSON.parse((await app.shared('Share as a file')).text).data.trips.map(
      trip => trip.name,
    );
  expect(await sentNames()).toEqual(['Eve', 'Reef']);
  await app.tick(/^Include the trips that its plans count: Eve$/);
  await app.sees('the other phone can show shorter stops');
  expect(await sentNames()).toEqual(['Reef']);
});
