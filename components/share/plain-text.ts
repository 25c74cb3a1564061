import {planOf, type Segment, type WhatIf} from '../../engine';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {tableText} from '../plan/table-text';
import {concernsText, variationName} from '../plan/what-if-text';
import {factsOf, type Subject} from './facts';

/** Chat apps use proportional fonts, so each row labels its own figures. */
const tableLines = (locale: Locale, segments: Segment[]) =>
  tableText(locale, segments).map(row =>
    [
      row.depth,
      row.isStop && row.stop,
      row.gas,
      row.remark,
      `${locale.t('plan.runTime')} ${row.runTime}`,
    ]
      .filter(Boolean)
      .join(locale.f.dot),
  );

/** The card as text, with the slate's cases if they are given. */
export const plainText = (
  locale: Locale,
  subject: Subject,
  cases: WhatIf[] = [],
): string => {
  const {t} = locale;
  const {tripDive, member, plan} = subject;
  const facts = factsOf(locale, subject);
  const line = ([label, value]: LabelledText) =>
    t('common.labelled', {label, value});
  return [
    [facts.name, `${facts.date}${locale.f.dot}${facts.subtitle}`],
    [
      ...facts.figures.map(line),
      line([t('dive.gases'), facts.gases.map(({label}) => label).join(' | ')]),
    ],
    ...facts.messages.map(({kind, title, text}) =>
      [kind === 'danger' ? `▲ ${title}` : title, text].filter(Boolean),
    ),
    tableLines(locale, plan.segments),
    ...cases.map(each => {
      const varied = each.tripDive && planOf(each.tripDive, member);
      const concerns = concernsText(locale, each.tripDive, member);
      return [
        line([
          t('whatIf.title'),
          variationName(locale, tripDive.dive, each.variation),
        ]),
        ...(concerns ? [`▲ ${concerns}`] : []),
        ...(varied ? tableLines(locale, varied.segments) : []),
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
