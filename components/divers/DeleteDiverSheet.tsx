import {useState} from 'react';
import type {DiverProfile} from '../../models/diver';
import {isOnTeam} from '../../models/team';
import {deleteDiver} from '../../state/edits/divers';
import {useLibrary} from '../../state/library';
import {DeleteSheet} from '../generic/DeleteSheet';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Picker} from '../generic/Picker';
import {Text} from '../generic/Text';
import {diveNames} from '../plan/names';

/** Blocks deleting a diver who is on any dive until another takes those over. */
export const DeleteDiverSheet = ({
  diver,
  onClose,
}: {
  diver: DiverProfile;
  onClose(): void;
}) => {
  const locale = useLocale();
  const {t} = locale;
  const {dives, trips, divers} = useLibrary();
  const [heirId, setHeirId] = useState<string>();
  const used = dives.filter(dive => isOnTeam(dive, diver.id));
  const heirs = divers.filter(each => each.id !== diver.id);
  const isInUse = used.length > 0;
  const heir = heirs.find(each => each.id === heirId);

  return (
    <DeleteSheet
      name={diver.name}
      label={isInUse ? t('divers.reassignAndDelete') : undefined}
      edit={
        isInUse && !heirId
          ? null
          : deleteDiver(diver.id, heir && {diver: heir, bringsOwnKit: false})
      }
      onDeleted={onClose}
      onClose={onClose}>
      {isInUse ? (
        <Note
          kind="caution"
          title={t('divers.inUse', {count: used.length})}
          text={t(heirs.length ? 'divers.reassignText' : 'divers.noHeir')}
        />
      ) : (
        <Text>{t('divers.deleteText')}</Text>
      )}
      {isInUse && heirs.length > 0 && (
        <Picker
          label={t('divers.reassignTo')}
          options={heirs.map(({id, name}) => ({value: id, label: name}))}
          value={heirId}
          placeholder={t('common.choose')}
          onChange={setHeirId}
        />
      )}
      {heirId && used.some(dive => isOnTeam(dive, heirId)) && (
        <Note kind="danger" text={t('divers.heirOnTeam')} />
      )}
      {[...new Set(used.map(dive => dive.tripId))].map(tripId => (
        <Pair
          key={tripId}
          label={
            trips.find(trip => trip.id === tripId)?.name ?? t('trips.unknown')
          }
          value={diveNames(
            locale,
            used.filter(dive => dive.tripId === tripId),
            trips,
          )}
        />
      ))}
    </DeleteSheet>
  );
};
