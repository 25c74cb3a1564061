import {z} from 'zod';
import {fileSchema} from '../../../dev/replay/file-schema';
import {readTrips} from '../../../dev/replay/read-trips';
import {replay} from '../../../dev/replay/replay';
import {diveSchema} from '../../../models/dive';
import {tripWith} from './trips';

const resultOf = (...fields) => replay(readTrips([tripWith(...fields)])[0])[0];
const holdsOf = result => result.stops.map(stop => stop.slice(0, 2));

test('a dive becomes a record that the app would store, with the defaults', () => {
  const [{dives}] = readTrips([tripWith({visibilityM: 5}, {boat: true})]);
  expect(diveSchema.parse(dives[0])).toMatchObject({
    options: {
      ppO2Deco: 1.6,
      descentRate: 18,
      ascentRate: 9,
      switchMin: 1,
      units: 'metric',
    },
    team: [
      {sacBottom: 20, sacDeco: 15, gases: [{o2Pct: 21}], rebreather: null},
    ],
  });
});

test('a third number holds a switch back', () => {
  const {stops} = resultOf({decoGases: [[50, 0, 12]]});
  expect(stops.find(([, , gas]) => gas === 1)[0]).toBe(12);
});

test("a level's minutes include the travel to it", () => {
  const result = resultOf({depthM: 18, bottomTimeMin: 10, levels: [[9, 20]]});
  expect(result).toMatchObject({kind: 'noStop', runTimeMin: 31});
});

test('a team holds the stops that its most careful member needs', () => {
  const careful = {gf: [20, 60], bottomGas: [21, 0]};
  const lead = resultOf({team: [careful]});
  expect(holdsOf(lead)).toEqual(holdsOf(resultOf(careful)));
  expect(lead.team.map(holdsOf)).toEqual([holdsOf(lead)]);
});

test('an arrival lengthens a dive at altitude', () => {
  const arrival = {fromElevationM: 0, hours: 0};
  expect(resultOf({}, {elevationM: 3000, arrival}).runTimeMin).toBeGreaterThan(
    resultOf({}, {elevationM: 3000}).runTimeMin,
  );
});

test.each([
  [{depthM: 151}, 'depthM', 'from 1 up to 150, received 151'],
  [{depthM: '40'}, 'depthM', 'expected number, received string'],
  [{ascentRate: 0}, 'ascentRate', 'above 0 up to 60, received 0'],
  [{ppO2Deco: 16}, 'ppO2Deco', 'from 1 up to 1.6, received 16'],
  [{switchMin: 0.5}, 'switchMin', 'whole number from 0 up to 5, received 0.5'],
  [{gf: [80, 70]}, 'gf', 'GF low is above GF high'],
  [{decoGases: [[50, 60]]}, 'decoGases[0]', 'more than 100 %'],
  [{bottomTimeMin: 2}, 'bottomTimeMin', 'takes 2.23 min'],
  [{levels: [[4, 1]]}, 'levels[0]', 'takes 4 min'],
])('%j is refused at %s', (dive, key, message) => {
  const {error} = fileSchema.safeParse([tripWith(dive)]);
  expect(error.issues).toHaveLength(1);
  expect(error.issues[0].message).toContain(message);
  expect(z.prettifyError(error)).toContain(`at [0].dives[0].${key}`);
});
