import {z} from 'zod';
import {fitsLength, isInRange, LIMITS, type Range} from './limits';
import type {Problem} from './rules';

export const idField = z.string().regex(/^[\w-]{1,64}$/);

export const numberIn = (range: Range) =>
  z.number().refine(value => isInRange(value, range), 'out of range');

export const textUpTo = (most: number) =>
  z.string().refine(text => fitsLength(text, most), 'too long');

export const optionalName = textUpTo(LIMITS.nameLength);
export const requiredName = optionalName.regex(/\S/);

/** Lets a schema enforce the same cross-field rules that a form shows. */
export const obeying =
  <T>(problemsOf: (record: T) => Problem[]) =>
  (record: T, context: z.RefinementCtx) =>
    problemsOf(record).forEach(({code, field}) =>
      context.addIssue({code: 'custom', message: code, path: field.split('.')}),
    );
