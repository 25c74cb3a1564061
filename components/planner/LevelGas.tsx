import type {Dive} from '../../models/dive';
import {withLevel} from '../../models/levels';
import {useDivers} from '../../state/library';
import {useEditDive, useOpenPlan} from '../../state/open-dive';
import {useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';
import {gasAndSize, gasName} from '../plan/gas-names';
import {diverName} from '../plan/names';

/** No gas has this id, since ids hold no spaces. */
const AUTOMATIC = 'by the rules';

const withLevelGas = (
  dive: Dive,
  index: number,
  diverId: string,
  gasId: string,
) => {
  const gasIds = {...dive.levels[index].gasIds, [diverId]: gasId};
  if (gasId === AUTOMATIC) {
    delete gasIds[diverId];
  }
  return withLevel(dive, index, {gasIds});
};

interface Props {
  dive: Dive;
  index: number;
  member: number;
}

/** What one diver breathes at a level, if they have a choice. */
export const LevelGas = ({dive, index, member}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const edit = useEditDive();
  const {plan} = useOpenPlan(member);
  const {diverId, gases, rebreather} = dive.team[member];
  if (rebreather || gases.length === 1) {
    return null;
  }
  const chosen = gases.find(
    ({id}) => id === dive.levels[index].gasIds[diverId],
  );
  const planned = plan?.segments.filter(({kind}) => kind === 'level')[index];
  const automatic =
    planned && !chosen
      ? t('levels.automaticIs', {gas: gasName(locale, planned.gas)})
      : t('levels.automatic');
  const label = t('levels.gas', {number: index + 1});
  return (
    <Picker
      label={
        dive.team.length > 1
          ? t('common.labelled', {
              label: diverName(locale, divers, diverId),
              value: label,
            })
          : label
      }
      options={[
        {value: AUTOMATIC, label: automatic},
        ...gases.map(gas => ({value: gas.id, label: gasAndSize(locale, gas)})),
      ]}
      value={chosen?.id ?? AUTOMATIC}
      onChange={id => edit(each => withLevelGas(each, index, diverId, id))}
    />
  );
};
