import {openStorage} from '../../../services/storage-service';
import {FAULTS, PLATFORMS} from '../../support/memory-files';
import {atEveryOperation, diskWith, storedText, textsOn} from './disk';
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
  const {library, notices} = await openStorage(files);
  expect(notices).toEqual([]);
  expect(Object.keys(textsOn(files)).join()).not.toMatch(/next|saving/);
  return library;
};

/** Many faults end alike, so this gives one run for each distinct ending. */
const underEveryFault = async prepare => {
  const runs = await Promise.all(
    FAULTS.map(fault => atEveryOperation(fault, prepare)),
  );
  const endingOf = ({files, outcome, value, onStored}) =>
    JSON.stringify([textsOn(files), outcome, value, onStored?.mock.calls]);
  return [...new Map(runs.flat().map(run => [endingOf(run), run])).values()];
};

describe.each(PLATFORMS)('on %s', platform => {
  const opening = texts => () => {
    const files = diskWith(platform, {}, texts);
    return {files, job: () => openStorage(files)};
  };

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
      const told = runs.filter(run => run.onStored.mock.calls.length);
      for (const {files} of told) {
        expect(await restart(files)).toEqual(after);
      }
      const untold = runs.filter(run => !told.includes(run));
      expect(told.map(run => run.outcome)).not.toContain('rejected');
      expect(untold.map(run => run.outcome)).not.toContain('resolved');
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
        const start = opening(JSON.parse(state));
        const decided = await restart(start().files);
        for (const {files, value} of await underEveryFault(start)) {
          expect(value?.library ?? decided).toEqual(decided);
          expect(await restart(files)).toEqual(decided);
        }
      }
    });
  });

  test('no fault in opening loses a damaged, kept or newer file', async () => {
    const newer = storedText({}, 2);
    const texts = {
      ...textsOn(diskWith(platform, OLD)),
      'dives.json': 'second',
      'dives.unreadable-1.json': 'first',
      'settings.json': newer,
    };
    for (const {files} of await underEveryFault(opening(texts))) {
      const {library} = await openStorage(files);
      expect(library).toEqual({...OLD, dives: [], settings: EMPTY.settings});
      expect(textsOn(files)).toMatchObject({
        'dives.unreadable-1.json': 'first',
        'dives.unreadable-2.json': 'second',
        'settings.json': newer,
      });
    }
  });

  test('a damaged file is reported even if opening takes two tries', async () => {
    const runs = await underEveryFault(opening({'trips.json': '{'}));
    const alive = runs.filter(run => run.outcome !== 'stopped');
    for (const {files, value} of alive) {
      expect((value ?? (await openStorage(files))).notices).toEqual([
        {
          kind: 'unreadable',
          collection: 'trips',
          keptAs: 'trips.unreadable-1.json',
        },
      ]);
    }
  });
});
