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
import type {Files} from '../device';

export const files: Files = {
  documentsDir: DocumentDirectoryPath,
  cacheDir: CachesDirectoryPath,
  // Android ignores the option: there, the manifest turns backups off.
  makeDirectory: path => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  exists,
  read: readFile,
  write: writeFile,
  move: moveFile,
  remove: unlink,
};
