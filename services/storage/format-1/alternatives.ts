import {originOf} from '../../../models/copies';
import type {Dive} from '../../../models/dive';
import {withoutNumber} from '../../../models/free-name';
import {groupedBy} from '../../../models/library';
import type {Trip} from '../../../models/trip';
import type {Timing} from './times';

/** Keeps the work in proportion to the number of trips. */
const MOST_DUPLICATES = 20;

const overlap = (a: Timing, b: Timing) =>
  a.startMin <= b.endMin && b.startMin <= a.endMin;

/**
 * No trip counted another in format 1, so a duplicate was how to try a variant.
 * One that was moved clear of its original is a repeat, and does count.
 */
export const withDuplicatesAsAlternatives = (
  timings: Timing[],
  dives: Map<string, Dive>,
): Trip[] => {
  const found = new Map(timings.map(timing => [timing, new Set<string>()]));
  const link = (keyOf: (trip: Trip) => string, applies: typeof overlap) =>
    groupedBy(timings, ({trip}) => keyOf(trip)).forEach(group =>
      group.forEach((timing, index) =>
        group
          .slice(Math.max(0, index - MOST_DUPLICATES), index)
          .filter(earlier => applies(earlier, timing))
          .forEach(earlier => found.get(timing)?.add(earlier.trip.id)),
      ),
    );
  const profilesOf = ({diveIds}: Trip) =>
    JSON.stringify(diveIds.map(id => dives.get(id)?.levels ?? id));

  // Revisions of one trip that came from files.
  link(
    trip => originOf(trip.id),
    () => true,
  );
  link(trip => withoutNumber(trip.name), overlap);
  link(trip => (trip.diveIds.length ? profilesOf(trip) : trip.id), overlap);
  return [...found].map(([{trip}, ids]) => ({
    ...trip,
    alternativeIds: [...ids],
  }));
};
