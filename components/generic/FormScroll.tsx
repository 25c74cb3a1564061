import {type RefObject, useEffect, useRef, useState} from 'react';
import {ScrollView, type ScrollViewProps, TextInput, View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {useKeyboard} from './keyboard';

/** Leaves room under a field for its error. */
const CLEARANCE = 48;

type Props = ScrollViewProps & {scrollRef?: RefObject<ScrollView | null>};

/** Scrolls a form, and brings the field in use back into view when it shrinks. */
export const FormScroll = ({scrollRef, ...props}: Props) => {
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  const content = useRef<View>(null);
  const offset = useRef(0);

  const [visibleHeight, setVisibleHeight] = useState(0);
  const {isTyping} = useKeyboard();

  // iOS shrinks the frame before it reports the keyboard, and Android after.
  useEffect(() => {
    if (isTyping && content.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = top + height + CLEARANCE - visibleHeight;
          if (y > offset.current) {
            scroll.current?.scrollTo({y: Math.min(y, top)});
          }
        },
        // The field belongs to another form, such as a sheet's.
        () => {},
      );
    }
  }, [isTyping, visibleHeight, scroll]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
      {...props}>
      <View ref={content} collapsable={false} style={layout.padded}>
        {props.children}
      </View>
    </ScrollView>
  );
};
