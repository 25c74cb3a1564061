import {NewerDataError, openStorage} from '../../../services/storage-service';
import {memoryFiles, PLATFORMS, UNREADABLE} from '../../support/memory-files';
import {diskWith, pathOf, storedText, textsOn, told, untold} from './disk';
import {aLibrary, edited, EMPTY, without} from './records';

const library = aLibrary();
const FIVE = ['trips', 'dives', 'divers', 'gases', 'settings'];
const failing = () => Promise.reject(new Error('EIO'));

describe.each(PLATFORMS)('on %s', platform => {
  const open = async texts => {
    const files = diskWith(platform, library, texts);
    return {files, ...(await openStorage(files))};
  };

  test('a fresh install is empty and writes nothing', async () => {
    const files = memoryFiles(platform);
    expect((await openStorage(files)).library).toEqual(EMPTY);
    expect(files.contents.size).toBe(0);
  });

  test('a byte order mark is no damage', async () => {
    const text = `\uFEFF${storedText(library.dives)}`;
    expect((await open({'dives.json': text})).library).toEqual(library);
  });

  test('a start on which reads fail changes nothing', async () => {
    const files = diskWith(platform, library);
    await expect(openStorage({...files, read: failing})).rejects.toMatchObject({
      collections: expect.arrayContaining(FIVE),
    });
    expect((await openStorage(files)).library).toEqual(library);
  });

  test('only the user has a file set aside that cannot be read', async () => {
    const files = diskWith(platform, library, {'gases.json': UNREADABLE});
    await expect(openStorage(files, ['dives'])).rejects.toThrow('gases');
    const opened = (await openStorage(files, ['dives', 'gases'])).library;
    expect(untold(opened)).toEqual({...library, gases: []});
    expect(textsOn(files)['gases.unreadable-1.json']).toBe(UNREADABLE);
  });

  test('a file that seemed to be missing at the start is never written over', async () => {
    const files = diskWith(platform, library);
    const texts = new Map(files.contents);
    files.contents.clear();
    const {save} = await openStorage(files);
    texts.forEach((text, path) => files.contents.set(path, text));
    await expect(save({trips: []})).rejects.toThrow('hidden');
    expect((await openStorage(files)).library).toEqual(library);
  });

  test.each([
    ['is empty', ''],
    ['is cut short', storedText(library.dives).slice(0, -1)],
    ['is zeroed', '\0'.repeat(64)],
    ['is null', 'null'],
    ['has no version', JSON.stringify({data: library.dives})],
    ['has version 0', storedText(library.dives, 0)],
    ['has no data', storedText(undefined)],
    ['holds other records', storedText(library.trips)],
  ])('a file that %s is kept, and the rest opens', async (_what, text) => {
    const {files, library: opened} = await open({'dives.json': text});
    expect(untold(opened)).toEqual({...library, dives: []});
    expect(textsOn(files)[opened.notices[0].keptAs]).toBe(text);
  });

  test.each([
    [
      'dives',
      edited(library, 'dives', 'r2', {levels: 7}),
      without(library, 'dives', 'r2'),
    ],
    ['dives', {dives: [null, ...library.dives, library.dives[0]]}, library],
    [
      'trips',
      edited(library, 'trips', 'lake', {startDate: ''}),
      without(library, 'trips', 'lake'),
    ],
    [
      'trips',
      edited(library, 'trips', 'lake', {diveIds: ['r1', 'l1']}),
      library,
    ],
    [
      'gases',
      edited(library, 'gases', 'me-50', {o2Pct: '50'}),
      without(library, 'gases', 'me-50'),
    ],
    ['settings', {settings: {...library.settings, units: 'cubits'}}, library],
  ])(
    'one bad value among the %s costs nothing else',
    async (name, stored, left) => {
      const text = storedText(stored[name]);
      const {files, library: opened} = await open({[`${name}.json`]: text});
      expect(untold(opened)).toEqual(left);
      expect(told(opened)).toEqual([
        `partlyRead ${name} ${name}.unreadable-1.json`,
      ]);
      expect(textsOn(files)[`${name}.unreadable-1.json`]).toBe(text);
    },
  );

  test.each(FIVE)(
    'missing %s are told until that is acknowledged',
    async name => {
      const files = diskWith(platform, library);
      files.contents.delete(pathOf(`${name}.json`));
      await openStorage(files);
      const next = await openStorage(files);
      expect(told(next.library)).toEqual([`missing ${name}`]);
      await next.save({notices: []});
      expect((await openStorage(files)).library).toEqual({
        ...library,
        [name]: EMPTY[name],
      });
    },
  );

  test.each([
    [{'dives.next.json': ''}],
    [{'trips.next.json': storedText([]), 'dives.next.json': '\0\0'}],
    [{'trips.next.json': '{"vers', 'dives.next.json': storedText([])}],
  ])('a power cut that leaves %j costs only that save', async staged => {
    const {library: opened} = await open(staged);
    expect(untold(opened)).toEqual(library);
    expect(told(opened)).toEqual(['lostSave']);
  });

  test('a staged file that is cut short is kept, as it may be the only one', async () => {
    const text = storedText(library.dives).slice(0, -9);
    const files = diskWith(platform, library, {'dives.next.json': text});
    files.contents.delete(pathOf('dives.json'));
    const {library: opened, readKept} = await openStorage(files);
    expect(await readKept(opened.notices[1].keptAs)).toBe(text);
  });

  test('a kept file never replaces an earlier one, and all can be read', async () => {
    const files = diskWith(platform, {}, {'trips.unreadable-2.json': 'old'});
    for (const text of ['a', 'b', 'c']) {
      files.contents.set(pathOf('trips.json'), text);
      await openStorage(files);
    }
    const {listKept, readKept} = await openStorage(files);
    const texts = await Promise.all((await listKept()).map(readKept));
    expect(texts).toEqual(['a', 'old', 'b', 'c']);
  });

  test('newer records lock all records, but not the settings', async () => {
    const {files, ...storage} = await open({'dives.json': '{"version":99}'});
    const before = textsOn(files);
    expect(storage.library).toEqual({...library, dives: []});
    expect(storage.newer).toEqual(['dives']);

    const {settings} = EMPTY;
    for (const changes of [{dives: []}, {divers: []}, {dives: [], settings}]) {
      await expect(storage.save(changes)).rejects.toThrow(NewerDataError);
    }
    await storage.save({settings});
    expect(textsOn(files)).toEqual({
      ...before,
      'settings.json': storedText(settings),
    });
  });

  test('newer settings lock only the settings', async () => {
    const {files, save} = await open({'settings.json': '{"version":99}'});
    const before = textsOn(files);
    await expect(save({settings: EMPTY.settings})).rejects.toThrow(
      NewerDataError,
    );
    await save({trips: []});
    expect(textsOn(files)).toEqual({...before, 'trips.json': storedText([])});
  });

  test('opening rejects if a damaged file cannot be put out of the way', async () => {
    const files = diskWith(platform, {}, {'trips.json': '{'});
    await expect(openStorage({...files, move: failing})).rejects.toThrow('EIO');
    expect(textsOn(files)).toEqual({'trips.json': '{'});
  });

  test('a full disk still opens, and the first save that works makes the copy', async () => {
    const text = storedText([...library.dives, {}]);
    const texts = {saving: '', 'trips.next.json': '{', 'gases.json': '{'};
    const files = diskWith(platform, library, {...texts, 'dives.json': text});
    const full = {...files, write: failing};
    const storage = await openStorage(full);
    expect(untold(storage.library)).toEqual({...library, gases: []});

    full.write = files.write;
    await storage.save({dives: []});
    expect(textsOn(files)['dives.unreadable-1.json']).toBe(text);
    expect((await openStorage(files)).library).toEqual({
      ...storage.library,
      dives: [],
    });
  });
});
