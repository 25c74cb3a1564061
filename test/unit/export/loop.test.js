import {OXYGEN} from '../../support/planning';
import {readCsv, readUddf} from './read-back';
import {fileOf, loopDive, tripOf} from './samples';

const trips = [tripOf([loopDive()])];
const [dive] = readUddf(fileOf('uddf', trips)).dives;

test('UDDF has the mode, the diluent and each setpoint in pascals', () => {
  expect(dive.apparatus).toBe('rebreather');
  expect(dive.switches).toEqual([[0, [21, 35]]]);
  expect(Object.keys(dive.waypoints[0]).join()).toBe(
    'depth,divetime,setpo2,switchmix,divemode',
  );
  expect(dive.waypoints.flatMap(point => point.divemode?.type ?? [])).toEqual([
    'closedcircuit',
  ]);
  expect(
    dive.waypoints
      .filter(point => point.setpo2)
      .map(point => [point.depth, point.setpo2['#text']]),
  ).toEqual([
    [0, 70_000],
    [48, 130_000],
    [6, 150_000],
  ]);
});

test('its cylinders are the diluent and the oxygen, since no bailout is breathed', () => {
  expect(dive.tanks).toMatchObject([
    {mix: [21, 35], tankvolume: 0.003},
    {mix: OXYGEN, tankvolume: 0.003},
  ]);
  expect(dive.notes.para).toContain('Bailout gases: Tx 21/35 | EAN50');
});

test('CSV says it within its usual columns', () => {
  expect(readCsv(fileOf('csv', trips))).toMatchObject([
    {
      Gases: 'Tx 21/35 (diluent)',
      'Deco stops': expect.stringMatching(
        /min setpoint 1.3 \| 6 m \d+ min setpoint 1.5/,
      ),
      Notes: expect.stringContaining(
        'Setpoints: 0.7 bar | 1.3 bar at 48 m | 1.5 bar at 6 m',
      ),
    },
  ]);
});
