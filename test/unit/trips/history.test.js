import {
  chainOf,
  countedDives,
  countedTrips,
  flightAfter,
  oxygenByDay,
  placeOf,
  planAt,
  quickPlace,
} from '../../../engine';
import {atClock} from '../../../models/dive';
import {quickTrip} from '../../../models/quick-plan';
import {deleteDive} from '../../../state/edits/dives';
import {
  countBoth,
  markAlternative,
  saveTripCopy,
  setPartIn,
} from '../../../state/edits/trips';
import {AIR, EAN50, kitOf, lineOf, warningsOf} from '../../support/planning';
import {at, dive, edited, libraryOf, planned, timeOf} from './trips';

const WRECK = dive('wreck', '12 08:00', '42/25', {gases: [AIR, EAN50]});
const REEF = dive('reef', '12 14:00', '15/40');

const lastOf = (...inputs) => planned(...inputs).at(-1);
const startsOf = sketches => lastOf(libraryOf(sketches)).starts;
const flight = tripDive => timeOf(flightAfter(tripDive).clockMin);
const counted = tripDive => countedDives(tripDive).map(each => each.id);

test('tissues, oxygen and the time to fly carry into another trip', () => {
  const apart = planned(libraryOf({boat: [WRECK], shore: [REEF]}));
  const together = planned(libraryOf({both: [WRECK, REEF]}));
  expect(apart[0].results).toEqual(together[1].results);
  expect(oxygenByDay(apart, 'me')[0].otu).toBe(
    oxygenByDay(together, 'me')[0].otu,
  );
  expect(flightAfter(apart[0]).clockMin).toBe(together[0].endMin + 48 * 60);
  expect(countedTrips(apart).map(trip => trip.id)).toEqual(['boat']);
});

test('trips that interleave are planned in order of start', () => {
  const [b, d] = [dive('b', 60, '20/30'), dive('d', '13 07:00', '30/20')];
  const [c, e] = [dive('c', 90, '18/40'), dive('e', '13 11:00', '25/30')];
  const library = libraryOf({boat: [WRECK, b, d], shore: [REEF, c, e]});
  const together = planned(libraryOf({both: [WRECK, b, REEF, c, d, e]}));
  expect(lastOf(library, 'shore').results).toEqual(together[5].results);
  expect(lastOf(library, 'boat').results).toEqual(together[4].results);
});

test('only the divers of a trip carry it, whoever joins the dive in hand', () => {
  const theirs = {...WRECK, team: [kitOf('buddy')]};
  const alone = lastOf(libraryOf({boat: [theirs], shore: [REEF]}));
  const {starts} = planAt(alone, {
    ...REEF,
    team: [...REEF.team, kitOf('buddy')],
  });
  expect(starts.map(start => start.intervalMin !== null)).toEqual([
    false,
    true,
  ]);
});

test.each([
  ['16 09:29', ['first']],
  ['16 09:30', []],
])('history ends after 96 h out of the water: %s', (time, ids) =>
  expect(
    counted(
      lastOf(
        libraryOf({a: [dive('first', '12 09:00')], b: [dive('next', time)]}),
      ),
    ),
  ).toEqual(ids),
);

test('a dive with no plan blocks other trips until that gap', () => {
  const library = libraryOf({
    a: [dive('deep', '01 09:00', '70/60')],
    b: [dive('b', '04 09:00')],
    c: [dive('c', '07 09:00')],
    d: [dive('d', '12 09:00')],
  });
  expect(
    ['b', 'c', 'd'].map(id => lineOf(lastOf(library, id).results[0])),
  ).toEqual(['blocked deep', 'blocked deep', '[9:28.5] = 30']);
});

test('a diver rests at the elevation left until the arrival', () => {
  const slowest = arrival =>
    startsOf({
      sea: [WRECK],
      lake: {dives: [dive('lake', '15 09:00')], elevationM: 2000, arrival},
    })[0].tissues.pN2[4];
  expect(slowest(null)).toBeCloseTo(0.79 * (0.795 - 0.0627), 3);
  expect(slowest({fromElevationM: 0, clockMin: at('15 09:00')})).toBeCloseTo(
    0.79 * (1.01325 - 0.0627),
    3,
  );
});

test('starting while a buddy is under water is a danger, and gives no rest', () => {
  const buddies = [kitOf('buddy')];
  const [first, second] = planned(
    libraryOf({
      boat: [
        {...WRECK, team: [...WRECK.team, ...buddies]},
        dive('next', 5, '9/20', {buddies}),
      ],
    }),
  );
  const {timestampMin, pN2} = first.results[1].tissuesAtSurface;
  const danger = {
    code: 'overlap',
    severity: 'danger',
    overlapMin: timestampMin - second.startMin,
  };
  expect(second.results.map(result => warningsOf(result, 'overlap'))).toEqual([
    [danger],
    [danger],
  ]);
  expect(second.starts[1].tissues.pN2).toEqual(pN2);
});

test('a short dive inside a long one does not start the rest any sooner', () => {
  const long = dive('long', '12 08:00', '12/180');
  const next = dive('next', '12 10:00');
  const [{intervalMin}] = startsOf({
    a: [long],
    b: [dive('short', '12 08:30')],
    c: [next],
  });
  expect(intervalMin).toBeLessThan(-60);
  expect(intervalMin).toBe(startsOf({a: [long], c: [next]})[0].intervalMin);
});

describe('alternatives', () => {
  const SHALLOW = dive('shallow', '12 08:00');

  test('a copy counts neither for its original nor that for it, even without its first dive', () => {
    const original = libraryOf({boat: [WRECK, REEF]});
    const library = edited(original, saveTripCopy(original.trips[0]));
    const {id, diveIds} = library.trips[1];
    expect(lastOf(library, id).starts).toEqual(lastOf(original).starts);
    expect(lastOf(library, 'boat').starts).toEqual(lastOf(original).starts);
    expect(
      counted(lastOf(edited(library, deleteDive(id, diveIds[0])))),
    ).toEqual([]);
  });

  test('the user can say so, and take it back from either side', () => {
    const library = edited(
      libraryOf({boat: [WRECK], shore: [REEF]}),
      markAlternative('boat', 'shore'),
    );
    expect(counted(lastOf(library))).toEqual([]);
    expect(
      counted(lastOf(edited(library, countBoth('shore', 'boat')))),
    ).toEqual(['wreck']);
  });

  test.each([
    [WRECK, SHALLOW],
    [SHALLOW, WRECK],
  ])('a later trip counts the one that leaves most (%#)', (a, b) =>
    expect(startsOf({a: [a], b: [b], shore: [REEF]})).toEqual(
      startsOf({both: [WRECK, REEF]}),
    ),
  );

  test('one does not reach the other through a third trip between them', () => {
    const night = dive('night', '12 20:00');
    const [{tissues}] = startsOf({
      deep: [WRECK],
      shore: [REEF],
      easy: [SHALLOW, night],
    });
    expect(tissues).toEqual(startsOf({all: [SHALLOW, REEF, night]})[0].tissues);
    expect(
      startsOf({
        deep: [WRECK],
        shore: [REEF],
        late: {dives: [night], alternativeIds: ['deep']},
      })[0].tissues,
    ).toEqual(startsOf({both: [REEF, night]})[0].tissues);
  });
});

test('a dive that is moved past another trip’s does not count its saved self', () => {
  const library = libraryOf({boat: [WRECK], shore: [REEF]});
  const moved = {...WRECK, start: atClock(at('12 18:00'))};
  expect(
    planAt(placeOf(library.trips[0], library, moved), moved).starts,
  ).toEqual(startsOf({both: [REEF, moved]}));
});

test.each([
  ['12 14:20', true, ['wreck']],
  ['12 16:00', true, ['wreck', 'reef']],
  ['12 16:00', false, []],
])(
  'a quick plan at %s counts what has ended, if asked to (%s)',
  (time, counts, ids) => {
    const trip = quickTrip({elevationM: 0, arrival: null}, at(time));
    const place = quickPlace(trip, libraryOf({boat: [WRECK, REEF]}), counts);
    expect(counted(planAt(place, dive('quick', time)))).toEqual(ids);
  },
);

test('someone unlisted is taken to be on the lead’s gas, on their own, or dry', () => {
  const buddy = kitOf('buddy');
  const nitrox = dive('first', '12 09:00', '18/25', {gases: [[36, 0]]});
  const second = dive('second', 60, '18/20', {buddies: [buddy]});
  const library = libraryOf({boat: [nitrox, second]});
  const startAs = part =>
    lastOf(edited(library, setPartIn(['first'], part, buddy))).starts[1];
  expect(startAs('assumed')).toEqual(lastOf(library).starts[0]);
  expect(startAs('ownGases')).toEqual(
    startsOf({air: [dive('first', '12 09:00', '18/25'), second]})[0],
  );
  expect(startAs('satOut').intervalMin).toBeNull();
});

describe('a dive as dived', () => {
  const step = (minutes, toM) => ({
    durationS: 60 * minutes,
    toM,
    o2Pct: 21,
    hePct: 0,
    setpoint: null,
  });
  const divedAs = (plan, time, ...steps) => ({
    ...plan,
    dived: [
      {
        diverId: 'me',
        source: 'log',
        isOwn: false,
        isUnplanned: false,
        startMin: at(time),
        levels: [],
        steps,
      },
    ],
  });

  test('replaces its plan, even one that is outside the range', () => {
    const dived = divedAs(
      dive('deep', '12 09:00', '70/60'),
      '12 09:20',
      step(1, 12),
      step(27, 12),
      step(2, 0),
    );
    const [first, second] = planned(
      libraryOf({boat: [dived, dive('next', 60)]}),
    );
    expect(flight(first)).toBe('12 21:50');
    expect(timeOf(second.startMin)).toBe('12 10:50');
    expect(second.results[0].kind).toBe('noStop');
  });

  test('counts for a trip planned for the same minute only once both were dived', () => {
    const at9 = (id, time) => {
      const plan = dive(id, '12 09:00');
      return [time ? divedAs(plan, time, step(1, 12), step(30, 0)) : plan];
    };
    const countedWith = time =>
      counted(lastOf(libraryOf({a: at9('a', time), b: at9('b', '12 14:00')})));
    expect(countedWith(null)).toEqual([]);
    expect(countedWith('12 09:05')).toEqual(['a']);
  });

  test('that passed an M-value is a danger for 48 h, in any trip', () => {
    const dived = divedAs(
      WRECK,
      '12 08:00',
      step(2, 40),
      step(24, 40),
      step(4, 0),
    );
    const later = planned(
      libraryOf({
        boat: [dived],
        shore: [dive('a', '14 07:00'), dive('b', '14 08:30')],
      }),
    );
    expect(
      later.map(each => warningsOf(each.results[0], 'afterOverMValue').length),
    ).toEqual([1, 0]);
  });
});

describe('among many trips', () => {
  const every = (days, count) =>
    libraryOf(
      Object.fromEntries(
        Array.from({length: count}, (_, i) => [
          `trip${i}`,
          [
            {
              ...REEF,
              id: `dive${i}`,
              start: atClock(at('01 09:00') + i * days * 1440),
            },
          ],
        ]),
      ),
    );
  const plannedTrips = library =>
    library.trips.filter(trip => chainOf(trip, library).planned.length).length;

  test.each([
    [7, 1],
    [3, 21],
  ])('with %i days between them, opening one plans %i', (days, count) => {
    const library = every(days, 40);
    planned(library, 'trip20');
    expect(plannedTrips(library)).toBe(count);
  });

  test('years of daily diving do not overflow the stack', () =>
    expect(counted(lastOf(every(1, 1000)))).toHaveLength(4));
});
