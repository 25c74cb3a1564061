import {originOf} from '../../models/copies';
import {groupedBy, upsert} from '../../models/library';
import type {Trip} from '../../models/trip';
import type {TripMatch} from './match-trips';

type Placed = TripMatch & {result: Trip};

/** Finds the ids of those trips that list a trip as their alternative. */
const listersIn = (trips: Trip[]) => {
  const pairs = trips.flatMap(({id, alternativeIds}) =>
    alternativeIds.map(otherId => ({id, otherId})),
  );
  const listing = groupedBy(pairs, pair => pair.otherId);
  return (trip: Trip) => listing.get(trip.id)?.map(pair => pair.id) ?? [];
};

/**
 * The trips with those taken from a file, which are alternatives of whatever
 * they were on either phone, and of every other version of themselves.
 */
export const withAlternatives = (trips: Trip[], placed: Placed[]): Trip[] => {
  const hereIds = new Map(placed.map(({sent, result}) => [sent.id, result.id]));
  const taken = placed.filter(each => each.result !== each.comparison?.here);
  const takenIds = new Set(taken.map(({sent}) => sent.id));
  const versions = groupedBy(trips, trip => originOf(trip.id));
  const listersHere = listersIn(trips);
  const listersInFile = listersIn(placed.map(({sent}) => sent));

  const linked = taken.map(({sent, result, comparison}) => {
    const here = comparison?.here;
    const inFile = [
      ...sent.alternativeIds,
      ...listersInFile(sent).filter(id => !takenIds.has(id)),
    ];
    const asCopy = [
      ...(here ? listersHere(here) : []),
      ...(versions.get(originOf(sent.id)) ?? []).map(trip => trip.id),
    ];
    const ids = new Set([
      ...inFile.map(id => hereIds.get(id) ?? id),
      ...(here?.alternativeIds ?? []),
      ...(result.id === here?.id ? [] : asCopy),
    ]);
    ids.delete(result.id);
    return {...result, alternativeIds: [...ids]};
  });
  return upsert(trips, linked);
};
