import {memo} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Icon} from '../../assets/icons';
import {outlineOf} from '../../engine/segments';
import {isDiveLeg, type Leg, opensDay, planOf} from '../../engine/trip/leg';
import {midnightOf} from '../../models/clock';
import {layout} from '../../stylesheets/layout';
import {GUTTER, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Thumbnail} from '../chart/Thumbnail';
import {IconButton, TextButton} from '../generic/Button';
import {Note} from '../generic/Note';
import {Row} from '../generic/Row';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {diveName} from '../plan/names';
import {DiveSummary} from './DiveSummary';
import type {Grip} from './useReorder';

export interface EntryActions {
  onOpen(leg: Leg): void;
  onMenu(leg: Leg): void;
  onRepeatDay(midnightMin: number): void;
  grip: Grip;
}

/** Screen readers reorder from the row's menu instead. */
const Handle = memo(({index, grip}: {index: number; grip: Grip}) => {
  const styles = useStyles();
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    onActivate: event => grip.lift(index, event.absoluteY),
    onUpdate: event => grip.move(event.absoluteY),
    onDeactivate: event => grip.drop(event.canceled),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="grip" tone="muted" />
      </View>
    </GestureDetector>
  );
});

interface Props {
  leg: Leg;
  actions: EntryActions;
  isLifted: boolean;
  /** Where a dragged dive would land: -1 above this one, 1 below. */
  dropSide: number;
}

/** A dive, under the interval before it and the heading of a day that it opens. */
export const TimelineEntry = memo(
  ({leg, actions, isLifted, dropSide}: Props) => {
    const styles = useStyles();
    const words = useWords();
    const {t, f} = words;
    const {dive, previous} = leg;
    const dayMin = midnightOf(leg.startMin);
    const hasHeading = !leg.blockedBy && dive && opensDay(leg);
    const plan = planOf(leg);

    return (
      <View
        onLayout={event =>
          actions.grip.measured(leg.index, event.nativeEvent.layout.height)
        }>
        {previous && dive && (
          <Text kind="small" tone="muted" style={styles.interval}>
            {`${t('dive.interval')} `}
            <Text kind="small" bold>
              {f.interval(dive.surfaceIntervalMin)}
            </Text>
          </Text>
        )}
        {hasHeading && (
          <View style={styles.day}>
            <Text kind="heading" style={layout.fill}>
              {f.day(dayMin)}
            </Text>
            <TextButton
              label={t('trip.repeat')}
              spoken={t('trip.repeatNamed', {day: f.day(dayMin)})}
              onPress={() => actions.onRepeatDay(dayMin)}
            />
          </View>
        )}
        <View style={isLifted && styles.lifted}>
          <Row
            picture={
              <Thumbnail
                outline={plan ? outlineOf(plan.segments) : []}
                number={leg.index + 1}
              />
            }
            actions={
              <>
                <IconButton
                  icon="more"
                  tone="muted"
                  label={t('common.actionsFor', {name: diveName(words, leg)})}
                  onPress={() => actions.onMenu(leg)}
                />
                <Handle index={leg.index} grip={actions.grip} />
              </>
            }
            onPress={() => actions.onOpen(leg)}>
            {isDiveLeg(leg) ? (
              <DiveSummary leg={leg} />
            ) : (
              <Note
                kind="danger"
                title={t('trip.lost')}
                text={t('trip.lostText')}
              />
            )}
          </Row>
          {dropSide !== 0 && (
            <View
              style={[styles.drop, dropSide > 0 ? styles.below : styles.above]}
            />
          )}
        </View>
      </View>
    );
  },
);

const useStyles = themedStyles(colors => ({
  interval: {padding: 6, textAlign: 'center', backgroundColor: colors.badge},
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
  },
  handle: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lifted: {opacity: 0.35},
  drop: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    backgroundColor: colors.label,
  },
  above: {top: 0},
  below: {bottom: 0},
}));
