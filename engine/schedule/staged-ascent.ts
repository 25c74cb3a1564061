import {inspired} from '../breathing';
import {gfAt} from '../gf-line';
import {pressureAt} from '../pressure';
import type {StopKind} from '../segments';
import {namedStopM, stepsTo, stopDepthM} from '../stop-grid';
import {minutesUntilTolerated, tolerates} from '../tolerance';
import {carryBreaksTo, countOxygen, takeBreaks} from './oxygen-breaks';
import {safetyOwedMin} from './safety-stop';
import {
  advance,
  type DiverState,
  MAX_DECO_MIN,
  type Simulation,
  switchGases,
  travelUp,
} from './simulation';

/** Until a diver has a first stop, GF low guards every depth but the surface. */
const gfFor = ({line}: DiverState, depthM: number) =>
  line.firstStopM === null && depthM > 0
    ? line.gfLow / 100
    : gfAt(line, depthM);

const mayBeAt = (sim: Simulation, diver: DiverState, depthM: number) =>
  tolerates(diver.loading, pressureAt(sim.water, depthM), gfFor(diver, depthM));

/** The first whole minute, from `leastMin` on, at which everyone may go up. */
const minutesUntilAllMay = (
  {team, water, depthM}: Simulation,
  nextM: number,
  leastMin: number,
  mostMin: number,
) => {
  let minutes = leastMin;
  for (let i = 0, agreed = 0; agreed < team.length; i = (i + 1) % team.length) {
    const diver = team[i];
    const ownMin = minutesUntilTolerated(
      diver.loading,
      inspired(diver, pressureAt(water, depthM)),
      pressureAt(water, nextM),
      gfFor(diver, nextM),
      minutes,
      mostMin,
    );
    agreed = ownMin === minutes ? agreed + 1 : 1;
    minutes = ownMin;
  }
  return minutes;
};

/** Holds at least `leastMin` for `cause`, and until everyone may go up, a row for each gas. */
const hold = (
  sim: Simulation,
  nextM: number,
  leastMin: number,
  cause: StopKind,
) => {
  for (let heldMin = 0; !sim.failure; ) {
    const spanMin = Math.min(takeBreaks(sim), MAX_DECO_MIN + 1 - sim.stopsMin);
    const owedMin = Math.max(0, leastMin - heldMin);
    const neededMin = minutesUntilAllMay(sim, nextM, owedMin, spanMin);
    const minutes = Math.min(neededMin, spanMin);
    if (minutes > 0 || cause === 'switch') {
      const isDeco = neededMin > owedMin || sim.isPastFirstStop;
      advance(sim, isDeco ? 'deco' : cause, sim.depthM, minutes);
      countOxygen(sim, minutes);
    }
    heldMin += minutes;
    sim.stopsMin += minutes;
    if (sim.stopsMin > MAX_DECO_MIN) {
      sim.failure = 'tooLong';
    } else if (neededMin <= spanMin) {
      return;
    }
  }
};

/** Starts the line of each diver whom GF low first holds here; says if any. */
const fixFirstStops = (sim: Simulation, nextM: number, isAtLevel: boolean) => {
  let fixed = false;
  for (let i = 0; i < sim.team.length; i++) {
    const diver = sim.team[i];
    if (diver.line.firstStopM !== null || mayBeAt(sim, diver, nextM)) {
      continue;
    }
    if (mayBeAt(sim, diver, sim.depthM)) {
      diver.line.firstStopM = sim.depthM;
      sim.isPastFirstStop = fixed = true;
    } else if (!isAtLevel) {
      sim.failure = 'noStopDepth';
    }
  }
  return fixed;
};

const isAnyoneHeld = (sim: Simulation, nextM: number) =>
  sim.team.some(diver => !mayBeAt(sim, diver, nextM));

const startDecoSetpoints = ({team, options, depthM}: Simulation) => {
  for (let i = 0; i < team.length; i++) {
    const deco = team[i].setpoint !== null && team[i].kit.rebreather?.deco;
    if (deco && depthM <= namedStopM(options.units, deco.fromDepthM)) {
      team[i].setpoint = deco.setpoint;
    }
  }
};

/**
 * Ascends through every stop depth, switching and holding. From a later
 * level (`isAtLevel`) the team also waits where it is until it may go up; the
 * first level is left at once unless it is itself a stop depth. `isEnough` ends the
 * ascent early, for a caller who needs only its first part.
 */
export const ascendByStops = (
  sim: Simulation,
  targetM: number,
  isAtLevel: boolean,
  isEnough?: () => boolean,
): void => {
  const {units} = sim.options;
  const lastStopM = namedStopM(units, sim.options.lastStopM);
  for (
    ;
    sim.depthM > targetM && !sim.failure && !isEnough?.();
    isAtLevel = false
  ) {
    const {depthM} = sim;
    const steps = stepsTo(units, depthM);
    const isOnGrid = Number.isInteger(steps);
    const mayHold = isOnGrid || isAtLevel;
    const isLast = mayHold && depthM <= lastStopM;
    const nextM = Math.max(
      targetM,
      isLast ? 0 : stopDepthM(units, Math.ceil(steps) - 1),
    );
    if (!mayHold && steps < 1) {
      sim.failure = 'noStopDepth';
      return;
    }
    const isFirst = isOnGrid && fixFirstStops(sim, nextM, isAtLevel);
    // A level between two stop depths has no stop below it to guard it.
    const isGuarded = isAtLevel || (!isOnGrid && nextM === targetM);
    const isDue =
      isFirst ||
      (!isAtLevel && sim.isPastFirstStop) ||
      (isGuarded && isAnyoneHeld(sim, nextM));
    // On the way to another level, deco gases wait until a stop is due.
    const isPlanned =
      isOnGrid && depthM < sim.maxDepthM && (targetM === 0 || isDue);
    const hasSwitched = switchGases(sim, nextM, isPlanned);
    const leastMin = Math.max(
      hasSwitched ? sim.options.switchMin : 0,
      isDue ? 1 : 0,
      nextM === 0 ? safetyOwedMin(sim) : 0,
    );
    if (hasSwitched || leastMin > 0) {
      startDecoSetpoints(sim);
      const cause = isDue ? 'deco' : 'safety';
      hold(sim, nextM, leastMin, hasSwitched ? 'switch' : cause);
    }
    carryBreaksTo(sim, nextM);
    travelUp(sim, nextM);
  }
};
