import type {Segment, WhatIf} from '../../engine';
import {UNIT_SPACE} from '../../format';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {loopColumns, tableText} from '../plan/table-text';
import {sideBySideLines} from '../sidebyside/text';
import {contingencyTables} from './contingencies';
import {cardFacts, type Facts, slateFacts, type Subject} from './facts';
import type {GasFact} from './kit-facts';

export const pairLine = ({t}: Locale, [label, value]: LabelledText) =>
  t('common.labelled', {label, value});

/** On one line. */
export const pairsText = ({f}: Locale, pairs: LabelledText[]) =>
  pairs.map(pair => pair.join(UNIT_SPACE)).join(f.dot);

export const gasLines = (locale: Locale, gases: GasFact[]) =>
  gases.flatMap(({label, cylinders}) =>
    cylinders.map(cylinder => pairLine(locale, [label, cylinder])),
  );

export const messageLines = ({kind, title, text = ''}: Message) =>
  [kind === 'danger' ? `▲ ${title}` : title ?? '', ...text.split('\n')].filter(
    Boolean,
  );

export const paragraphsText = (paragraphs: string[][]) =>
  paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');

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

const textAround = (locale: Locale, facts: Facts, tables: string[][]) => {
  const line = (pair: LabelledText) => pairLine(locale, pair);
  return paragraphsText([
    [facts.name, facts.date + locale.f.dot + facts.subtitle],
    facts.figures.map(line),
    [...gasLines(locale, facts.gases), ...facts.pairs.map(line)],
    ...facts.kits.map(({name, gases}) => [name, ...gasLines(locale, gases)]),
    ...facts.messages.map(messageLines),
    ...tables,
    facts.cautions,
    facts.divers.map(({name, pairs}) =>
      pairs.length ? line([name, pairsText(locale, pairs)]) : name,
    ),
    [...facts.settings.map(line), facts.remarks],
    [locale.t('safety.text')],
  ]);
};

export const cardText = (locale: Locale, subject: Subject): string => {
  const {plan} = subject;
  return textAround(locale, cardFacts(locale, subject), [
    plan.bailout
      ? [
          ...sideBySideLines(locale, loopColumns(locale, plan, plan.bailout)),
          locale.t('sideBySide.key'),
        ]
      : tableLines(locale, plan.segments),
  ]);
};

export const slateText = (
  locale: Locale,
  subject: Subject,
  cases: WhatIf[],
): string =>
  textAround(locale, slateFacts(locale, subject), [
    [locale.t('sideBySide.key')],
    ...contingencyTables(locale, subject, cases).map(({title, columns}) => [
      title,
      ...sideBySideLines(locale, columns),
    ]),
  ]);
