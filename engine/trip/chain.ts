import {isValidDive} from '../../models/dive';
import {hasValidSite} from '../../models/trip';
import {planDive} from '../plan-dive';
import type {DecoEngine} from '../results';
import type {Work} from '../work';
import type {Slot} from './itinerary';
import {memoised} from './memoised';
import {followWith, timesAt} from './place';
import type {Site} from './site';
import type {Place, TripDive} from './trip-dive';

/** A trip's dives in order. Each is planned once, when it or a later one is asked for. */
export interface Chain {
  site: Site;
  slots: Slot[];
  /** As far as it has been planned. */
  planned: readonly TripDive[];
  diveAt(index: number): TripDive;
  /** The `orderMin` of the first dive that is not planned yet; Infinity at the end. */
  nextMin(): number;
  /** Plans one more dive: its next, or one of another trip that this waits for. */
  step(): void;
  /** The chain that has a dive to plan before this one's next, if any. */
  waitsFor(): Chain | undefined;
}

const refuse: DecoEngine = ({id, team}) =>
  team.map(({diverId}) => ({
    kind: 'invalid',
    diveId: id,
    diverId,
    warnings: [],
  }));

/** Storage checks only a dive's shape, so it may be outside the limits. */
const planStored = memoised((dive, surfaceBar, starts) =>
  (isValidDive(dive) ? planDive : refuse)(dive, surfaceBar, starts),
);

export const chainFrom = (
  {site, previous}: Place,
  slots: Slot[],
  waitsFor: Chain['waitsFor'] = () => undefined,
  known: TripDive[] = [],
): Chain => {
  const planned = [...known];
  const engine = hasValidSite(site.trip) ? planStored : refuse;
  const last = () => planned.at(-1) ?? previous;
  // A list and not recursion, since a season's trips can all wait for each other.
  const waiting: Chain[] = [];

  const step = () => {
    let due = waiting.pop();
    for (let earlier; (earlier = due ? due.waitsFor() : waitsFor()); ) {
      due && waiting.push(due);
      due = earlier;
    }
    const next = slots.at(planned.length);
    if (due) {
      due.step();
    } else if (next) {
      planned.push(followWith(engine, site, last(), next.id, next.dive));
    }
  };
  const nextMin = () =>
    planned.length < slots.length
      ? timesAt({site, previous: last()}, slots[planned.length].dive).orderMin
      : Infinity;
  const diveAt = (index: number) => {
    while (planned.length <= Math.min(index, slots.length - 1)) {
      step();
    }
    return planned[index];
  };
  return {site, slots, planned, diveAt, nextMin, step, waitsFor};
};

export const planAtOnce = ({slots, diveAt}: Chain): TripDive[] =>
  slots.map((_, index) => diveAt(index));

/** How many of a trip's dives come before the first whose `orderMin` fails a test. */
export const countWhile = (
  tripDives: readonly TripDive[],
  isEarly: (orderMin: number) => boolean,
): number => {
  let count = 0;
  for (let end = tripDives.length; count < end; ) {
    const middle = Math.floor((count + end) / 2);
    if (isEarly(tripDives[middle].orderMin)) {
      count = middle + 1;
    } else {
      end = middle;
    }
  }
  return count;
};

/** Its dives for as long as their `orderMin` passes a test. */
export const planWhile = (
  chain: Chain,
  isEarly: (orderMin: number) => boolean,
): TripDive[] => {
  while (isEarly(chain.nextMin())) {
    chain.step();
  }
  return chain.planned.slice(0, countWhile(chain.planned, isEarly));
};

/** Its first `count` dives, with a pause after each that is planned. */
export function* planGradually(
  chain: Chain,
  count = Infinity,
): Work<TripDive[]> {
  while (chain.planned.length < Math.min(count, chain.slots.length)) {
    chain.step();
    yield;
  }
  return chain.planned.slice(0, count);
}
