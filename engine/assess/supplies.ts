import type {Dive} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import {totalVolumeL} from '../../models/gas';
import {litresUsed} from '../breathing/gas-use';
import type {Water} from '../pressure';
import type {Supply} from '../results';
import {type Exits, minimumGas} from './minimum-gas';
import {barAfter, litresAt, startBarOf} from './real-gas';

/** In litres, because the gauge stops at 0 and so would pass a reserve of 0. */
export const isUnderReserve = ({gas, startBar, usedL}: Supply) =>
  litresAt(gas, startBar) - usedL < litresAt(gas, gas.cylinders[0].reserveBar);

/**
 * Halves spend half of the gas above the reserve or the minimum, whichever is
 * higher. Thirds spend a third of the fill, and never more than halves would.
 */
const turnBar = (
  gas: CarriedGas,
  rule: Dive['options']['turnRule'],
  neededBar = 0,
) => {
  const startBar = startBarOf(gas);
  const keptBar = Math.max(gas.cylinders[0].reserveBar, neededBar);
  const halfBar = Math.max(0, startBar - keptBar) / 2;
  return (
    startBar - Math.min(halfBar, rule === 'thirds' ? startBar / 3 : halfBar)
  );
};

export const suppliesOf = (
  member: number,
  exits: Exits,
  dive: Dive,
  water: Water,
): Supply[] => {
  const kit = dive.team[member];
  const {segments} = exits[exits.length - 1][member];
  return kit.gases.map((gas, index) => {
    const usedL = litresUsed(segments, gas, kit, water);
    const startBar = startBarOf(gas);
    const minimum = minimumGas(gas, member, exits, dive, water);
    return {
      gas,
      usedL,
      availableL:
        totalVolumeL(gas.cylinders[0]) *
        (startBar - gas.cylinders[0].reserveBar),
      startBar,
      endBar: barAfter(gas, usedL),
      minimum,
      turnBar: index
        ? null
        : turnBar(gas, dive.options.turnRule, minimum?.neededBar),
    };
  });
};
