import {refilledKit, withDiverInPlace} from '../../models/refill';
import {useDivers, useGases} from '../../state/library';
import {useShowDiver} from '../../state/open-dive';
import {useLocale} from '../generic/locale';
import {ChipPicker} from '../generic/Picker';
import {useLatest} from '../generic/useLatest';
import {diverName} from '../plan/names';
import {useEditing} from './editing';

interface Props {
  diverId: string;
  /** Joined by commas, so that an edit to a kit does not redraw the list. */
  teamIds: string;
  onChange(diverId: string): void;
}

const PlacePicker = ({diverId, teamIds, onChange}: Props) => {
  const locale = useLocale();
  const divers = useDivers();
  const taken = teamIds.split(',');
  return (
    <ChipPicker
      label={locale.t('team.diver')}
      options={divers
        .filter(({id}) => id === diverId || !taken.includes(id))
        .map(({id, name}) => ({value: id, label: name}))
        .concat(
          divers.some(({id}) => id === diverId)
            ? []
            : {value: diverId, label: diverName(locale, divers, diverId)},
        )}
      value={diverId}
      onChange={onChange}
    />
  );
};

/** Fills the shown diver's place from the profile of someone who is not yet on the team. */
export const DiverPicker = () => {
  const {t} = useLocale();
  const editing = useEditing();
  const divers = useDivers();
  const gases = useGases();
  const showDiver = useShowDiver();
  const latest = useLatest(editing);
  const choose = (diverId: string) => {
    const diver = divers.find(({id}) => id === diverId);
    if (!latest.current || !diver) {
      return;
    }
    const {kit, member, edit} = latest.current;
    const leaving = divers.find(({id}) => id === kit.diverId);
    const hasOverrides = !leaving || refilledKit(kit, leaving, gases) !== kit;
    edit(
      dive => withDiverInPlace(dive, member, diver, gases),
      hasOverrides ? t('refill.used', {name: diver.name}) : undefined,
    );
    showDiver(diverId);
  };
  return (
    editing && (
      <PlacePicker
        diverId={editing.kit.diverId}
        teamIds={editing.dive.team.map(kit => kit.diverId).join()}
        onChange={choose}
      />
    )
  );
};
