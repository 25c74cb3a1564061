import {z} from 'zod';
import {idField, numberIn, obeying, requiredName} from './fields';
import {cylinderSchema, type GasMix} from './gas';
import {newId} from './ids';
import {RANGES} from './limits';
import {rebreatherSchema} from './rebreather';
import {gradientProblems} from './rules';
import {AIR} from './standards';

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

export const newDiver = (name: string, mixes: GasMix[]): DiverProfile => ({
  id: newId(),
  name,
  sacBottom: 20,
  sacDeco: 15,
  gfLow: 30,
  gfHigh: 70,
  maxEndM: null,
  rebreather: null,
  cylinder: {
    volumeL: 12,
    rig: 'single',
    workingPressureBar: 200,
    reserveBar: 50,
  },
  gasIds: mixes.map(mix => mix.id),
  createdAt: new Date().toISOString(),
});

/** A diver's mixes in their order, without any that storage has lost. */
export const mixesOf = (diver: DiverProfile, gases: GasMix[]): GasMix[] =>
  diver.gasIds.flatMap(id => gases.find(gas => gas.id === id) ?? []);
