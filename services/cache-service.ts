import {z} from 'zod';
import {idField} from '../models/fields';
import type {Files} from './device';
import {dataFolder} from './storage/folder';
import {newQueue} from './storage/queue';
import {currentData, parseJson, wrap} from './storage/versioned';

export interface TripSummary {
  outline: [number, number][];
}

/** One summary for each trip. A key stands for all that it was computed from. */
export interface ResultCache {
  get(tripId: string, key: string): TripSummary | undefined;
  put(tripId: string, key: string, summary: TripSummary): void;
  /** Drops all other trips, and writes if anything changed. Never rejects. */
  flush(keepTripIds: string[]): Promise<void>;
}

const FILE = 'results.json';

const entriesSchema = z.array(
  z.object({
    tripId: z.string(),
    key: idField,
    summary: z.object({
      outline: z.array(z.tuple([z.number(), z.number()])),
    }),
  }),
);

/** Never rejects: whatever is lost here is computed again. */
export const openCache = async (files: Files): Promise<ResultCache> => {
  const folder = dataFolder(files);
  const json = await folder.readText(FILE).then(parseJson, () => {});
  const stored = entriesSchema.safeParse(currentData(json)).data ?? [];
  const entries = new Map(stored.map(entry => [entry.tripId, entry]));
  const inTurn = newQueue();
  let changed = false;

  const write = async () => {
    if (!changed) {
      return;
    }
    changed = false;
    try {
      await folder.create();
      await folder.write(FILE, JSON.stringify(wrap([...entries.values()])));
    } catch {
      changed = true;
    }
  };

  return {
    get: (tripId, key) => {
      const entry = entries.get(tripId);
      return entry?.key === key ? entry.summary : undefined;
    },
    put: (tripId, key, summary) => {
      changed ||= entries.get(tripId)?.key !== key;
      entries.set(tripId, {tripId, key, summary});
    },
    flush: keepTripIds => {
      const keep = new Set(keepTripIds);
      const gone = [...entries.keys()].filter(tripId => !keep.has(tripId));
      gone.forEach(tripId => entries.delete(tripId));
      changed ||= gone.length > 0;
      return inTurn(write);
    },
  };
};
