import {z} from 'zod';
import {personalFields} from './diver';
import {allDifferent, idField, listUpTo, obeying} from './fields';
import {type CarriedGas, carriedGasSchema, type GasMix} from './gas';
import {upsert} from './library';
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

export const withoutGas = (kit: Kit, gasId: string): Kit => ({
  ...kit,
  gases: kit.gases.filter(gas => gas.id !== gasId),
});

/** Adds or changes a gas. As bottom gas it takes the place of the one there. */
export const withGas = (
  kit: Kit,
  gas: CarriedGas,
  role: GasMix['role'],
): Kit => {
  if (role === 'bottom') {
    const deco = kit.gases.slice(1).filter(each => each.id !== gas.id);
    return {
      ...kit,
      gases: [{...gas, switchDepthM: null, isTravel: false}, ...deco],
    };
  }
  const others = gas.isTravel
    ? kit.gases.map(each => ({...each, isTravel: false}))
    : kit.gases;
  return {...kit, gases: upsert(others, [gas])};
};
