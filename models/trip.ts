import {z} from 'zod';
import {clockField, idField, listUpTo, numberIn, requiredName} from './fields';
import {newId} from './ids';
import {isInRange, LIMITS, RANGES} from './limits';

export const tripSchema = z.object({
  id: idField,
  name: requiredName,
  elevationM: numberIn(RANGES.elevationM),
  startDate: z.iso.date(),
  /** When its first dive starts, or will once it has one, in minutes after midnight. */
  dayStartMin: numberIn(RANGES.timeOfDayMin),
  /** Null for divers who are acclimatised. */
  arrival: z
    .object({fromElevationM: numberIn(RANGES.elevationM), clockMin: clockField})
    .nullable(),
  /** Of the drive or the lodging after diving; null if the user has given none. */
  highestPointM: numberIn(RANGES.elevationM).nullable(),
  diveIds: listUpTo(idField, LIMITS.divesInTrip),
  /** Trips that the user says are dived instead of this one. Either side may list the other. */
  alternativeIds: z.array(idField),
  /** When it or one of its dives last changed; null if that is not known. */
  changedAt: z.iso.datetime().nullable(),
});

export type Trip = z.infer<typeof tripSchema>;

/** Loading checks only a trip's shape, so its elevations may be outside the limits. */
export const hasValidSite = (trip: Trip): boolean =>
  isInRange(trip.elevationM, RANGES.elevationM) &&
  isInRange(arrivalOf(trip)?.fromElevationM ?? 0, RANGES.elevationM);

/** Above this, whether the divers are acclimatised is asked and stated. */
export const ALTITUDE_FROM_M = 300;

/** An arrival counts only where the trip shows it. */
export const arrivalOf = (trip: Trip): Trip['arrival'] =>
  trip.elevationM > ALTITUDE_FROM_M ? trip.arrival : null;

/** A dive's index in its trip. One that is not saved yet goes at the end. */
export const placeIn = ({diveIds}: Trip, diveId: string): number =>
  diveIds.includes(diveId) ? diveIds.indexOf(diveId) : diveIds.length;

export const isFull = ({diveIds}: Trip): boolean =>
  diveIds.length >= LIMITS.divesInTrip;

export const newTrip = (name: string, startDate: string): Trip => ({
  id: newId(),
  name,
  elevationM: 0,
  startDate,
  dayStartMin: 9 * 60,
  arrival: null,
  highestPointM: null,
  diveIds: [],
  alternativeIds: [],
  changedAt: null,
});
