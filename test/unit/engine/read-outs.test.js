import {
  ceilingLine,
  endMin,
  heatColumns,
  highestLimitBar,
  momentAt,
  outlineOf,
  readingAt,
  switchesOf,
  tableOf,
  waterAt,
} from '../../../engine';
import {expose, gradientPct, saturated} from '../../support/numerical/body';
import {
  AIR,
  cylinder,
  cylinders,
  EAN50,
  loop,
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

test('the heat map takes on gas on the bottom, and gives it off at the stops', () => {
  const columns = heatColumns(plan.segments, water, 61);
  expect(Math.max(...columns[20])).toBeLessThan(0);
  expect(columns[20][15]).toBeLessThan(columns[20][0]);
  expect(columns[30][0]).toBeGreaterThan(0);
  expect(columns[30][15]).toBeLessThan(0);
});

test('a compartment is as far towards its limit as its gradient is towards the GF allowed', () => {
  const {segments} = planOf('60/25', {gases: [[18, 45], EAN50]});
  for (const timeMin of [0, 10, 25, 40, 80]) {
    const {pN2, pHe, limitsBar, gfPcts, ambientBar, allowedGfPct} = momentAt(
      segments,
      water,
      timeMin,
    );
    limitsBar.forEach((limitBar, i) => {
      expect(
        (pN2[i] + pHe[i] - ambientBar) / (limitBar - ambientBar),
      ).toBeCloseTo(gfPcts[i] / allowedGfPct);
      expect(pN2[i] + pHe[i]).toBeLessThan(limitBar);
      expect(limitBar).toBeLessThan(1.02 * highestLimitBar(segments, water));
    });
  }
});

describe('a reading', () => {
  const read = (tripDive, timeMin) =>
    readingAt(tripDive, tripDive.results[0], timeMin);

  test('has the ascent of a dive that ends there, and then what is left of the plan', () => {
    const shorter = planOf('45/15', {gases: [AIR, EAN50]});
    expect(read(wreck, 15).toSurfaceMin).toBeCloseTo(shorter.ascentTimeMin);
    expect(read(wreck, 40).toSurfaceMin).toBeCloseTo(21);
  });

  test('has the gauge of the cylinder being breathed', () => {
    const tripDive = tripDiveOf('30/30', {
      gases: [[...AIR, cylinders(cylinder(24), cylinder(7))], EAN50],
    });
    const readings = [0, 25, 999].map(timeMin => read(tripDive, timeMin));
    expect(readings.map(each => each.cylinder.role)).toEqual([
      'stage',
      'back',
      'deco',
    ]);
    expect(readings[0].gaugeBar).toBeCloseTo(200);
    expect(readings[2].gaugeBar).toBeCloseTo(readings[2].cylinder.endBar);
  });

  test('on the loop has the setpoint and the oxygen', () => {
    const tripDive = tripDiveOf('36/20', {...loop(), gases: [AIR, AIR]});
    expect(read(tripDive, 1).setpoint).toBe(0.7);
    expect(read(tripDive, 20)).toMatchObject({
      ppO2: 1.3,
      cylinder: {role: 'oxygen'},
      gaugeBar: expect.closeTo(190, 0),
    });
  });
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
      const {fromM, toM, durationMin} = segment;
      body = expose(body, segment, barAt(fromM), barAt(toM), durationMin);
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
      expect(ceilingM).toBeLessThanOrEqual(moment.depthM + 1e-6);
    }));
});
