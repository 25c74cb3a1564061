import type {Dive} from '../../models/dive';
import {withLevel} from '../../models/levels';
import {scheduleDiver} from '../schedule';
import type {PlannedDive} from '../trip';

/** Whatever time the last level has; 0 if stops are due on arriving there. */
export const lastLevelLimitMin = (
  {site, starts}: PlannedDive,
  dive: Dive,
  member: number,
): number => {
  const {levels, options} = dive;
  const last = levels.length - 1;
  const dropM = levels[last].depthM - (levels[last - 1]?.depthM ?? 0);
  const travelMin =
    Math.abs(dropM) / (dropM > 0 ? options.descentRate : options.ascentRate);
  const shortest = withLevel(dive, last, {timeMin: Math.ceil(travelMin) || 1});
  const schedule = scheduleDiver(shortest, site.surfaceBar, starts, member);
  return schedule.kind === 'noStop' ? schedule.noStopLimitMin : 0;
};

interface PassedLimit {
  depthM: number;
  limitMin: number;
}

/** The no-stop limit of the first level that outlasts its own. */
export const passedLimit = (
  tripDive: PlannedDive,
  member: number,
): PassedLimit | null => {
  const {dive} = tripDive;
  for (const [index, {depthM, timeMin}] of dive.levels.entries()) {
    const soFar = {...dive, levels: dive.levels.slice(0, index + 1)};
    const limitMin = lastLevelLimitMin(tripDive, soFar, member);
    if (limitMin < timeMin) {
      return {depthM, limitMin};
    }
  }
  return null;
};
