import type {Settings} from '../../models/settings';
import {LANGUAGE_NAMES} from '../../translation/languages';
import type {Locale} from '../generic/locale';
import {lastStopName} from '../plan/names';
import {insteadText} from './difference-text';

const valuesOf = (locale: Locale, settings: Settings) => {
  const {t, f} = locale;
  const {language, units, lastStopM, waterType} = settings;
  return [
    [
      t('settings.language'),
      language === 'device' ? t('settings.device') : LANGUAGE_NAMES[language],
    ],
    [t('settings.units'), t(`settings.${units}`)],
    [t('fields.ppO2Bottom'), f.amount('ppO2', settings.ppO2Bottom)],
    [t('fields.ppO2Deco'), f.amount('ppO2', settings.ppO2Deco)],
    [t('settings.lastStop'), lastStopName(locale, f.units, lastStopM)],
    [t('fields.descentRate'), f.rate(settings.descentRate)],
    [t('fields.ascentRate'), f.rate(settings.ascentRate)],
    [t('options.water'), t(`options.${waterType}`)],
  ];
};

/** A line for each setting that a file has otherwise. */
export const settingsLines = (
  locale: Locale,
  sent: Settings,
  here: Settings,
): string[] => {
  const own = valuesOf(locale, here).map(([, value]) => value);
  return valuesOf(locale, sent).flatMap(([label, value], index) =>
    value === own[index] ? [] : insteadText(locale, label, value, own[index]),
  );
};
