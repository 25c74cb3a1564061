import {
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  View,
} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {WrongFields} from './Field';
import {useKeyboard} from './keyboard';
import {FormParts, type Parts} from './OnScreenFirst';

/** Leaves room under a field for its error. */
const CLEARANCE = 48;

export interface Form {
  /** Scrolls to a field that has an error, or else to this view. */
  showErrorOr(view: View | null): void;
}

type Props = ScrollViewProps & {ref?: Ref<Form>};

/** Scrolls a form, and brings the field in use back into view when it shrinks. */
export const FormScroll = ({ref, ...props}: Props) => {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  const [visibleHeight, setVisibleHeight] = useState(0);
  const {isTyping} = useKeyboard();

  const [wrongFields] = useState(() => new Set<View | null>());
  const [parts] = useState<Parts>(() => new Map());

  const locateParts = () =>
    scroll.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, y, _width, height) =>
        parts.forEach((setBelow, view) =>
          // A hidden part measures as empty, and will return to where it was.
          view?.measureInWindow(
            (_left, top, width) => width && setBelow(top > y + height),
          ),
        ),
      );

  useImperativeHandle(ref, () => ({
    showErrorOr: view => {
      const [target = view] = wrongFields;
      Keyboard.dismiss();
      if (content.current) {
        target?.measureLayout(content.current, (_left, y) =>
          scroll.current?.scrollTo({y}),
        );
      }
    },
  }));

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
      testID="scroller"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        offset.current = event.nativeEvent.contentOffset.y;
        locateParts();
      }}
      onLayout={({nativeEvent}) => {
        setVisibleHeight(nativeEvent.layout.height);
        locateParts();
      }}
      onContentSizeChange={locateParts}
      {...props}>
      <View ref={content} collapsable={false} style={layout.padded}>
        <WrongFields value={wrongFields}>
          <FormParts value={parts}>{props.children}</FormParts>
        </WrongFields>
      </View>
    </ScrollView>
  );
};
