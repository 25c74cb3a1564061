import type {Dive} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import {litresUsed, surfaceMinutes} from '../breathing/gas-use';
import type {Water} from '../pressure';
import {hasPlan, type Schedule, type Supply} from '../results';
import {lastLevelIndex, type Segment} from '../segments';
import {barAfter, gaugeBar} from './real-gas';

/** A deco gas breathed deeper than this has a minimum of its own. */
const OWN_MINIMUM_BELOW_M = 21;
const PROBLEM_MIN = 1;

type Minimum = NonNullable<Supply['minimum']>;

/** For each level, each diver's dive that surfaces straight from it. */
export type Exits = Schedule[][];

export const isShort = (minimum: Minimum) =>
  minimum.plannedBar < minimum.neededBar;

/** A diver's way up on one gas, from its deepest point after a level. */
interface Stretch {
  depthM: number;
  isFromLevel: boolean;
  before: Segment[];
  /** A minute there, then up to the next switch or the surface. */
  surfaceMin: number;
}

const stretchOn = (
  gas: CarriedGas,
  exit: Schedule,
  planned: Schedule,
  water: Water,
): Stretch | null => {
  // Where surfacing straight from a level has no plan, the dive as planned may.
  const segments = [exit, planned].find(hasPlan)?.segments ?? [];
  const level = lastLevelIndex(exit.segments);
  const first = segments.findIndex((each, i) => i >= level && each.gas === gas);
  if (first < 0) {
    return null;
  }
  const depthM = segments[first].fromM;
  const leaving = Math.max(first, level + 1);
  const problem = {fromM: depthM, toM: depthM, durationMin: PROBLEM_MIN};
  let surfaceMin = surfaceMinutes(water, problem);
  for (let i = leaving; segments[i]?.gas === gas; i++) {
    surfaceMin += surfaceMinutes(water, segments[i]);
  }
  const before = segments.slice(0, leaving);
  return {depthM, isFromLevel: first === level, before, surfaceMin};
};

const worstFirst = (a: Minimum, b: Minimum) =>
  Number(isShort(b)) - Number(isShort(a)) || b.neededBar - a.neededBar;

/**
 * What two stressed divers, each breathing like the team's heaviest, need of
 * one diver's gas at the worst point. The one who is given bottom gas stays on
 * it for as long as anyone in the team would on their own.
 */
export const minimumGas = (
  gas: CarriedGas,
  member: number,
  exits: Exits,
  dive: Dive,
  water: Water,
): Minimum | null => {
  const team = dive.team;
  const sac =
    dive.options.stressFactor * Math.max(...team.map(kit => kit.sacBottom));
  const planned = exits[exits.length - 1];
  const minimums = exits.flatMap(exit => {
    const own = stretchOn(gas, exit[member], planned[member], water);
    const isBottom = gas === team[member].gases[0] && own?.isFromLevel;
    if (!own || (!isBottom && own.depthM <= OWN_MINIMUM_BELOW_M)) {
      return [];
    }
    const receivers = isBottom
      ? team.map(
          (kit, i) =>
            stretchOn(kit.gases[0], exit[i], planned[i], water) ?? own,
        )
      : [own];
    const givenMin = Math.max(...receivers.map(each => each.surfaceMin));
    return {
      depthM: own.depthM,
      neededBar: gaugeBar(gas, sac * (own.surfaceMin + givenMin)),
      plannedBar: barAfter(
        gas,
        litresUsed(own.before, gas, team[member], water),
      ),
    };
  });
  return minimums.sort(worstFirst)[0] ?? null;
};
