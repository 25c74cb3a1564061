import {z} from 'zod';
import {idField, numberIn, obeying, optionalName} from './fields';
import {RANGES} from './limits';
import {cylinderProblems, fillProblems, mixProblems} from './rules';

export const cylinderSchema = z
  .object({
    volumeL: numberIn(RANGES.volumeL),
    workingPressureBar: numberIn(RANGES.pressureBar),
    reserveBar: numberIn(RANGES.reserveBar),
  })
  .superRefine(obeying(cylinderProblems));

const mixFields = {
  id: idField,
  /** Empty for a mix that goes by its fractions, such as EAN50. */
  name: optionalName,
  o2Pct: numberIn(RANGES.o2Pct),
  hePct: numberIn(RANGES.hePct),
};

/** A mix in a diver's profile. With no cylinder it takes one like the diver's. */
export const gasMixSchema = z
  .object({
    ...mixFields,
    role: z.enum(['bottom', 'deco']),
    cylinder: cylinderSchema.nullable(),
  })
  .superRefine(obeying(mixProblems));

/** A dive's own copy of a mix, in its cylinder. */
export const carriedGasSchema = z
  .object({
    ...mixFields,
    cylinder: cylinderSchema,
    /** Null for a full cylinder. */
    startPressureBar: numberIn(RANGES.pressureBar).nullable(),
    /** Null to switch as deep as the ppO2 limit allows. */
    switchDepthM: numberIn(RANGES.depthM).nullable(),
  })
  .superRefine(obeying(gas => [...mixProblems(gas), ...fillProblems(gas)]));

export type Cylinder = z.infer<typeof cylinderSchema>;
export type GasMix = z.infer<typeof gasMixSchema>;
export type CarriedGas = z.infer<typeof carriedGasSchema>;
export type Mix = Pick<GasMix, 'o2Pct' | 'hePct'>;

/** What divers call a mix. Only air and oxygen differ between languages. */
export const mixName = (
  {o2Pct, hePct}: Mix,
  words: {air: string; oxygen: string},
  number: (value: number) => string = String,
): string => {
  if (hePct > 0) {
    return `${number(o2Pct)}/${number(hePct)}`;
  }
  if (o2Pct === 100) {
    return words.oxygen;
  }
  return o2Pct === 21 ? words.air : `EAN${number(o2Pct)}`;
};
