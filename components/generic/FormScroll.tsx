import {type ReactNode, type Ref, useImperativeHandle, useRef} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {GUTTER} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {fitsTwoFields} from './Field';
import {FormContext} from './form-context';
import {useFormScroll} from './useFormScroll';

/** In a lower window, a pinned block and the keyboard would leave nothing to see. */
const PINS_FROM_HEIGHT = 600;
const PINNED_INDICES = [1];

export interface Form {
  /** Scrolls to a field that has an error, or else to this view. */
  showErrorOr(view: View | null): void;
}

interface Props extends Pick<ScrollViewProps, 'children' | 'tabIndex'> {
  ref?: Ref<Form>;
  /** Stands over `pinned`, and scrolls away. */
  header?: ReactNode;
  /** Stays in view while the children scroll, where the screen has room. */
  pinned?: ReactNode;
  /** For the view around the children, which has a gutter and gaps. */
  bodyStyle?: StyleProp<ViewStyle>;
}

/** Scrolls a form, and keeps the field in use in view. */
export const FormScroll = ({
  ref,
  header,
  pinned,
  bodyStyle,
  tabIndex,
  children,
}: Props) => {
  const styles = useStyles();
  const window = useWindowDimensions();
  const hasPinned = Boolean(pinned);
  // Pinning mounts the block anew, so nothing that typing changes may decide it.
  const isPinned =
    hasPinned && window.height >= PINS_FROM_HEIGHT && fitsTwoFields(window);
  const {scrollRef, showFocused, showAtTop, ...events} =
    useFormScroll(isPinned);

  const invalidFields = useRef(new Set<View>());
  const reportError = (field: View) => {
    invalidFields.current.add(field);
    return () => {
      invalidFields.current.delete(field);
    };
  };
  useImperativeHandle(ref, () => ({
    showErrorOr: view => {
      const [invalid] = invalidFields.current;
      Keyboard.dismiss();
      showAtTop(invalid ?? view);
    },
  }));

  return (
    <FormContext value={{reportError, reportFocus: showFocused}}>
      <ScrollView
        ref={scrollRef}
        testID="scroller"
        tabIndex={tabIndex}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={isPinned ? PINNED_INDICES : undefined}
        scrollEventThrottle={100}
        onScroll={events.onScroll}
        onLayout={events.onLayout}>
        <View style={styles.header}>{header}</View>
        <View onLayout={events.onPinnedLayout}>
          {hasPinned && <View style={styles.pinned}>{pinned}</View>}
        </View>
        <View
          style={[layout.padded, hasPinned && styles.underPinned, bodyStyle]}
          onLayout={events.onBodyLayout}>
          {children}
        </View>
      </ScrollView>
    </FormContext>
  );
};

const useStyles = themedStyles(colors => ({
  header: {paddingHorizontal: GUTTER},
  pinned: {
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 8,
    backgroundColor: colors.page,
  },
  underPinned: {paddingTop: 0},
}));
