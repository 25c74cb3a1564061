import {FORMAT_VERSION} from '../../../services/storage/versioned';
import {openStorage} from '../../../services/storage-service';
import {FAULTS, faultyFiles, memoryFiles} from '../../support/memory-files';

export const pathOf = name => `/documents/shotline/${name}`;

export const storedText = (data, version = FORMAT_VERSION) =>
  JSON.stringify({version, data});

/** Files that hold `library`, and any other texts by file name. */
export const diskWith = (platform, library, texts = {}) => {
  const stored = Object.entries(library).map(([collection, data]) => [
    `${collection}.json`,
    storedText(data),
  ]);
  const byPath = [...stored, ...Object.entries(texts)].map(([name, text]) => [
    pathOf(name),
    text,
  ]);
  return faultyFiles(memoryFiles(platform, Object.fromEntries(byPath)));
};

export const textsOn = files =>
  Object.fromEntries(
    [...files.contents].map(([path, text]) => [path.split('/').pop(), text]),
  );

/** A look at the disk can only fail, and only a write can be half done. */
const canBefall = (operation, {ending, done}) =>
  ['read', 'exists'].includes(operation)
    ? ending === 'fails' && done === 'none'
    : done !== 'half' || operation === 'write';

/**
 * Runs the job that `prepare` gives with each fault at each of its operations.
 * Many end alike, so this gives one run for each distinct ending.
 */
export const underEveryFault = async prepare => {
  const runWith = async (fault, at) => {
    const scene = await prepare();
    return {...scene, ...(await scene.files.during(scene.job, fault, at))};
  };
  const runs = [];
  const {names} = await runWith(FAULTS[0], Infinity);
  for (const [at, name] of names.entries()) {
    for (const fault of FAULTS.filter(each => canBefall(name, each))) {
      runs.push(await runWith(fault, at));
    }
  }
  expect(runs).not.toHaveLength(0);
  const endingOf = ({files, outcome, value, onStored}) =>
    JSON.stringify([
      textsOn(files),
      outcome,
      value?.library,
      onStored?.mock.calls,
    ]);
  return [...new Map(runs.map(run => [endingOf(run), run])).values()];
};

/** A scene for `underEveryFault`: opening these files. */
export const opening = (platform, texts) => () => {
  const files = diskWith(platform, {}, texts);
  return {files, job: () => openStorage(files)};
};

/** Each as a line, such as `unreadable dives dives.unreadable-1.json`. */
export const told = ({notices}) =>
  notices.map(({kind, collection, keptAs}) =>
    [kind, collection, keptAs].filter(Boolean).join(' '),
  );

export const untold = library => ({...library, notices: []});
