import {midnightOf, tripStartMin} from '../../models/clock';
import {
  afterInterval,
  atClock,
  type Dive,
  type DiveStart,
  newDive,
} from '../../models/dive';
import {DEFAULT_SETTINGS} from '../../models/settings';
import type {Trip} from '../../models/trip';
import {indexFor, type Position, slotsWith} from './arrange';
import {chainOf, chainWith, type Trips} from './calendar';
import {planAtOnce} from './chain';
import {opensDay, type Place} from './trip-dive';

/** The place that a dive, saved or not, will have once it is saved with this start. */
export const placeOf = (
  trip: Trip,
  library: Trips,
  {id, start}: Pick<Dive, 'id' | 'start'>,
  position?: Position,
): Place => {
  const chain = chainOf(trip, library);
  const saved = chain.slots.find(slot => slot.id === id)?.dive;
  // Only its time matters here, since it is not planned.
  const dive = saved ?? newDive({tripId: trip.id, start}, [], DEFAULT_SETTINGS);
  const slots = slotsWith(chain, {...dive, id, start}, position);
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
