import {bestMix} from '../../engine';
import type {Mix} from '../../models/gas';
import {isInRange, RANGES} from '../../models/limits';
import {Chip} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {fractionsName} from '../plan/gas-names';
import type {GasSetting} from './gas-setting';

interface Props {
  setting: GasSetting;
  limitBar: number;
  onChoose(mix: Mix): void;
}

export const BestMixButton = ({setting, limitBar, onChoose}: Props) => {
  const locale = useLocale();
  const {water, depthM, maxEndM} = setting;
  if (depthM === null || !isInRange(limitBar, RANGES.ppO2)) {
    return null;
  }
  const best = bestMix(water, depthM, limitBar, maxEndM);
  return (
    <Chip
      icon="star"
      label={locale.t('gas.best', {
        depth: locale.f.depth(depthM),
        mix: fractionsName(locale, best),
      })}
      onPress={() => onChoose(best)}
    />
  );
};
