import {NewerDataError, openStorage} from '../../../services/storage-service';
import {memoryFiles, PLATFORMS, UNREADABLE} from '../../support/memory-files';
import {diskWith, pathOf, storedText, textsOn} from './disk';
import {aLibrary, EMPTY} from './records';

const library = aLibrary();
const [dive] = library.dives;

describe.each(PLATFORMS)('on %s', platform => {
  test('a fresh install is empty and writes nothing', async () => {
    const files = memoryFiles(platform);
    expect(await openStorage(files)).toMatchObject({
      library: EMPTY,
      notices: [],
    });
    expect(files.contents.size).toBe(0);
  });

  test('a byte order mark is no damage', async () => {
    const text = `\uFEFF${storedText(library.dives)}`;
    const files = diskWith(platform, library, {'dives.json': text});
    expect((await openStorage(files)).library).toEqual(library);
  });

  test.each([
    ['cannot be read', UNREADABLE],
    ['is empty', ''],
    ['is cut short', storedText(library.dives).slice(0, -1)],
    ['is zeroed', '\0'.repeat(64)],
    ['is null', 'null'],
    ['has no version', JSON.stringify({data: library.dives})],
    ['has version 0', storedText(library.dives, 0)],
    ['has no data', '{"version":1}'],
    ['holds other records', storedText(library.trips)],
    ['holds a null', storedText([dive, null])],
    ['holds an invalid dive', storedText([{...dive, maxDepthM: 151}])],
    ['repeats an id', storedText([dive, dive])],
  ])('a file that %s is kept, and the rest opens', async (_what, text) => {
    const files = diskWith(platform, library, {'dives.json': text});
    const keptAs = 'dives.unreadable-1.json';
    const storage = await openStorage(files);
    expect(storage.library).toEqual({...library, dives: []});
    expect(storage.notices).toEqual([
      {kind: 'unreadable', collection: 'dives', keptAs},
    ]);
    expect(textsOn(files)[keptAs]).toBe(text);
  });

  test.each(Object.keys(library))(
    'losing %s deletes nothing else, and is told once',
    async collection => {
      const files = diskWith(platform, library, {[`${collection}.json`]: '{'});
      expect((await openStorage(files)).notices).toHaveLength(1);
      const next = await openStorage(files);
      expect(next.notices).toEqual([]);
      expect(next.library).toEqual({
        ...library,
        [collection]: EMPTY[collection],
      });
    },
  );

  test('a kept file never replaces an earlier one', async () => {
    const files = diskWith(platform, {}, {'trips.unreadable-2.json': 'old'});
    const kept = {'trips.unreadable-2.json': 'old'};
    for (const text of ['a', 'b', 'c']) {
      files.contents.set(pathOf('trips.json'), text);
      kept[(await openStorage(files)).notices[0].keptAs] = text;
    }
    expect(Object.keys(kept)).toHaveLength(4);
    expect(textsOn(files)).toMatchObject(kept);
  });

  test('newer records lock all records, but not the settings', async () => {
    const files = diskWith(platform, library, {'dives.json': '{"version":2}'});
    const before = textsOn(files);
    const storage = await openStorage(files);
    expect(storage.library).toEqual({...library, dives: []});
    expect(storage.notices).toEqual([{kind: 'newer', collection: 'dives'}]);

    const {settings} = EMPTY;
    for (const changes of [{dives: []}, {divers: []}, {dives: [], settings}]) {
      await expect(storage.save(changes)).rejects.toBeInstanceOf(
        NewerDataError,
      );
    }
    expect(textsOn(files)).toEqual(before);
    await storage.save({settings});
    expect(textsOn(files)).toEqual({
      ...before,
      'settings.json': storedText(settings),
    });
  });

  test('newer settings lock only the settings', async () => {
    const files = diskWith(platform, library, {
      'settings.json': '{"version":2}',
    });
    const before = textsOn(files);
    const {save} = await openStorage(files);
    await expect(save({settings: EMPTY.settings})).rejects.toBeInstanceOf(
      NewerDataError,
    );
    await save({trips: []});
    expect(textsOn(files)).toEqual({...before, 'trips.json': storedText([])});
  });

  test('opening rejects if a damaged file cannot be put out of the way', async () => {
    const files = diskWith(platform, {}, {'trips.json': '{'});
    const move = () => Promise.reject(new Error('EACCES'));
    await expect(openStorage({...files, move})).rejects.toThrow('EACCES');
    expect(textsOn(files)).toEqual({'trips.json': '{'});
  });

  test('a full disk still opens', async () => {
    const texts = {saving: '', 'trips.next.json': '{', 'gases.json': '{'};
    const write = () => Promise.reject(new Error('ENOSPC'));
    const storage = await openStorage({
      ...diskWith(platform, library, texts),
      write,
    });
    expect(storage.library).toEqual({...library, gases: []});
  });
});
