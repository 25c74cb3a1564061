import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import backup from '../../fixtures/format-1/backup.json';
import {readCsv, readUddf} from '../export/read-back';
import {tripWith} from './trips';

const ROOT = path.resolve(__dirname, '../../..');
const ONE_TRIP = JSON.stringify([tripWith()]);
const folder = mkdtempSync(path.join(tmpdir(), 'replay-'));

afterAll(() => rmSync(folder, {recursive: true}));

/** Calls npm from outside the project, with a path relative to the caller. */
const run = (content, ...options) => {
  writeFileSync(path.join(folder, 'my trips.json'), content);
  const {status, stdout, stderr} = spawnSync(
    'npm',
    [
      '--prefix',
      ROOT,
      'run',
      '-s',
      'replay',
      '--',
      'my trips.json',
      ...options,
    ],
    {cwd: folder, encoding: 'utf8'},
  );
  return {status, text: stdout, stderr};
};

test('prints all of a long result into a pipe, from a file with a BOM', () => {
  const trips = Array(1000).fill(tripWith());
  const {status, text} = run(`\ufeff${JSON.stringify(trips)}`);
  expect(status).toBe(0);
  expect(JSON.parse(text)).toMatchObject(
    trips.map(() => [{kind: 'deco', firstStopM: 18, runTimeMin: 53.444}]),
  );
});

test('--time --jitless prints a figure for each trip and nothing else', () => {
  expect(JSON.parse(run(ONE_TRIP, '--time', '--jitless').text)).toEqual([
    {id: 'wreck', medianMs: expect.any(Number)},
  ]);
});

test('--uddf and --csv print the export', () => {
  expect(readUddf(run(ONE_TRIP, '--uddf')).dives).toMatchObject([
    {greatestdepth: 40, diveduration: 3207},
  ]);
  expect(readCsv(run(ONE_TRIP, '--csv'))).toMatchObject([
    {Location: 'wreck', Diver: 'Me', 'Run time (min)': '54'},
  ]);
});

test('a format 1 backup is planned with its times, warnings and gauges', () => {
  const [reef, lake] = JSON.parse(run(JSON.stringify(backup)).text);
  expect(reef[0]).toMatchObject({
    kind: 'deco',
    start: '2027-06-12T09:00',
    flyFrom: expect.stringMatching(/^2027-06-14T1/),
    dangers: expect.arrayContaining(['gasShort']),
    cylinders: [{endBar: 0}, {minimumBar: null, turnBar: null}, {}],
    team: [{start: '2027-06-12T09:00'}],
  });
  expect(lake).toMatchObject([{start: '2027-08-07T10:30'}]);
});

test('--blend prints the pressures to reach', () => {
  const blend = {
    startBar: 0,
    startMix: [21, 0],
    bar: 232,
    mix: [18, 45],
    topUp: [21, 0],
  };
  expect(JSON.parse(run(JSON.stringify([blend]), '--blend').text)).toEqual([
    {
      heliumToBar: expect.closeTo(96.8, 0),
      oxygenToBar: expect.closeTo(116.6, 0),
      drainToBar: null,
    },
  ]);
});

test.each([
  ['a log that is none', ONE_TRIP, ['--log'], /neither a FIT file nor UDDF/],
  ['broken JSON', '[{', [], /my trips\.json\nSyntaxError/],
  [
    'a bad value, also under --jitless',
    JSON.stringify([tripWith({depthM: 0})]),
    ['--time', '--jitless'],
    /dives\[0]\.depthM/,
  ],
  ['two formats', ONE_TRIP, ['--csv', '--uddf'], /^Usage/],
])('fails on %s', (_, content, options, message) => {
  expect(run(content, ...options)).toEqual({
    status: 1,
    text: '',
    stderr: expect.stringMatching(message),
  });
});
