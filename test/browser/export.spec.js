import {dive, technical} from '../../dev/library-builder';
import {de} from '../../translation/resources/de';
import {expect, libraryWith, test} from './app';

const WALL = {...dive('Wall', 45, 25, 180), ...technical([21, 35], [50])};

test('a failed export keeps the screen', async ({app}) => {
  await app.openDive([WALL]);
  await app.tap('Export');
  await app.setFaults('fail-writes');
  await app.tap('Export file');
  await app.sees('Export failed');
  await app.setFaults('');
  expect((await app.shared('Export file')).name).toBe('2027-06-12-Wall.uddf');
});

test('an export is the same in German and imperial as in English and metric', async ({
  app,
}) => {
  const library = libraryWith([dive('First', 20.5, 30), WALL]);
  const exported = async (settings, all, action) => {
    await app.start({...library, settings: {...library.settings, ...settings}});
    await app.tap(all);
    const uddf = (await app.shared(action)).text.replace(
      /<generator>.*<\/generator>/s,
      '',
    );
    await app.choose('CSV');
    return [uddf, (await app.shared(action)).text];
  };
  const plain = await exported({}, 'Export all dives', 'Export file');
  expect(plain[0]).toContain('<greatestdepth>20.5</greatestdepth>');
  expect(
    await exported(
      {language: 'de', units: 'imperial'},
      de.trips.exportAll,
      de.export.action,
    ),
  ).toEqual(plain);
});
