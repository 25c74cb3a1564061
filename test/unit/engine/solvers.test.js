import {longestBottomTime} from '../../../engine/explore/longest-bottom-time';
import {shortestInterval} from '../../../engine/explore/shortest-interval';
import {isDanger} from '../../../engine/results';
import {planAt} from '../../../engine/trip';
import {roundUp} from '../../../format/rounding';
import {
  AIR,
  cylinder,
  diveOf,
  EAN50,
  finish,
  kitOf,
  OXYGEN,
  tripDiveOf,
  tripDivesOf,
} from '../../support/planning';

const plansWith = (tripDive, change) =>
  planAt(tripDive, {...tripDive.dive, ...change}).results;

describe('the longest bottom time', () => {
  const ample = mix => ({
    gases: [[...mix, cylinder(60)]],
    sacBottom: 1,
    sacDeco: 1,
  });

  const fits = (tripDive, bottomTimeMin, capMin = Infinity) =>
    plansWith(tripDive, {bottomTimeMin}).every(
      plan =>
        !plan.warnings.some(isDanger) &&
        roundUp(plan.totalRunTimeMin) <= capMin,
    );

  test.each([
    ['gas', 'me', '12/20', {}, undefined],
    ['minimumGas', 'me', '36/20', {}, undefined],
    ['minimumGas', 'me', '36/20 10/5', {}, undefined],
    ['cns', 'me', '3/20', ample(OXYGEN), undefined],
    ['runTime', 'me', '30/20', ample(AIR), 45],
    ['range', 'me', '36/20', ample(AIR), undefined],
    [
      'gas',
      'buddy',
      '12/20',
      {buddies: [kitOf('buddy', {sacBottom: 25})]},
      undefined,
    ],
  ])(
    'ends where %s first fails for %s on %s',
    (limit, diverId, levels, fields, capMin) => {
      const tripDive = tripDiveOf(levels, fields);
      let bottomTimeMin = 2;
      while (fits(tripDive, bottomTimeMin + 1, capMin)) {
        bottomTimeMin++;
      }
      expect(finish(longestBottomTime(tripDive, capMin))).toEqual({
        bottomTimeMin,
        limit,
        diverId,
      });
    },
  );

  test('stops at the first failure, though a longer time fits again', () => {
    const tripDive = tripDiveOf('26/20', ample([21, 35]));
    expect([62, 63, 64].map(minutes => fits(tripDive, minutes, 159))).toEqual([
      true,
      false,
      true,
    ]);
    expect(finish(longestBottomTime(tripDive, 159)).bottomTimeMin).toBe(62);
  });

  test('is none where even the descent takes too much', () => {
    const tripDive = tripDiveOf('40/20', {gases: [[...AIR, cylinder(1)]]});
    expect(finish(longestBottomTime(tripDive))).toMatchObject({
      bottomTimeMin: null,
      limit: 'gas',
    });
  });

  test('is none for a blocked dive', () => {
    const [, tripDive] = tripDivesOf([null, diveOf('40/20')]);
    expect(finish(longestBottomTime(tripDive))).toMatchObject({
      bottomTimeMin: null,
      limit: 'range',
    });
  });
});

describe('the shortest surface interval', () => {
  const ON_AIR = diveOf('30/30');
  const ON_OXYGEN = diveOf('45/30', {gases: [[21, 35], EAN50, OXYGEN]});
  const diveAfter = (first, ...inputs) =>
    tripDivesOf([first, diveOf(...inputs)])[1];

  const passes = (tripDive, surfaceIntervalMin, capMin) =>
    plansWith(tripDive, {surfaceIntervalMin}).every(plan =>
      capMin ? roundUp(plan.totalRunTimeMin) <= capMin : plan.kind === 'noStop',
    );

  test.each([
    ['no stops', ON_AIR, '18/25', {}, undefined],
    [
      'no stops for a team',
      ON_AIR,
      '18/20',
      {buddies: [kitOf('buddy', {gf: [30, 60]})]},
      undefined,
    ],
    ['a run time', ON_AIR, '30/30', {}, 70],
    ['a run time that is always kept', ON_AIR, '10/10', {}, 60],
    ['a run time after oxygen', ON_OXYGEN, '27/26', {}, 41],
    ['a run time missed for one minute', ON_OXYGEN, '33/18', {}, 35],
  ])(
    'for %s agrees with trying every minute',
    (_, first, levels, fields, capMin) => {
      const tripDive = diveAfter(first, levels, fields);
      let intervalMin = 400;
      while (intervalMin > 0 && passes(tripDive, intervalMin - 1, capMin)) {
        intervalMin--;
      }
      expect(finish(shortestInterval(tripDive, capMin))).toBe(intervalMin);
    },
  );

  test('passes over a short interval that a longer one undoes', () => {
    const tripDive = diveAfter(ON_OXYGEN, '27/26');
    expect([75, 90, 100].map(minutes => passes(tripDive, minutes, 41))).toEqual(
      [true, false, true],
    );
    expect(finish(shortestInterval(tripDive, 41))).toBe(100);
  });

  test('is none where only tissues washed out by oxygen make the dive no-stop', () => {
    const tripDive = diveAfter(ON_OXYGEN, '45/6');
    expect([20, 60].map(minutes => passes(tripDive, minutes))).toEqual([
      true,
      false,
    ]);
    expect(finish(shortestInterval(tripDive))).toBeNull();
  });

  test.each([
    ['needs stops on rested tissues', ON_AIR, '40/20'],
    ['is blocked', null, '10/10'],
  ])('is none for a dive that %s', (_, first, levels) =>
    expect(finish(shortestInterval(diveAfter(first, levels)))).toBeNull(),
  );
});
