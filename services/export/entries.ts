import {hasPlan, type Surfaced} from '../../engine/results';
import {type DiveLeg, isDiveLeg, type Leg} from '../../engine/trip/leg';
import type {DiverProfile} from '../../models/diver';
import {byId} from '../../models/library';
import {teamOf} from '../../models/team';
import type {Trip} from '../../models/trip';
import {nameOr} from './text';

export interface ExportTrip {
  trip: Trip;
  /** One leg for one dive. Those that are not exportable are skipped. */
  legs: Leg[];
}

export type Person = Pick<DiverProfile, 'id' | 'name'>;

/** One dive of a file, with its trip's and its divers' names fit to write. */
export interface Entry {
  /** Counts from 1 through the whole file. */
  number: number;
  trip: Trip;
  leg: DiveLeg;
  plan: Surfaced;
  /** The lead first. */
  team: Person[];
}

const leadPlanOf = (leg: Leg) =>
  isDiveLeg(leg) && hasPlan(leg.results[0])
    ? {leg, plan: leg.results[0]}
    : null;

export const isExportable = (leg: Leg): boolean => leadPlanOf(leg) !== null;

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
      return each.legs
        .flatMap(leg => leadPlanOf(leg) ?? [])
        .map(({leg, plan}) => ({
          number: ++count,
          trip,
          leg,
          plan,
          team: teamOf(leg.dive).map(kit => personOf(kit.diverId)),
        }));
    })
    .filter(entries => entries.length > 0);
};
