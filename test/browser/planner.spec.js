import {dive, technical} from '../../dev/library-builder';
import {expect, test} from './app';

const AIR = {...technical([21]), gfLow: 30, gfHigh: 70};

test('an invalid input takes the plan away and blocks saving and sharing', async ({
  app,
}) => {
  await app.firstDive(40, 20);
  for (const [field, typed, message, valid] of [
    ['Max depth', '12abc', 'This is not a number.', 40],
    ['Max depth', '', 'Enter a number.', 40],
    ['Max depth', 151, 'Enter 1 to 150 m.', 40],
    ['Bottom time', 2, 'Descent takes 3 min.', 20],
    ['GF low', 80, 'GF low must not exceed GF high.', 30],
    [
      'Dive name',
      'x'.repeat(81),
      'Use at most 80 characters.',
      '🤿'.repeat(80),
    ],
  ]) {
    await app.enter({[field]: typed});
    await app.sees(message);
    expect(await app.table()).toEqual([]);
    for (const name of ['Save', 'Share card', 'Export']) {
      await expect(app.control('button', name)).toBeDisabled();
    }
    await app.enter({[field]: valid});
    await app.runsFor(54);
  }
});

test('numbers and intervals are read as people type them', async ({app}) => {
  await app.openDive([dive('A', 18, 30), dive('B', 18, 30, 60)]);
  for (const typed of ['12,5', ' 12.5 ', '１２．５']) {
    await app.enter({'Max depth': 20});
    await app.enter({'Max depth': typed});
    await expect.poll(app.table).toContain('12.5 m – 30 EAN32');
  }
  await app.tap('Increase Max depth');
  await expect(app.field('Max depth')).toHaveValue('13');
  await app.enter({'Surface interval': '130'});
  await app.sees('1 h 30 min');
  await app.tap('Starts at, 11:02');
  await app.enter({Time: '0900'});
  await app.sees('The previous dive ends later');
  await app.enter({Time: '14'});
  await app.tap('Save');
  await expect(app.field('Surface interval')).toHaveValue('4:28');
});

test('a no-stop dive shows its limit, and a safety stop counts in time', async ({
  app,
}) => {
  await app.firstDive(18, 30);
  await app.sees('No decompression required');
  await app.sees('No-stop limit: 33 min');
  await app.tap(/^More options/);
  await app.tick('Safety stop on no-stop dives');
  await app.runsFor(35);
  expect(await app.table()).toContain('5 m Safety stop 3 min 35 Air');
  await app.enter({'Max depth': 5});
  await app.sees('300 min or more');
});

test('a dive outside the range blocks the next, which names it', async ({
  app,
}) => {
  await app.openDive([
    {...dive('Abyss', 50, 60), ...AIR},
    dive('Easy', 12, 30, 600),
  ]);
  await app.sees('No plan until “Abyss” has one');
  await app.lacks('No decompression required');
  await app.tap('Previous dive');
  await app.sees('Plan outside supported range');
  await app.sees('Not enough gas: Air');
  await expect(app.control('button', 'Share card')).toBeDisabled();
  await app.tap('Export');
  await app.choose('This trip');
  await app.sees('Reef: Abyss · Easy');
  await expect(app.control('button', 'Export file')).toBeDisabled();
});

test('leaving a new dive offers to keep a draft or to discard it', async ({
  app,
}) => {
  await app.firstDive(30, 30);
  await app.tap('Back');
  await app.tap('Keep draft');
  await expect(app.row('Dive 1')).toContainText('Draft');
  await app.tap('Add dive');
  await app.enter({'Surface interval': 0});
  await app.sees('from earlier dives');
  await app.tap('Previous dive');
  await app.tap('Discard');
  await app.sees('Dive 1 of 1');
  await app.enter({'Max depth': 20});
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Back');
  await app.tap('Save');
  await expect(app.row('Dive 1')).not.toContainText('Draft');
  expect(await app.stored('dives')).toMatchObject([
    {maxDepthM: 20, status: 'planned'},
  ]);
});

test('a save while results are pending stores the last edit', async ({app}) => {
  await app.openDive([{...dive('A', 40, 15), ...AIR}]);
  await app.settled();
  await app.field('Bottom time').focus();
  const wasPending = await app
    .control('button', 'Save')
    .evaluate(async save => {
      for (const minutes of ['30', '20']) {
        document.execCommand('selectAll');
        document.execCommand('insertText', false, minutes);
        await Promise.resolve();
      }
      save.click();
      return Boolean(document.querySelector('[aria-busy=true]'));
    });
  expect(wasPending).toBe(true);
  await expect(app.row('A')).toContainText('Run 54 min');
  expect(await app.stored('dives')).toMatchObject([{bottomTimeMin: 20}]);
});

test('a dive that differs from its profile is refilled in one tap', async ({
  app,
}) => {
  await app.openDive([{...dive('A', 30, 20), ...AIR}]);
  await app.sees('Differs from the profile “Me”');
  await app.tap('Use profile');
  await expect(app.field('GF high')).toHaveValue('80');
  await app.lacks('Differs from');
});

test('levels, a travel gas, a switch depth and oxygen breaks are stored', async ({
  app,
  page,
}) => {
  await app.openDive([
    {...dive('Wreck', 70, 20), ...technical([10, 70], [50], [100])},
  ]);
  await app.sees('10/70 is hypoxic at the surface');
  await app.tap(/^Deco gas, EAN50/);
  await app.tick(/^Travel gas/);
  await app.pick('Switch depth', '18 m');
  await app.enter({'Start pressure': 180});
  await app.tap('Save');
  await app.lacks('10/70 is hypoxic at the surface');
  await app.tap(/^More options/);
  await app.tick('Oxygen breaks');
  await app.tap('Add a level');
  await app.enter({'Level 2 depth': 45});
  await expect.poll(app.table).toContain('45 m – 30 10/70');
  const table = await app.table();
  expect(table.slice(0, 2)).toEqual([
    '0 m Travel gas – 0 EAN50',
    '9 m In passing – 1 10/70',
  ]);
  expect(table.slice(1).find(row => row.endsWith('EAN50'))).toMatch(/^18 m/);
  expect(table.filter(row => row.includes('O₂ break 6 min'))).not.toEqual([]);

  await app.tap('Save');
  await app.sees('Add dive');
  await page.reload();
  await app.tap(/^Reef/);
  await app.openRow('Wreck');
  await expect.poll(app.table).toEqual(table);
  await app.sees('Start 180 bar');
});

test('the best mix is offered for the depth', async ({app}) => {
  await app.firstDive(30, 15);
  await app.tap('Bottom gas, Air');
  await app.tap('Best mix for 30 m: EAN34');
  await app.sees('31 m');
  await app.tap('Save');
  await expect.poll(app.table).toContain('30 m – 15 EAN34');
});

test('a what-if opens the table of that very dive', async ({app}) => {
  await app.openDive([{...dive('Wall', 45, 20), ...technical([21, 35], [50])}]);
  await app.tap('What if');
  await app.sees('EAN50 lost');
  await app.tap(/^Longer and deeper/);
  await app.sees('48 m');
  const table = await app.table();
  await app.tap('Close');
  await app.enter({'Max depth': 48, 'Bottom time': 25});
  await expect.poll(app.table).toEqual(table);
});

test('the longest bottom time has no danger, and a minute more has', async ({
  app,
}) => {
  await app.firstDive(30, 40);
  await app.tap('Longest bottom time');
  await app.sees(/Limited by (minimum )?gas/);
  await app.tap(/^Use \d+ min/);
  await expect(app.status).not.toContainText('danger');
  await app.tap('Increase Bottom time');
  await expect(app.status).toContainText('danger');
  await app.tick('Also cap the run time');
  await app.enter({'Longest run time': 2});
  await app.sees('No bottom time fits');
});

test('the shortest interval makes the dive no-stop, or says that none does', async ({
  app,
}) => {
  await app.openDive([
    {...dive('A', 30, 30), ...AIR},
    {...dive('B', 18, 30, 10), ...AIR},
  ]);
  await app.tap('Shortest surface interval');
  await app.lacks('No decompression required');
  await app.tap(/^Use \d+:\d\d/);
  await app.sees('No-stop limit: 30 min');
  await app.enter({'Bottom time': 34});
  await app.sees('No interval is enough');
});

test('dragging along the chart reads out that moment', async ({app, page}) => {
  await app.firstDive(40, 20);
  await app.runsFor(54);
  await app.tap('Open the profile and tissues');
  const box = await app.control('img', /^Dive profile/).boundingBox();
  await page.mouse.move(box.x + 300, box.y + 80);
  await page.mouse.down();
  await page.mouse.move(box.x + 100, box.y + 80, {steps: 5});
  await expect(page.getByRole('main')).toContainText(
    /11 minDepth40 mCeiling[\d.]+ mGasAirppO₂1.06GF now0 %/,
  );
  await page.mouse.up();
  await app.tap('A minute later');
  await app.sees('12 min');
});

test('a start pressure cannot outgrow or outlive its cylinder', async ({
  app,
}) => {
  await app.firstDive(30, 20);
  await app.tap('Bottom gas, Air');
  await app.enter({'Start pressure': 290});
  await app.sees('over 20 % above the working pressure');
  await app.enter({'Working pressure': 300, 'Start pressure': 290});
  await app.pick('Cylinder', /^AL80/);
  await expect(app.field('Start pressure')).toHaveValue('207');
});

test('the status leads to a wrong field, however far down', async ({app}) => {
  await app.firstDive(30, 20);
  await app.tap(/^More options/);
  await app.tap('What if');
  await app.enter({'Longer by': '', 'Dive name': 'Wall'});
  await expect(app.field('Longer by')).not.toBeInViewport();
  await app.status.click();
  await expect(app.field('Longer by')).toBeInViewport();
});

test('a field under the results stays in place while it is retyped', async ({
  app,
  page,
}) => {
  await app.openDive([{...dive('Wall', 45, 20), ...technical([21, 35], [50])}]);
  // Unlike Chromium, a phone does not scroll to make up for changes above.
  await page.addStyleTag({content: '* {overflow-anchor: none}'});
  await app.tap('What if');
  await app.settled();
  const field = app.field('Longer by');
  await field.evaluate(input => input.scrollIntoView());
  const place = await field.boundingBox();
  for (const [typed, shown] of [
    ['', 'Enter a number.'],
    ['8', 'EAN50 lost'],
  ]) {
    await field.fill(typed);
    await app.sees(shown);
    await app.settled();
    expect(await field.boundingBox()).toEqual(place);
  }
});

test('the first digit of a bottom time hides the switch depths and moves nothing', async ({
  app,
  page,
}) => {
  await app.openDive([
    {...dive('Wall', 60, 20), ...technical([18, 45], [35, 25], [50], [100])},
  ]);
  const chip = app.control('button', /^Deco gas, EAN50/);
  const places = () =>
    Promise.all(
      [chip, app.control('button', 'What if')].map(each => each.boundingBox()),
    );
  await app.settled();
  const before = await places();
  await app.enter({'Bottom time': 2});
  await app.sees('Descent takes 4 min.');
  await expect(chip).toHaveAccessibleName('Deco gas, EAN50');
  await expect(chip.getByText('21 m')).toHaveCSS('opacity', '0');
  await expect(page.getByLabel(/^Dive profile/)).toBeHidden();
  expect(await places()).toEqual(before);
});

test('the dive that takes a day over 850 OTU has a danger, on its card too', async ({
  app,
}) => {
  const long = index => ({
    ...dive(`D${index}`, 15, 130, 30),
    ...technical([50]),
  });
  await app.openDive([1, 2, 3, 4, 5].map(long));
  await app.tap('What if');
  await app.sees('Over 850 OTU a day');
  await app.tap('Share card');
  await app.sees(/The day’s dives add up to 9\d\d OTU, which is over 850/);
});

for (const [where, height, states] of [
  ['on screen changes with the run time', 2400, ['new']],
  [
    'below the screen follows it, hidden until then',
    844,
    ['old, hidden', 'new'],
  ],
]) {
  test(`a stop table ${where}`, async ({app, page}) => {
    await page.setViewportSize({width: 390, height});
    await app.openDive([{...dive('Wreck', 40, 15), ...AIR}]);
    await app.tap('Increase Bottom time');
    await app.settled();
    const seen = await page.getByRole('table').evaluateHandle(table => {
      const status = document.querySelector('[data-testid=status]');
      const [oldTable, oldStatus] = [table.textContent, status.textContent];
      const all = new Set();
      const record = () =>
        status.textContent !== oldStatus &&
        all.add(
          (table.textContent === oldTable ? 'old' : 'new') +
            (table.closest('[aria-busy=true][aria-hidden=true]')
              ? ', hidden'
              : ''),
        );
      new MutationObserver(record).observe(document, {
        subtree: true,
        characterData: true,
      });
      return all;
    });
    await app.enter({'Bottom time': 20});
    await app.runsFor(54);
    expect((await app.table()).at(-1)).toBe('Surface – 54');
    expect(await seen.evaluate(all => Array.from(all))).toEqual(states);
  });
}

test('the longest bottom time says when the gas is wrong for the depth', async ({
  app,
}) => {
  await app.openDive([{...dive('Wall', 36, 15), ...technical([32])}]);
  await app.tap('Longest bottom time');
  await app.sees('ppO₂ out of limits');
  await app.enter({'Max depth': 30});
  await app.settled();
  await app.sees(/^Limited by/);
  await app.lacks('ppO₂ out of limits');
});

test('an old stop table stays unseen when an edit pulls it into view', async ({
  app,
  page,
}) => {
  await app.openDive([{...dive('Wreck', 12, 30), ...AIR}]);
  await app.tap('Increase Bottom time');
  await app.settled();
  const seen = await page.getByRole('table').evaluateHandle(table => {
    const status = document.querySelector('[data-testid=status]');
    const all = new Set();
    new MutationObserver(() => {
      table.scrollIntoView({block: 'center'});
      const {x, y, width, height} = table.getBoundingClientRect();
      const top = document.elementFromPoint(x + width / 2, y + height / 2);
      all.add(
        table.contains(top) ? 'table' : getComputedStyle(top).backgroundColor,
      );
    }).observe(status, {subtree: true, characterData: true});
    return all;
  });
  await app.enter({'Max depth': 120});
  await app.sees('Plan outside supported range');
  expect(await seen.evaluate(all => Array.from(all))).toEqual([
    'rgb(255, 255, 255)',
  ]);
});
