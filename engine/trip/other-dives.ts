import {partIn} from '../../models/team';
import {surfacePressureBar} from '../pressure';
import {restUntil} from '../tissues';
import {type Chain, countWhile, planWhile} from './chain';
import {aftermathOf, surfacedMin} from './history';
import {areAlternatives, type Itinerary, reaches} from './itinerary';
import {HISTORY_GAP_MIN, loadingScaleAt, type OtherDives} from './site';
import type {TripDive} from './trip-dive';

/** Of two trips' dives at the same minute, that of the lower id goes first. */
export const goesFirst = (
  {trip}: Itinerary,
  orderMin: number,
  other: Itinerary,
  otherMin: number,
): boolean =>
  orderMin < otherMin || (orderMin === otherMin && trip.id < other.trip.id);

interface Candidate {
  itinerary: Itinerary;
  tripDives: TripDive[];
}

/** Of trips that are alternatives, keeps the one that leaves the most loading. */
const withoutLighter = (
  candidates: Candidate[],
  loadingAfter: (tripDive: TripDive) => number,
) => {
  const clash = (a: Candidate, b: Candidate) =>
    a !== b && areAlternatives(a.itinerary, b.itinerary);
  if (!candidates.some(a => candidates.some(b => clash(a, b)))) {
    return candidates;
  }
  const loadingOf = ({tripDives}: Candidate) =>
    loadingAfter(tripDives[tripDives.length - 1]);
  return candidates
    .sort((a, b) => loadingOf(b) - loadingOf(a) || 0)
    .reduce<Candidate[]>(
      (kept, each) =>
        kept.some(other => clash(each, other)) ? kept : [...kept, each],
      [],
    );
};

/** What `own` counts of other trips. It plans them no further than it needs to. */
export const otherDivesFor =
  (
    own: Itinerary,
    othersFor: (earliestMin: number, latestMin: number) => Itinerary[],
    chainFor: (itinerary: Itinerary) => Chain,
    endedByMin = Infinity,
  ): OtherDives =>
  (diverId, afterMin, beforeMin) => {
    const counts = (tripDive: TripDive) => {
      const {dive, endMin} = tripDive;
      if (endMin > endedByMin || (dive && partIn(dive, diverId) === 'satOut')) {
        return false;
      }
      const last = afterMin === null && aftermathOf(tripDive, diverId);
      return !last || beforeMin - surfacedMin(last) < HISTORY_GAP_MIN;
    };
    // Nothing is heavier than a dive whose loading is not known.
    const loadingAfter = (tripDive: TripDive) => {
      const tissues = aftermathOf(tripDive, diverId)?.outcome?.tissues;
      const surfaceBar = surfacePressureBar(own.trip.elevationM);
      return tissues
        ? loadingScaleAt(surfaceBar)(restUntil(tissues, surfaceBar, beforeMin))
        : Infinity;
    };

    const candidates: Candidate[] = [];
    for (const itinerary of othersFor(afterMin ?? beforeMin, beforeMin)) {
      if (
        reaches(itinerary, afterMin ?? beforeMin, beforeMin) &&
        itinerary.untilMin >= (afterMin ?? -Infinity) &&
        itinerary.diverIds.has(diverId)
      ) {
        const isBefore = (ownMin: number) => (orderMin: number) =>
          goesFirst(itinerary, orderMin, own, ownMin);
        const earlier = planWhile(chainFor(itinerary), isBefore(beforeMin));
        const tripDives = earlier
          .slice(countWhile(earlier, isBefore(afterMin ?? -Infinity)))
          .filter(counts);
        tripDives.length && candidates.push({itinerary, tripDives});
      }
    }
    return withoutLighter(candidates, loadingAfter)
      .flatMap(each => each.tripDives)
      .sort(
        (a, b) =>
          a.orderMin - b.orderMin ||
          Number(a.site.trip.id > b.site.trip.id) -
            Number(a.site.trip.id < b.site.trip.id),
      );
  };
