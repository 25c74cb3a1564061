import type {Dive} from '../../models/dive';
import type {PlanSettings} from '../../models/settings';
import type {Trip} from '../../models/trip';
import {planDive} from '..';
import type {Work} from '../explore/work';
import {followWith, type Place, siteOf} from '.';
import type {Leg} from './leg';

/** A place in a trip, whose dive storage may have lost. */
export type Slot = Pick<Leg, 'id' | 'dive'>;

export const slotsOf = (trip: Trip, dives: ReadonlyMap<string, Dive>): Slot[] =>
  trip.diveIds.map(id => ({id, dive: dives.get(id) ?? null}));

/** Dives in order. Each is planned once, when it or a later one is asked for. */
export interface Chain {
  slots: Slot[];
  /** As far as it has been planned. */
  planned: readonly Leg[];
  legAt(index: number): Leg;
}

/**
 * Chains dives from a place. Legs of an `earlier` chain are kept for as long as
 * their site, dive and predecessor are the very same objects.
 */
export const chainFrom = (
  {site, previous}: Place,
  slots: Slot[],
  earlier?: Chain,
): Chain => {
  const planned: Leg[] = [];
  const last = () => planned.at(-1) ?? previous;
  for (const leg of earlier?.planned ?? []) {
    const slot: Slot | undefined = slots[planned.length];
    if (
      leg.id !== slot?.id ||
      leg.dive !== slot.dive ||
      leg.site !== site ||
      leg.previous !== last()
    ) {
      break;
    }
    planned.push(leg);
  }
  const legAt = (index: number) => {
    while (planned.length <= index) {
      const {id, dive} = slots[planned.length];
      planned.push(followWith(planDive, site, last(), id, dive));
    }
    return planned[index];
  };
  return {slots, planned, legAt};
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

export const planAtOnce = ({slots, legAt}: Chain): Leg[] =>
  slots.map((_, index) => legAt(index));

/** Pauses after each dive. */
export function* planGradually(chain: Chain): Work<Leg[]> {
  while (chain.planned.length < chain.slots.length) {
    chain.legAt(chain.planned.length);
    yield;
  }
  return planAtOnce(chain);
}
