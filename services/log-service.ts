import type {PickedFile} from './device';
import {readFit} from './log/fit';
import {isFit} from './log/fit-messages';
import type {LogWork} from './log/logged-dive';
import {FileError} from './log/problems';
import {readUddf} from './log/uddf';

export const MAX_LOG_BYTES = 20_000_000;

const FIT_HEADER_BYTES = 12;

/** A FIT file's bytes, or any other's text. */
type LogContent = Uint8Array | string;

export const loadLog = async (file: PickedFile): Promise<LogContent> => {
  if (file.sizeBytes > MAX_LOG_BYTES) {
    throw new FileError('tooLarge');
  }
  try {
    const head = await file.readBytes(FIT_HEADER_BYTES);
    return await (isFit(head) ? file.readBytes() : file.read());
  } catch {
    throw new FileError('unreadable');
  }
};

/** Throws a `FileError` if nothing can be read. A dive that cannot be has its own cause. */
export function* readLog(content: LogContent): LogWork {
  const log = yield* typeof content === 'string'
    ? readUddf(content)
    : readFit(content);
  if (log.dives.length === 0) {
    throw new FileError('noDives');
  }
  return log;
}
