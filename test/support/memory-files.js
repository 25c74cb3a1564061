export const PLATFORMS = ['ios', 'android'];

/** As a file's content: it exists and can be moved, but cannot be read. */
export const UNREADABLE = Symbol('unreadable');

const OPERATIONS = [
  'makeDirectory',
  'exists',
  'read',
  'write',
  'move',
  'remove',
];

const parentOf = path => path.slice(0, path.lastIndexOf('/'));

/**
 * The device's `Files` in memory, with one platform's habits. `contents` maps
 * each path to its text, for a test to read or change.
 */
export const memoryFiles = (platform = 'ios', initial = {}) => {
  const contents = new Map(Object.entries(initial));
  const directories = new Set([
    '/documents',
    '/cache',
    ...Object.keys(initial).map(parentOf),
  ]);
  const need = (found, path) => {
    if (!found) {
      throw new Error(`ENOENT: ${path}`);
    }
  };
  return {
    contents,
    documentsDir: '/documents',
    cacheDir: '/cache',
    makeDirectory: async path => {
      directories.add(path);
    },
    exists: async path => contents.has(path) || directories.has(path),
    read: async path => {
      need(contents.has(path) && contents.get(path) !== UNREADABLE, path);
      return contents.get(path);
    },
    write: async (path, content) => {
      need(directories.has(parentOf(path)), path);
      contents.set(path, content);
    },
    move: async (from, to) => {
      need(contents.has(from) && directories.has(parentOf(to)), from);
      if (platform === 'ios' && contents.has(to)) {
        throw new Error(`EEXIST: ${to}`);
      }
      contents.set(to, contents.get(from));
      contents.delete(from);
    },
    remove: async path => need(contents.delete(path), path),
  };
};

/**
 * `done` is how much of the operation happens. Then it `fails`, it and all
 * later ones fail (`keepsFailing`), or the app is killed (`stops`). Left out:
 * a disk that does the work, denies it and never answers again, since no code
 * could learn the outcome.
 */
export const FAULTS = [
  {ending: 'fails', done: 'none'},
  {ending: 'fails', done: 'half'},
  {ending: 'fails', done: 'all'},
  {ending: 'keepsFailing', done: 'none'},
  {ending: 'keepsFailing', done: 'half'},
  {ending: 'stops', done: 'none'},
  {ending: 'stops', done: 'half'},
  {ending: 'stops', done: 'all'},
];

/** Wraps `files` so that a fault can be set off at any one operation. */
export const faultyFiles = files => {
  let intercept = null;

  const perform = async (name, args, done) => {
    if (done === 'all') {
      await files[name](...args).catch(() => {});
    } else if (done === 'half' && name === 'write') {
      await files.write(args[0], args[1].slice(0, args[1].length / 2));
    }
  };

  /**
   * Runs `job` with the fault at its operation number `at`, from 0. Gives
   * the names of its operations, how it ended, and its value if any.
   */
  const during = (job, {ending, done}, at) =>
    new Promise(resolve => {
      const names = [];
      const end = (outcome, value) => {
        intercept = null;
        resolve({names, outcome, value});
      };
      intercept = async (name, args) => {
        const index = names.push(name) - 1;
        if (index < at || (index > at && ending === 'fails')) {
          return files[name](...args);
        }
        await perform(name, args, index === at ? done : 'none');
        if (ending === 'stops') {
          return new Promise(() => end('stopped'));
        }
        throw new Error(`EIO: ${name} ${args[0]}`);
      };
      job().then(
        value => end('resolved', value),
        () => end('rejected'),
      );
    });

  const operations = OPERATIONS.map(name => [
    name,
    (...args) => (intercept ? intercept(name, args) : files[name](...args)),
  ]);
  return {...files, ...Object.fromEntries(operations), during};
};
