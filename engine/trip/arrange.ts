import {dequal} from 'dequal';
import {DAY_MIN, midnightOf} from '../../models/clock';
import {
  afterInterval,
  atClock,
  type Dive,
  type DiveStart,
} from '../../models/dive';
import {divedStartMin} from '../../models/dived';
import {byId} from '../../models/library';
import {type Chain, countWhile, planAtOnce} from './chain';
import {type Slot, slotOf} from './itinerary';
import {opensDay, type TripDive} from './trip-dive';

/** Where a new dive goes that has an interval: after a day's dives, after one dive, or else last. */
export interface Position {
  /** The day's midnight. */
  dayMin?: number;
  afterDiveId?: string;
}

export const withStart = ({id, dive}: Slot, start: DiveStart): Slot => ({
  id,
  dive: dive && !dequal(dive.start, start) ? {...dive, start} : dive,
});

/** The time that a dive keeps whatever happens before it; null if it follows by an interval. */
export const fixedMinOf = (dive: Dive): number | null =>
  divedStartMin(dive) ??
  (dive.start.kind === 'clock' && !Number.isNaN(dive.start.clockMin)
    ? dive.start.clockMin
    : null);

const follows = (slot?: Slot) => slot?.dive && fixedMinOf(slot.dive) === null;

const countUpTo = (tripDives: TripDive[], clockMin: number) =>
  countWhile(tripDives, orderMin => orderMin <= clockMin);

/** A trip's dives without one of them. The next keeps its time. */
export const slotsWithout = (chain: Chain, index: number): Slot[] => {
  const slots = chain.slots.filter((_, i) => i !== index);
  if (follows(slots[index])) {
    const {previous} = chain.diveAt(index);
    const next = chain.diveAt(index + 1);
    slots[index] = withStart(
      next,
      !previous ||
        opensDay({...next, previous}) ||
        next.startMin < previous.endMin
        ? atClock(next.startMin)
        : afterInterval(Math.round(next.startMin - previous.endMin)),
    );
  }
  return slots;
};

export const indexFor = (chain: Chain, {dayMin, afterDiveId}: Position) =>
  chain.slots.findIndex(slot => slot.id === afterDiveId) + 1 ||
  (dayMin === undefined
    ? chain.slots.length
    : countUpTo(planAtOnce(chain), dayMin + DAY_MIN - 1));

/** Within its day and its turn, a dive takes those that follow it along. */
const staysAt = (chain: Chain, index: number, clockMin: number) => {
  const {previous, startMin} = chain.diveAt(index);
  const [nextMin = Infinity] = chain.slots
    .slice(index + 1)
    .flatMap(({dive}) => (dive && fixedMinOf(dive)) ?? []);
  return (
    clockMin === startMin ||
    (midnightOf(clockMin) === midnightOf(startMin) &&
      clockMin >= (previous?.orderMin ?? -Infinity) &&
      clockMin <= nextMin)
  );
};

/** A trip's dives with a new or changed one, which goes where its time puts it. */
export const slotsWith = (
  chain: Chain,
  dive: Dive,
  position: Position = {},
): Slot[] => {
  const saved = chain.slots.findIndex(slot => slot.id === dive.id);
  const fixedMin = fixedMinOf(dive);
  if (saved >= 0 && (fixedMin === null || staysAt(chain, saved, fixedMin))) {
    return chain.slots.map((slot, i) => (i === saved ? slotOf(dive) : slot));
  }
  const slots = saved >= 0 ? slotsWithout(chain, saved) : [...chain.slots];
  if (fixedMin === null) {
    slots.splice(indexFor(chain, position), 0, slotOf(dive));
    return slots;
  }
  const others = planAtOnce(chain).filter(each => each.id !== dive.id);
  const index = countUpTo(others, fixedMin);
  if (follows(slots[index])) {
    slots[index] = withStart(slots[index], atClock(others[index].startMin));
  }
  slots.splice(index, 0, slotOf(dive));
  return slots;
};

/** The same for many dives at once. One that gets another before it keeps its time. */
export const slotsWithAll = (chain: Chain, dives: Dive[]): Slot[] => {
  const given = byId(dives);
  const saved = byId(planAtOnce(chain));
  let atMin = -Infinity;
  return [...new Set([...saved.keys(), ...given.keys()])]
    .map(id => {
      const was = saved.get(id);
      const dive = given.get(id) ?? was?.dive ?? null;
      atMin =
        (dive && fixedMinOf(dive)) ?? Math.max(atMin, was?.startMin ?? atMin);
      return {slot: {id, dive}, was, atMin};
    })
    .sort((a, b) => a.atMin - b.atMin || 0)
    .map(({slot, was}, index, all) =>
      was && follows(slot) && was.previous?.id !== all[index - 1]?.slot.id
        ? withStart(slot, atClock(was.startMin))
        : slot,
    );
};
