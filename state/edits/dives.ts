import {dequal} from 'dequal';
import {
  type Chain,
  chainOf,
  hasDive,
  planAt,
  planAtOnce,
  type Slot,
  type TripDive,
} from '../../engine';
import {DAY_MIN, midnightOf} from '../../models/clock';
import {
  afterInterval,
  atClock,
  type Dive,
  type DiveStart,
} from '../../models/dive';
import {newId} from '../../models/ids';
import {byId, upsert} from '../../models/library';
import type {Edit} from '../library';

const slotOf = (dive: Dive): Slot => ({id: dive.id, dive});

const withStart = ({id, dive}: Slot, start: DiveStart): Slot => ({
  id,
  dive: dive && dive.start !== start ? {...dive, start} : dive,
});

/** Lets `change` rearrange a trip's slots in place, then stores trip and dives. */
const rearranging =
  (tripId: string, change: (slots: Slot[], chain: Chain) => void): Edit =>
  ({trips, dives}) => {
    const trip = trips.find(each => each.id === tripId);
    if (!trip) {
      throw new Error('The trip is gone');
    }
    const chain = chainOf(trip, {trips, dives});
    const slots = [...chain.slots];
    change(slots, chain);
    const diveIds = slots.map(slot => slot.id);
    const all = byId(dives);
    trip.diveIds.forEach(id => all.delete(id));
    slots.forEach(({id, dive}) => dive && all.set(id, dive));
    return {
      ...(!dequal(diveIds, trip.diveIds) && {
        trips: upsert(trips, [{...trip, diveIds}]),
      }),
      dives: Array.from(all.values()),
    };
  };

/** As `rearranging`, about one dive. Does nothing if a second tap finds it gone. */
const rearrangingAt = (
  tripId: string,
  diveId: string,
  change: (slots: Slot[], index: number, chain: Chain) => void,
) =>
  rearranging(tripId, (slots, chain) => {
    const index = slots.findIndex(slot => slot.id === diveId);
    if (index >= 0) {
      change(slots, index, chain);
    }
  });

export const saveDive = (dive: Dive): Edit =>
  rearranging(dive.tripId, slots => {
    const index = slots.findIndex(slot => slot.id === dive.id);
    slots[index < 0 ? slots.length : index] = slotOf(dive);
  });

/** For dives that keep their places. */
export const saveDives =
  (changed: Dive[]): Edit =>
  ({dives}) => ({dives: upsert(dives, changed)});

/** The copy follows its original on the same day. */
export const duplicateDive = (dive: Dive): Edit =>
  rearrangingAt(dive.tripId, dive.id, (slots, index) => {
    const start = dive.start.kind === 'clock' ? afterInterval() : dive.start;
    slots.splice(index + 1, 0, slotOf({...dive, id: newId(), start}));
  });

/** The starts stay where they are, and the dives move. */
export const moveDive = (tripId: string, diveId: string, to: number): Edit =>
  rearrangingAt(tripId, diveId, (slots, from) => {
    const starts = slots.map(slot => slot.dive?.start ?? afterInterval(0));
    slots.splice(to, 0, ...slots.splice(from, 1));
    slots.forEach((slot, index) => {
      slots[index] = withStart(slot, starts[index]);
    });
  });

/** The next dive keeps its start time. */
export const deleteDive = (tripId: string, diveId: string): Edit =>
  rearrangingAt(tripId, diveId, (slots, index, chain) => {
    slots.splice(index, 1);
    if (slots[index]) {
      slots[index] = withStart(
        slots[index],
        atClock(chain.diveAt(index + 1).startMin),
      );
    }
  });

export const divesOfDay = (tripDives: TripDive[], midnightMin: number) =>
  tripDives
    .filter(hasDive)
    .filter(each => midnightOf(each.startMin) === midnightMin);

/** Adds days to the end of the trip, with this day's start times and intervals. */
export const repeatDay = (
  tripId: string,
  midnightMin: number,
  times: number,
): Edit =>
  rearranging(tripId, (slots, chain) => {
    const tripDives = planAtOnce(chain);
    const day = divesOfDay(tripDives, midnightMin);
    let last = tripDives[tripDives.length - 1];
    for (let count = 0; count < times; count++) {
      let laterMin = midnightOf(last.startMin) - midnightMin;
      do {
        laterMin += DAY_MIN;
      } while (day[0].startMin + laterMin < last.endMin);
      for (const {dive, site, startMin} of day) {
        const start =
          dive === day[0].dive || dive.start.kind === 'clock'
            ? atClock(startMin + laterMin)
            : dive.start;
        const copy = {...dive, id: newId(), start};
        last = planAt({site, previous: last}, copy);
        slots.push(slotOf(copy));
      }
    }
  });
