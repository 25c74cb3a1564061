import {z} from 'zod';
import {roundDepthM} from '../format/units';
import {personalFields} from './diver';
import {idField, numberIn, obeying, optionalName, textUpTo} from './fields';
import {carriedGasSchema} from './gas';
import {newId} from './ids';
import {LIMITS, RANGES} from './limits';
import {gradientProblems, profileProblems} from './rules';
import {type Settings, waterTypeField} from './settings';

const allDifferent = (ids: string[]) => new Set(ids).size === ids.length;

/** All that one diver brings to one dive: a copy, never a link to the profile. */
export const kitSchema = z
  .object({
    diverId: idField,
    ...personalFields,
    gases: z.array(carriedGasSchema),
    bottomGasId: idField,
    decoGasIds: z.array(idField).max(LIMITS.decoGases),
    /** The deco gas that is also breathed down to where the bottom gas is safe. */
    travelGasId: idField.nullable(),
  })
  .superRefine(obeying(gradientProblems))
  .refine(kit => {
    const ids = [kit.bottomGasId, ...kit.decoGasIds];
    return (
      allDifferent(ids) &&
      ids.length === kit.gases.length &&
      ids.every((id, index) => id === kit.gases[index].id) &&
      (kit.travelGasId === null || kit.decoGasIds.includes(kit.travelGasId))
    );
  }, 'gases must be the bottom gas and then the deco gases');

/** A dive is its lead diver's kit, plus the profile that the team shares. */
export const diveSchema = kitSchema
  .safeExtend({
    id: idField,
    tripId: idField,
    order: z.int().nonnegative(),
    name: optionalName,
    notes: textUpTo(LIMITS.notesLength),
    status: z.enum(['draft', 'planned']),
    surfaceIntervalMin: numberIn(RANGES.intervalMin),
    maxDepthM: numberIn(RANGES.depthM),
    bottomTimeMin: numberIn(RANGES.bottomTimeMin),
    levels: z
      .array(
        z.object({
          depthM: numberIn(RANGES.depthM),
          timeMin: numberIn(RANGES.bottomTimeMin),
        }),
      )
      .max(LIMITS.levels - 1),
    waterType: waterTypeField,
    descentRate: numberIn(RANGES.rate),
    ascentRate: numberIn(RANGES.rate),
    /** From the first stop on; null keeps the ascent rate. */
    decoAscentRate: numberIn(RANGES.rate).nullable(),
    switchMin: numberIn(RANGES.switchMin),
    oxygenBreaks: z
      .object({
        onMin: numberIn(RANGES.oxygenOnMin),
        offMin: numberIn(RANGES.oxygenOffMin),
      })
      .nullable(),
    safetyStop: z
      .object({
        depthM: numberIn(RANGES.safetyStopM),
        timeMin: numberIn(RANGES.safetyStopMin),
      })
      .nullable(),
    /** Multiplies bottom SAC for minimum gas. */
    stressFactor: numberIn(RANGES.stressFactor),
    turnRule: z.enum(['thirds', 'halves']),
    whatIfMin: numberIn(RANGES.extraMin),
    whatIfDepthM: numberIn(RANGES.extraDepthM),
    buddies: z.array(kitSchema).max(LIMITS.buddies),
    sharedSchedule: z.boolean(),
    satOutIds: z.array(idField),
  })
  .superRefine(obeying(profileProblems))
  .refine(
    dive =>
      allDifferent([
        dive.diverId,
        ...dive.buddies.map(buddy => buddy.diverId),
        ...dive.satOutIds,
      ]),
    'a diver is listed twice',
  );

/** About four times as fast, for every edit and for all dives at a start. */
export const compiledDiveSchema = z.compile(diveSchema);

export type Kit = z.infer<typeof kitSchema>;
export type Dive = z.infer<typeof diveSchema>;

export const DEFAULT_INTERVAL_MIN = 120;

export const newDive = (
  place: Pick<Dive, 'tripId' | 'order'>,
  kit: Kit,
  settings: Settings,
): Dive => ({
  ...kit,
  id: newId(),
  ...place,
  name: '',
  notes: '',
  status: 'draft',
  surfaceIntervalMin: place.order ? DEFAULT_INTERVAL_MIN : 0,
  maxDepthM: roundDepthM(settings.units, 18, 60),
  bottomTimeMin: 25,
  levels: [],
  waterType: settings.waterType,
  descentRate: settings.descentRate,
  ascentRate: settings.ascentRate,
  decoAscentRate: null,
  switchMin: 1,
  oxygenBreaks: null,
  safetyStop: null,
  stressFactor: 1.5,
  turnRule: 'thirds',
  whatIfMin: 5,
  whatIfDepthM: 3,
  buddies: [],
  sharedSchedule: false,
  satOutIds: [],
});
