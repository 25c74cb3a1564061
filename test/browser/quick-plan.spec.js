import {dive} from '../../dev/library-builder';
import {expect, libraryWith, test} from './app';

/** Counts clicks, and has each field tapped before it is typed in. */
const countingTaps = async (app, page) => {
  const taps = await page.evaluateHandle(() => {
    const counter = {count: 0};
    addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });
  return {
    type: async (label, value) => {
      await app.press(app.field(label));
      await app.enter({[label]: value});
    },
    count: () => taps.evaluate(counter => counter.count),
  };
};

const limitMin = async app =>
  Number((await app.status.innerText()).match(/^(\d+)\smin no-stop/)[1]);

test('“how long at 24 m on EAN32?” takes four taps, is remembered, and makes no profile', async ({
  app,
  page,
}) => {
  await app.install();
  const taps = await countingTaps(app, page);
  await app.tap(/^Quick plan/);
  await app.sees('Sea level · assumes no recent diving');
  await taps.type('Max depth', 24);
  await app.tap(/^Bottom gas,/);
  await app.choose('EAN32');
  await expect(app.status).toContainText('29 min no-stop limit');
  expect(await taps.count()).toBe(4);
  expect(await app.table('No-stop table')).toEqual([
    '18 m 33 60 77',
    '21 m 23 40 52',
    '24 m 17 29 36',
    '27 m 13 22 27',
    '30 m 11 18 –',
  ]);

  await app.tap('Share card');
  await expect(page.getByTestId('card')).toContainText(/Quick plan.*24\sm/);
  await app.tap('Back');
  await app.tap('Back');
  await app.sees('24 m · 25 min · EAN32');
  await page.reload();
  await app.sees('24 m · 25 min · EAN32');
  await app.sees('No trips yet');
  await app.tap('Divers');
  await app.sees('No divers yet');
});

test('a trimix dive takes seven taps, and the next dive makes it a trip', async ({
  app,
  page,
}) => {
  await app.install();
  const taps = await countingTaps(app, page);
  await app.tap(/^Quick plan/);
  await taps.type('Max depth', 45);
  await taps.type('Bottom time', 25);
  await app.tap(/^Bottom gas,/);
  await app.choose('21/35');
  await app.tap('Add gas');
  await app.tap(/^EAN50/);
  expect((await app.table()).join()).toMatch(
    /^45 m – 25 21\/35.*21 m \d min \d+ EAN50/,
  );
  expect(await taps.count()).toBe(7);

  const atSea = await app.table();
  await app.tap(/^Quick plan Sea level/);
  await app.enter({Elevation: 2000});
  await app.tap('Save');
  await app.sees('Elevation 2,000 m');
  const table = await app.table();
  expect(table).not.toEqual(atSea);

  await app.tap('Plan the next dive');
  await app.sees('so it needs a profile');
  await app.tap('Save');
  await app.tap('Create trip');
  await app.sees('Dive 2 of 2');
  await app.tap('Save');
  await app.openRow('Dive 1');
  expect(await app.table()).toEqual(table);
});

test('it counts the dives that have ended, unless told not to, and joins a trip', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(new Date('2027-06-12T10:30'));
  await app.start(
    libraryWith([dive('Done', 28, 25), dive('Later', 28, 25, 240)]),
  );
  await app.tap(/^Quick plan/);
  await app.sees(/^Counts 1 earlier dive, ended Sat 09:\d\d/);
  const counted = await limitMin(app);
  await app.tap('Leave out');
  await app.sees('Leaves out 1 earlier dive');
  expect(await limitMin(app)).toBe(74);
  expect(counted).toBeLessThan(74);
  await app.tap('Back');
  await app.tap(/^Quick plan/);
  await app.sees('Counts 1 earlier dive');

  await app.tap('To trip');
  await app.pick('Trip', 'Reef');
  await app.tap('Add dive');
  await expect(app.row('Dive 3')).toContainText('18 m');
});

test('a cell of the no-stop table opens the plan that has that limit', async ({
  app,
}) => {
  await app.start(
    libraryWith([dive('Deep', 30, 20), dive('Shallow', 10, 30, 300)]),
  );
  const openCell = async () => {
    const cell = app.control('button', /^21\sm, EAN36/);
    await app.settled();
    const minutes = Number(await cell.innerText());
    await app.press(cell);
    await expect(app.field('Bottom time')).toHaveValue(String(minutes));
    expect(await limitMin(app)).toBe(minutes);
    await app.tap(/^Increase Bottom time/);
    await expect(app.status).toContainText('with stops');
    await app.sees(`No-stop limit ${minutes} min`);
    return minutes;
  };
  await app.tap('No-stop table');
  expect(await app.table('No-stop table')).toContainEqual(
    expect.stringMatching(/^33 m \d+ \d+ –$/),
  );
  const clean = await openCell();
  await app.tap('Back');

  await app.pick('Tissues', 'Reef');
  await app.pick('After dive', /Deep/);
  await app.enter({'Surface interval': '0:45'});
  expect(await openCell()).toBeLessThan(clean);
  await app.sees('Dive 2 of 3');
});
