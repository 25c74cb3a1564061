import {dequal} from 'dequal';
import {tripStartMin} from './clock';
import {afterInterval, atClock, type Dive, newDive, withOptions} from './dive';
import {type DiverProfile, mixesOf, newAir} from './diver';
import {
  type CarriedGas,
  type Cylinder,
  filled,
  type GasMix,
  type Mix,
} from './gas';
import type {Kit} from './kit';
import {byId, type Library} from './library';
import {LIMITS} from './limits';
import {withKit} from './team';
import type {Trip} from './trip';

export const carry = (
  {
    id,
    name,
    o2Pct,
    hePct,
    switchDepthM,
    isTravel,
  }: Omit<GasMix, 'role' | 'cylinders'>,
  cylinders: Cylinder[],
): CarriedGas => ({
  id,
  name,
  o2Pct,
  hePct,
  switchDepthM,
  isTravel,
  cylinders: cylinders.map(filled),
});

/** What choosing a diver fills in: their first bottom mix and their deco mixes. */
export const kitFromProfile = (diver: DiverProfile, gases: GasMix[]): Kit => {
  const mixes = mixesOf(diver, gases);
  const bottom = mixes.find(mix => mix.role === 'bottom') ?? newAir();
  const deco = mixes
    .filter(mix => mix.role === 'deco')
    .slice(0, LIMITS.decoGases)
    .map(mix =>
      carry(mix, mix.cylinders.length ? mix.cylinders : [diver.cylinder]),
    );
  return {
    diverId: diver.id,
    sacBottom: diver.sacBottom,
    sacDeco: diver.sacDeco,
    gfLow: diver.gfLow,
    gfHigh: diver.gfHigh,
    maxEndM: diver.maxEndM,
    rebreather: diver.rebreather,
    gases: [carry(bottom, [diver.cylinder, ...bottom.cylinders]), ...deco],
  };
};

const filledFigures = (kit: Kit) =>
  [
    kit.sacBottom,
    kit.sacDeco,
    kit.gfLow,
    kit.gfHigh,
    ...kit.gases.flatMap(({o2Pct, hePct, cylinders: [cylinder]}) => [
      o2Pct,
      hePct,
      cylinder.volumeL,
      cylinder.workingPressureBar,
      cylinder.reserveBar,
    ]),
  ].join();

export const differsFromProfile = (
  kit: Kit,
  diver: DiverProfile,
  gases: GasMix[],
): boolean =>
  filledFigures(kit) !== filledFigures(kitFromProfile(diver, gases));

const mixesOn = (dive: Dive) =>
  dive.team.map(kit => kit.gases.map(gas => [gas.o2Pct, gas.hePct]));

/** A dive as its divers' profiles would fill it in. */
export interface Refill {
  dive: Dive;
  index: number;
  keepsMixes: boolean;
}

/** For each of a trip's dives that differs from the profiles. */
export const refillsOf = (
  trip: Trip,
  {dives, divers, gases}: Library,
): Refill[] => {
  const known = byId(dives);
  const refill = (dive: Dive, kit: Kit, member: number) => {
    const diver = divers.find(each => each.id === kit.diverId);
    return diver && differsFromProfile(kit, diver, gases)
      ? withKit(dive, member, kitFromProfile(diver, gases))
      : dive;
  };
  return trip.diveIds
    .flatMap(id => known.get(id) ?? [])
    .flatMap(saved => {
      const dive = saved.team.reduce(refill, saved);
      return dive === saved
        ? []
        : {
            dive,
            index: trip.diveIds.indexOf(dive.id),
            keepsMixes: dequal(mixesOn(dive), mixesOn(saved)),
          };
    });
};

/** A trip's next dive, with the last one's team, water and safety stop; null with no divers. */
export const nextDive = (trip: Trip, library: Library): Dive | null => {
  const {dives, divers, gases, settings} = library;
  const last = dives.find(dive => dive.id === trip.diveIds.at(-1));
  const team = (last?.team ?? []).flatMap(
    kit => divers.find(diver => diver.id === kit.diverId) ?? [],
  );
  const kits = (team.length ? team : divers.slice(0, 1)).map(diver =>
    kitFromProfile(diver, gases),
  );
  const start = trip.diveIds.length
    ? afterInterval()
    : atClock(tripStartMin(trip));
  return kits.length
    ? withOptions(newDive({tripId: trip.id, start}, kits, settings), {
        safetyStop: last?.options.safetyStop ?? null,
        sharedSchedule: last?.options.sharedSchedule ?? false,
        waterType: last?.options.waterType ?? settings.waterType,
      })
    : null;
};

/** Where a new gas starts: EAN50, or oxygen for a diver who has that already. */
export const nextDecoMix = (had: Mix[]): GasMix => ({
  ...newAir(),
  role: 'deco',
  o2Pct: had.some(mix => mix.o2Pct === 50) ? 100 : 50,
});
