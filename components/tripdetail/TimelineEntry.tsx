import {memo} from 'react';
import {View} from 'react-native';
import {
  hasDive,
  opensDay,
  outlineOf,
  planOf,
  type TripDive,
} from '../../engine';
import {midnightOf} from '../../models/clock';
import {layout} from '../../stylesheets/layout';
import {GUTTER, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Thumbnail} from '../chart/Thumbnail';
import {TextButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Row} from '../generic/Row';
import {Text} from '../generic/Text';
import {diveName} from '../plan/names';
import {DiveActions} from './DiveActions';
import {DiveSummary} from './DiveSummary';
import {Part} from './TimelineCell';
import type {Grip} from './useReorder';

export interface EntryActions {
  onOpen(tripDive: TripDive): void;
  onMenu(tripDive: TripDive): void;
  onRepeatDay(midnightMin: number): void;
  grip: Grip;
}

interface Props {
  tripDive: TripDive;
  actions: EntryActions;
  isLifted: boolean;
  /** Where a dragged dive would land: -1 above this one, 1 below. */
  dropSide: number;
}

/** A dive, under the interval before it and the heading of a day that it opens. */
export const TimelineEntry = memo(
  ({tripDive, actions, isLifted, dropSide}: Props) => {
    const styles = useStyles();
    const locale = useLocale();
    const {t, f} = locale;
    const {dive, previous} = tripDive;
    const dayMin = midnightOf(tripDive.startMin);
    const hasHeading = !tripDive.blockedBy && dive && opensDay(tripDive);
    const plan = planOf(tripDive);

    return (
      <>
        {previous && dive && (
          <Text kind="small" tone="muted" style={styles.interval}>
            {`${t('dive.interval')} `}
            <Text kind="small" bold>
              {f.interval(Math.max(0, tripDive.startMin - previous.endMin))}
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
                  number={tripDive.index + 1}
                />
              </Part>
            }
            actions={
              <Part name="controls">
                <DiveActions
                  name={diveName(locale, tripDive)}
                  index={tripDive.index}
                  grip={actions.grip}
                  onMenu={() => actions.onMenu(tripDive)}
                />
              </Part>
            }
            onPress={() => actions.onOpen(tripDive)}>
            {hasDive(tripDive) ? (
              <Part name="locale">
                <DiveSummary tripDive={tripDive} />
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
