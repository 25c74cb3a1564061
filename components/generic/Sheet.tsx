import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {layout} from '../../stylesheets/layout';
import {GUTTER, MAX_WIDTH} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {IconButton} from './Button';
import {Footer} from './Footer';
import {FormScroll} from './FormScroll';
import {useKeyboard} from './keyboard';
import {useLocale} from './locale';
import type {Message} from './Note';
import {Overlay} from './Overlay';
import {useTapGuard} from './TapGuard';
import {Text} from './Text';

const RISE = 60;
const DISMISS_AFTER = 80;
const SETTLE = {duration: 160};

export interface SheetProps {
  title: string;
  /** The user asks to close it: by its button, a drag, a tap outside or Back. */
  onClose(): void;
  footer?: ReactNode;
  notice?: Message;
}

/** A bottom sheet, open for as long as it is mounted. */
export const Sheet = ({
  title,
  onClose,
  footer,
  notice,
  children,
}: PropsWithChildren<SheetProps>) => {
  const styles = useStyles();
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const {isCramped} = useKeyboard();
  useTapGuard(title);
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, SETTLE)), [drop]);
  const slide = useAnimatedStyle(() => ({
    transform: [{translateY: drop.get()}],
  }));
  const drag = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      drop.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      drop.set(withTiming(0, SETTLE));
      if (event.translationY > DISMISS_AFTER) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <Overlay label={title} onBack={onClose}>
      <View
        style={[
          styles.stage,
          {
            paddingTop: insets.top + GUTTER,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View
          style={[styles.sheet, slide]}
          onAccessibilityEscape={onClose}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={isCramped && layout.hidden}>
              <View style={styles.grabber} />
              <View style={[layout.row, styles.head]}>
                <Text kind="heading" numberOfLines={3} style={layout.fill}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <FormScroll tabIndex={0} bodyStyle={styles.body}>
            {children}
          </FormScroll>
          <Footer notice={notice}>{footer}</Footer>
        </Animated.View>
      </View>
    </Overlay>
  );
};

const useStyles = themedStyles(colors => ({
  stage: {flex: 1, justifyContent: 'flex-end', alignItems: 'center'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    backgroundColor: colors.sheet,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 8,
    borderRadius: 3,
    backgroundColor: colors.hairline,
  },
  head: {paddingLeft: GUTTER, paddingRight: 4},
  body: {paddingTop: 4},
}));
