import {dive as sketch, startLibrary} from '../../../dev/library-builder';
import {chainOf, planAtOnce} from '../../../engine';
import {AIR, diveOf, kitOf, OXYGEN} from '../../support/planning';
import {readCsv, readUddf} from './read-back';
import {fileOf, tripOf} from './samples';

const linesOf = (...inputs) =>
  readUddf(fileOf('uddf', ...inputs)).dives[0].notes.para.split('\n');

const notesOf = (levels, fields, trip) =>
  linesOf([tripOf([diveOf(levels, fields)], trip)]);

test('both formats say that the dive is a plan, and repeat its conditions', () => {
  const dive = diveOf('15/20', {
    status: 'planned',
    name: 'North wall',
    waterType: 'fresh',
    gf: [40, 85],
    notes: 'Torch\nSpool',
  });
  const trips = [tripOf([dive], {elevationM: 500})];
  const lines = [
    'PLANNED DIVE - not dived.',
    'Name: North wall',
    'Trip: Reef. Diver: Me.',
    'ZHL-16C GF 40/85, fresh water, 500 m, 0.955 bar.',
    'Last stop 3 m. ppO2 limits 1.4 and 1.6 bar.',
    'Gases: Air',
    'Stops: none',
    'Torch',
    'Spool',
  ];
  expect(linesOf(trips)).toEqual(lines);
  expect(readCsv(fileOf('csv', trips))[0].Notes).toBe(lines.join(' / '));
});

test('a draft says so', () => {
  expect(notesOf('15/20', {status: 'draft'})).toContain(
    'DRAFT - not a finished plan.',
  );
});

test('dangers are named with their gas, and cautions are not', () => {
  const notes = notesOf('30/45', {gases: [[40, 0]], ascentRate: 20});
  expect(notes).toContain(
    'DANGER: ppO2 over the limit (EAN40) | not enough gas (EAN40) | CNS over the limit',
  );
});

test('levels are listed, each with its gas', () => {
  expect(notesOf('24/10 6/20@1r', {gases: [AIR, OXYGEN]})).toContain(
    'Levels: 24 m 10 min Air | 6 m 20 min Oxygen (resting)',
  );
});

test("the dive's own last stop, step and limits are stated", () => {
  const notes = notesOf('30/25', {
    units: 'imperial',
    lastStopM: 6,
    ppO2Bottom: 1.2,
  });
  expect(notes).toContain(
    'Last stop 6.096 m, in steps of 10 ft. ppO2 limits 1.2 and 1.6 bar.',
  );
  expect(notes.at(-1)).toMatch(/9\.144 m \d+ min Air \| 6\.096 m \d+ min Air$/);
});

test('the dives of another trip are counted, and named', () => {
  const {library, addTrip} = startLibrary();
  const startDate = '2027-06-12';
  addTrip({name: 'Morning', startDate}, [sketch('', 18, 28)]);
  addTrip({name: 'Afternoon', startDate, dayStartMin: 14 * 60}, [
    sketch('', 12, 30),
  ]);
  const trip = library.trips[1];
  const tripDives = planAtOnce(chainOf(trip, library));
  expect(linesOf([{trip, tripDives}])).toEqual(
    expect.arrayContaining([
      'Dive 1 of the trip, after 270 min at the surface.',
      'Counts earlier dives of: Morning',
    ]),
  );
});

test('an arrival is stated only where the plan counts it', () => {
  const arrival = {fromElevationM: 100, hours: 2.5};
  const line = 'Arrival: 2027-06-12 06:30, from 100 m.';
  expect(notesOf('15/20', {}, {elevationM: 1800, arrival})).toContain(line);
  expect(notesOf('15/20', {}, {elevationM: 300, arrival})).not.toContain(line);
});

test.each([
  [true, 'Shared team schedule with: Buddy | Unknown diver'],
  [false, 'Buddies: Buddy | Unknown diver'],
])('buddies are named when sharing is %s', (sharedSchedule, line) => {
  const buddies = [kitOf('-9'), kitOf('deleted')];
  expect(notesOf('15/20', {buddies, sharedSchedule})).toContain(line);
});

test('a lead whose profile is gone is still exported', () => {
  expect(linesOf([tripOf([diveOf('15/20')])], [])).toContain(
    'Trip: Reef. Diver: Unknown diver.',
  );
});

test('a dive exported alone still says that it follows another', () => {
  const {trip, tripDives} = tripOf([diveOf('18/25'), diveOf('15/20')]);
  expect(linesOf([{trip, tripDives: [tripDives[1]]}])).toContain(
    'Dive 2 of the trip, after 120 min at the surface.',
  );
});
