import type {Dive} from '../../models/dive';
import type {Records} from '../../models/library';

const withIds = <T extends {id: string}>(records: T[], ids: string[]) => {
  const wanted = new Set(ids);
  return records.filter(record => wanted.has(record.id));
};

export const diverIdsOn = (dive: Dive): string[] =>
  [...dive.team, ...dive.offTeam].map(each => each.diverId);

/** These trips with their dives, everyone whom they name, and those divers' mixes. */
export const someTrips = (library: Records, tripIds: string[]): Records => {
  const trips = withIds(library.trips, tripIds);
  const diveIds = trips.flatMap(trip => trip.diveIds);
  const dives = withIds(library.dives, diveIds);
  const divers = withIds(library.divers, dives.flatMap(diverIdsOn));
  const gasIds = divers.flatMap(diver => diver.gasIds);
  return {trips, dives, divers, gases: withIds(library.gases, gasIds)};
};
