import {type Dive, isValidDive} from '../../models/dive';
import {byId, type Library} from '../../models/library';
import type {Trip} from '../../models/trip';
import {planDive} from '../plan-dive';
import type {DecoEngine} from '../results';
import type {Work} from '../work';
import {followWith, type Place, siteOf} from './place';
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

/** Storage checks only a dive's shape, so it may be outside the limits. */
const planStored: DecoEngine = (dive, surfaceBar, starts) =>
  isValidDive(dive)
    ? planDive(dive, surfaceBar, starts)
    : dive.team.map(({diverId}) => ({
        kind: 'invalid',
        diveId: dive.id,
        diverId,
        warnings: [],
      }));

export const chainFrom = ({site, previous}: Place, slots: Slot[]): Chain => {
  const planned: TripDive[] = [];
  const diveAt = (index: number) => {
    while (planned.length <= index) {
      const {id, dive} = slots[planned.length];
      planned.push(
        followWith(planStored, site, planned.at(-1) ?? previous, id, dive),
      );
    }
    return planned[index];
  };
  return {slots, planned, diveAt};
};

export const chainOf = (
  trip: Trip,
  {dives}: Pick<Library, 'trips' | 'dives'>,
): Chain =>
  chainFrom({site: siteOf(trip), previous: null}, slotsOf(trip, byId(dives)));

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
