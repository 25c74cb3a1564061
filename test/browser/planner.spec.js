import {dive, onLoop, startLibrary, technical} from '../../dev/library-builder';
import {expect, libraryWith, test} from './app';

const AIR = {lead: {...technical([21]).lead, gfLow: 30, gfHigh: 70}};

const noTable = app =>
  expect(app.control('table', 'Stop table')).toHaveCount(0);
const scrollToEnd = page =>
  page
    .getByTestId('scroller')
    .last()
    .evaluate(scroller => (scroller.scrollTop = scroller.scrollHeight));

test('the inputs and all six stops fit one screen, and the inputs stay', async ({
  app,
  page,
}) => {
  const lead = {...AIR.lead, sacBottom: 22, sacDeco: 18};
  await app.openDive([
    dive('First', 6, 10),
    {...dive('Wreck', 40, 20, 900), lead},
  ]);
  const stops = app
    .control('table', 'Stop table')
    .getByRole('row')
    .filter({hasText: 'min'});
  await expect(stops).toHaveCount(6);
  const fields = ['Max depth', 'Bottom time', 'GF low', 'GF high'].map(
    app.field,
  );
  for (const part of [
    ...fields,
    app.field('Surface interval'),
    app.control('button', /^Bottom gas, Air/),
    app.text('Max ppO₂'),
    stops.last(),
  ]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
  await expect(app.status).toHaveText(
    /^5\d\smin with stopsToo little to share: Air/,
  );
  await app.sees(/^No-stop limit \d\smin/);

  await app.press(app.status);
  await expect(app.text(/^A direct ascent from 40\sm/)).toBeInViewport();
  await scrollToEnd(page);
  for (const field of fields) {
    await expect(field).toBeInViewport({ratio: 1});
  }
});

test('an invalid input takes the plan away, blocks saving and sharing, and moves no field', async ({
  app,
  page,
}) => {
  await app.openDive([{...dive('Wreck', 40, 20), ...AIR}]);
  // Unlike Chromium, a phone does not scroll to make up for changes above.
  await page.addStyleTag({content: '* {overflow-anchor: none}'});
  await app.settled();
  await scrollToEnd(page);
  const top = async name => (await app.field(name).boundingBox()).y;
  for (const [field, typed, message, valid] of [
    ['Max depth', '1a', 'This is not a number.', '４０'],
    ['Max depth', '', 'Enter a number.', '40,0'],
    ['Max depth', 151, 'Enter 1 to 150 m.', 40],
    ['Bottom time', 2, 'Descent takes 3 min.', 20],
    ['GF low', 80, 'GF low must not exceed GF high.', 30],
  ]) {
    const before = await top(field);
    await app.enter({[field]: typed});
    await app.sees(message);
    await noTable(app);
    await app.lacks('Available');
    expect(await top(field)).toBe(before);
    for (const name of ['Save', 'Share card', 'Export']) {
      await expect(app.control('button', name)).toBeDisabled();
    }
    await app.enter({[field]: valid});
    await app.runsFor(54);
  }
});

test('no frame of a burst of edits shows the table of another', async ({
  app,
}) => {
  await app.openDive([{...dive('Wreck', 40, 15), ...AIR}]);
  await app.settled();
  const frames = await app.field('Bottom time').evaluate(async input => {
    const shown = [];
    for (const minutes of ['30', '17', '25', '20']) {
      input.focus();
      input.select();
      document.execCommand('insertText', false, minutes);
      await new Promise(requestAnimationFrame);
      const [, level] = document.querySelectorAll(
        '[aria-label="Stop table"] [role=row]',
      );
      shown.push(level.children[2].textContent);
    }
    return shown;
  });
  expect(frames).toEqual(['30', '17', '25', '20']);
  await app.tap('Save');
  await expect(app.row('Wreck')).toContainText('Run 54 min');
});

test('a stored dive outside the limits leads to each entry to correct', async ({
  app,
}) => {
  const {library, addTrip, buddies} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12'}, [
    {
      ...dive('Odd', 18, 20),
      buddies: [{...buddies[0], gfHigh: 120, sacDeco: 500}],
    },
  ]);
  await app.start(library);
  await app.tap(/^Reef/);
  await app.sees('Check input');
  await app.openRow('Odd');
  await app.sees('Buddy: Check input');
  await app.tap('Show the entry');
  await expect(app.field('Deco SAC')).toBeInViewport();
  await app.enter({'Deco SAC': 15});
  await app.tap('Done');
  await expect(app.field('GF high')).toHaveAttribute('aria-invalid', 'true');
  await app.enter({'GF high': 80});
  await app.runsFor(22);
});

test('options change the plan at once, and their line names them', async ({
  app,
}) => {
  await app.openDive([{...dive('Lake', 18, 20), ...AIR}], {elevationM: 1000});
  await app.sees('Salt water at 1,000 m');
  await app.tap('Use fresh');
  await app.sees('No decompression required');
  await expect(app.status).toContainText(/^\d\d\smin no-stop limit/);
  await app.enter({'Max depth': 40});
  await app.tap('Options fresh');
  await app.choose('6 m');
  await app.choose('10 ft');
  await app.choose('Thirds');
  await app.enter({'Bottom ppO₂ limit': 1.2});
  await app.tap('Done');
  await app.sees(
    'Options fresh · Last stop 6.1 m · ppO₂ limits 1.2 / 1.6 bar · Stops every 10 ft · Turn rule Thirds',
  );
  expect((await app.table()).slice(-3, -1).join()).toMatch(/^9.1 m .*,6.1 m /);
  await app.sees(/^\d+\sturn$/);
});

test('a level keeps its gas and its rest', async ({app, page}) => {
  await app.openDive([{...dive('Cave', 30, 15), ...technical([21], [100])}]);
  await app.tap('Levels 1');
  await app.tap('Add a level');
  await app.enter({'Level 2 depth': 6});
  await app.sees('Automatic: Air');
  await app.pick('Level 2 gas', /^O₂/);
  await expect(app.status).toContainText('Too deep for O₂');
  await app.tick('Resting at level 2');
  await app.tap('Done');
  await expect(app.status).not.toContainText('Too deep');
  const table = await app.table();
  expect(table.join()).toMatch(/6 m – \d+ O₂/);

  await app.tap('Save');
  await app.sees('Add dive');
  await page.reload();
  await app.tap(/^Reef/);
  await app.openRow('Cave');
  await app.sees('Levels 2 · 6 m 10 min O₂ resting');
  expect(await app.table()).toEqual(table);
});

test('a best mix, a switch depth, oxygen breaks and a safety stop reach the table and the card', async ({
  app,
  page,
}) => {
  await app.openDive([
    {...dive('Wreck', 52, 30), ...technical([21], [50], [100])},
  ]);
  await app.tap(/^Bottom gas,/);
  await app.tap(/^Best mix for 52\sm: 22\/41/);
  await app.tap(/^Deco gas, EAN50/);
  await app.lacks('Travel gas');
  await app.pick('Switch depth', '15 m');
  await app.tap('Save');
  await app.tap(/^Options/);
  await app.choose('6 m');
  await app.tick('Oxygen breaks');
  await app.tick('Safety stop');
  await app.tap('Done');
  expect((await app.table()).join()).toMatch(
    /,18 m [^,]+ 22\/41,15 m [^,]+ EAN50,.*,6 m 12 min \d+ O₂,6 m O₂ break 6 min/,
  );
  await app.tap('Share card');
  await expect(page.getByTestId('card')).toContainText(
    /O₂ break.*Last stop 6\sm.*ppO₂ limits 1.4/s,
  );
  await app.tap('Back');
  await app.enter({'Max depth': 12});
  await app.sees('No decompression required');
  expect((await app.table()).join()).toMatch(/,5 m Safety stop 3 min 34/);
});

test('what looks contradictory is explained under the table', async ({app}) => {
  await app.openDive([{...dive('Wall', 40, 12), ...technical([21], [50])}]);
  await app.sees(/^The hold at 21\sm is only for a gas switch/);
  await app.enter({'Bottom time': 8});
  await app.sees('No decompression required');
  await app.sees(/^The ceiling reaches [\d.]+\sm but clears/);
});

test('a loop stands beside its bailout, which has gauges of its own', async ({
  app,
}) => {
  await app.openDive([
    {...dive('Liner', 42, 25), ...onLoop([18, 45], [21, 35], [50])},
  ]);
  await app.sees('Bailout at 25 min');
  const table = await app.table();
  expect(table[0]).toBe('42 m SP 1.3 25 21/35 1 26');
  expect(table.at(-1)).toMatch(/^CNS \d+ % \d+ %$/);
  await expect(app.status).toContainText('Bailout holds');
  for (const text of [
    'Bailout gas',
    /^Oxygen used \d/,
    /^Diluent used 30\sL/,
    /^Loop density \d/,
    /^Loop END \d/,
  ]) {
    await app.sees(text);
  }
  await app.enter({'Bottom time': 75});
  await expect(app.status).toContainText('Not enough bailout: EAN50');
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
  await expect(app.status).toContainText('Plan outside supported range');
  await app.sees('Not enough gas: Air');
  await expect(app.control('button', 'Share card')).toBeDisabled();
});

test('leaving offers to keep a draft, to discard or to save', async ({app}) => {
  await app.firstDive(30, 30);
  await app.tap('Back');
  await app.tap('Keep draft');
  await expect(app.row('Dive 1')).toContainText('Draft');
  await app.tap('Add dive');
  await app.sees('Dive 2 of 2');
  await app.tap('Previous dive');
  await app.tap('Discard');
  await app.tap(/Dive 1 of 1/);
  await app.enter({'Dive name': 'Wall'});
  await app.tap(/^Starts at/);
  await app.enter({Time: '1030'});
  await app.tap('Save');
  await app.tap('Done');
  await app.sees(/Dive 1 of 1 · \w+ 10:30/);
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Back');
  await app.tap('Save');
  await expect(app.row('Wall')).not.toContainText('Draft');
  expect(await app.stored('dives')).toMatchObject([{status: 'planned'}]);
});

test('an unsaved dive outlives the app, and a quick plan in between', async ({
  app,
  page,
}) => {
  await app.start(libraryWith([dive('First', 12, 30)]));
  await app.tap(/^Reef/);
  await app.tap('Add dive');
  await app.enter({'Max depth': 27, 'Surface interval': '1:10'});
  const table = await app.table();
  await expect.poll(() => app.stored('draft').catch(() => null)).toBeTruthy();
  await page.reload();
  await app.tap(/^Quick plan/);
  await app.enter({'Max depth': 10});
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.sees('Dive 2 of 2');
  expect(await app.table()).toEqual(table);
});
