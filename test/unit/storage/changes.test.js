import {completeChanges} from '../../../models/changes';
import {aLibrary, atDepth, edited, idsOf} from './records';

const library = aLibrary();
const NOW = '2027-06-12T08:00:00.000Z';
const stamps = (changes, now = NOW) =>
  completeChanges(library, changes, now).trips.map(trip => trip.changedAt);

test('an edit stamps only the trip whose record or dive it changes', () => {
  expect(stamps(edited(library, 'dives', 'r2', atDepth(30)))).toEqual([
    NOW,
    null,
  ]);
  expect(stamps(edited(library, 'trips', 'lake', {name: 'Tarn'}))).toEqual([
    null,
    NOW,
  ]);
});

test('saving a dive as it was leaves its trip as old as it was', () => {
  const same = edited(library, 'dives', 'r2', {});
  expect(completeChanges(library, same, NOW).trips).toBeUndefined();
});

test('a trip from a file keeps its own age', () => {
  const changedAt = '2026-01-01T00:00:00.000Z';
  const sent = edited(library, 'trips', 'reef', {name: 'Wall', changedAt});
  expect(stamps(sent, null)).toEqual([changedAt, null]);
});

test('an edit is newer than the file before it, even on a clock that is behind', () => {
  const changedAt = '2027-06-12T08:05:00.000Z';
  const taken = edited(library, 'trips', 'reef', {changedAt});
  const {trips} = completeChanges(
    taken,
    edited(taken, 'dives', 'r2', atDepth(30)),
    NOW,
  );
  expect(Date.parse(trips[0].changedAt)).toBeGreaterThan(Date.parse(changedAt));
});

test('dives are stored in the order of their trip', () => {
  const {trips} = edited(library, 'trips', 'reef', {diveIds: ['r2', 'r1']});
  expect(idsOf(completeChanges(library, {trips}, NOW).dives)).toEqual([
    'r2',
    'r1',
    'l1',
  ]);
});
