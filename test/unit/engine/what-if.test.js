import {concernsOf, whatIfs} from '../../../engine/explore/what-if';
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
} from '../../support/planning';

const casesOf = (tripDive, member = 0) => finish(whatIfs(tripDive, member));
const concerns = tripDive =>
  casesOf(tripDive).map(each => concernsOf(each.tripDive.results[0]));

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

test('a gas that a buddy loses holds up the shared schedule', () => {
  const gases = [AIR, EAN50];
  const tripDive = tripDiveOf('40/20', {
    gases,
    buddies: [kitOf('buddy', {gases})],
    sharedSchedule: true,
  });
  expect(lineOf(casesOf(tripDive, 1)[3].tripDive.results[0])).toBe(
    '[40:17.8] EAN50 21:1 switch 15:1 12:2 9:4 6:6 3:16 = 54.4',
  );
});

test('each case says whether gas and ppO2 still hold', () => {
  const tripDive = tripDiveOf('32/10', {
    gases: [[32, 0, cylinder(12, 200, 100)]],
  });
  expect(concerns(tripDive)).toEqual([['gas'], ['ppO2'], ['ppO2', 'gas']]);
});

test('no case of a blocked dive holds', () =>
  expect(concerns(tripDivesOf([null, diveOf('10/10')])[1])).toEqual([
    ['range'],
    ['range'],
    ['range'],
  ]));
