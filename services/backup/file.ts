import {z} from 'zod';
import type {Library} from '../../models/library';
import {LIMITS} from '../../models/limits';
import type {PickedFile} from '../device';
import {SCHEMAS} from '../storage/collections';
import {parseJson, unwrap, wrap} from '../storage/versioned';
import {oneTrip} from './one-trip';

/** Its `settings` are the sender's: to compare with, never to take over. */
export type Backup = Library;

export class BackupRefused extends Error {
  name = 'BackupRefused';
  reason: 'tooLarge' | 'unreadable' | 'foreign' | 'damaged' | 'newer';

  constructor(reason: BackupRefused['reason']) {
    super(`Backup refused: ${reason}`);
    this.reason = reason;
  }
}

const FORMAT = 'shotline-backup';
/** Comes first in the file, so that one cut short is still known as ours. */
const OPENING = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${FORMAT}"`);

const labelSchema = z.object({format: z.literal(FORMAT)});
const backupSchema = z.object(SCHEMAS);

const refuseOversize = (sizeBytes: number) => {
  if (sizeBytes > LIMITS.backupBytes) {
    throw new BackupRefused('tooLarge');
  }
};

/** encodeURI spells each byte beyond ASCII as three characters. */
const utf8Bytes = (text: string) => {
  const wide = text.replace(/[ -~]+/g, '');
  return text.length - wide.length + encodeURI(wide).length / 3;
};

/** Everything, or one trip. Refuses to make a file too large to open again. */
export const backupText = (library: Library, tripId?: string): string => {
  const part = tripId === undefined ? library : oneTrip(library, tripId);
  const backup = backupSchema.parse(part);
  const text = JSON.stringify({format: FORMAT, ...wrap(backup)});
  refuseOversize(utf8Bytes(text));
  return text;
};

/** Rejects only with BackupRefused. */
export const readBackup = async (file: PickedFile): Promise<Backup> => {
  refuseOversize(file.sizeBytes);
  const text = await file.read().catch(() => '');
  if (!text) {
    throw new BackupRefused('unreadable');
  }
  const json = parseJson(text);
  if (!labelSchema.safeParse(json).success) {
    throw new BackupRefused(OPENING.test(text) ? 'damaged' : 'foreign');
  }
  const contents = unwrap(json, backupSchema);
  if (contents.kind !== 'valid') {
    throw new BackupRefused(contents.kind);
  }
  return contents.data;
};
