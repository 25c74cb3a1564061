import {
  type CarriedGas,
  type GasMix,
  isSameMix,
  type Mix,
} from '../../models/gas';
import {LIMITS} from '../../models/limits';
import {decoOffers, type MixOffer, nextDecoMix} from '../../models/mix-offers';
import {useLocale} from '../generic/locale';
import {Sheet} from '../generic/Sheet';
import {roleName} from '../plan/gas-names';
import type {GasSetting} from './gas-setting';
import {MixChoices} from './MixChoices';

interface Props {
  bottom: Mix;
  /** The deco or bailout gases so far. */
  had: (CarriedGas | GasMix)[];
  setting: GasSetting;
  /** Someone looking for nitrox comes here too. */
  bottomChoices?: {
    label: string;
    offers: MixOffer[];
    onChoose(mix: MixOffer): void;
    onOther(): void;
  };
  onAdd(mix: GasMix): void;
  /** Opens the editor on a new deco gas. */
  onOther(mix: GasMix): void;
  onClose(): void;
}

export const AddGasSheet = ({
  bottom,
  had,
  setting: {isLoop, ownMixes},
  bottomChoices,
  onAdd,
  onOther,
  onClose,
}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const isFull = had.length >= LIMITS.decoGases;
  const fits = (mix: GasMix) => {
    const host = had.find(gas => isSameMix(gas, mix));
    return host
      ? host.cylinders.length < LIMITS.cylindersOfMix
      : !isFull && (isLoop || !isSameMix(mix, bottom));
  };
  const again = had.length ? t('gas.again') : undefined;
  return (
    <Sheet title={t('gas.add')} onClose={onClose}>
      <MixChoices
        label={roleName(locale, 'deco', isLoop)}
        hint={
          isFull ? t('errors.tooManyGases', {most: LIMITS.decoGases}) : again
        }
        offers={decoOffers({bottom, had, isLoop}, ownMixes, f.units).filter(
          fits,
        )}
        cylindersOf={mix => mix.cylinders}
        onChoose={onAdd}
        onOther={isFull ? undefined : () => onOther(nextDecoMix(had, f.units))}
      />
      {bottomChoices && <MixChoices {...bottomChoices} />}
    </Sheet>
  );
};
