import {startTransition, useEffect, useState} from 'react';
import type {Work} from '../engine';

/** Leaves part of each frame for taps and drawing. */
const SLICE_MS = 12;

interface Watcher<T> {
  onDone(value: T): void;
  onError(error: unknown): void;
  /** After each slice, with the number of pauses so far. */
  onProgress?(steps: number): void;
}

/** Runs work in slices, starting after the next frame. Gives a way to cancel it. */
export const runWork = <T>(work: Work<T>, watcher: Watcher<T>) => {
  let steps = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const slice = () => {
    // Android fires timers only on frames. Set after a slice that ran over
    // one, this would wait for the frame after it.
    timer = setTimeout(slice, 0);
    try {
      for (const until = Date.now() + SLICE_MS; Date.now() < until; steps++) {
        const step = work.next();
        if (step.done) {
          clearTimeout(timer);
          watcher.onDone(step.value);
          return;
        }
      }
      watcher.onProgress?.(steps);
    } catch (error) {
      clearTimeout(timer);
      watcher.onError(error);
    }
  };
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(slice, 0);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
};

interface Outcome<T> {
  start: () => Work<T>;
  value: T;
}

/**
 * The answer to `start`, which must be memoised. It is undefined while
 * pending, so that an answer to earlier inputs can never be shown.
 */
export const useWork = <T>(start: (() => Work<T>) | null, isWanted = true) => {
  const [outcome, setOutcome] = useState<Outcome<T>>();
  const isDone = outcome?.start === start;
  const isDue = isWanted && !isDone;
  useEffect(
    () =>
      start && isDue
        ? runWork(start(), {
            // As a transition, drawing a long answer gives way to the next edit.
            onDone: value => startTransition(() => setOutcome({start, value})),
            onError: error =>
              setOutcome(() => {
                throw error;
              }),
          })
        : undefined,
    [start, isDue],
  );
  return isDone ? outcome.value : undefined;
};
