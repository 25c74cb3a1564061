import type {Kit} from '../../models/kit';
import {kitFromProfile} from '../../models/profile-fill';
import {useDivers, useGases} from '../../state/library';
import {useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';
import {useEditing} from './editing';

interface Props {
  diverId: string;
  team: Kit[];
  onChange(kit: Kit): void;
}

/** Fills one place in the team from the profile of a diver who is not yet in it. */
const PlacePicker = ({diverId, team, onChange}: Props) => {
  const {t} = useLocale();
  const divers = useDivers();
  const gases = useGases();
  const teamIds = team.map(kit => kit.diverId);
  return (
    <Picker
      label={t('dive.diver')}
      options={divers
        .filter(({id}) => id === diverId || !teamIds.includes(id))
        .map(({id, name}) => ({value: id, label: name}))}
      value={diverId}
      placeholder={t('divers.unknown')}
      onChange={id =>
        divers
          .filter(diver => diver.id === id)
          .forEach(diver => onChange(kitFromProfile(diver, gases)))
      }
    />
  );
};

export const DiverPicker = (_: Record<string, unknown>) => {
  const editing = useEditing();
  return (
    editing && (
      <PlacePicker
        diverId={editing.kit.diverId}
        team={editing.dive.team}
        onChange={editing.changeKit}
      />
    )
  );
};
