import {totalVolumeL} from './gas';
import type {Kit} from './kit';
import {byId, type Library} from './library';

/** Format 1 gave a deco gas the back gas's cylinder unless told otherwise. */
const hasDecoLikeBackGas = ({gases: [bottom, ...deco]}: Kit) => {
  const [back] = bottom.cylinders;
  return deco
    .flatMap(gas => gas.cylinders)
    .some(
      cylinder =>
        totalVolumeL(cylinder) === totalVolumeL(back) &&
        cylinder.workingPressureBar === back.workingPressureBar,
    );
};

/** Those of these dives that may count on more deco gas than will be carried. */
export const divesToReview = (
  {trips, dives}: Pick<Library, 'trips' | 'dives'>,
  diveIds: string[],
) => {
  const wanted = new Set(diveIds);
  const doubtful = byId(
    dives.filter(
      dive => wanted.has(dive.id) && dive.team.some(hasDecoLikeBackGas),
    ),
  );
  return trips.flatMap(trip =>
    trip.diveIds.flatMap((id, index) => {
      const dive = doubtful.get(id);
      return dive ? {trip, dive, index} : [];
    }),
  );
};
