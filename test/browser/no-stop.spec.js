import {dive} from '../../dev/library-builder';
import {expect, libraryWith, test} from './app';

const limitMin = async (app, cell) => {
  await app.settled();
  return Number(await app.control('button', cell).innerText());
};

test('the table counts this morning’s dive unasked, and a saved cell shows in its trip', async ({
  app,
  page,
}) => {
  const cell = /^18\sm, EAN32/;
  await page.clock.setSystemTime(new Date('2027-06-12T10:00'));
  await app.start(
    libraryWith([dive('Done', 28, 20), dive('Next', 12, 30, 70)], {
      elevationM: 1800,
    }),
  );
  await app.tap('No-stop table');
  await app.sees('Counts 1 earlier dive of “Reef”.');
  await app.lacks('assumes no recent diving');
  const atSea = await limitMin(app, cell);
  await app.tap(/^Use 1,800/);
  await app.sees('Elevation 1,800 m');
  const now = await limitMin(app, cell);
  expect(now).toBeLessThan(atSea);
  await app.pick('Tissues', 'Clean tissues');
  await app.sees('assumes no recent diving');
  expect(await limitMin(app, cell)).toBeGreaterThan(now);

  await app.pick('Tissues', 'Reef');
  await app.pick('After dive', /Done/);
  await expect(app.field('Surface interval')).toHaveValue('1:10');
  await app.tap(cell);
  await app.tap('Save');
  await expect(app.row('Dive 2')).toContainText(/18\sm.*EAN32.*No stops/);
});

test('below 42 m the table goes on for trimix alone', async ({app}) => {
  const library = libraryWith([]);
  Object.assign(library.gases[0], {o2Pct: 21, hePct: 35});
  await app.start(library);
  await app.tap('No-stop table');
  await app.sees('for trimix only');
  expect((await app.table('No-stop table')).join()).toMatch(
    /42 m \d \d –,45 m – \d –,48 m – \d –/,
  );
});
