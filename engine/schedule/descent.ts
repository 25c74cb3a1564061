import {descentGas} from '../breathing/gas-choice';
import {stepsTo, stopDepthM} from '../stop-grid';
import {endBreak} from './oxygen-breaks';
import {advance, freshLine, type Simulation} from './simulation';

/**
 * Goes down on the bottom gas, or on the travel gas as far as the first stop
 * depth at which the bottom gas is breathable. Any first stop is void, and so is a
 * deco setpoint.
 */
export const descendTo = (sim: Simulation, targetM: number): void => {
  const {units, descentRate} = sim.options;
  sim.isPastFirstStop = false;
  for (const diver of sim.team) {
    diver.line = freshLine(diver.kit);
    diver.sac = diver.kit.sacBottom;
    if (diver.kit.rebreather && sim.depthM > 0) {
      diver.setpoint = diver.kit.rebreather.highSetpoint;
    }
    endBreak(diver);
  }
  for (;;) {
    let isTravelling = false;
    for (const diver of sim.team) {
      diver.gas = descentGas(diver.kit, sim);
      isTravelling ||= diver.gas !== diver.kit.gases[0];
    }
    if (sim.depthM === targetM) {
      return;
    }
    const toM = isTravelling
      ? Math.min(
          targetM,
          stopDepthM(units, Math.floor(stepsTo(units, sim.depthM)) + 1),
        )
      : targetM;
    advance(sim, 'descent', toM, (toM - sim.depthM) / descentRate);
  }
};
