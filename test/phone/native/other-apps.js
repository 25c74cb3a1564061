import {DeviceEventEmitter} from 'react-native';
import {filePicker, urlForApp} from './file-picker';
import {standIn} from './stand-in';

// The preset replaces React Native's own Linking, which is to be tested too.
jest.unmock('react-native/Libraries/Linking/Linking');

const linking = {
  getInitialURL: async () => otherApps.launchUrl,
  addListener: () => {},
  removeListeners: () => {},
};

const offer = file => {
  filePicker.choice = file;
  return urlForApp(file);
};

/** A file is `{name, content}`. */
export const otherApps = standIn(
  () => ({
    launchUrl: null,
    launchWith: file => (otherApps.launchUrl = offer(file)),
    handIn: file => DeviceEventEmitter.emit('url', {url: offer(file)}),
  }),
  {LinkingManager: linking, IntentAndroid: linking},
);
