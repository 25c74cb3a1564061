import {
  AIR,
  diveOf,
  EAN50,
  lineOf,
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
