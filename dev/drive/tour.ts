import type {Page} from '@playwright/test';
import type {Translation} from '../../translation/resources/en';
import {userOn} from './user';

const starting = (text: string) =>
  new RegExp(`^${text.replace(/[.*+?()[\]]/g, '\\$&')}`);

/** Walks the sample data through every screen and sheet, calling `look` at each. */
export const tour = async (
  page: Page,
  t: Translation,
  look: (name: string) => Promise<unknown>,
) => {
  const {press, tap, choose, settled} = userOn(page);
  const {back, close} = t.common;
  const named = (text: string, name: string) => text.replace('{{name}}', name);
  const at = async (name: string, ...taps: (string | RegExp)[]) => {
    for (const each of taps) {
      await tap(each);
    }
    await settled();
    await look(name);
  };

  await page.goto('');
  await page.getByText(t.safety.title).waitFor();
  await at('notice');
  await tap(t.safety.action);
  await page.getByText(t.trips.empty).waitFor();
  await at('empty');
  await page.goto('?sample');
  await page.getByText('Mountain lake').waitFor();
  await at('trips');
  await at('trip-menu', named(t.common.actionsFor, 'Mountain lake'));
  await at('trip-editor', t.trips.edit, starting(t.trip.startDate));
  await at(
    'refill',
    close,
    named(t.common.actionsFor, 'Red Sea liveaboard'),
    t.refill.title,
  );
  await at('divers', close, t.divers.title);
  await at('delete-diver', named(t.common.deleteNamed, 'Guide'));
  await at('diver', close, /^Me GF/);
  await at('profile-gas', t.gas.add);
  await at('settings', close, back, back, t.settings.title);
  await at('licences', t.licences.title);
  await at('backup', back, t.backup.title);
  await at('altitude-trip', back, back, /^Mountain lake \d/);
  await at('trip', back, /^Red Sea liveaboard \d/);
  await press(page.getByText(t.trip.repeat, {exact: true}).first());
  await at('repeat');
  await at('dive-menu', close, named(t.common.actionsFor, 'East wall'));
  await at('planner', close, /^North plateau \d/);
  await at('gas', starting(`${t.gas.decoGas}, EAN50`));
  await at('picker', starting(`${t.cylinder.title},`));
  await choose(/^AL80/);
  await at('tissues', close, t.tissues.open);
  await at('card', back, t.share.open);
  await choose(t.share.slate);
  await at('slate');
  await at('export', back, t.export.title);
  await at('levels', back, t.dive.next, starting(t.options.title));
  await at('starts-at', starting(`${t.dive.startsAt},`));
  await at(
    'team',
    close,
    t.dive.next,
    t.whatIf.title,
    t.longest.title,
    t.shortest.title,
    starting(t.team.title),
  );
};
