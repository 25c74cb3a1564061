import {tripStartMin} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {
  divedStartMin,
  isDived,
  runTimeMinOf,
  teamEntryOf,
} from '../../models/dived';
import {totalBottomMin} from '../../models/levels';
import type {Trip} from '../../models/trip';
import {startMinOf} from './place';
import {HISTORY_GAP_MIN} from './site';

/** No supported ascent, stops and travel together, takes longer. */
const LONGEST_ASCENT_MIN = 600;

/** A place in a trip, whose dive storage may have lost. */
export interface Slot {
  id: string;
  dive: Dive | null;
}

export const slotOf = (dive: Dive): Slot => ({id: dive.id, dive});

export const slotsOf = (trip: Trip, dives: ReadonlyMap<string, Dive>): Slot[] =>
  trip.diveIds.map(id => ({id, dive: dives.get(id) ?? null}));

/** What is known of a trip without planning it. */
export interface Itinerary {
  trip: Trip;
  slots: Slot[];
  /** Everyone who has gases of their own on any of its dives. */
  diverIds: Set<string>;
  /** When its first dive is planned to start. */
  plannedMin: number;
  /** Its dives lie between these. */
  fromMin: number;
  untilMin: number;
}

export const itineraryOf = (trip: Trip, slots: Slot[]): Itinerary => {
  const first = slots.at(0)?.dive;
  const plannedMin = first
    ? startMinOf(first.start, tripStartMin(trip))
    : tripStartMin(trip);
  const fromMin = (first && divedStartMin(first)) ?? plannedMin;
  const diverIds = new Set<string>();
  let endMin = fromMin;
  let untilMin = fromMin;
  for (const {dive} of slots) {
    if (dive) {
      const startMin = divedStartMin(dive) ?? startMinOf(dive.start, endMin);
      const minutes = isDived(dive)
        ? runTimeMinOf(teamEntryOf(dive).steps)
        : totalBottomMin(dive);
      endMin = startMin + minutes + LONGEST_ASCENT_MIN;
      untilMin = Math.max(untilMin, endMin);
      for (const {diverId} of dive.team) {
        diverIds.add(diverId);
      }
      for (const {diverId, part} of dive.offTeam) {
        part === 'ownGases' && diverIds.add(diverId);
      }
    }
  }
  return {trip, slots, diverIds, plannedMin, fromMin, untilMin};
};

const hasBegun = ({slots}: Itinerary) =>
  Boolean(slots.at(0)?.dive?.dived.length);

/** Going in late does not part a trip from its copy, but two that were dived both happened. */
export const startTogether = (a: Itinerary, b: Itinerary): boolean =>
  a.fromMin === b.fromMin ||
  (a.plannedMin === b.plannedMin && !(hasBegun(a) && hasBegun(b)));

/** Only one of two alternatives is dived, so neither counts for the other. */
export const areAlternatives = (a: Itinerary, b: Itinerary): boolean =>
  startTogether(a, b) ||
  a.trip.alternativeIds.includes(b.trip.id) ||
  b.trip.alternativeIds.includes(a.trip.id);

/** Whether any of a trip's dives can count for a dive between these times. */
export const reaches = (
  {fromMin, untilMin}: Itinerary,
  earliestMin: number,
  latestMin: number,
): boolean => fromMin <= latestMin && untilMin + HISTORY_GAP_MIN > earliestMin;

export const sharesDiver = (a: Itinerary, b: Itinerary) =>
  [...a.diverIds].some(id => b.diverIds.has(id));
