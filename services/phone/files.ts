import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {decode, encode} from 'js-base64';
import type {Files} from '../device';

export const files: Files = {
  documentsDir: DocumentDirectoryPath,
  cacheDir: CachesDirectoryPath,
  // Android ignores the option: there, the manifest turns backups off.
  makeDirectory: path => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  exists,
  // Text crosses to native code as base64. The library would convert it byte by
  // byte in JavaScript, which is slow without a JIT.
  read: async path => decode(await readFile(path, 'base64')),
  write: (path, content, encoding) =>
    writeFile(path, encoding ? content : encode(content), 'base64'),
  move: moveFile,
  remove: unlink,
};
