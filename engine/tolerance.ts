import type {Inspired} from './breathing';
import {
  COMPARTMENTS,
  HE_A,
  HE_B,
  HE_RATE,
  N2_A,
  N2_B,
  N2_RATE,
} from './coefficients';
import type {Loading} from './tissues';

// Gradient factors in this file are fractions: 0.7, not 70.

/**
 * How far a compartment is from ambient pressure (0) to its M-value (1). It
 * tolerates that pressure at any gradient factor of at least this.
 */
const gradientOf = (i: number, n2: number, he: number, ambientBar: number) => {
  const total = n2 + he;
  let a = N2_A[i];
  let b = N2_B[i];
  if (he > 0) {
    const share = he / total;
    a += (HE_A[i] - a) * share;
    b += (HE_B[i] - b) * share;
  }
  return (total - ambientBar) / (a + ambientBar / b - ambientBar);
};

export const gradients = ({pN2, pHe}: Loading, ambientBar: number): number[] =>
  pN2.map((n2, i) => gradientOf(i, n2, pHe[i], ambientBar));

export const highestGradient = (loading: Loading, ambientBar: number): number =>
  Math.max(...gradients(loading, ambientBar));

export const tolerates = (
  {pN2, pHe}: Loading,
  ambientBar: number,
  gf: number,
): boolean => {
  for (let i = 0; i < COMPARTMENTS; i++) {
    const n2 = pN2[i];
    const he = pHe[i];
    if (n2 + he > ambientBar && gradientOf(i, n2, he, ambientBar) > gf) {
      return false;
    }
  }
  return true;
};

/**
 * The first whole minute of a hold, from `fromMin` on, after which all
 * compartments tolerate `ambientBar`; or `mostMin + 1`. Only the compartment
 * that is in the way is followed minute by minute.
 */
export const minutesUntilTolerated = (
  {pN2, pHe}: Loading,
  {n2Bar, heBar}: Inspired,
  ambientBar: number,
  gf: number,
  fromMin: number,
  mostMin: number,
): number => {
  const {exp} = Math;
  let minutes = fromMin;
  for (let i = 0, cleared = 0; cleared < COMPARTMENTS && minutes <= mostMin; ) {
    const n2 = n2Bar + (pN2[i] - n2Bar) * exp(N2_RATE[i] * -minutes);
    const heGap = pHe[i] - heBar;
    const he = heGap === 0 ? heBar : heBar + heGap * exp(HE_RATE[i] * -minutes);
    if (n2 + he > ambientBar && gradientOf(i, n2, he, ambientBar) > gf) {
      minutes++;
      cleared = 0;
    } else {
      cleared++;
      i = (i + 1) % COMPARTMENTS;
    }
  }
  return minutes;
};
