import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {scheduleDive} from '../../engine';
import {parseBackup} from '../../services/backup-service';
import type {ExportFormat} from '../../services/export-service';
import {backupRows, plannedTrips} from './backup';
import {blendRows} from './blend';
import {exportText, planned} from './export';
import {logRows} from './log';
import {readTrips, type ReplayTrip} from './read-trips';
import {replay, tripDivesOf} from './replay';
import {medianTimes, threeFigures} from './timing';

const USAGE =
  'Usage: npm run -s replay -- FILE [--time [--jitless] | --uddf | --csv | --blend | --log]';
const ROUNDS = 31;

const timeOf = (each: ReplayTrip) => {
  const [ms] = medianTimes([() => tripDivesOf(each, scheduleDive)], ROUNDS);
  return {id: each.trip.name, medianMs: threeFigures(ms)};
};

/** A trip a line, so that two runs can be compared with `diff`. */
const json = (rows: unknown[]) =>
  `[${rows.map(row => `\n${JSON.stringify(row)}`).join(',')}\n]\n`;

/** Drops a byte order mark, which JSON.parse would refuse. */
const textOf = (bytes: Uint8Array) =>
  new TextDecoder('utf-8', {fatal: true}).decode(bytes);

/** Trips come as an array, and a backup as an object. */
const backupIn = (bytes: Uint8Array) =>
  /^\s*\{/.test(textOf(bytes)) ? parseBackup(textOf(bytes)).library : null;

const tripsIn = (bytes: Uint8Array) => readTrips(JSON.parse(textOf(bytes)));

const exportAs = (format: ExportFormat) => (bytes: Uint8Array) => {
  const backup = backupIn(bytes);
  return backup
    ? exportText(format, plannedTrips(backup), backup.divers)
    : exportText(format, tripsIn(bytes).map(planned));
};

const OUTPUTS = {
  plans: bytes => {
    const backup = backupIn(bytes);
    return json(backup ? backupRows(backup) : tripsIn(bytes).map(replay));
  },
  time: bytes => json(tripsIn(bytes).map(timeOf)),
  uddf: exportAs('uddf'),
  csv: exportAs('csv'),
  blend: bytes => json(blendRows(JSON.parse(textOf(bytes)))),
  log: bytes => json(logRows(bytes)),
} satisfies Record<string, (bytes: Uint8Array) => string>;

type Output = keyof typeof OUTPUTS;

export const readCommand = (args: string[]) => {
  const flag = {type: 'boolean', default: false} as const;
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      time: flag,
      jitless: flag,
      uddf: flag,
      csv: flag,
      blend: flag,
      log: flag,
      help: flag,
    },
  });
  const chosen = (['time', 'uddf', 'csv', 'blend', 'log'] as const).filter(
    key => values[key],
  );
  const isMisused =
    positionals.length !== 1 ||
    chosen.length > 1 ||
    (values.jitless && !values.time);
  if (values.help || isMisused) {
    throw new Error(USAGE);
  }
  const output: Output = chosen[0] ?? 'plans';
  return {file: positionals[0], output, jitless: values.jitless};
};

/** What the script prints for this file. */
export const replayFile = (file: string, output: Output): string => {
  try {
    return OUTPUTS[output](readFileSync(file));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error;
    throw new Error(`Cannot replay ${file}\n${reason}`);
  }
};
