import AxeBuilder from '@axe-core/playwright';
import {tour, TOUR_PARTS} from '../../dev/drive/tour';
import {dive, technical} from '../../dev/library-builder';
import {de} from '../../translation/resources/de';
import {en} from '../../translation/resources/en';
import {es} from '../../translation/resources/es';
import {fr} from '../../translation/resources/fr';
import {it as italian} from '../../translation/resources/it';
import {ja} from '../../translation/resources/ja';
import {expect, libraryWith, test} from './app';
import {missingText} from './picture';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Controls too small for a thumb, and text that runs off the screen. */
const misfits = () => {
  const boxes = selector =>
    [...document.querySelectorAll(selector)]
      .map(each => ({
        name: each.ariaLabel ?? each.textContent,
        box: each.getBoundingClientRect(),
      }))
      .filter(({box}) => box.width > 0);
  return [
    ...boxes('button, input, [role=radio], [role=checkbox]').filter(
      ({box}) => Math.min(box.width, box.height) < 43.5,
    ),
    ...boxes('[dir=auto]').filter(
      ({box}) => box.left < 0 || box.right > innerWidth,
    ),
  ].map(({name}) => name);
};

/** Labels and entries that end in an ellipsis, or are wider than their box. */
const clippedTexts = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter(
      each =>
        each.scrollWidth > each.clientWidth + 1 ||
        (getComputedStyle(each).webkitLineClamp !== 'none' &&
          each.scrollHeight > each.clientHeight + 2),
    )
    .map(each => each.value || each.textContent);

/** Words, and numbers with their unit, that run over two lines but for a soft hyphen. */
const splitWords = () => {
  const split = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    for (const word of text.data.matchAll(
      /\d+(\s(%|(m|min|h|bar|L|ft|psi)\b))?|(?<![\xad\p{L}])\p{sc=Latin}+/gu,
    )) {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const lines = new Set(Array.from(range.getClientRects(), ({y}) => y));
      if (lines.size > 1) {
        split.push(`${word[0]} in ${text.data}`);
      }
    }
  }
  return split;
};

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({colorScheme});
    for (const part of TOUR_PARTS) {
      test(`${part}: every screen passes the accessibility check`, async ({
        page,
      }) => {
        test.slow();
        await tour(part, page, en, async name => {
          // What lies under a sheet is out of reach, and has had its own check.
          const top = (await page.getByRole('dialog').count())
            ? '[role=dialog]'
            : 'html';
          const {violations} = await new AxeBuilder({page})
            .include(top)
            .setLegacyMode()
            .withTags(WCAG)
            .analyze();
          expect
            .soft(
              violations.flatMap(({id, nodes}) =>
                nodes.map(({html}) => `${id}: ${html.slice(0, 160)}`),
              ),
              name,
            )
            .toEqual([]);
        });
      });
    }
  });
}

for (const [locale, words] of Object.entries({
  'en-GB': en,
  de,
  fr,
  es,
  it: italian,
  ja,
})) {
  test.describe(locale, () => {
    test.use({locale, viewport: {width: 320, height: 568}});
    for (const part of TOUR_PARTS) {
      test(`${part}: every screen fits 320 px, with targets of 44`, async ({
        page,
      }) => {
        test.slow();
        await tour(part, page, words, async name => {
          expect.soft(await page.evaluate(misfits), name).toEqual([]);
          expect.soft(await page.evaluate(clippedTexts), name).toEqual([]);
          expect.soft(await page.evaluate(splitWords), name).toEqual([]);
        });
      });
    }
  });
}

test('figures of three digits stay whole at 320 px, on the slate too', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  const library = libraryWith([{...dive('Wall', 32, 108), ...technical([21])}]);
  await app.start({
    ...library,
    settings: {...library.settings, units: 'imperial'},
  });
  await app.tap(/^Reef/);
  await app.openRow('Wall');
  await app.sees('Surface');
  expect((await app.table()).at(-2)).toMatch(/^10 ft \d{3} min \d{3}/);
  await app.tap('Share card');
  for (const card of ['Plan', 'Slate']) {
    await app.choose(card);
    await app.settled();
    expect(await page.evaluate(splitWords)).toEqual([]);
  }
});

test.describe('in a desktop window', () => {
  test.use({viewport: {width: 1400, height: 900}});
  test('the app has a phone’s width, and pickers and the card are whole', async ({
    app,
    page,
  }) => {
    await app.openDive([dive('Wall', 30, 20)]);
    expect((await page.getByRole('main').boundingBox()).width).toBe(430);
    await app.tap('Diver, Me');
    await expect(app.control('radio', 'Guide')).toBeInViewport({ratio: 0.99});
    await app.choose('Guide');
    await app.tap('Share card');
    const {bytes} = await app.shared('Share');
    expect(await missingText(page.getByTestId('card'), bytes)).toEqual({
      blank: [],
      cutOff: [],
    });
  });
});
