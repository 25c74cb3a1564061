import {i18n} from '../../../translation';

const flatten = (group, prefix = '') =>
  Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

/** Every `[dotted key, text]` that is registered for a language. */
export const stringsOf = language =>
  flatten(i18n.getResourceBundle(language, 'translation'));
