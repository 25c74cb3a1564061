import {Platform} from 'react-native';
import {isIos, standIn} from './stand-in';

const RNLocalize = {
  getLocales: () =>
    system.languageTags.map(languageTag => {
      const [languageCode, countryCode] = languageTag.split('-');
      return {languageTag, languageCode, countryCode, isRTL: false};
    }),
};

export const system = standIn(
  () => ({languageTags: ['en-US'], version: isIos ? '26.0' : 36}),
  {RNLocalize},
);

// React Native asks the native side once, and tests need to change the answer.
Object.defineProperty(Platform, 'Version', {get: () => system.version});
