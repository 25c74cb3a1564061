import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {planGradually} from '../../engine/trip/chain';
import type {TripDive} from '../../engine/trip/trip-dive';
import {LIMITS} from '../../models/limits';
import {moveDive} from '../../state/edits/dives';
import {useOpenNextDive, useSetOpenDive} from '../../state/open-dive';
import {type OpenTrip, useOpenTrip} from '../../state/open-trip';
import {useWork} from '../../state/work';
import {Button, IconButton} from '../generic/Button';
import {Empty} from '../generic/Empty';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {useSave} from '../generic/useSave';
import {useRoutes} from '../routes';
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
  const setOpenDive = useSetOpenDive();
  const openNextDive = useOpenNextDive();
  const {save, notice} = useSave();
  const [inMenu, setInMenu] = useState<TripDive>();
  const [dayToRepeat, setDayToRepeat] = useState<number>();
  const isFull = trip.diveIds.length >= LIMITS.divesInTrip;

  const add = () =>
    openNextDive()
      ? navigation.navigate('Planner')
      : navigation.navigate('DiverEditor', {thenAddDive: true});
  const onOpen = useCallback(
    (tripDive: TripDive) => {
      setOpenDive(tripDive.dive);
      return tripDive.dive
        ? navigation.navigate('Planner')
        : setInMenu(tripDive);
    },
    [setOpenDive, navigation],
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

export const TripDetailScreen = () => {
  const open = useOpenTrip();
  return open ? <TripDetail {...open} /> : <Screen />;
};
