import {leanestBreathable, type PlannedDive, waterAt} from '../../engine';
import {withGas} from '../../models/kit';
import {withKit} from '../../models/team';
import {useEditDive} from '../../state/open-dive';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {fractionsName} from '../plan/gas-names';

interface Props {
  tripDive: PlannedDive;
  member: number;
}

/** One tap for a diver who would leave the surface on a hypoxic mix, and carries a better one. */
export const TravelOffer = ({tripDive, member}: Props) => {
  const locale = useLocale();
  const edit = useEditDive();
  const kit = tripDive.dive.team[member];
  const gas =
    tripDive.results[member].warnings.some(
      ({code, severity}) =>
        code === 'hypoxicAtSurface' && severity === 'danger',
    ) && leanestBreathable(kit.gases, waterAt(tripDive), 0);
  return (
    gas && (
      <LinkButton
        icon="swap"
        label={locale.t('gas.useForTravel', {gas: fractionsName(locale, gas)})}
        onPress={() =>
          edit(dive =>
            withKit(
              dive,
              member,
              withGas(kit, {...gas, isTravel: true}, 'deco'),
            ),
          )
        }
      />
    )
  );
};
