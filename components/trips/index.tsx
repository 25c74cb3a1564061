import {useCallback, useState} from 'react';
import {FlatList, View} from 'react-native';
import {isoDate, wallClockMin} from '../../models/clock';
import {newTrip, type Trip} from '../../models/trip';
import {useTrips} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Button, IconButton, LinkButton} from '../generic/Button';
import {Empty} from '../generic/Empty';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import type {ScreenProps} from '../routes';
import {StartNotices} from './StartNotices';
import {TripMenu} from './TripMenu';
import {TripRow} from './TripRow';
import {TripSheet} from './TripSheet';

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
        data={trips}
        initialNumToRender={8}
        windowSize={5}
        renderItem={({item}) => (
          <TripRow trip={item} onOpen={open} onMenu={setInMenu} />
        )}
        ListHeaderComponent={
          <View style={layout.padded}>
            <Text kind="title">{t('trips.title')}</Text>
            <StartNotices />
          </View>
        }
        ListEmptyComponent={
          <Empty title={t('trips.empty')} text={t('trips.emptyText')} />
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
        <TripMenu trip={inMenu} onClose={() => setInMenu(undefined)} />
      )}
    </Screen>
  );
};
