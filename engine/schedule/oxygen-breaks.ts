import {isHypoxic} from '../gas';
import type {Walk, Walker} from './walk';

/** A fill of oxygen often analyses a little under 100 %. */
export const OXYGEN_FROM_PCT = 95;

const leanestBreathable = (walk: Walk, diver: Walker, depthM: number) =>
  diver.kit.gases.reduce(
    (leanest, gas) =>
      gas.o2Pct < leanest.o2Pct && !isHypoxic(gas, walk.water, depthM)
        ? gas
        : leanest,
    diver.gas,
  );

const isOnOxygen = (diver: Walker) => diver.gas.o2Pct >= OXYGEN_FROM_PCT;

export const endBreak = (diver: Walker): void => {
  diver.breakGas = null;
  diver.oxygenMin = 0;
};

const takeBreak = (walk: Walk, diver: Walker, depthM: number) => {
  const breaks = walk.dive.oxygenBreaks;
  const gas = leanestBreathable(walk, diver, depthM);
  if (!breaks || gas === diver.gas || depthM === 0) {
    endBreak(diver);
    return Infinity;
  }
  const roundMin = breaks.onMin + breaks.offMin;
  diver.oxygenMin %= roundMin;
  const isDue = diver.oxygenMin >= breaks.onMin;
  diver.breakGas = isDue ? gas : null;
  return (isDue ? roundMin : breaks.onMin) - diver.oxygenMin;
};

/** Starts and ends the breaks that are due; gives the minutes to the next change. */
export const takeBreaks = (walk: Walk): number =>
  walk.dive.oxygenBreaks
    ? Math.min(
        ...walk.team
          .filter(isOnOxygen)
          .map(diver => takeBreak(walk, diver, walk.depthM)),
      )
    : Infinity;

/** Only time at stops counts towards a break. */
export const countOxygen = (walk: Walk, minutes: number): void => {
  if (walk.dive.oxygenBreaks) {
    walk.team.filter(isOnOxygen).forEach(diver => {
      diver.oxygenMin += minutes;
    });
  }
};

/** A break goes on at the next stop, on another gas if its own is hypoxic there. */
export const carryBreaksTo = (walk: Walk, nextM: number): void => {
  if (walk.dive.oxygenBreaks) {
    walk.team
      .filter(({breakGas: gas}) => gas && isHypoxic(gas, walk.water, nextM))
      .forEach(diver => takeBreak(walk, diver, nextM));
  }
};
