import {gapsIn} from '../../models/gaps';
import {newId} from '../../models/ids';
import type {Library} from '../../models/library';
import {
  type Loss,
  type Notice,
  USER_COLLECTIONS,
  type UserCollection,
} from '../../models/notices';
import {type Collection, COLLECTIONS} from './collections';
import type {Folder} from './folder';
import {readLastGood} from './last-good';
import {readLibrary} from './migrations';
import {envelopesOf, fileReader, type StoredFile} from './reading';
import {keptFiles, nameForCopy, setAside} from './set-aside';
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
  newNotices: Notice[];
  /** The collections that need a new file for that. */
  repaired: Collection[];
}

const isNewer = ({envelope}: StoredFile) =>
  envelope !== undefined && envelope.version > FORMAT_VERSION;

/** A file is first written when it has something to hold, so its absence alone says nothing. */
const findMissing = async (
  folder: Folder,
  library: Library,
  absent: UserCollection[],
) => {
  const wanted = absent.filter(collection => collection !== 'quickPlan');
  const lastGood = wanted.length ? await readLastGood(folder) : null;
  const gaps = wanted.length ? gapsIn(library) : null;
  return wanted.filter(collection =>
    collection === 'settings'
      ? library.dives.length || lastGood?.library.settings.noticeAccepted
      : gaps?.[collection] || lastGood?.library[collection].length,
  );
};

/** Sets aside each file that cannot be parsed, and changes nothing else. */
export const loadLibrary = async (
  folder: Folder,
  givenUp: Collection[],
): Promise<Loaded> => {
  const readFiles = fileReader(folder, givenUp);
  const isSaveLost = await recover(folder, readFiles);
  const found = await readDataFiles(readFiles);
  const fileFor = (collection: Collection) =>
    found.find(file => file.collection === collection);

  const files = found.filter(file => file.envelope && !isNewer(file));
  const damaged = new Set<Collection>();
  const library = readLibrary(envelopesOf(files), each => damaged.add(each));
  const absent = USER_COLLECTIONS.filter(collection => !fileFor(collection));
  const missing: Collection[] = await findMissing(folder, library, absent);

  const lossOf = async (
    collection: Collection,
  ): Promise<Pick<Loss, 'kind' | 'keptAs'> | false> => {
    const file = fileFor(collection);
    if (!file) {
      // A start that was cut short may have set it aside and told nobody.
      const keptAs = (await keptFiles(folder, collection)).at(-1);
      return keptAs
        ? {kind: 'unreadable', keptAs}
        : missing.includes(collection) && {kind: 'missing', keptAs: null};
    }
    return file.envelope
      ? damaged.has(collection) && {
          kind: 'partlyRead',
          keptAs: await nameForCopy(folder, file),
        }
      : {kind: 'unreadable', keptAs: await setAside(folder, file)};
  };

  const newNotices: Notice[] = isSaveLost
    ? [{id: newId(), kind: 'lostSave'}]
    : [];
  const repaired: Collection[] = isSaveLost ? ['notices'] : [];
  for (const collection of COLLECTIONS) {
    const loss = await lossOf(collection);
    if (loss) {
      repaired.push(collection, 'notices');
    }
    if (loss && collection !== 'notices') {
      newNotices.push({id: newId(), collection, ...loss});
    }
  }
  return {
    library: {...library, notices: [...newNotices, ...library.notices]},
    files,
    newer: found.filter(isNewer).map(file => file.collection),
    newNotices,
    repaired,
  };
};
