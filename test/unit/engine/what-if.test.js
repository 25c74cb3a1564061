import {
  compareTeam,
  dangersFor,
  planAt,
  rangeTable,
  stopsGained,
  whatIfs,
} from '../../../engine';
import {withoutGas} from '../../../models/kit';
import {withKit} from '../../../models/team';
import {expose, gradientPct, saturated} from '../../support/numerical/body';
import {
  AIR,
  cylinder,
  cylinders,
  diveOf,
  EAN50,
  finish,
  kitOf,
  lineOf,
  loop,
  nameOf,
  OXYGEN,
  planOf,
  tripDiveOf,
  tripDivesOf,
} from '../../support/planning';

const casesOf = (tripDive, member = 0) => finish(whatIfs(tripDive, member));
const concerns = tripDive =>
  casesOf(tripDive).map(each =>
    dangersFor(each.tripDive, 0).map(({code}) => code),
  );

const profiles = (...inputs) =>
  casesOf(tripDiveOf(...inputs)).map(
    ({tripDive}) =>
      tripDive &&
      tripDive.dive.levels.map(l => `${l.depthM}/${l.timeMin}`).join(' '),
  );

test('the cases are longer, deeper, both, and each deco gas lost', () => {
  const gases = [AIR, EAN50, OXYGEN];
  expect(
    casesOf(tripDiveOf('40/20', {gases})).map(({variation, tripDive}) => [
      variation.kind,
      lineOf(tripDive.results[0]),
    ]),
  ).toEqual([
    ['longer', lineOf(planOf('40/25', {gases}))],
    ['deeper', lineOf(planOf('43/20', {gases}))],
    ['both', lineOf(planOf('43/25', {gases}))],
    ['lost', lineOf(planOf('40/20', {gases: [AIR, OXYGEN]}))],
    ['lost', lineOf(planOf('40/20', {gases: [AIR, EAN50]}))],
  ]);
});

test.each([
  ['40/20', {whatIfMin: 10, whatIfDepthM: 6}, ['40/30', '46/20', '46/30']],
  ['10/5 30/8', {}, ['10/5 30/13', '10/5 33/8', '10/5 33/13']],
  [
    '30/2 20/5 30/20',
    {},
    ['30/7 20/5 30/20', '33/2 20/5 33/20', '33/7 20/5 33/20'],
  ],
  ['149/10', {}, ['149/15', null, null]],
  ['5/298', {}, [null, '8/298', null]],
])('%s with %j is stretched to %j', (levels, fields, stretched) =>
  expect(profiles(levels, fields)).toEqual(stretched),
);

test('a case starts from the loading that the dive itself starts from', () => {
  const first = diveOf('30/30');
  const [longer] = casesOf(tripDivesOf([first, diveOf('30/20')])[1]);
  expect(longer.tripDive.results).toEqual(
    tripDivesOf([first, diveOf('30/25')])[1].results,
  );
});

const failures = (...question) =>
  casesOf(...question)
    .slice(3)
    .map(({variation: {kind, gas}, tripDive}) => ({
      name: gas ? `${kind} ${nameOf(gas)}` : kind,
      tripDive,
      plan: tripDive.results[question[1] ?? 0],
    }));

describe('a gas lost on one schedule', () => {
  const gases = [[18, 45, cylinder(24, 232)], EAN50, OXYGEN];
  const team = tripDiveOf('60/20', {
    gases,
    gf: [40, 80],
    buddies: [kitOf('buddy', {gases}), kitOf('guide', {gases, gf: [50, 85]})],
    sharedSchedule: true,
  });
  const [{plan}] = failures(team);

  test.each([0, 1, 2])('has the same table for diver %i', member =>
    expect(lineOf(failures(team, member)[0].plan)).toBe(lineOf(plan)),
  );

  test.each([0, 1, 2])('holds if it is diver %i who loses it', member => {
    const kit = team.dive.team[member];
    const alone = planAt(
      team,
      withKit(team.dive, member, withoutGas(kit, 'gas1')),
    );
    const barAt = depthM => 1.01325 + depthM / 10;
    const body = plan.segments.reduce(
      (before, {gas, fromM, toM, durationMin}) =>
        expose(
          before,
          {gas, setpoint: null},
          barAt(fromM),
          barAt(toM),
          durationMin,
        ),
      saturated(barAt(0)),
    );
    expect(plan.gasUseL.gas1).toBeUndefined();
    expect(gradientPct(body, barAt(0))).toBeLessThanOrEqual(kit.gfHigh);
    expect(plan.totalRunTimeMin + 1e-9).toBeGreaterThan(
      alone.results[0].totalRunTimeMin,
    );
  });

  test('counts a gas that only a buddy carries', () => {
    const tripDive = tripDiveOf('40/20', {
      gases: [AIR, EAN50],
      buddies: [kitOf('buddy', {gases: [AIR, [80, 0]]})],
      sharedSchedule: true,
    });
    expect(failures(tripDive).map(({name}) => name)).toEqual([
      'lost EAN50',
      'lost EAN80',
    ]);
  });

  test('has the danger of a diver who keeps theirs and runs it dry', () => {
    const tripDive = tripDiveOf('40/20', {
      gases: [
        [...AIR, cylinder(36)],
        [...EAN50, cylinder(4)],
      ],
      buddies: [kitOf('buddy', {gases: [[...AIR, cylinder(36)], EAN50]})],
      sharedSchedule: true,
    });
    expect(dangersFor(tripDive, 0)).toEqual([]);
    expect(dangersFor(failures(tripDive)[0].tripDive, 1)).toMatchObject([
      {code: 'gasShort', gas: {o2Pct: 50}},
    ]);
  });
});

test('losing a gas is losing its fullest cylinder, and a stage can be lost too', () => {
  const tripDive = tripDiveOf('40/25', {
    gases: [
      [...AIR, cylinders(cylinder(24), cylinder(11))],
      [...EAN50, cylinders(cylinder(3), cylinder(7))],
    ],
  });
  expect(
    failures(tripDive).map(({name, plan, tripDive: lost}) => [
      name,
      plan.cylinders.map(use => use.cylinder.volumeL),
      lineOf(plan) === lineOf(tripDive.results[0]),
      dangersFor(lost, 0).map(({code}) => code),
    ]),
  ).toEqual([
    ['stageLost air', [24, 3, 7], true, []],
    ['oneLost EAN50', [24, 11, 3], true, ['gasShort']],
  ]);
});

describe('minimum gas', () => {
  const withBackGas = volumeL =>
    tripDiveOf('40/25', {gases: [[...AIR, cylinder(volumeL, 200, 20)], EAN50]});

  test('is not asked for a second failure after a lost deco gas', () => {
    const [{tripDive, plan}] = failures(withBackGas(24));
    expect(dangersFor(planAt(tripDive, tripDive.dive), 0)).toMatchObject([
      {code: 'minimumGas'},
    ]);
    expect(dangersFor(tripDive, 0)).toEqual([]);
    expect(plan.cylinders).toMatchObject([{minimum: null, hasDanger: false}]);
  });

  test('stays a danger of the case if the plan itself lacks it', () => {
    const tripDive = tripDiveOf('40/12', {
      gases: [[...AIR, cylinder(9, 200, 20)], EAN50],
    });
    expect(dangersFor(tripDive, 0)).toMatchObject([{code: 'minimumGas'}]);
    expect(concerns(tripDive)[3]).toEqual(['minimumGas']);
  });
});

test('a lost travel gas is a danger only if nothing else can be breathed near the surface', () => {
  const dangersWith = (...deco) =>
    concerns(
      tripDiveOf('60/8', {
        gases: [[12, 60, cylinder(60)], [35, 25], ...deco],
        travel: 1,
      }),
    )[3];
  expect(dangersWith(EAN50)).toEqual([]);
  expect(dangersWith()).toContain('hypoxic');
});

describe('on the loop', () => {
  const gases = [[21, 35], [21, 35], EAN50];

  test('each bailout cylinder can be lost, and the setpoint can stay low', () => {
    const tripDive = tripDiveOf('45/20', {...loop(), gases});
    const [deep, shallow, low] = failures(tripDive);
    expect([deep.name, shallow.name, low.name]).toEqual([
      'bailoutLost 21/35',
      'bailoutLost EAN50',
      'lowSetpoint',
    ]);
    expect(dangersFor(deep.tripDive, 0).map(({code}) => code)).toContain(
      'bailoutUnbreathable',
    );
    expect(lineOf(shallow.plan)).toBe(lineOf(tripDive.results[0]));
    expect(lineOf(shallow.plan.bailout)).not.toMatch('EAN50');
    expect(lineOf(low.plan)).toBe(
      lineOf(planOf('45/20', {...loop({highSetpoint: 0.7}), gases})),
    );
  });

  const mixed = tripDiveOf('45/20', {
    gases: [[21, 35, cylinder(60)], EAN50],
    buddies: [kitOf('buddy', {...loop(), gases})],
    sharedSchedule: true,
  });

  test('a buddy on open circuit shares the low setpoint’s table, and no bailout’s', () =>
    expect(failures(mixed).map(({name}) => name)).toEqual([
      'lost EAN50',
      'lowSetpoint',
    ]));

  test('a mixed team’s stops come from open circuit, and its gas limit from bailout', () =>
    expect(finish(compareTeam(mixed)).limits).toEqual({
      stops: ['me'],
      gas: ['buddy'],
      oxygen: ['buddy'],
    }));
});

test('each case has its own dangers, of any kind', () => {
  const onNitrox = tripDiveOf('32/10', {
    gases: [[32, 0, cylinder(24, 200, 150)]],
  });
  const onLoop = tripDiveOf('9/28', {
    ...loop({scrubberMin: 30}),
    gases: [AIR, AIR],
  });
  expect(concerns(onNitrox)).toEqual([
    ['gasShort'],
    ['ppO2High'],
    ['ppO2High', 'gasShort'],
  ]);
  expect(concerns(onLoop)).toEqual([
    ['scrubber'],
    [],
    ['scrubber'],
    ['noBailout'],
    [],
  ]);
});

test.each([
  ['30/10', {}, 'stops'],
  ['30/10 6/30', {gf: [70, 70]}, 'noDirectAscent'],
  ['24/33', {...loop(), gases: [AIR, AIR]}, 'bailoutStops'],
  ['12/10', {}, null],
  ['40/20', {}, null],
])('%s, five minutes longer, gains what it should', (levels, fields, gain) => {
  const tripDive = tripDiveOf(levels, fields);
  const [longer] = casesOf(tripDive);
  expect(stopsGained(tripDive.results[0], longer.tripDive.results[0])).toBe(
    gain,
  );
});

describe('the range table', () => {
  const tableOf = (...question) => finish(rangeTable(...question));

  test('holds the plan for each depth and time, on the same tissues', () => {
    const after = levels => tripDivesOf([diveOf('30/30'), diveOf(levels)])[1];
    const {timesMin, rows} = tableOf(after('30/20'), {
      depthStepM: 2,
      timeStepMin: 4,
    });
    expect(timesMin).toEqual([12, 16, 20, 24, 28]);
    expect(rows.map(({cells}) => cells.map(cell => cell.results))).toEqual(
      [26, 28, 30, 32, 34].map(depthM =>
        timesMin.map(timeMin => after(`${depthM}/${timeMin}`).results),
      ),
    );
  });

  test.each([
    ['4/8', [1, 4, 7, 10], [3, 8, 13, 18]],
    ['149/298', [143, 146, 149], [288, 293, 298]],
    ['26/10 30/20', [27, 30, 33, 36], [10, 15, 20, 25, 30]],
  ])(
    'around %s keeps to dives that can be entered',
    (levels, depthsM, timesMin) => {
      const table = tableOf(tripDiveOf(levels));
      expect(table.rows.map(row => row.depthM)).toEqual(depthsM);
      expect(table.timesMin).toEqual(timesMin);
    },
  );

  test('has no plan where the descent takes longer than the bottom time', () =>
    expect(
      tableOf(tripDiveOf('36/12')).rows.map(({cells}) => cells[0] !== null),
    ).toEqual([true, true, true, false, false]));
});
