import {
  backupText,
  parseBackup,
  someTrips,
} from '../../../services/backup-service';
import {
  aDive,
  aLibrary,
  atDepth,
  edited,
  EMPTY,
  without,
} from '../storage/records';
import {open} from './opening';

const RECORDS = ['trips', 'dives', 'divers', 'gases'];

const picker = seed => items => {
  seed = (seed * 48271) % 2147483647;
  return items[seed % items.length];
};

/** What can happen to a phone between two backups. */
const EVENTS = [
  (phone, trip, pick) =>
    edited(phone, 'dives', pick(trip.diveIds), atDepth(pick([18, 30]))),
  (phone, trip, pick) =>
    edited(phone, 'trips', trip.id, {name: pick(['Reef', 'Wall'])}),
  (phone, trip) =>
    edited(phone, 'trips', trip.id, {diveIds: [...trip.diveIds].reverse()}),
  (phone, trip, _pick, id) => ({
    ...edited(phone, 'trips', trip.id, {diveIds: [...trip.diveIds, id]}),
    dives: [...phone.dives, aDive(id, trip.id)],
  }),
  (phone, trip) =>
    without(without(phone, 'trips', trip.id), 'dives', ...trip.diveIds),
  (phone, _trip, pick) => ({...phone, [pick(RECORDS)]: []}),
];

const depthsOf = (trip, {dives}) =>
  trip.diveIds.map(
    id =>
      dives.find(dive => dive.id === id && dive.tripId === trip.id)?.levels[0]
        .depthM,
  );

const holdsPlan = (phone, depths) =>
  phone.trips
    .map(trip => depthsOf(trip, phone))
    .some(
      held =>
        held.length === depths.length &&
        depths.every((depth, index) => !depth || depth === held[index]),
    );

const openChecked = (phone, backup, choice) => {
  const trips = Object.fromEntries(backup.trips.map(({id}) => [id, choice]));
  const {after} = open(phone, backup, {trips});
  const lacked = sender =>
    sender.trips.filter(trip => !holdsPlan(after, depthsOf(trip, sender)));
  expect(lacked(backup)).toEqual([]);
  expect(choice === 'keepBoth' ? lacked(phone) : []).toEqual([]);
  expect(open(after, backup, {trips}).changes).toEqual({});
  return after;
};

test('phones that edit, lose and swap files drop and double nothing', () => {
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
          : openChecked(
              phones[who],
              parseBackup(pick(texts)).library,
              pick(['update', 'keepBoth']),
            );
      texts.push(
        backupText(phones[who]),
        backupText(someTrips(phones[who], [trip?.id])),
      );
    }
  }
});
