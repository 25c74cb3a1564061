import {gapsIn} from '../../models/gaps';
import {newId} from '../../models/ids';
import type {Library} from '../../models/library';
import {
  type Loss,
  USER_COLLECTIONS,
  type UserCollection,
} from '../../models/notices';
import type {Collection} from './collections';
import type {Folder} from './folder';
import {readLastGood} from './last-good';
import type {StoredFile} from './reading';
import {keptFiles, nameForCopy, setAside} from './set-aside';

/** A file is first written when it has something to hold, so its absence alone says nothing. */
const findMissing = async (
  folder: Folder,
  library: Library,
  doubtful: UserCollection[],
): Promise<UserCollection[]> => {
  const wanted = doubtful.filter(collection => collection !== 'quickPlan');
  if (wanted.length === 0) {
    return [];
  }
  const good = (await readLastGood(folder))?.library;
  const gaps = gapsIn(library);
  return wanted.filter(collection =>
    collection === 'settings'
      ? !library.settings.noticeAccepted &&
        (library.dives.length || good?.settings.noticeAccepted)
      : gaps[collection] ||
        (!library[collection].length && good?.[collection].length),
  );
};

interface Findings {
  library: Library;
  files: StoredFile[];
  /** The collections of which something, or everything, could not be read. */
  damaged: Set<Collection>;
  /** Notices may be lost too, and an earlier loss would then pass for a good state. */
  lacksNotices: boolean;
}

/** What the library lacks, that no notice says yet. Sets aside each file that cannot be parsed. */
export const findLosses = async (
  folder: Folder,
  {library, files, damaged, lacksNotices}: Findings,
): Promise<Loss[]> => {
  const fileFor = (collection: Collection) =>
    files.find(file => file.collection === collection);
  const doubtful = USER_COLLECTIONS.filter(
    collection => lacksNotices || !fileFor(collection),
  );
  const missing = await findMissing(folder, library, doubtful);

  const lossOf = async (
    collection: UserCollection,
  ): Promise<Pick<Loss, 'kind' | 'keptAs'> | false> => {
    const file = fileFor(collection);
    if (file && damaged.has(collection)) {
      return file.envelope
        ? {kind: 'partlyRead', keptAs: await nameForCopy(folder, file)}
        : {kind: 'unreadable', keptAs: await setAside(folder, file)};
    }
    // A start that was cut short may have set it aside and told nobody.
    const keptAs = !file && (await keptFiles(folder, collection)).at(-1);
    return keptAs
      ? {kind: 'unreadable', keptAs}
      : missing.includes(collection) && {kind: 'missing', keptAs: null};
  };

  const losses: Loss[] = [];
  for (const collection of USER_COLLECTIONS) {
    const loss = await lossOf(collection);
    if (loss) {
      losses.push({id: newId(), collection, ...loss});
    }
  }
  return losses;
};
