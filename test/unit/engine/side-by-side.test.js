import {alignPlans, hasPlan, tableOf, whatIfs} from '../../../engine';
import {
  AIR,
  EAN50,
  finish,
  loop,
  nameOf,
  OXYGEN,
  planOf,
  tripDivesOf,
} from '../../support/planning';
import {
  ORDINARY,
  randomTrip,
  withLoopsAndFeet,
} from '../../support/random-trips';

const tenths = depthM => Number(depthM.toFixed(1));
const breathed = ({gas, setpoint}) => setpoint ?? nameOf(gas);

/** A row a line: minutes at a stop, or in brackets the run time of any other row. */
const linesOf = plans =>
  alignPlans(plans, tenths).map(({depthM, cells, isChangeShared}) => {
    const texts = cells.map(cell => {
      if (!cell) {
        return '-';
      }
      const isHold = cell.kind !== 'level' && cell.timeMin > 0;
      const own = cell.isChange && !isChangeShared ? `${breathed(cell)} ` : '';
      return own + (isHold ? cell.timeMin : `[${Math.ceil(cell.runTimeMin)}]`);
    });
    const shared = isChangeShared ? ` ${breathed(cells.find(Boolean))}` : '';
    return `${tenths(depthM)}${shared}: ${texts.join(' | ')}`;
  });

const gases = [AIR, EAN50];

test('stops share a row by depth, and a switch is said once only if all make it', () => {
  const plans = [
    planOf('40/20', {gases}),
    planOf('40/20', {gases, gf: [85, 85]}),
  ];
  expect(linesOf([...plans, null])).toMatchInlineSnapshot(`
    [
      "21 EAN50: 1 | 1 | -",
      "15: 1 | - | -",
      "12: 1 | - | -",
      "9: 2 | - | -",
      "6: 3 | 2 | -",
      "3: 7 | 6 | -",
    ]
  `);
  expect(linesOf([...plans, planOf('40/20')])[0]).toBe(
    '21: EAN50 1 | EAN50 1 | -',
  );
});

test('the bottom has rows where depth, time or gas differ', () => {
  expect(linesOf([planOf('18/20'), planOf('21/20'), planOf('18/25')])).toEqual([
    '21: - | [20] | -',
    '18: [20] | - | [25]',
  ]);
  expect(
    linesOf([planOf('18/20'), planOf('18/20', {gases: [[32, 0]]})]),
  ).toEqual(['18: air [20] | EAN32 [20]']);
});

test('a dive that goes down again repeats depths, and last ascents stand together', () =>
  expect(linesOf([planOf('36/20 6/10 24/15'), planOf('30/20')]))
    .toMatchInlineSnapshot(`
    [
      "36: [20] | -",
      "15: 1 | -",
      "12: 1 | -",
      "9: 2 | -",
      "6: [34] | -",
      "30: - | [20]",
      "24: [49] | -",
      "12: - | 1",
      "9: 4 | 1",
      "6: 8 | 2",
      "3: 23 | 5",
    ]
  `));

test('travel gas and oxygen breaks have rows of their own', () => {
  const fields = {
    gases: [[15, 55], EAN50, OXYGEN],
    travel: 1,
    lastStopM: 6,
    gf: [80, 80],
    oxygenBreaks: {onMin: 12, offMin: 6},
  };
  expect(linesOf([planOf('60/12', fields), planOf('60/20', fields)]))
    .toMatchInlineSnapshot(`
    [
      "0 EAN50: [0] | [0]",
      "3 15/55: [1] | [1]",
      "60: [12] | [20]",
      "21 EAN50: 1 | 1",
      "18: - | 1",
      "15: - | 2",
      "12: 1 | 3",
      "9: 2 | 4",
      "6 O2: 11 | 12",
      "6: - | 15/55 6",
      "6: - | O2 7",
    ]
  `);
});

test('a bailout from an earlier level begins beside that level', () => {
  const plan = planOf('50/20 20/10', {
    ...loop({deco: {setpoint: 1.5, fromDepthM: 6}}),
    gases: [[18, 45], [21, 35], EAN50],
  });
  expect(linesOf([plan, plan.bailout])).toMatchInlineSnapshot(`
    [
      "50: 1.3 [20] | 21/35 1",
      "21: - | EAN50 1",
      "20: [30] | -",
      "18: - | 1",
      "15: - | 1",
      "12: 3 | 2",
      "9: 3 | 3",
      "6: 1.5 4 | 6",
      "3: 9 | 14",
    ]
  `);
});

test('stops in metres and in feet share a row only where they read the same', () =>
  expect(linesOf([planOf('30/25'), planOf('30/25', {units: 'imperial'})]))
    .toMatchInlineSnapshot(`
    [
      "12.2: - | 1",
      "12: 1 | -",
      "9.1: - | 2",
      "9: 2 | -",
      "6.1: - | 4",
      "6: 4 | -",
      "3: 10 | 10",
    ]
  `));

test('no plans make no rows', () =>
  expect(alignPlans([null, null])).toEqual([]));

test('every column reads exactly as its own table, on seeded dives', () => {
  const essence = ({depthM, timeMin, runTimeMin, gas}) => [
    depthM,
    timeMin,
    runTimeMin,
    gas.id,
  ];
  for (let seed = 1; seed <= 80; seed++) {
    const {dives, site} = randomTrip(seed, withLoopsAndFeet(ORDINARY), {
      dives: 2,
      levels: 4,
    });
    const tripDives = tripDivesOf(dives, site);
    const plans = [
      ...tripDives,
      ...finish(whatIfs(tripDives[0], 0)).map(each => each.tripDive),
    ]
      .flatMap(each => (each ? [each.results[0], each.results[0].bailout] : []))
      .filter(plan => plan && hasPlan(plan));
    const rows = alignPlans(plans);
    plans.forEach(({segments, fromMin = -1}, column) =>
      expect(
        rows.flatMap(({depthM, cells}) =>
          cells[column] ? [essence({...cells[column], depthM})] : [],
        ),
      ).toEqual(
        tableOf(segments)
          .slice(0, -1)
          .filter(row => row.runTimeMin > fromMin)
          .map(essence),
      ),
    );
  }
});
