import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseSync, traverse} from '@babel/core';
import {openSync} from '@cantoo/fontkit';
import {createFormat} from '../../../format';
import {themeOf} from '../../../stylesheets/theme';
import {LANGUAGE_NAMES, LANGUAGES} from '../../../translation/languages';
import {stringsOf} from './strings';

// The theme names the fonts, and needs React Native only for style sheets.
jest.mock('react-native', () => ({}));

const ROOT = join(__dirname, '../../..');

const REGIONS = {
  en: ['US', 'GB', 'AU'],
  fr: ['FR', 'CA', 'CH'],
  de: ['DE', 'AT', 'CH'],
  es: ['ES', 'MX', 'AR'],
  it: ['IT', 'CH'],
  ja: ['JP'],
};

/** `format/` writes the wave dash and the wide dot in Japanese alone. */
const JAPANESE_ONLY = /[〜・]/g;

const literalsIn = filename => {
  const literals = [];
  traverse(parseSync(readFileSync(filename, 'utf8'), {filename}), {
    StringLiteral({node}) {
      literals.push(node.value);
    },
    JSXText({node}) {
      literals.push(node.value);
    },
    TemplateElement({node}) {
      literals.push(node.value.cooked);
    },
  });
  return literals;
};

const writtenInCode = ['components', 'format', 'models']
  .flatMap(folder =>
    readdirSync(join(ROOT, folder), {recursive: true})
      .filter(file => /\.tsx?$/.test(file))
      .flatMap(file => literalsIn(join(ROOT, folder, file))),
  )
  .join('');

/** A week of each month in every date style, and a grouped number. */
const writtenByIntl = tag => {
  const f = createFormat(tag, 'metric', {});
  const styles = [f.date, f.dayAndMonth, f.day, f.shortDay, f.month, f.weekday];
  const days = Array.from(
    {length: 12 * 7},
    (_, index) =>
      Date.UTC(2027, Math.floor(index / 7), 1 + (index % 7)) / 60000,
  );
  return [
    ...days.flatMap(day => styles.map(style => style(day))),
    f.dates(days[0], days[1]),
    f.number(-1234567.89),
  ].join('');
};

describe.each(
  LANGUAGES.flatMap(language =>
    [...new Set(Object.values(themeOf('light', language).fonts))].map(
      family => [language, family],
    ),
  ),
)('%s in %s', (language, family) => {
  const font = openSync(join(ROOT, 'assets/fonts', `${family}.otf`));
  const missingFrom = text =>
    [...new Set(text.replace(/\n/g, ''))].filter(
      character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    );

  test('has every character of the texts', () => {
    const texts = stringsOf(language).map(([, text]) => text);
    expect(missingFrom(texts.join('') + LANGUAGE_NAMES[language])).toEqual([]);
  });

  test('has every symbol that the code writes itself', () => {
    expect(writtenInCode).toContain('·');
    const written =
      language === 'ja'
        ? writtenInCode
        : writtenInCode.replace(JAPANESE_ONLY, '');
    expect(missingFrom(written)).toEqual([]);
  });

  test('has every character of dates and numbers', () => {
    const tags = REGIONS[language].map(region => `${language}-${region}`);
    expect(missingFrom(tags.map(writtenByIntl).join(''))).toEqual([]);
  });
});
