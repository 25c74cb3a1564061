import type {Library} from '../../models/library';
import {NO_QUICK_PLAN} from '../../models/quick-plan';

const withIds = <T extends {id: string}>(records: T[], ids: string[]) => {
  const wanted = new Set(ids);
  return records.filter(record => wanted.has(record.id));
};

/** A trip with its dives, everyone whom they name, and those divers' mixes. */
export const oneTrip = (library: Library, tripId: string): Library => {
  const trips = withIds(library.trips, [tripId]);
  const diveIds = trips.flatMap(trip => trip.diveIds);
  const dives = withIds(library.dives, diveIds);
  const diverIds = dives.flatMap(dive => [
    ...dive.team.map(kit => kit.diverId),
    ...dive.offTeam.map(each => each.diverId),
  ]);
  const divers = withIds(library.divers, diverIds);
  const gasIds = divers.flatMap(diver => diver.gasIds);
  const gases = withIds(library.gases, gasIds);
  return {
    trips,
    dives,
    divers,
    gases,
    settings: library.settings,
    quickPlan: NO_QUICK_PLAN,
  };
};
