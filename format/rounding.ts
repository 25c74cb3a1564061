/** Far above floating-point noise and far below anything shown. */
const NOISE = 1e-7;

/** For times, gas used, CNS and GF, where showing more is the safe side. */
export const roundUp = (value: number, digits = 0): number =>
  Math.ceil(value * 10 ** digits - NOISE) / 10 ** digits + 0;

/** For MODs, limits and gas available, where showing less is the safe side. */
export const roundDown = (value: number, digits = 0): number =>
  Math.floor(value * 10 ** digits + NOISE) / 10 ** digits + 0;

export const roundNearest = (value: number, digits = 0): number =>
  Math.round(value * 10 ** digits) / 10 ** digits + 0;

/**
 * For inputs: a number typed in this unit comes back whole, and one converted
 * from the other unit system is cut to `digits`.
 */
export const roundAsTyped = (value: number, digits = 0): number => {
  const typed = roundNearest(value, 3);
  const wasTyped = Math.abs(roundNearest(value, 2) - value) < NOISE;
  return wasTyped ? typed : roundNearest(value, digits) || typed;
};
