import type {Device, PickFile} from '../../services/device';
import {capture} from './capture';
import {hasFault} from './faults';
import {browserFiles} from './files';

const download = (name: string, content: BlobPart, type: string) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], {type}));
  link.click();
};

const pickFile: PickFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? {sizeBytes: file.size, read: () => file.text()} : null);
    };
    input.click();
  });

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
