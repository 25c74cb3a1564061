import type {Device} from '../device';
import {capture} from './capture';
import {files} from './files';
import {readFont} from './fonts';
import {languages} from './languages';
import {onFileOpened} from './opened-files';
import {photos} from './photos';
import {pickFile, saveFile} from './picker';
import {shareSheet} from './share-sheet';

export const phone: Device = {
  files,
  shareSheet,
  photos,
  capture,
  pickFile,
  saveFile,
  onFileOpened,
  readFont,
  languages,
};
