import {Platform} from 'react-native';
import {fileAt} from './disk';
import {isIos, nativeError, standIn} from './stand-in';

const STORAGE = [
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_EXTERNAL_STORAGE',
];

const ask = permission => {
  photoLibrary.asked.add(permission);
  return photoLibrary.userAllows ? 'granted' : 'denied';
};

const isGranted = permission =>
  photoLibrary.asked.has(permission) && photoLibrary.userAllows;

const saveOnIos = file => {
  if (ask('addOnly') !== 'granted') {
    throw nativeError('E_PHOTO_LIBRARY_AUTH_DENIED', 'Access was denied');
  }
  if (!file.bytes) {
    throw nativeError('E_UNABLE_TO_SAVE', 'Error 3302', 'PHPhotosErrorDomain');
  }
  photoLibrary.saved.push(file);
  if (!photoLibrary.hasFullIosAccess) {
    throw nativeError('E_UNABLE_TO_SAVE', 'Unknown error from a native module');
  }
};

const saveOnAndroid = file => {
  if (Platform.Version < 29 && !STORAGE.every(isGranted)) {
    throw nativeError('EUNSPECIFIED', 'Permission denied');
  }
  if (!file.bytes) {
    throw nativeError('EUNSPECIFIED', 'open failed: ENOENT');
  }
  photoLibrary.saved.push(file);
};

const emitter = {addListener() {}, removeListeners() {}};

const RNCCameraRoll = {
  ...emitter,
  async saveToCameraRoll(url) {
    (isIos ? saveOnIos : saveOnAndroid)(fileAt(url));
    return {node: {image: {uri: url}}};
  },
};

const RNCCameraRollPermission = {
  ...emitter,
  requestAddOnlyPermission: async () => ask('addOnly'),
};

const PermissionsAndroid = {
  requestMultiplePermissions: async permissions =>
    Object.fromEntries(permissions.map(each => [each, ask(each)])),
};

export const photoLibrary = standIn(
  () => ({
    userAllows: true,
    hasFullIosAccess: false,
    /** The permissions that the user was asked for. */
    asked: new Set(),
    /** Each `{path, name, bytes}`. */
    saved: [],
  }),
  {
    RNCCameraRoll,
    ...(isIos ? {RNCCameraRollPermission} : {PermissionsAndroid}),
  },
);
