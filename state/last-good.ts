import {useCallback, useEffect, useState} from 'react';
import type {LastGood} from '../services/storage-service';
import {useLibrary} from './library';
import {useServices} from './services';
import {useWriteWhenIdle} from './when-idle';

/** Long enough for the screen that follows a save to have been drawn. */
const AFTER_SAVE_MS = 700;

export const LastGoodKeeper = () => {
  const {storage} = useServices();
  const library = useLibrary();
  useWriteWhenIdle(
    useCallback(() => storage.keepLastGood(library), [storage, library]),
    AFTER_SAVE_MS,
  );
  return null;
};

/** Undefined while it is being read, and null if there is none. */
export const useLastGood = () => {
  const {storage} = useServices();
  const [lastGood, setLastGood] = useState<LastGood | null>();
  useEffect(() => {
    storage.readLastGood().then(setLastGood);
  }, [storage]);
  return lastGood;
};
