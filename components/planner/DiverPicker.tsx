import {refilledKit, withDiverInPlace} from '../../models/refill';
import {isOnTeam} from '../../models/team';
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
  const {t} = locale;
  const divers = useDivers();
  const team = teamIds.split(',');
  const others = divers.filter(({id}) => !team.includes(id));
  const isSolo = team.length === 1;
  const other = diverName(locale, divers, diverId);
  return (
    // With nobody to bring in, a team's chips already do all that this would.
    (isSolo || others.length > 0) && (
      <ChipPicker
        label={t('team.diver')}
        options={[
          ...team.map(id => ({
            value: id,
            label: diverName(locale, divers, id),
          })),
          ...others.map(({id, name}) => ({
            value: id,
            label: isSolo ? name : t('team.instead', {name, other}),
          })),
        ]}
        value={diverId}
        onChange={onChange}
      />
    )
  );
};

/** Shows someone on the team, or fills the shown diver's place from another's profile. */
export const DiverPicker = () => {
  const {t} = useLocale();
  const editing = useEditing();
  const divers = useDivers();
  const gases = useGases();
  const showDiver = useShowDiver();
  const latest = useLatest(editing);
  const choose = (diverId: string) => {
    showDiver(diverId);
    const diver = divers.find(({id}) => id === diverId);
    if (!latest.current || !diver || isOnTeam(latest.current.dive, diverId)) {
      return;
    }
    const {dive, kit, member, edit} = latest.current;
    const leaving = divers.find(({id}) => id === kit.diverId);
    const hasOverrides = !leaving || refilledKit(kit, leaving, gases) !== kit;
    edit(
      current => withDiverInPlace(current, member, diver, gases),
      hasOverrides || dive.team.length > 1
        ? t('refill.used', {name: diver.name})
        : undefined,
    );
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
