import {AIR, diveOf, EAN50} from '../../support/planning';
import {readCsv} from './read-back';
import {deepDive, fileOf, season, tripOf, wreck} from './samples';

const rowOf = dive => readCsv(fileOf('csv', [tripOf([dive])]))[0];

test('starts with a BOM and the header that Subsurface maps by itself', () => {
  expect(fileOf('csv', []).text).toBe(
    '\ufeffDive number,Date,Time,Duration (h:mm:ss),Max depth (m),Bottom time (min),Run time (min),Gases,Deco stops,Cylinder size (l),Start pressure (bar),End pressure (bar),O2 (%),He (%),Location,Diver,Surface interval (min),Elevation (m),Surface pressure (bar),Water type,GF low,GF high,Tags,Notes,Dive name\r\n',
  );
});

test('a row has the depth, times, gases and stops', () => {
  expect(rowOf(diveOf('40/20', {status: 'planned'}))).toMatchObject({
    'Duration (h:mm:ss)': '0:53:27',
    'Max depth (m)': '40',
    'Bottom time (min)': '20',
    'Run time (min)': '54',
    Gases: 'Air',
    'Deco stops':
      '18 m 1 min Air | 15 m 1 min Air | 12 m 1 min Air | 9 m 4 min Air | 6 m 6 min Air | 3 m 16 min Air',
    'GF low': '30',
    'GF high': '70',
    Tags: 'planned',
  });
});

test('several trips and divers give a row for each dive', () => {
  const columns = [
    'Dive number',
    'Location',
    'Diver',
    'Date',
    'Surface interval (min)',
    'Elevation (m)',
    'Surface pressure (bar)',
    'Water type',
  ];
  const rows = readCsv(fileOf('csv', season()));
  expect(rows.map(row => columns.map(name => row[name]).join())).toEqual([
    '1,Reef,Me,2027-06-12,,0,1.013,salt',
    '2,Reef,Me,2027-06-12,180,0,1.013,salt',
    '3,Lake,Me,2027-12-31,,500,0.955,fresh',
    '4,Lake,Buddy,2028-01-01,120,500,0.955,salt',
    '5,Lake,Me,2028-01-01,267,500,0.955,salt',
  ]);
});

test('the one cylinder is that of the bottom gas', () => {
  expect(rowOf(wreck())).toMatchObject({
    Gases: 'Tx 21/35 | EAN50 at 21 m | Oxygen at 6 m',
    'Cylinder size (l)': '36',
    'Start pressure (bar)': '220',
    'O2 (%)': '21',
    'He (%)': '35',
  });
});

test('a travel gas is among the gases, and oxygen breaks among the stops', () => {
  expect(rowOf(deepDive())).toMatchObject({
    Gases:
      'Tx 21/35 (travel gas) | Tx 10/70 at 9 m | Tx 21/35 at 66 m | EAN50 at 21 m | Oxygen at 6 m',
    'Deco stops': expect.stringContaining('6 min Tx 21/35 (oxygen break) | '),
    'O2 (%)': '10',
  });
});

test('a no-stop dive lists no unused gas, and at most a safety stop', () => {
  const safetyStop = {depthM: 5, timeMin: 3};
  expect(rowOf(diveOf('15/30', {gases: [AIR, EAN50]}))).toMatchObject({
    Gases: 'Air',
    'Deco stops': 'none',
  });
  expect(rowOf(diveOf('15/30', {safetyStop}))['Deco stops']).toBe(
    '5 m 3 min Air (safety stop)',
  );
});

test('levels give their deepest depth and their total time, without noise', () => {
  expect(rowOf(diveOf(`12/10.1 ${70 * 0.3048}/5.2`))).toMatchObject({
    'Max depth (m)': '21.336',
    'Bottom time (min)': '15.3',
  });
});

test("the last column is the dive's name, as the app shows it", () => {
  expect(Object.entries(rowOf(wreck({name: '=Bow, "stern"'}))).at(-1)).toEqual([
    'Dive name',
    '\'=Bow, "stern"',
  ]);
  expect(rowOf(wreck())['Dive name']).toBe('Dive 1');
});

test('a draft is tagged', () => {
  expect(rowOf(wreck({status: 'draft'})).Tags).toBe('planned, draft');
});
