import {aftermathOf, aftermathsSince, surfacedMin} from './history';
import {divesBefore, hasOutcome, type TripDive} from './trip-dive';

/** Published guidelines, not the tissue model: see docs/model.md. */
const WAIT_HOURS = {single: 12, repetitive: 18, stops: 48};

export interface Flight {
  clockMin: number;
  hours: number;
  reason: keyof typeof WAIT_HOURS;
}

/** Everyone who has been on the trip up to this dive, each with the last kit that they had. */
export const kitsUpTo = (tripDive: TripDive) => [
  ...new Map(
    [...divesBefore(tripDive), tripDive]
      .flatMap(({dive}) => dive ?? [])
      .flatMap(({team, offTeam}) => [
        ...team,
        ...offTeam.flatMap(({part, kit}) => (part === 'ownGases' && kit) || []),
      ])
      .map(kit => [kit.diverId, kit]),
  ).values(),
];

/** When everyone on the trip may fly, after all their dives up to this one; null if one has no plan. */
export const flightAfter = (tripDive: TripDive): Flight | null => {
  const recent = kitsUpTo(tripDive).flatMap(({diverId}) =>
    aftermathsSince(
      aftermathOf(tripDive, diverId),
      tripDive.startMin - WAIT_HOURS.stops * 60,
    ),
  );
  if (!hasOutcome(tripDive) || recent.some(each => !each.outcome)) {
    return null;
  }
  return recent
    .map((each): Flight => {
      const withoutStops =
        each.before || each.tripDive.previous ? 'repetitive' : 'single';
      const reason = each.outcome?.neededStops ? 'stops' : withoutStops;
      const hours = WAIT_HOURS[reason];
      return {clockMin: surfacedMin(each) + hours * 60, hours, reason};
    })
    .reduce((latest, each) =>
      each.clockMin > latest.clockMin ? each : latest,
    );
};

export const earliestFlight = (tripDives: TripDive[]): Flight | null =>
  tripDives.length ? flightAfter(tripDives[tripDives.length - 1]) : null;
