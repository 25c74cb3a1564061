import {useState} from 'react';
import {View} from 'react-native';
import {freeName} from '../../models/free-name';
import {refillsOf} from '../../models/profile-fill';
import type {Trip} from '../../models/trip';
import {deleteTrip} from '../../state/edits/trips';
import {useLibrary} from '../../state/library';
import {LinkButton} from '../generic/Button';
import {DeleteSheet} from '../generic/DeleteSheet';
import {useLocale} from '../generic/locale';
import {Overlay} from '../generic/Overlay';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {useRoutes} from '../routes';
import {RefillSheet} from './RefillSheet';
import {TripSheet} from './TripSheet';

export const TripMenu = ({trip, onClose}: {trip: Trip; onClose(): void}) => {
  const {t} = useLocale();
  const navigation = useRoutes();
  const [step, setStep] = useState<
    'edit' | 'duplicate' | 'refill' | 'delete'
  >();
  const library = useLibrary();
  const refills = refillsOf(trip, library);
  const tripId = trip.id;
  const leaveFor = (go: () => void) => () => {
    onClose();
    go();
  };
  return (
    <Overlay label={trip.name}>
      {!step && (
        <Sheet title={trip.name} onClose={onClose}>
          <View>
            <LinkButton
              icon="edit"
              label={t('trips.edit')}
              onPress={() => setStep('edit')}
            />
            <LinkButton
              icon="copy"
              label={t('trips.duplicate')}
              onPress={() => setStep('duplicate')}
            />
            {refills.length > 0 && (
              <LinkButton
                icon="diver"
                label={t('trips.refill')}
                onPress={() => setStep('refill')}
              />
            )}
            <LinkButton
              icon="export"
              label={t('export.title')}
              onPress={leaveFor(() =>
                navigation.navigate('Export', {scope: 'trip', tripId}),
              )}
            />
            <LinkButton
              icon="file"
              label={t('trips.handOver')}
              onPress={leaveFor(() => navigation.navigate('Backup', {tripId}))}
            />
            <LinkButton
              icon="trash"
              tone="danger"
              label={t('trips.delete')}
              onPress={() => setStep('delete')}
            />
          </View>
        </Sheet>
      )}
      {step === 'refill' && <RefillSheet refills={refills} onClose={onClose} />}
      {step === 'delete' && (
        <DeleteSheet
          name={trip.name}
          edit={deleteTrip(tripId)}
          onDeleted={onClose}
          onClose={onClose}>
          <Text>
            {t('trips.deleteText', {
              dives: t('dive.count', {count: trip.diveIds.length}),
            })}
          </Text>
        </DeleteSheet>
      )}
      {(step === 'edit' || step === 'duplicate') && (
        <TripSheet
          purpose={step}
          trip={
            step === 'edit'
              ? trip
              : {...trip, name: freeName(trip.name, library.trips)}
          }
          onSaved={onClose}
          onClose={onClose}
        />
      )}
    </Overlay>
  );
};
