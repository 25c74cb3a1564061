import {useCallback} from 'react';
import {recordText} from '../services/storage/record-text';
import {useServices} from './services';
import {useWork} from './work';

/** Converts the stored dives ahead of time, so that the first save is as quick as the rest. */
export const SavePreparation = () => {
  const {dives} = useServices().storage.library;
  useWork(
    useCallback(
      function* () {
        for (const dive of dives) {
          recordText(dive);
          yield;
        }
      },
      [dives],
    ),
  );
  return null;
};
