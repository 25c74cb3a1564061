import {deepestDecoM, modM, stopDepthsFrom, type Water} from '../../engine';
import type {DiveOptions} from '../../models/dive-options';
import type {CarriedGas} from '../../models/gas';
import {RANGES} from '../../models/limits';
import {useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';

const DEEPEST = 'deepest';

interface Props {
  gas: CarriedGas;
  options: DiveOptions;
  water: Water;
  onChange(switchDepthM: number | null): void;
}

/** Offers only the stop depths at which the gas is allowed. */
export const SwitchDepthPicker = ({gas, options, water, onChange}: Props) => {
  const {t, f} = useLocale();
  const allowedM = deepestDecoM(gas, options, water.surfaceBar);
  const depths = stopDepthsFrom(
    options.units,
    Math.min(allowedM, RANGES.depthM.max),
  );
  // One chosen in other units or for a leaner mix takes effect at the next stop up.
  const {switchDepthM} = gas;
  const chosenM = switchDepthM && depths.find(depthM => depthM <= switchDepthM);
  const deepest = t('gas.deepestAllowed');
  const isPastMod =
    (chosenM || depths[0]) > modM(gas, options.ppO2Deco, water.surfaceBar);
  return (
    <Picker
      label={t('gas.switchDepth')}
      hint={isPastMod ? t('gas.justPastMod') : undefined}
      options={[
        {
          value: DEEPEST,
          label: depths.length
            ? t('common.labelled', {
                label: deepest,
                value: f.stopDepth(depths[0]),
              })
            : deepest,
        },
        ...depths.map(depthM => ({
          value: String(depthM),
          label: f.stopDepth(depthM),
        })),
      ]}
      value={String(chosenM || DEEPEST)}
      onChange={value => onChange(value === DEEPEST ? null : Number(value))}
    />
  );
};
