import type {Device} from '../device';
import {capture} from './capture';
import {files} from './files';
import {languages} from './languages';
import {photos} from './photos';
import {pickFile} from './pick-file';
import {shareSheet} from './share-sheet';

export const phone: Device = {
  files,
  shareSheet,
  photos,
  capture,
  pickFile,
  languages,
};
