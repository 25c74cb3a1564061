import {deepestDecoM} from '../../engine/gas';
import type {Water} from '../../engine/pressure';
import {STOP_STEP_M} from '../../engine/schedule/walk';
import type {CarriedGas} from '../../models/gas';
import {RANGES} from '../../models/limits';
import {useSettings} from '../../state/library';
import {useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';

const DEEPEST = 'deepest';

interface Props {
  gas: CarriedGas;
  water: Water;
  onChange(switchDepthM: number | null): void;
}

/** Offers only the stop depths at which the gas is allowed. */
export const SwitchDepthPicker = ({gas, water, onChange}: Props) => {
  const {ppO2Deco} = useSettings();
  const {t, f} = useLocale();
  const allowedM = deepestDecoM(gas, ppO2Deco, water.surfaceBar);
  const count = Math.floor(Math.min(allowedM, RANGES.depthM.max) / STOP_STEP_M);
  const depths = Array.from(
    {length: count},
    (_, i) => (count - i) * STOP_STEP_M,
  );
  return (
    <Picker
      label={t('gas.switchDepth')}
      options={[
        {value: DEEPEST, label: t('gas.deepestAllowed')},
        ...depths.map(depthM => ({
          value: String(depthM),
          label: f.stopDepth(depthM),
        })),
      ]}
      value={String(
        depths.find(depthM => depthM === gas.switchDepthM) ?? DEEPEST,
      )}
      onChange={value => onChange(value === DEEPEST ? null : Number(value))}
    />
  );
};
