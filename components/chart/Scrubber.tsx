import {type PropsWithChildren, useCallback} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {themedStyles} from '../../stylesheets/theme';
import {useLatest} from '../generic/useLatest';
import {MARGIN} from './scale';

/** A finger that goes this far sideways reads the chart, and this far up or down scrolls. */
const SLOP = 8;
const GLIDE = {duration: 80};

const minuteAt = (share: number, totalMin: number) =>
  share < 1 ? Math.min(totalMin, Math.round(share * totalMin)) : totalMin;

interface CursorProps {
  share: number;
  fingerShare: SharedValue<number | null>;
  plotWidth: SharedValue<number>;
}

/** Follows the finger on the UI thread, and then settles on the minute that is read. */
const Cursor = ({share, fingerShare, plotWidth}: CursorProps) => {
  const styles = useStyles();
  const place = useAnimatedStyle(() => {
    const held = fingerShare.get();
    const translateX =
      held === null
        ? withTiming(share * plotWidth.get(), GLIDE)
        : held * plotWidth.get();
    return {transform: [{translateX}]};
  });
  return <Animated.View style={[styles.cursor, place]} />;
};

interface Props {
  totalMin: number;
  /** Where the cursor stands; null for none. */
  timeMin: number | null;
  /** Both get a whole minute, or the end of the dive. */
  onDrag(timeMin: number): void;
  onTap(timeMin: number): void;
}

/** Lets a finger pick a run time on the charts inside. */
export const Scrubber = ({
  totalMin,
  timeMin,
  onDrag,
  onTap,
  children,
}: PropsWithChildren<Props>) => {
  const plotWidth = useSharedValue(1);
  const fingerShare = useSharedValue<number | null>(null);
  // The worklets deal in shares of the width, so that an edit rebuilds none of them.
  const latest = useLatest({totalMin, onDrag, onTap});
  const report = useCallback(
    (handler: 'onDrag' | 'onTap', share: number) =>
      latest.current[handler](minuteAt(share, latest.current.totalMin)),
    [latest],
  );

  const shareAt = (x: number) => {
    'worklet';
    return Math.min(1, Math.max(0, (x - MARGIN.left) / plotWidth.get()));
  };
  const follow = ({x}: {x: number}) => {
    'worklet';
    fingerShare.set(shareAt(x));
    scheduleOnRN(report, 'onDrag', shareAt(x));
  };
  const drag = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: follow,
    onUpdate: follow,
    onFinalize: () => {
      'worklet';
      fingerShare.set(null);
    },
  });
  const tap = useTapGesture({
    maxDistance: SLOP,
    onActivate: ({x}) => {
      'worklet';
      scheduleOnRN(report, 'onTap', shareAt(x));
    },
  });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          plotWidth.set(layout.width - MARGIN.left - MARGIN.right)
        }>
        {children}
        {timeMin !== null && (
          <Cursor
            share={timeMin / totalMin}
            fingerShare={fingerShare}
            plotWidth={plotWidth}
          />
        )}
      </View>
    </GestureDetector>
  );
};

const useStyles = themedStyles(colors => ({
  cursor: {
    position: 'absolute',
    top: MARGIN.top,
    bottom: 0,
    left: MARGIN.left - 1,
    width: 1.5,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
