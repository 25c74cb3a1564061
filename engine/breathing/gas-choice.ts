import type {CarriedGas} from '../../models/gas';
import type {Water} from '../pressure';
import {type DecoLimit, deepestDecoM, isHypoxic} from './mix';

/** Where a diver is when choosing a gas. */
export interface Position {
  options: DecoLimit;
  water: Water;
  depthM: number;
}

const outranks = (gas: CarriedGas, other: CarriedGas) =>
  gas.o2Pct > other.o2Pct ||
  (gas.o2Pct === other.o2Pct && gas.hePct < other.hePct);

/**
 * The richest gas allowed here, or else the one in use. `isPlanned` switches
 * wait for the gas's chosen depth. A diver whose gas would turn hypoxic by
 * `nextM` switches in any case, within the ppO2 limit.
 */
export const ascentGas = (
  gases: CarriedGas[],
  inUse: CarriedGas,
  {options, water, depthM}: Position,
  nextM: number,
  isPlanned: boolean,
): CarriedGas => {
  const isForced = isHypoxic(inUse, water, nextM);
  let best = inUse;
  for (let i = 1; i < gases.length && (isForced || isPlanned); i++) {
    const gas = gases[i];
    if (
      gas.o2Pct > inUse.o2Pct &&
      depthM <= deepestDecoM(gas, options, water.surfaceBar) &&
      (isForced || depthM <= (gas.switchDepthM ?? depthM)) &&
      outranks(gas, best)
    ) {
      best = gas;
    }
  }
  return best;
};

/** The travel gas while the bottom gas is hypoxic, and otherwise the bottom gas. */
export const descentGas = (
  gases: CarriedGas[],
  {water, depthM}: Position,
): CarriedGas =>
  (isHypoxic(gases[0], water, depthM) && gases.find(gas => gas.isTravel)) ||
  gases[0];

/** The gas with the least oxygen that is not hypoxic at this depth. */
export const leanestBreathable = (
  gases: CarriedGas[],
  water: Water,
  depthM: number,
): CarriedGas | undefined =>
  gases
    .filter(gas => !isHypoxic(gas, water, depthM))
    .sort((a, b) => a.o2Pct - b.o2Pct)[0];
