import {stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type {PickFile} from '../device';
import {fromFileUrl} from './file-url';
import {files} from './files';

const pickOne = async () => {
  try {
    // Any type: on Android, a file that came by chat or mail is often labelled
    // as plain bytes, and a filter would grey it out.
    const [picked] = await pick();
    return picked;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};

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

export const pickFile: PickFile = async () => {
  const picked = await pickOne();
  if (!picked) {
    return null;
  }
  // Late, so that a file refused for its size is never copied; and once,
  // because on iOS the copy is a move.
  let copy: Promise<string> | undefined;
  const localPath = () => (copy ??= copyToCache(picked.uri));
  return {
    // Android's document providers need not tell a size.
    sizeBytes: picked.size ?? (await stat(await localPath())).size,
    read: async () => files.read(await localPath()),
  };
};
