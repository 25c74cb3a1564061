import {DAY_MIN} from '../../models/clock';
import {surfacePressureBar} from '../pressure';
import {restUntil, type TissueState} from '../tissues';
import {tolerates} from '../tolerance';
import {type Flight, flightAfter, kitsUpTo} from './flying';
import {aftermathOf} from './history';
import type {TripDive} from './trip-dive';

/** DAN's guideline for flying is given for 610 m (2,000 ft) and more. */
export const GUIDELINE_CLIMB_M = 600;
/** By then the slowest compartment has had 15 half-times. */
const HORIZON_MIN = 7 * DAY_MIN;

export interface Departure {
  /** From when all tissues stay within GF high at the top; null if no wait does that. */
  modelMin: number | null;
  /** Null for a climb that is too small for it to apply. */
  guideline: Flight | null;
}

/**
 * After oxygen a tissue can gain gas at the surface, so a short wait can pass
 * where a longer one fails. This comes down from the longest.
 */
const waitMin = (passes: (minutes: number) => boolean) => {
  if (!passes(HORIZON_MIN)) {
    return Infinity;
  }
  let minutes = HORIZON_MIN;
  while (minutes > 0 && passes(Math.floor(0.97 * minutes))) {
    minutes = Math.floor(0.97 * minutes);
  }
  while (minutes > 0 && passes(minutes - 1)) {
    minutes--;
  }
  return minutes;
};

/**
 * When everyone on the trip may leave for a higher place after this dive,
 * taking the climb to be instant; null if a dive has no plan.
 */
export const departureAfter = (
  tripDive: TripDive,
  highestM: number,
): Departure | null => {
  const {surfaceBar, trip} = tripDive.site;
  const topBar = surfacePressureBar(highestM);
  const earliestMin = (tissues: TissueState, gfHigh: number) =>
    tissues.timestampMin +
    waitMin(minutes =>
      tolerates(
        restUntil(tissues, surfaceBar, tissues.timestampMin + minutes),
        topBar,
        gfHigh / 100,
      ),
    );
  const modelMin = Math.max(
    ...kitsUpTo(tripDive).flatMap(({diverId, gfHigh}) => {
      const tissues = aftermathOf(tripDive, diverId)?.outcome?.tissues;
      return tissues ? earliestMin(tissues, gfHigh) : [];
    }),
  );
  const flight = flightAfter(tripDive);
  const climbM = Math.round(highestM - trip.elevationM);
  return (
    flight && {
      modelMin: modelMin < Infinity ? modelMin : null,
      guideline: climbM >= GUIDELINE_CLIMB_M ? flight : null,
    }
  );
};
