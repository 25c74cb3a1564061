import {openStorage} from '../../../services/storage-service';
import {diskWith, storedText, textsOn} from './disk';
import {aLibrary, atDepth, aTrip, edited} from './records';

const library = aLibrary();

const opened = async () => {
  const files = diskWith('ios', library);
  return {files, ...(await openStorage(files))};
};

test.each([
  ['NaN', edited(library, 'dives', 'r1', atDepth(NaN))],
  ['a missing field', edited(library, 'divers', 'me', {name: undefined})],
  ['a missing record', {dives: [undefined]}],
  ['a repeated id', edited(library, 'dives', 'r1', {id: 'r2'})],
  ['a dive in two trips', edited(library, 'trips', 'lake', {diveIds: ['r1']})],
  ['bad settings', {trips: [], settings: {...library.settings, lastStopM: 5}}],
])('a save with %s is refused whole, each time', async (_what, changes) => {
  const {files, save} = await opened();
  const before = textsOn(files);
  await expect(save(changes)).rejects.toThrow('Not the shape');
  await expect(save(changes)).rejects.toThrow('Not the shape');
  expect(textsOn(files)).toEqual(before);
});

test('fields that no schema names are not stored', async () => {
  const {files, save} = await opened();
  await save(edited(library, 'dives', 'r1', {name: 'Wall', stops: []}));
  expect(textsOn(files)['dives.json']).toContain('Wall');
  expect(textsOn(files)['dives.json']).not.toContain('stops');
});

test('a record outside the limits is saved and opened like any', async () => {
  const {files, save} = await opened();
  const beyond = edited(library, 'dives', 'r1', atDepth(151));
  await save(beyond);
  expect((await openStorage(files)).library).toEqual(beyond);
});

test('overlapping saves land in order, past one that fails', async () => {
  const files = diskWith('ios', library);
  const write = async (path, text) => {
    if (text.includes('Slow')) {
      await new Promise(resolve => setTimeout(resolve, 5));
    }
    if (text === storedText([])) {
      throw new Error('ENOSPC');
    }
    await files.write(path, text);
  };
  const {save} = await openStorage({...files, write});
  const trips = [aTrip('last', 'Last', [])];
  const gases = library.gases.slice(1);
  const results = await Promise.allSettled([
    save({trips: [aTrip('slow', 'Slow', [])], gases}),
    save({dives: []}),
    save({trips}),
  ]);
  expect(results.map(({status}) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect((await openStorage(files)).library).toEqual({
    ...library,
    trips,
    gases,
  });
});
