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
  pickFile: PickFile;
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
  /** An unreadable file rejects, or on iOS may resolve empty. */
  read(path: string): Promise<string>;
  /** Not atomic: a crash can leave part of the content. */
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

export interface PickedFile {
  sizeBytes: number;
  read(): Promise<string>;
}

/** Resolves to null when the user cancels. */
export type PickFile = () => Promise<PickedFile | null>;
