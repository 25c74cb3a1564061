import type {Surfaced} from '../../engine';
import {roundDown, roundNearest, roundUp} from '../../format/rounding';
import {totalVolumeL} from '../../models/gas';

/** An input as it was given: three decimals hold 60 ft, which is 18.288 m. */
export const asGiven = (value: number): number => roundNearest(value, 3);

export const seconds = (minutes: number): number => roundUp(minutes * 60);

/** The cylinders that are breathed from, the bottom gas first. */
export const cylindersOf = (plan: Surfaced) =>
  plan.cylinders
    .filter(supply => supply.usedL > 0)
    .map(({gas, cylinder, startBar, endBar}) => ({
      gas,
      volumeL: asGiven(totalVolumeL(cylinder)),
      // Two decimals, so that 3000 psi is 3000 psi again after an import.
      startBar: roundDown(startBar, 2),
      endBar: roundDown(endBar),
    }));
