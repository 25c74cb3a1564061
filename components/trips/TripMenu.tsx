import {useState} from 'react';
import {View} from 'react-native';
import {freeName} from '../../models/free-name';
import {refillsOf} from '../../models/refill';
import type {Trip} from '../../models/trip';
import {deleteTrip} from '../../state/edits/trips';
import {useLibrary} from '../../state/library';
import {LinkButton} from '../generic/Button';
import {DeleteSheet} from '../generic/DeleteSheet';
import {useLocale} from '../generic/locale';
import {Overlay} from '../generic/Overlay';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {RefillSheet} from './RefillSheet';
import {TripSheet} from './TripSheet';
import {useLeaveFor} from './useLeaveFor';

interface Props {
  trip: Trip;
  /** After it is deleted or duplicated, both of which show in the list of trips. */
  onListChanged(): void;
  onClose(): void;
}

export const TripMenu = ({trip, onListChanged, onClose}: Props) => {
  const {t} = useLocale();
  const leaveFor = useLeaveFor(onClose);
  const [step, setStep] = useState<
    'edit' | 'duplicate' | 'refill' | 'delete'
  >();
  const library = useLibrary();
  const refills = refillsOf(trip, library);
  const tripId = trip.id;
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
                label={t('refill.title')}
                onPress={() => setStep('refill')}
              />
            )}
            {trip.diveIds.length > 0 && (
              <LinkButton
                icon="cylinder"
                label={t('fills.title')}
                onPress={() => leaveFor('Fills', {tripId})}
              />
            )}
            <LinkButton
              icon="import"
              label={t('logs.open')}
              onPress={() => leaveFor('LogImport', {tripId})}
            />
            <LinkButton
              icon="export"
              label={t('export.title')}
              onPress={() => leaveFor('Export', {scope: 'trip', tripId})}
            />
            <LinkButton
              icon="file"
              label={t('trips.handOver')}
              onPress={() => leaveFor('Backup', {tripId})}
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
          onDeleted={onListChanged}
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
          onSaved={step === 'edit' ? onClose : onListChanged}
          onClose={onClose}
        />
      )}
    </Overlay>
  );
};
