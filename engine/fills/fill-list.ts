import {isValidDive} from '../../models/dive';
import {isDived, wasPlanned} from '../../models/dived';
import {type CarriedCylinder, isSameMix, startBarOf} from '../../models/gas';
import {
  type Draw,
  gasUse,
  gaugeOf,
  litresLeft,
  supplyOf,
} from '../breathing/gas-use';
import {hasPlan} from '../results';
import {
  hasDive,
  type PlannedDive,
  planOf,
  type TripDive,
  waterAt,
} from '../trip';
import type {Work} from '../work';
import type {Contents} from './blend';
import {leastFills} from './least-fill';

/** One cylinder, or one pair, as a dive needs it. */
export interface Fill extends Pick<Draw, 'cylinder' | 'role'> {
  wanted: Contents;
  /** `tooSmall` if no fill that it can take is enough. */
  leastBar: number | 'tooSmall' | 'noPlan';
  /** What its previous dive leaves in it; null if there is none, or that is not known. */
  left: Contents | null;
}

export interface DiveFills {
  tripDive: TripDive;
  /** Empty for a dive that is lost or invalid. */
  team: {diverId: string; fills: Fill[]}[];
}

/** A diver's cylinder between dives. */
type Kept = Pick<Fill, 'cylinder' | 'role' | 'wanted' | 'left'>;

const isSameSize = (a: CarriedCylinder, b: CarriedCylinder) =>
  a.volumeL === b.volumeL &&
  a.rig === b.rig &&
  a.workingPressureBar === b.workingPressureBar;

const isSameRole = (kept: Kept, draw: Draw) => kept.role === draw.role;
const isSameGas = (kept: Kept, draw: Draw) =>
  isSameMix(kept.wanted.mix, draw.gas);

/** Nobody empties a full bailout cylinder to change its mix. */
const isReblended = (kept: Kept) => kept.role !== 'bailout';

/** Cylinders have no ids. One of the same size is taken for the same, the most alike first. */
const LIKENESSES = [
  [isSameRole, isSameGas],
  [isSameRole, isReblended],
  [isSameGas],
];

const recognise = (draws: Draw[], rack: Kept[]) => {
  const found: (Kept | undefined)[] = [];
  for (const tests of LIKENESSES) {
    draws.forEach((draw, place) => {
      found[place] ??= rack.find(
        kept =>
          !found.includes(kept) &&
          isSameSize(kept.cylinder, draw.cylinder) &&
          tests.every(test => test(kept, draw)),
      );
    });
  }
  return found;
};

/**
 * A diver's gauges after the dive, as dived if it was. Null if that is not known: it
 * has no plan, or they breathed something that their kit does not hold.
 */
const gaugesAfter = (tripDive: PlannedDive, member: number, full: Draw[]) => {
  const kit = tripDive.dive.team[member];
  const followed = isDived(tripDive.dive)
    ? tripDive.dived.at(member)
    : planOf(tripDive, member);
  const isOnKit = followed?.segments.every(({gas, setpoint}) =>
    setpoint === null ? supplyOf(full, kit, gas).length : kit.rebreather,
  );
  return followed && isOnKit
    ? gasUse(kit, followed.segments, waterAt(tripDive)).map(draw =>
        draw.usedL
          ? gaugeOf(draw, litresLeft(draw))
          : startBarOf(draw.cylinder),
      )
    : null;
};

/** Takes the team's cylinders from their racks, and puts them back as the dive leaves them. */
const fillsFor = (tripDive: PlannedDive, racks: Map<string, Kept[]>) => {
  const {dive, results} = tripDive;
  const least = results.every(hasPlan) ? leastFills(tripDive, results) : null;
  return dive.team.map((kit, member) => {
    const draws = gasUse(kit, [], waterAt(tripDive));
    const endBars = gaugesAfter(tripDive, member, draws);
    const rack = racks.get(kit.diverId) ?? [];
    const taken = recognise(draws, rack);
    const fills = draws.map(
      ({gas: {o2Pct, hePct}, cylinder, role}, place): Fill => ({
        cylinder,
        role,
        wanted: {mix: {o2Pct, hePct}, bar: startBarOf(cylinder)},
        leastBar: least ? least[member][place] ?? 'tooSmall' : 'noPlan',
        left: taken[place]?.left ?? null,
      }),
    );
    const returned = fills.map(
      (fill, place): Kept => ({
        ...fill,
        left: endBars && {mix: fill.wanted.mix, bar: endBars[place]},
      }),
    );
    racks.set(kit.diverId, [
      ...returned,
      ...rack.filter(kept => !taken.includes(kept)),
    ]);
    return {diverId: kit.diverId, fills};
  });
};

/** Every cylinder of a trip, dive by dive. One known only from a log names none. */
export function* fillList(tripDives: TripDive[]): Work<DiveFills[]> {
  const racks = new Map<string, Kept[]>();
  const list: DiveFills[] = [];
  for (const tripDive of tripDives) {
    const {dive} = tripDive;
    const isListed = !dive || wasPlanned(dive);
    const isReadable =
      isListed && hasDive(tripDive) && isValidDive(tripDive.dive);
    if (!isReadable) {
      // Nobody knows which cylinders it emptied.
      racks.clear();
    }
    if (isListed) {
      list.push({tripDive, team: isReadable ? fillsFor(tripDive, racks) : []});
    }
    yield;
  }
  return list;
}

/** As a bailout cylinder is, which the dive before did not touch. */
export const isStillFull = ({left, wanted}: Fill): boolean =>
  left !== null && isSameMix(left.mix, wanted.mix) && left.bar >= wanted.bar;
