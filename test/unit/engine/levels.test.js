import {
  AIR,
  diveOf,
  EAN50,
  lineOf,
  nameOf,
  OXYGEN,
  planOf,
  tripDivesOf,
  warningsOf,
} from '../../support/planning';

test.each([
  ['18/30 3/5', 'noStop', '[18:29] [3:3.3] = 35.3'],
  ['30/25 5/3', 'deco', '[30:23.3] 12:1 9:2 6:1 [5:0.2] 5:3 3:9 = 44.6'],
  [
    '45/25 8/5 6/10',
    'deco',
    '[45:22.5] 21:1 18:1 15:3 12:4 9:2 [8:0.9] 8:4 [6:9.8] 6:4 3:32 = 91.7',
  ],
  [
    '40/10 40/10',
    'deco',
    '[40:7.8] [40:10] 18:1 15:1 12:1 9:4 6:6 3:16 = 53.4',
  ],
])('%s on air is %s: %s', (levels, kind, line) => {
  const plan = planOf(levels);
  expect([plan.kind, lineOf(plan)]).toEqual([kind, line]);
});

test('descending again returns to the bottom gas and clears the first stop', () => {
  const plan = planOf('45/25 12/5 40/10', {gases: [AIR, EAN50]});
  expect(lineOf(plan)).toBe(
    '[45:22.5] EAN50 21:1 18:1 15:1 [12:1.3] air at 12 [40:8.4] EAN50 21:1 switch 18:1 15:1 12:4 9:6 6:12 3:21 = 93.4',
  );
  const levels = plan.segments.filter(segment => segment.kind === 'level');
  expect(levels.map(level => level.line.firstStopM)).toEqual([21, 21, 18]);
  expect(warningsOf(plan, 'ppO2High')).toEqual([]);
});

test('a dive with stops only between its levels is not a no-stop dive', () => {
  const plan = planOf('30/25 3/30 10/5');
  expect(lineOf(plan)).toBe('[30:23.3] 12:1 9:2 6:4 [3:27] [10:4.6] = 68.1');
  expect(plan.kind).toBe('deco');
});

test('the no-stop limit is that of the last level', () => {
  expect(planOf('10/5 30/8').noStopLimitMin).toBe(9);
  expect(planOf('10/5 30/9').kind).toBe('noStop');
  expect(planOf('10/5 30/10').kind).toBe('deco');
});

test('a trimix diver who sinks a metre during deco waits for GF low again', () => {
  const plan = planOf('45/25 6/5 7/2', {gases: [[21, 35], EAN50, OXYGEN]});
  expect(lineOf(plan)).toBe(
    '[45:22.5] EAN50 21:1 18:1 15:1 12:2 9:3 [6:0.7] 21/35 at 6 [7:1.9] 7:10 O2 6:4 3:7 = 61.8',
  );
});

test('a level at which helium pushes a tissue past GF high has no plan', () => {
  const gf = [40, 40];
  const heliox = {gf, gases: [[21, 79], OXYGEN], surfaceIntervalMin: 0};
  const tripDives = tripDivesOf([
    diveOf('18/100', {gf}),
    diveOf('1/100 6/5', heliox),
  ]);
  expect(lineOf(tripDives[1].results[0])).toBe('outOfRange overLine');
});

describe('the gas of a level', () => {
  const gases = [AIR, EAN50, OXYGEN];
  const onLevels = plan =>
    plan.segments
      .filter(({kind}) => kind === 'level')
      .map(({gas}) => nameOf(gas));

  test('is not a deco gas that was passed before any stop was due', () => {
    const plan = planOf('30/15 20/25', {gases: [AIR, EAN50]});
    expect(lineOf(plan)).toMatch(/^\[30:13.3] \[20:23.9] EAN50 18:1/);
    expect(warningsOf(plan, 'ppO2High')).toEqual([]);
  });

  test.each([
    ['51/25 20/10', 'air'],
    ['51/25 15/10', 'EAN50'],
    ['51/25 20/10r', 'EAN50'],
  ])('after a stop on EAN50, the second of %s is on %s', (levels, name) => {
    const plan = planOf(levels, {gases});
    expect(onLevels(plan)).toEqual(['air', name]);
    expect(warningsOf(plan, 'ppO2High')).toEqual([]);
  });

  test('is the leanest that is breathable where the bottom gas is hypoxic', () =>
    expect(
      onLevels(planOf('4/10', {gases: [[10, 70], EAN50, [35, 25]]})),
    ).toEqual(['35/25']));

  test('can be oxygen at 6 m, which is a danger unless the level is for resting', () => {
    const [working, resting] = ['30/20 6/10@2', '30/20 6/10@2r'].map(levels =>
      planOf(levels, {gases}),
    );
    expect(onLevels(working)).toEqual(['air', 'O2']);
    expect(warningsOf(working, 'ppO2High')).toMatchObject([
      {severity: 'danger', depthM: 6, limitBar: 1.4},
    ]);
    expect(warningsOf(resting, 'ppO2High')).toEqual([]);
    expect(resting.gasUseL.gas2).toBeLessThan(working.gasUseL.gas2);
  });

  test('falls back to the default if the chosen one is no longer carried', () =>
    expect(lineOf(planOf('30/20 6/10@2'))).toBe(lineOf(planOf('30/20 6/10'))));
});

test('a minute that is owed at a level between stop depths is no safety stop', () =>
  expect(lineOf(planOf('27/16 8/3'))).toBe(
    '[27:14.5] [8:0.9] 8:1 6:1 3:1 = 22.9',
  ));
