import {memo} from 'react';
import {View} from 'react-native';
import {
  hasDive,
  hasKnownStart,
  hasOutcome,
  opensDay,
  outlineOf,
  planOf,
  type TripDive,
} from '../../engine';
import {DAY_MIN, midnightOf} from '../../models/clock';
import {isDived} from '../../models/dived';
import {layout} from '../../stylesheets/layout';
import {themedStyles} from '../../stylesheets/theme';
import {Thumbnail} from '../chart/Thumbnail';
import {DivedSummary, DivedThumbnail} from '../dived/DivedSummary';
import {Aside} from '../generic/Aside';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Row} from '../generic/Row';
import {diveName} from '../plan/names';
import {DayHeading} from './DayHeading';
import {DiveActions} from './DiveActions';
import {DiveSummary} from './DiveSummary';
import {Scrubbers} from './Scrubbers';
import {SurfaceInterval} from './SurfaceInterval';
import type {Grip} from './useReorder';

export interface EntryActions {
  onOpen(tripDive: TripDive): void;
  onMenu(diveId: string): void;
  onDived(diveId: string): void;
  onDayMenu(midnightMin: number): void;
}

interface Props {
  tripDive: TripDive;
  nowMin: number;
  actions: EntryActions;
  /** Null where there is nothing to reorder. */
  grip: Grip | null;
  isLifted: boolean;
  /** Where a dragged dive would land: -1 above this one, 1 below. */
  dropSide: number;
  onHeight(index: number, height: number): void;
}

/** A dive, under the interval before it and the heading of a day that it opens. */
export const TimelineEntry = memo(
  ({tripDive, nowMin, actions, grip, isLifted, dropSide, onHeight}: Props) => {
    const styles = useStyles();
    const locale = useLocale();
    const {t} = locale;
    const {dive, previous, index, startMin} = tripDive;
    const plan = planOf(tripDive);
    const isAsDived = hasDive(tripDive) && isDived(tripDive.dive);
    const isJustOver =
      nowMin >= tripDive.endMin && nowMin < tripDive.endMin + DAY_MIN;
    const name = diveName(locale, tripDive);

    return (
      <View
        onLayout={event => onHeight(index, event.nativeEvent.layout.height)}>
        {previous && dive && (
          <SurfaceInterval
            minutes={
              !hasOutcome(previous) && hasKnownStart(tripDive)
                ? null
                : startMin - previous.endMin
            }
          />
        )}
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
              isAsDived ? (
                <DivedThumbnail tripDive={tripDive} />
              ) : (
                <Thumbnail
                  outline={plan ? outlineOf(plan.segments) : []}
                  number={index + 1}
                />
              )
            }
            actions={
              <DiveActions
                id={tripDive.id}
                name={name}
                index={index}
                grip={dive && !isAsDived ? grip : null}
                onMenu={actions.onMenu}
              />
            }
            onPress={() => actions.onOpen(tripDive)}>
            {hasDive(tripDive) ? (
              <>
                {isAsDived ? (
                  <DivedSummary tripDive={tripDive} />
                ) : (
                  <DiveSummary tripDive={tripDive} />
                )}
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
          {plan && !isAsDived && isJustOver && (
            <View style={layout.padded}>
              <Aside
                text={t('trip.isOver')}
                label={t('dived.open')}
                spoken={t('common.labelled', {
                  label: name,
                  value: t('dived.open'),
                })}
                onPress={() => actions.onDived(tripDive.id)}
              />
            </View>
          )}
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
