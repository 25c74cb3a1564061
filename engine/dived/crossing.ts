import type {DiveOptions} from '../../models/dive-options';
import {gfAt, type GfLine} from '../gf-line';
import {pressureAt, type Water} from '../pressure';
import {breathe, type Segment} from '../segments';
import {stopDepthM} from '../stop-grid';
import {highestGradient, tolerates} from '../tolerance';

/** In points of GF. A plan may end exactly on its line. */
export const GF_NOISE = 1e-4;

/** Where a diver was furthest over their GF line. */
export interface Crossing {
  depthM: number;
  gfPct: number;
  limitPct: number;
}

/** The planner's no-stop test, failed at the end of this segment. */
export const owesStops = (
  segment: Segment,
  {ascentRate}: DiveOptions,
  water: Water,
): boolean => {
  const {after, toM, line} = segment;
  const surfaced = breathe(after, segment, water, toM, 0, toM / ascentRate);
  return !tolerates(surfaced, water.surfaceBar, (line.gfHigh + GF_NOISE) / 100);
};

/**
 * Holds a profile to the diver's gradient factors. While stops are owed, the line
 * starts at the deepest stop that GF low has asked for; otherwise it is GF high.
 */
export const checkAgainstLine = (
  segments: Segment[],
  options: DiveOptions,
  water: Water,
) => {
  const noStopLine = segments[0].line;
  // What was dived is followed even with GFs outside the limits, and under 0 no stop would do.
  const gfLow = Math.max(0, noStopLine.gfLow) / 100;
  const stopBar = (count: number) =>
    pressureAt(water, stopDepthM(options.units, count));
  let line: GfLine = noStopLine;
  let stepsDown = 1;
  let isOwing = false;
  let peakGfPct = -Infinity;
  let crossing: Crossing | null = null;
  let worstOver = GF_NOISE;

  for (const segment of segments) {
    const {after, toM: depthM} = segment;
    if (depthM < segment.fromM) {
      const gfPct = highestGradient(after, pressureAt(water, depthM)) * 100;
      const limitPct = gfAt(isOwing ? line : noStopLine, depthM) * 100;
      peakGfPct = Math.max(peakGfPct, gfPct);
      if (gfPct - limitPct > worstOver) {
        worstOver = gfPct - limitPct;
        crossing = {depthM, gfPct, limitPct};
      }
    }
    isOwing = owesStops(segment, options, water);
    if (isOwing) {
      while (!tolerates(after, stopBar(stepsDown), gfLow)) {
        stepsDown++;
      }
      line = {...line, firstStopM: stopDepthM(options.units, stepsDown)};
    }
  }
  return {line, crossing, peakGfPct};
};
