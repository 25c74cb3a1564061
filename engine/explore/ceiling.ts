import {COMPARTMENTS, HE_A, HE_B, N2_A, N2_B} from '../coefficients';
import type {GfLine} from '../gf-line';
import type {Water} from '../pressure';
import {endMin, partWay, type Segment} from '../segments';
import type {Loading} from '../tissues';

/** The most inert gas that each compartment tolerates at a pressure, with `gf` as a fraction. */
export const limitsOf = ({pN2, pHe}: Loading, ambientBar: number, gf: number) =>
  pN2.map((n2, i) => {
    const share = pHe[i] / (n2 + pHe[i]) || 0;
    const a = N2_A[i] + (HE_A[i] - N2_A[i]) * share;
    const b = N2_B[i] + (HE_B[i] - N2_B[i]) * share;
    return ambientBar + gf * (a + ambientBar / b - ambientBar);
  });

/**
 * The shallowest depth tolerated on a GF line. Both the GF and the M-value are linear
 * in depth, so each compartment's ceiling is the root of a quadratic.
 */
export const ceilingOf = (
  {pN2, pHe}: Loading,
  {gfLow, gfHigh, firstStopM}: GfLine,
  {surfaceBar, metresPerBar}: Water,
): number => {
  const high = gfHigh / 100;
  const low = firstStopM === null ? high : gfLow / 100;
  const firstStopBar = (firstStopM ?? Infinity) / metresPerBar;
  const slope = (low - high) / firstStopBar;
  let deepestBar = 0;
  for (let i = 0; i < COMPARTMENTS; i++) {
    const total = pN2[i] + pHe[i];
    const share = pHe[i] / total;
    // The M-value's margin over ambient pressure at the surface, and its growth a bar.
    const growth = 1 / (N2_B[i] + (HE_B[i] - N2_B[i]) * share) - 1;
    const margin = N2_A[i] + (HE_A[i] - N2_A[i]) * share + growth * surfaceBar;
    const excess = total - surfaceBar - high * margin;
    if (excess > 1e-9) {
      const linear = 1 + high * growth + slope * margin;
      const root = Math.sqrt(linear * linear + 4 * slope * growth * excess);
      const onSlopeBar = (2 * excess) / (linear + root);
      const bar =
        onSlopeBar > 0 && onSlopeBar <= firstStopBar
          ? onSlopeBar
          : (total - surfaceBar - low * margin) / (1 + low * growth);
      deepestBar = bar > deepestBar ? bar : deepestBar;
    }
  }
  return deepestBar * metresPerBar;
};

const SAMPLES = 32;

/** The ceiling as minutes and metres, at each corner and evenly in between. */
export const ceilingLine = (segments: Segment[], water: Water) => {
  const sliceMin = endMin(segments[segments.length - 1]) / SAMPLES;
  const points: [number, number][] = [[0, 0]];
  let fromM = 0;
  for (const segment of segments) {
    const {startMin, durationMin, after, line} = segment;
    const toM = ceilingOf(after, line, water);
    const slices = fromM || toM ? Math.ceil(durationMin / sliceMin) : 1;
    for (let slice = 1; slice < slices; slice++) {
      const {loading} = partWay(segment, water, slice / slices);
      points.push([
        startMin + (durationMin * slice) / slices,
        ceilingOf(loading, line, water),
      ]);
    }
    points.push([startMin + durationMin, toM]);
    fromM = toM;
  }
  return points;
};
