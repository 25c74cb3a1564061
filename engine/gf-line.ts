import {pressureAt, type Water} from './pressure';
import type {Loading} from './tissues';
import {tolerates} from './tolerance';

/** The gradient factors, in percent, that one diver keeps to on one ascent. */
export interface GfLine {
  gfLow: number;
  gfHigh: number;
  firstStopM: number | null;
}

/** As a fraction. A line with no first stop is GF high throughout. */
export const gfAt = ({gfLow, gfHigh, firstStopM}: GfLine, depthM: number) =>
  (firstStopM === null
    ? gfHigh
    : gfHigh + (gfLow - gfHigh) * Math.min(1, depthM / firstStopM)) / 100;

export const isUnderLine = (
  loading: Loading,
  line: GfLine,
  water: Water,
  depthM: number,
): boolean =>
  tolerates(loading, pressureAt(water, depthM), gfAt(line, depthM) + 1e-9);
