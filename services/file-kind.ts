import type {PickedFile} from './device';

export type FileKind = 'backup' | 'log';

const HEAD_BYTES = 256;
/** FIT's signature at byte 8, or an XML tag after a byte order mark and spaces. */
const LOG_HEAD = /^[\s\S]{8}\.FIT|^[^!-~]*</;
const LOG_NAME = /\.(uddf|fit)$/i;

/** Goes by content too, since a chat app may hand a file over without its name. */
export const kindOfFile = async (file: PickedFile): Promise<FileKind> => {
  if (LOG_NAME.test(file.name)) {
    return 'log';
  }
  const head = await file.readBytes(HEAD_BYTES).catch(() => []);
  return LOG_HEAD.test(String.fromCharCode(...head)) ? 'log' : 'backup';
};
