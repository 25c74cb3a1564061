import {row, starting, type Visit} from './guide';

export const trips: Visit = async ({t, at, close, menuOf, ...guide}) => {
  await guide.open('?sample');
  await at('trips');
  await at('trip-menu', menuOf('Mountain lake'));
  await at('trip-editor', t.trips.edit, starting(t.trip.startDate));
  await at('delete-trip', close, menuOf('Mountain lake'), t.trips.delete);
  await at('refill', close, menuOf('Red Sea liveaboard'), t.refill.title);
  await at('altitude-trip', close, row('Mountain lake'));
  await at('going-up', starting(t.goingUp.title));
};

export const trip: Visit = async ({t, at, close, menuOf, ...guide}) => {
  await guide.start();
  await at('trip', row('Red Sea liveaboard'));
  await at('flying', starting(t.flying.title));
  // The trip's menu comes first, and then its first day's.
  const name = starting(t.common.actionsFor);
  await at('day-menu', close, guide.page.getByRole('button', {name}).nth(1));
  await at('repeat-day', t.trip.repeatDay);
  await at('dive-menu', close, menuOf('East wall'));
  await at('move-dive', t.trip.transfer);
  await at('no-stop-after', close, menuOf('East wall'), t.trip.noStopAfter);
};
