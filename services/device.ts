import type {View} from 'react-native';

/**
 * The thinnest layer over the phone. `index.js` hands in the real one and
 * `dev/` a browser's, so all that is built on it is the same code everywhere.
 */
export interface Device {
  files: Files;
  shareSheet: ShareSheet;
  photos: Photos;
  capture: Capture;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Lets the user put a copy of a file among the phone's own. */
  saveFile(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
  /**
   * Reports each file that another app opens in this one, starting with any
   * that launched it. Returns the function that stops listening.
   */
  onFileOpened(listener: (file: PickedFile) => void): () => void;
  /** A font that ships with the app, such as `Inter-Regular`. */
  readFont(family: string): Promise<Uint8Array>;
  /** The user's BCP 47 language tags, most wanted first. */
  languages(): readonly string[];
}

/** Promises no more than both platforms keep. */
export interface Files {
  documentsDir: string;
  cacheDir: string;
  /** Creates it if need be, and keeps it out of cloud backups. */
  makeDirectory(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Rejects alike if it is missing and if it cannot be read. */
  read(path: string): Promise<string>;
  /** Not atomic and not synced: a crash can leave part of it, and a power cut none. */
  write(path: string, content: string, encoding?: 'base64'): Promise<void>;
  /** Onto an existing file, iOS rejects and Android overwrites. */
  move(from: string, to: string): Promise<void>;
  /** Rejects if there is no such file. */
  remove(path: string): Promise<void>;
}

/** Both resolve when the user cancels. */
export interface ShareSheet {
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Photos {
  save(path: string): Promise<'saved' | 'refused'>;
}

/** Draws a mounted view as a PNG of this many pixels, and gives it in base64. */
export type Capture = (
  view: View,
  size: {widthPx: number; heightPx: number},
) => Promise<string>;

/** A file from outside the app. Check its size before reading all of it. */
export interface PickedFile {
  /** May say nothing of its type: Android can hand a file over by a number. */
  name: string;
  sizeBytes: number;
  /** As UTF-8 text. */
  read(): Promise<string>;
  /** All of its bytes, or only the first `count`. */
  readBytes(count?: number): Promise<Uint8Array>;
}
