import {dive, technical} from '../../dev/library-builder';
import {expect, test} from './app';

const PLATEAU = {
  ...dive('Plateau', 48, 25),
  ...technical([21, 35], [50], [100]),
};

/** A finger that moves from one point by so many pixels. */
const swipe = async (page, {x, y}, byX, byY) => {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await touch('touchStart', [{x, y}]);
  for (let step = 1; step <= 8; step++) {
    await touch('touchMove', [
      {x: x + (byX * step) / 8, y: y + (byY * step) / 8},
    ]);
  }
  await touch('touchEnd', []);
};

test('the chart is read by a drag, scrolls by a swipe, and opens the tissues by a tap', async ({
  app,
  page,
}) => {
  await app.openDive([PLATEAU]);
  const chart = app.control('img', /^Dive profile/);
  const readOut = page.getByTestId('read-out');
  await chart.waitFor();
  await app.settled();
  const box = await chart.boundingBox();
  const point = {x: box.x + 60, y: box.y + 40};
  await swipe(page, point, 124, 0);
  await expect(readOut).toHaveText(
    /25\smin · 48\sm.*To surface 28\smin.*21\/35 121\sbar/,
  );
  await app.enter({'GF high': 85});
  await expect(readOut).toHaveCount(0);

  await app.press(chart);
  const bars = app.control('img', /^Inert gas/);
  await expect(bars).toBeInViewport({ratio: 1});
  await expect(bars).toHaveAccessibleName(/at 25\smin.*pressure of 5.81\sbar/);
  await app.tap('A minute earlier');
  await app.tap('Compartments as a table');
  const rows = await app.table('Compartments as a table');
  expect(rows).toHaveLength(16);
  expect(rows[0]).toBe('1 2.45 2.01 8.50 0 %');

  await app.tap('Back');
  await app.settled();
  await swipe(page, point, 0, -80);
  await expect
    .poll(async () => (await chart.boundingBox()).y)
    .toBeLessThan(box.y - 40);
  await expect(readOut).toHaveCount(0);
});

test('variants stand side by side, and one is adopted and taken back', async ({
  app,
}) => {
  await app.openDive([PLATEAU]);
  await app.tap('Compare');
  await app.tap('Add GF 30/70');
  await app.tap('Add a variant');
  await app.enter({'Max depth': 51});
  await app.tap(/^Compare 2 pinned/);
  const table = await app.table('Compare');
  expect(table).toEqual(
    expect.arrayContaining([
      '24 m – 1 29 –',
      '21 m EAN50 1 29 1 30 1 30',
      'Run time 53 57 55',
      'Surfacing GF 76 % 69 % 79 %',
    ]),
  );
  await expect(app.control('button', 'Add a variant')).toBeDisabled();

  await app.tap(/^Use 48\sm · GF\s40\/80/);
  expect(await app.table('Compare')).toEqual(table);
  await app.tap('Undo');
  await app.tap('Back');
  await app.runsFor(55);
  await app.tap(/^Compare/);
  await app.tap(/^Use 48\sm · GF\s30\/70/);
  await app.tap('Back');
  await app.runsFor(57);
});

test('a range table follows its steps, names dangers, and opens a cell', async ({
  app,
}) => {
  await app.openDive([PLATEAU]);
  await app.tap('Range table');
  await app.enter({'Time step': ''});
  await app.sees('Check input');
  await expect(app.control('button', 'PDF')).toBeDisabled();
  await app.enter({'Time step': 10});
  await app.tap(/^51\sm · 35\smin, Run time 81, Stops, Too little to share/);
  expect((await app.table()).at(-1)).toBe('Surface – 81');
  await app.tap(/^Use 51/);
  await app.runsFor(81);
});

test('what-ifs mark new stops, and only the answer so named adds them', async ({
  app,
}) => {
  const {lead} = technical([21]);
  await app.openDive([
    {...dive('Wall', 30, 8), lead: {...lead, gfLow: 30, gfHigh: 70}},
  ]);
  await app.tap(/^What if 3 cases/);
  await expect(app.control('button', /^5\smin longer/)).toContainText(
    'Now needs stops',
  );
  await app.tap('Close');
  await app.tap('Longest bottom time');
  await app.sees(/At 12\smin: Stops are needed/);
  await app.sees(/^Use \d+\smin, with stops/);
  await app.tap(/^Use 11\smin, without stops/);
  await expect(app.field('Bottom time')).toHaveValue('11');
  await app.sees('No decompression required');
});
