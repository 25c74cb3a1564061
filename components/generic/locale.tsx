import type {TFunction} from 'i18next';
import {createContext, useContext} from 'react';
import type {Format} from '../../format';
import type {Language} from '../../translation/languages';

/** Strings (`t`) and quantities (`f`) in the user's language and units. */
export interface Locale {
  t: TFunction;
  f: Format;
  language: Language;
  /** Looked up once, since every row of a table names a gas. */
  gasNames: {air: string; oxygen: string};
}

export const LocaleContext = createContext<Locale | null>(null);

export const useLocale = (): Locale => {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('Presentation is missing');
  }
  return locale;
};
