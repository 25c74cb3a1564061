import {dequal} from 'dequal';
import type {UnitSystem} from '../format/units';
import {tripStartMin} from './clock';
import {afterInterval, atClock, type Dive, newDive, withOptions} from './dive';
import {
  type DiverProfile,
  mixesOf,
  newAir,
  newDiver,
  NO_PROFILE_ID,
} from './diver';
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
import {smallStage} from './standards';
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
      carry(mix, mix.cylinders.length ? mix.cylinders : [smallStage('metric')]),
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

/** What someone who has no profile starts with. */
export const defaultKit = (units: UnitSystem): Kit =>
  kitFromProfile({...newDiver('', [], units), id: NO_PROFILE_ID}, []);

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

/** Gases and cylinders carry on. Other overrides were for that dive only. */
const kitAfter = (kit: Kit, {divers, gases}: Library): Kit => {
  const diver = divers.find(each => each.id === kit.diverId);
  return diver
    ? {
        ...kitFromProfile(diver, gases),
        gases: kit.gases,
        rebreather: kit.rebreather,
      }
    : kit;
};

/** A new dive with the team, kit and habits of the one before, if there is one. */
export const diveAfter = (
  before: Dive | null | undefined,
  place: Pick<Dive, 'tripId' | 'start'>,
  library: Library,
): Dive => {
  const {divers, gases, settings} = library;
  if (!before) {
    const lead = divers.length
      ? kitFromProfile(divers[0], gases)
      : defaultKit(settings.units);
    return newDive(place, [lead], settings);
  }
  const team = before.team.map(kit => kitAfter(kit, library));
  const {safetyStop, sharedSchedule, waterType, turnRule, oxygenBreaks} =
    before.options;
  return withOptions(newDive(place, team, settings), {
    safetyStop,
    sharedSchedule,
    waterType,
    turnRule,
    oxygenBreaks,
  });
};

/** A new dive at the end of a trip. */
export const nextDive = (trip: Trip, library: Library): Dive =>
  diveAfter(
    library.dives.find(dive => dive.id === trip.diveIds.at(-1)),
    {
      tripId: trip.id,
      start: trip.diveIds.length
        ? afterInterval()
        : atClock(tripStartMin(trip)),
    },
    library,
  );

/** Where a new gas starts: EAN50, or oxygen for a diver who has that already. */
export const nextDecoMix = (had: Mix[]): GasMix => ({
  ...newAir(),
  role: 'deco',
  o2Pct: had.some(mix => mix.o2Pct === 50) ? 100 : 50,
});
