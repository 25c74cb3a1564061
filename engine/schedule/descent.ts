import {isHypoxic} from '../gas';
import {endBreak} from './oxygen-breaks';
import {advance, freshLine, STOP_STEP_M, type Walk} from './walk';

/**
 * Goes down on the bottom gas, or on the travel gas as far as the first
 * multiple of 3 m at which the bottom gas is breathable. Any first stop is void.
 */
export const descendTo = (walk: Walk, targetM: number): void => {
  for (const diver of walk.team) {
    diver.line = freshLine(diver.kit);
    endBreak(diver);
  }
  for (;;) {
    let travelling = false;
    for (const diver of walk.team) {
      const {gases, travelGasId} = diver.kit;
      const travelGas =
        isHypoxic(gases[0], walk.water, walk.depthM) &&
        gases.find(gas => gas.id === travelGasId);
      diver.gas = travelGas || gases[0];
      travelling ||= Boolean(travelGas);
    }
    if (walk.depthM === targetM) {
      return;
    }
    const stopBelowM =
      (Math.floor(walk.depthM / STOP_STEP_M) + 1) * STOP_STEP_M;
    const toM = travelling ? Math.min(stopBelowM, targetM) : targetM;
    advance(walk, 'descent', toM, (toM - walk.depthM) / walk.dive.descentRate);
  }
};
