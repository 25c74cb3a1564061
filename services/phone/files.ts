import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {decode, encode} from 'js-base64';
import type {Files} from '../device';

// Text crosses to native code as base64. The library would convert it byte by
// byte in JavaScript, which is slow without a JIT.

const read = async (path: string) => {
  const base64 = await readFile(path, 'base64');
  // iOS resolves with nothing for a file that it could not read.
  if (!base64 && (await stat(path)).size > 0) {
    throw new Error(`Could not read ${path}`);
  }
  return decode(base64);
};

export const files: Files = {
  documentsDir: DocumentDirectoryPath,
  cacheDir: CachesDirectoryPath,
  // Android ignores the option: there, the manifest turns backups off.
  makeDirectory: path => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  exists,
  read,
  write: (path, content, encoding) =>
    writeFile(path, encoding ? content : encode(content), 'base64'),
  move: moveFile,
  remove: unlink,
};
