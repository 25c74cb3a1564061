import type {TripDive} from '../../engine';
import {useDivers} from '../../state/library';
import {useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';
import {diverName} from '../plan/names';

/** No diver's id has a space. */
const EACH_LEAD = 'each lead';

interface Props {
  tripDives: TripDive[];
  /** Null for each dive's lead. */
  value: string | null;
  onChange(diverId: string | null): void;
}

/** Whose dives to write. A single diver needs no choice. */
export const DiverChoice = ({tripDives, value, onChange}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const teams = tripDives.flatMap(({dive}) =>
    dive ? [dive.team.map(kit => kit.diverId)] : [],
  );
  // The one who is chosen stays in the list, so that no other's plan is written unasked.
  const diverIds = [...new Set(teams.flat().concat(value ?? []))];
  const hasOneLead = teams.every(([leadId]) => leadId === diverIds[0]);
  return (
    diverIds.length > 1 && (
      <Picker
        label={t('export.diver')}
        options={[
          ...(hasOneLead
            ? []
            : [{value: EACH_LEAD, label: t('export.eachLead')}]),
          ...diverIds.map(id => ({
            value: id,
            label: diverName(locale, divers, id),
          })),
        ]}
        value={value ?? (hasOneLead ? diverIds[0] : EACH_LEAD)}
        onChange={id => onChange(id === EACH_LEAD ? null : id)}
      />
    )
  );
};
