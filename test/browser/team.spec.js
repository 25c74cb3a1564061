import {dive, startLibrary, technical} from '../../dev/library-builder';
import {newDiver} from '../../models/diver';
import {expect, libraryWith, test} from './app';

const addBuddies = async (app, names, how = 'Add on own mixes') => {
  await app.tap(/^Team/);
  await app.tap('Add buddy');
  for (const name of names) {
    await app.tick(name);
  }
  await app.tap(how);
};

test('three of thirty divers go on the lead’s mixes and one schedule in six taps, in their own cylinders', async ({
  app,
  page,
}) => {
  const library = libraryWith([
    {...dive('Wall', 45, 20), ...technical([21, 35], [50])},
  ]);
  while (library.divers.length < 30) {
    library.divers.push(newDiver(`Diver ${library.divers.length}`, []));
  }
  await app.start(library);
  await app.tap(/^Reef/);
  await app.openRow('Wall');
  await addBuddies(app, ['Buddy', 'Guide'], 'Add on lead’s mixes');
  await app.sees('One schedule does not suit everyone');
  await app.lacks('Diver 7');
  await app.tap('Use one schedule');
  await app.sees('Team 3 together');
  const table = await app.table();
  await app.choose(/^Guide/);
  expect(await app.table()).toEqual(table);
  await expect(page.getByRole('button', {name: /^\w+ gas,/})).toHaveText([
    /^21\/35\s*15\sL$/,
    /^EAN50 · 21\sm\s*7\sL$/,
  ]);

  await app.enter({'GF high': 75});
  await app.tap(/^Team/);
  await app.tap('Guide: Sits out');
  await app.tap('Guide: Joins');
  await app.tap('Guide: Make lead');
  await app.tap('Done');
  await expect(app.field('GF high')).toHaveValue('75');
  await app.tap('Save');
  await app.sees('Add dive');
  const [{team}] = await app.stored('dives');
  expect(team[0]).toMatchObject({
    diverId: library.divers[2].id,
    gases: [{hePct: 35}, {o2Pct: 50}],
  });
});

test('one schedule waits for the most cautious, and apart a buddy’s stops are not hidden', async ({
  app,
}) => {
  await app.openDive([dive('Wall', 30, 20)]);
  await app.sees('No decompression required');
  await addBuddies(app, ['Buddy']);
  await app.sees('Sets the stops Buddy');
  await app.tap('Use one schedule');
  await app.lacks('No decompression required');
  await app.tap(/^Team/);
  await app.sees(/schedule of \d+\smin suits everyone/);
  await app.tap('Use separate schedules');
  await app.tap('Save');
  await expect(app.row('Wall')).toContainText(/Buddy: Stops \d+\smin/);
});

test('the fields and the plan stay with the chosen diver as others come and go', async ({
  app,
}) => {
  await app.openDive([{...dive('Wall', 45, 20), ...technical([21, 35], [50])}]);
  const mine = await app.table();
  await addBuddies(app, ['Buddy', 'Guide']);
  await app.tap('Done');
  await app.choose('Guide');
  await app.tap('Same mixes as “Me”');
  const guides = await app.table();
  expect(guides).not.toEqual(mine);
  for (const [actions, name, gfHigh, table] of [
    [['Buddy: Sits out'], 'Guide', '85', guides],
    [['Buddy: Joins', 'Buddy: Make lead'], 'Guide', '85', guides],
    [['Guide: Sits out', 'Me: Make lead'], 'Me', '80', mine],
  ]) {
    for (const button of [/^Team/, ...actions, 'Done']) {
      await app.tap(button);
    }
    await expect(app.field('GF high')).toHaveValue(gfHigh);
    await app.sees(`${name}: Gas`);
    expect(await app.table()).toEqual(table);
  }

  await app.pick('Diver', 'Buddy');
  await app.sees('Team 2 apart');
  await app.pick('Diver', 'Guide, instead of Buddy');
  await expect(app.control('radio', 'Guide')).toBeChecked();
  await app.tap('Undo');
  await expect(app.control('radio', 'Buddy')).toBeVisible();
});

test('showing another diver hides no wrong field, and brings no plan back', async ({
  app,
}) => {
  await app.openDive([dive('Wall', 30, 22)]);
  await addBuddies(app, ['Buddy']);
  await app.tap('Done');
  await app.enter({'Bottom time': ''});
  await app.choose('Buddy');
  await expect(app.field('GF high')).toHaveValue('70');
  await app.sees('Enter a number.');
  await app.enter({'Bottom time': 22});
  for (const [typed, message] of [
    ['75', 'GF low must not exceed GF high.'],
    ['3o', 'This is not a number.'],
  ]) {
    await app.enter({'GF low': typed});
    await app.choose('Me');
    await expect(app.field('GF low')).toHaveValue('40');
    await app.sees('Buddy: Check input');
    await expect(app.control('table', 'Stop table')).toHaveCount(0);
    await expect(app.control('button', 'Save')).toBeDisabled();
    await app.press(app.status);
    await expect(app.field('GF low')).toHaveValue(typed);
    await app.sees(message);
  }
});

test('a team’s warning is said once, with the figures of each diver', async ({
  app,
}) => {
  const {library, addTrip, asTeam} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12'}, [
    {...dive('Liner', 70, 25), ...asTeam(technical([15, 55], [35, 25], [50]))},
  ]);
  await app.start(library);
  await app.tap(/^Reef/);
  await app.openRow('Liner');
  await expect(app.status).toContainText('Everyone: 15/55 is hypoxic');
  await app.tap('Use 35/25 as travel gas');
  await expect(app.status).toContainText(/stopsBuddy · Guide: 15\/55 is hyp/);
  expect((await app.table())[0]).toBe('0 m Travel gas – 0 35/25');
  await expect(app.text(/Too little to share: 15\/55/)).toHaveCount(1);
  await app.sees(/^Me: A direct ascent.*Buddy: A direct ascent/s);
  await app.sees('Everyone: 15/55 is dense');
  await app.tap('Cautions in full');
  await expect(app.text(/over the recommended/)).toHaveCount(1);
});

test('a quick plan with no profile gains a buddy, after asking for the user’s own', async ({
  app,
}) => {
  await app.install();
  await app.tap(/^Quick plan/);
  await app.tap(/^Team/);
  await app.tap('Add buddy');
  await app.sees('Create the profile “Me”');
  await app.tap('Save');
  await app.enter({Name: 'Ana'});
  await app.tap('Create the profile “Ana”');
  await app.tap('Add on lead’s mixes');
  await app.sees(/would suit everyone/);
  await app.tap('Done');
  await expect(app.control('radio', /^Me/)).toBeChecked();
  await expect(app.control('radio', /^Ana/)).toBeVisible();
});

test('an edited profile leaves dives whole until it is applied, which ticks nothing that flatters', async ({
  app,
}) => {
  const {library, buddies, addTrip} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12'}, [
    {...dive('A', 18, 40), lead: {sacBottom: 30}},
    {...dive('B', 18, 34, 120), buddies},
    {...dive('C', 30, 15, 120), buddies, ...technical([21, 35])},
  ]);
  await app.start(library);
  await app.tap('Divers');
  await app.tap(/^Buddy GF/);
  await app.pick('Cylinder', '10 L · 200 bar');
  await app.tick('Dives a rebreather');
  await app.tick('Dives a rebreather');
  await app.tap('Save');
  await app.sees('Add diver');
  expect(await app.stored('dives')).toEqual(library.dives);
  await app.tap('Back');
  await app.tap('Actions for Reef');
  await app.tap('Apply profiles to dives');
  await app.sees('This adds dangers, listed at the end');
  await app.sees(/New danger: Buddy: Not enough gas/);
  await expect(
    app.control('group', /^Bottom SAC: from 30.* to 16/),
  ).toBeVisible();
  await app.tap('Replace');
  await app.sees('Profiles applied');
  const volumesOn = ({team}) =>
    team.map(kit => kit.gases[0].cylinders[0].volumeL).join();
  const dives = await app.stored('dives');
  expect(dives.map(volumesOn)).toEqual(['15', '15,10,15', '12,15,15']);
  expect(dives[0]).toEqual(library.dives[0]);
  await app.tap('Undo');
  await expect.poll(() => app.stored('dives')).toEqual(library.dives);
});

test('a diver in use is deleted only by reassigning their dives, and that can be undone', async ({
  app,
}) => {
  const library = libraryWith([
    {...dive('Wall', 40, 22), ...technical([25, 25])},
  ]);
  await app.start(library);
  await app.tap('Divers');
  await app.tap('Delete Me');
  await app.sees('Reef Wall');
  await expect(app.control('button', 'Reassign and delete')).toBeDisabled();
  await app.pick('Reassign to', 'Buddy');
  await app.sees(/New danger: Not enough gas/);
  await app.tap('Reassign and delete');
  await app.lacks('GF 40/80');
  expect((await app.stored('dives'))[0].team).toMatchObject([
    {
      diverId: library.divers[1].id,
      gases: [{hePct: 25, cylinders: [{volumeL: 15, rig: 'single'}]}],
    },
  ]);
  await app.tap('Undo');
  await app.sees('GF 40/80');
  expect(await app.stored('dives')).toEqual(library.dives);
});
