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

const CEILING_PRECISION_M = 0.05;

/** The shallowest depth tolerated on the line, looking up from `depthM`. */
export const ceilingM = (
  loading: Loading,
  line: GfLine,
  water: Water,
  depthM: number,
): number => {
  if (isUnderLine(loading, line, water, 0)) {
    return 0;
  }
  let forbiddenM = 0;
  let allowedM = depthM;
  while (allowedM - forbiddenM > CEILING_PRECISION_M) {
    const middleM = (forbiddenM + allowedM) / 2;
    if (isUnderLine(loading, line, water, middleM)) {
      allowedM = middleM;
    } else {
      forbiddenM = middleM;
    }
  }
  return allowedM;
};
