import type {DiveOptions} from '../../models/dive-options';
import {startBarOf} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {gasUse, gaugeOf, litresIn} from '../breathing/gas-use';
import type {Water} from '../pressure';
import type {Minimum} from '../results';
import {lastLevelIndex, type Segment} from '../segments';
import {caution, type Warning} from '../warning';

/** The share of the start pressure that may be spent before turning. */
const SHARES = {halves: 1 / 2, thirds: 1 / 3, sixths: 1 / 6};

const backGasOf = ({gases: [gas]}: Kit) => ({gas, cylinder: gas.cylinders[0]});

/**
 * The litres of back gas that a diver may use before turning; infinite with no rule.
 * No rule spends more than half of what is above the reserve and the minimum.
 */
export const turnAllowanceL = (
  kit: Kit,
  rule: DiveOptions['turnRule'],
  minimum?: Minimum,
): number => {
  if (rule === 'none' || kit.rebreather) {
    return Infinity;
  }
  const back = backGasOf(kit);
  const startBar = startBarOf(back.cylinder);
  const keptBar = Math.max(back.cylinder.reserveBar, minimum?.neededBar ?? 0);
  const spentBar = Math.min(
    startBar * SHARES[rule],
    Math.max(0, startBar - keptBar) / 2,
  );
  return litresIn(back, startBar) - litresIn(back, startBar - spentBar);
};

/** One diver's turn pressure on the team's smallest allowance, and whether the plan keeps to it. */
export const turnOf = (
  kit: Kit,
  allowanceL: number,
  segments: Segment[],
  water: Water,
): {turnBar: number | null; warnings: Warning[]} => {
  if (allowanceL === Infinity || kit.rebreather) {
    return {turnBar: null, warnings: []};
  }
  const [back] = gasUse(
    kit,
    segments.slice(0, lastLevelIndex(segments) + 1),
    water,
  );
  const {gas, usedL} = back;
  const turnBar = gaugeOf(
    back,
    litresIn(back, startBarOf(back.cylinder)) - allowanceL,
  );
  const allowedL = 2 * allowanceL;
  return {
    turnBar,
    warnings:
      usedL > allowedL
        ? [caution({code: 'pastTurn', gas, usedL, allowedL})]
        : [],
  };
};
