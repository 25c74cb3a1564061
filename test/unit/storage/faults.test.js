import {openStorage} from '../../../services/storage-service';
import {PLATFORMS} from '../../support/memory-files';
import {
  diskWith,
  opening,
  storedText,
  textsOn,
  told,
  underEveryFault,
  untold,
} from './disk';
import {aLibrary, edited, EMPTY, without} from './records';

const OLD = aLibrary();
const NEW = {
  trips: without(OLD, 'trips', 'lake').trips,
  dives: without(OLD, 'dives', 'l1').dives,
  divers: edited(OLD, 'divers', 'me', {gasIds: ['me-air']}).divers,
  gases: without(OLD, 'gases', 'me-50').gases,
  settings: {...OLD.settings, units: 'imperial'},
};

const SAVES = [
  ['the first save', {}, {divers: OLD.divers, gases: OLD.gases}],
  ['a save of settings', OLD, {settings: NEW.settings}],
  ['a save of dives', OLD, {dives: NEW.dives}],
  ['a save of trips and dives', OLD, {trips: NEW.trips, dives: NEW.dives}],
  ['a save of divers and mixes', OLD, {divers: NEW.divers, gases: NEW.gases}],
  ['a save of everything', OLD, NEW],
];

const restart = async files => {
  const {library} = await openStorage(files);
  expect(Object.keys(textsOn(files)).join()).not.toMatch(/next|saving/);
  return library;
};

describe.each(PLATFORMS)('on %s', platform => {
  describe.each(SAVES)('%s', (_name, stored, changes) => {
    const before = {...EMPTY, ...stored};
    const after = {...before, ...changes};
    const allowed = {
      resolved: [after],
      rejected: [before],
      stopped: [before, after],
    };
    const saving = async () => {
      const files = diskWith(platform, stored);
      const storage = await openStorage(files);
      const onStored = jest.fn();
      const job = () => storage.save(changes, onStored);
      return {files, storage, onStored, job};
    };

    test('is all or nothing under any fault, and says which', async () => {
      const runs = await underEveryFault(saving);
      for (const {files, outcome} of runs) {
        expect(allowed[outcome]).toContainEqual(await restart(files));
      }
      expect(new Set(runs.map(run => run.outcome)).size).toBe(3);
    });

    test('is announced only once nothing can undo it', async () => {
      const runs = await underEveryFault(saving);
      const announced = runs.filter(run => run.onStored.mock.calls.length);
      for (const {files} of announced) {
        expect(await restart(files)).toEqual(after);
      }
      const silent = runs.filter(run => !announced.includes(run));
      expect(announced.map(run => run.outcome)).not.toContain('rejected');
      expect(silent.map(run => run.outcome)).not.toContain('resolved');
    });

    test('keeps its outcome through the next save', async () => {
      const settings = {...OLD.settings, lastStopM: 6};
      const runs = await underEveryFault(saving);
      const alive = runs.filter(run => run.outcome !== 'stopped');
      for (const {files, storage, outcome} of alive) {
        await storage.save({settings});
        expect(await restart(files)).toEqual({
          ...allowed[outcome][0],
          settings,
        });
      }
    });

    test('keeps its outcome through any fault in recovery', async () => {
      const runs = await underEveryFault(saving);
      const states = new Set(
        runs.map(run => JSON.stringify(textsOn(run.files))),
      );
      for (const state of states) {
        const start = opening(platform, JSON.parse(state));
        const decided = await restart(start().files);
        for (const {files, value} of await underEveryFault(start)) {
          expect(value?.library ?? decided).toEqual(decided);
          expect(await restart(files)).toEqual(decided);
        }
      }
    });
  });

  test('no fault in opening loses a damaged, kept or newer file', async () => {
    const newer = storedText({}, 99);
    const partlyRead = storedText([...OLD.divers, {}]);
    const texts = {
      ...textsOn(diskWith(platform, OLD)),
      'dives.json': 'second',
      'dives.unreadable-1.json': 'first',
      'divers.json': partlyRead,
      'settings.json': newer,
    };
    for (const {files} of await underEveryFault(opening(platform, texts))) {
      const {library} = await openStorage(files);
      expect(untold(library)).toEqual({
        ...OLD,
        dives: [],
        settings: EMPTY.settings,
      });
      expect(told(library)).toEqual([
        'unreadable dives dives.unreadable-2.json',
        expect.stringContaining('partlyRead divers'),
      ]);
      expect(textsOn(files)).toMatchObject({
        'dives.unreadable-1.json': 'first',
        'dives.unreadable-2.json': 'second',
        [library.notices[1].keptAs]: partlyRead,
        'settings.json': newer,
      });
    }
  });

  test('no fault in opening harms healthy files', async () => {
    const texts = textsOn(diskWith(platform, OLD));
    for (const {files} of await underEveryFault(opening(platform, texts))) {
      expect(textsOn(files)).toEqual(texts);
    }
  });
});
