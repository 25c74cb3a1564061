import type {Device} from '../../services/device';
import {capture} from './capture';
import {hasFault} from './faults';
import {browserFiles} from './files';
import {readFont} from './fonts';
import {onFileOpened, pickFile} from './outside-files';

const download = (name: string, content: BlobPart, type: string) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], {type}));
  link.click();
};

/** Stand-ins for the phone. Whatever would be shared or saved is downloaded. */
export const browserDevice = (storeName: string): Device => {
  const {files, contentOf} = browserFiles(storeName);
  const shareFile = async (path: string, mimeType: string) =>
    download(
      path.slice(path.lastIndexOf('/') + 1),
      await contentOf(path),
      mimeType,
    );
  return {
    files,
    capture,
    pickFile,
    onFileOpened,
    readFont,
    saveFile: async (path, mimeType) => {
      await shareFile(path, mimeType);
      return 'saved';
    },
    languages: () => navigator.languages,
    shareSheet: {
      shareFile,
      shareText: async text => download('plan.txt', text, 'text/plain'),
    },
    photos: {
      save: async path => {
        if (hasFault('refuse-photos')) {
          return 'refused';
        }
        await shareFile(path, 'image/png');
        return 'saved';
      },
    },
  };
};
