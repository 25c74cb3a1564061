import {chainOf, planAtOnce} from '../../../engine/trip/chain';
import {isoDateTime} from '../../../models/clock';
import {diveSchema} from '../../../models/dive';
import {byId} from '../../../models/library';
import {deleteDiver, saveDiver} from '../../../state/edits/divers';
import {
  deleteDive,
  duplicateDive,
  moveDive,
  repeatDay,
} from '../../../state/edits/dives';
import {saveTripCopy} from '../../../state/edits/trips';
import {aDive, aLibrary, aTrip, without} from '../storage/records';

const tripOf = (...intervals) => {
  const dives = intervals.map((surfaceIntervalMin, order) =>
    aDive('abcd'[order], 'trip', order, {
      name: 'abcd'[order],
      surfaceIntervalMin,
      maxDepthM: 9,
      bottomTimeMin: 29,
    }),
  );
  return {
    ...aLibrary(),
    dives,
    trips: [
      aTrip(
        'trip',
        'Reef',
        dives.map(({id}) => id),
      ),
    ],
  };
};

const after = (library, edit) => {
  const next = {...library, ...edit(library)};
  next.dives.forEach(dive => diveSchema.parse(dive));
  return next;
};

/** The last trip's dives, each as its name, day and start time. */
const timeline = ({trips, dives, settings}) =>
  planAtOnce(chainOf(trips.at(-1), byId(dives), settings))
    .map(({dive, startMin}) =>
      dive ? `${dive.name} ${isoDateTime(startMin).slice(8, 16)}` : 'lost',
    )
    .join(', ');

test.each([
  [
    'moving keeps the intervals in place',
    moveDive('trip', 'c', 0),
    'c 12T09:00, a 12T10:30, b 13T07:00',
  ],
  [
    'deleting keeps the next start',
    deleteDive('trip', 'b'),
    'a 12T09:00, c 13T07:00',
  ],
  [
    'deleting the first dive moves the trip’s start',
    deleteDive('trip', 'a'),
    'b 12T10:30, c 13T07:00',
  ],
  [
    'deleting what is gone changes nothing',
    deleteDive('trip', 'x'),
    'a 12T09:00, b 12T10:30, c 13T07:00',
  ],
  [
    'a copy follows its original, and the next day stays put',
    duplicateDive(tripOf(0).dives[0]),
    'a 12T09:00, a 12T11:30, b 12T13:00, c 13T07:00',
  ],
  [
    'a copy of a morning’s dive stays in that day',
    duplicateDive(tripOf(0, 60, 1200).dives[2]),
    'a 12T09:00, b 12T10:30, c 13T07:00, c 13T09:30',
  ],
  [
    'a day repeats after the last one',
    repeatDay('trip', Date.UTC(2027, 5, 12) / 60000, 2),
    'a 12T09:00, b 12T10:30, c 13T07:00, a 14T09:00, b 14T10:30, a 15T09:00, b 15T10:30',
  ],
])('%s', (_, edit, expected) => {
  const library = after(tripOf(0, 60, 1200), edit);
  expect(timeline(library)).toBe(expected);
  expect(
    library.dives.map(dive => library.trips[0].diveIds[dive.order]),
  ).toEqual(library.dives.map(({id}) => id));
});

test('an interval that deleting makes too long stops at the limit', () => {
  const {dives} = after(tripOf(0, 59999, 59999), deleteDive('trip', 'b'));
  expect(dives[1].surfaceIntervalMin).toBe(59999);
});

test('a lost dive stays a gap in a copy of its trip', () => {
  const library = without(tripOf(0, 60), 'dives', 'a');
  const copied = after(library, saveTripCopy(library.trips[0]));
  expect(timeline(copied)).toBe('lost, b 12T10:00');
  expect(new Set(copied.trips.flatMap(trip => trip.diveIds)).size).toBe(4);
});

describe('deleting a diver', () => {
  const teams = ({dives}) =>
    dives.map(dive =>
      [
        dive.team[0].diverId,
        ...dive.buddies.map(kit => kit.diverId),
        ...dive.satOutIds.map(id => `(${id})`),
      ].join(' '),
    );

  test('is refused while they are on a dive', () => {
    expect(() => deleteDiver('buddy')(aLibrary())).toThrow('in use');
  });

  test.each([
    ['guide', undefined, ['me buddy', 'me', 'me']],
    ['me', 'guide', ['guide buddy', 'guide', 'guide']],
    ['me', 'buddy', ['buddy', 'buddy (guide)', 'buddy']],
    ['buddy', 'me', ['me', 'me (guide)', 'me']],
  ])('%s, with heir %s, lists nobody twice', (diverId, heirId, expected) => {
    expect(teams(after(aLibrary(), deleteDiver(diverId, heirId)))).toEqual(
      expected,
    );
  });
});

test('saving a diver drops only their own deleted mixes', () => {
  const library = aLibrary();
  const {gases} = after(
    library,
    saveDiver(library.divers[0], [library.gases[0]]),
  );
  expect(gases.map(({id}) => id).sort()).toEqual([
    'buddy-air',
    'guide-air',
    'me-air',
  ]);
});
