import {afterInterval} from '../../models/dive';
import {RANGES} from '../../models/limits';
import {hasPlan} from '../results';
import {scheduleDive} from '../schedule';
import {followWith} from '../trip/place';
import type {AnyResult, PlannedDive} from '../trip/trip-dive';
import type {Work} from '../work';
import {isWithin} from './longest-bottom-time';

/** Each look is this share of the one before, going down from the longest. */
const STRIDE = 0.94;

interface Trial {
  intervalMin: number;
  passes: boolean;
  stops: string;
}

/**
 * The shortest surface interval from which every longer one also makes the
 * dive no-stop, or keeps it within `runTimeCapMin`; null if none does.
 *
 * A short interval can pass where a longer one fails, so this comes down from
 * the longest. Wherever two looks differ in any stop, it looks between them.
 */
export function* shortestInterval(
  {site, previous, dive}: PlannedDive,
  runTimeCapMin?: number,
): Work<number | null> {
  const attempt = (intervalMin: number): Trial => {
    const {results} = followWith<AnyResult, typeof dive>(
      scheduleDive,
      site,
      previous,
      dive.id,
      {...dive, start: afterInterval(intervalMin)},
    );
    const passes = results.every(result =>
      runTimeCapMin === undefined
        ? result.kind === 'noStop'
        : hasPlan(result) && isWithin(result, runTimeCapMin),
    );
    const stops = results
      .filter(hasPlan)
      .map(plan => plan.stops.map(stop => stop.timeMin))
      .join(';');
    return {intervalMin, passes, stops};
  };

  let passing = attempt(RANGES.intervalMin.max);
  if (!passing.passes) {
    return null;
  }
  const ahead: Trial[] = [];
  while (passing.intervalMin > 0) {
    const next =
      ahead.pop() ?? attempt(Math.floor(passing.intervalMin * STRIDE));
    const gapMin = passing.intervalMin - next.intervalMin;
    if (gapMin > 1 && !(next.passes && next.stops === passing.stops)) {
      ahead.push(next, attempt(next.intervalMin + Math.floor(gapMin / 2)));
    } else if (next.passes) {
      passing = next;
    } else {
      break;
    }
    yield;
  }
  return passing.intervalMin;
}
