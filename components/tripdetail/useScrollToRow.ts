import {type RefObject, useCallback, useEffect, useRef} from 'react';
import type {FlatList, FlatListProps} from 'react-native';
import type {Slot} from '../../engine';

const RETRY_MS = 60;

/** The first row is shown under the list's head. */
const scrollTo = (list: FlatList<Slot> | null, index: number) =>
  index
    ? list?.scrollToIndex({index, animated: false})
    : list?.scrollToOffset({offset: 0, animated: false});

/**
 * Scrolls to a row whenever `target` is a new one. Rows differ in height, so
 * the list goes as far as it has measured until it has measured that row.
 */
export const useScrollToRow = (
  list: RefObject<FlatList<Slot> | null>,
  target: {index: number} | undefined,
) => {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const giveUp = () => clearTimeout(timer.current);
  const tryFor = useCallback(
    (index: number) => {
      timer.current = setTimeout(
        () =>
          index < (list.current?.props.data?.length ?? 0) &&
          scrollTo(list.current, index),
        RETRY_MS,
      );
    },
    [list],
  );
  useEffect(() => {
    target && tryFor(target.index);
    return () => clearTimeout(timer.current);
  }, [target, tryFor]);

  const onScrollToIndexFailed: FlatListProps<Slot>['onScrollToIndexFailed'] = ({
    index,
    highestMeasuredFrameIndex,
  }) => {
    if (highestMeasuredFrameIndex < index) {
      list.current?.scrollToIndex({
        index: highestMeasuredFrameIndex,
        animated: false,
      });
    }
    tryFor(index);
  };
  return {onScrollToIndexFailed, onTouchStart: giveUp};
};
