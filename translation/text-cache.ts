import type {TFunction} from 'i18next';

const MAX_TEXTS = 1000;

type Lookup = (key: string, options?: object) => unknown;

/**
 * Each edit asks for the same texts again. Without a JIT, i18next takes about
 * 0.1 ms to find one: three texts cost as much as planning a plain dive.
 */
export const withTextCache = (t: TFunction): TFunction => {
  const texts = new Map<string, unknown>();
  const lookUp: Lookup = (key, options) => {
    const id = options ? key + JSON.stringify(options) : key;
    if (!texts.has(id)) {
      if (texts.size === MAX_TEXTS) {
        texts.clear();
      }
      texts.set(id, (t as Lookup)(key, options));
    }
    return texts.get(id);
  };
  return lookUp as TFunction;
};
