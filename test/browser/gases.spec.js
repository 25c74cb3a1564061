import {dive, startLibrary, technical} from '../../dev/library-builder';
import {expect, test} from './app';

const editBottomGas = async app => {
  await app.tap(/^Bottom gas,/);
  await app.tap('Edit mix and cylinder');
};
const hasChip = (app, name) =>
  expect(app.control('button', name)).toBeVisible();

test('“Add gas” leads to nitrox, a kit becomes a profile, and twins do not pass to a deco gas', async ({
  app,
}) => {
  await app.install();
  await app.tap(/^Quick plan/);
  await app.tap('Add gas');
  await app.tap('EAN32');
  await hasChip(app, 'Bottom gas, EAN32 · 12 L');
  await expect(app.control('button', /^Deco gas,/)).toHaveCount(0);

  await app.enter({'Max depth': 30, 'Bottom time': 45});
  await editBottomGas(app);
  await app.tap('Twins, sidemount or stages');
  await app.choose('Twins');
  await app.tap('Save');
  await app.tap('Save to profile');
  await app.tap('Save');
  await app.lacks('Save to profile');
  await app.tap('Add gas');
  await app.tap('O₂ 7 L');
  await hasChip(app, 'Deco gas, O₂ · 6 m · 7 L');
  expect(await app.stored('divers')).toMatchObject([
    {name: 'Me', cylinder: {volumeL: 12, rig: 'twin'}},
  ]);
});

test('the editor keeps what was typed, and edits the dive’s own limit', async ({
  app,
}) => {
  await app.openDive([{...dive('Wall', 50, 30), ...technical([21, 35], [50])}]);
  await editBottomGas(app);
  await app.sees(/END at 50\sm\s*29\sm/);
  const start = app.field('Start pressure');
  await expect(start).toBeInViewport();
  await app.enter({'Start pressure': 220, 'Working pressure': 300});
  await expect(start).toHaveValue('220');
  await app.pick('Cylinder', '2 × 15 L · 200 bar');
  await expect(start).toHaveValue('200');
  await app.enter({'Start pressure': 301});
  await app.sees(/over 50\s% above/);
  await expect(app.control('button', 'Save')).toBeDisabled();
  await app.enter({'Start pressure': 150, 'Own name \\(optional\\)': 'Deep'});
  await app.pick('Mix', '18/45');
  await app.enter({'ppO₂ limit': 1.2});
  await app.tap('Add a stage');
  await app.enter({'Stage 1 Drop pressure': 110});
  await app.tap('Save');
  await hasChip(app, 'Bottom gas, 18/45 · 2 × 15 L + AL80');
  await app.tap('Add gas');
  await app.tap('EAN50 AL80');
  await hasChip(app, 'Deco gas, EAN50 · 21 m · AL80 + AL80');

  await app.tap('Use profile');
  await app.tap('Replace');
  await hasChip(app, 'Bottom gas, EAN32 · 15 L');
  await app.tap('Undo');
  await app.tap('Save');
  await app.sees('Add dive');
  const [{team, options}] = await app.stored('dives');
  expect(options.ppO2Bottom).toBe(1.2);
  expect(team[0].gases[0].cylinders).toMatchObject([
    {startPressureBar: 150},
    {reserveBar: 110},
  ]);
});

test('a new imperial diver has an AL80, whose water volume outlasts its working pressure', async ({
  app,
}) => {
  const {library} = startLibrary();
  const settings = {...library.settings, units: 'imperial'};
  await app.start({...library, settings});
  await app.tap('Divers');
  await app.tap('Add diver');
  await app.enter({Name: ' ｇuide '});
  await app.sees('Another diver has this name.');
  await app.enter({Name: 'Cave'});
  await app.sees(/^AL80 · 77\.\d\scu\sft · 3,000\spsi/);
  await expect(app.field('Reserve')).toHaveValue('500');
  await expect(app.field('Bottom SAC')).toHaveValue('0.7');
  await expect(app.field('Deco SAC')).toHaveValue('0.5');
  await app.pick('Cylinder', /^HP100 · 101/);
  await app.enter({'Working pressure': 3000, Capacity: 77.4});
  await app.sees(/^AL80/);
  await app.field('Working pressure').fill('');
  await app.field('Working pressure').pressSequentially('3300');
  await app.sees('Water volume 11.1 L');

  await app.tap('Add gas');
  await app.tap('EAN32');
  await app.tap('Use EAN32');
  await app.choose('40/85');
  await app.tap('Save');
  await hasChip(app, /^Cave GF 40\/85 .* Gases EAN32 · Air/);
});

test('a first rebreather has real bailout, and leaving it can be undone', async ({
  app,
}) => {
  await app.openDive([dive('Wall', 30, 25)]);
  await app.tap(/^Bottom gas,/);
  await app.tap('Dive a rebreather');
  await app.pick('Diluent', 'Air');
  await app.sees('Air AL80');
  await app.enter({'High setpoint': 1.2});
  await app.tap('Save');
  await app.tap('Add gas');
  await app.tap('EAN50 7 L');
  await app.tap('Bailout: 2');
  await app.tick('The diluent is bailout too');
  await app.tap('Save');
  await app.tap('Loop Air · 0.7 → 1.2');
  await app.tap('Dive open circuit instead');
  await hasChip(app, 'Bottom gas, Air · 15 L');
  await app.tap('Undo');
  await hasChip(app, 'Bailout: 3');
});

test('a cave team turns on matched thirds, after stages in the order chosen', async ({
  app,
}) => {
  const caveFill = async (size, rig) => {
    await editBottomGas(app);
    await app.pick('Cylinder', size);
    await app.tap('Twins, sidemount or stages');
    await app.choose(rig);
    await app.enter({'Start pressure': 3600});
  };
  const {library, addTrip, buddies} = startLibrary();
  library.settings.units = 'imperial';
  addTrip({name: 'Springs', startDate: '2027-06-12'}, [
    {
      ...dive('Cave', 30.48, 30),
      buddies: buddies.slice(0, 1),
      options: {turnRule: 'thirds', sharedSchedule: true},
    },
  ]);
  await app.start(library);
  await app.tap(/^Springs/);
  await app.openRow('Cave');
  await caveFill(/^LP104/, 'Twins');
  await app.tap('Add a stage');
  await app.tap('Add a stage');
  await app.pick('Stage 2 Cylinder', /^AL40/);
  await app.tap('Breathe before “Stage 1”');
  await app.tap('Save');
  await hasChip(app, 'Bottom gas, EAN32 · 2 × LP104 + AL40 + AL80');
  await expect(app.text(/^Done at run time/)).toHaveText([
    / 8\smin/,
    / 22\smin/,
  ]);
  await app.choose('Buddy');
  await caveFill(/^LP85/, 'Sidemount');
  await app.tap('Save');
  await app.sees(/^2,400\sturn$/);
  await app.sees('Me · Buddy: Overfilled cylinder');
  await app.choose('Me');
  await app.sees(/^2,6\d\d\sturn$/);
});
