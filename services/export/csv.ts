import type {Work} from '../../engine';
import {roundUp} from '../../format/rounding';
import {isoDateTime} from '../../models/clock';
import {deepestM, totalBottomMin} from '../../models/levels';
import type {Entry} from './entries';
import {asGiven, cylindersOf, seconds} from './figures';
import {notesOf} from './notes';
import {gasesText, stopsText} from './wording';

/** Without it, spreadsheets take UTF-8 for a legacy encoding. */
const BOM = '\ufeff';

/** Subsurface maps columns by these names, and needs this first and this last. */
const HEADER =
  'Dive number,Date,Time,Duration (h:mm:ss),Max depth (m),Bottom time (min),' +
  'Run time (min),Gases,Deco stops,Cylinder size (l),Start pressure (bar),' +
  'End pressure (bar),O2 (%),He (%),Location,Diver,Surface interval (min),' +
  'Elevation (m),Surface pressure (bar),Water type,GF low,GF high,Tags,Notes';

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

const rowOf = (entry: Entry) => {
  const {trip, tripDive, plan, team} = entry;
  const {dive} = tripDive;
  const [cylinder] = cylindersOf(plan);
  return [
    entry.number,
    ...isoDateTime(tripDive.startMin).split('T'),
    duration(seconds(plan.totalRunTimeMin)),
    asGiven(deepestM(dive)),
    asGiven(totalBottomMin(dive)),
    roundUp(plan.totalRunTimeMin),
    textCell(gasesText(entry)),
    textCell(stopsText(plan)),
    cylinder.volumeL,
    cylinder.startBar,
    cylinder.endBar,
    cylinder.gas.o2Pct,
    cylinder.gas.hePct,
    textCell(trip.name),
    textCell(team[0].name),
    tripDive.starts[0].intervalMin ?? '',
    asGiven(trip.elevationM),
    asGiven(tripDive.site.surfaceBar),
    dive.options.waterType,
    dive.team[0].gfLow,
    dive.team[0].gfHigh,
    dive.status === 'draft' ? textCell('planned, draft') : 'planned',
    textCell(notesOf(entry)),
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
