import {View} from 'react-native';
import {
  breathedMix,
  density,
  densityLimitPassed,
  isHypoxic,
  modM,
  n2Pct,
  narcoticDepthM,
} from '../../engine';
import {roundDown} from '../../format/rounding';
import {toStored} from '../../format/units';
import {isValidMix, type Mix} from '../../models/gas';
import {layout} from '../../stylesheets/layout';
import {Figure, Figures, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import type {GasSetting, GasUse} from './gas-setting';

/** A millimetre: a depth that is exactly at its limit does not pass it. */
const NOISE_M = 1e-3;

interface Props {
  mix: Mix;
  /** NaN while it cannot be read. For a diluent, the high setpoint. */
  limitBar: number;
  use: GasUse;
  setting: GasSetting;
}

/** The MOD, and END and density at the dive's depth, or as deep as a deco gas goes. */
export const MixFigures = ({mix, limitBar, use, setting}: Props) => {
  const {t, f} = useLocale();
  const {water, depthM, maxEndM} = setting;
  const isKnown = isValidMix(mix) && limitBar > 0;
  const limitM = Math.max(0, modM(mix, limitBar, water.surfaceBar));
  const atM =
    depthM === null || (use === 'deco' && limitM < depthM)
      ? toStored('depth', f.units, f.shown('depth', limitM, roundDown))
      : depthM;
  const setpoint = use === 'diluent' ? limitBar : null;
  const breathed = breathedMix({gas: mix, setpoint}, water, atM);
  const feltM = Math.max(0, narcoticDepthM(breathed, water, atM));
  const grams = density(breathed, water, atM);
  const densityLimit = densityLimitPassed(grams);

  const known = (text: string) => (isKnown ? text : '–');
  const depth = Number.isFinite(atM) ? f.depth(atM) : '–';
  const cautions = [
    atM > limitM + NOISE_M && t('gas.pastMod', {depth}),
    feltM > maxEndM + NOISE_M && t('gas.narcotic', {limit: f.depth(maxEndM)}),
    densityLimit && t('gas.dense', {limit: f.density(densityLimit)}),
    isHypoxic(mix, water, 0) && t('gas.hypoxic'),
  ].flatMap(text => (isKnown && text) || []);

  return (
    <View style={layout.tightStack}>
      <Pair label={t('gas.n2')} value={known(f.share(n2Pct(mix)))} />
      <Figures badge>
        <Figure label={t('gas.mod')} value={known(f.depthLimit(limitM))} />
        <Figure
          label={t('gas.endAt', {depth})}
          value={known(f.depthFelt(feltM))}
        />
        <Figure label={t('gas.density')} value={known(f.density(grams))} />
      </Figures>
      {cautions.map(title => (
        <Flag key={title} kind="caution" title={title} />
      ))}
    </View>
  );
};
