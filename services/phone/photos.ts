import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {z} from 'zod';
import type {Photos} from '../device';
import {toFileUrl} from './file-url';

/** From Android 10, an app adds pictures without any permission. */
const SCOPED_STORAGE_API = 29;

/**
 * On iOS the library reads the picture back after saving it, which add-only
 * access forbids. A save that really failed carries the system's domain.
 */
const readBackFailure = z.object({
  code: z.literal('E_UNABLE_TO_SAVE'),
  domain: z.literal('RCTErrorDomain'),
});

const mayAddPhotos = async () => {
  if (Platform.OS !== 'android') {
    const status = await iosRequestAddOnlyGalleryPermission();
    return status === 'granted' || status === 'limited';
  }
  if (Platform.Version >= SCOPED_STORAGE_API) {
    return true;
  }
  // The library reads the picture back here too. One dialog asks for both.
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const answers = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.WRITE_EXTERNAL_STORAGE,
    PERMISSIONS.READ_EXTERNAL_STORAGE,
  ]);
  return Object.values(answers).every(answer => answer === RESULTS.GRANTED);
};

export const photos: Photos = {
  async save(path) {
    if (!(await mayAddPhotos())) {
      return 'refused';
    }
    try {
      // No album: on iOS, finding one takes access to the whole library.
      await CameraRoll.saveAsset(toFileUrl(path), {type: 'photo'});
    } catch (error) {
      if (!readBackFailure.safeParse(error).success) {
        throw error;
      }
    }
    return 'saved';
  },
};
