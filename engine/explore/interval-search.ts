import {RANGES} from '../../models/limits';
import {HISTORY_GAP_MIN} from '../trip/site';
import type {Work} from '../work';
import type {Obstacle, Reach} from './goal';

export const LONGEST_MIN = RANGES.intervalMin.max;

interface Trial {
  atMin: number;
  obstacle: Obstacle | null;
  stops?: string;
}

/**
 * A short interval can pass where a longer one fails, so this comes down from the
 * longest, at most to `floor`. Wherever two looks differ in any stop, it looks between.
 */
export function* comeDown(
  attempt: (intervalMin: number) => Trial,
  stride: number,
  floor: Reach,
): Work<Reach> {
  if (floor.minutes === null) {
    return floor;
  }
  let passing = attempt(LONGEST_MIN);
  if (passing.obstacle) {
    return {minutes: null, obstacle: {...passing.obstacle, atMin: LONGEST_MIN}};
  }
  const ahead: Trial[] = [];
  while (passing.atMin > floor.minutes) {
    // Little is left after days of rest, so up there each look halves.
    const share = passing.atMin > HISTORY_GAP_MIN ? 0.5 : stride;
    const next =
      ahead.pop() ??
      attempt(Math.max(floor.minutes, Math.floor(passing.atMin * share)));
    const {atMin, obstacle, stops} = next;
    const gapMin = passing.atMin - atMin;
    if (gapMin > 1 && (obstacle || stops !== passing.stops)) {
      ahead.push(next, attempt(atMin + Math.floor(gapMin / 2)));
    } else if (obstacle) {
      return {minutes: passing.atMin, obstacle: {...obstacle, atMin}};
    } else {
      passing = next;
    }
    yield;
  }
  return floor;
}
