import {ja} from '../../translation/resources/ja';
import {expect, test} from './app';
import {missingText, pngSize} from './picture';

const stopsMin = async row =>
  Number((await row.innerText()).match(/Stops (\d+)\smin/)[1]);

test('Empty start', async ({app}) => {
  await app.install();
  await app.sees('No trips yet');
  await app.tap('Divers');
  await app.sees('No divers yet');
  await app.sees('Create “Me”');
});

test('Single air dive', async ({app, page}) => {
  const table = [
    '40 m – 20 Air',
    '18 m 1 min 24 Air',
    '15 m 1 min 25 Air',
    '12 m 1 min 27 Air',
    '9 m 4 min 31 Air',
    '6 m 6 min 37 Air',
    '3 m 16 min 54 Air',
    'Surface – 54',
  ];
  await app.firstDive(40, 20);
  await app.runsFor(54);
  expect(await app.table()).toEqual(table);

  await app.tap('Save');
  await app.sees('Run 54 min');
  await page.reload();
  await app.tap(/^Reef/);
  await app.openRow('Dive 1');
  await expect.poll(app.table).toEqual(table);
});

test('Live update', async ({app}) => {
  await app.firstDive(40, 20);
  await app.runsFor(54);
  await app.enter({'GF high': 85});
  await app.runsFor(42);
  expect(await app.table()).toContain('3 m 9 min 42 Air');
});

test('Repetitive penalty', async ({app}) => {
  await app.firstDive(30, 30);
  await app.tap('Save');
  await app.tap('Add dive');
  await app.enter({
    'Surface interval': '1:00',
    'Max depth': 30,
    'Bottom time': 30,
  });
  await app.tap('Save');
  expect(await stopsMin(app.row('Dive 1'))).toBe(28);
  expect(await stopsMin(app.row('Dive 2'))).toBe(48);
  await app.sees('+20 min from earlier dives');
});

test('Altitude', async ({app}) => {
  await app.firstDive(40, 20);
  await app.tap('Save');
  expect(await stopsMin(app.row('Dive 1'))).toBe(29);
  await app.tap('Edit trip');
  await app.enter({Elevation: '2,000'});
  await app.tap('Save');
  await app.sees('acclimatised to this elevation');
  await app.sees('0.795 bar');
  expect(await stopsMin(app.row('Dive 1'))).toBe(40);
});

test('Gas switch', async ({app}) => {
  await app.firstDive(45, 15);
  await app.tap('Add gas');
  await app.tap(/^EAN50/);
  await app.runsFor(32);
  expect((await app.table()).slice(0, 2)).toEqual([
    '45 m – 15 Air',
    '21 m 1 min 19 EAN50',
  ]);
});

test('Invalid mix', async ({app}) => {
  await app.firstDive(30, 20);
  await app.tap(/^Bottom gas,/);
  await app.tap('Edit mix and cylinder');
  await app.enter({'O₂': 60, He: 50});
  await expect(app.text('O₂ and He add up to more than 100 %.')).toHaveCount(2);
  await expect(app.field('O₂')).toHaveAttribute('aria-invalid', 'true');
  await expect(app.field('He')).toHaveAttribute('aria-invalid', 'true');
  await expect(app.control('button', 'Save')).toBeDisabled();
});

test('Profile fill', async ({app}) => {
  await app.install();
  await app.tap('Divers');
  await app.tap('Create “Me”');
  await app.tap('Save');
  await app.tap('Add diver');
  await app.enter({Name: 'Buddy', 'GF low': 45, 'GF high': 85});
  await app.pick('Cylinder', '15 L · 200 bar');
  await app.tap('Add gas');
  await app.tap('EAN32');
  await app.tap('Use EAN32');
  await app.tap('Add gas');
  await app.tap(/^EAN50/);
  await app.tap('Save');
  await app.sees('GF 45/85');
  await app.sees('Cylinder 15 L · 200 bar');
  await app.tap('Back');
  await app.createTrip();
  await app.tap('Add dive');
  await app.sees('Air 12 L');

  await app.pick('Diver', 'Buddy');
  await expect(app.field('GF low')).toHaveValue('45');
  await expect(app.field('GF high')).toHaveValue('85');
  await expect(app.control('button', /^Bottom gas, EAN32/)).toBeVisible();
  await expect(app.control('button', /^Deco gas, EAN50/)).toBeVisible();
  await app.sees('EAN32 15 L');
  await app.lacks('12 L');
});

test('Gas warning', async ({app}) => {
  await app.firstDive(50, 25);
  await app.tap(/^Options/);
  await app.enter({'Bottom SAC': 25});
  await app.tap('Done');
  await app.tap(/^Bottom gas, Air/);
  await app.tap('Edit mix and cylinder');
  await app.pick('Cylinder', '10 L · 200 bar');
  await app.tap('Save');
  await app.sees('Not enough gas: Air');
  await app.sees(/Needs [\d,]+\sL, and 1,500\sL is available/);
});

test('Export', async ({app}) => {
  await app.firstDive(40, 20);
  await app.tap('Save');
  await app.tap('Add dive');
  await app.enter({'Max depth': 9, 'Bottom time': 30});
  await app.tap('Save');
  await app.sees('Add dive');
  await app.tap('Export');
  await app.choose('CSV');
  const {name, text} = await app.shared('Export file');
  const rows = text
    .trim()
    .split('\r\n')
    .map(line => line.split(',').slice(4, 8).join());
  expect(name).toMatch(/^\d{4}-\d\d-\d\d-Reef\.csv$/);
  expect(rows).toEqual([
    'Max depth (m),Bottom time (min),Run time (min),Gases',
    '40,20,54,"Air"',
    '9,30,31,"Air"',
  ]);
});

test('Share card', async ({app, page}) => {
  await app.firstDive(40, 20);
  await app.runsFor(54);
  await app.tap('Share card');
  const card = page.getByTestId('card');
  await expect(card).toContainText(
    /Max depth40\sm.*Run time54\smin.*Air.*18\sm1\smin24Air.*3\sm16\smin54Air/,
  );
  const {name, bytes} = await app.shared('Share');
  expect(name).toMatch(/\.png$/);
  expect(pngSize(bytes).width).toBe(1080);
  expect(await missingText(card, bytes)).toEqual({blank: [], cutOff: []});
});

test('Language', async ({app, page}) => {
  // What stays in Latin letters: the trip's and diver's names, symbols and formats.
  const KEPT =
    /Shotline|Reef|GF High|English|Français|Deutsch|Español|Italiano|Bühlmann|UDDF|Divers Alert Network/g;
  const isJapanese = async () =>
    expect(
      (await page.locator('body').innerText()).replace(KEPT, ''),
    ).not.toMatch(/[A-Za-z][a-z]{3}/);

  await app.firstDive(40, 20);
  await app.tap('Save');
  await app.sees('Add dive');
  await app.tap('Back');
  await app.tap('Settings');
  await app.choose('日本語');
  await app.sees(ja.settings.newDives);
  await isJapanese();
  const back = ja.common.back;
  for (const name of [
    back,
    ja.divers.title,
    /^Me GF/,
    back,
    back,
    /^Reef \d/,
    /40\sm/,
    ja.share.open,
    back,
    ja.export.title,
    back,
  ]) {
    await app.tap(name);
    await app.settled();
    await isJapanese();
  }
  await app.sees(ja.warnings.gasShort.title.replace('{{gas}}', ja.gas.air));
});
