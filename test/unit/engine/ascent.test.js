import {
  AIR,
  EAN50,
  lineOf,
  OXYGEN,
  planOf,
  warningsOf,
} from '../../support/planning';

describe('a hypoxic bottom gas', () => {
  const fields = {gases: [[10, 70], EAN50, OXYGEN], travel: 1};

  test('takes over from the travel gas at the first stop depth where it can', () =>
    expect(lineOf(planOf('70/15', fields))).toBe(
      '0:0 travel 10/70 at 9 [70:11.1] 39:1 36:1 33:1 30:2 27:3 24:3 EAN50 21:2 18:2 15:3 12:5 9:7 O2 6:10 3:19 = 81.8',
    ));

  test('is left in time on a no-stop dive, whatever switch depth was chosen', () => {
    const gases = [
      [10, 70],
      [...EAN50, {switchDepthM: 3}],
    ];
    const plan = planOf('15/10', {gases, travel: 1});
    expect(lineOf(plan)).toBe(
      '0:0 travel 10/70 at 9 [15:9.2] EAN50 9:1 switch = 12.7',
    );
    expect(plan.kind).toBe('noStop');
    expect(warningsOf(plan, 'hypoxic')).toEqual([]);
  });
});

test.each([
  [16, '[45:22.5] 21:1 18:1 EAN50 15:2 12:3 9:4 6:7 3:15 = 63'],
  [30, '[45:22.5] EAN50 21:1 18:1 15:1 12:2 9:4 6:7 3:15 = 61'],
])(
  'a switch chosen at %i m is no deeper than that or its limit',
  (switchDepthM, line) =>
    expect(
      lineOf(planOf('45/25', {gases: [AIR, [...EAN50, {switchDepthM}]]})),
    ).toBe(line),
);

test('a longer switch counts towards the stops', () =>
  expect(lineOf(planOf('45/25', {gases: [AIR, EAN50], switchMin: 4}))).toBe(
    '[45:22.5] EAN50 21:4 18:1 15:1 12:1 9:3 6:7 3:15 = 62',
  ));

test('the slower ascent rate applies from the first stop on', () => {
  const plan = planOf('40/20', {decoAscentRate: 3});
  expect(lineOf(plan)).toBe('[40:17.8] 18:1 15:1 12:1 9:2 6:6 3:16 = 55.4');
  expect(plan.ascentTimeMin).toBeCloseTo(22 / 9 + 18 / 3 + 27);
});

describe('oxygen breaks of 12 min on and 6 off', () => {
  const lastStops = (levels, gases) => {
    const plan = planOf(levels, {gases, oxygenBreaks: {onMin: 12, offMin: 6}});
    expect(warningsOf(plan, 'hypoxic')).toEqual([]);
    return lineOf(plan).match(/O2.*/)[0];
  };

  test('count across stops, and go onto the leanest gas', () =>
    expect(lastStops('60/25', [[18, 45], EAN50, OXYGEN])).toBe(
      'O2 6:9 3:3 18/45 3:6 break O2 3:12 18/45 3:2 break = 87.7',
    ));

  test('pass over a gas that is hypoxic there', () =>
    expect(lastStops('70/20', [[10, 70], EAN50, OXYGEN])).toBe(
      'O2 6:12 EAN50 6:4 break 3:2 break O2 3:12 EAN50 3:6 break O2 3:11 = 122.8',
    ));

  test('run their full length when their gas is hypoxic at the next stop', () =>
    expect(lastStops('70/20', [[12, 65], EAN50, OXYGEN])).toBe(
      'O2 6:12 12/65 6:5 break EAN50 at 6 3:1 break O2 3:12 EAN50 3:6 break O2 3:9 = 113.8',
    ));

  test('end before a diver would surface on a hypoxic gas', () =>
    expect(lastStops('60/14', [[17, 45], EAN50, OXYGEN])).toMatch(
      /17\/45 3:\d break O2 at 3 = /,
    ));
});

describe('a safety stop', () => {
  const safetyStop = {depthM: 5, timeMin: 3};

  test('counts in time and gas, and leaves the dive no-stop', () => {
    const plan = planOf('18/25', {safetyStop, sacDeco: 20});
    expect(lineOf(plan)).toBe('[18:24] 5:3 safety = 30');
    expect(plan).toMatchObject({kind: 'noStop', noStopLimitMin: 33});
    const extraL = plan.gasUseL.gas0 - planOf('18/25').gasUseL.gas0;
    expect(extraL).toBeCloseTo((20 * 3 * 1.51325) / 1.01325);
  });

  test('is kept by a dive with shorter stops, so a minute more never surfaces sooner', () => {
    const [shorter, longer] = ['30/15', '30/16'].map(levels =>
      planOf(levels, {safetyStop, gf: [70, 85]}),
    );
    expect([shorter, longer].map(lineOf)).toEqual([
      '[30:13.3] 5:3 safety = 21.3',
      '[30:14.3] 3:3 = 22.3',
    ]);
  });

  test('is made after stops between levels, too', () =>
    expect(lineOf(planOf('30/25 3/30 10/5', {safetyStop}))).toMatch(
      /\[10:4.6] 5:3 safety = /,
    ));

  test.each(['40/20', '4/30', '18/30 3/5'])('is not added to %s', levels =>
    expect(lineOf(planOf(levels, {safetyStop}))).toBe(lineOf(planOf(levels))),
  );
});

test.each([
  ['over 300 min of stops', '50/58', {}, 'tooLong'],
  ['over 300 min of travel', '10/10', {ascentRate: 0.03}, 'tooLong'],
  [
    'a stop due above 3 m',
    '2/300',
    {gf: [10, 10], gases: [[5, 0]]},
    'noStopDepth',
  ],
  [
    'a switch from 6/8 to 20/71',
    '20/10',
    {gases: [[6, 8], [20, 71], OXYGEN]},
    'overLine',
  ],
  [
    'a no-stop ascent that a forced switch overloads',
    '35/1.25',
    {
      gf: [10, 10],
      gases: [
        [5, 0],
        [9, 91],
        [61, 5],
      ],
      descentRate: 28,
      ascentRate: 43,
    },
    'overLine',
  ],
])('%s is outside the range', (_, levels, fields, reason) => {
  const plan = planOf(levels, fields);
  expect(lineOf(plan)).toBe(`outOfRange ${reason}`);
  expect(plan.warnings[0]).toEqual({
    code: 'outOfRange',
    reason,
    severity: 'danger',
  });
  expect(plan).not.toHaveProperty('stops');
});

describe('stops in feet', () => {
  const feet = plan => plan.stops.map(stop => stop.depthM / 0.3048);

  test('are held at the printed depths, so oxygen at 20 ft shows its true CNS', () => {
    const plan = planOf(`${220 * 0.3048}/24`, {
      units: 'imperial',
      lastStopM: 6,
      gf: [40, 80],
      gases: [[18, 45], [35, 25], EAN50, OXYGEN],
    });
    expect(feet(plan).at(0)).toBeCloseTo(120);
    expect(feet(plan).at(-1)).toBeCloseTo(20);
    expect(warningsOf(plan, 'cns')).toMatchObject([
      {severity: 'danger', cnsPct: expect.closeTo(101, -0.3)},
    ]);
  });

  test('meet a level typed in feet without a stop beside it', () => {
    const typedM = 70 / (1 / 0.3048);
    const plan = planOf(`45.72/25 ${typedM}/5`, {units: 'imperial'});
    expect(new Set(plan.segments.map(each => each.toM.toFixed(6))).size).toBe(
      new Set(plan.segments.map(each => each.toM)).size,
    );
  });
});
