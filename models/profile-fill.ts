import type {UnitSystem} from '../format/units';
import {type Dive, newDive, withOptions} from './dive';
import {type DiverProfile, newAir, newDiver, NO_PROFILE_ID} from './diver';
import {type CarriedGas, type Cylinder, filled, type GasMix} from './gas';
import type {Kit} from './kit';
import type {Library} from './library';
import {LIMITS} from './limits';
import {defaultMix, type Profile, profileOf} from './profile';
import {smallStage} from './standards';

/** A dive's own copy of a mix, in full cylinders. */
export const carry = (
  mix: Omit<GasMix, 'role' | 'cylinders'> & {cylinders?: Cylinder[]},
  cylinders = mix.cylinders ?? [],
): CarriedGas => ({
  id: mix.id,
  name: mix.name,
  o2Pct: mix.o2Pct,
  hePct: mix.hePct,
  switchDepthM: mix.switchDepthM,
  isTravel: mix.isTravel,
  cylinders: (cylinders.length ? cylinders : [smallStage('metric')]).map(
    filled,
  ),
});

/** What choosing a diver fills in: their first bottom mix and their deco mixes. */
export const kitOf = ({diver, mixes}: Profile): Kit => {
  const bottom = defaultMix(mixes) ?? newAir();
  const deco = mixes
    .filter(mix => mix.role === 'deco')
    .slice(0, LIMITS.decoGases)
    .map(mix => carry(mix));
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

export const kitFromProfile = (diver: DiverProfile, gases: GasMix[]): Kit =>
  kitOf(profileOf(diver, gases));

/** What someone who has no profile starts with. */
export const defaultKit = (units: UnitSystem): Kit =>
  kitFromProfile({...newDiver('', [], units), id: NO_PROFILE_ID}, []);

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
