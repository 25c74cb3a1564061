import {useMemo} from 'react';
import type {Trip} from '../../models/trip';
import {divedChanges, restsOnDived} from '../../state/dived-changes';
import {useTripsAndDives} from '../../state/open-trip';
import {useWork} from '../../state/work';

/** Null if the trip rests on no dive as dived, and undefined while it is worked out. */
export const useDivedChanges = (trip: Trip, isWanted: boolean) => {
  const library = useTripsAndDives();
  const work = useMemo(
    () =>
      restsOnDived(trip, library) ? () => divedChanges(trip, library) : null,
    [trip, library],
  );
  const changes = useWork(work, isWanted);
  return work && changes;
};
