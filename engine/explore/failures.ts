import {isSameMix, type Mix} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {availableL} from '../breathing/gas-use';

export type Failure =
  | {kind: 'lost' | 'oneLost' | 'stageLost' | 'bailoutLost'; gas: Mix}
  | {kind: 'lowSetpoint'};

/** Losing the back gas is what minimum gas is for, and losing the loop is a bailout. */
const losableCylinders = ({gases, rebreather}: Kit) => {
  const all = gases.flatMap(gas =>
    gas.cylinders.map((cylinder, index) => ({gas, cylinder, index})),
  );
  if (!rebreather) {
    return all.slice(1);
  }
  return all.filter(({gas}) => gas !== gases[0] || rebreather.isDiluentBailout);
};

const holding = (kit: Kit, mix: Mix) =>
  losableCylinders(kit).filter(({gas}) => isSameMix(gas, mix));

/** Without the cylinder of this mix that holds most. */
const withoutCylinder = (kit: Kit, mix: Mix): Kit | null => {
  const [lost] = holding(kit, mix).sort(
    (a, b) => availableL(b.cylinder) - availableL(a.cylinder),
  );
  if (!lost) {
    return null;
  }
  const cylinders = lost.gas.cylinders.filter((_, i) => i !== lost.index);
  if (kit.rebreather && lost.gas === kit.gases[0] && !cylinders.length) {
    // A loop takes no diluent on its way up.
    return {...kit, rebreather: {...kit.rebreather, isDiluentBailout: false}};
  }
  const left = cylinders.length ? [{...lost.gas, cylinders}] : [];
  return {
    ...kit,
    gases: kit.gases.flatMap(gas => (gas === lost.gas ? left : gas)),
  };
};

const onLowSetpoint = (kit: Kit): Kit | null => {
  const loop = kit.rebreather;
  return loop && (loop.deco || loop.highSetpoint > loop.lowSetpoint)
    ? {
        ...kit,
        rebreather: {...loop, highSetpoint: loop.lowSetpoint, deco: null},
      }
    : null;
};

/** What a failure leaves of a diver's kit; null if it cannot happen to them. */
export const afterFailure = (kit: Kit, failure: Failure): Kit | null => {
  if (failure.kind === 'lowSetpoint') {
    return onLowSetpoint(kit);
  }
  return (failure.kind === 'bailoutLost') === (kit.rebreather !== null)
    ? withoutCylinder(kit, failure.gas)
    : null;
};

const lossOf = (kits: Kit[], gas: Mix): Failure => {
  const carriers = kits.filter(kit => holding(kit, gas).length);
  if (carriers[0].rebreather) {
    return {kind: 'bailoutLost', gas};
  }
  if (carriers.every(kit => isSameMix(kit.gases[0], gas))) {
    return {kind: 'stageLost', gas};
  }
  const isOneOfSeveral = carriers.every(kit => holding(kit, gas).length > 1);
  return {kind: isOneOfSeveral ? 'oneLost' : 'lost', gas};
};

const lossesOf = (kits: Kit[]) =>
  kits
    .flatMap(losableCylinders)
    .map(({gas}) => gas)
    .filter((gas, i, all) => all.findIndex(each => isSameMix(each, gas)) === i)
    .map(gas => lossOf(kits, gas));

/**
 * What can fail and change a diver's table, on their own kit or that of anyone on
 * their schedule. A bailout is a diver's own ascent, so only their own counts.
 */
export const failuresOf = (own: Kit, onSchedule: Kit[]): Failure[] => [
  ...lossesOf(onSchedule.filter(kit => !kit.rebreather)),
  ...(own.rebreather ? lossesOf([own]) : []),
  ...(onSchedule.some(onLowSetpoint) ? [{kind: 'lowSetpoint'} as const] : []),
];
