import {row, starting, type Visit} from './guide';

export const quickPlan: Visit = async ({t, at, back, close, ...guide}) => {
  await guide.open();
  await at('notice');
  await at('empty', t.safety.action);
  await at('no-divers', t.divers.title);
  await at('no-stop', back, t.noStop.title);
  await at('quick-plan', back, starting(t.quickPlan.title));
  await at('site', starting(t.quickPlan.title));
  await at('bottom-gas', close, starting(`${t.gas.bottomGas},`));
  await at('cylinders', t.gas.edit, t.cylinder.moreBottom, t.cylinder.addStage);
  await at('discard', close);
  await at('first-profile', t.leave.discard, t.quickPlan.toTrip);
  await guide.tap(t.common.save);
  await guide.page.getByRole('dialog').getByRole('textbox').waitFor();
  await at('to-trip');
};

export const planner: Visit = async ({t, at, back, close, ...guide}) => {
  await guide.start();
  await at('planner', row('Red Sea liveaboard'), row('North plateau'));
  await at('dive-name', /^North plateau/);
  await at('add-gas', close, t.gas.add);
  await at('gas', close, starting(`${t.gas.decoGas}, EAN50`));
  await at('picker', starting(`${t.cylinder.title},`));
  await at('use-profile', guide.radio(/^AL80/), close, t.refill.use);
  await at('later-dive', close, t.dive.next);
  await at('starts-at', starting(`${t.dive.startsAt},`));
  await at('levels', close, starting(t.levels.title));
  await at('options', close, starting(t.options.title));
  await guide.tap(close);
  await guide.type(t.fields.gfHigh, '');
  await at('invalid');
  await at('leave', back);
};

export const team: Visit = async ({t, at, close, ...guide}) => {
  await guide.start();
  await guide.tap(row('Red Sea liveaboard'), row('Deep wreck'));
  await at('team-planner', guide.radio(/^Buddy/));
  await at('team', starting(t.team.title));
  await at('save-to-profile', close, t.refill.save);
  await at('solo', close, t.dive.next, starting(t.team.title));
  await at('add-buddy', t.team.add, guide.checkbox('Guide'));
};

export const rebreather: Visit = async ({t, at, close, ...guide}) => {
  await guide.start();
  await at('loop-trip', row('Rebreather wrecks'));
  await at('loop-planner', row('Freighter'));
  const gases = guide.page.getByRole('group', {name: t.gas.gases, exact: true});
  await at('rebreather', gases.getByRole('button').first());
  await at('bailout', close, gases.getByRole('button').nth(1));
  await at('loop-card', close, t.share.open);
  await at('loop-slate', guide.radio(t.share.slate));
};

export const explore: Visit = async ({t, at, back, close, ...guide}) => {
  await guide.start();
  await guide.tap(row('Red Sea liveaboard'), row('North plateau'));
  await at('tissues', t.tissues.open, t.tissues.table);
  await at('compare', back, t.compare.title, /30\/70/, /50\/80/);
  await at('range', back, t.range.title);
  await at('range-cell', /^51\sm/);
  await guide.tap(close, back, starting(t.whatIf.title));
  await at('what-if', starting(t.whatIf.both));
  await at('longest', close, t.longest.title, guide.checkbox(t.longest.cap));
  await at('shortest', close, t.dive.next, t.shortest.title);
};
