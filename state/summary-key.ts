import hash from '@emotion/hash';
import {ENGINE_VERSION, fixedMinOf, type Trips, tripsReaching} from '../engine';
import {DAY_MIN, tripStartMin} from '../models/clock';
import type {Dive} from '../models/dive';
import type {Trip} from '../models/trip';

const RECENT_MIN = 5 * DAY_MIN;

/**
 * Stands for all that a trip's first plan rests on. Recent dives go in whole, since a
 * file or a restore can change them under the same `changedAt`. That stands for the rest.
 */
export const summaryKey = (
  trip: Trip,
  library: Trips,
  dives: Map<string, Dive>,
): string => {
  const startMin = tripStartMin(trip);
  const inputsOf = ({diveIds, ...record}: Trip) => {
    const own = diveIds.flatMap(id => dives.get(id) ?? []);
    let atMin = tripStartMin(record);
    const recent = own.filter(dive => {
      atMin = fixedMinOf(dive) ?? atMin;
      return Math.abs(startMin - atMin) < RECENT_MIN;
    });
    return [record, own.length, recent];
  };
  const inputs = tripsReaching(trip, library).map(each =>
    inputsOf(
      each === trip ? {...trip, diveIds: trip.diveIds.slice(0, 1)} : each,
    ),
  );
  return hash(JSON.stringify([ENGINE_VERSION, inputs]));
};
