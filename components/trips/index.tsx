import {useCallback, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {isoDate, midnightOf, wallClockMin} from '../../models/clock';
import {newTrip, type Trip} from '../../models/trip';
import {useTrips} from '../../state/library';
import {useTripDays} from '../../state/summaries';
import {layout} from '../../stylesheets/layout';
import {Button, IconButton, LinkButton} from '../generic/Button';
import {Empty} from '../generic/Empty';
import {useLocale} from '../generic/locale';
import {OpenerRow} from '../generic/Opener';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import type {ScreenProps} from '../routes';
import {QuickTools} from './QuickTools';
import {StartNotices} from './StartNotices';
import {TripMenu} from './TripMenu';
import {TripRow} from './TripRow';
import {TripSheet} from './TripSheet';
import {useNowMin} from './useNowMin';

const PAST_IN_VIEW = 2;

export const TripsScreen = ({navigation}: ScreenProps<'Trips'>) => {
  const {t, f} = useLocale();
  const trips = useTrips();
  const [created, setCreated] = useState<Trip>();
  const [inMenu, setInMenu] = useState<Trip>();
  const open = useCallback(
    (trip: Trip) => {
      setCreated(undefined);
      navigation.navigate('TripDetail', {tripId: trip.id});
    },
    [navigation],
  );
  const days = useTripDays();
  const todayMin = midnightOf(useNowMin());
  // The list opens at today's trip, or the next, if the past would push that out of view.
  const [pastIds, setPastIds] = useState(() => {
    const count = trips.findIndex(({id}) => days[id].lastMin >= todayMin);
    return new Set(
      count > PAST_IN_VIEW ? trips.slice(0, count).map(({id}) => id) : [],
    );
  });
  const shown = trips.filter(({id}) => !pastIds.has(id));
  const dives = trips.reduce((sum, trip) => sum + trip.diveIds.length, 0);

  return (
    <Screen
      left={
        <IconButton
          icon="diver"
          tone="onBrand"
          label={t('divers.title')}
          onPress={() => navigation.navigate('Divers')}
        />
      }
      right={
        <IconButton
          icon="settings"
          tone="onBrand"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <Button
          look="primary"
          label={t('trips.create')}
          onPress={() => setCreated(newTrip('', isoDate(wallClockMin())))}
        />
      }>
      <FlatList
        testID="scroller"
        data={shown}
        initialNumToRender={8}
        windowSize={5}
        // A notice's sheet is a child of the list, and must get the first tap.
        keyboardShouldPersistTaps="handled"
        renderItem={({item}) => (
          <TripRow
            trip={item}
            {...days[item.id]}
            isToday={
              days[item.id].firstMin <= todayMin &&
              todayMin <= days[item.id].lastMin
            }
            onOpen={open}
            onMenu={setInMenu}
          />
        )}
        ListHeaderComponent={
          <>
            <QuickTools />
            <View style={[layout.padded, styles.head]}>
              <Text kind="title">{t('trips.title')}</Text>
              <StartNotices />
              {shown.length < trips.length && (
                <OpenerRow
                  label={t('trips.earlier')}
                  value={f.number(trips.length - shown.length)}
                  onPress={() => setPastIds(new Set())}
                />
              )}
            </View>
          </>
        }
        ListEmptyComponent={
          trips.length ? null : (
            <Empty title={t('trips.empty')} text={t('trips.emptyText')} />
          )
        }
        ListFooterComponent={
          <View style={[layout.padded, layout.middle]}>
            {trips.length > 0 && (
              <Text bold tone="muted">
                {`${t('trips.count', {count: trips.length})}${f.dot}${t(
                  'dive.count',
                  {count: dives},
                )}`}
              </Text>
            )}
            <View>
              {dives > 0 && (
                <LinkButton
                  icon="export"
                  label={t('trips.exportAll')}
                  onPress={() => navigation.navigate('Export', {scope: 'all'})}
                />
              )}
              <LinkButton
                icon="import"
                label={t('logs.open')}
                onPress={() => navigation.navigate('LogImport', {})}
              />
              <LinkButton
                icon="file"
                label={t('backup.title')}
                onPress={() => navigation.navigate('Backup', {})}
              />
            </View>
          </View>
        }
      />
      {created && (
        <TripSheet
          purpose="new"
          trip={created}
          onSaved={() => open(created)}
          onClose={() => setCreated(undefined)}
        />
      )}
      {inMenu && (
        <TripMenu
          trip={inMenu}
          onListChanged={() => setInMenu(undefined)}
          onClose={() => setInMenu(undefined)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({head: {paddingBottom: 4}});
