import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {scheduleDive} from '../../engine';
import {exportText, planned} from './export';
import {readTrips, type ReplayTrip} from './read-trips';
import {replay, tripDivesOf} from './replay';
import {medianTimes, threeFigures} from './timing';

const USAGE =
  'Usage: npm run -s replay -- FILE [--time [--jitless] | --uddf | --csv]';
const ROUNDS = 31;

const timeOf = (each: ReplayTrip) => {
  const [ms] = medianTimes([() => tripDivesOf(each, scheduleDive)], ROUNDS);
  return {id: each.trip.name, medianMs: threeFigures(ms)};
};

/** A trip a line, so that two runs can be compared with `diff`. */
const json = (rows: unknown[]) =>
  `[${rows.map(row => `\n${JSON.stringify(row)}`).join(',')}\n]\n`;

const OUTPUTS = {
  plans: trips => json(trips.map(replay)),
  time: trips => json(trips.map(timeOf)),
  uddf: trips => exportText('uddf', trips.map(planned)),
  csv: trips => exportText('csv', trips.map(planned)),
} satisfies Record<string, (trips: ReplayTrip[]) => string>;

type Output = keyof typeof OUTPUTS;

export const readCommand = (args: string[]) => {
  const flag = {type: 'boolean', default: false} as const;
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {time: flag, jitless: flag, uddf: flag, csv: flag, help: flag},
  });
  const chosen = (['time', 'uddf', 'csv'] as const).filter(key => values[key]);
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

const tripsIn = (file: string) => {
  try {
    // The decoder drops a byte order mark, which JSON.parse would refuse.
    const decoder = new TextDecoder('utf-8', {fatal: true});
    return readTrips(JSON.parse(decoder.decode(readFileSync(file))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error;
    throw new Error(`Cannot replay ${file}\n${reason}`);
  }
};

/** What the script prints for this file. */
export const replayFile = (file: string, output: Output): string =>
  OUTPUTS[output](tripsIn(file));
