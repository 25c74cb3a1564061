import {useState} from 'react';
import type {DiverProfile} from '../../models/diver';
import {isOnTeam} from '../../models/team';
import {deleteDiver} from '../../state/edits/divers';
import {useLibrary} from '../../state/library';
import {Check} from '../generic/Choice';
import {DeleteSheet} from '../generic/DeleteSheet';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Picker} from '../generic/Picker';
import {Text} from '../generic/Text';
import {Handover} from './Handover';

/** Blocks deleting a diver who is on any dive until another takes those over. */
export const DeleteDiverSheet = ({
  diver,
  onClose,
}: {
  diver: DiverProfile;
  onClose(): void;
}) => {
  const {t} = useLocale();
  const {dives, divers} = useLibrary();
  const [heirId, setHeirId] = useState<string>();
  const used = dives.filter(dive => isOnTeam(dive, diver.id));
  const heirs = divers.filter(each => each.id !== diver.id);
  const isInUse = used.length > 0;
  const heir = heirs.find(each => each.id === heirId);
  const [bringsOwnKit, setBringsOwnKit] = useState(true);
  const edit =
    isInUse && !heir
      ? null
      : deleteDiver(diver.id, heir && {diver: heir, bringsOwnKit});

  return (
    <DeleteSheet
      name={diver.name}
      label={isInUse ? t('divers.reassignAndDelete') : undefined}
      edit={edit}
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
      {heir && used.some(dive => !isOnTeam(dive, heir.id)) && (
        <Check
          label={t('divers.heirsKit', {name: heir.name})}
          value={bringsOwnKit}
          onChange={setBringsOwnKit}
        />
      )}
      {heirId && used.some(dive => isOnTeam(dive, heirId)) && (
        <Note kind="danger" text={t('divers.heirOnTeam')} />
      )}
      {isInUse && <Handover dives={used} edit={edit} />}
    </DeleteSheet>
  );
};
