import {useState} from 'react';
import type {ViewToken} from 'react-native';
import {useRoutes} from '../routes';

export const FIRST_SCREENFUL = 4;
const USUAL_HEIGHT = 170;
const MAX_WAITING = 2;
const LULL_MS = 300;
/** A row that can be read gives way to unreadable ones this much further off. */
const HEAD_START = 4;

interface Turn {
  index: number;
  isReadable: boolean;
  step(): void;
}

const newRows = (isFocused: () => boolean) => {
  const heights: number[] = [];
  let first = 0;
  let last = FIRST_SCREENFUL - 1;
  /** From the screen, in rows. */
  const distance = (index: number) => Math.max(0, first - index, index - last);

  const rank = ({index, isReadable}: Turn) =>
    distance(index) + (isReadable ? HEAD_START : 0);

  const waiting = new Set<Turn>();
  let frame = 0;
  const stepAtNextFrame = () => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() =>
      [...waiting].sort((a, b) => rank(a) - rank(b))[0]?.step(),
    );
  };

  // Steps cost more in all, so a list that falls behind a fling gives them up.
  let behindUntilMs = 0;
  const isBehind = () => {
    const unreadable = [...waiting].filter(turn => !turn.isReadable);
    if (unreadable.length > MAX_WAITING || Date.now() < behindUntilMs) {
      behindUntilMs = Date.now() + LULL_MS;
      return true;
    }
    return false;
  };

  // A screen under another can measure as empty, which is ignored.
  return {
    measured: (index: number, height: number) => {
      heights[index] = height || heights[index];
    },
    seen: ({viewableItems}: {viewableItems: ViewToken[]}) => {
      if (isFocused()) {
        first = viewableItems[0]?.index ?? first;
        last = viewableItems.at(-1)?.index ?? last;
      }
    },
    heightOf: (index: number) => heights[index] ?? USUAL_HEIGHT,
    isInView: (index: number) => distance(index) === 0,
    isUrgent: (index: number) => isBehind() || distance(index) === 0,
    /** One row takes a step in each frame, the nearest first. Gives a way to withdraw. */
    inTurn: (turn: Turn) => {
      waiting.add(turn);
      stepAtNextFrame();
      return () => {
        waiting.delete(turn);
        stepAtNextFrame();
      };
    },
  };
};

export type Rows = ReturnType<typeof newRows>;

/** Where a list's rows are. It is not state, since scrolling should draw nothing. */
export const useRows = () => {
  const {isFocused} = useRoutes();
  return useState(() => newRows(isFocused))[0];
};
