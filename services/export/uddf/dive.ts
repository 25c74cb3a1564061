import {roundNearest, roundUp} from '../../../format/rounding';
import {isoDateTime} from '../../../models/clock';
import {maxDepthMOf} from '../../../models/dived';
import type {Entry} from '../entries';
import {asGiven, isOnLoop, seconds, tanksOf} from '../figures';
import {notesOf} from '../notes';
import type {Definitions} from './definitions';
import {waypointsOf} from './waypoints';
import {element, linkTo, pascals} from './xml';

const cubicMetres = (litres: number) => roundNearest(litres / 1000, 6);

const averageDepthM = ({segments, totalRunTimeMin}: Entry['profile']) =>
  segments.reduce(
    (sum, {fromM, toM, durationMin}) => sum + ((fromM + toM) / 2) * durationMin,
    0,
  ) / totalRunTimeMin;

const surfaceInterval = (minutes: number | null) =>
  minutes === null ? {infinity: ''} : {passedtime: seconds(minutes)};

export const diveIdOf = (entry: Entry): string => `dive_${entry.number}`;

/** The schema fixes the order of these keys. */
export const diveXml = (entry: Entry, tripId: string, define: Definitions) => {
  const {trip, tripDive, profile, team} = entry;
  return element('dive', {
    '@_id': diveIdOf(entry),
    informationbeforedive: {
      link: [
        define.site(trip, tripDive.dive.options.waterType),
        ...define.people(team),
      ],
      divenumber: entry.number,
      datetime: isoDateTime(entry.startMin),
      surfaceintervalbeforedive: surfaceInterval(entry.intervalMin),
      altitude: asGiven(trip.elevationM),
      apparatus: isOnLoop(entry) ? 'rebreather' : 'open-scuba',
      tripmembership: linkTo(tripId),
      surfacepressure: pascals(tripDive.site.surfaceBar),
    },
    tankdata: tanksOf(entry).map(({gas, volumeL, startBar, endBar}) => ({
      link: define.mix(gas),
      tankvolume: volumeL && cubicMetres(volumeL),
      // The schema requires it, and readers take 0 as unknown.
      tankpressurebegin: pascals(startBar ?? 0),
      tankpressureend: endBar && pascals(endBar),
    })),
    samples: {waypoint: waypointsOf(profile, define)},
    informationafterdive: {
      greatestdepth: asGiven(maxDepthMOf(profile.segments)),
      // Subsurface reads only the first paragraph.
      notes: {para: notesOf(entry)},
      diveduration: seconds(profile.totalRunTimeMin),
      averagedepth: roundUp(averageDepthM(profile), 1),
    },
  });
};
