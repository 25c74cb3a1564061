import {
  type DivedResult,
  hasDive,
  type PlannedDive,
  planOf,
  type Surfaced,
  type TripDive,
} from '../../engine';
import {type DivedEntry, entryOf} from '../../models/dived';
import {type DiverProfile, NO_PROFILE_ID} from '../../models/diver';
import type {Kit} from '../../models/kit';
import {byId} from '../../models/library';
import {isQuickPlan} from '../../models/quick-plan';
import {memberOf} from '../../models/team';
import type {Trip} from '../../models/trip';
import {nameOr} from './text';

export interface ExportTrip {
  trip: Trip;
  /** One dive for one dive. Those that are not exportable are skipped. */
  tripDives: TripDive[];
}

export type Person = Pick<DiverProfile, 'id' | 'name'>;

/** One diver's dive in a file, with its trip's and its divers' names fit to write. */
export interface Entry {
  /** Counts from 1 through the whole file. */
  number: number;
  trip: Trip;
  tripDive: PlannedDive;
  kit: Kit;
  /** What was dived, or else the plan. */
  profile: Surfaced | DivedResult;
  /** None for a log. */
  levels: DivedEntry['levels'];
  startMin: number;
  /** Null for a diver with no earlier dive. */
  intervalMin: number | null;
  /** The diver first, then their buddies. */
  team: Person[];
}

/** A diver's part in a dive, or the lead's for null; null if they have no profile on it. */
const partOf = (tripDive: TripDive, diverId: string | null) => {
  if (!hasDive(tripDive)) {
    return null;
  }
  const {dive} = tripDive;
  const member = diverId === null ? 0 : memberOf(dive, diverId);
  const profile = tripDive.dived[member] ?? planOf(tripDive, member);
  return profile && {tripDive, member, profile};
};

export const isExportable = (
  tripDive: TripDive,
  diverId: string | null,
): boolean => partOf(tripDive, diverId) !== null;

const figuresOf = (
  tripDive: PlannedDive,
  member: number,
  profile: Entry['profile'],
) => {
  const {dive, starts} = tripDive;
  const kit = dive.team[member];
  const isDived = profile.kind === 'dived';
  const {startMin} = isDived ? profile : tripDive;
  const {intervalMin: restMin, tissues} = starts[member];
  return {
    kit,
    levels: isDived ? entryOf(dive, kit.diverId)?.levels ?? [] : dive.levels,
    startMin,
    intervalMin:
      restMin === null
        ? null
        : Math.max(0, restMin + startMin - tissues.timestampMin),
  };
};

/** Leaves out the trips that have nothing to export. */
export const entriesByTrip = (
  trips: ExportTrip[],
  divers: DiverProfile[],
  diverId: string | null,
): Entry[][] => {
  const profiles = byId(divers);
  const personOf = ({diverId: id}: Kit) => ({
    id,
    name: nameOr(
      profiles.get(id)?.name ?? '',
      id === NO_PROFILE_ID ? 'Me' : 'Unknown diver',
    ),
  });
  const named = (trip: Trip) => ({
    ...trip,
    name: nameOr(
      trip.name,
      isQuickPlan({tripId: trip.id}) ? 'Quick plan' : 'Unnamed trip',
    ),
  });
  let count = 0;
  return trips
    .map(each => {
      const trip = named(each.trip);
      return each.tripDives
        .flatMap(tripDive => partOf(tripDive, diverId) ?? [])
        .map(({tripDive, member, profile}): Entry => {
          const figures = figuresOf(tripDive, member, profile);
          const buddies = tripDive.dive.team.filter(kit => kit !== figures.kit);
          const team = [figures.kit, ...buddies].map(personOf);
          return {number: ++count, trip, tripDive, profile, team, ...figures};
        });
    })
    .filter(entries => entries.length > 0);
};
