import {dive, startLibrary, technical} from '../../dev/library-builder';
import {expect, libraryWith, test} from './app';

const THREE = [dive('A', 27, 20), dive('B', 18, 30, 60), dive('C', 9, 40, 180)];

const order = async app => {
  const [{diveIds}] = await app.stored('trips');
  const dives = await app.stored('dives');
  return diveIds
    .map(id => dives.find(each => each.id === id))
    .map(each => `${each?.name} ${each?.surfaceIntervalMin}`);
};

test('dives move by drag and by menu, and the intervals stay', async ({
  app,
  page,
}) => {
  await app.start(libraryWith(THREE));
  await app.tap(/^Reef/);
  await page.getByTestId('drag-handle').first().hover();
  const target = await page.getByTestId('drag-handle').last().boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y + 20, {steps: 12});
  await page.mouse.up();
  await expect.poll(() => order(app)).toEqual(['B 0', 'C 60', 'A 180']);
  await expect(app.row('B')).toContainText('09:00');
  await app.tap('Actions for A');
  await app.tap('Move up');
  await expect.poll(() => order(app)).toEqual(['B 0', 'A 60', 'C 180']);
});

test('after a dive is deleted the next keeps its start time', async ({app}) => {
  await app.start(libraryWith(THREE));
  await app.tap(/^Reef/);
  await expect(app.row('C')).toContainText('13:55');
  await app.tap('Actions for B');
  await app.tap('Delete dive');
  await app.tap('Delete');
  await app.sees('Surface interval 4:32');
  await expect(app.row('C')).toContainText('13:55');
});

test('a repeated day lays out a week, with oxygen by day and a time to fly', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 390, height: 4000});
  await app.start(libraryWith(THREE));
  await app.tap(/^Reef/);
  await app.tap('Repeat Saturday 12 June');
  await app.enter({'Days to add': 5});
  await app.tap('Repeat');
  await expect(app.text('09:00 – 09:23')).toHaveCount(6);
  await expect.poll(app.table).toHaveLength(6);
  await app.sees('Friday 18 June · 08:36');
});

test('a trip is renamed, re-dated, duplicated and deleted', async ({
  app,
  page,
}) => {
  await app.start(libraryWith(THREE));
  await app.tap('Actions for Reef');
  await app.tap('Duplicate trip');
  await app.enter({Name: 'Quarry'});
  await app.tap(/^Start date/);
  await app.tap('Previous month');
  await app.choose('3 May 2027');
  await page.keyboard.press('Escape');
  await app.tap('Keep editing');
  await app.tap('Save');
  await expect(page.getByRole('main')).toContainText(
    /Quarry3 May 2027.*Reef12 June 2027.*2 trips · 6 dives/,
  );
  await app.tap('Actions for Reef');
  await app.tap('Delete trip');
  await app.sees('Delete “Reef”?');
  await app.tap('Delete');
  await app.sees('1 trip · 3 dives');
  expect(await order(app)).toEqual(['A 0', 'B 60', 'C 180']);
});

test('a screen that is opened before its code has loaded has a way back', async ({
  app,
  context,
}) => {
  const held = new Promise(resolve => context.route('**/later-*.js', resolve));
  await app.start(libraryWith(THREE));
  await app.tap('Divers');
  await expect(app.control('button', 'Back')).toBeVisible();
  await app.lacks('Add diver');
  await (await held).continue();
  await app.sees('Add diver');
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});
    test('dates are the site’s own', async ({app}) => {
      await app.start(libraryWith(THREE));
      await app.tap(/^Reef 12 June 2027/);
      await app.sees('Saturday 12 June');
      await app.sees('09:00 – 09:23');
    });
  });
}

test('arriving from sea level adds stops, and the card says so', async ({
  app,
}) => {
  const lake = {
    ...dive('Lake', 30, 25),
    ...technical([21]),
    gfLow: 30,
    gfHigh: 70,
    waterType: 'fresh',
  };
  await app.start(libraryWith([lake], {elevationM: 2000}));
  await app.tap(/^Reef/);
  await app.sees('Stops 25 min');
  await app.tap('Set arrival');
  await app.tick('Arrived from another elevation');
  await app.tap('Save');
  await app.sees('Stops 35 min');
  await app.openRow('Lake');
  await app.tap('Share card');
  await app.sees('Plans assume arrival from 0 m, 0 h before the first dive.');
});

test('another trip within 48 hours is said not to count', async ({app}) => {
  const {library, addTrip} = startLibrary();
  for (const [name, startDate] of [
    ['One', '2027-06-10'],
    ['Two', '2027-06-12'],
    ['Three', '2027-06-15'],
  ]) {
    addTrip({name, startDate}, [dive('A', 20, 20)]);
  }
  await app.start(library);
  await app.tap(/^Two/);
  await app.sees('The trip “One” has a dive less than 48 h earlier');
  await app.tap('Back');
  await app.tap(/^Three/);
  await app.sees('Oxygen by day');
  await app.lacks('less than 48 h');
});

test('a diver in use is deleted only by reassigning their dives', async ({
  app,
}) => {
  const library = libraryWith(THREE);
  await app.start(library);
  await app.tap('Divers');
  await app.tap('Delete Me');
  await app.sees('Reef A · B · C');
  await expect(app.control('button', 'Reassign and delete')).toBeDisabled();
  await app.pick('Reassign to', 'Guide');
  await app.tap('Reassign and delete');
  await app.lacks('GF 40/80');
  const diverId = library.divers[2].id;
  expect(await app.stored('dives')).toEqual(
    library.dives.map(each => ({...each, diverId})),
  );
});

test('editing a profile or deleting its mix leaves saved dives whole', async ({
  app,
}) => {
  const library = libraryWith(THREE);
  await app.start(library);
  await app.tap('Divers');
  await app.tap(/^Me GF/);
  await app.tap('EAN32 · Bottom');
  await app.tap('Delete mix');
  await app.sees('Add a mix with the role Bottom.');
  await app.tap('Add gas');
  await app.choose('Air');
  await app.tap('Save');
  await app.tap('Back');
  await app.sees('Save your changes?');
  await app.tap('Save');
  await app.sees('Gases Air');
  expect(await app.stored('dives')).toEqual(library.dives);
  expect(await app.stored('gases')).toHaveLength(3);
});

test('a row names the level that its no-stop limit is for', async ({
  app,
  page,
}) => {
  await page.goto('?sample');
  await app.tap(/^Red Sea/);
  await expect(app.row('East wall')).toContainText('14 m: No-stop limit');
});

test('a changed profile goes into a trip’s dives at once, but not those on other mixes', async ({
  app,
  page,
}) => {
  const {library, buddies, addTrip} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12'}, [
    THREE[0],
    {...THREE[1], buddies},
    {...THREE[2], buddies, ...technical([21, 35])},
  ]);
  addTrip({name: 'Lake', startDate: '2027-08-12'}, [{...THREE[0], buddies}]);
  await app.start(library);
  await app.tap('Divers');
  await app.tap(/^Buddy GF/);
  await app.pick('Cylinder', /^10 L/);
  await app.tap('Save');
  await app.sees('Add diver');
  await app.tap('Back');
  await app.tap('Actions for Reef');
  await app.tap('Apply profiles to dives');
  await expect(app.control('checkbox', 'B')).toBeChecked();
  await app.tap('Replace');
  await app.tap('Actions for Reef');
  await app.tap('Apply profiles to dives');
  await expect(page.getByRole('checkbox')).toHaveText([
    'C (its mixes would change)',
  ]);
  expect(
    (await app.stored('dives')).map(each =>
      each.team.map(kit => kit.gases[0].cylinder.volumeL).join(),
    ),
  ).toEqual(['15', '15,10,15', '24,15,15', '15,15,15']);
});

test('salt water at altitude is pointed out, and changed in one tap', async ({
  app,
}) => {
  await app.openDive([dive('A', 20, 20)], {elevationM: 2000});
  await app.sees('Salt water at 2,000 m');
  await app.tap('Use fresh');
  await app.sees('Water Fresh');
  await app.lacks('Salt water at');
});

test('the whole trip returns to the lead when the diver shown leaves it', async ({
  app,
}) => {
  const {library, buddies, addTrip} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12'}, [
    THREE[0],
    {...THREE[1], buddies},
  ]);
  await app.start(library);
  await app.tap(/^Reef/);
  await app.choose('Guide');
  await app.tap('Actions for B');
  await app.tap('Delete dive');
  await app.tap('Delete');
  await app.lacks('Surface interval');
  await app.settled();
  await app.sees('Oxygen by day');
  await app.lacks(/^Guide$/);
});
