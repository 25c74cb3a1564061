import {leanestBreathable} from '../breathing/gas-choice';
import {isHypoxic} from '../breathing/mix';
import type {DiverState, Simulation} from './simulation';

/** A fill of oxygen often analyses a little under 100 %. */
export const OXYGEN_FROM_PCT = 95;

const isOnOxygen = (diver: DiverState) =>
  diver.setpoint === null &&
  (diver.pausedGas ?? diver.gas).o2Pct >= OXYGEN_FROM_PCT;

export const endBreak = (diver: DiverState): void => {
  diver.gas = diver.pausedGas ?? diver.gas;
  diver.pausedGas = null;
  diver.oxygenMin = 0;
};

const takeBreak = (sim: Simulation, diver: DiverState, depthM: number) => {
  const breaks = sim.options.oxygenBreaks;
  const oxygen = diver.pausedGas ?? diver.gas;
  const lean = leanestBreathable(diver.kit.gases, sim.water, depthM) ?? oxygen;
  if (!breaks || lean.o2Pct >= oxygen.o2Pct || depthM === 0) {
    endBreak(diver);
    return Infinity;
  }
  const roundMin = breaks.onMin + breaks.offMin;
  diver.oxygenMin %= roundMin;
  const isDue = diver.oxygenMin >= breaks.onMin;
  diver.gas = isDue ? lean : oxygen;
  diver.pausedGas = isDue ? oxygen : null;
  return (isDue ? roundMin : breaks.onMin) - diver.oxygenMin;
};

/** Starts and ends the breaks that are due; gives the minutes to the next change. */
export const takeBreaks = (sim: Simulation): number =>
  sim.options.oxygenBreaks
    ? Math.min(
        ...sim.team
          .filter(isOnOxygen)
          .map(diver => takeBreak(sim, diver, sim.depthM)),
      )
    : Infinity;

/** Only time at stops counts towards a break. */
export const countOxygen = (sim: Simulation, minutes: number): void => {
  if (sim.options.oxygenBreaks) {
    sim.team.filter(isOnOxygen).forEach(diver => {
      diver.oxygenMin += minutes;
    });
  }
};

/** A break goes on at the next stop, on another gas if its own is hypoxic there. */
export const carryBreaksTo = (sim: Simulation, nextM: number): void => {
  if (sim.options.oxygenBreaks) {
    sim.team
      .filter(
        ({gas, pausedGas}) => pausedGas && isHypoxic(gas, sim.water, nextM),
      )
      .forEach(diver => takeBreak(sim, diver, nextM));
  }
};
