import type {Dive} from './dive';
import type {DiverProfile} from './diver';
import type {GasMix} from './gas';
import type {Notice} from './notices';
import type {QuickPlan} from './quick-plan';
import type {Settings} from './settings';
import type {Trip} from './trip';

/** Everything that the user has stored. Each key is one file. */
export interface Library {
  trips: Trip[];
  dives: Dive[];
  divers: DiverProfile[];
  gases: GasMix[];
  settings: Settings;
  quickPlan: QuickPlan;
  notices: Notice[];
}

/** The collections that refer to each other. */
export type Records = Pick<Library, 'trips' | 'dives' | 'divers' | 'gases'>;

/** The collections that one save replaces, all of them or none. */
export type Changes = Partial<Library>;

export const byId = <T extends {id: string}>(records: T[]): Map<string, T> =>
  records.reduce((map, record) => map.set(record.id, record), new Map());

/** Replaces the records that are there, in place, and appends the rest. */
export const upsert = <T extends {id: string}>(records: T[], next: T[]): T[] =>
  Array.from(byId(records.concat(next)).values());

export const groupedBy = <T>(
  records: T[],
  keyOf: (record: T) => string,
): Map<string, T[]> => {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const key = keyOf(record);
    const group = groups.get(key) ?? [];
    group.push(record);
    groups.set(key, group);
  }
  return groups;
};
