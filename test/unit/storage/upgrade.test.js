import {parseBackup} from '../../../services/backup-service';
import {openStorage} from '../../../services/storage-service';
import {putBack} from '../../../state/edits/recovery';
import {PLATFORMS} from '../../support/memory-files';
import {
  diskWith,
  opening,
  pathOf,
  textsOn,
  told,
  underEveryFault,
} from './disk';
import {fixturesOf} from './fixtures';
import {idsOf} from './records';

const {backup, stored} = fixturesOf(1);
const {library} = parseBackup(backup);
const versionsOn = files =>
  new Set(Object.values(textsOn(files)).map(text => JSON.parse(text).version));

test('the files and the backup of format 2 open whole', async () => {
  const current = fixturesOf(2);
  const whole = {...JSON.parse(current.backup).data, notices: []};
  const files = diskWith('ios', {}, current.stored);
  expect((await openStorage(files)).library).toEqual(whole);
  expect(parseBackup(current.backup).library).toEqual(whole);
});

describe.each(PLATFORMS)('upgrading format 1 on %s', platform => {
  const oldDisk = texts => diskWith(platform, {}, {...stored, ...texts});

  test('keeps the old files until a later start has read the new', async () => {
    const files = oldDisk();
    await (await openStorage(files)).keepLastGood(library);
    expect(textsOn(files)['dives.before-upgrade.json']).toBe(
      stored['dives.json'],
    );
    const next = await openStorage(files);
    expect(next.library).toEqual(library);
    await next.keepLastGood(next.library);
    expect(versionsOn(files)).toEqual(new Set([2]));
  });

  test('loses nothing to any fault', async () => {
    const runs = await underEveryFault(opening(platform, stored));
    for (const {files, value} of runs) {
      expect(value?.library ?? library).toEqual(library);
      expect(Object.values(textsOn(files))).toEqual(
        expect.arrayContaining(Object.values(stored)),
      );
      expect((await openStorage(files)).library).toEqual(library);
    }
  });

  test('loses nothing to a power cut that empties the staged files', async () => {
    for (const {files} of await underEveryFault(opening(platform, stored))) {
      [...files.contents.keys()]
        .filter(path => path.endsWith('.next.json'))
        .forEach(path => files.contents.set(path, ''));
      const opened = (await openStorage(files)).library;
      expect({...opened, notices: library.notices}).toEqual(library);
    }
  });

  test('offers the old files if a power cut empties the new', async () => {
    const files = oldDisk();
    await openStorage(files);
    for (const collection of Object.keys(library)) {
      files.contents.set(pathOf(`${collection}.json`), '');
    }
    const {library: left, ...storage} = await openStorage(files);
    const good = (await storage.readLastGood()).library;
    expect({...left, ...putBack(good)(left)}).toEqual(library);
  });

  test('waits if the new files do not read back, and goes with the next save', async () => {
    const files = oldDisk();
    const flaky = {
      ...files,
      write: (path, text) => files.write(path, text.slice(1)),
    };
    const storage = await openStorage(flaky);
    expect(storage.library).toEqual(library);
    expect(textsOn(files)).toEqual(stored);

    flaky.write = files.write;
    await storage.save({notices: []});
    expect((await openStorage(files)).library).toEqual({
      ...library,
      notices: [],
    });
  });

  test('takes what can be read of damaged files', async () => {
    const dives = stored['dives.json'].replace(
      '"maxDepthM":45',
      '"maxDepthM":null',
    );
    const files = oldDisk({'dives.json': dives, 'divers.json': '{'});
    files.contents.delete(pathOf('settings.json'));
    const opened = (await openStorage(files)).library;
    expect(idsOf(opened.dives)).toEqual(['r2', 'l1']);
    expect(told(opened)).toEqual([
      'partlyRead dives dives.unreadable-1.json',
      'unreadable divers divers.unreadable-1.json',
      'missing settings',
      'rulesChanged',
    ]);
    expect(textsOn(files)['dives.unreadable-1.json']).toBe(dives);
    expect((await openStorage(files)).library).toEqual(opened);
  });
});
