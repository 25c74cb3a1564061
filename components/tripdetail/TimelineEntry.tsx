import {memo} from 'react';
import {View} from 'react-native';
import {outlineOf} from '../../engine/segments';
import {isDiveLeg, type Leg, opensDay, planOf} from '../../engine/trip/leg';
import {midnightOf} from '../../models/clock';
import {layout} from '../../stylesheets/layout';
import {GUTTER, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Thumbnail} from '../chart/Thumbnail';
import {TextButton} from '../generic/Button';
import {Note} from '../generic/Note';
import {Row} from '../generic/Row';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {diveName} from '../plan/names';
import {DiveActions} from './DiveActions';
import {DiveSummary} from './DiveSummary';
import {Part} from './TimelineCell';
import type {Grip} from './useReorder';

export interface EntryActions {
  onOpen(leg: Leg): void;
  onMenu(leg: Leg): void;
  onRepeatDay(midnightMin: number): void;
  grip: Grip;
}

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
      <>
        {previous && dive && (
          <Text kind="small" tone="muted" style={styles.interval}>
            {`${t('dive.interval')} `}
            <Text kind="small" bold>
              {f.interval(dive.surfaceIntervalMin)}
            </Text>
          </Text>
        )}
        {hasHeading && (
          <View style={[layout.wrap, styles.day]}>
            <Text kind="heading" style={styles.date}>
              {f.day(dayMin)}
            </Text>
            <TextButton
              label={t('trip.repeat')}
              spoken={t('trip.repeatNamed', {day: f.day(dayMin)})}
              onPress={() => actions.onRepeatDay(dayMin)}
            />
          </View>
        )}
        <View style={[styles.row, isLifted && styles.lifted]}>
          <Row
            picture={
              <Part name="picture">
                <Thumbnail
                  outline={plan ? outlineOf(plan.segments) : []}
                  number={leg.index + 1}
                />
              </Part>
            }
            actions={
              <Part name="controls">
                <DiveActions
                  name={diveName(words, leg)}
                  index={leg.index}
                  grip={actions.grip}
                  onMenu={() => actions.onMenu(leg)}
                />
              </Part>
            }
            onPress={() => actions.onOpen(leg)}>
            {isDiveLeg(leg) ? (
              <Part name="words">
                <DiveSummary leg={leg} />
              </Part>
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
      </>
    );
  },
);

const useStyles = themedStyles(colors => ({
  interval: {padding: 6, textAlign: 'center', backgroundColor: colors.badge},
  day: {paddingHorizontal: GUTTER},
  date: {flexGrow: 1, flexBasis: '60%'},
  // Room for the two controls and the hairline, before they are drawn.
  row: {minHeight: 2 * TARGET + 1},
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
