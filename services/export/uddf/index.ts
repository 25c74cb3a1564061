import type {Work} from '../../../engine';
import {isoDateTime, wallClockMin} from '../../../models/clock';
import {version} from '../../../package.json';
import type {Entry} from '../entries';
import {seconds} from '../figures';
import {newDefinitions} from './definitions';
import {diveIdOf, diveXml} from './dive';
import {element, enclose, linkTo} from './xml';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
const FORMAT = 'xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.3"';

/** UDDF has no flag for a plan, and Subsurface shows this as the computer. */
const generatorName = (entries: Entry[]) => {
  const dived = entries.filter(({profile}) => profile.kind === 'dived');
  if (dived.length === 0) {
    return 'Shotline (planned dive)';
  }
  return dived.length < entries.length
    ? 'Shotline (planned or dived: see notes)'
    : 'Shotline (as dived)';
};

const generatorXml = (entries: Entry[]) =>
  element('generator', {
    name: generatorName(entries),
    type: 'logbook',
    version,
    datetime: isoDateTime(wallClockMin()),
  });

const tripXml = (id: string, entries: Entry[]) => {
  const [{trip, startMin}] = entries;
  const last = entries[entries.length - 1];
  const endMin = last.startMin + seconds(last.profile.totalRunTimeMin) / 60;
  return element('trip', {
    '@_id': id,
    name: trip.name,
    trippart: {
      name: trip.name,
      dateoftrip: {
        '@_startdate': isoDateTime(startMin),
        '@_enddate': isoDateTime(endMin),
      },
      relateddives: {link: entries.map(diveIdOf).map(linkTo)},
    },
  });
};

/** Each piece becomes text as it is met, which leaves only a join for the end. */
function* writeSections(trips: Entry[][]): Work<string[]> {
  const define = newDefinitions(trips[0][0].team[0]);
  const groups: string[] = [];
  const summaries: string[] = [];
  for (const entries of trips) {
    const number = groups.length + 1;
    const tripId = `trip_${number}`;
    const dives: string[] = [];
    for (const entry of entries) {
      dives.push(diveXml(entry, tripId, define));
      yield;
    }
    groups.push(enclose('repetitiongroup', dives, `id="group_${number}"`));
    summaries.push(tripXml(tripId, entries));
  }
  return [
    ...define.sections(),
    enclose('profiledata', groups),
    enclose('divetrip', summaries),
  ];
}

export function* writeUddf(trips: Entry[][]): Work<string> {
  const sections = trips.length ? yield* writeSections(trips) : [];
  const generator = generatorXml(trips.flat());
  return DECLARATION + enclose('uddf', [generator, ...sections], FORMAT);
}
