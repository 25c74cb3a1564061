import {z} from 'zod';
import {idField, numberIn, obeying, requiredName} from './fields';
import {cylinderSchema, type GasMix} from './gas';
import {newId} from './ids';
import {RANGES} from './limits';
import {gradientProblems} from './rules';
import {AIR} from './standards';

/** The numbers that a profile holds and a dive copies. */
export const personalFields = {
  sacBottom: numberIn(RANGES.sac),
  sacDeco: numberIn(RANGES.sac),
  gfLow: numberIn(RANGES.gf),
  gfHigh: numberIn(RANGES.gf),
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
  cylinder: null,
});

export const newDiver = (name: string, mixes: GasMix[]): DiverProfile => ({
  id: newId(),
  name,
  sacBottom: 20,
  sacDeco: 15,
  gfLow: 30,
  gfHigh: 70,
  cylinder: {volumeL: 12, workingPressureBar: 200, reserveBar: 50},
  gasIds: mixes.map(mix => mix.id),
  createdAt: new Date().toISOString(),
});

/** A diver's mixes in their order, without any that storage has lost. */
export const mixesOf = (diver: DiverProfile, gases: GasMix[]): GasMix[] =>
  diver.gasIds.flatMap(id => gases.find(gas => gas.id === id) ?? []);
