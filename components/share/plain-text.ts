import type {WhatIf} from '../../engine/explore/what-if';
import type {Segment} from '../../engine/segments';
import {planOf} from '../../engine/trip/leg';
import type {LabelledText} from '../generic/Figures';
import type {Words} from '../generic/words';
import {concernsText, variationName} from '../plan/messages';
import {tableText} from '../plan/table-text';
import {factsOf, type Subject} from './facts';

/** Chat apps use proportional fonts, so each row labels its own figures. */
const tableLines = (words: Words, segments: Segment[]) =>
  tableText(words, segments).map(row =>
    [
      row.depth,
      row.isStop && row.stop,
      row.gas,
      row.remark,
      `${words.t('plan.runTime')} ${row.runTime}`,
    ]
      .filter(Boolean)
      .join(words.f.dot),
  );

/** The card as text, with the slate's cases if they are given. */
export const plainText = (
  words: Words,
  subject: Subject,
  cases: WhatIf[] = [],
): string => {
  const {t} = words;
  const {leg, member, plan} = subject;
  const facts = factsOf(words, subject);
  const line = ([label, value]: LabelledText) =>
    t('common.labelled', {label, value});
  return [
    [facts.name, `${facts.date}${words.f.dot}${facts.subtitle}`],
    [
      ...facts.figures.map(line),
      line([t('dive.gases'), facts.gases.map(({label}) => label).join(' | ')]),
    ],
    ...facts.messages.map(({kind, title, text}) =>
      [kind === 'danger' ? `▲ ${title}` : title, text].filter(Boolean),
    ),
    tableLines(words, plan.segments),
    ...cases.map(each => {
      const varied = each.leg && planOf(each.leg, member);
      const concerns = concernsText(words, each.leg, member);
      return [
        line([
          t('whatIf.title'),
          variationName(words, leg.dive, each.variation),
        ]),
        ...(concerns ? [`▲ ${concerns}`] : []),
        ...(varied ? tableLines(words, varied.segments) : []),
      ];
    }),
    facts.cautions,
    facts.divers.map(line),
    [...facts.conditions.map(line), ...facts.remarks],
    [t('safety.text')],
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
};
