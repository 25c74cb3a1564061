import {z} from 'zod';
import {recordText} from './record-text';

/** Of stored files and backups. Raise it whenever a record's schema changes. */
export const FORMAT_VERSION = 2;

export type Contents<T> =
  | {kind: 'valid'; data: T}
  | {kind: 'newer'}
  | {kind: 'damaged'};

const envelopeSchema = z.looseObject({version: z.int().positive()});

export const wrap = (data: unknown) => ({version: FORMAT_VERSION, data});

/** The JSON of `wrap(data)`, for a record or a list of them. */
export const wrappedText = (data: object | object[]) => {
  const text = Array.isArray(data)
    ? `[${data.map(recordText).join()}]`
    : recordText(data);
  return `{"version":${FORMAT_VERSION},"data":${text}}`;
};

/** The version is judged first: a newer file may have any shape. */
export const unwrap = <T>(json: unknown, schema: z.ZodType<T>): Contents<T> => {
  const envelope = envelopeSchema.safeParse(json).data;
  if (envelope && envelope.version > FORMAT_VERSION) {
    return {kind: 'newer'};
  }
  const {success, data} = schema.safeParse(envelope?.data);
  return success ? {kind: 'valid', data} : {kind: 'damaged'};
};

/** What `wrap` was given, if that was in this version. */
export const currentData = (json: unknown): unknown => {
  const envelope = envelopeSchema.safeParse(json).data;
  return envelope?.version === FORMAT_VERSION ? envelope.data : undefined;
};

/** Undefined for anything but JSON. */
export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    return undefined;
  }
};
