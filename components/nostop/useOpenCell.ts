import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {Dive} from '../../models/dive';
import {newId} from '../../models/ids';
import type {Trip} from '../../models/trip';
import type {DiveIds} from '../../state/open-dive';
import {useRoutes} from '../routes';
import {useShowTrip} from '../tripdetail/useShowTrip';

/** Opens a cell's dive in the planner. Once it is saved in `trip`, the table gives way to that trip. */
export const useOpenCell = (ids: DiveIds, trip?: Trip) => {
  const navigation = useRoutes();
  const showTrip = useShowTrip();
  const [openedId, setOpenedId] = useState('');
  const isSaved = useIsFocused() && trip?.diveIds.includes(openedId);
  const showSaved = useEffectEvent(() =>
    showTrip({tripId: ids.tripId, saved: {diveId: openedId}}),
  );
  useEffect(() => {
    if (isSaved) {
      showSaved();
    }
  }, [isSaved]);
  return (dive: Dive) => {
    const diveId = trip ? newId() : ids.diveId;
    setOpenedId(diveId);
    navigation.navigate('Planner', {
      ...ids,
      diveId,
      preset: {...dive, id: diveId},
    });
  };
};
