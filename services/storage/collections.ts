import {z} from 'zod';
import {compiledDiveSchema} from '../../models/dive';
import {diverSchema} from '../../models/diver';
import {gasMixSchema} from '../../models/gas';
import type {Library} from '../../models/library';
import {NO_QUICK_PLAN, quickPlanSchema} from '../../models/quick-plan';
import {DEFAULT_SETTINGS, settingsSchema} from '../../models/settings';
import {tripSchema} from '../../models/trip';

export type Collection = keyof Library;

export const EMPTY_LIBRARY: Library = {
  trips: [],
  dives: [],
  divers: [],
  gases: [],
  settings: DEFAULT_SETTINGS,
  quickPlan: NO_QUICK_PLAN,
};

export const COLLECTIONS = Object.keys(EMPTY_LIBRARY) as Collection[];

export const fileOf = (collection: Collection) => `${collection}.json`;

const hasRepeats = (ids: string[]) => new Set(ids).size < ids.length;

/**
 * Records are immutable, so one that has passed is not checked again: saving
 * one dive costs one check, however many are stored with it.
 */
const listOf = <T extends {id: string}>(schema: z.ZodType<T>) => {
  const passed = new WeakMap<T, T>();
  const checkedOnce = (record: T, context: z.RefinementCtx): T => {
    const known = passed.get(record);
    if (known) {
      return known;
    }
    const {success, data, error} = schema.safeParse(record);
    if (!success) {
      error.issues.forEach(issue => context.addIssue({...issue}));
      return z.NEVER;
    }
    passed.set(record, data).set(data, data);
    return data;
  };
  return z
    .custom<T[]>(Array.isArray)
    .transform((list, context) =>
      list.map(record => checkedOnce(record, context)),
    )
    .refine(list => !hasRepeats(list.map(({id}) => id)), 'an id is used twice');
};

/** What reading, saving and backups all accept. References may dangle. */
export const SCHEMAS: {[C in Collection]: z.ZodType<Library[C]>} = {
  trips: listOf(tripSchema).refine(
    trips => !hasRepeats(trips.flatMap(trip => trip.diveIds)),
    'a dive is listed twice',
  ),
  dives: listOf(compiledDiveSchema),
  divers: listOf(diverSchema),
  gases: listOf(gasMixSchema),
  settings: settingsSchema,
  quickPlan: quickPlanSchema,
};
