import type {Work} from '../../engine';
import {roundUp} from '../../format/rounding';
import {isoDateTime} from '../../models/clock';
import {maxDepthMOf} from '../../models/dived';
import {totalBottomMin} from '../../models/levels';
import type {Entry} from './entries';
import {asGiven, seconds, tanksOf} from './figures';
import {notesOf} from './notes';
import {nameOr} from './text';
import {gasesText, stopsText} from './wording';

/** Without it, spreadsheets take UTF-8 for a legacy encoding. */
const BOM = '\ufeff';

/** Subsurface maps columns by these names, and needs this one first. A new one goes last. */
const HEADER =
  'Dive number,Date,Time,Duration (h:mm:ss),Max depth (m),Bottom time (min),' +
  'Run time (min),Gases,Deco stops,Cylinder size (l),Start pressure (bar),' +
  'End pressure (bar),O2 (%),He (%),Location,Diver,Surface interval (min),' +
  'Elevation (m),Surface pressure (bar),Water type,GF low,GF high,Tags,Notes,' +
  'Dive name';

const textCell = (text: string) => {
  const safe = text
    .replace(/\n+/g, ' / ')
    // Subsurface wraps the file in XML, and imports nothing if that breaks.
    .replace(/</g, '＜')
    .replace(/>/g, '＞')
    // A spreadsheet would run it as a formula.
    .replace(/^[=+\-@\t]/, "'$&");
  return `"${safe.replace(/"/g, '""')}"`;
};

const sixtieths = (count: number) =>
  String(Math.floor(count) % 60).padStart(2, '0');

const duration = (total: number) =>
  `${Math.floor(total / 3600)}:${sixtieths(total / 60)}:${sixtieths(total)}`;

const tagsOf = ({profile, tripDive}: Entry) => {
  if (profile.kind === 'dived') {
    return 'dived';
  }
  return tripDive.dive.status === 'draft'
    ? textCell('planned, draft')
    : 'planned';
};

/** `join` leaves a cell empty for what is not known. */
const rowOf = (entry: Entry) => {
  const {trip, tripDive, kit, profile, levels, team} = entry;
  const {dive} = tripDive;
  const [tank] = tanksOf(entry);
  return [
    entry.number,
    ...isoDateTime(entry.startMin).split('T'),
    duration(seconds(profile.totalRunTimeMin)),
    asGiven(maxDepthMOf(profile.segments)),
    levels.length ? asGiven(totalBottomMin(entry)) : null,
    roundUp(profile.totalRunTimeMin),
    textCell(gasesText(entry)),
    textCell(stopsText(entry)),
    tank.volumeL,
    tank.startBar,
    tank.endBar,
    tank.gas.o2Pct,
    tank.gas.hePct,
    textCell(trip.name),
    textCell(team[0].name),
    entry.intervalMin,
    asGiven(trip.elevationM),
    asGiven(tripDive.site.surfaceBar),
    dive.options.waterType,
    kit.gfLow,
    kit.gfHigh,
    tagsOf(entry),
    textCell(notesOf(entry)),
    textCell(nameOr(dive.name, `Dive ${tripDive.index + 1}`)),
  ].join(',');
};

export function* writeCsv(trips: Entry[][]): Work<string> {
  const lines = [HEADER];
  for (const entry of trips.flat()) {
    lines.push(rowOf(entry));
    yield;
  }
  return `${BOM}${lines.join('\r\n')}\r\n`;
}
