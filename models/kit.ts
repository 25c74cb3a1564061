import {z} from 'zod';
import {personalFields} from './diver';
import {allDifferent, idField, listUpTo, obeying} from './fields';
import {
  type CarriedGas,
  carriedGasSchema,
  type GasRole,
  isSameMix,
  type Mix,
  type NamedMix,
  withGasListed,
  withMix,
} from './gas';
import {LIMITS} from './limits';
import {gradientProblems} from './rules';

/** All that one diver brings to one dive: a copy, never a link to the profile. */
export const kitSchema = z
  .object({
    diverId: idField,
    ...personalFields,
    /** The bottom gas, and then the deco gases. */
    gases: listUpTo(carriedGasSchema, 1 + LIMITS.decoGases)
      .min(1)
      .refine(
        gases => allDifferent(gases.map(gas => gas.id)),
        'a gas is listed twice',
      ),
  })
  .superRefine(obeying(gradientProblems));

export type Kit = z.infer<typeof kitSchema>;

export const isValidKit = (kit: Kit): boolean =>
  kitSchema.safeParse(kit).success;

export const withoutGas = (kit: Kit, gasId: string): Kit => ({
  ...kit,
  gases: kit.gases.filter(gas => gas.id !== gasId),
});

/** Another bottom mix or diluent, in the same cylinders. */
export const withBottomMix = (kit: Kit, mix: Mix & Partial<NamedMix>): Kit => ({
  ...kit,
  gases: [withMix(kit.gases[0], mix), ...kit.gases.slice(1)],
});

/** The gas that already holds a deco gas's mix. Bailout stays apart from the diluent. */
export const hostOf = ({gases, rebreather}: Kit, gas: Mix & {id: string}) =>
  gases
    .slice(rebreather ? 1 : 0)
    .find(each => each.id !== gas.id && isSameMix(each, gas));

/** Adds or changes a gas. As bottom gas it takes the place of the one there. */
export const withGas = (kit: Kit, gas: CarriedGas, role: GasRole): Kit => {
  if (role === 'bottom') {
    const deco = kit.gases.slice(1).filter(each => each.id !== gas.id);
    return {
      ...kit,
      gases: [{...gas, switchDepthM: null, isTravel: false}, ...deco],
    };
  }
  const host = hostOf(kit, gas);
  return {...kit, gases: withGasListed(kit.gases, gas, host)};
};
