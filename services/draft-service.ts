import {dequal} from 'dequal';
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

/** Keeps the dives that are being edited, in case the system kills the app. */
export interface DraftStore {
  /** What earlier runs left unsaved. */
  left: Draft[];
  /** Never rejects: the planner still has the dives. */
  keep(drafts: Draft[]): Promise<void>;
}

const FILE = 'draft.json';
/** Written first, so that a kill while writing leaves the drafts before. */
const STAGED_FILE = 'draft.next.json';

/** JSON would write null, which several fields use for "not set". */
const NOT_A_NUMBER = '\u0000NaN';

const draftsText = (drafts: Draft[]) =>
  JSON.stringify(wrap(drafts), (_, value) =>
    typeof value === 'number' && !Number.isFinite(value) ? NOT_A_NUMBER : value,
  );

const readDrafts = async (folder: Folder, name: string) => {
  const text = await folder.readText(name);
  const parseWith = (unreadable: number) =>
    currentData(
      JSON.parse(text, (_, value) =>
        value === NOT_A_NUMBER ? unreadable : value,
      ),
    );
  return parseShape(z.array(draftSchema), parseWith(0))
    ? (parseWith(NaN) as Draft[])
    : [];
};

export const openDrafts = async (files: Files): Promise<DraftStore> => {
  const folder = dataFolder(files);
  const inTurn = newQueue();
  // A staged file that is whole may be the only one.
  await readDrafts(folder, STAGED_FILE)
    .then(() => moveOver(folder, STAGED_FILE, FILE))
    .catch(() => {});
  const left = await readDrafts(folder, FILE).catch(() => []);
  let kept: Draft[] | undefined = left;

  const write = async (drafts: Draft[]) => {
    // So a file that this start failed to read is left for the next, too.
    if (dequal(drafts, kept)) {
      return;
    }
    kept = undefined;
    if (drafts.length > 0) {
      await folder.write(STAGED_FILE, draftsText(drafts));
      await moveOver(folder, STAGED_FILE, FILE);
    } else {
      await folder.discard(FILE);
      await folder.discard(STAGED_FILE);
    }
    kept = drafts;
  };
  return {left, keep: drafts => inTurn(() => write(drafts)).catch(() => {})};
};
