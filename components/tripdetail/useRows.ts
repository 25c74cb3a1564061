import {useState} from 'react';
import type {ViewToken} from 'react-native';
import {useRoutes} from '../routes';

export const FIRST_SCREENFUL = 4;
const USUAL_HEIGHT = 170;

const newRows = (isFocused: () => boolean) => {
  const heights: number[] = [];
  let first = 0;
  let last = FIRST_SCREENFUL - 1;
  let steps: (() => void)[] = [];
  let isRunning = false;
  const run = () => {
    isRunning = steps.length > 0;
    if (isRunning) {
      requestAnimationFrame(() => {
        steps.shift()?.();
        run();
      });
    }
  };
  return {
    /** Queues steps behind those of other rows. Gives a way to cancel them. */
    onePerFrame: (more: (() => void)[]) => {
      steps.push(...more);
      if (!isRunning) {
        run();
      }
      return () => {
        steps = steps.filter(step => !more.includes(step));
      };
    },
    heightOf: (index: number) => heights[index] ?? USUAL_HEIGHT,
    isInView: ({index}: {index: number}) => index >= first && index <= last,
    // A screen under another can measure as empty.
    measured: (index: number, height: number) => {
      heights[index] = height || heights[index];
    },
    seen: ({viewableItems}: {viewableItems: ViewToken[]}) => {
      if (isFocused()) {
        first = viewableItems[0]?.index ?? first;
        last = viewableItems.at(-1)?.index ?? last;
      }
    },
  };
};

export type Rows = ReturnType<typeof newRows>;

/** What the list has measured. It changes with scrolling, which should draw nothing. */
export const useRows = () => {
  const {isFocused} = useRoutes();
  return useState(() => newRows(isFocused))[0];
};
