import {read, readFile, stat} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy} from '@react-native-documents/picker';
import {toUint8Array} from 'js-base64';
import type {PickedFile} from '../device';
import {fromFileUrl} from './file-url';
import {files} from './files';

const copyToCache = async (uri: string) => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return fromFileUrl(copy.localUri);
};

/** A file of another app's, from the picker or handed in. Android need not tell its size. */
export const outsideFile = async (
  uri: string,
  name: string,
  sizeBytes: number | null,
): Promise<PickedFile> => {
  // Only when it is read, and once, because on iOS the copy is a move.
  let copy: Promise<string> | undefined;
  const localPath = () => (copy ??= copyToCache(uri));
  const measure = async () => (await stat(await localPath())).size;
  return {
    name,
    // A copy that failed is reported by whoever reads the file.
    sizeBytes: sizeBytes ?? (await measure().catch(() => 0)),
    read: async () => files.read(await localPath()),
    readBytes: async count => {
      const path = await localPath();
      return toUint8Array(
        await (count
          ? read(path, count, 0, 'base64')
          : readFile(path, 'base64')),
      );
    },
  };
};
