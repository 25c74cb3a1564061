import type {DiveOptions} from '../../models/dive-options';
import type {Mix} from '../../models/gas';
import {RANGES} from '../../models/limits';
import {depthAt, pressureAt, SEA_LEVEL_BAR, type Water} from '../pressure';

const HYPOXIC_BAR = 0.18;
/** Without it oxygen could not be used at 6 m (1.613 bar), nor 35/25 at 120 ft (1.635 bar). */
const DECO_ALLOWANCE_BAR = {metric: 0.02, imperial: 0.04};

export const MAX_END_M = 30;
// Grams a litre, from Anthony and Mitchell, "Respiratory physiology of rebreather diving" (2016).
export const RECOMMENDED_DENSITY = 5.2;
export const MAX_DENSITY = 6.2;

export type DecoLimit = Pick<DiveOptions, 'ppO2Deco' | 'units'>;

export const n2Pct = (mix: Mix): number =>
  Math.max(0, 100 - mix.o2Pct - mix.hePct);

export const ppO2 = (mix: Mix, water: Water, depthM: number): number =>
  (mix.o2Pct / 100) * pressureAt(water, depthM);

/** Air is never hypoxic, however high the lake. */
export const isHypoxic = (mix: Mix, water: Water, depthM: number): boolean =>
  mix.o2Pct < 21 && ppO2(mix, water, depthM) < HYPOXIC_BAR;

/** Takes 10 m a bar in fresh water too, which errs shallow. */
export const modM = (mix: Mix, limitBar: number, surfaceBar: number): number =>
  ((limitBar * 100) / mix.o2Pct - surfaceBar) * 10;

export const deepestDecoM = (
  mix: Mix,
  {ppO2Deco, units}: DecoLimit,
  surfaceBar: number,
) => modM(mix, ppO2Deco + DECO_ALLOWANCE_BAR[units], surfaceBar);

/** END, counting oxygen as narcotic. */
export const narcoticDepthM = (
  mix: Mix,
  water: Water,
  depthM: number,
): number => depthAt(water, pressureAt(water, depthM) * (1 - mix.hePct / 100));

/** Grams a litre, from the pure gases' densities at 0 °C and one atmosphere. */
export const density = (mix: Mix, water: Water, depthM: number): number =>
  (((mix.o2Pct * 1.429 + n2Pct(mix) * 1.2506 + mix.hePct * 0.1786) / 100) *
    pressureAt(water, depthM)) /
  SEA_LEVEL_BAR;

/** The most oxygen within the limit, then the least helium for END and density. */
export const bestMix = (
  water: Water,
  depthM: number,
  limitBar: number,
): Mix => {
  const richest = Math.floor(
    (limitBar * 100) / (water.surfaceBar + depthM / 10),
  );
  const mix = {o2Pct: Math.min(RANGES.o2Pct.max, richest), hePct: 0};
  while (
    n2Pct(mix) > 0 &&
    (narcoticDepthM(mix, water, depthM) > MAX_END_M + 1e-9 ||
      density(mix, water, depthM) > RECOMMENDED_DENSITY)
  ) {
    mix.hePct += 1;
  }
  return mix;
};
