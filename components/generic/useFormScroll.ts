import {useEffect, useEffectEvent, useRef} from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';
import {useKeyboard} from './keyboard';

/** Room over an input for its label, and under it for its error. */
const ABOVE = 24;
const BELOW = 48;

/** React Native's types lack this method. */
type Scroll = ScrollView & {getInnerViewRef(): View | null};

/** Scrolls parts of a form clear of the keyboard and of its pinned block. */
export const useFormScroll = (isPinned: boolean) => {
  const scrollRef = useRef<Scroll>(null);
  const frame = useRef({offset: 0, height: 0, pinnedHeight: 0, bodyTop: 0});
  const {isTyping} = useKeyboard();

  const coveredHeight = () => (isPinned ? frame.current.pinnedHeight : 0);
  const scrollTo = (y: number) =>
    scrollRef.current?.scrollTo({y: Math.max(0, y)});
  const locate = (
    view: Pick<View, 'measureLayout'> | null,
    onFound: (top: number, height: number) => void,
  ) => {
    const content = scrollRef.current?.getInnerViewRef();
    if (content) {
      view?.measureLayout(
        content,
        (_left, top, _width, height) => onFound(top, height),
        // The view belongs to another form, such as a sheet's.
        () => {},
      );
    }
  };

  const showFocused = () => {
    if (!isTyping) {
      return;
    }
    locate(TextInput.State.currentlyFocusedInput(), (top, inputHeight) => {
      const {offset, height, bodyTop} = frame.current;
      const least = top + inputHeight + BELOW - height;
      const most = top - coveredHeight();
      if (offset < least) {
        scrollTo(Math.min(least, most));
      } else if (offset > most && top >= bodyTop) {
        scrollTo(most - ABOVE);
      }
    });
  };

  // iOS shrinks the frame before it reports the keyboard, and Android after.
  const onKeyboard = useEffectEvent(showFocused);
  useEffect(() => onKeyboard(), [isTyping]);

  return {
    scrollRef,
    showFocused,
    showAtTop: (view: View | null) =>
      locate(view, top => scrollTo(top - coveredHeight())),
    onLayout: ({nativeEvent}: LayoutChangeEvent) => {
      frame.current.height = nativeEvent.layout.height;
      showFocused();
    },
    onPinnedLayout: ({nativeEvent}: LayoutChangeEvent) => {
      frame.current.pinnedHeight = nativeEvent.layout.height;
    },
    onBodyLayout: ({nativeEvent}: LayoutChangeEvent) => {
      frame.current.bodyTop = nativeEvent.layout.y;
    },
    onScroll: ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
      frame.current.offset = nativeEvent.contentOffset.y;
    },
  };
};
