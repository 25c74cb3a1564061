import {dive, startLibrary, technical} from '../../dev/library-builder';
import {sampleLibrary} from '../../dev/sample';
import {expect, libraryWith, test} from './app';

const wall = {...dive('Wall', 45, 25), ...technical([21], [50])};

test('imperial shows no metric unit, and saving in it changes no stored value', async ({
  app,
  page,
}) => {
  const library = sampleLibrary();
  const isImperial = async () => {
    await app.settled();
    // A metric cylinder keeps its name, and a metric dive says that it is one.
    const text = (await page.locator('body').innerText()).replace(
      /×\s12\sL|Stops every\s3\sm/g,
      '',
    );
    expect(text.match(/\d\s(m|L|m\/min|L\/min)\b|\d\d+\sbar/g)).toBeNull();
  };
  await app.start(library);
  await app.tap('Settings');
  await app.choose('Imperial');
  await app.tap('Back');
  for (const name of [/^Red Sea/, /^North plateau 157 ft/]) {
    await app.tap(name);
    await isImperial();
  }
  expect((await app.table())[1]).toMatch(/^69 ft/);
  for (const field of await page.getByRole('textbox').all()) {
    await field.focus();
  }
  await app.tap('Share card');
  await isImperial();
  await app.tap('Back');
  await app.tap('Save');
  await app.sees('Add dive');
  expect(new Set(await app.stored('dives'))).toEqual(new Set(library.dives));
});

test('imperial starts from round figures, and leaves a typed rate alone', async ({
  app,
  page,
}) => {
  await page.goto('');
  await app.choose('Imperial');
  await app.tap('I understand');
  await app.tap('Settings');
  await expect(app.field('Descent rate')).toHaveValue('60');
  await expect(app.field('Ascent rate')).toHaveValue('30');
  await expect(app.control('radio', '10 ft')).toBeChecked();
  await app.choose('Metric');
  await expect(app.field('Descent rate')).toHaveValue('18');
  await app.enter({'Ascent rate': 10});
  await app.choose('Imperial');
  await expect(app.field('Descent rate')).toHaveValue('60');
  await expect(app.field('Ascent rate')).toHaveValue('33');
  expect((await app.stored('settings')).ascentRate).toBe(10);
});

test('every setting is saved at once, but for a mistyped one', async ({
  app,
  page,
}) => {
  await app.install();
  await app.tap('Settings');
  await app.choose('Fresh');
  await app.control('button', 'Decrease Ascent rate').click({clickCount: 3});
  await app.field('Deco ppO₂ limit').clear();
  await page.keyboard.type('16', {delay: 100});
  await app.sees('Enter 1 to 1.6 bar.');
  await app.sees('that setting stays as it was');
  await app.tap('Back');
  await app.tap('Settings');
  await expect(app.field('Deco ppO₂ limit')).toHaveValue('1.6');

  await app.setFaults('fail-writes');
  await app.choose('6 m');
  await app.sees('Could not save');
  await expect(app.control('radio', '3 m')).toBeChecked();
  await app.setFaults('');
  await app.choose('6 m');
  await app.lacks('Could not save');
  expect(await app.stored('settings')).toMatchObject({
    waterType: 'fresh',
    ascentRate: 6,
    ppO2Deco: 1.6,
    lastStopM: 6,
  });
});

test('a last stop and a ppO2 limit reach only the saved trips that are chosen', async ({
  app,
}) => {
  const {library, addTrip} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12'}, [
    {...wall, options: {ppO2Bottom: 1.2}},
  ]);
  addTrip({name: 'Lake', startDate: '2027-08-12'}, [{...wall, name: 'Cliff'}]);
  await app.start(library);
  await app.tap('Settings');
  await app.choose('6 m');
  await app.enter({'Deco ppO₂ limit': '1,4'});
  await app.tap('Apply to saved trips');
  await app.sees('Cliff');
  expect(await app.stored('dives')).toEqual(library.dives);

  await app.tick('Lake');
  const change = await app.control('group', /^Wall/).getAttribute('aria-label');
  const [before, after] = change.match(/\d+/g).map(Number);
  expect(after).toBeGreaterThan(before);
  await app.tap('Apply');
  await app.tap('Back');
  await app.tap(/^Reef/);
  await app.openRow('Wall');
  await app.runsFor(after);
  expect((await app.table()).at(-2)).toMatch(/^6 m/);
  expect(await app.stored('dives')).toMatchObject([
    {options: {lastStopM: 6, ppO2Deco: 1.4, ppO2Bottom: 1.2}},
    library.dives[1],
  ]);
});

test('saved dives move to stops in feet only when asked', async ({app}) => {
  await app.start(libraryWith([wall]));
  await app.tap('Settings');
  await app.choose('Imperial');
  await app.tap('Move stops to feet');
  await app.tap('Apply');
  await app.lacks('Move stops to feet');
  await app.tap('Back');
  await app.tap(/^Reef/);
  await app.openRow('Wall');
  expect((await app.table())[1]).toMatch(/^70 ft/);
});

test.describe('on a German device', () => {
  test.use({locale: 'de-DE'});
  test('words, numbers and dates are German', async ({app}) => {
    await app.start(libraryWith([dive('Wand', 20.5, 20)], {elevationM: 1800}));
    await app.tap(/^Reef 12\. Juni 2027 .* 1\.800 m/);
    await app.sees('0,815 bar');
    await app.sees('Samstag, 12. Juni');
    await app.sees('20,5 m');
  });
});
