import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type {Device} from '../device';
import {nameInUrl, toFileUrl} from './file-url';
import {outsideFile} from './outside-file';

const noneIfCancelled = (error: unknown): [undefined] => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [undefined];
  }
  throw error;
};

export const pickFile: Device['pickFile'] = async () => {
  // Any type: on Android, a file that came by chat or mail is often labelled
  // as plain bytes, and a filter would grey it out.
  const [picked] = await pick().catch(noneIfCancelled);
  return picked
    ? outsideFile(picked.uri, picked.name ?? '', picked.size)
    : null;
};

export const saveFile: Device['saveFile'] = async (path, mimeType) => {
  const url = toFileUrl(path);
  const [saved] = await saveDocuments({
    sourceUris: [url],
    fileName: nameInUrl(url),
    mimeType,
    copy: true,
  }).catch(noneIfCancelled);
  // Android resolves a write that failed.
  if (saved?.error) {
    throw new Error(saved.error);
  }
  return saved ? 'saved' : 'cancelled';
};
