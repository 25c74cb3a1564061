import {useState} from 'react';
import {freeName} from '../../models/free-name';
import {newId} from '../../models/ids';
import {LIMITS} from '../../models/limits';
import {type Trip, tripSchema} from '../../models/trip';
import {addToTrip, startTripWith} from '../../state/edits/quick-plan';
import {useTrips} from '../../state/library';
import {useDiveIds, useDiveTrip, useDraft} from '../../state/open-dive';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';
import {Text} from '../generic/Text';
import {TextField} from '../generic/TextField';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';
import {useRoutes} from '../routes';

/** `next` goes on to a second dive. */
export type Purpose = 'keep' | 'next';

interface Props {
  purpose: Purpose;
  onClose(): void;
}

/** Copies the quick plan into a new or an existing trip, and opens that. */
export const ToTripSheet = ({purpose, onClose}: Props) => {
  const {t, f} = useLocale();
  const navigation = useRoutes();
  const trips = useTrips();
  const {nowMin = 0} = useDiveIds();
  const dive = useDraft()?.dive;
  const standIn = useDiveTrip()?.trip;
  const {save, notice} = useSave();
  const [newTripId] = useState(newId);
  const [tripId, setTripId] = useState(newTripId);
  const form = useForm(() => ({
    name: freeName(t('quickPlan.tripName', {day: f.shortDay(nowMin)}), trips),
  }));
  if (!dive || !standIn) {
    return null;
  }
  const chosen = trips.find(trip => trip.id === tripId);
  const created: Trip = {
    ...standIn,
    id: newTripId,
    name: form.value.name.trim(),
  };
  const isFull = (chosen?.diveIds.length ?? 0) >= LIMITS.divesInTrip;

  const openTrip = () => {
    onClose();
    navigation.replace('TripDetail', {tripId});
    if (purpose === 'next') {
      navigation.push('Planner', {tripId, diveId: newId()});
    }
  };

  return (
    <EditorSheet
      title={t(purpose === 'next' ? 'quickPlan.next' : 'quickPlan.keep')}
      isEdited={form.isEdited}
      canSave={chosen ? !isFull : tripSchema.safeParse(created).success}
      saveLabel={chosen ? t('trip.addDive') : t('trips.create')}
      notice={notice}
      onSave={() =>
        save(
          chosen ? addToTrip(dive, chosen) : startTripWith(dive, created),
          openTrip,
        )
      }
      onClose={onClose}>
      {purpose === 'keep' && trips.length > 0 && (
        <Picker
          label={t('quickPlan.trip')}
          options={[
            {value: newTripId, label: t('trips.new')},
            ...trips.map(({id, name}) => ({value: id, label: name})).reverse(),
          ]}
          value={tripId}
          error={
            isFull
              ? t('errors.tooManyDives', {most: LIMITS.divesInTrip})
              : undefined
          }
          onChange={setTripId}
        />
      )}
      {!chosen && (
        <TextField
          label={t('common.name')}
          value={form.value.name}
          error={created.name ? undefined : t('errors.noName')}
          onChange={name => form.change({name})}
        />
      )}
      <Text kind="small" tone="muted">
        {chosen
          ? t('quickPlan.intoExisting', {
              elevation: f.elevation(chosen.elevationM),
            })
          : t('quickPlan.intoNew', {time: f.clock(nowMin)})}
      </Text>
    </EditorSheet>
  );
};
