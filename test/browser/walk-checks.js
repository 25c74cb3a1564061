import {chainOf, planAtOnce, planOf, tableOf} from '../../engine';
import {roundUp} from '../../format/rounding';
import {readNumber} from '../../format/typed-number';
import {expect} from './app';

const BROKEN =
  /Something went wrong|Could not (save|be read|share)|Cannot open|Export failed|NaN|Infinity|∞|undefined|{{/;
const SHARING = ['Share card', 'Export', 'Save', 'To trip', 'PDF'];

/** What holds after every step. `controls` are those of the topmost sheet or screen. */
export const checkScreen = async (page, controls) => {
  const text = await page.locator('body').innerText();
  const lines = [...text.split('\n'), ...controls.map(({name}) => name)];
  expect(lines.filter(line => BROKEN.test(line))).toEqual([]);

  if (controls.some(({isInvalid}) => isInvalid)) {
    expect(
      controls.filter(({name, isUsable}) => isUsable && SHARING.includes(name)),
    ).toEqual([]);
    expect(controls.filter(({name}) => /^Run time \d/.test(name))).toEqual([]);
  }
};

/** Saves what the planner shows, and plans it again from the stored files. */
export const checkPlanner = async (app, page) => {
  const depth = await app.field('(Max|Level 1) depth').inputValue();
  const status = await app.status.last().getAttribute('aria-label');
  // A loop's stops stand in another table, beside its bailout.
  const isOpenCircuit = await app.control('table', 'Stop table').isVisible();
  const rows = isOpenCircuit ? await app.table() : [];
  const main = await page.getByRole('main').elementHandle();
  await app.tap('Save');
  await main.waitForElementState('hidden');

  const trips = await app.stored('trips');
  const library = {trips, dives: await app.stored('dives')};
  const fresh = trips
    .flatMap(trip => planAtOnce(chainOf(trip, library)))
    .flatMap(tripDive =>
      tripDive.dive.team.map((_, member) => {
        const plan = planOf(tripDive, member);
        return {
          depthM: tripDive.dive.levels[0].depthM,
          runTime: plan ? `${roundUp(plan.totalRunTimeMin)}\u00a0min` : '–',
          stops: (plan && !plan.bailout ? tableOf(plan.segments) : [])
            .filter(({kind, timeMin}) => kind !== 'level' && timeMin > 0)
            .map(
              row => `${roundUp(row.timeMin)} min ${roundUp(row.runTimeMin)}`,
            ),
        };
      }),
    );
  const plain = text => text.replace(/(?<=\d),(?=\d)/g, '');
  expect(fresh).toContainEqual({
    depthM: readNumber(depth).value,
    runTime: plain(status).match(/Run time (.*?),/)[1],
    stops: rows.flatMap(row => plain(row).match(/\d+ min \d+/) ?? []),
  });
};
