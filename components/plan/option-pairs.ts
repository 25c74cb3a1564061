import type {Dive} from '../../models/dive';
import type {Kit} from '../../models/kit';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';

/** Rates, SAC and water, and each further option that is switched on. */
export const optionPairs = ({t, f}: Locale, dive: Dive, kit: Kit) => {
  const {
    decoAscentRate,
    switchMin,
    oxygenBreaks: breaks,
    safetyStop,
  } = dive.options;
  const pairs: LabelledText[] = [
    [
      t('options.rates'),
      f.pair('rate', dive.options.descentRate, dive.options.ascentRate),
    ],
    [t('options.sac'), f.pair('sac', kit.sacBottom, kit.sacDeco)],
    [t('options.water'), t(`options.${dive.options.waterType}`)],
  ];
  if (decoAscentRate !== null) {
    pairs.push([t('fields.decoAscentRate'), f.rate(decoAscentRate)]);
  }
  if (switchMin > 1) {
    pairs.push([t('fields.switchMin'), f.minutes(switchMin)]);
  }
  if (breaks) {
    pairs.push([
      t('options.oxygenBreaks'),
      f.pair('minutes', breaks.onMin, breaks.offMin),
    ]);
  }
  if (safetyStop) {
    pairs.push([
      t('table.safety'),
      `${f.depth(safetyStop.depthM)}${f.dot}${f.minutes(safetyStop.timeMin)}`,
    ]);
  }
  return pairs;
};
