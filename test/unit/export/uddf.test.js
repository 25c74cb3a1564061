import {PSI_PER_BAR} from '../../../format/units';
import {version} from '../../../package.json';
import {
  AIR,
  cylinder,
  cylinders,
  diveOf,
  EAN50,
  OXYGEN,
} from '../../support/planning';
import {readUddf} from './read-back';
import {deepDive, fileOf, season, tripOf, wreck} from './samples';

const read = (...inputs) => readUddf(fileOf('uddf', ...inputs));
const readDive = dive => read([tripOf([dive])]).dives[0];
const NO_STOP = {kind: 'safety', decodepth: 0, duration: 0};

describe('a file of several trips and divers', () => {
  const uddf = read(season());
  const [, , ...lake] = uddf.dives;

  test('says that it holds plans, and which version wrote it', () => {
    expect(uddf.generator).toEqual({
      name: 'Shotline (planned dive)',
      type: 'logbook',
      version,
      datetime: expect.stringMatching(/^[\d-]{10}T[\d:]{8}$/),
    });
  });

  test("numbers the dives through, and dates them on the site's clock", () => {
    expect(lake.map(dive => [dive.divenumber, dive.datetime])).toEqual([
      [3, '2027-12-31T22:30:00'],
      [4, '2028-01-01T00:57:00'],
      [5, '2028-01-01T03:24:00'],
    ]);
  });

  test('gives each lead their own interval, across a dive that they sat out', () => {
    expect(lake.map(dive => dive.surfaceintervalbeforedive)).toEqual([
      {infinity: ''},
      {passedtime: 120 * 60},
      {passedtime: (120 + 27 + 120) * 60},
    ]);
  });

  test('groups the dives by trip', () => {
    const {id, name, trippart} = uddf.divetrip.trip[1];
    const groups = uddf.profiledata.repetitiongroup;
    expect(groups.map(group => group.dive.length)).toEqual([2, 3]);
    expect(lake.map(dive => dive.tripmembership.ref)).toEqual([id, id, id]);
    expect(name).toBe('Lake');
    expect(trippart).toMatchObject({
      dateoftrip: {
        startdate: '2027-12-31T22:30:00',
        enddate: '2028-01-01T03:45:00',
      },
      relateddives: {link: lake.map(dive => ({ref: dive.id}))},
    });
  });

  test('links each dive first to a site with its elevation and water', () => {
    const siteOf = dive =>
      uddf.divesite.site.find(site => site.id === dive.link[0].ref);
    expect(lake.map(siteOf)).toMatchObject(
      [1000, 1030, 1030].map(density => ({
        name: 'Lake',
        geography: {altitude: 500},
        sitedata: {density},
      })),
    );
    expect(lake[0]).toMatchObject({altitude: 500, surfacepressure: 95461});
  });

  test('belongs to the first lead, and links other divers from their dives', () => {
    const {owner, buddy} = uddf.diver;
    const link = {ref: buddy[0].id};
    const names = [owner, ...buddy].map(each => each.personal.firstname);
    expect(names).toEqual(['Me', 'Buddy']);
    expect(lake.map(dive => dive.link.slice(1))).toEqual([[], [link], [link]]);
  });
});

describe('cylinders', () => {
  test('are in cubic metres and pascals, from their start pressure', () => {
    expect(readDive(wreck()).tanks).toMatchObject([
      {mix: [21, 35], tankvolume: 0.036, tankpressurebegin: 22_000_000},
      {mix: EAN50, tankvolume: 0.0111, tankpressurebegin: 20_000_000},
      {mix: OXYGEN, tankvolume: 0.007, tankpressurebegin: 20_000_000},
    ]);
  });

  test('include each stage and each cylinder of a mix, after the back gas', () => {
    const stage = cylinder(11.1, 200, 120);
    const dive = diveOf('50/30', {
      gases: [
        [21, 35, cylinders(cylinder(24), stage)],
        [...EAN50, cylinders(cylinder(5.7), cylinder(5.7))],
      ],
    });
    const {tanks, notes} = readDive(dive);
    expect(tanks.map(tank => [tank.mix[0], tank.tankvolume])).toEqual([
      [21, 0.024],
      [21, 0.0111],
      [50, 0.0057],
      [50, 0.0057],
    ]);
    expect(notes.para).toContain('Tx 21/35 11.1 L 200 to 120 bar (stage)');
  });

  test('of one mix share its definition', () => {
    const {gasdefinitions} = read([tripOf([deepDive()])]);
    expect(gasdefinitions.mix).toMatchObject([
      {name: 'Tx 10/70', n2: 0.2},
      {name: 'Tx 21/35', n2: 0.44},
      {name: 'EAN50', n2: 0.5},
      {name: 'Oxygen', n2: 0},
    ]);
  });

  test('are left out with their mix when never breathed', () => {
    const uddf = read([tripOf([diveOf('12/20', {gases: [AIR, EAN50]})])]);
    expect(uddf.dives[0].tanks).toMatchObject([{mix: AIR}]);
    expect(uddf.gasdefinitions.mix).toHaveLength(1);
  });

  test('end at zero when the gas runs out', () => {
    expect(readDive(diveOf('50/30')).tanks[0].tankpressureend).toBe(0);
  });
});

describe('the profile', () => {
  test('of a no-stop dive is four corners and no stop', () => {
    expect(readDive(diveOf('15/30'))).toMatchObject({
      greatestdepth: 15,
      diveduration: 1900,
      averagedepth: 14.5,
      switches: [[0, AIR]],
    });
    expect(readDive(diveOf('15/30')).waypoints.slice(1)).toEqual([
      {depth: 15, divetime: 50},
      {depth: 15, divetime: 1800},
      {depth: 0, divetime: 1900},
    ]);
  });

  test('marks a safety stop as one, and clears it at the surface', () => {
    const safetyStop = {depthM: 6, timeMin: 3};
    expect(readDive(diveOf('15/30', {safetyStop})).waypoints.slice(3)).toEqual([
      {
        decostop: {kind: 'safety', decodepth: 6, duration: 180},
        depth: 6,
        divetime: 1860,
      },
      {depth: 6, divetime: 2040},
      {decostop: NO_STOP, depth: 0, divetime: 2080},
    ]);
  });

  test('starts on the travel gas, and leaves oxygen for each break', () => {
    expect(readDive(deepDive()).switches.slice(0, 7)).toEqual([
      [0, [21, 35]],
      [9, [10, 70]],
      [66, [21, 35]],
      [21, EAN50],
      [6, OXYGEN],
      [expect.any(Number), [21, 35]],
      [expect.any(Number), OXYGEN],
    ]);
  });

  test('has every level, and clears a stop on reaching the next', () => {
    const {waypoints, greatestdepth} = readDive(diveOf('30/5 45/25 5/30'));
    const arrival = waypoints.findIndex(point => point.depth === 5);
    const depths = waypoints.slice(0, 5).map(point => point.depth);
    expect(depths).toEqual([0, 30, 30, 45, 45]);
    expect(greatestdepth).toBe(45);
    expect(waypoints[arrival - 2].decostop.kind).toBe('mandatory');
    expect(waypoints[arrival].decostop).toEqual(NO_STOP);
  });
});

test('figures typed in feet and psi convert back to what was typed', () => {
  const gases = [[...AIR, cylinder(11.1, 3000 / PSI_PER_BAR)]];
  const {greatestdepth, tanks} = readDive(diveOf(`${70 * 0.3048}/20`, {gases}));
  expect(greatestdepth).toBe(21.336);
  expect((tanks[0].tankpressurebegin / 1e5) * PSI_PER_BAR).toBeCloseTo(3000, 0);
});

test("elements come in the schema's order", () => {
  const [dive] = read([tripOf([wreck()])]).profiledata.repetitiongroup[0].dive;
  const fullest = dive.samples.waypoint.find(at => at.decostop && at.switchmix);
  expect(Object.keys(dive).join()).toBe(
    'informationbeforedive,tankdata,samples,informationafterdive,id',
  );
  expect(Object.keys(fullest).join()).toBe('decostop,depth,divetime,switchmix');
});
