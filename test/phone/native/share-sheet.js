import {disk, fileAt} from './disk';
import {isIos, nativeError, standIn} from './stand-in';

const contentOf = ({message, type, url, urls}) => {
  const fileUrl = isIos ? urls?.[0] : url;
  if (!fileUrl) {
    return {text: message};
  }
  const file = fileAt(fileUrl);
  if (!isIos && !file.path.startsWith(`${disk.cacheDir}/`)) {
    throw nativeError('EUNSPECIFIED', 'The FileProvider gave no URI');
  }
  return {...file, type};
};

const RNShare = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),

  async open(options) {
    shareSheet.offered.push(contentOf(options));
    if (shareSheet.outcome === 'failed') {
      throw isIos
        ? nativeError('error', 'activityError', 'NSCocoaErrorDomain')
        : nativeError('EUNSPECIFIED', 'not_available');
    }
    return {success: shareSheet.outcome === 'shared', message: ''};
  },
};

export const shareSheet = standIn(
  () => ({
    /** 'shared', 'cancelled' or 'failed'. */
    outcome: 'shared',
    /** Each `{text}` or `{path, name, bytes, type}`. */
    offered: [],
  }),
  {RNShare},
);
