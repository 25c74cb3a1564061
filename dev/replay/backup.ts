import {
  chainOf,
  flightAfter,
  hasDive,
  isAssessed,
  isDanger,
  planAtOnce,
  type PlannedDive,
} from '../../engine';
import {isoDateTime} from '../../models/clock';
import type {Library} from '../../models/library';
import {planRow, rounded, teamRow} from './rows';

export const localTime = (clockMin: number) =>
  isoDateTime(clockMin).slice(0, 16);

const fullRow = (tripDive: PlannedDive, member: number) => {
  const result = tripDive.results[member];
  const flight = flightAfter(tripDive);
  return {
    ...planRow(tripDive, member),
    start: localTime(tripDive.startMin),
    flyFrom: flight && localTime(flight.clockMin),
    dangers: result.warnings.filter(isDanger).map(({code}) => code),
    cautions: result.warnings
      .filter(each => !isDanger(each))
      .map(({code}) => code),
    cylinders: (isAssessed(result) ? result.cylinders : []).map(
      ({endBar, minimum, turnBar}) => ({
        endBar: rounded(endBar),
        minimumBar: minimum && rounded(minimum.neededBar),
        turnBar: turnBar && rounded(turnBar),
      }),
    ),
  };
};

export const plannedTrips = (library: Library) =>
  library.trips.map(trip => ({
    trip,
    tripDives: planAtOnce(chainOf(trip, library)),
  }));

/** A backup's trips in the file's order, each planned as the app would. */
export const backupRows = (library: Library) =>
  plannedTrips(library).map(({tripDives}) =>
    tripDives.map(each =>
      hasDive(each) ? teamRow(each, fullRow) : {kind: 'lost'},
    ),
  );
