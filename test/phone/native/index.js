export {disk} from './disk';
export {filePicker} from './file-picker';
export {otherApps} from './other-apps';
export {photoLibrary} from './photo-library';
export {screenshots} from './screenshots';
export {shareSheet} from './share-sheet';
export {system} from './system';
