import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {planGradually, type TripDive} from '../../engine';
import {newId} from '../../models/ids';
import {LIMITS} from '../../models/limits';
import {moveDive} from '../../state/edits/dives';
import {useDivers} from '../../state/library';
import {type OpenTrip, useOpenTrip} from '../../state/open-trip';
import {useWork} from '../../state/work';
import {Button, IconButton} from '../generic/Button';
import {Empty} from '../generic/Empty';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {useSave} from '../generic/useSave';
import {type ScreenProps, useRoutes} from '../routes';
import {DiveMenu} from './DiveMenu';
import {RepeatDaySheet} from './RepeatDaySheet';
import {Timeline} from './Timeline';
import {TripHead} from './TripHead';
import {TripTotals} from './TripTotals';

const TripDetail = (open: OpenTrip) => {
  const {trip, chain} = open;
  const isFocused = useIsFocused();
  // Rows plan their own dives. Only the totals wait for the whole trip.
  const tripDives = useWork(
    useCallback(() => planGradually(chain), [chain]),
    isFocused,
  );
  const {t} = useLocale();
  const navigation = useRoutes();
  const hasDivers = useDivers().length > 0;
  const {save, notice} = useSave();
  const [inMenu, setInMenu] = useState<TripDive>();
  const [dayToRepeat, setDayToRepeat] = useState<number>();
  const isFull = trip.diveIds.length >= LIMITS.divesInTrip;

  const add = () => {
    const ids = {tripId: trip.id, diveId: newId()};
    return hasDivers
      ? navigation.navigate('Planner', ids)
      : navigation.navigate('DiverEditor', {thenAddDive: ids});
  };
  const onOpen = useCallback(
    (tripDive: TripDive) =>
      tripDive.dive
        ? navigation.navigate('Planner', {tripId: trip.id, diveId: tripDive.id})
        : setInMenu(tripDive),
    [trip.id, navigation],
  );
  const onMove = useCallback(
    (from: number, to: number) =>
      save(moveDive(trip.id, trip.diveIds[from], to)),
    [save, trip],
  );

  return (
    <Screen
      right={
        <IconButton
          icon="export"
          tone="onBrand"
          label={t('export.title')}
          onPress={() =>
            navigation.navigate('Export', {scope: 'trip', tripId: trip.id})
          }
        />
      }
      notice={
        notice ??
        (isFull
          ? {
              kind: 'info',
              text: t('errors.tooManyDives', {most: LIMITS.divesInTrip}),
            }
          : undefined)
      }
      footer={
        <Button
          look="primary"
          label={t('trip.addDive')}
          disabled={isFull}
          onPress={add}
        />
      }>
      <Timeline
        chain={chain}
        head={<TripHead {...open} tripDives={tripDives} />}
        foot={
          trip.diveIds.length ? (
            <TripTotals tripDives={tripDives} />
          ) : (
            <Empty title={t('trip.empty')} text={t('trip.emptyText')} />
          )
        }
        onOpen={onOpen}
        onMenu={setInMenu}
        onMove={onMove}
        onRepeatDay={setDayToRepeat}
      />
      {inMenu && (
        <DiveMenu
          trip={trip}
          tripDive={inMenu}
          onClose={() => setInMenu(undefined)}
        />
      )}
      {dayToRepeat !== undefined && (
        <RepeatDaySheet
          {...open}
          midnightMin={dayToRepeat}
          onClose={() => setDayToRepeat(undefined)}
        />
      )}
    </Screen>
  );
};

export type TripDetailParams = {tripId: string};

export const TripDetailScreen = ({route}: ScreenProps<'TripDetail'>) => {
  const open = useOpenTrip(route.params.tripId);
  return open ? <TripDetail {...open} /> : <Screen />;
};
