import {stopTimeMin} from '../../../engine/results';
import {
  AIR,
  cylinder,
  diveOf,
  EAN50,
  nameOf,
  OXYGEN,
  planOf,
  tripDivesOf,
  warningsOf,
} from '../../support/planning';

const figure = value =>
  typeof value === 'number' ? Number(value.toPrecision(3)) : value;

const textOf = ({code, severity, gas, ...figures}) =>
  [
    severity,
    ...(gas ? [nameOf(gas)] : []),
    ...Object.entries(figures).map(([key, value]) => `${key}=${figure(value)}`),
  ].join(' ');

const air = (...size) => ({gases: [[...AIR, cylinder(...size)]]});
const on = (...gases) => ({gases});

test.each(
  [
    [
      'ppO2High',
      '34/10',
      on([32, 0]),
      'caution EAN32 depthM=34 ppO2=1.41 limitBar=1.4',
    ],
    [
      'ppO2High',
      '35/10',
      on([32, 0]),
      'danger EAN32 depthM=35 ppO2=1.44 limitBar=1.4',
    ],
    [
      'ppO2High',
      '40/5',
      on([28, 0]),
      'caution EAN28 depthM=40 ppO2=1.4 limitBar=1.4',
    ],
    ['ppO2High', '33/10', on([32, 0]), ''],
    [
      'ppO2High',
      '20/10 34/5',
      on([32, 0]),
      'caution EAN32 depthM=34 ppO2=1.41 limitBar=1.4',
    ],
    ['ppO2High', '40/20', on(AIR, OXYGEN), ''],
    [
      'ppO2High',
      '15/10',
      {...on([10, 70], OXYGEN), travel: 1},
      'danger O2 depthM=9 ppO2=1.91 limitBar=1.6',
    ],
    [
      'hypoxicAtSurface',
      '15/10',
      on([10, 70], EAN50),
      'danger 10/70 ppO2=0.101 isDiluent=false',
    ],
    [
      'hypoxicAtSurface',
      '15/10',
      {...on([10, 70], EAN50), travel: 1},
      'caution 10/70 ppO2=0.101 isDiluent=false',
    ],
    ['hypoxicAtSurface', '15/10', on([18, 45]), ''],
    ['hypoxic', '15/10', on([10, 70]), 'danger 10/70 depthM=0 ppO2=0.101'],
    [
      'hypoxic',
      '15/10',
      on([10, 70], OXYGEN),
      'danger 10/70 depthM=6 ppO2=0.161',
    ],
    [
      'hypoxic',
      '15/5 4/5 15/5',
      on([10, 70], EAN50),
      'danger 10/70 depthM=4 ppO2=0.141',
    ],
    ['hypoxic', '15/5 4/5 15/5', {...on([10, 70], EAN50), travel: 1}, ''],
    ['gasShort', '40/20', {}, 'danger air usedL=2820 availableL=1800'],
    ['gasShort', '40/20', air(12, 300), ''],
    [
      'underReserve',
      '40/20',
      air(12, 300),
      'danger air endBar=35.9 reserveBar=50',
    ],
    [
      'underReserve',
      '40/20',
      air(10, 300, 0),
      'danger air endBar=0 reserveBar=0',
    ],
    ['underReserve', '40/20', air(11, 300, 0), ''],
    [
      'minimumGas',
      '30/8',
      air(6),
      'danger air depthM=30 neededBar=181 plannedBar=96 startBar=200',
    ],
    ['minimumGas', '30/8', air(10), ''],
    ['density', '30/5', {}, ''],
    ['density', '31/5', {}, ''],
    ['density', '32/5', {}, 'caution air depthM=32 density=5.36 limit=5.2'],
    ['density', '40/5', {}, 'caution air depthM=40 density=6.37 limit=6.2'],
    ['narcosis', '30/5', {}, ''],
    [
      'narcosis',
      '60/10',
      on([21, 35]),
      'caution 21/35 depthM=60 narcoticDepthM=35.5 limitM=30',
    ],
    ['narcosis', '30.48/5', {units: 'imperial'}, ''],
    ['narcosis', '35/5', {maxEndM: 36}, ''],
    [
      'narcosis',
      '25/5',
      {maxEndM: 24},
      'caution air depthM=25 narcoticDepthM=25 limitM=24',
    ],
    ['fastAscent', '18/20', {ascentRate: 60 * 0.3048, units: 'imperial'}, ''],
    ['overfill', '18/20', air(12, 200, 50, {startPressureBar: 219}), ''],
    [
      'overfill',
      '18/20',
      air(12, 200, 50, {startPressureBar: 220}),
      'caution air startBar=220 workingPressureBar=200',
    ],
    [
      'counterDiffusion',
      '60/25',
      on([18, 45], EAN50),
      'caution EAN50 depthM=21 n2RisePct=13 heFallPct=45',
    ],
    ['counterDiffusion', '45/25', on([21, 35], EAN50), ''],
    ['cns', '3/140', on(OXYGEN), ''],
    ['cns', '3/150', on(OXYGEN), 'caution cnsPct=85.3 limitPct=80'],
    ['cns', '3/180', on(OXYGEN), 'danger cnsPct=102 limitPct=100'],
    ['fastAscent', '18/20', {ascentRate: 18}, ''],
    ['fastAscent', '18/20', {ascentRate: 19}, 'caution rate=19 limit=18'],
    ['unusedGas', '18/20', on(AIR, EAN50), ''],
    ['unusedGas', '30/40', on([32, 0], AIR), 'caution air reason=notRicher'],
    [
      'unusedGas',
      '40/20',
      on(AIR, [48, 0], EAN50),
      'caution EAN48 reason=outranked',
    ],
    [
      'unusedGas',
      '40/20',
      on(AIR, [...OXYGEN, {switchDepthM: 2}]),
      'caution O2 reason=tooRich',
    ],
    ['unusedGas', '30/14 15/10', on(AIR, EAN50, OXYGEN), ''],
    ['noDirectAscent', '30/15 12/10 6/20', {}, 'caution depthM=30'],
    ['noDirectAscent', '18/30 3/5', {}, ''],
  ].map(([code, levels, fields, text]) => ({code, levels, fields, text})),
)('$code on $levels: "$text"', ({code, levels, fields, text}) =>
  expect(warningsOf(planOf(levels, fields), code).map(textOf).join('; ')).toBe(
    text,
  ),
);

test('an ordinary dive has none', () =>
  expect(planOf('18/25').warnings).toEqual([]));

test('nor has EAN32 at 100 ft', () =>
  expect(
    planOf('30.48/15', {units: 'imperial', gases: [[32, 0, cylinder(24)]]})
      .warnings,
  ).toEqual([]));

test('dangers come before cautions', () =>
  expect(planOf('40/20').warnings.map(({code}) => code)).toEqual([
    'gasShort',
    'density',
    'narcosis',
  ]));

test('a dive outside the range keeps the warnings of its bottom phase', () =>
  expect(planOf('70/60').warnings.map(({code}) => code)).toEqual([
    'outOfRange',
    'ppO2High',
    'gasShort',
    'cns',
    'density',
    'narcosis',
  ]));

test('no surface interval is a caution on any dive but the first', () => {
  const dive = diveOf('10/10', {surfaceIntervalMin: 0});
  expect(
    tripDivesOf([dive, dive]).map(tripDive => tripDive.results[0].warnings),
  ).toEqual([[], [{code: 'zeroInterval', severity: 'caution'}]]);
});

test('entering the water over GF high is a caution', () => {
  const repeat = fields =>
    warningsOf(
      tripDivesOf([diveOf('40/20', {gf: [30, 90]}), diveOf('12/10', fields)])[1]
        .results[0],
      'startsOverLine',
    );
  const {surfacingGfPct} = planOf('40/20', {gf: [30, 90]});
  expect(repeat({gf: [30, 60], surfaceIntervalMin: 0})).toEqual([
    {
      code: 'startsOverLine',
      severity: 'caution',
      gfPct: surfacingGfPct,
      limitPct: 60,
    },
  ]);
  expect(repeat({gf: [30, 90], surfaceIntervalMin: 0})).toEqual([]);
  expect(repeat({gf: [30, 60], surfaceIntervalMin: 60})).toEqual([]);
});

test('an oxygen break that no carried gas allows is a caution', () => {
  const oxygenBreaks = {onMin: 12, offMin: 6};
  const plan = planOf('50/20', {...on([10, 70], OXYGEN), oxygenBreaks});
  const onOxygen = plan.stops.filter(stop => stop.gasId === 'gas1');
  expect(warningsOf(plan, 'noBreakGas')).toEqual([
    {
      code: 'noBreakGas',
      severity: 'caution',
      oxygenMin: stopTimeMin({stops: onOxygen}),
    },
  ]);
  const withBreaks = planOf('50/30', {
    ...on([10, 70], EAN50, OXYGEN),
    oxygenBreaks,
  });
  expect(withBreaks.stops.map(stop => stop.kind)).toContain('break');
  expect(warningsOf(withBreaks, 'noBreakGas')).toEqual([]);
});
