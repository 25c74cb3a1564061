import {LANGUAGES} from '../../../translation/languages';
import {stringsOf} from './strings';

const PLACEHOLDER = /{{.*?}}|[{}]/g;
// Single digits are left out, since Japanese writes "one" and "two" with them.
const FIGURE = /\d{2,}/g;

const matchesByKey = (strings, pattern) =>
  Object.fromEntries(
    strings.map(([key, text]) => [key, (text.match(pattern) ?? []).sort()]),
  );

const keysMatching = (language, pattern) =>
  stringsOf(language)
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);

describe.each(LANGUAGES.filter(each => each !== 'en'))('%s', language => {
  const strings = stringsOf(language);
  const source = stringsOf('en').filter(
    ([key]) => language !== 'ja' || !key.endsWith('_one'),
  );

  test('has the keys of English, each with the same placeholders', () => {
    expect(matchesByKey(strings, PLACEHOLDER)).toEqual(
      matchesByKey(source, PLACEHOLDER),
    );
  });

  test('keeps the figures that English states, such as 48 h', () => {
    expect(matchesByKey(strings, FIGURE)).toEqual(matchesByKey(source, FIGURE));
  });

  test('has no empty text, stray space or straight quotation mark', () => {
    expect(keysMatching(language, /^$|^\s|\s$|\s\s|["']/)).toEqual([]);
  });
});

test('French sets its punctuation off with no-break spaces', () => {
  // The colon of a time, as in 1:30, takes none.
  const unspaced = /[^\u00a0]([;?!%»]|:(?!\d))|«[^\u00a0]/;
  expect(keysMatching('fr', unspaced)).toEqual([]);
});
