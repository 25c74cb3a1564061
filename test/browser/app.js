import {readFile} from 'node:fs/promises';
import {expect, test as base} from '@playwright/test';
import {dataFiles, filesOf, storeFiles} from '../../dev/drive/store';
import {userOn} from '../../dev/drive/user';
import {startLibrary} from '../../dev/library-builder';

export {expect};

/** The divers Me, Buddy and Guide, and one trip, "Reef", of these dives. */
export const libraryWith = (dives, trip) => {
  const {library, addTrip} = startLibrary();
  addTrip({name: 'Reef', startDate: '2027-06-12', ...trip}, dives);
  return library;
};

const appOn = page => {
  const user = userOn(page);
  const {tap, enter} = user;
  const text = wanted => page.getByText(wanted).filter({visible: true});
  const status = page.getByTestId('status');

  const app = {
    ...user,
    text,
    status,
    sees: wanted => expect(text(wanted).first()).toBeVisible(),
    lacks: wanted => expect(text(wanted)).toHaveCount(0),
    runsFor: minutes =>
      expect(status).toHaveAccessibleName(new RegExp(` ${minutes}\\smin,`)),

    install: async () => {
      await page.goto('');
      await tap('I understand');
    },
    /** `texts` replace whole files. */
    start: async (library, texts) => {
      await storeFiles(page, {...filesOf(library), ...texts});
      await page.goto('');
    },
    openDive: async (dives, trip) => {
      await app.start(libraryWith(dives, trip));
      await tap(/^Reef/);
      await app.openRow(dives.at(-1).name);
    },
    row: name => user.control('button', new RegExp(`^${name} \\d`)),
    openRow: name => user.press(app.row(name)),
    createTrip: async (name = 'Reef') => {
      await tap('Create trip');
      await enter({Name: name});
      await tap('Save');
    },
    /** From a new install to the planner, with a new diver's defaults. */
    firstDive: async (depth, time) => {
      await app.install();
      await app.createTrip();
      await tap('Add dive');
      await tap('Save');
      await enter({'Max depth': depth, 'Bottom time': time});
    },

    /** A table without its heads, a row a line. */
    table: async (name = 'Stop table') => {
      await user.settled();
      const rows = await user
        .control('table', name)
        .getByRole('row')
        .allInnerTexts();
      return rows.slice(1).map(row => row.replace(/\s+/g, ' ').trim());
    },
    /** Once a save's marker is gone, its staged file is the data. */
    stored: async collection => {
      const files = await dataFiles(page);
      const staged =
        'saving' in files ? null : files[`${collection}.next.json`];
      return JSON.parse(staged ?? files[`${collection}.json`]).data;
    },
    setFaults: query =>
      page.evaluate(to => history.replaceState(null, '', `?${to}`), query),
    /** What a button hands to the share sheet. */
    shared: async button => {
      const [file] = await Promise.all([
        page.waitForEvent('download'),
        tap(button),
      ]);
      const bytes = await readFile(await file.path());
      return {name: file.suggestedFilename(), bytes, text: String(bytes)};
    },
  };
  return app;
};

/** Every test also fails on a page error, or on any request to another origin. */
export const test = base.extend({
  app: ({page}, provide) => provide(appOn(page)),
  page: async ({page, context, baseURL}, provide) => {
    const problems = [];
    await context.route(
      url => url.origin !== new URL(baseURL).origin,
      route => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', socket => problems.push(`Socket to ${socket.url()}`));
    page.on('pageerror', error => problems.push(error.stack));
    page.on(
      'console',
      line => line.type() === 'error' && problems.push(line.text()),
    );
    await provide(page);
    expect(problems).toEqual([]);
  },
});
