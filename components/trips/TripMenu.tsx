import {useState} from 'react';
import {View} from 'react-native';
import {freeName} from '../../models/free-name';
import type {Trip} from '../../models/trip';
import {deleteTrip} from '../../state/edits/trips';
import {useTrips} from '../../state/library';
import {LinkButton} from '../generic/Button';
import {DeleteSheet} from '../generic/DeleteSheet';
import {Overlay} from '../generic/Overlay';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {useRoutes} from '../routes';
import {TripSheet} from './TripSheet';

export const TripMenu = ({trip, onClose}: {trip: Trip; onClose(): void}) => {
  const {t} = useWords();
  const navigation = useRoutes();
  const [step, setStep] = useState<'edit' | 'duplicate' | 'delete'>();
  const trips = useTrips();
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
            <LinkButton
              icon="share"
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
      {step === 'delete' ? (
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
      ) : (
        step && (
          <TripSheet
            purpose={step}
            trip={
              step === 'edit'
                ? trip
                : {...trip, name: freeName(trip.name, trips)}
            }
            onSaved={onClose}
            onClose={onClose}
          />
        )
      )}
    </Overlay>
  );
};
