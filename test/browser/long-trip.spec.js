import {dataFiles} from '../../dev/drive/store';
import {dive} from '../../dev/library-builder';
import {chainOf, planAtOnce} from '../../engine/trip/chain';
import {dateFormats} from '../../format/dates';
import {byId} from '../../models/library';
import {expect, libraryWith, test} from './app';

const DIVES = Array.from({length: 40}, (_, i) => dive(`D${i}`, 15, 30, 600));

const {clock} = dateFormats('en');

/** Each stored dive's name and times, planned afresh. */
const storedTimes = async app => {
  const [trip] = await app.stored('trips');
  const dives = byId(await app.stored('dives'));
  return planAtOnce(chainOf(trip, dives, await app.stored('settings'))).map(
    tripDive =>
      `${tripDive.dive.name} ${clock(tripDive.startMin)} – ${clock(
        tripDive.endMin,
      )}`,
  );
};

/** Collects the name and times of every row that is drawn from now on, in view or not. */
const watchRows = page =>
  page.evaluateHandle(() => {
    const all = new Set();
    new MutationObserver(() => {
      const {textContent} = Array.from(document.querySelectorAll('main')).at(
        -1,
      );
      textContent.replace(/(D\d+)15\sm(.{5} – .{5})/g, (_, name, times) =>
        all.add(`${name} ${times}`),
      );
    }).observe(document, {subtree: true, childList: true, characterData: true});
    return all;
  });

test('after a save, every row is drawn in its turn and none with an older plan', async ({
  app,
  page,
}) => {
  await app.start(libraryWith(DIVES));
  await app.tap(/^Reef/);
  await expect(app.control('button', 'Actions for D7')).toBeAttached();
  await expect(app.row('D7')).not.toBeInViewport();
  await app.openRow('D0');
  await app.enter({'Bottom time': 47});
  const drawn = await watchRows(page);
  await app.tap('Save');
  await app.sees('Add dive');

  await page.mouse.move(200, 400);
  while (!(await app.row('D39').count())) {
    await page.mouse.wheel(0, 400);
    await page.waitForTimeout(100);
    await app.settled();
  }
  expect((await drawn.evaluate(all => Array.from(all))).sort()).toEqual(
    (await storedTimes(app)).sort(),
  );
});

test('a row that is still being drawn offers no button without a name', async ({
  app,
  page,
}) => {
  await app.start(libraryWith(DIVES));
  await app.sees('Reef');
  const names = await page.evaluateHandle(() => {
    const all = new Set();
    new MutationObserver(() => {
      for (const button of document.querySelectorAll('button')) {
        if (button.checkVisibility()) {
          all.add(button.ariaLabel ?? button.textContent);
        }
      }
    }).observe(document, {subtree: true, childList: true});
    return all;
  });
  await app.tap(/^Reef/);
  await expect(app.control('button', 'Actions for D7')).toBeAttached();
  const seen = await names.evaluate(all => Array.from(all));
  expect(seen).toContain('Actions for D7');
  // A row's picture holds its number, which is no name.
  expect(seen.filter(name => /^\d*$/.test(name))).toEqual([]);
});

test('a save far down a trip returns to the same place, with no empty row', async ({
  app,
  page,
}) => {
  await app.start(libraryWith(DIVES));
  await app.tap(/^Reef/);
  for (const name of ['D5', 'D10', 'D15', 'D20']) {
    await app.row(name).evaluate(row => row.scrollIntoView());
  }
  await expect(app.control('button', 'Actions for D27')).toBeAttached();
  await app.settled();
  const before = await app.row('D20').boundingBox();
  await app.openRow('D20');
  await app.enter({'Bottom time': 31});
  const firstText = await page.evaluateHandle(() => {
    const [, trip, planner] = document.querySelectorAll('main');
    const first = {};
    new MutationObserver(() => {
      first.text ??= planner.isConnected ? undefined : trip.textContent;
    }).observe(document, {subtree: true, childList: true});
    return first;
  });
  await app.tap('Save');
  await app.sees('Add dive');
  expect(await firstText.evaluate(({text}) => text)).toMatch(/D20.*D21.*D22/);
  await app.settled();
  expect(await app.row('D20').boundingBox()).toEqual(before);
});

test('the result cache stays small, and is not used for other inputs', async ({
  app,
  page,
}) => {
  const library = libraryWith(DIVES);
  await app.start(library);
  await app.sees('12 Jun – 29 Jun 2027');
  const cache = async () => (await dataFiles(page))['results.json'];
  await expect.poll(cache).toBeDefined();
  expect((await cache()).length).toBeLessThan(2000);

  library.dives[39].surfaceIntervalMin += 24 * 60;
  await app.start(library);
  await app.sees('12 Jun – 30 Jun 2027');
});
