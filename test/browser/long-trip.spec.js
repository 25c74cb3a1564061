import {dataFiles} from '../../dev/drive/store';
import {dive} from '../../dev/library-builder';
import {chainOf, planAtOnce} from '../../engine';
import {dateFormats} from '../../format/dates';
import {expect, libraryWith, test} from './app';

const DIVES = Array.from({length: 40}, (_, i) => ({
  ...dive(`D${i}`, 15, 30, 180),
  ...(i % 4 === 0 && {day: 1 + i / 4}),
}));

const {clock} = dateFormats('en');

/** Each stored dive's name and times, planned afresh. */
const storedTimes = async app => {
  const [trip] = await app.stored('trips');
  const dives = await app.stored('dives');
  return planAtOnce(chainOf(trip, {trips: [trip], dives})).map(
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

test('after a save, no row shows an older plan', async ({app, page}) => {
  await app.start(libraryWith(DIVES));
  await app.tap(/^Reef/);
  await expect(app.control('button', 'Actions for D4')).toBeAttached();
  await expect(app.row('D4')).not.toBeInViewport();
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

test('a save far down a trip returns to the same place, with no empty row', async ({
  app,
  page,
}) => {
  await app.start(libraryWith(DIVES));
  await app.tap(/^Reef/);
  for (const name of ['D4', 'D8', 'D12', 'D16', 'D20']) {
    await app.row(name).evaluate(row => row.scrollIntoView());
  }
  await expect(app.control('button', 'Actions for D24')).toBeAttached();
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

test('a new or moved dive is shown, however far away it is', async ({app}) => {
  await app.start(libraryWith(DIVES));
  await app.tap(/^Reef/);
  await app.tap('Add dive');
  await app.tap('Save');
  await expect(app.row('Dive 41')).toBeInViewport();
  await app.tap('Actions for Dive 41');
  await app.tap('Move to another day or trip');
  await app.tap(/^Day/);
  await app.choose('14 June 2027');
  await app.tap('Move');
  await expect(app.row('Dive 13')).toBeInViewport();
});

test('the result cache stays small, and is not used for other inputs', async ({
  app,
  page,
}) => {
  await app.start(libraryWith(DIVES));
  const cache = async () => (await dataFiles(page))['results.json'];
  await expect.poll(cache).toBeDefined();
  expect((await cache()).length).toBeLessThan(2000);
  const profile = app.control('button', /^Reef/).locator('path');
  const before = await profile.getAttribute('d');
  await app.tap(/^Reef/);
  await app.openRow('D0');
  await app.enter({'Max depth': 33});
  await app.tap('Save');
  await app.sees('Add dive');
  await app.tap('Back');
  await expect(profile).not.toHaveAttribute('d', before);
});
