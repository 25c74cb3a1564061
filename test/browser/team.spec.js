import {dive, technical} from '../../dev/library-builder';
import {expect, test} from './app';

const part = (app, diver, name) =>
  app.press(app.control('radiogroup', diver).getByRole('radio', {name}));

test('one schedule waits for the most cautious, and is not called suitable with a danger', async ({
  app,
  page,
}) => {
  await app.openDive([dive('Wall', 30, 22)]);
  await app.runsFor(26);
  await app.tap('Team');
  await part(app, 'Buddy', 'Joins');
  await app.sees('Sets the stops Buddy');
  await app.tap('Use one schedule');
  await app.sees('suits everyone');
  await app.lacks('No decompression required');
  const table = await app.table();
  await app.choose('Buddy');
  await expect(app.field('GF high')).toHaveValue('70');
  expect(await app.table()).toEqual(table);

  await app.tap('Bottom gas, EAN32');
  await app.pick('Cylinder', /^7 L/);
  await app.tap('Save');
  await app.choose('Me');
  await app.sees('One schedule does not suit everyone');
  await app.lacks('suits everyone');
  await app.tap('Share card');
  await expect(page.getByTestId('card')).toContainText(
    /Buddy: Not enough gas.*Me · GF 40\/80.*Buddy · GF 30\/70/s,
  );
});

test('an unlisted diver carries the earlier dive unless marked as sitting out', async ({
  app,
}) => {
  await app.openDive([
    {...dive('First', 30, 40), ...technical([21])},
    dive('Second', 24, 25, 30),
  ]);
  await app.pick('Diver', 'Buddy');
  await app.sees('Buddy: not listed on 1 earlier dive');
  await app.sees('from earlier dives');
  await app.tap('Previous dive');
  await app.tap('Save');
  await app.sees('Dive 1 of 2');
  await app.tap('Team');
  await part(app, 'Buddy', 'Sits out');
  await app.tap('Next dive');
  await app.tap('Save');
  await app.sees('Buddy: sat out 1 earlier dive.');
  await app.sees('No decompression required');
});

test('a buddy’s stops are never hidden behind the lead’s no-stop dive', async ({
  app,
}) => {
  await app.openDive([dive('Wall', 30, 22)]);
  await app.tap('Team');
  await part(app, 'Buddy', 'Joins');
  await app.tap('Share card');
  await app.sees('Me: No decompression required');
  await app.sees(/Buddy: Run time \d+\smin · Stops \d+\smin/);
  await app.tap('Back');
  await app.tap('Save');
  await expect(app.row('Wall')).toContainText(/Buddy: Stops \d+\smin/);
});

test('a buddy’s warnings do not push the roster away', async ({app, page}) => {
  await app.openDive([{...dive('Wall', 45, 20), ...technical([21, 35], [50])}]);
  await app.tap('Team');
  await part(app, 'Buddy', 'Joins');
  const gapPx = async () =>
    (await app.control('radiogroup', 'Guide').boundingBox()).y -
    (await page.getByRole('heading', {level: 1}).boundingBox()).y;
  await app.settled();
  const before = await gapPx();
  await part(app, 'Guide', 'Joins');
  await app.sees(/Guide.*: Not enough gas/);
  await app.settled();
  expect(await gapPx()).toBe(before);
});

test('the fields stay with the chosen diver as others join and leave', async ({
  app,
}) => {
  await app.openDive([{...dive('Wall', 45, 20), ...technical([21, 35], [50])}]);
  await app.tap('Team');
  await part(app, 'Buddy', 'Joins');
  await part(app, 'Guide', 'Joins');
  await app.choose('Guide');
  await app.tap('Same gases as “Me”');
  await part(app, 'Buddy', 'Sits out');
  await expect(app.field('GF high')).toHaveValue('85');
  await app.sees('EAN50 · 21 m');
  await part(app, 'Guide', 'Sits out');
  await part(app, 'Buddy', 'Joins');
  await expect(app.field('GF high')).toHaveValue('80');
});

test('another diver can be shown unless that would hide a wrong field', async ({
  app,
}) => {
  await app.openDive([dive('Wall', 30, 22)]);
  await app.tap('Team');
  await part(app, 'Buddy', 'Joins');
  await app.enter({'Bottom time': ''});
  await app.choose('Buddy');
  await expect(app.field('GF high')).toHaveValue('70');
  await app.sees('Enter a number.');
  await app.enter({'Bottom time': 22, 'GF low': 75});
  await expect(app.control('radio', 'Me')).toBeDisabled();
});
