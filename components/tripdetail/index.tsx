import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {planGradually} from '../../engine';
import {newId} from '../../models/ids';
import {LIMITS} from '../../models/limits';
import {hasValidSite, isFull} from '../../models/trip';
import {useDivers} from '../../state/library';
import {type OpenTrip, useOpenTrip} from '../../state/open-trip';
import {useWork} from '../../state/work';
import {layout} from '../../stylesheets/layout';
import {useDivedChanges} from '../dived/useDivedChanges';
import {Button, IconButton} from '../generic/Button';
import {Empty} from '../generic/Empty';
import {useLocale} from '../generic/locale';
import {Calculating} from '../generic/Pending';
import {Screen} from '../generic/Screen';
import {type ScreenProps, useRoutes} from '../routes';
import {TripMenu} from '../trips/TripMenu';
import {TripSheet} from '../trips/TripSheet';
import {AfterDivingSheet} from './AfterDivingSheet';
import {DayMenu} from './DayMenu';
import {DiveMenu, type DiveStep} from './DiveMenu';
import {Timeline} from './Timeline';
import type {EntryActions} from './TimelineEntry';
import {TripHead, type TripSheetName} from './TripHead';
import {TripTotals} from './TripTotals';
import {useMoveDive} from './useMoveDive';
import type {SavedDive} from './useShownDive';

/** The trip's, a dive's or a day's. */
interface OpenSheet {
  name?: TripSheetName;
  diveId?: string;
  step?: DiveStep;
  midnightMin?: number;
}

const TripDetail = ({open, saved}: {open: OpenTrip; saved?: SavedDive}) => {
  const {trip, chain} = open;
  const tripId = trip.id;
  const isFocused = useIsFocused();
  // Rows plan their own dives. Only the totals wait for the whole trip.
  const tripDives = useWork(
    useCallback(() => planGradually(chain), [chain]),
    isFocused,
  );
  const changes = useDivedChanges(trip, isFocused);
  // Earlier trips can be many, so on opening they are not planned in one go.
  const [isWaiting, setWaiting] = useState(() => Boolean(chain.waitsFor()));
  if (isWaiting && tripDives) {
    setWaiting(false);
  }
  const {t} = useLocale();
  const navigation = useRoutes();
  const needsDiver = useDivers().length === 0 && trip.diveIds.length === 0;
  const {move, notice} = useMoveDive(chain);
  const [sheet, setSheet] = useState<OpenSheet>({});
  const close = () => setSheet({});
  const inMenu = chain.slots.findIndex(({id}) => id === sheet.diveId);
  const isValid = hasValidSite(trip);

  const add = () => {
    const ids = {tripId, diveId: newId()};
    return needsDiver
      ? navigation.navigate('DiverEditor', {thenAddDive: ids})
      : navigation.navigate('Planner', ids);
  };
  const actions = useMemo(
    (): EntryActions => ({
      onOpen: tripDive =>
        isValid && tripDive.dive
          ? navigation.navigate('Planner', {tripId, diveId: tripDive.id})
          : setSheet(isValid ? {diveId: tripDive.id} : {name: 'edit'}),
      onMenu: diveId => setSheet({diveId}),
      onDived: diveId => setSheet({diveId, step: 'dived'}),
      onDayMenu: midnightMin => setSheet({midnightMin}),
    }),
    [tripId, isValid, navigation],
  );
  const limit = t('errors.tooManyDives', {most: LIMITS.divesInTrip});

  return (
    <Screen
      showsLastEdit={saved !== undefined}
      right={
        <IconButton
          icon="export"
          tone="onBrand"
          label={t('export.title')}
          onPress={() => navigation.navigate('Export', {scope: 'trip', tripId})}
        />
      }
      notice={
        notice ?? (isFull(trip) ? {kind: 'info', text: limit} : undefined)
      }
      footer={
        <Button
          look="primary"
          label={t('trip.addDive')}
          disabled={isFull(trip) || !isValid}
          onPress={add}
        />
      }>
      {isWaiting ? (
        <View style={layout.padded}>
          <Calculating />
        </View>
      ) : (
        <Timeline
          chain={chain}
          saved={saved}
          changes={changes}
          head={
            <TripHead
              {...open}
              tripDives={tripDives}
              onOpen={name => setSheet({name})}
            />
          }
          foot={
            trip.diveIds.length ? (
              <TripTotals tripDives={tripDives} />
            ) : (
              <Empty title={t('trip.empty')} text={t('trip.emptyText')} />
            )
          }
          actions={actions}
          onMove={move}
        />
      )}
      {sheet.name === 'edit' && (
        <TripSheet purpose="edit" trip={trip} onSaved={close} onClose={close} />
      )}
      {sheet.name === 'menu' && (
        <TripMenu
          trip={trip}
          onListChanged={navigation.popToTop}
          onClose={close}
        />
      )}
      {(sheet.name === 'flying' || sheet.name === 'goingUp') && tripDives && (
        <AfterDivingSheet
          goesUp={sheet.name === 'goingUp'}
          trip={trip}
          tripDives={tripDives}
          onClose={close}
        />
      )}
      {inMenu >= 0 && (
        <DiveMenu
          {...open}
          tripDive={chain.diveAt(inMenu)}
          first={sheet.step}
          onClose={close}
        />
      )}
      {sheet.midnightMin !== undefined && (
        <DayMenu {...open} midnightMin={sheet.midnightMin} onClose={close} />
      )}
    </Screen>
  );
};

export type TripDetailParams = {tripId: string; saved?: SavedDive};

export const TripDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'TripDetail'>) => {
  const {tripId, saved} = route.params;
  const open = useOpenTrip(tripId);
  // Undoing an import takes away the trip that it started.
  const isGone = useIsFocused() && !open;
  useEffect(() => {
    if (isGone) {
      navigation.goBack();
    }
  }, [isGone, navigation]);
  return open ? (
    <TripDetail key={tripId} open={open} saved={saved} />
  ) : (
    <Screen />
  );
};
