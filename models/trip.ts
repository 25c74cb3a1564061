import {z} from 'zod';
import {idField, numberIn, requiredName} from './fields';
import {newId} from './ids';
import {LIMITS, RANGES} from './limits';

export const tripSchema = z.object({
  id: idField,
  name: requiredName,
  elevationM: numberIn(RANGES.elevationM),
  startDate: z.iso.date(),
  /** When the first dive starts, in minutes after the site's midnight. */
  startTimeMin: numberIn(RANGES.timeOfDayMin),
  /** Null for divers who are acclimatised. */
  arrival: z
    .object({
      fromElevationM: numberIn(RANGES.elevationM),
      hours: numberIn(RANGES.arrivalHours),
    })
    .nullable(),
  diveIds: z.array(idField).max(LIMITS.divesInTrip),
});

export type Trip = z.infer<typeof tripSchema>;

/** Above this, whether the divers are acclimatised is asked and stated. */
export const ALTITUDE_FROM_M = 300;

/** An arrival counts only where the trip shows it. */
export const arrivalOf = (trip: Trip): Trip['arrival'] =>
  trip.elevationM > ALTITUDE_FROM_M ? trip.arrival : null;

/** A dive's index in its trip. One that is not saved yet goes at the end. */
export const placeIn = ({diveIds}: Trip, diveId: string): number =>
  diveIds.includes(diveId) ? diveIds.indexOf(diveId) : diveIds.length;

export const newTrip = (name: string, startDate: string): Trip => ({
  id: newId(),
  name,
  elevationM: 0,
  startDate,
  startTimeMin: 9 * 60,
  arrival: null,
  diveIds: [],
});
