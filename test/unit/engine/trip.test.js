import {
  chainFrom,
  earliestFlight,
  exposureTrack,
  oxygenByDay,
  planAtOnce,
  planGradually,
  residualCost,
  siteOf,
  stopTimeMin,
} from '../../../engine';
import {isoDate, isoDateTime} from '../../../models/clock';
import {
  AIR,
  diveOf,
  EAN50,
  finish,
  kitOf,
  lineOf,
  OXYGEN,
  planOf,
  tripDivesOf,
} from '../../support/planning';

const after = (surfaceIntervalMin, levels, fields) =>
  diveOf(levels, {surfaceIntervalMin, ...fields});

const REEF = after(60, '18/25');
const WRECK = after(60, '30/30');
const TOO_LONG = after(60, '70/60');

test.each([
  ['outside the range', TOO_LONG],
  ['that storage has lost', null],
  ['outside the limits', {...REEF, levels: [{...REEF.levels[0], depthM: 400}]}],
  [
    'with no plan for one buddy',
    after(60, '40/30', {buddies: [kitOf('buddy', {gf: [10, 10]})]}),
  ],
])('every dive after one %s is blocked, and names it', (_, dive) =>
  expect(
    tripDivesOf([REEF, dive, REEF, REEF])
      .slice(2)
      .map(tripDive => lineOf(tripDive.results[0])),
  ).toEqual(['blocked dive2', 'blocked dive2']),
);

test('a trip whose elevation is outside the limits has no plans', () => {
  const [first] = tripDivesOf([REEF]);
  const site = siteOf({...first.site.trip, elevationM: 99_999});
  expect(
    chainFrom({site, previous: null}, [first]).diveAt(0).results[0].kind,
  ).toBe('invalid');
});

test('the clock runs on the run times as shown', () =>
  expect(
    tripDivesOf([WRECK, WRECK])
      .flatMap(tripDive => [tripDive.startMin, tripDive.endMin])
      .map(clockMin => isoDateTime(clockMin).slice(11)),
  ).toEqual(['09:00:00', '10:02:00', '11:02:00', '12:24:00']));

describe('a chain', () => {
  const slots = tripDivesOf([REEF, WRECK, REEF]);
  const [first, second, third] = slots;
  const longer = {
    ...second,
    dive: {...second.dive, levels: after(60, '30/40').levels},
  };

  test('plans no further than it is asked to', () => {
    const chain = chainFrom(first, slots);
    expect(chain.diveAt(1).results).toEqual(second.results);
    expect(chain.planned).toHaveLength(2);
  });

  test.each([
    ['an edit', first, [first, longer, third], 1],
    ['a move', first, [second, first, third], 0],
    ['a deletion', first, [first, third], 1],
    ['deleting the last dive', first, [first, second], 2],
    ['a new elevation', tripDivesOf([REEF], {elevationM: 900})[0], slots, 0],
  ])('after %s keeps only the plans before it', (_, place, next, kept) => {
    const known = planAtOnce(chainFrom(first, slots)).map(
      each => each.results[0],
    );
    const tripDives = planAtOnce(chainFrom(place, next));
    expect(
      tripDives.filter(tripDive => known.includes(tripDive.results[0])),
    ).toHaveLength(kept);
    expect(tripDives.at(-1).results).toEqual(
      planAtOnce(
        chainFrom(
          place,
          next.map(({id, dive}) => ({id, dive: {...dive}})),
        ),
      ).at(-1).results,
    );
  });
});

test('planning onward from a dive gives the plans of the whole trip', () => {
  const [, ...later] = tripDivesOf([WRECK, REEF, null, REEF]);
  const resultsOf = tripDives => tripDives.map(tripDive => tripDive.results);
  expect(resultsOf(finish(planGradually(chainFrom(later[0], later))))).toEqual(
    resultsOf(later),
  );
});

test.each([
  [null, 25],
  [{fromElevationM: 0, hours: 0}, 35],
  [{fromElevationM: 0, hours: 48}, 25],
])(
  '30 m for 25 min in a lake at 2,000 m, arrival %j, has %i min of stops',
  (arrival, minutes) =>
    expect(
      stopTimeMin(
        planOf('30/25', {waterType: 'fresh'}, {elevationM: 2000, arrival}),
      ),
    ).toBe(minutes),
);

test.each([
  ['a first dive', [WRECK], null],
  ['a dive with stops', [WRECK, WRECK], {kind: 'longer', extraMin: 20}],
  [
    'a no-stop dive',
    [REEF, after(60, '18/10')],
    {kind: 'shorterLimit', limitMin: 31, restedLimitMin: 33},
  ],
  ['a dive a week later', [WRECK, after(10080, '30/30')], null],
  ['a blocked dive', [TOO_LONG, REEF], null],
])('what residual loading costs %s', (_, dives, cost) =>
  expect(residualCost(tripDivesOf(dives).at(-1))).toEqual(cost),
);

describe('the earliest flight', () => {
  test.each([
    ['one no-stop dive', [REEF], 'single 12 2027-06-12T21:27:00'],
    ['two no-stop dives', [REEF, REEF], 'repetitive 18 2027-06-13T04:54:00'],
    [
      'one a day',
      [REEF, after(1413, '18/25')],
      'repetitive 18 2027-06-14T03:27:00',
    ],
    ['a dive with stops', [WRECK], 'stops 48 2027-06-14T10:02:00'],
    [
      'stops the day before',
      [WRECK, after(1378, '18/25')],
      'stops 48 2027-06-14T10:02:00',
    ],
    [
      'stops two days before',
      [WRECK, after(2818, '18/25')],
      'repetitive 18 2027-06-15T03:27:00',
    ],
    [
      'a safety stop',
      [diveOf('18/25', {safetyStop: {depthM: 5, timeMin: 3}})],
      'single 12 2027-06-12T21:30:00',
    ],
    [
      'levels that stand in for stops',
      [diveOf('30/15 12/10 6/20')],
      'stops 48 2027-06-14T09:46:00',
    ],
  ])('after %s', (_, dives, text) => {
    const {reason, hours, clockMin} = earliestFlight(tripDivesOf(dives));
    expect(`${reason} ${hours} ${isoDateTime(clockMin)}`).toBe(text);
  });

  test.each([[[]], [[REEF, TOO_LONG]], [[REEF, null]]])(
    'is unknown without a plan for every dive (%#)',
    dives => expect(earliestFlight(tripDivesOf(dives))).toBeNull(),
  );
});

describe('oxygen by day', () => {
  // Oxygen at 3 m gives 1.5 OTU a minute.
  const onOxygen = (intervalMin, timeMin, fields) =>
    after(intervalMin, `3/${timeMin}`, {gases: [OXYGEN], ...fields});

  test('adds up OTU, with a caution over 300 and a danger over 850', () => {
    const tripDives = tripDivesOf([
      onOxygen(0, 190),
      onOxygen(1200, 110),
      onOxygen(90, 100),
      onOxygen(1100, 290),
      onOxygen(90, 290),
    ]);
    expect(
      oxygenByDay(tripDives, 'me').map(day => [
        isoDate(day.midnightMin),
        Math.round(day.otu),
        day.over,
      ]),
    ).toEqual([
      ['2027-06-12', 285, null],
      ['2027-06-13', 315, {severity: 'caution', limit: 300}],
      ['2027-06-14', 869, {severity: 'danger', limit: 850}],
    ]);
  });

  test('peaks with the CNS carried over, which halves in 90 min', () => {
    const tripDives = tripDivesOf([
      onOxygen(0, 60),
      onOxygen(90, 60),
      onOxygen(300, 5),
    ]);
    const [day] = oxygenByDay(tripDives, 'me');
    expect(day.peakCnsPct).toBeCloseTo(1.5 * tripDives[0].results[0].cnsPct);
  });

  test('counts for someone unlisted, and not for someone who sat out', () => {
    const tripDives = tripDivesOf([onOxygen(0, 60, {satOutIds: ['dry']})]);
    expect(oxygenByDay(tripDives, 'unlisted')).toEqual(
      oxygenByDay(tripDives, 'me'),
    );
    expect(oxygenByDay(tripDives, 'dry')).toEqual([]);
  });
});

describe('the track of a trip', () => {
  test('runs forward in time, up to the first dive with no plan', () => {
    const tripDives = tripDivesOf([WRECK, REEF, TOO_LONG, REEF]);
    const track = exposureTrack(tripDives, 'me');
    const clock = track.map(point => point.clockMin);
    expect(track[0]).toEqual({
      clockMin: tripDives[0].startMin,
      loadingPct: 0,
      cnsPct: 0,
    });
    expect(clock).toEqual([...clock].sort((a, b) => a - b));
    expect(track).toEqual(exposureTrack(tripDives.slice(0, 2), 'me'));
  });

  test('peaks where a buddy surfaces, even long before the lead', () => {
    const buddies = [kitOf('buddy', {gases: [AIR, EAN50]})];
    const tripDives = tripDivesOf([diveOf('45/25', {buddies})]);
    const {surfacingGfPct, cnsPct} = tripDives[0].results[1];
    expect(exposureTrack(tripDives, 'buddy')[1]).toEqual({
      clockMin: tripDives[0].startMin + 61,
      loadingPct: expect.any(Number),
      cnsPct,
    });
    const {loadingPct} = exposureTrack(tripDives, 'buddy')[1];
    expect(loadingPct).toBeGreaterThan(surfacingGfPct);
    expect(loadingPct).toBeLessThan(100);
  });

  test('still shows loading after a night’s rest', () => {
    const tripDives = tripDivesOf([
      WRECK,
      diveOf('18/30', {surfaceIntervalMin: 720}),
    ]);
    const morning = exposureTrack(tripDives, 'me').find(
      point => point.clockMin === tripDives[1].startMin,
    );
    const {pN2, pHe} = tripDives[1].starts[0].tissues;
    const rested = (1.01325 - 0.0627) * 0.79;
    const slowest =
      (pN2[15] + pHe[15] - rested) / (0.2327 + 1.01325 / 0.9653 - rested);
    expect(slowest).toBeGreaterThan(0.05);
    expect(morning.loadingPct).toBeCloseTo(100 * slowest, 0);
  });
});
