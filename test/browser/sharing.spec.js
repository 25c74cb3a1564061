import {extractText} from 'unpdf';
import {dive, onLoop, technical} from '../../dev/library-builder';
import {sampleLibrary} from '../../dev/sample';
import {newLevel} from '../../models/levels';
import {ja} from '../../translation/resources/ja';
import {expect, libraryWith, test} from './app';
import {missingText, pngSize} from './picture';

const WALL = {...dive('Wall', 45, 25, 180), ...technical([21, 35], [50])};
const WHOLE = {blank: [], cutOff: []};

const sharedText = async app =>
  (await app.shared('Share as text')).text.replaceAll('\u00a0', ' ');

const sharedPages = async app => {
  const {bytes} = await app.shared('Share PDF');
  const {text} = await extractText(new Uint8Array(bytes));
  return text.map(page => page.replace(/\s+/g, ' '));
};

const withSettings = (library, settings) => ({
  ...library,
  settings: {...library.settings, ...settings},
});

test('the shared text says which dive it is and what it rests on, unsaved edits and dangers included', async ({
  app,
}) => {
  const levels = [newLevel(45, 15), newLevel(12, 10)];
  await app.openDive([
    dive('First', 20, 30),
    {...WALL, levels, options: {lastStopM: 6, ppO2Bottom: 1.3}},
  ]);
  await app.enter({'(Max depth|Level 1 depth)': 60});
  await app.sees('Too deep for 21/35');
  await app.tap('Share card');
  const text = await sharedText(app);
  for (const line of [
    'Max depth: 60 m',
    '21/35: 2 × 12 L · 232 bar',
    'EAN50 · 21 m: AL80 · 207 bar',
    'Level 2: 12 m · 10 min · EAN50',
    '▲ Too deep for 21/35',
    'GF: 40/80',
    'Last stop: 6 m',
    'ppO₂ limits: 1.3 / 1.6 bar',
    'Elevation: 0 m',
    'after a surface interval of 3 h 0 min',
    'Plans are estimates.',
  ]) {
    expect(text).toContain(line);
  }

  await app.tap('PDF');
  await app.choose('Whole day');
  const [first, wall, fills] = await sharedPages(app);
  expect(first).toContain('20 m 30 min');
  expect(wall).toContain('60 m 15+10 min');
  expect(fills).toMatch(/First .* EAN32 200 bar .* Wall .* 21\/35 232 bar/);
});

test('a team’s card says its kit once, and its slate holds for whoever loses a gas', async ({
  app,
  page,
}) => {
  await app.start(sampleLibrary());
  await app.tap(/^Red Sea/);
  await app.openRow('Deep wreck');
  await app.tap('Share card');
  const {bytes} = await app.shared('Share');
  expect(pngSize(bytes).width).toBe(1080);
  expect(pngSize(bytes).height).toBeLessThanOrEqual(3000);
  expect(await missingText(page.getByTestId('card'), bytes)).toEqual(WHOLE);
  const card = await sharedText(app);
  expect(card.match(/2 × 12 L/g)).toHaveLength(1);
  expect(card).toContain('Buddy: GF 30/70');

  await app.shared('Save to photos');
  await app.sees('Saved to photos');
  await app.choose('Slate');
  await app.lacks('Saved to photos');
  const failures = await app.table('If something fails');
  expect(failures.at(-1)).toMatch(/^Run time ▲ 93 /);
  await app.shared('Save to photos');
  await app.choose('Buddy');
  await app.lacks('Saved to photos');
  expect(await app.table('If something fails')).toEqual(failures);
});

test('a loop’s card and slate carry setpoints and the bailout', async ({
  app,
  page,
}) => {
  await app.openDive([
    {...dive('Hull', 48, 25), ...onLoop([18, 45], [21, 35], [50])},
  ]);
  await app.tap('Share card');
  const card = await sharedText(app);
  expect(card).toContain('Setpoints: 0.7 / 1.3');
  expect(card).toContain('Depth: On the loop | Bailout at 25 min');
  await expect(
    page.getByTestId('card').getByText(/^Minutes at the stop/),
  ).toHaveCount(1);
  const [, bailoutMin] = card.match(/Run time: \d+ \| (\d+)/);
  await app.choose('Slate');
  expect((await app.table('Bailout')).at(-1)).toMatch(
    new RegExp(`^Run time (▲ )?${bailoutMin} `),
  );
});

test('the quick plan is shared and printed, also with photos refused', async ({
  app,
}) => {
  await app.install();
  await app.tap(/^Quick plan/);
  await app.tap('Share card');
  expect(await sharedText(app)).toMatch(/^Quick plan\n[^]*no recent diving/);
  await app.setFaults('refuse-photos');
  await app.tap('Save to photos');
  await app.sees('No permission to save photos');
  expect(pngSize((await app.shared('Share')).bytes).width).toBe(1080);

  await app.tap('PDF');
  await app.setFaults('fail-writes');
  await app.tap('Share PDF');
  await app.sees('Export failed');
  await app.setFaults('');
  expect((await sharedPages(app))[0]).toContain('Quick plan · Range table');
});

test('a line of the fill list brings the blender what the dive before leaves', async ({
  app,
  page,
}) => {
  await app.start(libraryWith([WALL, {...WALL, name: 'Arch', day: 2}]));
  await app.tap(/^Reef/);
  await app.tap('Actions for Reef');
  await app.tap('Fill list');
  await app.pick('Dives', /^Sunday/);
  const text = await sharedText(app);
  const [, leftBar] = text.match(
    /Arch .*\n– 2 × 12 L · 21\/35 · 232 bar · Least fill \d+ bar · (\d+) bar of/,
  );
  expect(text).not.toContain('Wall');
  await app.tap('Share as picture');
  const {bytes} = await app.shared('Share');
  expect(await missingText(page.getByTestId('card'), bytes)).toEqual(WHOLE);
  await app.tap('Close');

  await app.tap(/^21\/35 2/);
  const steps = page.getByTestId('blend');
  await expect(app.field('In the cylinder Pressure')).toHaveValue(leftBar);
  await expect(app.field('In the cylinder He')).toHaveValue('35');
  await app.sees(/^Air alone, to 232.bar, gives 21.% oxygen and 1\d.*helium/);
  await app.enter({'Wanted O₂': 32, 'Wanted He': 0});
  await expect(steps).toHaveText(
    /1. Drain to0 bar2. Oxygen to[\d.]+ bar3. Air to232 bar$/,
  );
  await app.enter({'Wanted O₂': 15});
  await expect(steps).toHaveText(/^\D*brings too much oxygen\D*$/);
  await app.enter({'Wanted O₂': ''});
  await expect(steps).toHaveText(/^Check input\D*$/);
  await app.sees('Enter a number.');
});

test.describe('in dark mode at 320 px', () => {
  test.use({colorScheme: 'dark', viewport: {width: 320, height: 568}});
  test('both cards are light and whole, with 35 stops and a long Japanese name', async ({
    app,
    page,
  }) => {
    const deep = {
      ...dive('沈船'.repeat(40), 150, 12),
      lead: {
        ...technical([7, 80], [21, 35], [35, 25], [50], [100]).lead,
        gfLow: 10,
        gfHigh: 100,
      },
      options: {ascentRate: 30},
    };
    await app.start(withSettings(libraryWith([deep]), {language: 'ja'}));
    await app.tap(/^Reef \d/);
    await app.tap(/150 m/);
    await app.tap(ja.share.open);
    const card = page.getByTestId('card');
    await expect(card).toHaveCSS('background-color', 'rgb(255, 255, 255)');
    expect((await app.table(ja.table.title)).length - 2).toBeGreaterThanOrEqual(
      35,
    );
    for (const name of [ja.share.plan, ja.share.slate]) {
      await app.choose(name);
      const {bytes} = await app.shared(ja.share.image);
      expect(pngSize(bytes).width).toBe(1080);
      expect(await missingText(card, bytes)).toEqual(WHOLE);
    }
  });
});
