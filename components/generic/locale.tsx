import type {TFunction} from 'i18next';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useMemo,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {createFormat, type Format} from '../../format';
import type {Settings} from '../../models/settings';
import {ThemeContext, themeOf} from '../../stylesheets/theme';
import {i18n} from '../../translation';
import {type Language, resolveLocale} from '../../translation/languages';
import {remembering} from '../../translation/remembering';

/** Strings (`t`) and quantities (`f`) in the user's language and units. */
export interface Locale {
  t: TFunction;
  f: Format;
  language: Language;
  /** Looked up once, since every row of a table names a gas. */
  gasNames: {air: string; oxygen: string};
}

const LocaleContext = createContext<Locale | null>(null);

export const useLocale = (): Locale => {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('Presentation is missing');
  }
  return locale;
};

interface Props {
  settings: Pick<Settings, 'language' | 'units'>;
  deviceTags: readonly string[];
}

/** Provides the language, the units and the theme. */
export const Presentation = ({
  settings,
  deviceTags,
  children,
}: PropsWithChildren<Props>) => {
  const colorScheme = useColorScheme();
  const {language, tag} = resolveLocale(settings.language, deviceTags);
  const {t} = useTranslation(undefined, {i18n, lng: language});
  const locale = useMemo(
    () => ({
      t: remembering(t),
      language,
      gasNames: {air: t('gas.air'), oxygen: t('gas.oxygen')},
      f: createFormat(tag, settings.units, t('units', {returnObjects: true})),
    }),
    [t, language, tag, settings.units],
  );
  const palette = colorScheme === 'dark' ? 'dark' : 'light';
  return (
    <LocaleContext value={locale}>
      <ThemeContext value={themeOf(palette, language)}>{children}</ThemeContext>
    </LocaleContext>
  );
};
