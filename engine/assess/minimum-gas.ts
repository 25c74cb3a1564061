import type {Dive} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {firstBailoutGas, type Position} from '../breathing/gas-choice';
import {
  type Draw,
  gasUse,
  gaugeOf,
  litresIn,
  litresLeft,
  supplyOf,
  surfaceMinutes,
  usableL,
} from '../breathing/gas-use';
import {isHypoxic} from '../breathing/mix';
import type {Water} from '../pressure';
import type {Minimum, Schedule} from '../results';
import {type Segment, untilEachLevel} from '../segments';
import {
  litresUntilSwitch,
  ownMinimumBelowM,
  sharedAscents,
} from './shared-ascent';

/** A regulator delivers nothing under this. */
const UNUSABLE_BAR = 15;
/** Less than this is too little to read on a gauge. */
const LEAST_BACK_GAS_BAR = 40;

export const isShort = (minimum: Minimum) =>
  minimum.plannedBar < minimum.neededBar;

const isWorse = (a: Minimum, b: Minimum) =>
  isShort(a) === isShort(b) ? a.neededBar > b.neededBar : isShort(a);

/** What a diver would hand over: back gas wherever it is breathable, or on the loop a bailout gas. */
const gasToShare = (kit: Kit, inUse: CarriedGas, position: Position) => {
  if (kit.rebreather) {
    return firstBailoutGas(kit, position);
  }
  return isHypoxic(kit.gases[0], position.water, position.depthM)
    ? inUse
    : kit.gases[0];
};

/** The last cylinder of a supply keeps the minimum. Stages do not count towards the back gas's. */
const minimumOf = (supply: Draw[], litres: number, depthM: number): Minimum => {
  const last = supply[supply.length - 1];
  const isBackGas = last.role === 'back';
  const elsewhereL = isBackGas
    ? 0
    : supply.slice(0, -1).reduce((sum, draw) => sum + usableL(draw), 0);
  const neededBar = gaugeOf(
    last,
    Math.max(0, litres - elsewhereL) + litresIn(last, UNUSABLE_BAR),
  );
  return {
    depthM,
    neededBar: Math.max(neededBar, isBackGas ? LEAST_BACK_GAS_BAR : 0),
    plannedBar: gaugeOf(last, litresLeft(last)),
  };
};

/**
 * For each diver, by a cylinder's place in their kit, what it must hold for a direct
 * ascent with a buddy who has lost their gas. The worst level is one that falls
 * short, or else the one that needs most.
 */
export const minimumGas = (
  dive: Dive,
  schedules: Schedule[],
  water: Water,
): (Minimum | undefined)[][] => {
  const {team, options} = dive;
  const exits = schedules.map(({segments}) => untilEachLevel(segments));
  const ascentsOn = sharedAscents(dive, schedules, exits, water);
  const deepM = ownMinimumBelowM(dive);
  const openCircuit = team.flatMap((kit, member) =>
    kit.rebreather ? [] : member,
  );

  return team.map((kit, donor) => {
    const worst: Minimum[] = [];
    const buddies = openCircuit.filter(member => member !== donor);
    // With no such buddy, a diver still keeps enough for one like themselves.
    const receivers = buddies.length ? buddies : openCircuit;

    const checkLevel = (before: Segment[], level: number) => {
      const {gas: inUse, toM: depthM} = before[before.length - 1];
      const shared = gasToShare(kit, inUse, {options, water, depthM});
      const ascents = shared ? ascentsOn(shared, level) : [];
      const own = ascents[donor];
      if (!shared || !own) {
        return;
      }
      const draws = gasUse(kit, before, water);
      const keep = (gas: CarriedGas, litres: number, fromM: number) => {
        const supply = supplyOf(draws, kit, gas);
        const place = draws.indexOf(supply[supply.length - 1]);
        const minimum = minimumOf(supply, litres, fromM);
        if (!worst[place] || isWorse(minimum, worst[place])) {
          worst[place] = minimum;
        }
      };

      const givenL = Math.max(
        ...receivers.map(member =>
          litresUntilSwitch(ascents[member] ?? own, 0, water),
        ),
      );
      // A donor on the loop stays on it.
      const ownL = kit.rebreather
        ? 0
        : Math.max(givenL, litresUntilSwitch(own, 0, water));
      keep(shared, givenL + ownL, depthM);

      for (let i = 1; own[i]?.fromM > deepM; i++) {
        const {gas, fromM} = own[i];
        if (gas !== own[i - 1].gas) {
          const problemL =
            own[0].sac * surfaceMinutes(water, {...own[0], fromM, toM: fromM});
          keep(gas, 2 * (problemL + litresUntilSwitch(own, i, water)), fromM);
        }
      }
    };

    if (receivers.length) {
      exits[donor].forEach(checkLevel);
    }
    return worst;
  });
};
