import {useEffect} from 'react';
import {useRecoilValue} from 'recoil';
import {tripsState} from './atoms';
import {useServices} from './services';

const FLUSH_EVERY_MS = 3000;

/** Writes the result cache now and then, if it changed. Losing it is harmless. */
export const CacheFlush = () => {
  const {cache} = useServices();
  const trips = useRecoilValue(tripsState);
  useEffect(() => {
    const ids = trips.map(trip => trip.id);
    const timer = setInterval(() => cache.flush(ids), FLUSH_EVERY_MS);
    return () => clearInterval(timer);
  }, [cache, trips]);
  return null;
};
