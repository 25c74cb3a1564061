import {type ReactElement, useMemo} from 'react';
import {FlatList, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import type {Chain, TripDive} from '../../engine';
import {layout} from '../../stylesheets/layout';
import {GAP, GUTTER, RADIUS} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {diveName} from '../plan/names';
import {Cells, TimelineCell} from './TimelineCell';
import {type EntryActions, TimelineEntry} from './TimelineEntry';
import {useReorder} from './useReorder';
import {FIRST_SCREENFUL, useRows} from './useRows';

interface Props
  extends Pick<EntryActions, 'onOpen' | 'onMenu' | 'onRepeatDay'> {
  chain: Chain;
  head: ReactElement;
  foot: ReactElement;
  onMove(from: number, to: number): void;
}

/** The name of the dive being dragged, under the finger. */
const Lifted = ({
  tripDive,
  y,
}: {
  tripDive: TripDive;
  y: SharedValue<number>;
}) => {
  const styles = useStyles();
  const locale = useLocale();
  const follow = useAnimatedStyle(() => ({transform: [{translateY: y.get()}]}));
  return (
    <Animated.View style={[styles.lifted, follow]}>
      <Text bold tone="onBrand" numberOfLines={1}>
        {diveName(locale, tripDive)}
      </Text>
    </Animated.View>
  );
};

/** A trip's dives by day. Only those near the screen are drawn. */
export const Timeline = ({
  chain,
  head,
  foot,
  onMove,
  onOpen,
  onMenu,
  onRepeatDay,
}: Props) => {
  const styles = useStyles();
  const rows = useRows();
  const {drag, grip, frame, listProps, fingerInFrame} = useReorder(
    chain.slots.length,
    rows.heightOf,
    onMove,
  );
  const actions = useMemo(
    () => ({onOpen, onMenu, onRepeatDay, grip}),
    [onOpen, onMenu, onRepeatDay, grip],
  );
  const cells = useMemo(() => ({chain, rows}), [chain, rows]);
  const dropSide = (index: number) =>
    drag?.to === index ? Math.sign(drag.to - drag.from) : 0;

  return (
    <View ref={frame} collapsable={false} style={layout.fill}>
      <Cells value={cells}>
        <FlatList
          {...listProps}
          testID="scroller"
          style={styles.list}
          data={chain.slots}
          extraData={drag}
          initialNumToRender={FIRST_SCREENFUL}
          onViewableItemsChanged={rows.seen}
          maxToRenderPerBatch={1}
          updateCellsBatchingPeriod={16}
          // A lifted dive's own row holds the gesture, and must stay mounted.
          windowSize={drag ? 7 : 4}
          CellRendererComponent={TimelineCell}
          ListHeaderComponent={head}
          ListFooterComponent={foot}
          // The trip's editor is a child of the list, and must get the first tap.
          keyboardShouldPersistTaps="handled"
          renderItem={({index}) => (
            <TimelineEntry
              tripDive={chain.diveAt(index)}
              actions={actions}
              isLifted={drag?.from === index}
              dropSide={dropSide(index)}
            />
          )}
        />
      </Cells>
      {drag && <Lifted tripDive={chain.diveAt(drag.from)} y={fingerInFrame} />}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  // An opaque list is cheaper to scroll.
  list: {backgroundColor: colors.page},
  lifted: {
    position: 'absolute',
    top: -24,
    left: GUTTER,
    right: 4,
    padding: GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
}));
