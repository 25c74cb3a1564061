import {dive, technical} from '../../dev/library-builder';
import {sampleLibrary} from '../../dev/sample';
import {expect, libraryWith, test} from './app';

const imperial = library => ({
  ...library,
  settings: {...library.settings, units: 'imperial'},
});

test('imperial shows no metric unit, and saving in it changes no stored value', async ({
  app,
  page,
}) => {
  const library = sampleLibrary();
  const isImperial = async () => {
    await app.settled();
    const text = await page.locator('body').innerText();
    expect(text.match(/\d\s(m|L|m\/min|L\/min)\b|\d\d+\sbar/g)).toBeNull();
  };
  await app.start(library);
  await app.tap('Settings');
  await app.choose('Imperial');
  await app.sees('10 ft');
  await app.tap('Back');
  for (const name of [
    /^Red Sea/,
    /^North plateau 157 ft/,
    /^More options/,
    'What if',
    /^Deco gas, EAN50 · 70 ft/,
  ]) {
    await app.tap(name);
    await isImperial();
  }
  await app.field('Capacity').focus();
  await app.tap('Save');
  for (const field of await page.getByRole('textbox').all()) {
    await field.focus();
  }
  await app.tap('Share card');
  await isImperial();
  await app.tap('Back');
  await app.tap('Save');
  await app.sees('Add dive');
  expect(await app.stored('dives')).toEqual(library.dives);
});

test('100 ft stays 100 ft, and an AL80 stays 11.1 L in either order of entry', async ({
  app,
}) => {
  await app.start(
    imperial(
      libraryWith([{...dive('Wall', 20, 20), ...technical([21], [50], [100])}]),
    ),
  );
  await app.tap(/^Reef/);
  await app.openRow('Wall');
  await app.enter({'Max depth': 100});
  await app.tap(/^Bottom gas/);
  await app.enter({Capacity: 80, 'Working pressure': ''});
  await app.enter({'Working pressure': '3,000'});
  await app.tap('Save');
  await app.tap(/^Deco gas, EAN50/);
  await app.pick('Cylinder', /^HP120/);
  await app.enter({'Working pressure': '3.000', Capacity: 80});
  await app.sees('AL80 · 80 cu ft · 3,000 psi');
  await app.tap('Save');
  await app.tap('Save');
  await app.tap(/^Wall 100 ft/);
  await expect(app.field('Max depth')).toHaveValue('100');
  const [{gases, maxDepthM}] = await app.stored('dives');
  expect(maxDepthM).toBe(30.48);
  expect(gases.map(gas => gas.cylinder.volumeL)).toEqual([11.1, 11.1, 11.1]);
});

test('the last stop and the ppO2 limits re-plan saved dives', async ({app}) => {
  await app.start(
    libraryWith([{...dive('Wall', 45, 25), ...technical([21], [50])}]),
  );
  await app.tap('Settings');
  await app.choose('6 m');
  await app.enter({'Deco ppO₂ limit': 16});
  await app.sees('Enter 1 to 1.6 bar.');
  await app.enter({'Deco ppO₂ limit': '1,4'});
  await app.tap('Back');
  await app.tap('Save');
  await app.tap(/^Reef/);
  await app.openRow('Wall');
  await app.sees('EAN50 · 18 m');
  expect((await app.table()).at(-2)).toMatch(/^6 m/);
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

test('in feet, no stop is labelled deeper than the dive', async ({app}) => {
  await app.start(
    imperial(
      libraryWith([{...dive('Wall', 20, 30), ...technical([21], [34])}]),
    ),
  );
  await app.tap(/^Reef/);
  await app.openRow('Wall');
  for (const [depth, stop] of [
    [119, 118],
    [120, 120],
  ]) {
    await app.enter({'Max depth': depth});
    await app.sees(`EAN34 · ${stop} ft`);
    expect((await app.table())[1]).toContain(`${stop} ft 1 min`);
  }
});
