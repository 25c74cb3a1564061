import {dive, technical} from '../../dev/library-builder';
import {chainOf, planAtOnce} from '../../engine/trip/chain';
import {planOf} from '../../engine/trip/trip-dive';
import {roundUp} from '../../format/rounding';
import {readNumber} from '../../format/typed-number';
import {byId} from '../../models/library';
import {seeded} from '../support/random-trips';
import {expect, test} from './app';

const STEPS = 150;
const TYPED = [
  '',
  '0',
  '5',
  '12,5',
  '18',
  '25',
  '33',
  '45',
  '70',
  '３０',
  '130',
  '3,000',
  'abc',
  '-1',
];
const LIKELY = ['15', '20', '24', '30', '45', '85'];
/** These would change the words that the walk reads, or wait for a file. */
const AVOIDED = ['Settings', 'Open a file'];

const DIVES = [
  {...dive('A', 45, 20), ...technical([21, 35], [50])},
  dive('B', 24, 30, 120),
  dive('C', 18, 40, 120),
];

/** The controls of the topmost sheet or screen. */
const controlsOf = async page => {
  const dialogs = page.locator('[aria-modal=true]');
  const top = (await dialogs.count()) ? dialogs.last() : page;
  return top.locator(
    ':is(button, input, [role=radio], [role=checkbox]):not([aria-disabled=true]):visible',
  );
};

/** Left to chance alone, the walk would seldom reach a valid plan. */
const purposeful = (controls, isPlanner) =>
  [
    ({name}) => name === 'Discard',
    ({name}) => name === 'Close',
    ({isInvalid}) => isPlanner && isInvalid,
    ({isInput}) => isPlanner && isInput,
    ({name}) => / m\d\d:\d\d|Elevation.*dives?$|^Add dive$/.test(name),
    ({name}) => name === 'Back',
  ]
    .map(wanted => controls.filter(wanted))
    .find(found => found.length) ?? controls;

/** Saves what the planner shows, and plans it again from the stored files. */
const checkPlanner = async (app, page) => {
  await page.waitForTimeout(150);
  const [, position] = (await app.text(/^Dive \d+ of/).innerText()).split(' ');
  const members = await page
    .getByRole('radiogroup', {name: 'Diver shown'})
    .getByRole('radio')
    .evaluateAll(all => all.map(each => each.ariaChecked));
  const depth = await page
    .getByRole('textbox', {name: /^(Max|Level 1) depth/})
    .inputValue();
  const shown = (await app.table()).flatMap(
    row => row.match(/(\d+) min (\d+)/)?.[0] ?? [],
  );
  const status = await app.status.getAttribute('aria-label');
  await app.tap('Save');
  await app.sees('Add dive');

  const title = await page.getByRole('heading', {level: 1}).innerText();
  const trips = (await app.stored('trips')).filter(trip => trip.name === title);
  const dives = byId(await app.stored('dives'));
  const settings = await app.stored('settings');
  const fresh = trips.flatMap(trip => {
    const tripDive = planAtOnce(chainOf(trip, dives, settings))[position - 1];
    const plan =
      tripDive && planOf(tripDive, Math.max(0, members.indexOf('true')));
    return {
      depthM: tripDive?.dive.maxDepthM,
      runTime: plan ? `${roundUp(plan.totalRunTimeMin)}\u00a0min` : '–',
      stops: (plan?.stops ?? []).map(
        stop => `${stop.timeMin} min ${roundUp(stop.runTimeMin)}`,
      ),
    };
  });
  expect(fresh).toContainEqual({
    depthM: readNumber(depth).value,
    runTime: status.match(/Run time (.*?),/)[1],
    stops: shown,
  });
};

for (const seed of [1, 2, 3]) {
  test(`a random walk never crashes, loses data or shows a stale plan (seed ${seed})`, async ({
    app,
    page,
  }) => {
    test.slow();
    const random = seeded(seed);
    const any = items => random.pick(...items);
    await app.openDive(DIVES);
    let saved = await app.stored('dives');
    let checks = 0;

    for (let step = 0; step < STEPS; step++) {
      const controls = await controlsOf(page);
      const names = await controls.evaluateAll(all =>
        all.map((each, index) => ({
          index,
          name: each.ariaLabel ?? each.textContent,
          isInput: each.tagName === 'INPUT',
          isInvalid: each.ariaInvalid === 'true',
        })),
      );
      const isPlanner = names.some(({name}) => name.startsWith('Run time '));
      const luck = random.int(0, 99) / 100;
      const allowed = names.filter(each => !AVOIDED.includes(each.name));
      const {index, name, isInput} = any(
        luck > 0.6 ? purposeful(allowed, isPlanner) : allowed,
      );

      if (luck < 0.02) {
        await page.reload();
        await app.sees('Create trip');
      } else if (
        isPlanner &&
        luck < 0.25 &&
        names.some(each => each.name === 'Save')
      ) {
        await checkPlanner(app, page);
        checks++;
      } else if (isInput) {
        await controls.nth(index).fill(any(luck > 0.6 ? LIKELY : TYPED));
      } else {
        await controls.nth(index).click();
      }
      await page.waitForTimeout(120);
      await app.settled();

      await app.lacks('Something went wrong');
      await app.lacks(/Could not save|NaN|undefined/);
      const now = await app.stored('dives');
      if (name !== 'Delete') {
        expect(now.map(({id}) => id)).toEqual(
          expect.arrayContaining(saved.map(({id}) => id)),
        );
      }
      saved = now;
    }
    expect(checks).toBeGreaterThan(0);
  });
}
