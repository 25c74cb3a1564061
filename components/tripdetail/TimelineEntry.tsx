import {memo} from 'react';
import {View} from 'react-native';
import {
  hasDive,
  hasKnownStart,
  opensDay,
  outlineOf,
  planOf,
  type TripDive,
} from '../../engine';
import {midnightOf} from '../../models/clock';
import {isDived} from '../../models/dived';
import {themedStyles} from '../../stylesheets/theme';
import {Thumbnail} from '../chart/Thumbnail';
import {IconButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Row} from '../generic/Row';
import {Text} from '../generic/Text';
import {diveName} from '../plan/names';
import {DayHeading} from './DayHeading';
import {DiveSummary} from './DiveSummary';
import {DragHandle} from './DragHandle';
import {Scrubbers} from './Scrubbers';
import type {Grip} from './useReorder';

export interface EntryActions {
  onOpen(tripDive: TripDive): void;
  onMenu(tripDive: TripDive): void;
  onDayMenu(midnightMin: number): void;
}

interface Props {
  tripDive: TripDive;
  nowMin: number;
  actions: EntryActions;
  grip: Grip;
  isLifted: boolean;
  /** Where a dragged dive would land: -1 above this one, 1 below. */
  dropSide: number;
  onHeight(index: number, height: number): void;
}

const Interval = ({minutes}: {minutes: number}) => {
  const styles = useStyles();
  const {t, f} = useLocale();
  return (
    <Text kind="small" tone="muted" style={styles.interval}>
      {`${t('dive.interval')} `}
      <Text kind="small" bold>
        {f.interval(Math.max(0, Math.round(minutes)))}
      </Text>
    </Text>
  );
};

/** A dive, under the interval before it and the heading of a day that it opens. */
export const TimelineEntry = memo(
  ({tripDive, nowMin, actions, grip, isLifted, dropSide, onHeight}: Props) => {
    const styles = useStyles();
    const locale = useLocale();
    const {t} = locale;
    const {dive, previous, index, startMin} = tripDive;
    const plan = planOf(tripDive);

    return (
      <View
        onLayout={event => onHeight(index, event.nativeEvent.layout.height)}>
        {previous && dive && <Interval minutes={startMin - previous.endMin} />}
        {hasKnownStart(tripDive) && opensDay(tripDive) && (
          <DayHeading
            midnightMin={midnightOf(startMin)}
            isToday={midnightOf(startMin) === midnightOf(nowMin)}
            onMenu={actions.onDayMenu}
          />
        )}
        <View style={isLifted && styles.lifted}>
          <Row
            picture={
              <Thumbnail
                outline={plan ? outlineOf(plan.segments) : []}
                number={index + 1}
              />
            }
            actions={
              <>
                <IconButton
                  icon="more"
                  tone="muted"
                  label={t('common.actionsFor', {
                    name: diveName(locale, tripDive),
                  })}
                  onPress={() => actions.onMenu(tripDive)}
                />
                {dive && !isDived(dive) && (
                  <DragHandle index={index} grip={grip} />
                )}
              </>
            }
            onPress={() => actions.onOpen(tripDive)}>
            {hasDive(tripDive) ? (
              <>
                <DiveSummary tripDive={tripDive} />
                <Scrubbers tripDive={tripDive} />
              </>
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
