import {compareTeam} from '../../../engine';
import {afterInterval} from '../../../models/dive';
import {partIn} from '../../../models/team';
import {
  AIR,
  cylinder,
  diveOf,
  EAN50,
  finish,
  kitOf,
  lineOf,
  OXYGEN,
  planOf,
  tripDiveOf,
  tripDivesOf,
  warningsOf,
} from '../../support/planning';

const withBuddy = (fields, sharedSchedule = true) => ({
  buddies: [kitOf('buddy', fields)],
  sharedSchedule,
});

describe('one schedule', () => {
  test('stops wherever anyone must stop or switch', () => {
    const lead = {gf: [85, 85], gases: [AIR, EAN50]};
    expect(
      tripDiveOf('40/20', {...lead, ...withBuddy()}).results.map(lineOf),
    ).toEqual([
      '[40:17.8] EAN50 21:1 switch 15:1 12:2 9:4 6:6 3:16 = 54.4',
      '[40:17.8] 21:1 switch 15:1 12:2 9:4 6:6 3:16 = 54.4',
    ]);
  });

  test('starts each GF line where that diver is first held', () => {
    const {results} = tripDiveOf('40/20', withBuddy({gf: [50, 60]}));
    expect(results.map(plan => plan.firstStopM)).toEqual([18, 12]);
  });

  test('is no-stop only if it is for all', () => {
    const kinds = shared =>
      tripDiveOf('18/40', {gf: [90, 90], ...withBuddy({}, shared)}).results.map(
        plan => plan.kind,
      );
    expect(kinds(false)).toEqual(['noStop', 'deco']);
    expect(kinds(true)).toEqual(['deco', 'deco']);
  });

  test('has the shortest of the no-stop limits', () =>
    expect(planOf('18/25', {gf: [90, 90], ...withBuddy()}).noStopLimitMin).toBe(
      33,
    ));

  test('can overdose the diver who waits on oxygen, and says so', () => {
    const gases = [[21, 35], EAN50, OXYGEN];
    const fields = {gases, ...withBuddy({gases: [[21, 35]]})};
    const tripDive = tripDiveOf('45/25', fields, {settings: {lastStopM: 6}});
    const {alone, together} = finish(compareTeam(tripDive));
    expect([alone, together].map(([lead]) => Math.round(lead.cnsPct))).toEqual([
      55, 302,
    ]);
    expect(together.map(plan => warningsOf(plan, 'cns'))).toMatchObject([
      [{severity: 'danger'}],
      [],
    ]);
  });
});

test('on their own schedules, each diver gets their solo plan', () => {
  const buddy = {gf: [50, 80], gases: [[21, 35], EAN50]};
  expect(
    tripDiveOf('40/20', withBuddy(buddy, false)).results.map(lineOf),
  ).toEqual([planOf('40/20'), planOf('40/20', buddy)].map(lineOf));
});

describe('who sets the limit', () => {
  const limitsOf = tripDive => finish(compareTeam(tripDive)).limits;
  const buddies = [
    kitOf('heavy', {gf: [85, 85], sacBottom: 35}),
    kitOf('rich', {gases: [[32, 0]]}),
  ];

  test.each(['30/8', '30/25'])(
    'is named for stops, gas and oxygen on %s',
    levels =>
      expect(
        limitsOf(tripDiveOf(levels, {buddies, sharedSchedule: true})),
      ).toEqual({
        stops: ['me'],
        gas: ['heavy'],
        oxygen: ['rich'],
      }),
  );

  test('is everyone on a tie', () =>
    expect(limitsOf(tripDiveOf('30/25', withBuddy())).stops).toEqual([
      'me',
      'buddy',
    ]));

  test('for gas is the diver whose 300 bar fill ends under the reserve', () => {
    const lead = {gases: [[...AIR, cylinder(11.5)]]};
    const buddy = {gases: [[...AIR, cylinder(7, 300)]]};
    const tripDive = tripDiveOf('10/39', {...lead, ...withBuddy(buddy)});
    expect(tripDive.results.map(plan => plan.warnings)).toMatchObject([
      [],
      [{code: 'underReserve'}, {code: 'minimumGas'}],
    ]);
    expect(limitsOf(tripDive).gas).toEqual(['buddy']);
  });

  test('is nobody on a blocked dive', () =>
    expect(
      limitsOf(tripDivesOf([null, diveOf('30/25', {buddies})])[1]),
    ).toEqual({
      stops: [],
      gas: [],
      oxygen: [],
    }));
});

describe('a buddy who joins the second dive', () => {
  const second = diveOf('30/30', {
    surfaceIntervalMin: 60,
    ...withBuddy({}, false),
  });
  const runTimes = tripDives =>
    tripDives.at(-1).results.map(plan => Math.ceil(plan.totalRunTimeMin));

  test.each([
    ['assumed', {}, [82, 82]],
    ['satOut', {satOutIds: ['buddy']}, [82, 62]],
  ])('and is %s on the first', (part, fields, minutes) => {
    const first = diveOf('30/30', fields);
    expect(partIn(first, 'buddy')).toBe(part);
    expect(runTimes(tripDivesOf([first, second]))).toEqual(minutes);
  });

  test('brings their own tissues and CNS from a dive that lists them', () => {
    const nitrox = {gases: [[32, 0]]};
    const first = diveOf('18/30', withBuddy(nitrox));
    expect(partIn(first, 'buddy')).toBe('listed');
    expect(tripDivesOf([first, second])[1].starts[1]).toEqual(
      tripDivesOf([diveOf('18/30', nitrox), second])[1].starts[0],
    );
  });

  test('is a danger to the dive if their own schedule keeps them under water', () => {
    const first = diveOf('45/25', {
      gases: [AIR, EAN50],
      ...withBuddy({}, false),
    });
    const {results} = tripDivesOf([
      first,
      {...second, start: afterInterval(20)},
    ])[1];
    expect(results.map(plan => warningsOf(plan, 'overlap').length)).toEqual([
      1, 1,
    ]);
  });
});
