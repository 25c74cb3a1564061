import {isHypoxic} from '../../engine';
import type {DiveOptions} from '../../models/dive-options';
import type {CarriedGas} from '../../models/gas';
import {hostOf, type Kit, withGas, withoutGas} from '../../models/kit';
import {useLocale} from '../generic/locale';
import {gasName} from '../plan/gas-names';
import type {GasSetting} from './gas-setting';
import {GasSheet} from './GasSheet';

export type SaveKit = (
  kit: Kit,
  also?: {limits?: Partial<DiveOptions>; undoLabel?: string},
) => void;

interface Props {
  gas: CarriedGas;
  kit: Kit;
  setting: GasSetting;
  onSave: SaveKit;
  onClose(): void;
}

/** The gas editor, for a gas that a diver carries or is about to. */
export const DiveGasSheet = ({gas, kit, setting, onSave, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const [bottom] = kit.gases;
  const isBottom = gas.id === bottom.id;
  const removed = (gone: CarriedGas) =>
    t('gas.removed', {gas: gasName(locale, gone)});
  return (
    <GasSheet
      gas={gas}
      role={isBottom ? 'bottom' : 'deco'}
      setting={setting}
      otherRole={
        isBottom || setting.isLoop
          ? undefined
          : {
              cylinders: bottom.cylinders,
              hint: t('gas.replaces', {gas: gasName(locale, bottom)}),
            }
      }
      asksTravel={isHypoxic(bottom, setting.water, 0)}
      hostOf={edited => hostOf(kit, edited)}
      onSave={(edited, role, limits) =>
        onSave(withGas(kit, edited, role), {
          limits,
          undoLabel:
            !isBottom && role === 'bottom' ? removed(bottom) : undefined,
        })
      }
      onRemove={
        !isBottom && kit.gases.includes(gas)
          ? () => onSave(withoutGas(kit, gas.id), {undoLabel: removed(gas)})
          : undefined
      }
      onClose={onClose}
    />
  );
};
