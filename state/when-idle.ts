import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Runs `write` once it has been the same for `delayMs`, or at once if the app leaves the screen. */
export const useWriteWhenIdle = (write: () => unknown, delayMs: number) =>
  useEffect(() => {
    const cancel = () => {
      clearTimeout(timer);
      listener.remove();
    };
    const run = () => {
      cancel();
      write();
    };
    const timer = setTimeout(run, delayMs);
    const listener = AppState.addEventListener('change', run);
    return cancel;
  }, [write, delayMs]);
