import {disk, fileAt} from './disk';
import {isIos, nativeError, standIn} from './stand-in';

const urlOf = path => `file://${encodeURI(path).replaceAll('#', '%23')}`;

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

const askWhere = () => {
  if (!filePicker.choice) {
    throw nativeError('OPERATION_CANCELED', 'user canceled');
  }
};

/** The URL under which the system hands the app another app's file. */
export const urlForApp = ({name, content}) => {
  if (!isIos) {
    return 'content://downloads/document/7';
  }
  const path = `/tmp/Inbox/${name}`;
  disk.files.set(path, Buffer.from(content));
  return urlOf(path);
};

const RNDocumentPicker = {
  async pick() {
    if (filePicker.isOpen) {
      throw nativeError('ASYNC_OP_IN_PROGRESS', 'A picker is already open');
    }
    askWhere();
    const {name, content, hidesSize} = filePicker.choice;
    const size = hidesSize ? null : Buffer.byteLength(content);
    const nativeType = isIos ? 'public.data' : 'application/octet-stream';
    return [{uri: urlForApp(filePicker.choice), name, size, nativeType}];
  },
  /** Android asks where first, and writes in a second call. */
  async saveDocument({sourceUris, fileName, mimeType}) {
    askWhere();
    filePicker.pending = {url: sourceUris[0], name: fileName, mimeType};
    return {uri: 'content://downloads/document/8'};
  },
  async writeDocuments({sourceUris, uri}) {
    if (isIos) {
      askWhere();
    }
    const source = fileAt(isIos ? sourceUris[0] : filePicker.pending.url);
    const {name} = isIos ? source : filePicker.pending;
    if (disk.isFull) {
      return [{uri, name, error: 'No data was copied to the destination file'}];
    }
    filePicker.saved.push({name, content: String(source.bytes)});
    return [{uri, name, error: null}];
  },
  keepLocalCopy: async ({files, destination}) =>
    files.map(file => keep(file, destination)),
};

export const filePicker = standIn(
  () => ({
    /** `{name, content, hidesSize?}`, or null for a user who cancels. */
    choice: null,
    isOpen: false,
    /** Each `{name, content}` that was saved to the phone's files. */
    saved: [],
  }),
  {RNDocumentPicker},
);
