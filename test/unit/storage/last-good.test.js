import {strayDives} from '../../../models/gaps';
import {openStorage} from '../../../services/storage-service';
import {putBack, tripForStrays} from '../../../state/edits/recovery';
import {diskWith, pathOf, told} from './disk';
import {aLibrary, atDepth, edited, idsOf, without} from './records';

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

test('without one, dives are regrouped in order, at an elevation yet to be given', () => {
  const groups = [...strayDives({...library, trips: []}).values()];
  expect(groups.map(idsOf)).toEqual([['r1', 'r2'], ['l1']]);
  expect(tripForStrays(groups[0], 'June', [])).toMatchObject({
    id: 'reef',
    diveIds: ['r1', 'r2'],
    elevationM: NaN,
  });
});
