import {type RefObject, useEffect, useRef, useState} from 'react';
import type {FlatList, FlatListProps, View} from 'react-native';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import type {Slot} from '../../engine';
import {useLatest} from '../generic/useLatest';

/** Within this of the list's top or bottom, a held dive scrolls the list. */
export const EDGE = 48;
const SCROLL_STEP = 10;
const TICK_MS = 16;
const USUAL_ROW_HEIGHT = 170;

/** What a row's handle reports. Finger positions are in the window. */
export interface Grip {
  fingerY: SharedValue<number>;
  lift(from: number, atY: number): void;
  drop(isCancelled: boolean): void;
}

export interface Drag {
  from: number;
  /** The finger's place in the scrolled content when it lifted the row. */
  liftedAt: number;
  /** The list's edges in the window. */
  top: number;
  bottom: number;
}

/** Where a row lands after `distance`: past each neighbour that it half covers. */
const landing = (
  heights: number[],
  from: number,
  distance: number,
  count: number,
) => {
  const heightOf = (index: number) => heights[index] || USUAL_ROW_HEIGHT;
  const step = Math.sign(distance);
  let left = Math.abs(distance);
  let to = from;
  while (
    to + step >= 0 &&
    to + step < count &&
    left > heightOf(to + step) / 2
  ) {
    to += step;
    left -= heightOf(to);
  }
  return to;
};

/** Drag to reorder. The rows stay where they are, since their days and intervals do. */
export const useReorder = (
  list: RefObject<FlatList<Slot> | null>,
  count: number,
  onMove: (from: number, to: number) => void,
) => {
  const frame = useRef<View>(null);
  const heights = useRef<number[]>([]);
  const scrolled = useRef(0);
  const fingerY = useSharedValue(0);
  const [drag, setDrag] = useState<Drag>();
  const [to, setTo] = useState(0);

  const distanceOf = ({liftedAt}: Drag) =>
    fingerY.get() + scrolled.current - liftedAt;
  const targetOf = (held: Drag) =>
    landing(heights.current, held.from, distanceOf(held), count);

  const lift = (from: number, atY: number) =>
    frame.current?.measureInWindow((_x, top, _width, height) => {
      setDrag({
        from,
        liftedAt: atY + scrolled.current,
        top,
        bottom: top + height,
      });
      setTo(from);
    });
  const drop = useLatest((isCancelled: boolean) => {
    setDrag(undefined);
    if (drag && !isCancelled && targetOf(drag) !== drag.from) {
      onMove(drag.from, targetOf(drag));
    }
  });
  const follow = useLatest((held: Drag) => {
    const {top, bottom} = held;
    const way =
      Number(fingerY.get() > bottom - EDGE) -
      Number(fingerY.get() < top + EDGE);
    const travelled = way * distanceOf(held);
    // Further off, the list would unmount the row that holds the gesture.
    if (way && distanceOf(held) !== 0 && travelled < 2.5 * (bottom - top)) {
      list.current?.scrollToOffset({
        offset: Math.max(0, scrolled.current + way * SCROLL_STEP),
        animated: false,
      });
    }
    setTo(targetOf(held));
  });
  useEffect(() => {
    const timer = drag && setInterval(() => follow.current(drag), TICK_MS);
    return () => clearInterval(timer);
  }, [drag, follow]);

  const onScroll: FlatListProps<Slot>['onScroll'] = ({nativeEvent}) => {
    scrolled.current = nativeEvent.contentOffset.y;
  };
  const onRowHeight = (index: number, height: number) => {
    heights.current[index] = height;
  };
  const grip: Grip = {
    fingerY,
    lift,
    drop: isCancelled => drop.current(isCancelled),
  };
  return {drag, to, grip, frame, onScroll, onRowHeight};
};
