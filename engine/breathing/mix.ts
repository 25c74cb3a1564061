import type {DiveOptions} from '../../models/dive-options';
import type {Mix} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {RANGES} from '../../models/limits';
import {depthAt, pressureAt, SEA_LEVEL_BAR, type Water} from '../pressure';

const HYPOXIC_BAR = 0.18;
/** Without it oxygen could not be used at 6 m (1.613 bar), nor 35/25 at 120 ft (1.635 bar). */
const DECO_ALLOWANCE_BAR = {metric: 0.02, imperial: 0.04};

/** 30 m and 100 ft. */
const MAX_END_M = {metric: 30, imperial: 30.48};
// Grams a litre, as Gavin Anthony and Simon Mitchell proposed in 2016.
const RECOMMENDED_DENSITY = 5.2;
export const MAX_DENSITY = 6.2;
/** Less helium than this is not worth blending. */
const LEAST_HELIUM_PCT = 10;
/** Best mix gives up this many points of oxygen before it takes to helium. */
const SPARE_OXYGEN_PCT = 3;

/** Keeps a figure that is exactly at its limit from passing it by a rounding error. */
export const NOISE = 1e-9;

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

/** Grams a litre, from the pure gases' densities at 0 °C and one atmosphere: CoolProp's, to 0.1 %. */
export const density = (mix: Mix, water: Water, depthM: number): number =>
  (((mix.o2Pct * 1.429 + n2Pct(mix) * 1.2506 + mix.hePct * 0.1786) / 100) *
    pressureAt(water, depthM)) /
  SEA_LEVEL_BAR;

/** The higher limit that a density is over, compared at one decimal. */
export const densityLimitPassed = (grams: number): number | undefined =>
  [MAX_DENSITY, RECOMMENDED_DENSITY].find(
    limit => Math.round(grams * 10) / 10 > limit,
  );

export const endLimitM = (
  {maxEndM}: Pick<Kit, 'maxEndM'>,
  {units}: Pick<DiveOptions, 'units'>,
): number => maxEndM ?? MAX_END_M[units];

/** The most oxygen within the limit, then no helium or else the least for END and density. */
export const bestMix = (
  water: Water,
  depthM: number,
  limitBar: number,
  maxEndM: number,
): Mix => {
  const fits = (mix: Mix) =>
    narcoticDepthM(mix, water, depthM) <= maxEndM + NOISE &&
    !densityLimitPassed(density(mix, water, depthM));
  const o2Pct = Math.min(
    RANGES.o2Pct.max,
    Math.floor((limitBar * 100) / (water.surfaceBar + depthM / 10)),
  );
  for (let spare = 0; spare <= SPARE_OXYGEN_PCT; spare++) {
    const nitrox = {o2Pct: o2Pct - spare, hePct: 0};
    if (fits(nitrox)) {
      return nitrox;
    }
  }
  const mix = {
    o2Pct: Math.min(o2Pct, 100 - LEAST_HELIUM_PCT),
    hePct: LEAST_HELIUM_PCT,
  };
  while (n2Pct(mix) > 0 && !fits(mix)) {
    mix.hePct += 1;
  }
  return mix;
};
