import type {Work} from '../engine';
import {isoDate} from '../models/clock';
import type {DiverProfile} from '../models/diver';
import {writeCsv} from './export/csv';
import {entriesByTrip, type Entry, type ExportTrip} from './export/entries';
import {fileName} from './export/file-name';
import {writeUddf} from './export/uddf';

export {isExportable, type ExportTrip} from './export/entries';

const FORMATS = {
  uddf: {write: writeUddf, mimeType: 'application/xml'},
  csv: {write: writeCsv, mimeType: 'text/csv'},
};

export type ExportFormat = keyof typeof FORMATS;

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}

/** The date leads, so that files sort by it and a long name cannot push it out. */
const titleOf = (trips: Entry[][]) => {
  if (trips.length !== 1) {
    const hasDived = trips.flat().some(({profile}) => profile.kind === 'dived');
    return hasDived ? 'Shotline dives' : 'Shotline planned dives';
  }
  const [[{trip, tripDive, startMin}, second]] = trips;
  const diveName =
    tripDive.dive.name.trim() || `${trip.name} dive ${tripDive.index + 1}`;
  return `${isoDate(startMin)} ${second ? trip.name : diveName}`;
};

/** Tells apart the files that a team's divers get. */
const ownerOf = (entries: Entry[], diverId: string | null) =>
  diverId !== null && entries.some(({team}) => team.length > 1)
    ? entries[0].team[0].name
    : '';

/** Writes one diver's dives, or each lead's for null, and pauses after each. */
export function* exportFile(
  format: ExportFormat,
  trips: ExportTrip[],
  divers: DiverProfile[],
  diverId: string | null = null,
): Work<ExportFile> {
  const {write, mimeType} = FORMATS[format];
  const entries = entriesByTrip(trips, divers, diverId);
  const text = yield* write(entries);
  const title = `${titleOf(entries)} ${ownerOf(entries.flat(), diverId)}`;
  return {name: fileName(title, format), mimeType, text};
}
