import {dequal} from 'dequal';
import type {Dive} from './dive';
import {isDived} from './dived';
import {type DiverProfile, mixesOf} from './diver';
import {
  type CarriedCylinder,
  type CarriedGas,
  type GasMix,
  isSameMix,
  resized,
  withMix,
} from './gas';
import {newId} from './ids';
import {isValidKit, type Kit} from './kit';
import {byId, type Library} from './library';
import {LIMITS} from './limits';
import {kitFromProfile} from './profile-fill';
import {withMixesOf} from './same-mixes';
import {kitLeftBy, withPart, withTeam} from './team';
import type {Trip} from './trip';

const withFillOf = (cylinder: CarriedCylinder, typed?: CarriedCylinder) =>
  typed
    ? {...cylinder, startPressureBar: resized(typed, cylinder).startPressureBar}
    : cylinder;

/** It keeps its id too, by which a level is put on it. */
const gasWithEntriesOf = (gas: CarriedGas, typed: CarriedGas): CarriedGas => ({
  ...withMix(typed, gas),
  switchDepthM: typed.switchDepthM ?? gas.switchDepthM,
  isTravel: gas.isTravel,
  cylinders: gas.cylinders.map((cylinder, index) =>
    withFillOf(cylinder, typed.cylinders[index]),
  ),
});

/** A kit with what was typed for one dive: start pressures, switch depths and the travel gas. */
export const withEntriesOf = (kit: Kit, typed: Kit): Kit => {
  const [bottom, ...deco] = kit.gases;
  const added = new Set(deco);
  const kept = typed.gases.slice(1).flatMap(old => {
    const gas = [...added].find(each => isSameMix(each, old));
    if (!gas) {
      return old.isTravel ? old : [];
    }
    added.delete(gas);
    return gasWithEntriesOf(gas, old);
  });
  const gases = [
    gasWithEntriesOf(bottom, typed.gases[0]),
    ...kept,
    ...[...added].map(gas => ({...gas, id: newId()})),
  ].slice(0, 1 + LIMITS.decoGases);
  const travel = typed.gases.find(gas => gas.isTravel);
  return {
    ...kit,
    gases: travel
      ? gases.map(gas => ({...gas, isTravel: gas.id === travel.id}))
      : gases,
    rebreather: kit.rebreather && {
      ...kit.rebreather,
      oxygenCylinder: withFillOf(
        kit.rebreather.oxygenCylinder,
        typed.rebreather?.oxygenCylinder,
      ),
    },
  };
};

/** What "Use profile" makes of a kit: the same object if that changes nothing. */
export const refilledKit = (
  kit: Kit,
  diver: DiverProfile,
  gases: GasMix[],
): Kit => {
  const refilled = withEntriesOf(kitFromProfile(diver, gases), kit);
  return dequal(refilled, kit) ? kit : refilled;
};

const hasEntries = ({levels}: Dive, {diverId, gases, rebreather}: Kit) =>
  levels.some(level => diverId in level.gasIds) ||
  Boolean(rebreather?.oxygenCylinder.startPressureBar) ||
  gases.some(
    gas =>
      gas.isTravel ||
      gas.switchDepthM !== null ||
      gas.cylinders.some(cylinder => cylinder.startPressureBar !== null),
  );

/** Fills a place in the team from a profile. Whoever leaves it gets their entries back on return. */
export const withDiverInPlace = (
  dive: Dive,
  member: number,
  diver: DiverProfile,
  gases: GasMix[],
): Dive => {
  const left = kitLeftBy(dive, diver.id);
  const kit = left
    ? refilledKit(left, diver, gases)
    : kitFromProfile(diver, gases);
  const leaving = dive.team[member];
  // Off the team, a field that is wrong could not be corrected.
  const isKept = hasEntries(dive, leaving) && isValidKit(leaving);
  return withTeam(
    isKept ? withPart(dive, leaving.diverId, 'assumed') : dive,
    dive.team.map((each, index) => (index === member ? kit : each)),
  );
};

/** Each joins with what they had entered on this dive before, or else with their profile. */
export const withBuddies = (
  dive: Dive,
  buddies: DiverProfile[],
  gases: GasMix[],
  takesLeadsMixes: boolean,
): Dive => {
  const kits = buddies.map(diver => {
    const kit = kitLeftBy(dive, diver.id) ?? kitFromProfile(diver, gases);
    return takesLeadsMixes
      ? withMixesOf(
          kit,
          dive.team[0],
          mixesOf(diver, gases),
          dive.options.units,
        )
      : kit;
  });
  return withTeam(dive, [...dive.team, ...kits]);
};

/** A dive as its divers' profiles would fill it in. */
export interface Refill {
  saved: Dive;
  dive: Dive;
  index: number;
}

/** For each of a trip's dives that differs from the profiles, and is not yet dived. */
export const refillsOf = (
  trip: Trip,
  {dives, divers, gases}: Library,
): Refill[] => {
  const known = byId(dives);
  const profiles = byId(divers);
  return trip.diveIds.flatMap((id, index) => {
    const saved = known.get(id);
    if (!saved || isDived(saved)) {
      return [];
    }
    const team = saved.team.map(kit => {
      const diver = profiles.get(kit.diverId);
      return diver ? refilledKit(kit, diver, gases) : kit;
    });
    return team.every(kit => saved.team.includes(kit))
      ? []
      : {saved, dive: withTeam(saved, team), index};
  });
};
