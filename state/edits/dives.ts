import {
  alternativesOf,
  type Chain,
  chainOf,
  hasDive,
  planAt,
  planAtOnce,
  type Position,
  type Slot,
  slotOf,
  slotsWith,
  slotsWithAll,
  slotsWithout,
  type TripDive,
  type Trips,
  withStart,
} from '../../engine';
import {DAY_MIN, midnightOf} from '../../models/clock';
import {afterInterval, atClock, type Dive} from '../../models/dive';
import {isDived} from '../../models/dived';
import {newId} from '../../models/ids';
import type {Edit} from '../library';
import {arranged, tripIn} from './arranged';

const rearranging =
  (tripId: string, slotsFor: (chain: Chain) => Slot[]) =>
  (library: Trips): Trips => {
    const trip = tripIn(library, tripId);
    return arranged(trip, library, slotsFor(chainOf(trip, library)));
  };

const copyOf = (dive: Dive, start: Dive['start']): Dive => ({
  ...dive,
  id: newId(),
  start,
  dived: [],
});

export const saveDive = (dive: Dive, position?: Position) =>
  rearranging(dive.tripId, chain => slotsWith(chain, dive, position));

/** Each goes where its time puts it. */
export const saveDivesIn = (tripId: string, dives: Dive[]) =>
  rearranging(tripId, chain =>
    slotsWithAll(
      chain,
      dives.map(dive => ({...dive, tripId})),
    ),
  );

/** The copy follows its original on the same day. */
export const duplicateDive = (dive: Dive): Edit =>
  saveDive(
    copyOf(dive, dive.start.kind === 'clock' ? afterInterval() : dive.start),
    {afterDiveId: dive.id},
  );

/** A dive that was dived keeps its time, so no move may shift it. */
export const canMove = (slots: Slot[], from: number, to: number): boolean =>
  to >= 0 &&
  to < slots.length &&
  !slots
    .slice(Math.min(from, to), Math.max(from, to) + 1)
    .some(({dive}) => dive && isDived(dive));

/** The starts stay where they are, and the dives move. */
export const moveDive = (tripId: string, diveId: string, to: number): Edit =>
  rearranging(tripId, ({slots}) => {
    const moved = slots.filter(slot => slot.id !== diveId);
    moved.splice(to, 0, ...slots.filter(slot => slot.id === diveId));
    return moved.map((slot, index) =>
      withStart(slot, slots[index].dive?.start ?? afterInterval()),
    );
  });

/** Every other dive keeps its time, and so does the arrival. */
export const deleteDive =
  (tripId: string, diveId: string) =>
  (library: Trips): Trips => {
    const trip = tripIn(library, tripId);
    const chain = chainOf(trip, library);
    const index = trip.diveIds.indexOf(diveId);
    // Without its first dive, a trip no longer starts together with its alternatives.
    const alternativeIds = new Set([
      ...trip.alternativeIds,
      ...(index === 0 ? alternativesOf(trip, library) : [])
        .filter(each => each.startsTogether && trip.diveIds.length > 1)
        .map(each => each.trip.id),
    ]);
    return arranged(
      {...trip, alternativeIds: [...alternativeIds]},
      library,
      index < 0 ? chain.slots : slotsWithout(chain, index),
    );
  };

/** To another day or trip. */
export const transferDive =
  (dive: Dive, to: Pick<Dive, 'tripId' | 'start'>, position?: Position) =>
  (library: Trips): Trips =>
    saveDive(
      {...dive, ...to},
      position,
    )(deleteDive(dive.tripId, dive.id)(library));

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
  rearranging(tripId, chain => {
    const slots = [...chain.slots];
    const tripDives = planAtOnce(chain);
    const day = divesOfDay(tripDives, midnightMin);
    let last = tripDives[tripDives.length - 1];
    for (let count = 0; count < times; count++) {
      let laterMin = midnightOf(last.orderMin) - midnightMin;
      do {
        laterMin += DAY_MIN;
      } while (day[0].startMin + laterMin < last.endMin);
      for (const {dive, site, startMin} of day) {
        const isFixed = dive === day[0].dive || dive.start.kind === 'clock';
        const copy = copyOf(
          dive,
          isFixed ? atClock(startMin + laterMin) : dive.start,
        );
        last = planAt({site, previous: last}, copy);
        slots.push(slotOf(copy));
      }
    }
    return slots;
  });
