import Share, {type ShareOptions} from 'react-native-share';
import type {ShareSheet} from '../device';
import {toFileUrl} from './file-url';

const open = async (content: ShareOptions) => {
  // With no title, Android's chooser is given "Share" in every language.
  await Share.open({...content, title: '', failOnCancel: false});
};

export const shareSheet: ShareSheet = {
  // On Android the file must be under `files.cacheDir`, the only private
  // directory that the library's FileProvider serves.
  shareFile: (path, mimeType) => open({url: toFileUrl(path), type: mimeType}),
  shareText: message => open({message}),
};
