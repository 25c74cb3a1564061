// Hermes has neither, so they go before the translations load.
delete Intl.PluralRules;
delete Intl.Locale;

require('../../../translation/plural-rules');
const {i18n} = require('../../../translation');
const {LANGUAGES} = require('../../../translation/languages');
const {stringsOf} = require('./strings');

const COUNTS = [0, 1, 2, 21];
const SINGULAR_COUNTS = {
  en: [1],
  fr: [0, 1],
  de: [1],
  es: [1],
  it: [1],
  ja: [],
};

test.each([
  ['en', ['0 dives', '1 dive', '2 dives', '10,000 dives']],
  ['fr', ['0 plongée', '1 plongée', '2 plongées', '10\u202f000 plongées']],
  ['de', ['0 Tauchgänge', '1 Tauchgang', '2 Tauchgänge', '10.000 Tauchgänge']],
  [
    'es',
    ['0 inmersiones', '1 inmersión', '2 inmersiones', '10.000 inmersiones'],
  ],
  ['it', ['0 immersioni', '1 immersione', '2 immersioni', '10.000 immersioni']],
  ['ja', ['ダイブ0本', 'ダイブ1本', 'ダイブ2本', 'ダイブ10,000本']],
])('%s counts dives', (lng, expected) => {
  expect(
    [0, 1, 2, 10000].map(count => i18n.t('dive.count', {lng, count})),
  ).toEqual(expected);
});

test.each(LANGUAGES)('%s picks its own form of every counted text', lng => {
  const keys = stringsOf('en')
    .filter(([key]) => key.endsWith('_other'))
    .map(([key]) => key.replace('_other', ''));
  expect(keys).toContain('plan.dangers');

  for (const key of keys) {
    for (const count of COUNTS) {
      const form = SINGULAR_COUNTS[lng].includes(count) ? 'one' : 'other';
      expect(i18n.t(key, {lng, count, returnDetails: true})).toMatchObject({
        usedLng: lng,
        exactUsedKey: `${key}_${form}`,
      });
    }
  }
});
