import {dive, technical} from '../../dev/library-builder';
import {de} from '../../translation/resources/de';
import {ja} from '../../translation/resources/ja';
import {expect, libraryWith, test} from './app';
import {missingText, pngSize} from './picture';

const WALL = {...dive('Wall', 45, 25, 180), ...technical([21, 35], [50])};

const withSettings = (library, settings) => ({
  ...library,
  settings: {...library.settings, ...settings},
});

test('the shared text says which dive it is, unsaved edits and dangers included', async ({
  app,
}) => {
  await app.openDive([dive('First', 20, 30), WALL]);
  await app.enter({'Max depth': 60});
  await app.sees('Too deep for 21/35');
  await app.tap('Share card');
  const {text} = await app.shared('Share as text');
  for (const line of [
    'Max depth: 60 m',
    'Gases: 21/35 | EAN50 · 21 m',
    '▲ Too deep for 21/35',
    'Me: GF 40/80',
    'Down / up: 18 / 9 m/min',
    'Water: Salt',
    'Elevation: 0 m',
    'after a surface interval of 3 h 0 min',
    'Plans are estimates.',
  ]) {
    expect(text.replaceAll('\u00a0', ' ')).toContain(line);
  }
});

test('with photos refused there is a notice, and sharing still works', async ({
  app,
}) => {
  await app.openDive([WALL]);
  await app.tap('Share card');
  await app.setFaults('refuse-photos');
  await app.tap('Save to photos');
  await app.sees('No permission to save photos');
  expect(pngSize((await app.shared('Share')).bytes).width).toBe(1080);
  await app.setFaults('');
  await app.shared('Save to photos');
  await app.sees('Saved to photos');
});

test.describe('in dark mode at 320 px', () => {
  test.use({colorScheme: 'dark', viewport: {width: 320, height: 568}});
  test('both cards are light and whole, with 35 stops and a long Japanese name', async ({
    app,
    page,
  }) => {
    const deep = {
      ...dive('沈船'.repeat(40), 150, 12),
      ...technical([7, 80], [21, 35], [35, 25], [50], [100]),
      gfLow: 10,
      gfHigh: 100,
      ascentRate: 30,
    };
    await app.start(withSettings(libraryWith([deep]), {language: 'ja'}));
    await app.tap(/^Reef \d/);
    await app.tap(/150 m/);
    await app.tap(ja.share.open);
    const card = page.getByTestId('card');
    await expect(card).toHaveCSS('background-color', 'rgb(255, 255, 255)');
    expect((await app.table()).length - 2).toBeGreaterThanOrEqual(35);
    for (const name of [ja.share.plan, ja.share.slate]) {
      await app.choose(name);
      const {bytes} = await app.shared(ja.share.image);
      expect(pngSize(bytes).width).toBe(1080);
      expect(await missingText(card, bytes)).toEqual({blank: [], cutOff: []});
    }
  });
});

test('a failed export keeps the screen', async ({app}) => {
  await app.openDive([WALL]);
  await app.tap('Export');
  await app.setFaults('fail-writes');
  await app.tap('Export file');
  await app.sees('Export failed');
  await app.setFaults('');
  expect((await app.shared('Export file')).name).toBe('2027-06-12-Wall.uddf');
});

test('an export is the same in German and imperial as in English and metric', async ({
  app,
}) => {
  const library = libraryWith([dive('First', 20.5, 30), WALL]);
  const exported = async (settings, all, action) => {
    await app.start(withSettings(library, settings));
    await app.tap(all);
    const uddf = (await app.shared(action)).text.replace(
      /<generator>.*<\/generator>/s,
      '',
    );
    await app.choose('CSV');
    return [uddf, (await app.shared(action)).text];
  };
  const plain = await exported({}, 'Export all dives', 'Export file');
  expect(plain[0]).toContain('<greatestdepth>20.5</greatestdepth>');
  expect(
    await exported(
      {language: 'de', units: 'imperial'},
      de.trips.exportAll,
      de.export.action,
    ),
  ).toEqual(plain);
});
