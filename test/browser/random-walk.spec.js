import {hurriedUserOn} from '../../dev/drive/hurry';
import {dive, onLoop, technical} from '../../dev/library-builder';
import {backupText} from '../../services/backup-service';
import {diveXml, square, uddfOf} from '../support/logs';
import {seeded} from '../support/random-trips';
import {expect, libraryWith, test} from './app';
import {checkPlanner, checkScreen} from './walk-checks';
import {WAYS} from './walk-ways';

/** Any six seeds in a row share out all the places. WALK_SEEDS names others, as in `7,8`. */
const SHARES = 6;
const SEEDS = (process.env.WALK_SEEDS ?? '1,2,3,4,5,6').split(',').map(Number);
const STEPS_AT_A_PLACE = 15;
const MAX_STEPS_THERE = 40;

const LIKELY = ['15', '20', '24', '30', '45', '85'];
const TYPED = [
  ...LIKELY,
  '',
  '0',
  '5',
  '12,5',
  '70',
  '３０',
  '130',
  '3,000',
  'abc',
  '-1',
];
/** This would change the words that the walk reads. */
const AVOIDED = 'Settings';
const WAY_OUT = [/^Back$/, /^Close$/, /^Discard$/];

const DIVES = [
  {...dive('A', 45, 20), ...technical([21, 35], [50])},
  {...dive('B', 24, 30, 120), ...onLoop([21], [32])},
  dive('C', 18, 40, 120),
];
const LOG = uddfOf([diveXml('2027-06-12T09:10', square(26, 35))]);
const BACKUP = backupText(libraryWith([dive('A', 30, 15)]));

/** The headings and controls of the topmost sheet or screen. */
const controlsOf = async page => {
  const dialogs = page.locator('[aria-modal=true]');
  const top = (await dialogs.count()) ? dialogs.last() : page;
  const all = top.locator(
    ':is(h1, h2, button, input, [role=radio], [role=checkbox]):visible',
  );
  const found = await all.evaluateAll(elements =>
    elements.map(each => ({
      name: each.ariaLabel ?? each.textContent,
      isUsable: !each.matches('h1, h2, [aria-disabled=true]'),
      isInput: each.matches('input'),
      isInvalid: each.ariaInvalid === 'true',
    })),
  );
  return found.map((each, index) => ({...each, target: all.nth(index)}));
};

/** The controls that are furthest along a way, or all if none is on it. */
const along = (way, controls) =>
  way
    .map(wanted => controls.filter(({name}) => wanted.test(name)))
    .findLast(found => found.length) ?? controls;

for (const seed of SEEDS) {
  const places = Object.entries(WAYS).filter(
    (_, index) => index % SHARES === seed % SHARES,
  );

  test(`a random walk never crashes, loses data or shows a stale plan (seed ${seed})`, async ({
    app,
    page,
  }) => {
    test.slow();
    const {pick, chance} = seeded(seed);
    const {press, settled} = await hurriedUserOn(page);
    const diveIds = async () => (await app.stored('dives')).map(({id}) => id);
    const trail = [];
    let controls = [];
    const shows = wanted => controls.some(({name}) => wanted.test(name));
    const usable = () =>
      controls.filter(({name, isUsable}) => isUsable && name !== AVOIDED);

    const look = async () => {
      await settled();
      controls = await controlsOf(page);
      await checkScreen(page, controls);
    };
    const operate = async ({name, target, isInput}, texts = TYPED) => {
      const before = await diveIds();
      const text = pick(...texts);
      trail.push(isInput ? `${name} = ${text}` : name);
      await (isInput ? target.fill(text) : press(target));
      // Only these may take a dive away, and they can be undone.
      if (['Delete', 'Apply'].includes(name)) {
        await app.tap('Undo');
      }
      await expect.poll(diveIds).toEqual(expect.arrayContaining(before));
      await look();
    };
    const goTo = async (place, [sign, ...way]) => {
      for (let step = 0; !shows(sign); step++) {
        expect(step, `steps to ${place}`).toBeLessThan(MAX_STEPS_THERE);
        await operate(pick(...along([...WAY_OUT, ...way], usable())));
      }
    };
    const savePlan = async () => {
      if (shows(/^Run time /) && usable().some(({name}) => name === 'Save')) {
        trail.push('Save');
        await checkPlanner(app, page);
        await look();
        return true;
      }
      return false;
    };
    const restart = async () => {
      trail.push('(restart)');
      await page.reload();
      await app.sees('Create trip');
      await look();
    };

    page.on('filechooser', chooser =>
      chooser.setFiles({
        name: 'file',
        mimeType: 'text/plain',
        buffer: Buffer.from(trail.at(-1) === 'Open a file' ? BACKUP : LOG),
      }),
    );
    await app.start(libraryWith(DIVES));
    await app.sees('Create trip');
    try {
      await look();
      for (const [place, way] of places) {
        await goTo(place, way);
        for (let step = 0; step < STEPS_AT_A_PLACE; step++) {
          await operate(pick(...usable()));
        }
        await (chance(0.25) ? restart() : savePlan());
      }
      // Left to chance alone, a walk might never save a valid plan.
      do {
        await goTo('home', [/^Export all dives$/]);
        await goTo('planner', WAYS.planner);
        await operate(pick(...usable().filter(each => each.isInput)), LIKELY);
      } while (!(await savePlan()));
      await restart();
    } catch (error) {
      console.log(`Seed ${seed} went: ${trail.join(' › ')}`);
      throw error;
    }
  });
}
