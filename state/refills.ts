import {dequal} from 'dequal';
import {planOf, type Work} from '../engine';
import {
  type CarriedCylinder,
  type CarriedGas,
  isSameMix,
  startBarOf,
  totalVolumeL,
} from '../models/gas';
import type {Kit} from '../models/kit';
import {type Library, upsert} from '../models/library';
import type {Refill} from '../models/refill';
import type {Edit} from './library';
import {hasWarnings, type PlanChange, planChanges} from './plan-changes';

const holdsNoMore = (cylinder: CarriedCylinder, was?: CarriedCylinder) =>
  was !== undefined &&
  totalVolumeL(cylinder) <= totalVolumeL(was) &&
  startBarOf(cylinder) <= startBarOf(was) &&
  cylinder.reserveBar >= was.reserveBar;

const isNoMoreOf = (gas: CarriedGas, was: CarriedGas) =>
  isSameMix(gas, was) &&
  gas.cylinders.every((each, index) => holdsNoMore(each, was.cylinders[index]));

const isNoBolder = (kit: Kit, was: Kit) =>
  kit.sacBottom >= was.sacBottom &&
  kit.sacDeco >= was.sacDeco &&
  kit.gfLow <= was.gfLow &&
  kit.gfHigh <= was.gfHigh &&
  kit.maxEndM === was.maxEndM &&
  dequal(kit.rebreather, was.rebreather) &&
  kit.gases.length === was.gases.length &&
  kit.gases.every((gas, index) => isNoMoreOf(gas, was.gases[index]));

const flatters = ({before, after, lost}: PlanChange) =>
  hasWarnings(lost) ||
  after.results.some(
    (_, member) =>
      (planOf(after, member)?.totalRunTimeMin ?? Infinity) <
      (planOf(before, member)?.totalRunTimeMin ?? Infinity),
  );

export const saveRefills =
  (refills: Refill[]): Edit =>
  ({dives}) => ({
    dives: upsert(
      dives,
      refills.map(({dive}) => dive),
    ),
  });

/** What these refills would do to the plans of every trip. */
export function* refillChanges(
  library: Library,
  refills: Refill[],
): Work<PlanChange[]> {
  if (!refills.length) {
    return [];
  }
  const refilled = {...library, ...saveRefills(refills)(library)};
  return [...(yield* planChanges(library, refilled)).values()].flat();
}

/**
 * The refills that may be ticked unasked. They keep the mixes, give nobody more gas
 * or higher GFs, and together shorten no plan and remove no danger.
 */
export function* safeRefills(
  library: Library,
  refills: Refill[],
): Work<Refill[]> {
  const cautious = refills.filter(({saved, dive}) =>
    dive.team.every((kit, member) => isNoBolder(kit, saved.team[member])),
  );
  const changes = yield* refillChanges(library, cautious);
  return changes.some(flatters) ? [] : cautious;
}
