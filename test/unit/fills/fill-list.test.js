import {
  fillList,
  isStillFull,
  litresAt,
  planAt,
  pureGasTotals,
} from '../../../engine';
import {withFills} from '../../../engine/fills/least-fill';
import {isValidDive} from '../../../models/dive';
import {asDived, withLog} from '../../support/dived';
import {
  AIR,
  cylinder,
  cylinders,
  diveOf,
  EAN50,
  finish,
  kitOf,
  loop,
  tripDivesOf,
} from '../../support/planning';
import {
  ORDINARY,
  randomTrip,
  withLoopsAndFeet,
} from '../../support/random-trips';

const TWINS = cylinder(12, 232, 50, {rig: 'twin'});
const AL80 = cylinder(11.1, 207);

const listOf = (dives, site) => finish(fillList(tripDivesOf(dives, site)));
const leadFills = (...dives) => listOf(dives).map(({team}) => team[0]?.fills);

const GAS_CODES = /Short|nderReserve|minimumGas|pastTurn/;

/** The gas warnings of a dive planned again on these start pressures. */
const warningsWith = (tripDive, bars) => {
  const team = tripDive.dive.team.map((kit, i) => withFills(kit, bars[i]));
  const dive = {...tripDive.dive, team};
  return isValidDive(dive)
    ? planAt(tripDive, dive)
        .results.flatMap(result => result.warnings.map(({code}) => code))
        .filter(code => GAS_CODES.test(code))
    : ['invalid'];
};

const WITH_CYLINDERS = withLoopsAndFeet({
  ...ORDINARY,
  kit: (random, depthM) => {
    const {pick, some} = random;
    const kit = ORDINARY.kit(random, depthM);
    const any = () =>
      cylinder(pick(7, 12, 18), pick(200, 300), pick(0, 35, 110), {
        rig: pick('single', 'twin'),
      });
    const gases = kit.gases.map(([o2Pct, hePct]) => [
      o2Pct,
      hePct,
      cylinders(...some(1, pick(1, 3), any)),
    ]);
    return {...kit, gases};
  },
});

test('the least fills raise no gas danger or turn caution, and a bar less does', () => {
  let checked = 0;
  for (let seed = 1; seed <= 120; seed++) {
    const {dives, site} = randomTrip(seed, WITH_CYLINDERS, {
      levels: 1 + (seed % 3),
      divers: 2,
    });
    const [{tripDive, team}] = listOf(dives, site);
    const fills = team.flatMap(each => each.fills);
    const replanned = barOf => ({
      seed,
      codes: warningsWith(
        tripDive,
        team.map(each => each.fills.map(barOf)),
      ),
    });
    const clean = {seed, codes: []};
    const isSound = replanned(() => null).codes.length === 0;
    if (isSound || fills.every(fill => fill.leastBar > 0)) {
      checked += 1;
      const least = fill => Math.ceil(fill.leastBar) || null;
      expect(replanned(least)).toEqual(clean);
      for (const one of fills.filter(least)) {
        if (isSound) {
          expect(one.leastBar).toBeLessThanOrEqual(one.wanted.bar);
          expect(
            replanned(fill => (fill === one ? least(fill) : null)),
          ).toEqual(clean);
        }
        const own = team.find(each => each.fills.includes(one)).fills;
        const mates = own.filter(
          fill => fill.wanted.mix.o2Pct === one.wanted.mix.o2Pct,
        );
        if (mates.length === 1) {
          expect(
            replanned(fill => fill.leastBar - (fill === one ? 1 : 0)),
          ).not.toEqual(clean);
        }
      }
    }
  }
  expect(checked).toBeGreaterThan(50);
});

test('on thirds, the smaller set must allow what the thirstier diver uses', () => {
  const gases = [[32, 0, TWINS]];
  const leastOfBuddy = sacBottom =>
    listOf([
      diveOf('20/30', {
        gases,
        sacBottom,
        turnRule: 'thirds',
        buddies: [kitOf('buddy', {gases, sacBottom: 10})],
      }),
    ])[0].team[1].fills[0].leastBar;
  // Half of 30 min at 3 bar and 30 L/min is a third of about 165 bar in 24 L.
  expect(leastOfBuddy(30)).toBeGreaterThan(160);
  expect(leastOfBuddy(10)).toBeLessThan(100);
});

test('a short fill says what it needs, or that no fill is enough', () => {
  const short = cylinder(12, 200, 50, {startPressureBar: 100});
  const [[low]] = leadFills(diveOf('18/25', {gases: [[...AIR, short]]}));
  expect(low.wanted.bar).toBe(100);
  expect(low.leastBar).toBeGreaterThan(165);
  expect(low.leastBar).toBeLessThan(200);
  expect(leadFills(diveOf('50/30'))[0][0].leastBar).toBe('tooSmall');
});

test('a cylinder brings what its last dive left, over dives that do not use it', () => {
  const deep = diveOf('45/20', {
    gases: [
      [21, 35, TWINS],
      [...EAN50, AL80],
    ],
  });
  const list = listOf([deep, diveOf('15/30'), deep]);
  const [first, second, third] = list.map(({team}) => team[0].fills);
  const ends = list[0].tripDive.results[0].cylinders.map(use => use.endBar);
  expect([...first, ...second].map(fill => fill.left)).toEqual([
    null,
    null,
    null,
  ]);
  expect(third.map(fill => fill.left)).toEqual([
    {mix: {o2Pct: 21, hePct: 35}, bar: ends[0]},
    {mix: {o2Pct: 50, hePct: 0}, bar: ends[1]},
  ]);
});

test('what is left follows the dive as dived, and is unknown after another gas', () => {
  const leftAfter = dive => leadFills(dive, diveOf('15/30'))[1][0].left;
  const planned = diveOf('15/30');
  expect(leftAfter(asDived(planned, {levels: '12/50'})).bar).toBeCloseTo(
    leftAfter(diveOf('12/50')).bar,
    0,
  );
  expect(leftAfter(withLog(planned, '1:15:32/0 30:15 2:0'))).toBeNull();
});

test('a loop lists diluent, bailout and oxygen, and its bailout stays full', () => {
  const dive = diveOf('40/20', {
    ...loop(),
    gases: [
      [21, 35, cylinder(3)],
      [21, 35, AL80],
      [...EAN50, AL80],
    ],
  });
  const [first, second] = leadFills(dive, dive);
  expect(second.map(fill => [fill.role, isStillFull(fill)])).toEqual([
    ['diluent', false],
    ['bailout', true],
    ['bailout', true],
    ['oxygen', false],
  ]);
  // 7 L of loop over 4 bar, from 3 L, on top of the reserve.
  expect(first[0].leastBar).toBeCloseTo(60, 0);
  expect(first[1].leastBar).toBeGreaterThan(100);
  expect(pureGasTotals([second[1]]).ontoLeft.heliumL).toBeCloseTo(0);
});

test('dives without a plan keep their cylinders, and a lost one has none', () => {
  const fills = leadFills(diveOf('150/300'), diveOf('18/20'), null);
  expect(fills.map(each => each?.[0].leastBar)).toEqual([
    'noPlan',
    'noPlan',
    undefined,
  ]);
  expect(fills[1][0].left).toBeNull();
});

test('the totals are the pure gas that air does not bring', () => {
  const dive = diveOf('50/15', {gases: [[18, 45, TWINS]]});
  const fills = leadFills(dive, dive).flat();
  const totalL = litresAt({o2Pct: 18, hePct: 45}, 24, 232);
  const leftL = litresAt({o2Pct: 18, hePct: 45}, 24, fills[1].left.bar);
  const pureIn = litres => ({
    heliumL: expect.closeTo(litres * 0.45),
    oxygenL: expect.closeTo(litres * (0.18 - (0.37 * 21) / 79)),
  });
  expect(pureGasTotals(fills)).toEqual({
    fromEmpty: pureIn(2 * totalL),
    ontoLeft: pureIn(2 * totalL - leftL),
  });
});
