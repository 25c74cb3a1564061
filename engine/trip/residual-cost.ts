import {hasPlan} from '../results';
import {scheduleDive} from '../schedule';
import {startAfter} from './history';
import type {PlannedDive} from './trip-dive';

export type ResidualCost =
  | {kind: 'longer'; extraMin: number}
  | {kind: 'shorterLimit'; limitMin: number; restedLimitMin: number};

/** What the earlier dives cost, against the same dive on rested tissues. */
export const residualCost = (
  tripDive: PlannedDive,
  member = 0,
): ResidualCost | null => {
  const {dive, site} = tripDive;
  const actual = tripDive.results[member];
  if (
    !hasPlan(actual) ||
    tripDive.starts.every(start => start.intervalMin === null)
  ) {
    return null;
  }
  const starts = dive.team.map(() =>
    startAfter(null, site, tripDive.starts[member].tissues.timestampMin),
  );
  const rested = scheduleDive(dive, site.surfaceBar, starts)[member];
  if (actual.kind === 'noStop' && rested.kind === 'noStop') {
    const limitMin = actual.noStopLimitMin;
    const restedLimitMin = rested.noStopLimitMin;
    return limitMin < restedLimitMin
      ? {kind: 'shorterLimit', limitMin, restedLimitMin}
      : null;
  }
  const extraMin = hasPlan(rested)
    ? actual.tissuesAtSurface.timestampMin -
      rested.tissuesAtSurface.timestampMin
    : 0;
  return extraMin > 0 ? {kind: 'longer', extraMin} : null;
};
