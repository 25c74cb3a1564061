import {useEffect, useRef, useState} from 'react';
import type {Work} from '../../engine';
import {runWork} from '../../state/work';

interface Handlers<T> {
  onDone(value: T): void;
  onError(error: unknown): void;
}

type Progressing<T> = Generator<number, T, void>;

function* watched<T>(
  work: Progressing<T>,
  onShare: (share: number) => void,
): Work<T> {
  let step = work.next();
  for (; !step.done; step = work.next()) {
    onShare(step.value);
    yield;
  }
  return step.value;
}

/** Runs work that tells how far it is. It ends with its component, or on `cancel`. */
export const useProgress = () => {
  const [percent, setPercent] = useState<number | null>(null);
  const stop = useRef<() => void>(undefined);
  useEffect(() => () => stop.current?.(), []);

  const [controls] = useState(() => ({
    start<T>(work: Progressing<T>, handlers: Handlers<T>) {
      let share = 0;
      stop.current?.();
      setPercent(0);
      stop.current = runWork(
        watched(work, done => (share = done)),
        {
          ...handlers,
          onProgress: () => setPercent(Math.floor(100 * share)),
        },
      );
    },
    cancel() {
      stop.current?.();
      setPercent(null);
    },
  }));
  return {percent, ...controls};
};
