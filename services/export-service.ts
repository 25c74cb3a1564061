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
    return 'Shotline planned dives';
  }
  const [[{trip, tripDive}, second]] = trips;
  const diveName =
    tripDive.dive.name.trim() || `${trip.name} dive ${tripDive.index + 1}`;
  return `${isoDate(tripDive.startMin)} ${second ? trip.name : diveName}`;
};

/** Writes the lead diver's plans, and pauses after each dive that it writes. */
export function* exportFile(
  format: ExportFormat,
  trips: ExportTrip[],
  divers: DiverProfile[],
): Work<ExportFile> {
  const {write, mimeType} = FORMATS[format];
  const entries = entriesByTrip(trips, divers);
  const text = yield* write(entries);
  return {name: fileName(titleOf(entries), format), mimeType, text};
}
