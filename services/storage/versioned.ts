import {z} from 'zod';

/** Of stored files and backups. Each step up needs its entry in migrations.ts. */
export const FORMAT_VERSION = 2;

/** A newer file may have any shape, so only its version is judged. */
const envelopeSchema = z.object({
  version: z.int().positive(),
  data: z.unknown().optional(),
});

export type Envelope = z.infer<typeof envelopeSchema>;

export const wrap = (data: unknown) => ({version: FORMAT_VERSION, data});

export const envelopeOf = (json: unknown): Envelope | undefined =>
  envelopeSchema.safeParse(json).data;

/** What `wrap` was given, if that was in this version. */
export const currentData = (json: unknown): unknown => {
  const envelope = envelopeOf(json);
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
