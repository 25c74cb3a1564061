import type {Inspired} from './breathing';
import {
  COMPARTMENTS,
  HE_A,
  HE_B,
  HELIUM,
  N2_A,
  N2_B,
  NITROGEN,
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

/** Up to this, any compartment will do: the slowest, on nitrogen, is the least tolerant. */
const harmlessBar = (ambientBar: number, gf: number) =>
  ambientBar +
  gf *
    (N2_A[COMPARTMENTS - 1] + ambientBar / N2_B[COMPARTMENTS - 1] - ambientBar);

export const tolerates = (
  {pN2, pHe}: Loading,
  ambientBar: number,
  gf: number,
): boolean => {
  const harmless = harmlessBar(ambientBar, gf);
  for (let i = 0; i < COMPARTMENTS; i++) {
    const n2 = pN2[i];
    const he = pHe[i];
    if (n2 + he > harmless && gradientOf(i, n2, he, ambientBar) > gf) {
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
  const harmless = harmlessBar(ambientBar, gf);
  let minutes = fromMin;
  let n2Left = NITROGEN.leftAfter(minutes);
  let heLeft = HELIUM.leftAfter(minutes);
  for (let i = 0, cleared = 0; cleared < COMPARTMENTS && minutes <= mostMin; ) {
    const n2 = n2Bar + (pN2[i] - n2Bar) * n2Left[i];
    const he = heBar + (pHe[i] - heBar) * heLeft[i];
    if (n2 + he > harmless && gradientOf(i, n2, he, ambientBar) > gf) {
      minutes++;
      n2Left = NITROGEN.leftAfter(minutes);
      heLeft = HELIUM.leftAfter(minutes);
      cleared = 0;
    } else {
      cleared++;
      i = (i + 1) % COMPARTMENTS;
    }
  }
  return minutes;
};
