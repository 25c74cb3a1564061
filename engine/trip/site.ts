import {tripStartMin} from '../../models/clock';
import {arrivalOf, type Trip} from '../../models/trip';
import {surfacePressureBar} from '../pressure';
import {
  type Loading,
  restUntil,
  saturatedWithAir,
  type TissueState,
} from '../tissues';
import {gradients} from '../tolerance';
import type {TripDive} from './trip-dive';

/** After this long out of the water, nothing carries over from another trip. */
export const HISTORY_GAP_MIN = 96 * 60;

/**
 * A diver's dives in other trips, in order, from one `orderMin` to another.
 * With no `afterMin`, those that end less than `HISTORY_GAP_MIN` before.
 */
export type OtherDives = (
  diverId: string,
  afterMin: number | null,
  beforeMin: number,
) => TripDive[];

/** What all the dives of a trip share. */
export interface Site {
  trip: Trip;
  surfaceBar: number;
  /** A diver who has not dived yet, on arriving. */
  rested: TissueState;
  otherDives: OtherDives;
}

export const siteOf = (trip: Trip, otherDives: OtherDives = () => []): Site => {
  const surfaceBar = surfacePressureBar(trip.elevationM);
  const arrival = arrivalOf(trip);
  const rested = arrival
    ? saturatedWithAir(
        surfacePressureBar(arrival.fromElevationM),
        arrival.clockMin,
      )
    : saturatedWithAir(surfaceBar, tripStartMin(trip));
  return {trip, surfaceBar, rested, otherDives};
};

/** A diver who comes from another site rests at the elevation left, until the arrival. */
export const restOnTheWay = (
  tissues: TissueState,
  {trip}: Site,
  untilMin: number,
): TissueState => {
  const arrival = arrivalOf(trip);
  return arrival && arrival.clockMin > tissues.timestampMin
    ? restUntil(
        tissues,
        surfacePressureBar(arrival.fromElevationM),
        Math.min(arrival.clockMin, untilMin),
      )
    : tissues;
};

/**
 * Measures the fullest compartment, from rested (0) to its surface M-value
 * (100). A gradient would not do: it is 0 long before the extra gas is gone.
 */
export const loadingScaleAt = (surfaceBar: number) => {
  const rested = gradients(saturatedWithAir(surfaceBar, 0), surfaceBar);
  return (loading: Loading): number =>
    100 *
    Math.max(
      ...gradients(loading, surfaceBar).map(
        (gradient, i) => (gradient - rested[i]) / (1 - rested[i]),
      ),
    );
};
