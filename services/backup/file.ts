import {z} from 'zod';
import type {Library, Records} from '../../models/library';
import {LIMITS} from '../../models/limits';
import {USER_COLLECTIONS} from '../../models/notices';
import type {PickedFile} from '../device';
import {readLibrary} from '../storage/migrations';
import {recordsJson} from '../storage/records-json';
import {
  envelopeOf,
  FORMAT_VERSION,
  parseJson,
  wrap,
} from '../storage/versioned';

/** Registered in AndroidManifest.xml and Info.plist. */
export const BACKUP_TYPE = {
  extension: 'shotline',
  mimeType: 'application/vnd.shotline+json',
};

export interface Backup {
  /** In the current format, as a new phone that took all of it would hold it. */
  library: Library;
  /** A handed-over trip comes without. */
  hasSettings: boolean;
  /** Null in format 1. */
  savedAt: string | null;
}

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
const list = z.custom(Array.isArray);
const contentsSchema = z.object({
  savedAt: z.iso.datetime().nullable().catch(null),
  data: z.looseObject({trips: list, dives: list, divers: list, gases: list}),
});

const refuse = (reason: BackupRefused['reason']): never => {
  throw new BackupRefused(reason);
};

/**
 * Our records take ten characters or more for each value. A file of far denser
 * ones would need hundreds of times its size in memory to be parsed and checked.
 */
const isTooDense = (text: string) => {
  const maxValues = 1000 + text.replace(/\s+/g, '').length / 6;
  const hasTooMany = (json: string) =>
    json.replace(/[^,{[]+/g, '').length > maxValues;
  // Commas in a diver's notes are no values, but take longer to tell apart.
  return (
    hasTooMany(text) &&
    hasTooMany(text.replace(/\\./g, '').replace(/"[^"]*"/g, ''))
  );
};

/** encodeURI spells each byte beyond ASCII as three characters. */
const utf8Bytes = (text: string) => {
  const wide = text.replace(/[ -~]+/g, '');
  return text.length - wide.length + encodeURI(wide).length / 3;
};

export const backupJson = (contents: Records & Partial<Library>): string =>
  recordsJson({
    format: FORMAT,
    savedAt: new Date().toISOString(),
    ...wrap({...contents, notices: undefined}),
  });

/** The same, unless the file would be too large to open again. */
export const backupText = (contents: Records & Partial<Library>): string => {
  const text = backupJson(contents);
  return utf8Bytes(text) > LIMITS.backupBytes ? refuse('tooLarge') : text;
};

/** Opens a backup of any format so far. Throws only BackupRefused. */
export const parseBackup = (text: string): Backup => {
  const json = isTooDense(text) ? undefined : parseJson(text);
  if (!labelSchema.safeParse(json).success) {
    return refuse(OPENING.test(text) ? 'damaged' : 'foreign');
  }
  const {version} = envelopeOf(json) ?? refuse('damaged');
  if (version > FORMAT_VERSION) {
    return refuse('newer');
  }
  const {data, savedAt} =
    contentsSchema.safeParse(json).data ?? refuse('damaged');
  const envelopes = USER_COLLECTIONS.filter(each => each in data).map(each => [
    each,
    {version, data: data[each]},
  ]);
  return {
    library: readLibrary(Object.fromEntries(envelopes), () =>
      refuse('damaged'),
    ),
    hasSettings: 'settings' in data,
    savedAt,
  };
};

/** Rejects only with BackupRefused. */
export const readBackup = async (file: PickedFile): Promise<Backup> => {
  if (file.sizeBytes > LIMITS.backupBytes) {
    return refuse('tooLarge');
  }
  const text = await file.read().catch(() => '');
  return text ? parseBackup(text) : refuse('unreadable');
};
