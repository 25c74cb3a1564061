import {RANGES} from '../../models/limits';
import {inspired} from '../breathing';
import {isHypoxic} from '../breathing/mix';
import {isUnderLine} from '../gf-line';
import {pressureAt} from '../pressure';
import {breathe} from '../segments';
import {snapToGrid, stopAbove} from '../stop-grid';
import {tolerates} from '../tolerance';
import {safetyOwedMin} from './safety-stop';
import {
  advance,
  type DiverState,
  type Simulation,
  switchGases,
  travelUp,
} from './simulation';

/** After `extraMin` more here, could everyone go straight up within GF high? */
const passesNoStop = (sim: Simulation, extraMin = 0): boolean => {
  const {depthM, water} = sim;
  const ascentMin = depthM / sim.options.ascentRate;
  return sim.team.every(diver => {
    const leaving = breathe(
      diver.loading,
      diver,
      water,
      depthM,
      depthM,
      extraMin,
    );
    const surfaced = breathe(leaving, diver, water, depthM, 0, ascentMin);
    return tolerates(surfaced, water.surfaceBar, diver.kit.gfHigh / 100);
  });
};

export const mayGoUpFreely = (sim: Simulation): boolean =>
  !sim.isPastFirstStop && passesNoStop(sim);

const swapsGases = (diver: DiverState, {water, depthM}: Simulation) => {
  const {n2Bar, heBar} = inspired(diver, pressureAt(water, depthM));
  return heBar > 0 && diver.loading.pN2.some(bar => bar > n2Bar);
};

/** The longest whole time at this level that passes, counting up from `timeMin`. */
export const noStopLimitMin = (sim: Simulation, timeMin: number): number => {
  // Helium going in while nitrogen comes out can fail the test and pass it again
  // later, so each minute is tried. Otherwise a failure is final.
  const growth = sim.team.some(diver => swapsGases(diver, sim)) ? 1 : 3;
  let step = 1;
  let limitMin = Math.floor(timeMin);
  let failsAtMin = RANGES.bottomTimeMin.max + 1;
  while (limitMin + 1 < failsAtMin) {
    const trialMin = Math.min(
      limitMin + step,
      Math.floor((limitMin + failsAtMin) / 2),
    );
    if (passesNoStop(sim, trialMin - timeMin)) {
      limitMin = trialMin;
    } else {
      failsAtMin = trialMin;
    }
    step *= growth;
  }
  return limitMin;
};

const isTeamUnderLine = ({team, water, depthM}: Simulation) =>
  team.every(({loading, line}) => isUnderLine(loading, line, water, depthM));

/** Goes straight up, holding only to leave a gas before it turns hypoxic. */
export const ascendFreely = (sim: Simulation, targetM: number): void => {
  while (sim.depthM > targetM) {
    const isClear = sim.team.every(
      diver =>
        diver.setpoint !== null || !isHypoxic(diver.gas, sim.water, targetM),
    );
    const nextM = isClear
      ? targetM
      : Math.max(targetM, stopAbove(sim.options.units, sim.depthM));
    if (!isClear && switchGases(sim, nextM, false)) {
      advance(sim, 'switch', sim.depthM, sim.options.switchMin);
    }
    travelUp(sim, nextM);
    // The no-stop test knows nothing of the gas that a hold takes on.
    if (!isTeamUnderLine(sim)) {
      sim.failure ??= 'overLine';
    }
  }
};

/**
 * Surfaces by way of the safety stop, if one is set. A no-stop dive leaves it out
 * when its last level is already shallower.
 */
export const surfaceFreely = (sim: Simulation): void => {
  const {safetyStop: stop, units} = sim.options;
  const stopM = stop ? snapToGrid(units, stop.depthM) : Infinity;
  const wholeMin = stop && sim.depthM >= stopM ? stop.timeMin : 0;
  const minutes = sim.stopsMin > 0 ? safetyOwedMin(sim) : wholeMin;
  if (minutes > 0) {
    ascendFreely(sim, stopM);
    advance(sim, 'safety', sim.depthM, minutes);
  }
  ascendFreely(sim, 0);
};
