import {compiledDiveSchema, type Dive} from '../models/dive';
import {parseShape} from '../models/fields';
import type {Files} from './device';
import {dataFolder, type Folder} from './storage/folder';
import {newQueue} from './storage/queue';
import {currentData, wrap} from './storage/versioned';

/** Keeps the dive that is being edited, in case the system kills the app. */
export interface DraftStore {
  /** What the last run left unsaved. A field that could not be read holds NaN. */
  dive: Dive | null;
  /** Null clears it. Never rejects: the planner still has the dive. */
  keep(dive: Dive | null): Promise<void>;
}

const FILE = 'draft.json';
/** Written first, so that a kill while writing leaves the draft before. */
const STAGED_FILE = 'draft.next.json';

/** JSON would write null, which several fields use for "not set". */
const NOT_A_NUMBER = '\u0000NaN';

const draftText = (dive: Dive) =>
  JSON.stringify(wrap(dive), (_, value) =>
    typeof value === 'number' && !Number.isFinite(value) ? NOT_A_NUMBER : value,
  );

const readDraft = async (folder: Folder, name: string): Promise<Dive> => {
  const text = await folder.readText(name);
  const parseWith = (unreadable: number) =>
    currentData(
      JSON.parse(text, (_, value) =>
        value === NOT_A_NUMBER ? unreadable : value,
      ),
    );
  if (!parseShape(compiledDiveSchema, parseWith(0))) {
    throw new Error('Not a dive');
  }
  return parseWith(NaN) as Dive;
};

export const openDraft = async (files: Files): Promise<DraftStore> => {
  const folder = dataFolder(files);
  const inTurn = newQueue();
  const write = async (dive: Dive | null) => {
    await (dive
      ? folder.write(STAGED_FILE, draftText(dive))
      : folder.discard(STAGED_FILE));
    await folder.discard(FILE);
    if (dive) {
      await folder.rename(STAGED_FILE, FILE);
    }
  };
  return {
    dive: await readDraft(folder, STAGED_FILE)
      .catch(() => readDraft(folder, FILE))
      .catch(() => null),
    keep: dive => inTurn(() => write(dive)).catch(() => {}),
  };
};
