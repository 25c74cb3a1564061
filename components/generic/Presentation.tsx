import {type PropsWithChildren, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {createFormat} from '../../format';
import type {Settings} from '../../models/settings';
import {ThemeContext, themeOf} from '../../stylesheets/theme';
import {i18n} from '../../translation';
import {resolveLocale} from '../../translation/languages';
import {withTextCache} from '../../translation/text-cache';
import {LocaleContext} from './locale';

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
      t: withTextCache(t),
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
