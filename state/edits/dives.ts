import {dequal} from 'dequal';
import {planAt} from '../../engine/trip';
import {
  type Chain,
  chainOf,
  planAtOnce,
  type Slot,
} from '../../engine/trip/chain';
import {hasDive, opensDay, type TripDive} from '../../engine/trip/trip-dive';
import {DAY_MIN, midnightOf, startingAt} from '../../models/clock';
import {DEFAULT_INTERVAL_MIN, type Dive} from '../../models/dive';
import {newId} from '../../models/ids';
import {byId, upsert} from '../../models/library';
import {RANGES} from '../../models/limits';
import type {Trip} from '../../models/trip';
import type {Edit} from '../library';

const slotOf = (dive: Dive): Slot => ({id: dive.id, dive});

const withInterval = ({id, dive}: Slot, minutes: number): Slot => ({
  id,
  dive:
    dive && dive.surfaceIntervalMin !== minutes
      ? {...dive, surfaceIntervalMin: Math.min(minutes, RANGES.intervalMin.max)}
      : dive,
});

/** Lets `change` rearrange a trip's slots in place, then stores trip and dives. */
const rearranging =
  (
    tripId: string,
    change: (slots: Slot[], chain: Chain) => Partial<Trip> | void,
  ): Edit =>
  ({trips, dives, settings}) => {
    const trip = trips.find(each => each.id === tripId);
    if (!trip) {
      throw new Error('The trip is gone');
    }
    const all = byId(dives);
    const chain = chainOf(trip, all, settings);
    const slots = [...chain.slots];
    const moved = change(slots, chain);
    const diveIds = slots.map(slot => slot.id);
    const kept = new Set(diveIds);
    trip.diveIds.filter(id => !kept.has(id)).forEach(id => all.delete(id));
    slots.forEach(
      ({id, dive}, order) =>
        dive && all.set(id, dive.order === order ? dive : {...dive, order}),
    );
    const next = {...trip, ...moved, diveIds};
    return {
      ...(!dequal(next, trip) && {trips: upsert(trips, [next])}),
      dives: Array.from(all.values()),
    };
  };

/** As `rearranging`, about one dive. Does nothing if a second tap finds it gone. */
const rearrangingAt = (
  tripId: string,
  diveId: string,
  change: (slots: Slot[], index: number, chain: Chain) => Partial<Trip> | void,
) =>
  rearranging(tripId, (slots, chain) => {
    const index = slots.findIndex(slot => slot.id === diveId);
    return index < 0 ? undefined : change(slots, index, chain);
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

/** The copy joins the same day. If the night has room, the next day stays put. */
export const duplicateDive = (dive: Dive): Edit =>
  rearrangingAt(dive.tripId, dive.id, (slots, index, chain) => {
    const tripDive = chain.diveAt(index);
    const surfaceIntervalMin = opensDay(tripDive)
      ? DEFAULT_INTERVAL_MIN
      : dive.surfaceIntervalMin;
    const copy = planAt(
      {site: tripDive.site, previous: tripDive},
      {...dive, id: newId(), surfaceIntervalMin},
    );
    const morning = slots.find(
      (_, i) => i > index && opensDay(chain.diveAt(i)),
    );
    const nightMin =
      (morning?.dive?.surfaceIntervalMin ?? 0) -
      (copy.endMin - tripDive.endMin);
    if (morning && nightMin >= DEFAULT_INTERVAL_MIN) {
      slots[slots.indexOf(morning)] = withInterval(morning, nightMin);
    }
    slots.splice(index + 1, 0, copy);
  });

/** The intervals stay where they are, and the dives move. */
export const moveDive = (tripId: string, diveId: string, to: number): Edit =>
  rearrangingAt(tripId, diveId, (slots, from) => {
    const intervals = slots.map(slot => slot.dive?.surfaceIntervalMin ?? 0);
    slots.splice(to, 0, ...slots.splice(from, 1));
    slots.forEach((slot, index) => {
      slots[index] = withInterval(slot, intervals[index]);
    });
  });

/** The next dive keeps its start time. */
export const deleteDive = (tripId: string, diveId: string): Edit =>
  rearrangingAt(tripId, diveId, (slots, index, chain) => {
    const {previous} = chain.diveAt(index);
    const next = slots[index + 1] ? chain.diveAt(index + 1) : null;
    slots.splice(index, 1);
    if (next) {
      const minutes = previous ? next.startMin - previous.endMin : 0;
      slots[index] = withInterval(next, minutes);
    }
    return next && !previous ? startingAt(next.startMin) : undefined;
  });

export const divesOfDay = (tripDives: TripDive[], midnightMin: number) =>
  tripDives
    .filter(hasDive)
    .filter(tripDive => midnightOf(tripDive.startMin) === midnightMin);

/** Adds days to the end of the trip, with this day's start time and intervals. */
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
      let startMin = midnightOf(last.startMin) + day[0].startMin - midnightMin;
      do {
        startMin += DAY_MIN;
      } while (startMin < last.endMin);
      for (const tripDive of day) {
        const surfaceIntervalMin =
          tripDive === day[0]
            ? startMin - last.endMin
            : tripDive.dive.surfaceIntervalMin;
        const copy = {...tripDive.dive, id: newId(), surfaceIntervalMin};
        last = planAt({site: tripDive.site, previous: last}, copy);
        slots.push(slotOf(copy));
      }
    }
  });
