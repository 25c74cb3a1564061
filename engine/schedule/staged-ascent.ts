import {inspired} from '../gas';
import {gfAt} from '../gf-line';
import {pressureAt} from '../pressure';
import {minutesUntilTolerated, tolerates} from '../tolerance';
import {switchTeam} from './gas-choice';
import {carryBreaksTo, countOxygen, takeBreaks} from './oxygen-breaks';
import {
  advance,
  isPastFirstStop,
  isStopDepth,
  MAX_DECO_MIN,
  stopAbove,
  travelUp,
  type Walk,
  type Walker,
} from './walk';

/** Until a diver has a first stop, GF low guards every depth but the surface. */
const gfFor = ({line}: Walker, depthM: number) =>
  line.firstStopM === null && depthM > 0
    ? line.gfLow / 100
    : gfAt(line, depthM);

const mayBeAt = (walk: Walk, diver: Walker, depthM: number) =>
  tolerates(
    diver.loading,
    pressureAt(walk.water, depthM),
    gfFor(diver, depthM),
  );

/** The first whole minute, from `leastMin` on, at which everyone may go up. */
const minutesUntilAllMay = (
  {team, water, depthM}: Walk,
  nextM: number,
  leastMin: number,
  mostMin: number,
) => {
  let minutes = leastMin;
  for (let i = 0, agreed = 0; agreed < team.length; i = (i + 1) % team.length) {
    const diver = team[i];
    const ownMin = minutesUntilTolerated(
      diver.loading,
      inspired(diver.breakGas ?? diver.gas, pressureAt(water, depthM)),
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

/** Holds at least `leastMin` and until everyone may go up, a row for each gas. */
const hold = (walk: Walk, nextM: number, leastMin: number, isRow: boolean) => {
  for (let heldMin = 0; !walk.failure; ) {
    const spanMin = Math.min(
      takeBreaks(walk),
      MAX_DECO_MIN + 1 - walk.stopsMin,
    );
    const owedMin = Math.max(0, leastMin - heldMin);
    const neededMin = minutesUntilAllMay(walk, nextM, owedMin, spanMin);
    const minutes = Math.min(neededMin, spanMin);
    if (minutes > 0 || isRow) {
      const isDeco = neededMin > owedMin || isPastFirstStop(walk);
      advance(walk, isDeco ? 'deco' : 'switch', walk.depthM, minutes);
      countOxygen(walk, minutes);
    }
    heldMin += minutes;
    walk.stopsMin += minutes;
    if (walk.stopsMin > MAX_DECO_MIN) {
      walk.failure = 'tooLong';
    } else if (neededMin <= spanMin) {
      return;
    }
  }
};

/** Starts the line of each diver whom GF low first holds here; says if any. */
const fixFirstStops = (walk: Walk, nextM: number, isAtLevel: boolean) => {
  let fixed = false;
  for (let i = 0; i < walk.team.length; i++) {
    const diver = walk.team[i];
    if (diver.line.firstStopM !== null || mayBeAt(walk, diver, nextM)) {
      continue;
    }
    if (mayBeAt(walk, diver, walk.depthM)) {
      diver.line.firstStopM = walk.depthM;
      fixed = true;
    } else if (!isAtLevel) {
      walk.failure = 'noStopDepth';
    }
  }
  return fixed;
};

/**
 * Ascends through every multiple of 3 m, switching and holding. From a later
 * level (`isAtLevel`) the team also waits where it is until it may go up; the
 * first level is left at once unless it is itself a stop depth.
 */
export const ascendByStops = (
  walk: Walk,
  targetM: number,
  maxDepthM: number,
  isAtLevel: boolean,
): void => {
  for (; walk.depthM > targetM && !walk.failure; isAtLevel = false) {
    const {depthM} = walk;
    const isOnGrid = isStopDepth(depthM);
    const mayHold = isOnGrid || isAtLevel;
    const isLast = mayHold && depthM <= walk.settings.lastStopM;
    const nextM = Math.max(targetM, isLast ? 0 : stopAbove(depthM));
    if (!mayHold && stopAbove(depthM) === 0) {
      walk.failure = 'noStopDepth';
      return;
    }
    const switched = switchTeam(walk, nextM, isOnGrid && depthM < maxDepthM);
    const isFirst = isOnGrid && fixFirstStops(walk, nextM, isAtLevel);
    const isDue = isFirst || (!isAtLevel && isPastFirstStop(walk));
    // A level between two stop depths has no stop below it to guard it.
    if (switched || isDue || isAtLevel || (!isOnGrid && nextM === targetM)) {
      const switchMin = switched ? walk.dive.switchMin : 0;
      hold(walk, nextM, Math.max(switchMin, isDue ? 1 : 0), switched);
    }
    carryBreaksTo(walk, nextM);
    travelUp(walk, nextM);
  }
};
