import {logRows} from '../../../dev/replay/log';
import {readCsv, readUddf} from './read-back';
import {fileOf, partlyDived} from './samples';

const trip = partlyDived();
const file = fileOf('uddf', [trip]);
const uddf = readUddf(file);
const rows = readCsv(fileOf('csv', [trip]));

test('both formats say which dives were dived, and how that is known', () => {
  expect(rows.map(row => row.Tags)).toEqual([
    'dived',
    'dived',
    'dived',
    'planned',
  ]);
  expect(uddf.generator.name).toBe('Shotline (planned or dived: see notes)');
  expect(uddf.dives.map(dive => dive.notes.para.split('\n')[0])).toEqual([
    'DIVED - as planned.',
    'DIVED - from typed depths and times.',
    "DIVED - from a dive computer's log, simplified.",
    'PLANNED DIVE - not dived.',
  ]);
});

test('a dived dive has its real start, depth and time, and no made-up end pressure', () => {
  expect(rows[1]).toMatchObject({
    Time: '14:00:00',
    'Max depth (m)': '21',
    'Bottom time (min)': '35',
    'Run time (min)': '42',
    'End pressure (bar)': '',
    'Surface interval (min)': String(300 - rows[0]['Run time (min)']),
  });
  expect(uddf.dives[1]).toMatchObject({greatestdepth: 21, diveduration: 2520});
  expect(uddf.dives[1].tanks[0]).not.toHaveProperty('tankpressureend');
});

test('a logged bailout leaves the loop', () => {
  expect(rows[2].Gases).toBe(
    'Tx 21/35 (diluent) | Tx 21/35 (bailout) at 40 m | EAN50 (bailout) at 21 m',
  );
  expect(
    uddf.dives[2].waypoints.flatMap(point => point.divemode?.type ?? []),
  ).toEqual(['closedcircuit', 'opencircuit']);
});

test('read back as a log, the dived ones are dives and the plan is not', () => {
  const read = logRows(Buffer.from(file.text));
  expect(read.map(row => row.problem)).toEqual([
    undefined,
    undefined,
    undefined,
    'planned',
  ]);
  expect(read[0].surfacingGfPct).toBeCloseTo(
    trip.tripDives[0].dived[0].surfacingGfPct,
    0,
  );
  expect(read[2]).toMatchObject({
    loop: true,
    gases: [
      [21, 35],
      [50, 0],
    ],
  });
});
