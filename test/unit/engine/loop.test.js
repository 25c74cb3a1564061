import {
  breathedMix,
  tableOf,
  timeToSurfaceMin,
  waterAt,
  waterOf,
} from '../../../engine';
import {
  AIR,
  cylinder,
  EAN50,
  kitOf,
  lineOf,
  loop,
  OXYGEN,
  planOf,
  surfaceMinAt as at,
  tripDiveOf,
  warningsOf,
} from '../../support/planning';

const BIG = cylinder(24, 232);
const WRECK = [
  [15, 55, cylinder(3)],
  [15, 55, BIG],
  [...EAN50, BIG],
  [...OXYGEN, BIG],
];
const onLoop = (levels, gases, unit, fields) =>
  planOf(levels, {gases, ...loop(unit), ...fields});
const found = plan =>
  plan.warnings.map(({severity, code}) => `${severity} ${code}`);

test('the loop uses oxygen by the minute, and diluent by each rise in pressure', () => {
  const plan = onLoop('30/10 10/5 20/5', [AIR, AIR]);
  expect(plan.cylinders).toMatchObject([
    {role: 'diluent', usedL: expect.closeTo(7 * (3 + 1))},
    {role: 'bailout'},
    {role: 'oxygen', usedL: expect.closeTo(1.5 * plan.totalRunTimeMin)},
  ]);
});

test('the loop makes no switches and no oxygen breaks', () => {
  const plan = onLoop(
    '70/30',
    WRECK,
    {},
    {oxygenBreaks: {onMin: 12, offMin: 6}},
  );
  expect(new Set(plan.stops.map(stop => `${stop.kind} ${stop.gasId}`))).toEqual(
    new Set(['deco gas0']),
  );
  expect(plan.bailout.stops.map(stop => stop.kind)).toContain('break');
});

test('a deco setpoint starts at its stop, 20 ft for 6 m, and ends on going down', () => {
  const deco = {setpoint: 1.5, fromDepthM: 6};
  const rows = tableOf(
    onLoop('45/40 3.048/6 15/5', WRECK, {deco}, {units: 'imperial'}).segments,
  );
  expect(rows.find(row => row.setpoint === 1.5).depthM).toBe(6.096);
  expect(
    rows.filter(row => row.kind === 'level').map(row => row.setpoint),
  ).toEqual([1.3, 1.5, 1.3]);
});

test('density and END are those of the loop, not of the diluent', () => {
  const mix = breathedMix(
    {gas: {o2Pct: 10, hePct: 45}, setpoint: 1.3},
    waterOf(1, 'salt'),
    55,
  );
  expect(mix).toEqual({o2Pct: expect.closeTo(20), hePct: expect.closeTo(40)});
  const gases = [
    [10, 45],
    [21, 35],
  ];
  expect(
    warningsOf(planOf('62/10', {gases}), 'narcosis').filter(
      each => each.depthM === 62,
    ),
  ).toEqual([]);
  expect(warningsOf(onLoop('62/10', gases), 'narcosis')).toMatchObject([
    {depthM: 62},
  ]);
});

test.each([
  ['an ordinary dive', '18/30', [AIR, AIR], {}, []],
  ['no bailout', '18/30', [AIR], {}, ['danger noBailout']],
  ['diluent as bailout', '18/30', [AIR], {isDiluentBailout: true}, []],
  [
    'too little of it',
    '18/30',
    [[...AIR, cylinder(2)]],
    {isDiluentBailout: true},
    ['danger bailoutShort'],
  ],
  [
    'bailout too rich',
    '25/10',
    [AIR, EAN50],
    {},
    ['danger bailoutUnbreathable'],
  ],
  [
    'bailout hypoxic',
    '18/10',
    [AIR, [10, 70]],
    {},
    ['danger bailoutUnbreathable'],
  ],
  ['stops only on bailout', '27/26', [AIR, AIR], {}, ['caution bailoutStops']],
  [
    'a hypoxic diluent',
    '18/20',
    [[10, 70], AIR],
    {},
    ['caution hypoxicAtSurface'],
  ],
  ['a rich diluent', '28/8', [[36, 0], AIR], {}, ['caution diluentRich']],
  [
    'a setpoint over the bottom limit',
    '18/20',
    [AIR, AIR],
    {highSetpoint: 1.5},
    ['danger setpointHigh'],
  ],
  [
    'a short scrubber',
    '18/30',
    [AIR, AIR],
    {scrubberMin: 30},
    ['danger scrubber'],
  ],
])('warns of %s', (_, levels, gases, unit, warnings) =>
  expect(found(onLoop(levels, gases, unit))).toEqual(warnings),
);

test("bailout's CNS counts the loop time before it, and alone is a caution", () => {
  const plan = onLoop('70/30', WRECK, {}, {lastStopM: 6});
  expect(plan.cnsPct).toBeLessThan(80);
  expect(plan.bailout.cnsPct).toBeCloseTo(177.5, -0.5);
  expect(found(plan)).toContain('caution bailoutCns');
});

test('bailout is shown from the longest ascent, and each cylinder covers its own worst level', () => {
  const gases = [[21, 35], [21, 35], EAN50];
  const plan = onLoop('45/6 21/120', gases);
  expect(plan.bailout).toMatchObject({fromM: 21, fromMin: expect.closeTo(126)});
  expect(plan.cylinders[1].usedL).toBeCloseTo(
    onLoop('45/6', gases).cylinders[1].usedL,
  );
  expect(plan.cylinders[1].usedL).toBeGreaterThan(50 * at(45, 1));
  expect(plan.cylinders[2].usedL).toBeGreaterThan(
    onLoop('45/6', gases).cylinders[2].usedL,
  );
});

test('a mixed team shares one schedule, and whoever bails out has their own ascent', () => {
  const buddies = [kitOf('buddy', {gases: [[15, 55], EAN50, OXYGEN]})];
  const {results} = tripDiveOf('70/20', {
    gases: WRECK,
    ...loop(),
    buddies,
    sharedSchedule: true,
  });
  const holds = plan => plan.stops.map(stop => [stop.depthM, stop.timeMin]);
  expect(holds(results[0])).toEqual(holds(results[1]));
  expect(lineOf(results[0].bailout)).toBe(
    lineOf(onLoop('70/20', WRECK).bailout),
  );
  expect(results[1].bailout).toBeNull();
});

test.each([{}, loop()])(
  'time to surface is the ascent of a dive that ends then: %j',
  fields => {
    const tripDive = tripDiveOf('45/25', {gases: [AIR, EAN50], ...fields});
    const [plan] = tripDive.results;
    const divers = [{kit: tripDive.dive.team[0], segments: plan.segments}];
    const from = timeMin =>
      timeToSurfaceMin(
        tripDive.dive.options,
        waterAt(tripDive),
        divers,
        timeMin,
      );
    expect(from(0)).toBe(0);
    expect(from(15)).toBeCloseTo(
      planOf('45/15', {gases: [AIR, EAN50], ...fields}).ascentTimeMin,
    );
    expect(from(30)).toBeCloseTo(plan.totalRunTimeMin - 30);
  },
);
