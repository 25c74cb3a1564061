import {
  ceilingLine,
  heatColumns,
  momentAt,
} from '../../../engine/explore/moments';
import {endMin, outlineOf, switchesOf} from '../../../engine/segments';
import {tableOf} from '../../../engine/table';
import {waterAt} from '../../../engine/trip/trip-dive';
import {expose, gradientPct, saturated} from '../../support/numerical/body';
import {
  AIR,
  EAN50,
  nameOf,
  OXYGEN,
  planOf,
  tripDiveOf,
} from '../../support/planning';

const wreck = tripDiveOf('45/25', {gases: [AIR, EAN50]});
const [plan] = wreck.results;
const water = waterAt(wreck);

test('the table runs from the bottom to the surface, timed on leaving each row', () => {
  const rows = tableOf(plan.segments);
  expect(
    rows.map(row => `${row.depthM}@${row.runTimeMin.toFixed(1)}`).join(' '),
  ).toBe('45@25.0 21@28.7 18@30.0 15@31.3 12@33.7 9@38.0 6@45.3 3@60.7 0@61.0');
  expect(rows.slice(1, -1)).toMatchObject(
    plan.stops.map(({gasId, ...stop}) => ({...stop, gas: {id: gasId}})),
  );
});

test('the chart has the corners and the switches of the dive', () => {
  expect(outlineOf(planOf('18/25').segments)).toEqual([
    [0, 0],
    [1, 18],
    [25, 18],
    [27, 0],
  ]);
  expect(
    switchesOf(plan.segments).map(each => [each.fromM, nameOf(each.gas)]),
  ).toEqual([[21, 'EAN50']]);
});

test('a moment gives the depth, gas, ppO2 and allowed GF', () => {
  expect(momentAt(plan.segments, water, 1).depthM).toBeCloseTo(18);
  expect(momentAt(plan.segments, water, 40)).toMatchObject({
    depthM: 6,
    gas: {o2Pct: 50},
    ppO2: expect.closeTo(0.807),
    allowedGfPct: expect.closeTo(70 - (40 * 6) / 21),
  });
});

test.each([-1, 999])(
  'a drag off the chart to minute %i reads the surface',
  timeMin => expect(momentAt(plan.segments, water, timeMin).depthM).toBe(0),
);

test('the heat map ends on the surfacing GF', () => {
  const columns = heatColumns(plan.segments, water, 10);
  expect(columns.map(column => column.length)).toEqual(Array(10).fill(16));
  expect(Math.max(...columns[9])).toBeCloseTo(plan.surfacingGfPct);
});

describe.each([
  ['18/33', [AIR], null],
  ['40/20', [AIR], 18],
  ['45/25 8/5 6/10', [AIR], 21],
  ['60/25', [[18, 45], EAN50, OXYGEN], 33],
])('the ceiling of %s', (levels, gases, firstStopM) => {
  const {segments} = planOf(levels, {gases});
  const barAt = depthM => 1.01325 + depthM / 10;
  const lineAt = depthM =>
    firstStopM ? 70 - 40 * Math.min(1, depthM / firstStopM) : 70;

  test('is the shallowest depth tolerated on the GF line', () => {
    let body = saturated(barAt(0));
    for (const segment of segments) {
      const {gas, fromM, toM, durationMin} = segment;
      body = expose(body, gas, barAt(fromM), barAt(toM), durationMin);
      let depthM = 0;
      while (gradientPct(body, barAt(depthM)) > lineAt(depthM)) {
        depthM += 0.01;
      }
      const {ceilingM} = momentAt(segments, water, endMin(segment));
      expect(ceilingM).toBeGreaterThanOrEqual(depthM - 0.01);
      expect(ceilingM).toBeLessThanOrEqual(depthM + 0.05);
    }
  });

  test('is drawn as it is read out, and never below the diver', () =>
    ceilingLine(segments, water).forEach(([timeMin, ceilingM]) => {
      const moment = momentAt(segments, water, timeMin);
      expect(ceilingM).toBeCloseTo(moment.ceilingM, 1);
      expect(ceilingM).toBeLessThanOrEqual(moment.depthM + 1e-9);
    }));
});
