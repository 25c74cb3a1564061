import {
  type CylinderRole,
  gasUse,
  gaugesAt,
  mixesBreathed,
  waterAt,
} from '../../engine';
import {roundDown, roundNearest, roundUp} from '../../format/rounding';
import {wasPlanned} from '../../models/dived';
import {
  type CarriedCylinder,
  isSameMix,
  type Mix,
  startBarOf,
  totalVolumeL,
} from '../../models/gas';
import type {Entry} from './entries';

/** An input as it was given: three decimals hold 60 ft, which is 18.288 m. */
export const asGiven = (value: number): number => roundNearest(value, 3);

export const seconds = (minutes: number): number => roundUp(minutes * 60);

export const isOnLoop = ({profile}: Entry): boolean =>
  profile.segments.some(segment => segment.setpoint !== null);

/** What is not known of a cylinder is left out. */
interface Tank {
  gas: Mix;
  role?: CylinderRole;
  volumeL?: number;
  startBar?: number;
  endBar?: number;
}

const tankOf = (gas: Mix, cylinder: CarriedCylinder): Tank => ({
  gas,
  volumeL: asGiven(totalVolumeL(cylinder)),
  // Two decimals, so that 3000 psi is 3000 psi again after an import.
  startBar: roundDown(startBarOf(cylinder), 2),
});

/** From the dive itself, since a plan's own gauges on the loop allow for a bailout. */
const plannedTanks = ({tripDive, kit, profile}: Entry) => {
  const {segments, totalRunTimeMin} = profile;
  const water = waterAt(tripDive);
  const gauges = gaugesAt(kit, segments, water, totalRunTimeMin);
  const tanks = gasUse(kit, segments, water).map((draw, index) => ({
    ...tankOf(draw.gas, draw.cylinder),
    role: draw.role,
    endBar: roundDown(gauges[index]),
    isUsed: draw.usedL > 0,
  }));
  // The back gas is carried even where its stages are enough.
  return tanks.filter(
    ({gas, role, isUsed}) =>
      isUsed ||
      (role === 'back' && tanks.some(tank => tank.isUsed && tank.gas === gas)),
  );
};

/** Nobody has told us what was left in these. */
const divedTanks = ({tripDive, kit, profile}: Entry) =>
  mixesBreathed(profile.segments.map(segment => segment.gas)).flatMap(mix => {
    const carried =
      wasPlanned(tripDive.dive) && kit.gases.find(gas => isSameMix(gas, mix));
    return carried
      ? carried.cylinders.map(cylinder => tankOf(mix, cylinder))
      : {gas: mix};
  });

/** The cylinders that are breathed from, the bottom gas first. */
export const tanksOf = (entry: Entry): Tank[] => {
  if (entry.profile.kind !== 'dived') {
    return plannedTanks(entry);
  }
  const {segments, maxDepthM} = entry.profile;
  const {gas} =
    segments.findLast(each => each.toM === maxDepthM) ?? segments[0];
  const isBottom = (tank: Tank) => Number(isSameMix(tank.gas, gas));
  return divedTanks(entry).sort((a, b) => isBottom(b) - isBottom(a));
};
