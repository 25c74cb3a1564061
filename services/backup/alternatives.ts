import {originOf} from '../../models/copies';
import {groupedBy, upsert} from '../../models/library';
import type {Trip} from '../../models/trip';
import type {TripMatch} from './match-trips';

type Placed = TripMatch & {result: Trip};

/** Keeps the work in proportion to the number of trips. */
const MAX_VERSIONS = 20;

/** Finds the latest of those trips that are a trip itself, its original or its copies. */
export const versionsIn = (trips: Trip[]) => {
  const versions = groupedBy(trips, trip => originOf(trip.id));
  return (trip: Trip) =>
    versions.get(originOf(trip.id))?.slice(-MAX_VERSIONS) ?? [];
};

/** Finds the ids of those trips that list a trip as their alternative. */
const listersIn = (trips: Trip[]) => {
  const pairs = trips.flatMap(({id, alternativeIds}) =>
    alternativeIds.map(otherId => ({id, otherId})),
  );
  const listing = groupedBy(pairs, pair => pair.otherId);
  return (trip: Trip) => listing.get(trip.id)?.map(pair => pair.id) ?? [];
};

/** Says whether these trips hold a version of another trip, and `trip` counts it. */
export const countingIn = (trips: Trip[]) => {
  const origins = new Set(trips.map(({id}) => originOf(id)));
  const listersOf = listersIn(trips);
  return (trip: Trip) => {
    const linked = new Set(
      [trip.id, ...trip.alternativeIds, ...listersOf(trip)].map(originOf),
    );
    return (otherId: string) =>
      origins.has(originOf(otherId)) && !linked.has(originOf(otherId));
  };
};

/**
 * The trips with those taken from a file. These count each other as they do in the
 * file, stay alternatives of other trips here, and of every version of themselves.
 */
export const withAlternatives = (trips: Trip[], placed: Placed[]): Trip[] => {
  const hereIds = new Map(placed.map(({sent, result}) => [sent.id, result.id]));
  const taken = placed.filter(each => each.result !== each.comparison?.here);
  const takenIds = new Set(taken.map(({sent}) => sent.id));
  const versionsOf = versionsIn(trips);
  const sentTrips = placed.map(({sent}) => sent);
  const listersHere = listersIn(trips);
  const listersInFile = listersIn(sentTrips);
  const countingInFile = countingIn(sentTrips);

  const linked = taken.map(({sent, result, comparison}) => {
    const here = comparison?.here;
    const inFile = [
      ...sent.alternativeIds,
      ...listersInFile(sent).filter(id => !takenIds.has(id)),
    ];
    const asCopy = [
      ...(here ? listersHere(here) : []),
      ...versionsOf(sent).map(trip => trip.id),
    ];
    const onPhone = [
      ...(here?.alternativeIds ?? []),
      ...(result.id === here?.id ? [] : asCopy),
    ];
    const counts = countingInFile(sent);
    const ids = new Set([
      ...inFile.map(id => hereIds.get(id) ?? id),
      ...onPhone.filter(id => !counts(id)),
    ]);
    ids.delete(result.id);
    return {...result, alternativeIds: [...ids]};
  });
  return upsert(trips, linked);
};
