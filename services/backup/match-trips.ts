import {dequal} from 'dequal';
import {entryOf} from '../../models/dived';
import {byId, type Records} from '../../models/library';
import type {Trip} from '../../models/trip';
import {versionsIn} from './alternatives';
import type {Choices, TripChoice} from './choices';
import {
  compareTrips,
  disagreements,
  sideOf,
  type TripComparison,
} from './compare-trips';

/** The file's trip, beside this phone's. */
type Age = 'newer' | 'older' | 'unknownAge';

export interface TripMatch {
  sent: Trip;
  /** Undefined for a trip that is not here. */
  comparison?: TripComparison;
  /** Undefined unless they disagree. */
  conflict?: {age: Age; choice: TripChoice};
}

const ageOf = (sent: Trip, here: Trip): Age => {
  const laterMs =
    Date.parse(sent.changedAt ?? '') - Date.parse(here.changedAt ?? '');
  if (!laterMs) {
    return 'unknownAge';
  }
  return laterMs > 0 ? 'newer' : 'older';
};

/** Only a newer plan replaces one unasked, and never what was really dived. */
const usualChoice = (age: Age, {dives}: TripComparison): TripChoice => {
  if (age === 'older') {
    return 'keepMine';
  }
  const dropsHistory = dives.some(({here, sent}) =>
    here?.dived.some(
      entry => !dequal(entry, sent && entryOf(sent, entry.diverId)),
    ),
  );
  return age === 'newer' && !dropsHistory ? 'update' : 'keepBoth';
};

/** Finds each of the file's trips on this phone, by id: itself, or the copy most like it. */
export const matchTrips = (
  library: Records,
  file: Records,
  choices: Choices,
): TripMatch[] => {
  const trips = byId(library.trips);
  const versionsOf = versionsIn(library.trips);
  const [onPhone, inFile] = [library, file].map(sideOf);
  // Two of the file's trips must never update the same one here.
  const claimedIds = new Set(file.trips.map(trip => trip.id));

  const closestTo = (sent: Trip): TripComparison | undefined => {
    const others = versionsOf(sent);
    return [
      trips.get(sent.id) ?? [],
      others.filter(({id}) => !claimedIds.has(id)),
    ]
      .flat()
      .map(here => compareTrips([here, onPhone], [sent, inFile]))
      .sort((a, b) => disagreements(a) - disagreements(b))[0];
  };

  return file.trips.map(sent => {
    const comparison = closestTo(sent);
    claimedIds.add(comparison?.here.id ?? sent.id);
    if (!comparison || !disagreements(comparison)) {
      return {sent, comparison};
    }
    const age = ageOf(sent, comparison.here);
    const choice = choices.trips.get(sent.id) ?? usualChoice(age, comparison);
    return {sent, comparison, conflict: {age, choice}};
  });
};
