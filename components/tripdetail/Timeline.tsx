import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {FlatList, View} from 'react-native';
import Animated from 'react-native-reanimated';
import type {Leg} from '../../engine/trip/leg';
import {layout} from '../../stylesheets/layout';
import {GAP, GUTTER, RADIUS} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {diveName} from '../plan/names';
import {type EntryActions, TimelineEntry} from './TimelineEntry';
import {useReorder} from './useReorder';

interface Props
  extends Pick<EntryActions, 'onOpen' | 'onMenu' | 'onRepeatDay'> {
  legs: Leg[];
  head: ReactElement;
  foot: ReactElement;
  onMove(leg: Leg, to: number): void;
}

/** A trip's dives by day. Only those near the screen are drawn. */
export const Timeline = ({
  legs,
  head,
  foot,
  onMove,
  onOpen,
  onMenu,
  onRepeatDay,
}: Props) => {
  const styles = useStyles();
  const words = useWords();
  const isFocused = useIsFocused();
  const {drag, grip, frame, listProps, followFinger} = useReorder(
    legs.length,
    onMove,
  );
  const actions = useMemo(
    () => ({onOpen, onMenu, onRepeatDay, grip}),
    [onOpen, onMenu, onRepeatDay, grip],
  );
  const dropSide = (index: number) =>
    drag?.to === index ? Math.sign(drag.to - drag.leg.index) : 0;

  return (
    <View ref={frame} collapsable={false} style={layout.fill}>
      <FlatList
        {...listProps}
        data={legs}
        extraData={drag}
        initialNumToRender={4}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={16}
        // Under the planner it keeps only what coming back must redraw at once.
        windowSize={isFocused ? 7 : 1}
        ListHeaderComponent={head}
        ListFooterComponent={foot}
        // The trip's editor is a child of the list, and must get the first tap.
        keyboardShouldPersistTaps="handled"
        renderItem={({item, index}) => (
          <TimelineEntry
            leg={item}
            actions={actions}
            isLifted={drag?.leg === item}
            dropSide={dropSide(index)}
          />
        )}
      />
      {drag && (
        <Animated.View style={[styles.lifted, followFinger]}>
          <Text bold tone="onBrand" numberOfLines={1}>
            {diveName(words, drag.leg)}
          </Text>
        </Animated.View>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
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
