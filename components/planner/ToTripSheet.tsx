import {useState} from 'react';
import type {Dive} from '../../models/dive';
import {NO_PROFILE_ID} from '../../models/diver';
import {freeName} from '../../models/free-name';
import {newId} from '../../models/ids';
import {LIMITS} from '../../models/limits';
import {withDiverId} from '../../models/team';
import {isFull, type Trip, tripSchema} from '../../models/trip';
import {addToTrip, startTripWith} from '../../state/edits/quick-plan';
import {useTrips} from '../../state/library';
import {useDiveIds, useDiveTrip} from '../../state/open-dive';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {Overlay} from '../generic/Overlay';
import {Picker} from '../generic/Picker';
import {Text} from '../generic/Text';
import {TextField} from '../generic/TextField';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';
import {useRoutes} from '../routes';
import {SaveToProfileSheet} from '../team/ProfileSheets';
import {useEditing} from './editing';

/** `next` goes on to a second dive. */
export type Purpose = 'keep' | 'next';

interface Props {
  purpose: Purpose;
  onClose(): void;
}

const TripChoice = ({dive, purpose, onClose}: Props & {dive: Dive}) => {
  const {t, f} = useLocale();
  const navigation = useRoutes();
  const trips = useTrips();
  const {nowMin = 0} = useDiveIds();
  const standIn = useDiveTrip()?.trip;
  const {save, notice} = useSave();
  const [newTripId] = useState(newId);
  const [tripId, setTripId] = useState(newTripId);
  const form = useForm(() => ({
    name: freeName(t('quickPlan.tripName', {day: f.shortDay(nowMin)}), trips),
  }));
  if (!standIn) {
    return null;
  }
  const chosen = trips.find(trip => trip.id === tripId);
  const created: Trip = {
    ...standIn,
    id: newTripId,
    name: form.value.name.trim(),
  };

  const openTrip = () => {
    onClose();
    navigation.replace('TripDetail', {tripId, saved: {}});
    if (purpose === 'next') {
      navigation.push('Planner', {tripId, diveId: newId()});
    }
  };

  return (
    <EditorSheet
      title={t(purpose === 'next' ? 'quickPlan.next' : 'quickPlan.keep')}
      isEdited={form.isEdited}
      canSave={chosen ? !isFull(chosen) : tripSchema.safeParse(created).success}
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
            chosen && isFull(chosen)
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

/** Copies the quick plan into a new or an existing trip, after asking for a profile if there is none. */
export const ToTripSheet = (props: Props) => {
  const {t} = useLocale();
  const editing = useEditing();
  if (!editing) {
    return null;
  }
  const {dive, edit} = editing;
  const unnamed = dive.team.find(kit => kit.diverId === NO_PROFILE_ID);
  return (
    <Overlay label={t('quickPlan.keep')}>
      {unnamed ? (
        <SaveToProfileSheet
          kit={unnamed}
          reason={t('quickPlan.needsProfile')}
          onSaved={diverId =>
            edit(each => withDiverId(each, NO_PROFILE_ID, diverId))
          }
          onClose={props.onClose}
        />
      ) : (
        <TripChoice dive={dive} {...props} />
      )}
    </Overlay>
  );
};
