import {row, type Visit} from './guide';

export const sharing: Visit = async ({t, at, back, close, ...guide}) => {
  const trip = 'Red Sea liveaboard';
  await guide.start();
  await at('card', row(trip), row('Deep wreck'), t.share.open);
  await at('slate', guide.radio(t.share.slate));
  await at('print', t.pdf.open);
  await Promise.all([
    guide.page.waitForEvent('download'),
    guide.tap(t.pdf.share),
  ]);
  await at('export', back, back, t.export.title);
  await at('fill-list', back, back, guide.menuOf(trip), t.fills.title);
  await at('fill-picture', t.fills.asPicture);
  const lines = guide.page.getByRole('button', {name: /^21\/35/});
  await at('blender', close, lines.first());
};
