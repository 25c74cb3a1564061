import {posix} from 'node:path';
import {isIos, nativeError, standIn} from './stand-in';

// A simulator keeps its files under the developer's home, spaces and all.
const [DOCUMENTS, CACHE] = isIos
  ? ['/Users/A Diver/App/Documents', '/Users/A Diver/App/Library/Caches']
  : ['/data/user/0/app/files', '/data/user/0/app/cache'];

const noSuchFile = path =>
  nativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);

const read = path => {
  if (!disk.files.has(path)) {
    throw noSuchFile(path);
  }
  return disk.files.get(path);
};

const write = (path, bytes) => {
  if (!disk.directories.has(posix.dirname(path))) {
    throw noSuchFile(path);
  }
  disk.files.set(path, bytes);
};

const ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: DOCUMENTS,
    CachesDirectoryPath: CACHE,
    MainBundlePath: isIos ? '/Shotline.app' : undefined,
  }),
  exists: async path => disk.files.has(path) || disk.directories.has(path),
  stat: async path => ({size: read(path).length, ctime: 0, mtime: 0}),
  read: async (path, length, position) =>
    read(path).toString('base64', position, position + length),
  readFileAssets: async path => read(`assets/${path}`).toString('base64'),

  async readFile(path) {
    if (!disk.locked.has(path)) {
      return read(path).toString('base64');
    }
    if (!isIos) {
      throw noSuchFile(path);
    }
    // iOS encodes the nil that it got for the content.
    return undefined;
  },

  async mkdir(path, options) {
    for (let each = path; each !== '/'; each = posix.dirname(each)) {
      disk.directories.add(each);
    }
    if (isIos && options.NSURLIsExcludedFromBackupKey) {
      disk.excludedFromICloud.add(path);
    }
  },

  async writeFile(path, base64) {
    if (!disk.isFull) {
      return write(path, Buffer.from(base64, 'base64'));
    }
    if (isIos) {
      // Its one code for every failed write.
      throw noSuchFile(path);
    }
    // Android has emptied the file by the time it finds out.
    write(path, Buffer.alloc(0));
    throw nativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
  },

  async moveFile(from, to) {
    if (isIos && disk.files.has(to)) {
      throw nativeError('NSCocoaErrorDomain:516', 'The item already exists.');
    }
    write(to, read(from));
    disk.files.delete(from);
  },

  async unlink(path) {
    if (!disk.files.delete(path)) {
      throw isIos
        ? noSuchFile(path)
        : nativeError('RNFS', 'File does not exist');
    }
  },
};

export const disk = standIn(
  () => ({
    documentsDir: DOCUMENTS,
    cacheDir: CACHE,
    /** Path to Buffer. */
    files: new Map(),
    directories: new Set([DOCUMENTS, CACHE]),
    excludedFromICloud: new Set(),
    /** The paths of files that are there and cannot be opened. */
    locked: new Set(),
    isFull: false,
  }),
  {ReactNativeFs},
);

/** The file that native code finds at a URL, by parsing it as a phone does. */
export const fileAt = url => {
  const path = decodeURIComponent(new URL(url).pathname);
  return {path, name: posix.basename(path), bytes: disk.files.get(path)};
};
