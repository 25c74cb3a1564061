import {dequal} from 'dequal';
import {tripStartMin} from '../../models/clock';
import {byId, type Library} from '../../models/library';
import type {Trip} from '../../models/trip';
import {type Chain, chainFrom, planWhile} from './chain';
import {
  areAlternatives,
  type Itinerary,
  itineraryOf,
  reaches,
  sharesDiver,
  type Slot,
  slotsOf,
} from './itinerary';
import {goesFirst, otherDivesFor} from './other-dives';
import {siteOf} from './site';
import type {Place, TripDive} from './trip-dive';

export type Trips = Pick<Library, 'trips' | 'dives'>;

/** All trips on one clock. Nothing is planned until a dive that it can reach is asked for. */
const newCalendar = (
  itineraries: Itinerary[],
  knownDivesOf: (itinerary: Itinerary) => TripDive[] = () => [],
) => {
  const chains = new Map<Itinerary, Chain>();
  const newChain = (own: Itinerary): Chain => {
    const othersFor = (earliestMin: number, latestMin: number) =>
      itineraries.filter(
        other =>
          reaches(other, earliestMin, latestMin) &&
          !areAlternatives(own, other),
      );
    const around = othersFor(own.fromMin, own.untilMin);
    const near = around.filter(other => sharesDiver(own, other));
    const waitsFor = () => {
      const nextMin = near.length ? chain.nextMin() : Infinity;
      const earlier =
        nextMin < Infinity &&
        near.find(other =>
          goesFirst(other, chainFor(other).nextMin(), own, nextMin),
        );
      return earlier ? chainFor(earlier) : undefined;
    };
    const otherDives = otherDivesFor(
      own,
      (earliestMin, latestMin) =>
        earliestMin >= own.fromMin && latestMin <= own.untilMin
          ? around
          : othersFor(earliestMin, latestMin),
      chainFor,
    );
    const site = siteOf(own.trip, otherDives);
    const chain = chainFrom(
      {site, previous: null},
      own.slots,
      waitsFor,
      knownDivesOf(own),
    );
    chains.set(own, chain);
    return chain;
  };
  const chainFor = (own: Itinerary): Chain => chains.get(own) ?? newChain(own);
  return {itineraries, chainFor};
};

const calendars = new WeakMap<
  Trips['dives'],
  ReturnType<typeof newCalendar> & Pick<Trips, 'trips'>
>();

/** Memoised, so that all who read one state of the library share its plans. */
export const calendarOf = ({trips, dives}: Trips) => {
  const known = calendars.get(dives);
  if (known?.trips === trips) {
    return known;
  }
  const all = byId(dives);
  const itineraries = trips.map(trip => itineraryOf(trip, slotsOf(trip, all)));
  const calendar = {...newCalendar(itineraries), trips};
  calendars.set(dives, calendar);
  return calendar;
};

/** The first dives of a trip that have been planned, and that a change leaves as they are. */
const untouchedDives = (
  stored: Itinerary,
  {planned}: Chain,
  next: Itinerary,
) => {
  // Whoever joins a trip is taken to have made its earlier dives too.
  if (next.trip !== stored.trip || !dequal(next.diverIds, stored.diverIds)) {
    return [];
  }
  const changed = planned.findIndex(
    ({id, dive}, index) =>
      id !== next.slots[index]?.id || dive !== next.slots[index].dive,
  );
  return planned.slice(0, changed < 0 ? planned.length : changed);
};

/** A trip as it would be with these dives. Other trips see only the first `count` of them. */
export const chainWith = (
  trip: Trip,
  library: Trips,
  slots: Slot[],
  count = slots.length,
): Chain => {
  const own = {...itineraryOf(trip, slots), slots: slots.slice(0, count)};
  const {itineraries, chainFor} = calendarOf(library);
  const stored = itineraries.find(each => each.trip.id === trip.id);
  const untouched = stored ? untouchedDives(stored, chainFor(stored), own) : [];
  // Whatever starts before the change keeps its plans.
  const sameUntilMin =
    untouched.at(-1)?.orderMin ??
    Math.min(own.fromMin, (stored ?? own).fromMin);
  return newCalendar(
    [...itineraries.filter(each => each !== stored), own],
    other =>
      other === own
        ? untouched
        : planWhile(chainFor(other), orderMin => orderMin < sameUntilMin),
  ).chainFor(own);
};

export const itineraryIn = (library: Trips, trip: Trip) =>
  calendarOf(library).itineraries.find(each => each.trip === trip);

export const chainOf = (trip: Trip, library: Trips): Chain => {
  const stored = itineraryIn(library, trip);
  return stored
    ? calendarOf(library).chainFor(stored)
    : chainWith(trip, library, slotsOf(trip, byId(library.dives)));
};

/** For a dive at the start of a trip that is not stored, after the dives that have ended by then. */
export const quickPlace = (
  trip: Trip,
  library: Trips,
  countsEarlier: boolean,
): Place => {
  const {itineraries, chainFor} = calendarOf(library);
  const otherDives = otherDivesFor(
    itineraryOf(trip, []),
    () => (countsEarlier ? itineraries : []),
    chainFor,
    tripStartMin(trip),
  );
  return {site: siteOf(trip, otherDives), previous: null};
};

/** At least all the trips that this one's plans can depend on, and itself. */
export const tripsReaching = (trip: Trip, library: Trips): Trip[] => {
  const run: Trip[] = [];
  let untilMin = -Infinity;
  const inOrder = [...calendarOf(library).itineraries].sort(
    (a, b) => a.fromMin - b.fromMin,
  );
  for (const each of inOrder) {
    if (!reaches({...each, untilMin}, each.fromMin, each.fromMin)) {
      if (run.includes(trip)) {
        break;
      }
      run.length = 0;
    }
    run.push(each.trip);
    untilMin = Math.max(untilMin, each.untilMin);
  }
  return run;
};
