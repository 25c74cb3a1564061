import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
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

test.each([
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
