import {longestBottomTime, shortestInterval} from '../../../engine';
import {everythingShown, nonFiniteIn} from '../../support/everything-shown';
import {
  cylinder,
  diveOf,
  finish,
  OXYGEN,
  tripDivesOf,
} from '../../support/planning';
import {
  EXTREME,
  randomTrip,
  withLoopsAndFeet,
} from '../../support/random-trips';

test('random trips at the bounds of the schemas give finite figures', () => {
  for (let seed = 1; seed <= 60; seed++) {
    const shape = {dives: 3, levels: seed % 5 ? 2 : 10, divers: 3};
    const style = seed % 2 ? EXTREME : withLoopsAndFeet(EXTREME);
    const {site, dives, diverIds} = randomTrip(seed, style, shape);
    const found = nonFiniteIn(
      everythingShown(tripDivesOf(dives, site), diverIds),
    );
    expect({seed, found}).toEqual({seed, found: null});
  }
});

test.each([
  ['an ascent rate near 0', '30/20', {ascentRate: Number.MIN_VALUE}],
  [
    'a deco ascent rate near 0',
    '40/20 9/5',
    {decoAscentRate: Number.MIN_VALUE},
  ],
  ['the slowest descent', '1/300', {descentRate: 1 / 300}],
  ['rates of 60', '150/2.5', {descentRate: 60, ascentRate: 60}],
  ['no time on the bottom and no plan', '150/300', {descentRate: 0.5}],
  [
    '5 % oxygen',
    '60/20',
    {
      gases: [
        [5, 95],
        [5, 0],
      ],
    },
  ],
  ['oxygen alone', '150/300', {gases: [[...OXYGEN, cylinder(0.5, 10, 0)]]}],
  ['GF 10/10', '18/30', {gf: [10, 10]}],
  ['equal levels', '20/10 20/1 20/1 3/2 3/1', {}],
])('%s, twice at 5,000 m, gives finite figures', (_, levels, fields) => {
  const dive = diveOf(levels, {...fields, surfaceIntervalMin: 0});
  const arrival = {fromElevationM: 0, hours: 0};
  const tripDives = tripDivesOf([dive, dive], {elevationM: 5000, arrival});
  const solved = tripDives.map(tripDive => [
    finish(longestBottomTime(tripDive)),
    finish(shortestInterval(tripDive, {runTimeCapMin: 200})),
  ]);
  expect(nonFiniteIn([everythingShown(tripDives, ['me']), solved])).toBeNull();
});
