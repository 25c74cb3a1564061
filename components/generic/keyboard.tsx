import {
  type PropsWithChildren,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../../stylesheets/layout';
import {GUTTER, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useWords} from './words';

/** Shrinks to what the keyboard leaves. Edge-to-edge Android no longer does so itself. */
export const KeyboardFrame = ({children}: PropsWithChildren) => (
  <KeyboardAvoidingView behavior="padding" style={layout.fill}>
    {children}
  </KeyboardAvoidingView>
);

/**
 * The last thing in a frame: room for the home bar, or while typing a way to
 * put the keyboard away, which iOS number pads lack.
 */
export const BottomEdge = () => {
  const styles = useStyles();
  const {t} = useWords();
  const {bottom} = useSafeAreaInsets();
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isTyping ? (
    <Touchable style={styles.done} onPress={Keyboard.dismiss}>
      <Text bold tone="label">
        {t('common.done')}
      </Text>
    </Touchable>
  ) : (
    <View style={{height: bottom}} />
  );
};

/** Leaves room under a field for its error. */
const CLEARANCE = 48;

type Props = ScrollViewProps & {scrollRef?: RefObject<ScrollView | null>};

/** Scrolls a form, and brings the field in use back into view when it shrinks. */
export const FormScroll = ({scrollRef, ...props}: Props) => {
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  const content = useRef<View>(null);
  const offset = useRef(0);

  const reveal = (visibleHeight: number) =>
    content.current &&
    Keyboard.isVisible() &&
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + CLEARANCE - visibleHeight;
        if (y > offset.current) {
          scroll.current?.scrollTo({y: Math.min(y, top)});
        }
      },
    );

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => reveal(event.nativeEvent.layout.height)}
      {...props}>
      <View ref={content} collapsable={false} style={layout.padded}>
        {props.children}
      </View>
    </ScrollView>
  );
};

const useStyles = themedStyles(colors => ({
  done: {
    minHeight: TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: colors.badge,
  },
}));
