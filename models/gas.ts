import {z} from 'zod';
import {idField, listUpTo, numberIn, obeying, optionalName} from './fields';
import {upsert} from './library';
import {isInRange, LIMITS, RANGES} from './limits';
import {cylinderProblems, fillProblems, mixProblems} from './rules';

export const RIGS = ['single', 'twin', 'sidemount'] as const;

/** One gauge's worth: a single cylinder, or a pair that is breathed evenly. */
export const cylinderSchema = z
  .object({
    /** Of one cylinder, also in a pair. */
    volumeL: numberIn(RANGES.volumeL),
    rig: z.enum(RIGS),
    workingPressureBar: numberIn(RANGES.pressureBar),
    /** For a bottom stage, its drop pressure. */
    reserveBar: numberIn(RANGES.reserveBar),
  })
  .superRefine(obeying(cylinderProblems));

export const carriedCylinderSchema = cylinderSchema
  .safeExtend({
    /** Null for a cylinder at its working pressure. */
    startPressureBar: numberIn(RANGES.pressureBar).nullable(),
  })
  .superRefine(obeying(fillProblems));

const gasFields = {
  id: idField,
  /** Empty for a mix that goes by its fractions, such as EAN50. */
  name: optionalName,
  o2Pct: numberIn(RANGES.o2Pct),
  hePct: numberIn(RANGES.hePct),
  /** Null to switch as deep as the ppO2 limit allows. */
  switchDepthM: numberIn(RANGES.depthM).nullable(),
  /** Also breathed on the way down, until the bottom gas is safe. */
  isTravel: z.boolean(),
};

/** A mix in a diver's profile. */
export const gasMixSchema = z
  .object({
    ...gasFields,
    role: z.enum(['bottom', 'deco']),
    /** A bottom mix goes in the diver's own cylinder, and lists only its stages. */
    cylinders: listUpTo(cylinderSchema, LIMITS.cylindersOfMix),
  })
  .superRefine(obeying(mixProblems));

/** A dive's own copy of a mix, with every cylinder that holds it. */
export const carriedGasSchema = z
  .object({
    ...gasFields,
    /** Breathed in this order, except that the bottom gas's first is the back gas, and goes last. */
    cylinders: listUpTo(carriedCylinderSchema, LIMITS.cylindersOfMix).min(1),
  })
  .superRefine(obeying(mixProblems));

export type Cylinder = z.infer<typeof cylinderSchema>;
export type CarriedCylinder = z.infer<typeof carriedCylinderSchema>;
export type GasMix = z.infer<typeof gasMixSchema>;
export type CarriedGas = z.infer<typeof carriedGasSchema>;
export type GasRole = GasMix['role'];
export type Mix = Pick<GasMix, 'o2Pct' | 'hePct'>;
export type NamedMix = Mix & {name: string};

export const isSameMix = (a: Mix, b: Mix): boolean =>
  a.o2Pct === b.o2Pct && a.hePct === b.hePct;

export const isValidMix = (mix: Mix): boolean =>
  isInRange(mix.o2Pct, RANGES.o2Pct) &&
  isInRange(mix.hePct, RANGES.hePct) &&
  !mixProblems(mix).length;

export const isValidCylinder = (cylinder: CarriedCylinder): boolean =>
  carriedCylinderSchema.safeParse(cylinder).success;

export const isValidGas = (gas: CarriedGas): boolean =>
  carriedGasSchema.safeParse(gas).success;

export const totalVolumeL = ({
  volumeL,
  rig,
}: Pick<Cylinder, 'volumeL' | 'rig'>): number =>
  rig === 'single' ? volumeL : 2 * volumeL;

export const startBarOf = (cylinder: CarriedCylinder): number =>
  cylinder.startPressureBar ?? cylinder.workingPressureBar;

export const filled = (cylinder: Cylinder): CarriedCylinder => ({
  ...cylinder,
  startPressureBar: null,
});

/** As a profile keeps it. */
export const unfilled = ({
  volumeL,
  rig,
  workingPressureBar,
  reserveBar,
}: Cylinder): Cylinder => ({volumeL, rig, workingPressureBar, reserveBar});

/** A typed start pressure stays, capped at the working pressure of another size. */
export const resized = (
  cylinder: CarriedCylinder,
  {
    volumeL,
    workingPressureBar,
  }: Pick<Cylinder, 'volumeL' | 'workingPressureBar'>,
): CarriedCylinder => {
  const {startPressureBar: typedBar} = cylinder;
  return volumeL === cylinder.volumeL &&
    workingPressureBar === cylinder.workingPressureBar
    ? cylinder
    : {
        ...cylinder,
        volumeL,
        workingPressureBar,
        startPressureBar: typedBar && Math.min(typedBar, workingPressureBar),
      };
};

/** Another mix in the same cylinders. A name goes with the mix that it was given to. */
export const withMix = <G extends NamedMix>(
  gas: G,
  {o2Pct, hePct, name = ''}: Mix & Partial<NamedMix>,
): G => ({
  ...gas,
  o2Pct,
  hePct,
  name: name || (isSameMix(gas, {o2Pct, hePct}) ? gas.name : ''),
});

/**
 * Adds or changes a gas. If `host` already holds its mix, that gains its
 * cylinders instead. Only one gas can be the travel gas.
 */
export const withGasListed = <G extends CarriedGas | GasMix>(
  gases: G[],
  gas: G,
  host: G | undefined,
): G[] => {
  const listed = host
    ? upsert(
        gases.filter(each => each.id !== gas.id),
        [
          {
            ...host,
            name: host.name || gas.name,
            switchDepthM: gas.switchDepthM ?? host.switchDepthM,
            cylinders: [...host.cylinders, ...gas.cylinders],
          },
        ],
      )
    : upsert(gases, [gas]);
  return gas.isTravel
    ? listed.map(each => ({...each, isTravel: each.id === (host ?? gas).id}))
    : listed;
};

/** The only names of mixes that differ between languages. */
type PlainNames = {air: string; oxygen: string};

/** What divers call a mix. */
export const mixName = (
  {o2Pct, hePct}: Mix,
  names: PlainNames,
  number: (value: number) => string = String,
): string => {
  if (hePct > 0) {
    return `${number(o2Pct)}/${number(hePct)}`;
  }
  if (o2Pct === 100) {
    return names.oxygen;
  }
  return o2Pct === 21 ? names.air : `EAN${number(o2Pct)}`;
};

/** Typed fractions keep a name such as "Left stage", but not one that states the old mix. */
export const withFractions = (
  mix: NamedMix,
  typed: Partial<Mix>,
  names: PlainNames,
): NamedMix => {
  const next = {...mix, ...typed};
  const plain = (text: string) => text.normalize('NFKC').toLowerCase();
  const name = plain(mix.name);
  const statesMix =
    name.split(/\s+/).includes(plain(mixName(mix, names))) ||
    name.match(/\d+/g)?.some(n => +n === mix.o2Pct || +n === mix.hePct);
  return statesMix && !isSameMix(mix, next) ? {...next, name: ''} : next;
};
