import {Linking} from 'react-native';
import type {Device} from '../device';
import {nameInUrl} from './file-url';
import {outsideFile} from './outside-file';

/** The file types are registered in AndroidManifest.xml and Info.plist. */
export const onFileOpened: Device['onFileOpened'] = listener => {
  const open = async (url?: string | null) => {
    if (url) {
      listener(await outsideFile(url, nameInUrl(url), null));
    }
  };
  Linking.getInitialURL().then(open);
  const subscription = Linking.addEventListener('url', ({url}) => open(url));
  return () => subscription.remove();
};
