import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {toUint8Array} from 'js-base64';
import {Platform} from 'react-native';
import type {Device} from '../device';

export const readFont: Device['readFont'] = async family =>
  toUint8Array(
    await (Platform.OS === 'android'
      ? readFileAssets(`fonts/${family}.otf`, 'base64')
      : readFile(`${MainBundlePath}/${family}.otf`, 'base64')),
  );
