import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {wallClockMin} from '../../models/clock';

const MINUTE_MS = 60_000;

const readClock = () => Math.floor(wallClockMin());

/** The phone's wall clock, kept current. */
export const useNowMin = (): number => {
  const [nowMin, setNowMin] = useState(readClock);
  useEffect(() => {
    const update = () => setNowMin(readClock());
    const timer = setInterval(update, MINUTE_MS);
    const listener = AppState.addEventListener('change', update);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, []);
  return nowMin;
};
