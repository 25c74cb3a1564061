import type {DiveOptions} from '../../models/dive-options';
import type {CarriedGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import type {Level} from '../../models/levels';
import type {Water} from '../pressure';
import {deepestDecoM, isHypoxic, NOISE, ppO2} from './mix';

/** Where a diver is when choosing a gas. */
export interface Position {
  options: DiveOptions;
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
  for (let i = 0; i < gases.length && (isForced || isPlanned); i++) {
    const gas = gases[i];
    if (
      gas.o2Pct > inUse.o2Pct &&
      depthM <= deepestDecoM(gas, options, water.surfaceBar) &&
      (isForced || depthM <= (gas.switchDepthM ?? depthM) + NOISE) &&
      outranks(gas, best)
    ) {
      best = gas;
    }
  }
  return best;
};

/** The travel gas while the bottom gas is hypoxic, and otherwise the bottom gas. */
export const descentGas = (
  {gases, rebreather}: Kit,
  {water, depthM}: Position,
): CarriedGas =>
  (!rebreather &&
    isHypoxic(gases[0], water, depthM) &&
    gases.find(gas => gas.isTravel)) ||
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

/** Whether a gas is within the ppO2 limit that a level is held to. */
const suitsLevel = (
  gas: CarriedGas,
  {isResting}: Level,
  {options, water, depthM}: Position,
): boolean =>
  !isHypoxic(gas, water, depthM) &&
  (isResting
    ? depthM <= deepestDecoM(gas, options, water.surfaceBar)
    : ppO2(gas, water, depthM) <= options.ppO2Bottom + NOISE);

/** The gas chosen for a level. Unasked, nobody stays on a deco gas that is too rich there. */
export const levelGas = (
  {diverId, gases}: Kit,
  inUse: CarriedGas,
  level: Level,
  position: Position,
): CarriedGas => {
  const {water, depthM} = position;
  const chosenId = level.gasIds[diverId];
  const chosen = chosenId && gases.find(gas => gas.id === chosenId);
  if (chosen || suitsLevel(inUse, level, position)) {
    return chosen || inUse;
  }
  return isHypoxic(gases[0], water, depthM)
    ? leanestBreathable([inUse, ...gases], water, depthM) ?? inUse
    : gases[0];
};

export const bailoutGases = ({gases, rebreather}: Kit): CarriedGas[] =>
  rebreather?.isDiluentBailout ? gases : gases.slice(1);

/** The richest bailout gas that the deco limit allows here, or else the leanest. */
export const firstBailoutGas = (
  kit: Kit,
  {options, water, depthM}: Position,
): CarriedGas | undefined => {
  const richestFirst = [...bailoutGases(kit)].sort(
    (a, b) => b.o2Pct - a.o2Pct || a.hePct - b.hePct,
  );
  return (
    richestFirst.find(
      gas => depthM <= deepestDecoM(gas, options, water.surfaceBar),
    ) ?? richestFirst.at(-1)
  );
};
