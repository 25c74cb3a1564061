import {Platform} from 'react-native';

export const isIos = Platform.OS === 'ios';

/** State that tests set and read, with the native modules that act on it. */
export const standIn = (initialState, nativeModules) => ({
  ...initialState(),
  nativeModules,
  reset() {
    Object.assign(this, initialState());
  },
});

/** A rejection as React Native hands it to JavaScript. */
export const nativeError = (code, message, iosDomain = 'RCTErrorDomain') =>
  Object.assign(new Error(message), {code}, isIos && {domain: iosDomain});
