import {toStored, type UnitSystem} from '../format/units';
import {
  type CarriedCylinder,
  type Cylinder,
  filled,
  isSameMix,
  resized,
} from './gas';
import {newId} from './ids';
import type {Kit} from './kit';
import {LIMITS} from './limits';
import {DEFAULT_REBREATHER, type Rebreather} from './rebreather';
import {largeStage, loopCylinder} from './standards';

export type LoopKit = Kit & {rebreather: Rebreather};

export const isOnLoop = (kit: Kit): kit is LoopKit => kit.rebreather !== null;

/** The default bailout rate, rounded up to a figure in cu ft/min. */
const IMPERIAL_SAC_BAILOUT = toStored('sac', 'imperial', 1.8);

/** An AL80, or one of the diver's own cylinders if that is smaller. */
const firstBailout = (back: CarriedCylinder, units: UnitSystem) => {
  const stage = largeStage(units);
  const held = (size: Cylinder) => size.volumeL * size.workingPressureBar;
  return resized(
    {...back, rig: 'single'},
    held(back) < held(stage) ? back : stage,
  );
};

/** A first rebreather: the bottom mix is diluent and deep bailout, and deco gases stay as bailout. */
export const onLoop = (kit: Kit, units: UnitSystem): LoopKit => {
  const [bottom, ...deco] = kit.gases;
  const onBoard = filled(loopCylinder(units));
  const bailout = {
    ...bottom,
    id: newId(),
    name: '',
    cylinders: [firstBailout(bottom.cylinders[0], units)],
  };
  return {
    ...kit,
    rebreather: {
      ...DEFAULT_REBREATHER,
      oxygenCylinder: onBoard,
      ...(units === 'imperial' && {sacBailout: IMPERIAL_SAC_BAILOUT}),
    },
    gases: [
      {...bottom, name: '', cylinders: [onBoard]},
      ...(deco.length < LIMITS.decoGases ? [bailout] : []),
      ...deco,
    ],
  };
};

/** The leanest bailout mix, or else the diluent, becomes the bottom gas in `cylinders`. */
export const onOpenCircuit = (kit: Kit, cylinders: Cylinder[]): Kit => {
  const [diluent, ...bailout] = kit.gases;
  const [bottom = diluent] = kit.rebreather?.isDiluentBailout
    ? []
    : [...bailout].sort((a, b) => a.o2Pct - b.o2Pct);
  return {
    ...kit,
    rebreather: null,
    gases: [
      {
        ...diluent,
        name: '',
        o2Pct: bottom.o2Pct,
        hePct: bottom.hePct,
        cylinders: cylinders.map(filled),
      },
      ...bailout.filter(gas => !isSameMix(gas, bottom)),
    ],
  };
};
