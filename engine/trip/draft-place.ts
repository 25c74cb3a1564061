import {midnightOf, tripStartMin} from '../../models/clock';
import {
  afterInterval,
  atClock,
  type Dive,
  type DiveStart,
  newDive,
} from '../../models/dive';
import {defaultKit} from '../../models/profile-fill';
import {DEFAULT_SETTINGS} from '../../models/settings';
import type {Trip} from '../../models/trip';
import {indexFor, type Position, slotsWith} from './arrange';
import {chainOf, chainWith, type Trips} from './calendar';
import {planAtOnce} from './chain';
import {opensDay, type Place} from './trip-dive';

/** What decides a dive's place. A diver who is new to the trip brings its earlier dives into their other trips. */
type Placing = Pick<Dive, 'id' | 'start'> & {diverIds?: string[]};

/** The place that a dive, saved or not, will have once it is saved like this. */
export const placeOf = (
  trip: Trip,
  library: Trips,
  {id, start, diverIds}: Placing,
  position?: Position,
): Place => {
  const chain = chainOf(trip, library);
  const saved = chain.slots.find(slot => slot.id === id)?.dive;
  // Only its time and divers matter here, since it is not planned.
  const dive = saved ?? newDive({tripId: trip.id, start}, [], DEFAULT_SETTINGS);
  const team =
    diverIds?.map(diverId => ({...defaultKit('metric'), diverId})) ?? dive.team;
  const slots = slotsWith(chain, {...dive, id, start, team}, position);
  const index = slots.findIndex(slot => slot.id === id);
  const {site, diveAt} = chainWith(trip, library, slots, index);
  return {site, previous: index ? diveAt(index - 1) : null};
};

/** A day's first dive starts when that of the day before did. */
export const newStartIn = (
  trip: Trip,
  library: Trips,
  position: Position = {},
): DiveStart => {
  const chain = chainOf(trip, library);
  const {dayMin} = position;
  if (dayMin === undefined) {
    return chain.slots.length ? afterInterval() : atClock(tripStartMin(trip));
  }
  const first = planAtOnce(chain)
    .slice(0, indexFor(chain, position))
    .filter(opensDay)
    .at(-1);
  if (first && first.startMin >= dayMin) {
    return afterInterval();
  }
  const usualMin = first?.startMin ?? tripStartMin(trip);
  return atClock(dayMin + usualMin - midnightOf(usualMin));
};
