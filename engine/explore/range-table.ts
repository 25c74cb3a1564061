import type {Dive} from '../../models/dive';
import {deepestM} from '../../models/levels';
import {isInRange, RANGES} from '../../models/limits';
import {profileProblems} from '../../models/rules';
import {planAt} from '../trip/place';
import type {PlannedDive} from '../trip/trip-dive';
import type {Work} from '../work';
import {deepestLevel, stretched} from './stretch';

export interface RangeSteps {
  depthStepM: number;
  timeStepMin: number;
}

export interface RangeTable {
  timesMin: number[];
  /** A cell is null where the time does not cover the way to that depth. */
  rows: {depthM: number; cells: (PlannedDive | null)[]}[];
}

const OFFSETS = [-2, -1, 0, 1, 2];

/** The steps of the dive's own what-ifs. */
export const defaultSteps = ({options}: Dive): RangeSteps => ({
  depthStepM: options.whatIfDepthM,
  timeStepMin: options.whatIfMin,
});

/** Depths against bottom times, two steps to each side of the plan, which is one of its cells. */
export function* rangeTable(
  tripDive: PlannedDive,
  {depthStepM, timeStepMin} = defaultSteps(tripDive.dive),
): Work<RangeTable> {
  const {dive} = tripDive;
  const {depthM, timeMin} = dive.levels[deepestLevel(dive)];
  const extrasMin = OFFSETS.map(steps => steps * timeStepMin).filter(extraMin =>
    isInRange(timeMin + extraMin, RANGES.bottomTimeMin),
  );
  // A row is read by the greatest depth reached, so none lies above another level.
  const extrasM = OFFSETS.map(steps => steps * depthStepM).filter(extraM => {
    const moved = stretched(dive, 0, extraM);
    return moved && deepestM(moved) === depthM + extraM;
  });

  const rows: RangeTable['rows'] = [];
  for (const extraM of extrasM) {
    const cells = [];
    for (const extraMin of extrasMin) {
      const varied = stretched(dive, extraMin, extraM);
      if (!varied || profileProblems(varied).length) {
        cells.push(null);
      } else {
        cells.push(extraM || extraMin ? planAt(tripDive, varied) : tripDive);
      }
      yield;
    }
    rows.push({depthM: depthM + extraM, cells});
  }
  return {timesMin: extrasMin.map(extra => timeMin + extra), rows};
}
