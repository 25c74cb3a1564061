import type {Mix} from '../../models/gas';
import {pressureAt, type Water} from '../pressure';
import {n2Pct, ppO2} from './mix';

/** Bühlmann's figure for the lungs at 37 °C. */
const WATER_VAPOUR_BAR = 0.0627;

/** A gas, and the way that it reaches the diver. */
export interface Breathing<Gas extends Mix = Mix> {
  /** On the loop, the diluent. */
  gas: Gas;
  /** In bar; null on open circuit. */
  setpoint: number | null;
}

export const openCircuit = <Gas extends Mix>(gas: Gas): Breathing<Gas> => ({
  gas,
  setpoint: null,
});

/** Inert gas pressures in the lungs. */
export interface Inspired {
  n2Bar: number;
  heBar: number;
}

/** At this ambient pressure and under it, a loop holds no inert gas. */
export const pureOxygenBar = (setpoint: number): number =>
  setpoint + WATER_VAPOUR_BAR;

export const inspired = (
  {gas, setpoint}: Breathing,
  ambientBar: number,
): Inspired => {
  const {hePct} = gas;
  const nitrogenPct = n2Pct(gas);
  const perPct =
    setpoint === null
      ? (ambientBar - WATER_VAPOUR_BAR) / 100
      : Math.max(0, ambientBar - pureOxygenBar(setpoint)) /
        (nitrogenPct + hePct || 1);
  return {n2Bar: nitrogenPct * perPct, heBar: hePct * perPct};
};

/** A loop cannot exceed ambient pressure, and is taken to be at least as rich as its diluent. */
export const breathedPpO2 = (
  {gas, setpoint}: Breathing,
  water: Water,
  depthM: number,
): number => {
  const ownBar = ppO2(gas, water, depthM);
  return setpoint === null
    ? ownBar
    : Math.max(ownBar, Math.min(setpoint, pressureAt(water, depthM)));
};

/** The fractions in the diver's mouth, from which density and END follow. */
export const breathedMix = (
  breathing: Breathing,
  water: Water,
  depthM: number,
): Mix => {
  const {gas, setpoint} = breathing;
  if (setpoint === null) {
    return gas;
  }
  const o2Pct =
    (100 * breathedPpO2(breathing, water, depthM)) / pressureAt(water, depthM);
  return {
    o2Pct,
    hePct: gas.hePct && ((100 - o2Pct) * gas.hePct) / (100 - gas.o2Pct),
  };
};
