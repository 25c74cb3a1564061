import {dive, startLibrary, technical} from '../../dev/library-builder';
import {isoDateTime} from '../../models/clock';
import {diveXml, fit, fitOf, square, switchTo, uddfOf} from '../support/logs';
import {expect, libraryWith, test} from './app';

const DAY = [dive('Wall', 28, 20), dive('Arch', 22, 25, 60)];

const choose = async (app, page, name, content) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tap('Choose a file'),
  ]);
  const buffer = Buffer.from(content);
  await chooser.setFiles({name, mimeType: 'application/octet-stream', buffer});
};

test('a dive as dived changes the next one, and keeps its plan', async ({
  app,
}) => {
  await app.start(libraryWith(DAY));
  await app.tap(/^Reef/);
  await app.tap('Actions for Wall');
  await app.tap('As dived…');
  await app.tap('Dived as planned');
  await expect(app.row('Wall')).toContainText('Dived as planned');
  await app.settled();
  await app.lacks('Changed by what was dived');

  await app.tap('Actions for Wall');
  await app.tap('As dived…');
  await app.enter({
    'Started at': '920',
    'Max depth': 32,
    'Bottom time': 30,
    'Surfaced at': '940',
  });
  await app.sees(/Must be at least 30.min after the start/);
  await app.enter({'Surfaced at': '958'});
  await app.sees('GF line crossed');
  await app.tap('Save');
  await expect(app.row('Wall')).toContainText(
    /32.m.*09:20 – 09:58.*Plan: 09:00 · 28.m.*GF line crossed.*By \d+/,
  );
  for (const change of [
    'Starts at: 10:58, not 10:24',
    /^No-stop limit: /,
    /^Fly from: Mon 09:58/,
  ]) {
    await expect(app.control('group', change)).toBeVisible();
  }

  await app.openRow('Wall');
  await expect(app.field('Max depth')).toHaveValue('28');
  await app.enter({'Max depth': 10});
  await app.sees(/Dived: 09:20 · 32.m · 38.min/);
  await app.tap('Save');
  await expect(app.row('Wall')).toContainText(/32.m.*GF line crossed/);

  await app.tap('Edit trip');
  await app.tap(/^Start date/);
  await app.choose('19 June 2027');
  await app.sees('Dives that were already dived move too');
  await app.tap('Save');
  await app.sees('Saturday 19 June');
  await app.tap(/^Undo/);
  await app.sees('Saturday 12 June');
});

test('a buddy who is credited with longer stops of their own is named', async ({
  app,
}) => {
  const {library, addTrip, buddies} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12'}, [
    {
      ...dive('Wall', 40, 22),
      ...technical([28], [50]),
      buddies: [{...buddies[0], ...technical([21]).lead}],
    },
  ]);
  await app.start(library);
  await app.tap(/^Reef/);
  await app.tap('Actions for Wall');
  await app.tap('As dived…');
  await app.sees(/^Buddy: surfaces at \d\d:\d\d, after their own stops/);
  await app.tap('Dived as planned');
  await expect(app.row('Wall')).toContainText(/Buddy 40.m · \d+.min/);

  await app.tap('Actions for Wall');
  await app.tap('As dived…');
  await app.enter({'Bottom time': 23});
  await app.lacks('Over the model’s limit');
  await app.tap(/^All surfaced at/);
  await app.tap('Save');
  await expect(app.row('Wall')).toContainText('Buddy: Over the model’s limit');
});

test('a log is matched to its plan, asks for its gas, and is added once', async ({
  app,
  page,
}) => {
  const file = uddfOf(
    [
      diveXml('2027-06-12T03:10', square(26, 35, '')),
      diveXml('2027-06-12T13:00', square(12, 50, '')),
      diveXml('2027-06-12T15:00', square(12, 50, switchTo('lost'))),
    ],
    [],
  );
  await app.start(libraryWith(DAY));
  await app.tap('Open a dive log');
  await choose(app, page, 'cut.uddf', file.slice(0, -99));
  await app.sees('It is damaged or incomplete');
  await choose(app, page, 'day.uddf', file);
  await app.sees(
    /No. 3: refers to a gas that the file does not define \(lost\)/,
  );
  await app.tap('Correct the clock');
  await app.enter({'Started at': '1900'});
  await app.tap('Done');
  await app.sees('Matches “Wall”, planned for 09:00');
  await expect(app.control('button', 'Add 2 dives')).toBeDisabled();
  await app.choose('EAN36');
  await app.tap('Add 2 dives');
  await expect(app.row('Wall')).toContainText(/26.m.*09:10 – 09:45.*EAN36/);
  await expect(app.row('Dive 3')).toContainText(/19:00.*Not planned/);

  await app.tap('Back');
  await app.tap('Open a dive log');
  await choose(app, page, 'day.uddf', file);
  await app.sees('There is nothing new in this file.');
  expect(await app.stored('dives')).toHaveLength(3);
});

test('a logbook can be cancelled, and a FIT file starts a trip in an empty app', async ({
  app,
  page,
}) => {
  const samples = Array.from({length: 100}, (_, minute) => [minute, 10]);
  const logbook = uddfOf(
    Array.from({length: 1500}, (_, day) =>
      diveXml(isoDateTime(day * 1440), samples),
    ),
  );
  await app.install();
  await app.tap('Open a dive log');
  await choose(app, page, 'all.uddf', logbook);
  await app.sees(/Reading the file: [1-9]/);
  await app.tap('Cancel');
  await choose(
    app,
    page,
    '1234',
    fitOf([fit.gas(0, 32), ...fit.samples(square(24, 40)), fit.zone(2)]),
  );
  await app.tap('Add 1 dive');
  await app.sees('June 2027');
  await expect(app.row('Dive 1')).toContainText(/24.m.*09:00 – 09:40.*EAN32/);
  await app.tap(/^Undo/);
  await app.sees('No trips yet');
});

test("export from a buddy's view writes the buddy's plan", async ({app}) => {
  const {library, addTrip, buddies} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12'}, [
    {...DAY[0], buddies},
    DAY[1],
  ]);
  await app.start(library);
  await app.tap(/^Reef/);
  await app.openRow('Wall');
  await app.choose('Guide');
  await app.tap('Export');
  await app.choose('CSV');
  expect((await app.shared('Export file')).text).toMatch(
    /"Guide",.*,50,85,planned,.*,"Wall"\r\n$/,
  );
  await app.choose('This trip');
  await app.sees('Reef: Arch');
});

test('a quick plan can be exported', async ({app}) => {
  await app.install();
  await app.tap(/^Quick plan/);
  await app.tap('Export');
  expect((await app.shared('Export file')).text).toContain(
    'Trip: Quick plan. Diver: Me.',
  );
});
