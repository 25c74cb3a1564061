import {useEffect, useMemo, useRef, useState} from 'react';
import type {FlatList, FlatListProps, View} from 'react-native';
import {clamp, useSharedValue} from 'react-native-reanimated';
import type {Slot} from '../../engine';
import type {Rows} from './useRows';

/** Within this of the list's top or bottom, a held dive scrolls the list. */
const EDGE = 48;
const SCROLL_STEP = 10;
const TICK_MS = 16;

/** What a row's handle reports. Finger positions are in the window. */
export interface Grip {
  lift(from: number, fingerY: number): void;
  move(fingerY: number): void;
  drop(isCancelled: boolean): void;
}

/** Where a row lands after `distance`: past each neighbour that it half covers. */
const landing = (
  heightOf: Rows['heightOf'],
  from: number,
  distance: number,
  count: number,
) => {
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

/**
 * Drag to reorder, in a list that draws only the rows near the screen. The
 * reordering libraries need every row mounted, which a long trip cannot afford.
 */
export const useReorder = (
  count: number,
  heightOf: Rows['heightOf'],
  onMove: (from: number, to: number) => void,
) => {
  const list = useRef<FlatList<Slot>>(null);
  const frame = useRef<View>(null);
  const [drag, setDrag] = useState<{from: number; to: number}>();
  const fingerInFrame = useSharedValue(0);
  const [live] = useState(() => ({
    from: null as number | null,
    /** The finger's place in the scrolled content when it lifted the row. */
    liftedAt: 0,
    fingerY: 0,
    scrolled: 0,
    top: 0,
    bottom: Infinity,
  }));

  const grip = useMemo((): Grip => {
    const target = (from: number) =>
      landing(
        heightOf,
        from,
        live.fingerY + live.scrolled - live.liftedAt,
        count,
      );
    return {
      lift: (from, fingerY) => {
        Object.assign(live, {from, fingerY, liftedAt: fingerY + live.scrolled});
        frame.current?.measureInWindow((_x, top, _width, height) =>
          Object.assign(live, {top, bottom: top + height}),
        );
      },
      move: fingerY => {
        const {from} = Object.assign(live, {fingerY});
        fingerInFrame.set(
          clamp(fingerY, live.top + EDGE / 2, live.bottom - EDGE / 2) -
            live.top,
        );
        const next = from === null ? undefined : {from, to: target(from)};
        setDrag(current => (current?.to === next?.to ? current : next));
      },
      drop: isCancelled => {
        const {from} = live;
        live.from = null;
        setDrag(undefined);
        if (from !== null && !isCancelled && target(from) !== from) {
          onMove(from, target(from));
        }
      },
    };
  }, [live, count, heightOf, onMove, fingerInFrame]);

  const isDragging = drag !== undefined;
  useEffect(() => {
    const tick = () => {
      const {fingerY, top, bottom, scrolled} = live;
      const way =
        Number(fingerY > bottom - EDGE) - Number(fingerY < top + EDGE);
      // Further off, the list would unmount the row that holds the gesture.
      const isNear =
        way * (fingerY + scrolled - live.liftedAt) < 2.5 * (bottom - top);
      if (way && isNear) {
        list.current?.scrollToOffset({
          offset: Math.max(0, scrolled + way * SCROLL_STEP),
          animated: false,
        });
        grip.move(fingerY);
      }
    };
    const timer = isDragging ? setInterval(tick, TICK_MS) : undefined;
    return () => clearInterval(timer);
  }, [isDragging, live, grip]);

  const onScroll: FlatListProps<Slot>['onScroll'] = ({nativeEvent}) => {
    live.scrolled = nativeEvent.contentOffset.y;
  };
  return {
    drag,
    grip,
    frame,
    fingerInFrame,
    listProps: {ref: list, onScroll, scrollEventThrottle: TICK_MS},
  };
};
