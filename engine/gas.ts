import type {Mix} from '../models/gas';
import {RANGES} from '../models/limits';
import {depthAt, pressureAt, SEA_LEVEL_BAR, type Water} from './pressure';

const WATER_VAPOUR_BAR = 0.0627;
const HYPOXIC_BAR = 0.18;
/** Without it oxygen, whose MOD is 5.87 m, could not be used at 6 m. */
const DECO_ALLOWANCE_BAR = 0.02;

export const MAX_END_M = 30;
export const RECOMMENDED_DENSITY = 5.2;
export const MAX_DENSITY = 6.2;

/** Inert gas pressures in the lungs. */
export interface Inspired {
  n2Bar: number;
  heBar: number;
}

export const n2Pct = (mix: Mix): number =>
  Math.max(0, 100 - mix.o2Pct - mix.hePct);

// `inspired` and `ppO2` are the only places that know the circuit is open.

export const inspired = (mix: Mix, ambientBar: number): Inspired => {
  const perPct = (ambientBar - WATER_VAPOUR_BAR) / 100;
  return {n2Bar: n2Pct(mix) * perPct, heBar: mix.hePct * perPct};
};

export const ppO2 = (mix: Mix, water: Water, depthM: number): number =>
  (mix.o2Pct / 100) * pressureAt(water, depthM);

/** Air is never hypoxic, however high the lake. */
export const isHypoxic = (mix: Mix, water: Water, depthM: number): boolean =>
  mix.o2Pct < 21 && ppO2(mix, water, depthM) < HYPOXIC_BAR;

/** Takes 10 m a bar in fresh water too, which errs shallow. */
export const modM = (mix: Mix, limitBar: number, surfaceBar: number): number =>
  ((limitBar * 100) / mix.o2Pct - surfaceBar) * 10;

export const deepestDecoM = (mix: Mix, limitBar: number, surfaceBar: number) =>
  modM(mix, limitBar + DECO_ALLOWANCE_BAR, surfaceBar);

/** Counts oxygen as narcotic. */
export const endM = (mix: Mix, water: Water, depthM: number): number =>
  depthAt(water, pressureAt(water, depthM) * (1 - mix.hePct / 100));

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
    (endM(mix, water, depthM) > MAX_END_M + 1e-9 ||
      density(mix, water, depthM) > RECOMMENDED_DENSITY)
  ) {
    mix.hePct += 1;
  }
  return mix;
};
