import {z} from 'zod';
import {toStored, type UnitSystem} from '../format/units';
import {idField, numberIn, obeying, requiredName} from './fields';
import {cylinderSchema, type GasMix} from './gas';
import {newId} from './ids';
import {RANGES} from './limits';
import {rebreatherSchema} from './rebreather';
import {gradientProblems} from './rules';
import {AIR, defaultCylinder} from './standards';

/** What a profile holds and a dive copies. */
export const personalFields = {
  sacBottom: numberIn(RANGES.sac),
  sacDeco: numberIn(RANGES.sac),
  gfLow: numberIn(RANGES.gf),
  gfHigh: numberIn(RANGES.gf),
  /** Null for 30 m, or 100 ft on a dive in feet. */
  maxEndM: numberIn(RANGES.maxEndM).nullable(),
  /** Null on open circuit. */
  rebreather: rebreatherSchema.nullable(),
};

export const diverSchema = z
  .object({
    id: idField,
    name: requiredName,
    ...personalFields,
    cylinder: cylinderSchema,
    gasIds: z.array(idField),
    createdAt: z.iso.datetime(),
    /** The ids that this diver has on other phones, so that a file asks about them only once. */
    aliasIds: z.array(idField),
  })
  .superRefine(obeying(gradientProblems));

export type DiverProfile = z.infer<typeof diverSchema>;

export const newAir = (): GasMix => ({
  id: newId(),
  name: '',
  ...AIR,
  role: 'bottom',
  switchDepthM: null,
  isTravel: false,
  cylinders: [],
});

/** Stands for the user in a plan that was made before they had a profile. */
export const NO_PROFILE_ID = 'no-profile';

/** In L/min and in cu ft/min. */
const DEFAULT_SAC = {
  metric: {bottom: 20, deco: 15},
  imperial: {bottom: 0.7, deco: 0.5},
};

export const newDiver = (
  name: string,
  mixes: GasMix[],
  units: UnitSystem = 'metric',
): DiverProfile => ({
  id: newId(),
  name,
  sacBottom: toStored('sac', units, DEFAULT_SAC[units].bottom),
  sacDeco: toStored('sac', units, DEFAULT_SAC[units].deco),
  gfLow: 30,
  gfHigh: 70,
  maxEndM: null,
  rebreather: null,
  cylinder: defaultCylinder(units),
  gasIds: mixes.map(mix => mix.id),
  createdAt: new Date().toISOString(),
  aliasIds: [],
});

/** Equal for names that differ only in case, spacing or the width of their letters. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

export const diverNamed = (name: string, divers: DiverProfile[]) =>
  divers.find(diver => nameKey(diver.name) === nameKey(name));

/** A diver's mixes in their order, without any that storage has lost. */
export const mixesOf = (diver: DiverProfile, gases: GasMix[]): GasMix[] =>
  diver.gasIds.flatMap(id => gases.find(gas => gas.id === id) ?? []);
