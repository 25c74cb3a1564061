import type {Level} from '../../models/levels';
import {levelGas} from '../breathing/gas-choice';
import {snapToGrid} from '../stop-grid';
import {descendTo} from './descent';
import {ascendFreely, mayGoUpFreely} from './no-stop';
import {endBreak} from './oxygen-breaks';
import {advance, freshLine, type Simulation} from './simulation';
import {ascendByStops} from './staged-ascent';

/** Gives the minutes of travel, which count towards the level's time. Stops do not. */
const travelTo = (
  sim: Simulation,
  depthM: number,
  isFromLaterLevel: boolean,
) => {
  const {timeMin, travelUpMin} = sim;
  if (depthM > sim.depthM) {
    descendTo(sim, depthM);
    return sim.timeMin - timeMin;
  }
  if (depthM === sim.depthM) {
    return 0;
  }
  if (mayGoUpFreely(sim)) {
    ascendFreely(sim, depthM);
  } else {
    ascendByStops(sim, depthM, isFromLaterLevel);
  }
  for (const diver of sim.team) {
    if (diver.pausedGas) {
      endBreak(diver);
    }
    if (diver.line.firstStopM === null) {
      diver.line = freshLine(diver.kit);
    }
  }
  return sim.travelUpMin - travelUpMin;
};

/** Takes the team to a level, and through its time there. */
export const diveLevel = (
  sim: Simulation,
  level: Level,
  index: number,
): void => {
  const depthM = snapToGrid(sim.options.units, level.depthM);
  const travelMin = travelTo(sim, depthM, index > 1);
  if (sim.failure) {
    return;
  }
  for (const diver of sim.team) {
    const {kit} = diver;
    diver.sac = level.isResting ? kit.sacDeco : kit.sacBottom;
    if (!kit.rebreather) {
      diver.gas = levelGas(kit, diver.gas, level, sim);
    } else if (index === 0) {
      diver.setpoint = kit.rebreather.highSetpoint;
    }
  }
  advance(sim, 'level', depthM, Math.max(0, level.timeMin - travelMin));
  sim.maxDepthM = Math.max(sim.maxDepthM, depthM);
};
