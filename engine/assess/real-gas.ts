import type {CarriedGas, Mix} from '../../models/gas';
import {totalVolumeL} from '../../models/gas';
import {RANGES} from '../../models/limits';
import {n2Pct} from '../breathing/mix';

// Compressibility at 200 and at 300 bar. Nitrogen's follows from air's.
const OXYGEN = [0.957, 0.998];
const HELIUM = [1.094, 1.14];
const NITROGEN = [1.036, 1.11].map((air, i) => (air - 0.21 * OXYGEN[i]) / 0.79);

const mixed = (mix: Mix, i: number) =>
  (mix.o2Pct * OXYGEN[i] + mix.hePct * HELIUM[i] + n2Pct(mix) * NITROGEN[i]) /
  100;

/** The parabola through 1 at no pressure and the two known points. */
export const compressibility = (mix: Mix, pressureBar: number): number => {
  const bar = Math.min(pressureBar, RANGES.pressureBar.max);
  const to200 = (mixed(mix, 0) - 1) / 200;
  const to300 = (mixed(mix, 1) - 1) / 300;
  return 1 + bar * (to200 + ((to300 - to200) * (bar - 200)) / 100);
};

export const litresAt = (gas: CarriedGas, pressureBar: number): number =>
  (totalVolumeL(gas.cylinders[0]) * pressureBar) /
  compressibility(gas, pressureBar);

/** What the gauge reads with this much gas in the cylinder; never under 0. */
export const gaugeBar = (gas: CarriedGas, litres: number): number => {
  const idealBar = Math.max(0, litres) / totalVolumeL(gas.cylinders[0]);
  let bar = idealBar;
  for (let previous = 0; Math.abs(bar - previous) > 1e-9; ) {
    previous = bar;
    bar = idealBar * compressibility(gas, bar);
  }
  return bar;
};

export const startBarOf = (gas: CarriedGas): number =>
  gas.cylinders[0].startPressureBar ?? gas.cylinders[0].workingPressureBar;

export const barAfter = (gas: CarriedGas, usedL: number): number =>
  gaugeBar(gas, litresAt(gas, startBarOf(gas)) - usedL);
