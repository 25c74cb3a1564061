import {newId} from '../../models/ids';
import {type Library, upsert} from '../../models/library';
import type {Loss, Notice} from '../../models/notices';
import type {Collection} from './collections';
import type {Folder} from './folder';
import {readOldFiles} from './last-good';
import {findLosses} from './losses';
import {readLibrary} from './migrations';
import {envelopesOf, fileReader, type StoredFile} from './reading';
import {recover} from './transaction';
import {readDataFiles} from './upgrade';
import {FORMAT_VERSION} from './versioned';

export interface Loaded {
  library: Library;
  /** The files that it was read from. */
  files: StoredFile[];
  /** Stored by a newer version of the app, and so left unread. */
  newer: Collection[];
  /** What this start found, and no file says yet. */
  losses: Loss[];
  /** The collections that need a new file for that. */
  repaired: Collection[];
}

const isNewer = ({envelope}: StoredFile) =>
  envelope !== undefined && envelope.version > FORMAT_VERSION;

/** Settles an unfinished save, sets aside each file that cannot be parsed, and changes nothing else. */
export const loadLibrary = async (
  folder: Folder,
  givenUp: Collection[],
): Promise<Loaded> => {
  const readFiles = fileReader(folder, givenUp);
  const isSaveLost = await recover(folder, readFiles);
  const found = await readDataFiles(readFiles);
  const files = found.filter(file => file.envelope && !isNewer(file));
  const damaged = new Set(
    found.filter(file => !file.envelope).map(file => file.collection),
  );
  const library = readLibrary(envelopesOf(files), each => damaged.add(each));
  const losses = await findLosses(folder, {
    library,
    files: found,
    damaged,
    lacksNotices: isSaveLost || damaged.has('notices'),
  });
  const untold: Notice[] = isSaveLost
    ? [{id: newId(), kind: 'lostSave'}, ...losses]
    : losses;
  // A power cut just after an upgrade takes the notice of changed rules with it.
  const old = damaged.has('notices') ? await readOldFiles(folder) : null;
  const told = upsert(old?.library.notices ?? [], library.notices);
  return {
    library: {...library, notices: [...untold, ...told]},
    files,
    newer: found.filter(isNewer).map(file => file.collection),
    losses,
    repaired:
      untold.length > 0 || damaged.has('notices')
        ? [...losses.map(loss => loss.collection), 'notices']
        : [],
  };
};
