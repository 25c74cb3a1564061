import type {Surfaced} from '../../../engine';
import {roundNearest, roundUp} from '../../../format/rounding';
import {isoDateTime} from '../../../models/clock';
import {deepestM} from '../../../models/levels';
import type {Entry} from '../entries';
import {asGiven, cylindersOf, seconds} from '../figures';
import {notesOf} from '../notes';
import type {Definitions} from './definitions';
import {waypointsOf} from './waypoints';
import {element, linkTo} from './xml';

const pascals = (bar: number) => Math.round(bar * 100_000);
const cubicMetres = (litres: number) => roundNearest(litres / 1000, 6);

const averageDepthM = ({segments, totalRunTimeMin}: Surfaced) =>
  segments.reduce(
    (sum, {fromM, toM, durationMin}) => sum + ((fromM + toM) / 2) * durationMin,
    0,
  ) / totalRunTimeMin;

const surfaceInterval = (minutes: number | null) =>
  minutes === null ? {infinity: ''} : {passedtime: seconds(minutes)};

export const diveIdOf = (entry: Entry): string => `dive_${entry.number}`;

/** The schema fixes the order of these keys. */
export const diveXml = (entry: Entry, tripId: string, define: Definitions) => {
  const {trip, tripDive, plan, team} = entry;
  return element('dive', {
    '@_id': diveIdOf(entry),
    informationbeforedive: {
      link: [
        define.site(trip, tripDive.dive.options.waterType),
        ...define.people(team),
      ],
      divenumber: entry.number,
      datetime: isoDateTime(tripDive.startMin),
      surfaceintervalbeforedive: surfaceInterval(
        tripDive.starts[0].intervalMin,
      ),
      altitude: asGiven(trip.elevationM),
      apparatus: 'open-scuba',
      tripmembership: linkTo(tripId),
      surfacepressure: pascals(tripDive.site.surfaceBar),
    },
    tankdata: cylindersOf(plan).map(({gas, volumeL, startBar, endBar}) => ({
      link: define.mix(gas),
      tankvolume: cubicMetres(volumeL),
      tankpressurebegin: pascals(startBar),
      tankpressureend: pascals(endBar),
    })),
    samples: {waypoint: waypointsOf(plan, define)},
    informationafterdive: {
      greatestdepth: asGiven(deepestM(tripDive.dive)),
      // Subsurface reads only the first paragraph.
      notes: {para: notesOf(entry)},
      diveduration: seconds(plan.totalRunTimeMin),
      averagedepth: roundUp(averageDepthM(plan), 1),
    },
  });
};
