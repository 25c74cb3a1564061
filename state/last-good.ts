import {useEffect, useState} from 'react';
import type {LastGood} from '../services/storage-service';
import {useServices} from './services';

/** Undefined while it is being read, and null if there is none. */
export const useLastGood = () => {
  const {storage} = useServices();
  const [lastGood, setLastGood] = useState<LastGood | null>();
  useEffect(() => {
    storage.readLastGood().then(setLastGood);
  }, [storage]);
  return lastGood;
};
