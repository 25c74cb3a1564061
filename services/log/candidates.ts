import {fixedMinOf, surfacePressureBar, type Trips} from '../../engine';
import {DAY_MIN, tripStartMin} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {maxDepthMOf, runTimeMinOf} from '../../models/dived';
import {byId} from '../../models/library';
import {RANGES} from '../../models/limits';
import type {Trip} from '../../models/trip';
import type {LoggedDive} from './logged-dive';

/** A logged dive on the site's clock, held against what is stored. */
export interface Candidate {
  logged: LoggedDive;
  startMin: number;
  /** The trip that has it already, or the file itself if that has it twice. */
  knownIn: Trip | 'file' | null;
  /** It starts before the file's previous dive has ended. */
  overlaps: boolean;
}

type Likeness = Pick<LoggedDive, 'maxDepthM' | 'runTimeMin'>;

/** Closer than two computers ever agree. */
const isSameLog = (a: Likeness, b: Likeness) =>
  Math.abs(a.maxDepthM - b.maxDepthM) < 0.02 &&
  Math.abs(a.runTimeMin - b.runTimeMin) < 0.05;

/** In order of start. A dive is known by its computer's clock too, whatever it was corrected to. */
export const candidatesOf = (
  dives: LoggedDive[],
  shiftMin: number,
  library: Trips,
): Candidate[] => {
  const known = new Map<number, (Likeness & Pick<Candidate, 'knownIn'>)[]>();
  const at = (clockMin: number) => {
    const list = known.get(clockMin) ?? [];
    known.set(clockMin, list);
    return list;
  };
  const trips = byId(library.trips);
  for (const {tripId, dived} of library.dives) {
    for (const {startMin, loggedStartMin = startMin, steps} of dived) {
      const likeness = {
        maxDepthM: maxDepthMOf(steps),
        runTimeMin: runTimeMinOf(steps),
        knownIn: trips.get(tripId) ?? null,
      };
      at(startMin).push(likeness);
      at(loggedStartMin).push(likeness);
    }
  }

  let surfacedMin = -Infinity;
  return [...dives]
    .sort((a, b) => a.startMin - b.startMin)
    .map(logged => {
      const startMin = logged.startMin + shiftMin;
      const twin =
        at(logged.startMin).find(each => isSameLog(each, logged)) ??
        at(startMin).find(
          each => each.knownIn !== 'file' && isSameLog(each, logged),
        );
      if (twin?.knownIn) {
        return {logged, startMin, knownIn: twin.knownIn, overlaps: false};
      }
      const overlaps = startMin + 1 < surfacedMin;
      surfacedMin = Math.max(surfacedMin, startMin + logged.runTimeMin);
      at(logged.startMin).push({...logged, knownIn: 'file'});
      return {logged, startMin, knownIn: null, overlaps};
    });
};

/** How far a time is outside the days of a trip. */
const gapTo = (trip: Trip, dives: Map<string, Dive>, clockMin: number) => {
  const fromMin = tripStartMin(trip);
  const fixedMins = trip.diveIds
    .flatMap(id => dives.get(id) ?? [])
    .flatMap(dive => fixedMinOf(dive) ?? []);
  const untilMin = Math.max(fromMin, ...fixedMins);
  return Math.max(0, fromMin - clockMin, clockMin - untilMin);
};

/** The trip on which the latest new dive was made, if there is one. */
export const likeliestTrip = (
  candidates: Candidate[],
  {trips, dives}: Trips,
): Trip | undefined => {
  const latest = candidates.findLast(each => !each.knownIn);
  const all = byId(dives);
  const gapsMin = trips.map(trip => gapTo(trip, all, latest?.startMin ?? NaN));
  return trips[gapsMin.indexOf(Math.min(2 * DAY_MIN, ...gapsMin))];
};

const ELEVATION_STEP_M = 50;

/** From the middle one of the logged surface pressures; null if there is none. */
export const loggedElevationM = (candidates: Candidate[]): number | null => {
  const bars = candidates
    .flatMap(({logged}) => logged.surfaceBar ?? [])
    .sort((a, b) => a - b);
  const bar = bars[Math.floor(bars.length / 2)];
  let elevationM = 0;
  while (
    elevationM < RANGES.elevationM.max &&
    surfacePressureBar(elevationM) > bar
  ) {
    elevationM += ELEVATION_STEP_M;
  }
  return bars.length ? elevationM : null;
};
