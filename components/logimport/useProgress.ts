import {useEffect, useRef, useState} from 'react';
import type {Work} from '../../engine';
import {runWork} from '../../state/work';

interface Handlers<T> {
  onDone(value: T): void;
  onError(error: unknown): void;
}

/** Runs work that tells how far it is. It ends with its component, or on `cancel`. */
export const useProgress = () => {
  const [percent, setPercent] = useState<number | null>(null);
  const stop = useRef<() => void>(undefined);
  useEffect(() => () => stop.current?.(), []);

  const [controls] = useState(() => ({
    start<T>(work: Generator<number, T, void>, handlers: Handlers<T>) {
      let share = 0;
      function* watched(): Work<T> {
        for (let step = work.next(); ; step = work.next()) {
          if (step.done) {
            return step.value;
          }
          share = step.value;
          yield;
        }
      }
      stop.current?.();
      setPercent(0);
      stop.current = runWork(watched(), {
        ...handlers,
        onProgress: () => setPercent(Math.floor(100 * share)),
      });
    },
    cancel() {
      stop.current?.();
      setPercent(null);
    },
  }));
  return {percent, ...controls};
};
