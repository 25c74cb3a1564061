import {
  hasDive,
  hasPlan,
  type PlannedDive,
  type Surfaced,
  type TripDive,
} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import {byId} from '../../models/library';
import type {Trip} from '../../models/trip';
import {nameOr} from './text';

export interface ExportTrip {
  trip: Trip;
  /** One dive for one dive. Those that are not exportable are skipped. */
  tripDives: TripDive[];
}

export type Person = Pick<DiverProfile, 'id' | 'name'>;

/** One dive of a file, with its trip's and its divers' names fit to write. */
export interface Entry {
  /** Counts from 1 through the whole file. */
  number: number;
  trip: Trip;
  tripDive: PlannedDive;
  plan: Surfaced;
  /** The lead first. */
  team: Person[];
}

const leadPlanOf = (tripDive: TripDive) =>
  hasDive(tripDive) && hasPlan(tripDive.results[0])
    ? {tripDive, plan: tripDive.results[0]}
    : null;

export const isExportable = (tripDive: TripDive): boolean =>
  leadPlanOf(tripDive) !== null;

/** Leaves out the trips that have nothing to export. */
export const entriesByTrip = (
  trips: ExportTrip[],
  divers: DiverProfile[],
): Entry[][] => {
  const profiles = byId(divers);
  const personOf = (id: string) => ({
    id,
    name: nameOr(profiles.get(id)?.name ?? '', 'Unknown diver'),
  });
  let count = 0;
  return trips
    .map(each => {
      const trip = {...each.trip, name: nameOr(each.trip.name, 'Unnamed trip')};
      return each.tripDives
        .flatMap(tripDive => leadPlanOf(tripDive) ?? [])
        .map(({tripDive, plan}) => ({
          number: ++count,
          trip,
          tripDive,
          plan,
          team: tripDive.dive.team.map(kit => personOf(kit.diverId)),
        }));
    })
    .filter(entries => entries.length > 0);
};
