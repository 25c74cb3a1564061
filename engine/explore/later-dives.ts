import {DAY_MIN} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {hasPlan} from '../results';
import {chainOf, type Trips, tripsReaching} from '../trip/calendar';
import {timesAt} from '../trip/place';
import {HISTORY_GAP_MIN} from '../trip/site';
import type {PlannedDive, TripDive} from '../trip/trip-dive';
import type {Work} from '../work';
import {dangersAdded, stopsGained} from './concerns';
import type {Obstacle, Reach, Solution, SolverOptions} from './goal';

/** By id, the dives up to a time of a trip and of those that share its history. */
function* divesUntil(
  library: Trips,
  tripId: string,
  untilMin: number,
): Work<Map<string, TripDive>> {
  const own = library.trips.find(trip => trip.id === tripId);
  const dives = new Map<string, TripDive>();
  for (const trip of own ? tripsReaching(own, library) : []) {
    const chain = chainOf(trip, library);
    while (chain.nextMin() < untilMin) {
      chain.step();
      yield;
    }
    chain.planned.forEach(each => dives.set(each.id, each));
  }
  return dives;
}

/** All that is worse in a dive than it was. */
const harmsTo = (before: TripDive, after: TripDive): Obstacle[] => {
  if (before.index !== after.index) {
    return [{kind: 'order', member: 0}];
  }
  return after.results.flatMap((result, member): Obstacle | [] => {
    const was = before.results[member];
    const [warning] = dangersAdded(was, result);
    // A blocked dive's dangers were only out of sight.
    if (warning && was.kind !== 'blocked') {
      return {kind: 'warning', warning, member};
    }
    const kind =
      hasPlan(was) && !hasPlan(result)
        ? 'outOfRange'
        : stopsGained(was, result);
    return kind ? {kind, member} : [];
  });
};

const isOnlyStops = ({kind}: Obstacle) =>
  kind === 'stops' || kind === 'noDirectAscent' || kind === 'bailoutStops';

interface Question extends Pick<SolverOptions, 'save'> {
  tripDive: PlannedDive;
  allowsStops: boolean;
  diveWith(minutes: number): Dive;
  /** Less demanding values that also suit this dive, the nearest first. */
  fallbacksMin: number[];
}

/**
 * Takes an answer back as far as it must go to add no danger to any other dive, nor
 * stops unless those are allowed. Dives that keep a clock time stay where they are.
 */
export function* sparingLaterDives(
  reach: Reach,
  {tripDive, save, allowsStops, diveWith, fallbacksMin}: Question,
): Work<Omit<Solution, 'planPassesBeyond'>> {
  const {id, tripId} = tripDive.dive;
  const asItIs = reach.minutes === null ? null : save?.(tripDive.dive);

  function* attempt(minutes: number) {
    const dive = diveWith(minutes);
    const harms: Obstacle[] = [];
    if (save && asItIs) {
      const startMin = Math.max(
        tripDive.startMin,
        timesAt(tripDive, dive).startMin,
      );
      const untilMin = startMin + DAY_MIN + HISTORY_GAP_MIN;
      const before = yield* divesUntil(asItIs, tripId, untilMin);
      const after = yield* divesUntil(save(dive), tripId, untilMin);
      after.forEach(each => {
        const later = each.id === id ? undefined : each;
        const found = harmsTo(before.get(each.id) ?? each, each);
        harms.push(...found.map(harm => ({...harm, later})));
      });
    }
    const harm = harms.find(each => !(allowsStops && isOnlyStops(each)));
    const later = new Set(harms.flatMap(each => each.later ?? []));
    return {
      obstacle: harm && {...harm, atMin: minutes},
      answer: {minutes, dive, laterGainingStops: later.size},
    };
  }

  let {obstacle} = reach;
  const candidates =
    reach.minutes === null ? [] : [reach.minutes, ...fallbacksMin];
  for (const candidate of candidates) {
    let best = yield* attempt(candidate);
    if (best.obstacle) {
      obstacle = best.obstacle;
      continue;
    }
    while (obstacle && Math.abs(obstacle.atMin - best.answer.minutes) > 1) {
      const middle = yield* attempt(
        Math.floor((obstacle.atMin + best.answer.minutes) / 2),
      );
      obstacle = middle.obstacle ?? obstacle;
      best = middle.obstacle ? best : middle;
    }
    return {...best.answer, obstacle};
  }
  return {minutes: null, dive: null, laterGainingStops: 0, obstacle};
}
