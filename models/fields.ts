import {z} from 'zod';
import {fitsLength, isInRange, LIMITS, type Range} from './limits';
import type {Problem} from './rules';

// A schema states a record's shape with zod's types, and the forms' limits with
// refinements. Forms apply both and loading only the first, so that a tighter
// limit can never hide stored data.

export const idField = z.string().regex(/^[\w-]{1,64}$/);

/** Minutes on the site's clock, from the year 0 to the end of 9999. */
export const clockField = z.number().min(-1_036_120_320).max(4_223_371_679);

export const numberIn = (range: Range) =>
  z.number().refine(value => isInRange(value, range), 'out of range');

export const textUpTo = (most: number) =>
  z.string().refine(text => fitsLength(text, most), 'too long');

export const listUpTo = <T extends z.ZodType>(item: T, most: number) =>
  z.array(item).refine(list => list.length <= most, 'too many');

export const allDifferent = (ids: string[]) => new Set(ids).size === ids.length;

export const optionalName = textUpTo(LIMITS.nameLength);
export const requiredName = optionalName.refine(
  name => /\S/.test(name),
  'empty',
);

/** Lets a schema enforce the same cross-field rules that a form shows. */
export const obeying =
  <T>(problemsOf: (record: T) => Problem[]) =>
  (record: T, context: z.RefinementCtx) =>
    problemsOf(record).forEach(({code, field}) =>
      context.addIssue({code: 'custom', message: code, path: field.split('.')}),
    );

/** The record if it has the schema's shape, whether or not it is within the limits. */
export const parseShape = <T>(
  schema: z.ZodType<T>,
  json: unknown,
): T | undefined => {
  const {success, data, error} = schema.safeParse(json);
  if (success) {
    return data;
  }
  return error.issues.every(issue => issue.code === 'custom')
    ? (json as T)
    : undefined;
};
