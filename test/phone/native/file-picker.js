import {disk, fileAt} from './disk';
import {isIos, nativeError, standIn} from './stand-in';

const urlOf = path => `file://${encodeURI(path)}`;

/** iOS gives up its temporary copy. Android streams from the provider. */
const take = uri => {
  if (!isIos) {
    return Buffer.from(filePicker.choice.content);
  }
  const {path, bytes} = fileAt(uri);
  disk.files.delete(path);
  return bytes;
};

const keep = ({uri, fileName}, destination) => {
  const bytes = take(uri);
  if (!bytes || disk.isFull) {
    return {status: 'error', sourceUri: uri, copyError: 'Could not copy'};
  }
  const root =
    destination === 'cachesDirectory' ? disk.cacheDir : disk.documentsDir;
  const path = `${root}/6f1c0d52/${fileName}`;
  disk.files.set(path, bytes);
  return {status: 'success', sourceUri: uri, localUri: urlOf(path)};
};

const RNDocumentPicker = {
  async pick() {
    if (filePicker.isOpen) {
      throw nativeError('ASYNC_OP_IN_PROGRESS', 'A picker is already open');
    }
    if (!filePicker.choice) {
      throw nativeError('OPERATION_CANCELED', 'user canceled');
    }
    const {name, content, hidesSize} = filePicker.choice;
    const size = hidesSize ? null : Buffer.byteLength(content);
    if (!isIos) {
      const nativeType = 'application/octet-stream';
      return [{uri: 'content://downloads/document/7', name, size, nativeType}];
    }
    const path = `/tmp/Inbox/${name}`;
    disk.files.set(path, Buffer.from(content));
    return [{uri: urlOf(path), name, size, nativeType: 'public.data'}];
  },
  keepLocalCopy: async ({files, destination}) =>
    files.map(file => keep(file, destination)),
};

export const filePicker = standIn(
  () => ({
    /** `{name, content, hidesSize?}`, or null for a user who cancels. */
    choice: null,
    isOpen: false,
  }),
  {RNDocumentPicker},
);
