import type {Dive} from './dive';
import {NO_PROFILE_ID} from './diver';
import {
  byId,
  type Changes,
  groupedBy,
  type Library,
  type Records,
} from './library';
import {isLoss, type Notice, type UserCollection} from './notices';

export type TripsAndDives = Pick<Library, 'trips' | 'dives'>;

/** The dives that no trip lists, in their order, by the id of the trip that they were in. */
export const strayDives = ({
  trips,
  dives,
}: TripsAndDives): Map<string, Dive[]> => {
  const listed = new Set(trips.flatMap(trip => trip.diveIds));
  return groupedBy(
    dives.filter(dive => !listed.has(dive.id)),
    dive => dive.tripId,
  );
};

/** Each of these ids that no record has. */
export const lackedIds = (ids: string[], records: {id: string}[]) => {
  const present = byId(records);
  return new Set(ids.filter(id => !present.has(id)));
};

/** How many records each collection lacks, going by what the others refer to. */
export const gapsIn = ({
  trips,
  dives,
  divers,
  gases,
}: Records): Record<UserCollection, number> => {
  const diveIds = trips.flatMap(trip => trip.diveIds);
  const gasIds = divers.flatMap(diver => diver.gasIds);
  const diverIds = dives
    .flatMap(dive => dive.team.map(kit => kit.diverId))
    .filter(id => id !== NO_PROFILE_ID);
  return {
    trips: strayDives({trips, dives}).size,
    dives: lackedIds(diveIds, dives).size,
    divers: lackedIds(diverIds, divers).size,
    gases: lackedIds(gasIds, gases).size,
    settings: 0,
    quickPlan: 0,
  };
};

/**
 * The notices that still hold. A loss is cured once nothing refers to what is
 * missing, if something did before, or if its collection has been `restored`.
 */
export const uncuredNotices = (
  before: Library,
  after: Library,
  restored: Changes = {},
): Notice[] => {
  const isCured = (collection: UserCollection) =>
    (collection in restored || gapsIn(before)[collection] > 0) &&
    gapsIn(after)[collection] === 0;
  return after.notices.filter(
    notice => !(isLoss(notice) && isCured(notice.collection)),
  );
};
