import {named, type Visit} from './guide';

export const divers: Visit = async ({t, at, close, ...guide}) => {
  await guide.start();
  await at('divers', t.divers.title);
  await at('delete-diver', named(t.common.deleteNamed, 'Guide'));
  await at('diver', close, /^Me GF/);
  await at('profile-gas', t.gas.add);
  await at('default-mix', 'EAN36');
  await at('loop-diver', close, guide.checkbox(t.loop.dives));
};

export const settings: Visit = async ({t, at, close, radio, ...guide}) => {
  await guide.start();
  await at('settings', t.settings.title, t.terms.title, radio(/^6\sm/));
  await at('apply-limits', t.replan.title);
  await at('imperial', close, radio(t.settings.imperial));
  await at('stops-to-feet', t.imperialStops.move);
  await at('licences', close, t.licences.title);
};
