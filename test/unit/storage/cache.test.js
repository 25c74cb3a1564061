import {byId} from '../../../models/library';
import {openCache} from '../../../services/cache-service';
import {summaryKey} from '../../../state/summary-key';
import {memoryFiles, UNREADABLE} from '../../support/memory-files';
import {diskWith, storedText, textsOn, underEveryFault} from './disk';
import {aLibrary, atDepth, edited} from './records';

const summary = {
  outline: [
    [0, 0],
    [2, 40],
    [54, 0],
  ],
};

const filled = async files => {
  const cache = await openCache(files);
  cache.put('reef', 'key', summary);
  return cache;
};

const reread = async files => (await openCache(files)).get('reef', 'key');

test('a summary outlives a restart, for its trip and exact key', async () => {
  const files = memoryFiles();
  await (await filled(files)).flush(['reef']);
  const cache = await openCache(files);
  expect(Object.keys(textsOn(files))).toEqual(['results.json']);
  expect(cache.get('reef', 'key')).toEqual(summary);
  expect(cache.get('reef', 'key2')).toBeUndefined();
  expect(cache.get('lake', 'key')).toBeUndefined();
});

test('a flush writes only after a change', async () => {
  const files = memoryFiles();
  const write = jest.spyOn(files, 'write');
  const cache = await filled(files);
  await Promise.all([cache.flush(['reef']), cache.flush(['reef'])]);
  await (await filled(files)).flush(['reef', 'lake']);
  expect(write).toHaveBeenCalledTimes(1);
  cache.put('reef', 'key2', summary);
  await cache.flush(['reef']);
  expect(write).toHaveBeenCalledTimes(2);
});

test('a flush drops the trips that are gone', async () => {
  const files = memoryFiles();
  await (await filled(files)).flush(['reef']);
  await (await openCache(files)).flush([]);
  expect(await reread(files)).toBeUndefined();
});

test.each([UNREADABLE, '', '{', storedText([{tripId: 'reef', key: 'key'}])])(
  'a damaged cache starts empty and is replaced: %p',
  async text => {
    const files = diskWith('android', {}, {'results.json': text});
    expect(await reread(files)).toBeUndefined();
    await (await filled(files)).flush(['reef']);
    expect(await reread(files)).toEqual(summary);
  },
);

test('a flush resolves under any fault, and the next one writes', async () => {
  const runs = await underEveryFault(async () => {
    const files = diskWith('android', {});
    const cache = await filled(files);
    return {files, job: () => cache.flush(['reef'])};
  });
  for (const {files, job, outcome} of runs.filter(
    run => run.outcome !== 'stopped',
  )) {
    expect(outcome).toBe('resolved');
    await job();
    expect(await reread(files)).toEqual(summary);
  }
});

test('a key changes with an earlier trip’s dive, even under the same stamp', () => {
  const keyOf = library =>
    summaryKey(library.trips[1], library, byId(library.dives));
  const withLakeOn = startDate =>
    edited(aLibrary(), 'trips', 'lake', {startDate});
  const deeper = library => edited(library, 'dives', 'r2', atDepth(30));
  const [nextDay, nextMonth] = ['2027-06-13', '2027-07-13'].map(withLakeOn);
  expect(keyOf(deeper(nextDay))).not.toBe(keyOf(nextDay));
  expect(keyOf(deeper(nextMonth))).toBe(keyOf(nextMonth));
});
