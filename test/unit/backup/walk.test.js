import {
  backupText,
  mergeBackup,
  readBackup,
} from '../../../services/backup-service';
import {aDive, aLibrary, edited, EMPTY, without} from '../storage/records';
import {picked} from './picked';

const RECORDS = ['trips', 'dives', 'divers', 'gases'];

const picker = seed => items => {
  seed = (seed * 48271) % 2147483647;
  return items[seed % items.length];
};

/** What can happen to a phone between two backups. */
const EVENTS = [
  (phone, trip, pick) =>
    edited(phone, 'dives', pick(trip.diveIds), {maxDepthM: pick([18, 30])}),
  (phone, trip, pick) =>
    edited(phone, 'trips', trip.id, {name: pick(['Reef', 'Wall'])}),
  (phone, trip) =>
    edited(phone, 'trips', trip.id, {diveIds: [...trip.diveIds].reverse()}),
  (phone, trip, _pick, id) => ({
    ...edited(phone, 'trips', trip.id, {diveIds: [...trip.diveIds, id]}),
    dives: [...phone.dives, aDive(id, trip.id, trip.diveIds.length)],
  }),
  (phone, trip) =>
    without(without(phone, 'trips', trip.id), 'dives', ...trip.diveIds),
  (phone, _trip, pick) => ({...phone, [pick(RECORDS)]: []}),
];

const depthsOf = (trip, {dives}) =>
  trip.diveIds.map(
    id =>
      dives.find(dive => dive.id === id && dive.tripId === trip.id)?.maxDepthM,
  );

const holdsPlan = (phone, depths) =>
  phone.trips
    .map(trip => depthsOf(trip, phone))
    .some(
      held =>
        held.length === depths.length &&
        depths.every((depth, index) => !depth || depth === held[index]),
    );

const openChecked = (phone, backup) => {
  const after = {...phone, ...mergeBackup(phone, backup).changes};
  const isUntouched = name =>
    phone[name].every((record, index) => record === after[name][index]);
  expect(RECORDS.filter(isUntouched)).toEqual(RECORDS);
  expect(
    backup.trips.filter(trip => !holdsPlan(after, depthsOf(trip, backup))),
  ).toEqual([]);
  expect(mergeBackup(after, backup).changes).toEqual({});
  return after;
};

test('phones that edit, lose and swap files overwrite, drop and double nothing', async () => {
  const pick = picker(1);
  for (let walk = 0; walk < 60; walk++) {
    const phones = [aLibrary(), EMPTY];
    const texts = [backupText(phones[0])];
    for (let step = 0; step < 25; step++) {
      const who = pick([0, 1]);
      const trip = pick(phones[who].trips);
      phones[who] =
        trip && pick([true, false])
          ? pick(EVENTS)(phones[who], trip, pick, `dive-${step}`)
          : openChecked(phones[who], await readBackup(picked(pick(texts))));
      texts.push(backupText(phones[who]), backupText(phones[who], trip?.id));
    }
  }
});
