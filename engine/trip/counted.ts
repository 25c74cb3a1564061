import type {Trip} from '../../models/trip';
import {kitsUpTo} from './flying';
import {historyAt, surfacedMin} from './history';
import {HISTORY_GAP_MIN} from './site';
import type {AnyResult, TripDive} from './trip-dive';

/** The dives that a diver is taken to have made before this one, in order: all of its trip, and recent ones of others. */
export const earlierDivesOf = (tripDive: TripDive, diverId: string) => {
  const {site, orderMin} = tripDive;
  const sinceMin = orderMin - HISTORY_GAP_MIN;
  const earlier: TripDive<AnyResult>[] = [];
  for (
    let each = historyAt(tripDive, diverId, orderMin);
    each &&
    (each.tripDive.site.trip === site.trip || surfacedMin(each) > sinceMin);
    each = each.before
  ) {
    earlier.push(each.tripDive);
  }
  return earlier.reverse();
};

/** The recent dives of other trips that count for anyone on this one. */
export const countedDives = (tripDive: TripDive): TripDive<AnyResult>[] =>
  [
    ...new Set(
      tripDive.dive?.team.flatMap(kit => earlierDivesOf(tripDive, kit.diverId)),
    ),
  ]
    .filter(each => each.site.trip !== tripDive.site.trip)
    .sort((a, b) => a.orderMin - b.orderMin);

/** The other trips that have a dive shortly before, or between, these. */
export const countedTrips = (tripDives: TripDive[]): Trip[] => [
  ...new Set(
    tripDives.flatMap(({dive, site, previous, orderMin}) =>
      (dive?.team ?? [])
        .flatMap(({diverId}) =>
          site.otherDives(diverId, previous && previous.orderMin, orderMin),
        )
        .filter(other => orderMin - other.endMin < HISTORY_GAP_MIN)
        .map(other => other.site.trip),
    ),
  ),
];

/** The other trips in which anyone of this dive's trip dives again before `untilMin`. */
export const tripsDivedBy = (last: TripDive, untilMin: number): Trip[] => [
  ...new Set(
    kitsUpTo(last)
      .flatMap(kit =>
        last.site.otherDives(kit.diverId, last.orderMin, untilMin),
      )
      .map(other => other.site.trip),
  ),
];
