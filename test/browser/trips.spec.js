import {dive, startLibrary, technical} from '../../dev/library-builder';
import {expect, libraryWith, test} from './app';

const THREE = [dive('A', 27, 20), dive('B', 18, 30, 60), dive('C', 9, 40, 180)];

const order = async app => {
  const [{diveIds}] = await app.stored('trips');
  const dives = await app.stored('dives');
  return diveIds.map(id => dives.find(each => each.id === id)?.name).join('');
};

test.describe('by touch', () => {
  test.use({hasTouch: true, viewport: {width: 390, height: 700}});
  test('a swipe from a handle scrolls, a hold drags, and moves can be undone', async ({
    app,
    page,
    context,
  }) => {
    await app.start(libraryWith(THREE));
    await app.tap(/^Reef/);
    const screen = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      screen.send('Input.dispatchTouchEvent', {type, touchPoints});
    const swipeUp = async holdMs => {
      const handle = page.getByTestId('drag-handle').nth(1);
      await handle.waitFor();
      await app.settled();
      const {x, y} = await handle.boundingBox();
      await touch('touchStart', {x: x + 20, y: y + 20});
      await page.waitForTimeout(holdMs);
      for (let up = 30; up <= 120; up += 30) {
        await touch('touchMove', {x: x + 20, y: y + 20 - up});
      }
      await page.waitForTimeout(200);
      await touch('touchEnd');
    };
    const top = async () => (await app.row('A').boundingBox()).y;
    const before = await top();
    await swipeUp(0);
    expect(await top()).toBeLessThan(before - 50);
    expect(await order(app)).toBe('ABC');
    await swipeUp(900);
    await expect.poll(() => order(app)).toBe('BAC');
    await expect(app.row('B')).toContainText('09:00');
    await app.tap('Actions for A');
    await app.tap('Move down');
    await expect.poll(() => order(app)).toBe('BCA');
    await app.tap(/^Undo/);
    await expect.poll(() => order(app)).toBe('BAC');
  });
});

test('days keep their times, and a dive goes to any day or trip', async ({
  app,
}) => {
  const {library, addTrip} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12', dayStartMin: 420}, [
    ...THREE,
    {...dive('D', 18, 30), day: 2},
  ]);
  addTrip({name: 'Lake', startDate: '2027-08-01'}, [dive('L', 9, 29)]);
  await app.start(library);
  await app.tap(/^Reef/);
  await app.openRow('C');
  await app.enter({'Surface interval': '100'});
  await app.tap('Save');
  await expect(app.row('C')).toContainText('09:55');
  await app.tap('Actions for Saturday 12 June');
  await app.tap('Add a dive to this day');
  await app.tap('Save');
  await expect(app.row('Dive 4')).toContainText('12:36');
  await expect(app.row('Dive 4')).toBeInViewport();
  await expect(app.row('D')).toContainText('07:00');

  await app.openRow('D');
  await app.enter({'Surface interval': ''});
  await app.enter({'Surface interval': '1900'});
  await app.tap('Save');
  await expect(app.row('D')).toContainText('08:03');
  await app.tap('Actions for D');
  await app.tap('Move to another day or trip');
  await app.pick('Trip', 'Lake');
  await app.tap('Move');
  await app.tap('Back');
  await app.tap(/^Lake/);
  await expect(app.row('D')).toContainText('11:30');
});

test('after a dive is deleted the next keeps its start time', async ({app}) => {
  await app.start(libraryWith(THREE));
  await app.tap(/^Reef/);
  await expect(app.row('C')).toContainText('13:55');
  await app.tap('Actions for B');
  await app.tap('Delete dive');
  await app.tap('Delete');
  await app.sees('Surface interval 4 h 32 min');
  await expect(app.row('C')).toContainText('13:55');
});

test('a repeated day lays out a week, with oxygen by day and a time to fly', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 390, height: 4000});
  await app.start(libraryWith(THREE));
  await app.tap(/^Reef/);
  await app.tap('Actions for Saturday 12 June');
  await app.tap('Repeat this day');
  await app.enter({'Days to add': 5});
  await app.tap('Repeat');
  await expect(app.text('09:00 – 09:23')).toHaveCount(6);
  await expect.poll(() => app.table('Oxygen by day')).toHaveLength(6);
  await app.sees('Fri 18 Jun · 08:36');
  await app.tap(/^Undo/);
  await expect(app.text('09:00 – 09:23')).toHaveCount(1);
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
  await app.tap(/^Reef/);
  await app.sees('Add dive');
  await app.tap('Actions for Reef');
  await app.tap('Delete trip');
  await app.sees('Delete “Reef”?');
  await app.tap('Delete');
  await app.sees('1 trip · 3 dives');
  expect(await order(app)).toBe('ABC');
  await app.tap(/^Undo/);
  await app.sees('2 trips · 6 dives');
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
    lead: {...technical([21]).lead, gfLow: 30, gfHigh: 70},
    options: {waterType: 'fresh'},
  };
  await app.start(libraryWith([lake], {elevationM: 2000}));
  await app.tap(/^Reef/);
  await app.sees('Stops 25 min');
  await app.tap('Set arrival');
  await app.choose('Just arrived');
  await app.tap('Save');
  await app.sees('Stops 35 min');
  await app.openRow('Lake');
  await app.tap('Share card');
  await app.sees('Plans assume arrival from 0 m, 0 h before the first dive.');
});

test('a trip counts another, until that is called an alternative', async ({
  app,
}) => {
  const {library, addTrip} = startLibrary();
  const startDate = '2027-06-12';
  addTrip({name: 'Boat', startDate, dayStartMin: 480}, [
    {...dive('A', 42, 25), ...technical([21], [50])},
  ]);
  addTrip({name: 'Shore', startDate, dayStartMin: 840}, [dive('B', 12, 40)]);
  await app.start(library);
  await app.tap(/^Shore/);
  await app.sees('Counts the dives of “Boat”.');
  await app.sees('Mon 14 Jun');
  await app.openRow('B');
  await app.sees('Counts 1 earlier dive of “Boat”.');
  await app.tap('Back');
  await app.tap('Alternatives: only one is dived');
  await app.sees('Sun 13 Jun · 02:42');
  await app.tap('Both trips are dived');
  await app.sees('Mon 14 Jun');
  await app.tap('Back');
  await app.tap(/^Boat/);
  await app.sees('“Shore” has a dive before then');
});

test('what is assumed of a newcomer names the gas, and is corrected in a tap', async ({
  app,
}) => {
  const {library, buddies, addTrip} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12'}, [
    THREE[0],
    {...THREE[1], buddies: [{...buddies[0], ...technical([21]).lead}]},
  ]);
  await app.start(library);
  await app.tap(/^Reef/);
  await app.openRow('B');
  await app.sees('as its lead diver did, on EAN32.');
  await app.tap('Buddy: On their own gases');
  await app.sees('depths and times, on Air.');
  await app.tap('Buddy: Sat out');
  await app.sees('Buddy: sat out 1 earlier dive.');
  await app.tap('Buddy: On the lead’s gases');
  await app.sees('as its lead diver did, on EAN32.');
});

test('going up from a lake gives both times, and the trip keeps the pass', async ({
  app,
}) => {
  await app.start(libraryWith([dive('A', 18, 30)], {elevationM: 1800}));
  await app.tap(/^Reef/);
  await app.tap('Going up afterwards');
  await app.enter({'Highest point': 2200});
  await app.sees(/Earliest departure\s*Sat 12 Jun · 09:32/);
  await app.enter({'Highest point': 2400});
  await app.sees('Tissue model Sat 12 Jun · 09:32');
  await app.sees('Flying guideline Sat 12 Jun · 21:32');
  await app.tap('Save');
  await expect(app.control('button', /^Going up to 2,400/)).toContainText(
    '21:32',
  );
});

test('the list opens at today’s trip, and that at today’s dives', async ({
  app,
  page,
}) => {
  const {library, addTrip} = startLibrary();
  for (let year = 2010; year <= 2027; year++) {
    addTrip(
      {name: `Year ${year}`, startDate: `${year}-06-12`},
      Array.from({length: 9}, (_, i) => ({
        ...dive(`D${i}`, 18, 30),
        day: i + 1,
      })),
    );
  }
  await page.clock.setSystemTime(new Date(2027, 5, 19, 8));
  await app.start(library);
  await expect(app.control('button', /^Year 2027.*Today/)).toBeInViewport();
  await app.tap(/^Year 2027/);
  await expect(app.row('D7')).toBeInViewport();
  await app.tap('Back');
  await app.tap('Actions for Year 2027');
  await app.tap('Delete trip');
  await app.tap('Delete');
  await app.sees('17 trips');
  await app.lacks('No trips yet');
  await app.tap(/^Earlier trips/);
  await app.sees('Year 2010');
});

test('a row names the level that its no-stop limit is for', async ({
  app,
  page,
}) => {
  await page.goto('?sample');
  await app.tap(/^Red Sea/);
  await expect(app.row('East wall')).toContainText('14 m: No-stop limit');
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
  await app.tap('Whole trip');
  await app.sees('Oxygen by day');
  await app.lacks(/^Guide$/);
});
