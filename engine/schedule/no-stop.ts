import {RANGES} from '../../models/limits';
import {isHypoxic} from '../gas';
import {isUnderLine} from '../gf-line';
import {breathe} from '../segments';
import {tolerates} from '../tolerance';
import {switchTeam} from './gas-choice';
import {advance, stopAbove, travelUp, type Walk} from './walk';

/** After `extraMin` more here, could everyone go straight up within GF high? */
export const passesNoStop = (walk: Walk, extraMin = 0): boolean => {
  const {depthM, water} = walk;
  const ascentMin = depthM / walk.dive.ascentRate;
  return walk.team.every(({loading, gas, kit}) => {
    const leaving = breathe(loading, gas, water, depthM, depthM, extraMin);
    const surfaced = breathe(leaving, gas, water, depthM, 0, ascentMin);
    return tolerates(surfaced, water.surfaceBar, kit.gfHigh / 100);
  });
};

/** The longest whole time at this level that passes, counting up from `timeMin`. */
export const noStopLimitMin = (walk: Walk, timeMin: number): number => {
  // Helium going in while nitrogen comes out can fail the test and pass it again
  // later, so each minute is tried. On other gases a failure is final.
  const growth = walk.team.some(diver => diver.gas.hePct > 0) ? 1 : 3;
  let step = 1;
  let limitMin = Math.floor(timeMin);
  let failsAtMin = RANGES.bottomTimeMin.max + 1;
  while (limitMin + 1 < failsAtMin) {
    const trialMin = Math.min(
      limitMin + step,
      Math.floor((limitMin + failsAtMin) / 2),
    );
    if (passesNoStop(walk, trialMin - timeMin)) {
      limitMin = trialMin;
    } else {
      failsAtMin = trialMin;
    }
    step *= growth;
  }
  return limitMin;
};

const isTeamUnderLine = ({team, water, depthM}: Walk) =>
  team.every(({loading, line}) => isUnderLine(loading, line, water, depthM));

/** Goes straight up, holding only to leave a gas before it turns hypoxic. */
export const ascendFreely = (walk: Walk, targetM: number): void => {
  while (walk.depthM > targetM) {
    const isClear = walk.team.every(
      diver => !isHypoxic(diver.gas, walk.water, targetM),
    );
    const nextM = isClear ? targetM : Math.max(targetM, stopAbove(walk.depthM));
    if (!isClear && switchTeam(walk, nextM, false)) {
      advance(walk, 'switch', walk.depthM, walk.dive.switchMin);
    }
    travelUp(walk, nextM);
    // The no-stop test knows nothing of the gas that a hold takes on.
    if (!isTeamUnderLine(walk)) {
      walk.failure ??= 'overLine';
    }
  }
};

/** Left out when the last level is already shallower than the stop. */
export const makeSafetyStop = (walk: Walk): void => {
  const stop = walk.dive.safetyStop;
  if (stop && walk.depthM >= stop.depthM) {
    ascendFreely(walk, stop.depthM);
    advance(walk, 'safety', stop.depthM, stop.timeMin);
  }
};
