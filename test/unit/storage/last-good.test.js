import {strayDives} from '../../../models/gaps';
import {openStorage} from '../../../services/storage-service';
import {putBack, tripForStrays} from '../../../state/edits/recovery';
import {diskWith, pathOf, told} from './disk';
import {aDive, aLibrary, atDepth, edited, idsOf, without} from './records';

const library = aLibrary();

const afterDamage = async (texts, changes = {}) => {
  const files = diskWith('ios', library);
  const {save, keepLastGood} = await openStorage(files);
  await keepLastGood(library);
  await save(changes);
  for (const [name, text] of Object.entries(texts)) {
    text === null
      ? files.contents.delete(pathOf(name))
      : files.contents.set(pathOf(name), text);
  }
  return openStorage(files);
};

const restored = async storage => ({
  ...storage.library,
  ...putBack((await storage.readLastGood()).library)(storage.library),
});

test.each([
  [{'trips.json': ''}],
  [{'dives.json': null}],
  [{'divers.json': '{', 'gases.json': ''}],
  [{'trips.json': null, 'dives.json': null}],
  [{'settings.json': ''}],
])('after %j it puts everything back, and the notice goes', async texts => {
  const storage = await afterDamage(texts);
  expect(told(storage.library)).toHaveLength(Object.keys(texts).length);
  await storage.keepLastGood({...storage.library, trips: []});
  expect(await restored(storage)).toEqual(library);
});

test('it undoes no later edit or deletion', async () => {
  const later = edited(without(library, 'trips', 'lake'), 'divers', 'me', {
    gfLow: 50,
  });
  const storage = await afterDamage({'dives.json': ''}, later);
  expect(await restored(storage)).toEqual(without(later, 'dives', 'l1'));
});

test('a lost trip gets back the dives that were added or moved since', async () => {
  const [r1, r2, l1] = library.dives;
  const later = {
    ...edited(library, 'trips', 'reef', {diveIds: ['r2', 'r3', 'r1']}),
    dives: [r2, aDive('r3', 'reef'), r1, l1],
  };
  expect(await restored(await afterDamage({'trips.json': ''}, later))).toEqual(
    later,
  );
});

test('a power cut that takes the newest copy leaves the one before', async () => {
  const files = diskWith('ios', library);
  await (await openStorage(files)).keepLastGood(library);
  const storage = await openStorage(files);
  for (const depthM of [20, 30]) {
    await storage.keepLastGood(edited(library, 'dives', 'r1', atDepth(depthM)));
  }
  expect((await storage.readLastGood()).library.dives[0]).toMatchObject(
    atDepth(30),
  );
  files.contents.set(pathOf('last-good.json'), '');
  expect((await storage.readLastGood()).library).toEqual(library);
});

test('it outlasts a power cut after each of several restores', async () => {
  const files = diskWith('ios', library);
  await (await openStorage(files)).keepLastGood(library);
  await (await openStorage(files)).keepLastGood(library);
  for (let cut = 0; cut < 3; cut++) {
    files.contents.set(pathOf('dives.json'), '');
    files.contents.set(pathOf('last-good.json'), '');
    const storage = await openStorage(files);
    const whole = await restored(storage);
    expect(whole).toEqual(library);
    await storage.save(whole);
    await storage.keepLastGood(whole);
  }
});

test('a loss is told again if a power cut takes its notice', async () => {
  const files = diskWith('ios', library);
  await (await openStorage(files)).keepLastGood(library);
  files.contents.set(pathOf('trips.json'), '');
  files.contents.set(pathOf('dives.json'), '');
  await openStorage(files);
  files.contents.set(pathOf('notices.json'), '');
  const storage = await openStorage(files);
  expect(told(storage.library)).toEqual(['missing trips', 'missing dives']);
  expect(await restored(storage)).toEqual(library);
});

test('without one, dives are regrouped in order, at an elevation yet to be given', () => {
  const groups = [...strayDives({...library, trips: []}).values()];
  expect(groups.map(idsOf)).toEqual([['r1', 'r2'], ['l1']]);
  expect(tripForStrays(groups[0], 'June', [])).toMatchObject({
    id: 'reef',
    diveIds: ['r1', 'r2'],
    elevationM: NaN,
  });
});
