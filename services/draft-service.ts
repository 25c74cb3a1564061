import {z} from 'zod';
import {diveSchema} from '../models/dive';
import {idField, parseShape} from '../models/fields';
import type {Files} from './device';
import {dataFolder, type Folder, moveOver} from './storage/folder';
import {newQueue} from './storage/queue';
import {currentData, wrap} from './storage/versioned';

const draftSchema = z.object({
  /** The planner's route, which says where a new dive goes. */
  ids: z.object({
    tripId: idField,
    diveId: idField,
    dayMin: z.number().optional(),
    afterDiveId: idField.optional(),
  }),
  /** A field that could not be read holds NaN. */
  dive: diveSchema,
});

type Draft = z.infer<typeof draftSchema>;

/** Keeps the dive that is being edited, in case the system kills the app. */
export interface DraftStore {
  /** What the last run left unsaved. */
  left: Draft | undefined;
  /** Undefined clears it. Never rejects: the planner still has the dive. */
  keep(draft: Draft | undefined): Promise<void>;
}

const FILE = 'draft.json';
/** Written first, so that a kill while writing leaves the draft before. */
const STAGED_FILE = 'draft.next.json';

/** JSON would write null, which several fields use for "not set". */
const NOT_A_NUMBER = '\u0000NaN';

const draftText = (draft: Draft) =>
  JSON.stringify(wrap(draft), (_, value) =>
    typeof value === 'number' && !Number.isFinite(value) ? NOT_A_NUMBER : value,
  );

const readDraft = async (folder: Folder, name: string) => {
  const text = await folder.readText(name);
  const parseWith = (unreadable: number) =>
    currentData(
      JSON.parse(text, (_, value) =>
        value === NOT_A_NUMBER ? unreadable : value,
      ),
    );
  return parseShape(draftSchema, parseWith(0)) && (parseWith(NaN) as Draft);
};

export const openDraft = async (files: Files): Promise<DraftStore> => {
  const folder = dataFolder(files);
  const inTurn = newQueue();
  const left = await readDraft(folder, STAGED_FILE)
    .catch(() => readDraft(folder, FILE))
    .catch(() => undefined);
  // One that this start failed to read is left for the next.
  let isKept = left !== undefined;

  const write = async (draft: Draft | undefined) => {
    if (draft) {
      isKept = true;
      await folder.write(STAGED_FILE, draftText(draft));
      await moveOver(folder, STAGED_FILE, FILE);
    } else if (isKept) {
      await folder.discard(FILE);
      await folder.discard(STAGED_FILE);
      isKept = false;
    }
  };
  return {left, keep: draft => inTurn(() => write(draft)).catch(() => {})};
};
