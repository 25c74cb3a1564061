import {
  explanationsOf,
  noStopDive,
  noStopTable,
  passedLimit,
  planAt,
} from '../../../engine';
import {
  AIR,
  diveOf,
  EAN50,
  kitOf,
  tripDiveOf,
  tripDivesOf,
} from '../../support/planning';

const mixesOf = (...all) => all.map(([o2Pct, hePct = 0]) => ({o2Pct, hePct}));
const MIXES = mixesOf([21], [32], [36], [21, 35]);

describe('the no-stop table', () => {
  test.each([
    ['clean tissues', tripDiveOf('18/20'), 'metric'],
    [
      'feet at altitude',
      tripDiveOf('18/20', {units: 'imperial'}, {elevationM: 1800}),
      'imperial',
    ],
    [
      'a second dive',
      tripDivesOf([
        diveOf('30/25'),
        diveOf('18/20', {surfaceIntervalMin: 45}),
      ])[1],
      'metric',
    ],
    [
      'a team on one schedule',
      tripDiveOf('18/20', {
        gf: [50, 90],
        buddies: [kitOf('buddy')],
        sharedSchedule: true,
      }),
      'metric',
    ],
  ])(
    'each cell is its plan’s last minute without stops: %s',
    (_, tripDive, units) => {
      const cells = noStopTable(tripDive, 0, MIXES, units).flatMap(
        ({depthM, limitsMin}) =>
          limitsMin.flatMap((limitMin, column) =>
            limitMin && limitMin < 300
              ? {mix: MIXES[column], depthM, limitMin}
              : [],
          ),
      );
      expect(cells.length).toBeGreaterThan(30);
      for (const {mix, depthM, limitMin} of cells) {
        const planFor = minutes =>
          planAt(tripDive, noStopDive(tripDive.dive, 0, mix, depthM, minutes))
            .results[0];
        expect(planFor(limitMin)).toMatchObject({
          kind: 'noStop',
          noStopLimitMin: limitMin,
        });
        expect(planFor(limitMin + 1).kind).toBe('deco');
      }
    },
  );

  test('leaves out a mix beyond the dive’s ppO2 limit, and a hypoxic one', () => {
    const at30 = fields =>
      noStopTable(
        tripDiveOf('18/20', fields),
        0,
        mixesOf([21], [32], [36], [10, 70]),
        'metric',
      ).find(row => row.depthM === 30).limitsMin;
    expect(at30()).toEqual([11, 18, null, null]);
    expect(at30({ppO2Bottom: 1.2})).toEqual([11, null, null, null]);
  });

  test('goes deeper than 42 m only on helium', () => {
    const deepestOn = mix =>
      noStopTable(
        tripDiveOf('18/20', {gf: [90, 90]}),
        0,
        mixesOf(mix),
        'metric',
      ).at(-1).depthM;
    expect(deepestOn([21])).toBe(42);
    expect(deepestOn([21, 35])).toBeGreaterThan(42);
  });
});

test.each([
  ['30/25', {depthM: 30, limitMin: 11}],
  ['30/20 12/30', {depthM: 30, limitMin: 11}],
  ['30/5 18/60', {depthM: 18, limitMin: expect.any(Number)}],
  ['80/10', {depthM: 80, limitMin: 0}],
  ['30/11', null],
])('the limit that %s has passed', (levels, limit) =>
  expect(passedLimit(tripDiveOf(levels), 0)).toEqual(limit),
);

describe('explanations', () => {
  const explained = (levels, fields, member = 0) => {
    const tripDive = tripDiveOf(levels, fields);
    return explanationsOf(tripDive, member, tripDive.results[member]);
  };

  test('a plain dive needs none', () => expect(explained('18/20')).toEqual([]));

  test('a ceiling at the end of a no-stop dive', () =>
    expect(explained('30/11')).toMatchObject([{code: 'ceilingWithoutStops'}]));

  test('a switch below the first stop', () =>
    expect(explained('45/15', {gases: [AIR, EAN50]})).toContainEqual({
      code: 'switchBelowFirstStop',
      depthM: 21,
      firstStopM: 15,
    }));

  test('a ceiling below the first stop', () => {
    const [found] = explained('70/20', {gases: [[18, 45], EAN50]});
    expect(found.code).toBe('ceilingBelowFirstStop');
    expect(found.depthM).toBeGreaterThan(found.firstStopM);
  });

  test('a buddy’s deeper stops shorten a shallow one', () => {
    const team = {
      gf: [70, 70],
      gases: [AIR, EAN50],
      buddies: [kitOf('buddy', {gf: [10, 95], gases: [AIR, EAN50]})],
    };
    const codes = sharedSchedule =>
      explained('45/30', {...team, sharedSchedule}).map(({code}) => code);
    expect(codes(true)).toContain('shorterThanOwn');
    expect(codes(false)).not.toContain('shorterThanOwn');
  });
});
