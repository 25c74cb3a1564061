export const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that a reader can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  ja: '日本語',
};

const languageOf = (tag: string) =>
  LANGUAGES.find(language => language === tag.split('-')[0]);

/**
 * The language to speak, and the tag for numbers and dates: the device's own
 * regional form of that language where it lists one.
 */
export const resolveLocale = (
  choice: Language | 'device',
  deviceTags: readonly string[],
): {language: Language; tag: string} => {
  const language =
    choice === 'device'
      ? deviceTags.map(languageOf).find(Boolean) ?? 'en'
      : choice;
  const tag = deviceTags.find(each => languageOf(each) === language);
  return {language, tag: tag ?? language};
};
