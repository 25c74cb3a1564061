import {createInstance} from 'i18next';
import {de} from './resources/de';
import {en} from './resources/en';
import {es} from './resources/es';
import {fr} from './resources/fr';
import {it} from './resources/it';
import {ja} from './resources/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.init({
  resources: {
    en: {translation: en},
    fr: {translation: fr},
    de: {translation: de},
    es: {translation: es},
    it: {translation: it},
    ja: {translation: ja},
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Nothing here is HTML, so names must stay as they were typed.
  interpolation: {escapeValue: false},
});
