import {dive} from '../../dev/library-builder';
import {expect, libraryWith, test} from './app';

test.use({hasTouch: true});

const centreOf = ({x, y, width, height}) => [x + width / 2, y + height / 2];

/** Taps as a finger does, without waiting for anything to be ready. */
const tapTwice = async (page, first, second = first) => {
  // With the clock stopped, a busy machine cannot draw the two taps apart.
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const target of [first, second]) {
    const point = Array.isArray(target)
      ? target
      : centreOf(await target.boundingBox());
    await page.touchscreen.tap(...point);
    await page.clock.runFor(250);
  }
  await page.clock.resume();
  await page.clock.setSystemTime(Date.now());
};

test.beforeEach(({page}) => page.clock.install());

test('a double tap passes no confirmation, a later tap does, and that can be undone', async ({
  app,
  page,
}) => {
  await app.start(libraryWith([dive('Wall', 18, 30)]));
  await app.tap('Actions for Reef');
  await app.settled();
  const confirm = app.control('button', 'Delete');
  await tapTwice(page, app.control('button', 'Delete trip'), confirm);
  await app.sees('Delete “Reef”?');
  expect(await app.stored('dives')).toHaveLength(1);

  await page.touchscreen.tap(...centreOf(await confirm.boundingBox()));
  await app.sees('No trips yet');

  await app.setFaults('fail-writes');
  await app.tap('Undo');
  await app.sees('Could not save');
  await app.setFaults('');
  await app.tap('Undo');
  await app.lacks(/Could not save|Deleted/);
  await app.tap(/^Reef/);
  await expect(app.row('Wall')).toBeVisible();
});

test('a second tap reaches nothing that a sheet, a list or a screen has uncovered', async ({
  app,
  page,
}) => {
  await app.openDive([dive('Wall', 18, 30)]);
  await app.enter({'Max depth': 19});
  const save = centreOf(await app.control('button', 'Save').boundingBox());
  await app.tap(/^Bottom gas/);
  await app.tap('Edit mix and cylinder');
  const cylinder = app.control('button', /^Cylinder,/);
  await cylinder.scrollIntoViewIfNeeded();
  const before = await cylinder.textContent();
  await app.settled();
  await tapTwice(page, cylinder, app.control('radio', /^10 L/));
  await app.choose(/^15 L · 200/);
  await expect(cylinder).toHaveText(before);

  await app.settled();
  await tapTwice(page, app.control('button', 'Cancel'), save);
  await expect(app.field('Max depth')).toHaveValue('19');
  expect(await app.stored('dives')).toMatchObject([{levels: [{depthM: 18}]}]);

  await app.tap('Share card');
  await app.settled();
  await tapTwice(page, app.control('button', 'Back'));
  await expect(app.field('Max depth')).toBeVisible();
  await app.lacks('Save your changes?');

  await app.settled();
  await tapTwice(page, app.control('button', 'Increase Max depth'));
  await expect(app.field('Max depth')).toHaveValue('21');
});
