import type {Dive} from '../../models/dive';
import {deepestM} from '../../models/levels';
import {isInRange, RANGES} from '../../models/limits';

/** The first level at the greatest depth. */
export const deepestLevel = (dive: Dive): number =>
  dive.levels.findIndex(level => level.depthM === deepestM(dive));

/**
 * Deepens every level at the greatest depth, and lengthens the first of them. Null
 * if that is deeper or longer than a dive may be.
 */
export const stretched = (dive: Dive, extraMin: number, extraM: number) => {
  const bottom = dive.levels[deepestLevel(dive)];
  const depthM = bottom.depthM + extraM;
  const timeMin = bottom.timeMin + extraMin;
  const levels = dive.levels.map(level =>
    level.depthM === bottom.depthM
      ? {...level, depthM, timeMin: level === bottom ? timeMin : level.timeMin}
      : level,
  );
  return isInRange(depthM, RANGES.depthM) &&
    isInRange(timeMin, RANGES.bottomTimeMin)
    ? {...dive, levels}
    : null;
};
