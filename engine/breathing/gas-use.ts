import {
  type CarriedCylinder,
  type CarriedGas,
  isSameMix,
  startBarOf,
  totalVolumeL,
} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {pressureAt, type Water} from '../pressure';
import {gaugeBarWith, litresAt} from '../real-gas';
import {type Segment, segmentsUntil} from '../segments';

export type CylinderRole =
  | 'back'
  | 'stage'
  | 'deco'
  | 'diluent'
  | 'oxygen'
  | 'bailout';

/** What has been drawn from one cylinder. */
export interface Draw {
  gas: CarriedGas;
  cylinder: CarriedCylinder;
  role: CylinderRole;
  usedL: number;
  /** The run time at which it is left for the next cylinder of its mix. */
  doneAtMin: number | null;
}

type Filled = Pick<Draw, 'gas' | 'cylinder'>;

export const litresIn = ({gas, cylinder}: Filled, gaugeBar: number): number =>
  litresAt(gas, totalVolumeL(cylinder), gaugeBar);

export const gaugeOf = ({gas, cylinder}: Filled, litres: number): number =>
  gaugeBarWith(gas, totalVolumeL(cylinder), litres);

/** Negative once more has been drawn than it held. */
export const litresLeft = (draw: Draw): number =>
  litresIn(draw, startBarOf(draw.cylinder)) - draw.usedL;

/** As for an ideal gas, which is how divers are taught to count it. */
export const availableL = (cylinder: CarriedCylinder): number =>
  totalVolumeL(cylinder) * (startBarOf(cylinder) - cylinder.reserveBar);

/** What it can still give, by the gauge or by `availableL`, whichever is less. */
export const usableL = (draw: Draw): number =>
  Math.min(
    litresLeft(draw) - litresIn(draw, draw.cylinder.reserveBar),
    availableL(draw.cylinder) - draw.usedL,
  );

/** Minutes at the surface that take as much gas as these minutes at depth. */
export const surfaceMinutes = (
  water: Water,
  {fromM, toM, durationMin}: Pick<Segment, 'fromM' | 'toM' | 'durationMin'>,
): number =>
  (pressureAt(water, (fromM + toM) / 2) / water.surfaceBar) * durationMin;

const roleOf = (
  {rebreather}: Kit,
  gasIndex: number,
  index: number,
): CylinderRole => {
  if (rebreather) {
    return gasIndex ? 'bailout' : 'diluent';
  }
  if (gasIndex) {
    return 'deco';
  }
  return index ? 'stage' : 'back';
};

const LOOP_OXYGEN = {
  id: 'loop-oxygen',
  name: '',
  o2Pct: 100,
  hePct: 0,
  switchDepthM: null,
  isTravel: false,
};

const untouched = (
  gas: CarriedGas,
  cylinder: CarriedCylinder,
  role: CylinderRole,
): Draw => ({
  gas,
  cylinder,
  role,
  usedL: 0,
  doneAtMin: null,
});

const cylindersOf = (kit: Kit): Draw[] => {
  const draws = kit.gases.flatMap((gas, gasIndex) =>
    gas.cylinders.map((cylinder, index) =>
      untouched(gas, cylinder, roleOf(kit, gasIndex, index)),
    ),
  );
  const oxygen = kit.rebreather?.oxygenCylinder;
  return oxygen
    ? [
        ...draws,
        untouched({...LOOP_OXYGEN, cylinders: [oxygen]}, oxygen, 'oxygen'),
      ]
    : draws;
};

/** The cylinders that give this mix on open circuit, in the order that they are breathed. */
export const supplyOf = <D extends Draw>(
  draws: D[],
  kit: Kit,
  gas: CarriedGas,
): D[] => {
  const own = draws.filter(
    ({gas: held, role}) =>
      isSameMix(held, gas) &&
      role !== 'oxygen' &&
      (role !== 'diluent' || kit.rebreather?.isDiluentBailout),
  );
  return own[0] === draws[0] ? [...own.slice(1), own[0]] : own;
};

/** Each cylinder gives what it can, and the last one all the rest. */
const drawFrom = (
  supply: Draw[],
  litres: number,
  {startMin, durationMin}: Segment,
) => {
  let owedL = litres;
  for (let i = 0; i < supply.length - 1; i++) {
    const draw = supply[i];
    const givenL = draw.doneAtMin === null ? Math.min(owedL, usableL(draw)) : 0;
    draw.usedL += givenL;
    owedL -= givenL;
    if (owedL > 0) {
      draw.doneAtMin ??= startMin + durationMin * (1 - owedL / litres);
    }
  }
  supply[supply.length - 1].usedL += owedL;
};

/** What these segments take from each of a diver's cylinders, in the kit's order. */
export const gasUse = (kit: Kit, segments: Segment[], water: Water): Draw[] => {
  const draws = cylindersOf(kit);
  const diluent = draws.filter(draw => draw.role === 'diluent');
  let supply: Draw[] = [];
  let supplied = null;
  for (let i = 0; i < segments.length; i++) {
    const segment = segments[i];
    if (kit.rebreather && segment.setpoint !== null) {
      const riseBar =
        Math.max(0, segment.toM - segment.fromM) / water.metresPerBar;
      drawFrom(diluent, kit.rebreather.loopVolumeL * riseBar, segment);
      draws[draws.length - 1].usedL +=
        kit.rebreather.oxygenRate * segment.durationMin;
      continue;
    }
    if (segment.gas !== supplied) {
      supplied = segment.gas;
      supply = supplyOf(draws, kit, supplied);
    }
    drawFrom(supply, segment.sac * surfaceMinutes(water, segment), segment);
  }
  return draws;
};

/** What each gauge reads at a run time, in the order of a plan's `cylinders`. */
export const gaugesAt = (
  kit: Kit,
  segments: Segment[],
  water: Water,
  timeMin: number,
): number[] =>
  gasUse(kit, segmentsUntil(segments, water, timeMin), water).map(draw =>
    gaugeOf(draw, litresLeft(draw)),
  );
