import type {Dive} from '../../models/dive';
import type {PlanSettings} from '../../models/settings';
import type {Trip} from '../../models/trip';
import {planDive} from '..';
import type {Work} from '../explore/work';
import {followWith, type Place, siteOf} from '.';
import type {TripDive} from './trip-dive';

/** A place in a trip, whose dive storage may have lost. */
export type Slot = Pick<TripDive, 'id' | 'dive'>;

export const slotsOf = (trip: Trip, dives: ReadonlyMap<string, Dive>): Slot[] =>
  trip.diveIds.map(id => ({id, dive: dives.get(id) ?? null}));

/** Dives in order. Each is planned once, when it or a later one is asked for. */
export interface Chain {
  slots: Slot[];
  /** As far as it has been planned. */
  planned: readonly TripDive[];
  diveAt(index: number): TripDive;
}

/**
 * Chains dives from a place. Plans of an `earlier` chain are kept for as long as
 * their site, dive and predecessor are the very same objects.
 */
export const chainFrom = (
  {site, previous}: Place,
  slots: Slot[],
  earlier?: Chain,
): Chain => {
  const planned: TripDive[] = [];
  const last = () => planned.at(-1) ?? previous;
  for (const tripDive of earlier?.planned ?? []) {
    const slot: Slot | undefined = slots[planned.length];
    if (
      tripDive.id !== slot?.id ||
      tripDive.dive !== slot.dive ||
      tripDive.site !== site ||
      tripDive.previous !== last()
    ) {
      break;
    }
    planned.push(tripDive);
  }
  const diveAt = (index: number) => {
    while (planned.length <= index) {
      const {id, dive} = slots[planned.length];
      planned.push(followWith(planDive, site, last(), id, dive));
    }
    return planned[index];
  };
  return {slots, planned, diveAt};
};

export const chainOf = (
  trip: Trip,
  dives: ReadonlyMap<string, Dive>,
  settings: PlanSettings,
): Chain =>
  chainFrom(
    {site: siteOf(trip, settings), previous: null},
    slotsOf(trip, dives),
  );

export const planAtOnce = ({slots, diveAt}: Chain): TripDive[] =>
  slots.map((_, index) => diveAt(index));

/** Pauses after each dive. */
export function* planGradually(chain: Chain): Work<TripDive[]> {
  while (chain.planned.length < chain.slots.length) {
    chain.diveAt(chain.planned.length);
    yield;
  }
  return planAtOnce(chain);
}
