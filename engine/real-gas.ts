import type {Mix} from '../models/gas';
import {RANGES} from '../models/limits';
import {AIR} from '../models/standards';
import {n2Pct} from './breathing/mix';
import {SEA_LEVEL_BAR} from './pressure';

/**
 * For each pair of gases, Z - 1 as a cubic in hundreds of bar. A least-squares fit
 * to Z and the blends at 20 °C from CoolProp 8.0 (Bell, Wronski, Quoilin and Lemort)
 * in test/fixtures/gas.json, with most weight on a full AL80 and on blending 18/45.
 * Mixing the pure gases' Z by fraction is 5 % off for trimix.
 */
const PAIRS = [
  [-0.076313, 0.024494, -0.000402], // O2 with O2
  [-0.029847, 0.030841, -0.001909], // N2 with N2
  [0.0486, -0.000476, 0.000013], // He with He
  [-0.095954, 0.051863, -0.001786], // O2 with N2
  [0.16195, 0.031126, -0.006712], // O2 with He
  [0.191632, -0.013551, 0.001438], // N2 with He
];

/** A mix's Z at any absolute pressure. Beyond the fullest fill it is held level. */
const curveOf = (mix: Mix) => {
  const o2 = mix.o2Pct / 100;
  const n2 = n2Pct(mix) / 100;
  const he = mix.hePct / 100;
  const weights = [o2 * o2, n2 * n2, he * he, o2 * n2, o2 * he, n2 * he];
  let linear = 0;
  let square = 0;
  let cube = 0;
  for (let i = 0; i < PAIRS.length; i++) {
    linear += weights[i] * PAIRS[i][0];
    square += weights[i] * PAIRS[i][1];
    cube += weights[i] * PAIRS[i][2];
  }
  return (absoluteBar: number) => {
    const p =
      Math.min(absoluteBar, RANGES.pressureBar.max + SEA_LEVEL_BAR) / 100;
    return 1 + p * (linear + p * (square + p * cube));
  };
};

export const compressibility = (mix: Mix, absoluteBar: number): number =>
  curveOf(mix)(absoluteBar);

/** The absolute pressure at which a mix is as dense as an ideal gas at `idealBar`. */
export const realBar = (mix: Mix, idealBar: number): number => {
  const z = curveOf(mix);
  let bar = idealBar;
  for (let previous = 0; Math.abs(bar - previous) > 1e-9; ) {
    previous = bar;
    bar = idealBar * z(bar);
  }
  return bar;
};

/** Litres at 1 bar that this water volume holds above 0 on the gauge. */
export const litresAt = (
  mix: Mix,
  volumeL: number,
  gaugeBar: number,
): number => {
  const z = curveOf(mix);
  const absoluteBar = gaugeBar + SEA_LEVEL_BAR;
  return (
    volumeL * (absoluteBar / z(absoluteBar) - SEA_LEVEL_BAR / z(SEA_LEVEL_BAR))
  );
};

/** What the gauge reads with this much gas left; never under 0. */
export const gaugeBarWith = (
  mix: Mix,
  volumeL: number,
  litres: number,
): number =>
  litres > 0
    ? realBar(
        mix,
        litres / volumeL + SEA_LEVEL_BAR / compressibility(mix, SEA_LEVEL_BAR),
      ) - SEA_LEVEL_BAR
    : 0;

/** The air that a full cylinder really holds, at one atmosphere. Imperial sizes go by this. */
export const capacityL = (
  volumeL: number,
  workingPressureBar: number,
): number => litresAt(AIR, volumeL, workingPressureBar) / SEA_LEVEL_BAR;
