import {diveOf, kitOf} from '../../support/planning';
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

test('levels are listed', () => {
  expect(notesOf('24/10 12/20')).toContain('Levels: 24 m 10 min | 12 m 20 min');
});

test('an arrival is stated only where the plan counts it', () => {
  const arrival = {fromElevationM: 100, hours: 2.5};
  const line = "Arrival: from 100 m, 2.5 h before the trip's first dive.";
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
