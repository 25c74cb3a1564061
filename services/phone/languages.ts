import {getLocales} from 'react-native-localize';
import type {Device} from '../device';

export const languages: Device['languages'] = () =>
  getLocales().map(locale => locale.languageTag);
