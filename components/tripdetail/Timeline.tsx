import {type ReactElement, useRef, useState} from 'react';
import {FlatList, View} from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import type {Chain, Slot} from '../../engine';
import {midnightOf} from '../../models/clock';
import {isDived} from '../../models/dived';
import type {TripChanges} from '../../state/dived-changes';
import {layout} from '../../stylesheets/layout';
import {GAP, GUTTER, RADIUS} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {DivedChanges} from '../dived/DivedChanges';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {diveName} from '../plan/names';
import {useNowMin} from '../trips/useNowMin';
import {type EntryActions, TimelineEntry} from './TimelineEntry';
import {type Drag, EDGE, useReorder} from './useReorder';
import {useScrollToRow} from './useScrollToRow';
import {type SavedDive, useShownDive} from './useShownDive';

interface LiftedProps extends Pick<Drag, 'top' | 'bottom'> {
  name: string;
  fingerY: SharedValue<number>;
}

/** The name of the dive being dragged, under the finger. */
const Lifted = ({name, fingerY, top, bottom}: LiftedProps) => {
  const styles = useStyles();
  const follow = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: clamp(
          fingerY.get() - top - EDGE / 2,
          0,
          bottom - top - EDGE,
        ),
      },
    ],
  }));
  return (
    <Animated.View style={[styles.lifted, follow]}>
      <Text bold tone="onBrand">
        {name}
      </Text>
    </Animated.View>
  );
};

interface Props {
  chain: Chain;
  saved?: SavedDive;
  /** What the dives as dived have changed; null if there are none. */
  changes?: TripChanges | null;
  head: ReactElement;
  foot: ReactElement;
  actions: EntryActions;
  onMove(from: number, to: number): void;
}

/** A trip's dives by day. */
export const Timeline = ({
  chain,
  saved,
  changes,
  head,
  foot,
  actions,
  onMove,
}: Props) => {
  const locale = useLocale();
  const nowMin = useNowMin();
  const list = useRef<FlatList<Slot>>(null);
  const {drag, to, grip, frame, onScroll, onRowHeight} = useReorder(
    list,
    chain.slots.length,
    onMove,
  );
  // Each save plans and draws every mounted row again, so few are until the list moves.
  const [scrolledChain, setScrolledChain] = useState<Chain>();
  const windowSize = scrolledChain === chain ? 3 : 2;
  const scrolling = useScrollToRow(
    list,
    useShownDive(chain.slots, midnightOf(nowMin), saved),
  );
  // The note stands between what was dived and what is still to come.
  const lastDived = chain.slots.findLastIndex(
    ({dive}) => dive && isDived(dive),
  );
  const note = changes !== null && <DivedChanges changes={changes} />;

  return (
    <View ref={frame} collapsable={false} style={layout.fill}>
      <FlatList
        {...scrolling}
        ref={list}
        testID="scroller"
        data={chain.slots}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        // A lifted dive's own row holds the gesture, and must stay mounted and attached.
        windowSize={drag ? 7 : windowSize}
        removeClippedSubviews={false}
        scrollEnabled={!drag}
        scrollEventThrottle={16}
        onScroll={event => {
          onScroll(event);
          setScrolledChain(chain);
        }}
        ListHeaderComponent={
          <>
            {head}
            {lastDived < 0 && note}
          </>
        }
        ListFooterComponent={foot}
        renderItem={({index}) => (
          <>
            <TimelineEntry
              tripDive={chain.diveAt(index)}
              nowMin={nowMin}
              actions={actions}
              grip={chain.slots.length > 1 ? grip : null}
              isLifted={drag?.from === index}
              dropSide={drag && to === index ? Math.sign(to - drag.from) : 0}
              onHeight={onRowHeight}
            />
            {index === lastDived && note}
          </>
        )}
      />
      {drag && (
        <Lifted
          name={diveName(locale, chain.diveAt(drag.from))}
          fingerY={grip.fingerY}
          top={drag.top}
          bottom={drag.bottom}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  lifted: {
    position: 'absolute',
    top: 0,
    left: GUTTER,
    right: 4,
    padding: GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
}));
