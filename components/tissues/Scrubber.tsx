import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {momentAt, type PlannedDive, type Surfaced, waterAt} from '../../engine';
import {layout} from '../../stylesheets/layout';
import {themedStyles} from '../../stylesheets/theme';
import {ProfileChart} from '../chart/ProfileChart';
import {MARGIN} from '../chart/scale';
import {IconButton} from '../generic/Button';
import {Amount} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {CompartmentBars} from './CompartmentBars';
import {HeatMap} from './HeatMap';
import {ReadOut} from './ReadOut';

const GLIDE = {duration: 80};

/** The profile over its heat map, read minute by minute by dragging or stepping. */
export const Scrubber = ({
  tripDive,
  plan,
}: {
  tripDive: PlannedDive;
  plan: Surfaced;
}) => {
  const screen = useWindowDimensions();
  const styles = useStyles();
  const {t, f} = useLocale();
  const totalMin = plan.totalRunTimeMin;
  const [timeMin, setTimeMin] = useState(totalMin);
  const plotWidth = useSharedValue(1);
  const cursorShare = useSharedValue(1);
  const cursor = useAnimatedStyle(() => ({
    transform: [{translateX: (cursorShare.get() - 1) * plotWidth.get()}],
  }));

  const show = (minutes: number, glides = true) => {
    const within = Math.min(totalMin, Math.max(0, minutes));
    const share = within / totalMin;
    cursorShare.set(glides ? withTiming(share, GLIDE) : share);
    setTimeMin(within);
  };
  const follow = ({x}: {x: number}) => {
    const minutes = ((x - MARGIN.left) / plotWidth.get()) * totalMin;
    show(minutes < totalMin ? Math.round(minutes) : totalMin, false);
  };
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-4, 4],
    onBegin: follow,
    onUpdate: follow,
  });

  const moment = momentAt(plan.segments, waterAt(tripDive), timeMin);
  const height = Math.max(130, screen.height * 0.24);
  return (
    <>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View collapsable={false}>
          <ProfileChart tripDive={tripDive} plan={plan} height={height} />
          <HeatMap tripDive={tripDive} plan={plan} />
          <View
            style={styles.plot}
            onLayout={({nativeEvent}) =>
              plotWidth.set(nativeEvent.layout.width)
            }>
            <Animated.View style={[styles.cursor, cursor]} />
          </View>
        </View>
      </GestureDetector>
      <View style={[layout.row, layout.snug]}>
        <IconButton
          icon="back"
          label={t('tissues.earlier')}
          disabled={timeMin === 0}
          onPress={() => show(Math.ceil(timeMin) - 1)}
        />
        <Amount
          kind="figure"
          aria-live="polite"
          style={[layout.fill, layout.centred]}>
          {f.time(timeMin)}
        </Amount>
        <IconButton
          icon="forward"
          label={t('tissues.later')}
          disabled={timeMin === totalMin}
          onPress={() => show(timeMin + 1)}
        />
      </View>
      <ReadOut moment={moment} />
      <CompartmentBars moment={moment} />
      <Text kind="small" tone="muted">
        {t('tissues.hint')}
      </Text>
    </>
  );
};

const useStyles = themedStyles(colors => ({
  plot: {
    position: 'absolute',
    top: MARGIN.top,
    bottom: 0,
    left: MARGIN.left,
    right: MARGIN.right,
    pointerEvents: 'none',
  },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    right: -1,
    backgroundColor: colors.text,
  },
}));
