import {z} from 'zod';
import {clockField, idField} from './fields';
import {levelSchema} from './levels';

/** What was really dived, kept beside the plan. */
export const divedEntrySchema = z.object({
  /** Null for everyone who has no entry of their own. */
  diverId: idField.nullable(),
  startMin: clockField,
  levels: z.array(levelSchema).min(1),
  runTimeMin: z.number(),
});

export type DivedEntry = z.infer<typeof divedEntrySchema>;
