import type {Dive, Kit} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import {teamOf} from '../../models/team';
import type {Water} from '../pressure';
import {hasPlan, type Schedule, type Supply} from '../results';
import {lastLevelIndex, type Segment} from '../segments';
import {litresUsed, surfaceMinutes} from './gas-use';
import {gaugeBar, litresAt} from './real-gas';

/** A deco gas breathed deeper than this has a minimum of its own. */
const OWN_MINIMUM_BELOW_M = 21;
const PROBLEM_MIN = 1;

type Minimum = NonNullable<Supply['minimum']>;

const startBarOf = (gas: CarriedGas) =>
  gas.startPressureBar ?? gas.cylinder.workingPressureBar;

const barAfter = (gas: CarriedGas, usedL: number) =>
  gaugeBar(gas, litresAt(gas, startBarOf(gas)) - usedL);

export const isShort = (minimum: Minimum) =>
  minimum.plannedBar < minimum.neededBar;

/** In litres, because the gauge stops at 0 and so would pass a reserve of 0. */
export const isUnderReserve = ({gas, startBar, usedL}: Supply) =>
  litresAt(gas, startBar) - usedL < litresAt(gas, gas.cylinder.reserveBar);

/** A dive to the surface, and which of its segments is the level to get out of. */
interface WayOut {
  segments: Segment[];
  level: number;
}

/** Where surfacing straight from a level has no plan, the dive as planned does. */
const waysOut = (schedule: Schedule, exits: Schedule[]) =>
  exits.flatMap((exit): WayOut[] => {
    const way = [exit, schedule].find(hasPlan);
    const level = lastLevelIndex(exit.segments);
    return way ? [{segments: way.segments, level}] : [];
  });

/**
 * Two divers share `gas` at `sharedSac` from its deepest point on this way out:
 * a minute there, then up to the next switch or the surface.
 */
const minimumOn = (
  {segments: exit, level}: WayOut,
  gas: CarriedGas,
  sharedSac: number,
  kit: Kit,
  water: Water,
): Minimum[] => {
  const first = exit.findIndex((each, i) => i >= level && each.gas === gas);
  if (first < 0) {
    return [];
  }
  const depthM = exit[first].fromM;
  const isBottom = gas === kit.gases[0] && first === level;
  if (!isBottom && depthM <= OWN_MINIMUM_BELOW_M) {
    return [];
  }
  const leaving = Math.max(first, level + 1);
  const problem = {fromM: depthM, toM: depthM, durationMin: PROBLEM_MIN};
  let minutes = surfaceMinutes(water, problem);
  for (let i = leaving; exit[i]?.gas === gas; i++) {
    minutes += surfaceMinutes(water, exit[i]);
  }
  const usedL = litresUsed(exit.slice(0, leaving), gas, kit, water);
  const neededBar = gaugeBar(gas, sharedSac * minutes);
  return [{depthM, neededBar, plannedBar: barAfter(gas, usedL)}];
};

const worstFirst = (a: Minimum, b: Minimum) =>
  Number(isShort(b)) - Number(isShort(a)) || b.neededBar - a.neededBar;

/**
 * Halves spend half of the gas above the reserve or the minimum, whichever is
 * higher. Thirds spend a third of the fill, and never more than halves would.
 */
const turnBar = (gas: CarriedGas, rule: Dive['turnRule'], neededBar = 0) => {
  const startBar = startBarOf(gas);
  const keptBar = Math.max(gas.cylinder.reserveBar, neededBar);
  const halfBar = Math.max(0, startBar - keptBar) / 2;
  return (
    startBar - Math.min(halfBar, rule === 'thirds' ? startBar / 3 : halfBar)
  );
};

/** `exits` holds, for each level, the dive that surfaces straight from it. */
export const suppliesOf = (
  schedule: Schedule,
  exits: Schedule[],
  dive: Dive,
  kit: Kit,
  water: Water,
): Supply[] => {
  const heaviestSac = Math.max(...teamOf(dive).map(each => each.sacBottom));
  const sharedSac = 2 * dive.stressFactor * heaviestSac;
  const ways = waysOut(schedule, exits);
  return kit.gases.map((gas, index) => {
    const usedL = litresUsed(schedule.segments, gas, kit, water);
    const startBar = startBarOf(gas);
    const minimums = ways
      .flatMap(way => minimumOn(way, gas, sharedSac, kit, water))
      .sort(worstFirst);
    const minimum = minimums.length ? minimums[0] : null;
    return {
      gas,
      usedL,
      availableL: gas.cylinder.volumeL * (startBar - gas.cylinder.reserveBar),
      startBar,
      endBar: barAfter(gas, usedL),
      minimum,
      turnBar: index ? null : turnBar(gas, dive.turnRule, minimum?.neededBar),
    };
  });
};
