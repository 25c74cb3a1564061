import type {RangeTable, Work} from '../../engine';
import {UNIT_SPACE} from '../../format';
import type {DiverProfile} from '../../models/diver';
import type {Line, Panel, Section} from '../../services/pdf/printout';
import {comparisonOf} from '../compare/text';
import type {Locale} from '../generic/locale';
import {diveName, gradientsName} from '../plan/names';
import {rangeKey, rangeText} from '../range/text';
import {assumptionsFor} from '../share/assumptions';
import {contingencyTables} from '../share/contingencies';
import {
  type Facts,
  slateFacts,
  slateRemarks,
  type Subject,
} from '../share/facts';
import {gasLines, messageLines, pairLine, pairsText} from '../share/plain-text';
import {inTables} from '../sidebyside/text';
import type {DiveContents} from './contents';
import {runTimesTable, stopsTable} from './tables';

export const plainLines = (texts: string[]): Line[] =>
  texts.map(text => ({text}));

/** The first slate says what is carried and what is wrong. The others only add a table. */
const withBriefing = (locale: Locale, facts: Facts, panel: Panel): Panel => ({
  ...panel,
  title: facts.name,
  above: [
    ...plainLines(gasLines(locale, facts.gases)),
    ...plainLines(facts.pairs.map(pair => pairLine(locale, pair))),
    ...facts.messages.flatMap(message =>
      messageLines(message).map((text, index) => ({
        text,
        isBold: index === 0 && message.title !== undefined,
      })),
    ),
  ],
  below: [
    ...(panel.below ?? []),
    ...plainLines(facts.cautions.map(caution => `! ${caution}`)),
  ],
});

const rangePanels = (
  locale: Locale,
  {tripDive, member, divers}: Subject,
  table: RangeTable,
  hasStops: boolean,
): Panel[] => {
  const range = rangeText(locale, divers, tripDive, member, table);
  const key = rangeKey(locale, divers, tripDive.dive, member);
  return [
    {title: locale.t('range.title'), ...runTimesTable(locale, range, key)},
    ...(hasStops ? range.rows : []).map(({depth, cells}) => ({
      title: depth,
      ...stopsTable(
        locale,
        cells.map((cell, index) => ({
          head: range.times[index],
          plan: cell?.tripDive.results[member] ?? null,
          dangers: cell?.dangers,
        })),
      ),
    })),
  ];
};

const panelsOf = (
  locale: Locale,
  divers: DiverProfile[],
  {tripDive, range, hasRangeStops, variants}: DiveContents,
  {member, plan, cases}: DiveContents['slates'][number],
): Panel[] => {
  const {t, f} = locale;
  const subject = {tripDive, member, plan, divers};
  const facts = slateFacts(locale, subject);
  const panels = contingencyTables(locale, subject, cases).flatMap(
    ({title, columns}) =>
      inTables(columns).map(
        (some): Panel => ({
          title,
          figures: facts.figures,
          ...stopsTable(locale, some),
        }),
      ),
  );
  if (range) {
    panels.push(...rangePanels(locale, subject, range, hasRangeStops));
  }
  if (variants.length) {
    const {columns, totals} = comparisonOf(
      locale,
      divers,
      variants,
      plan.diverId,
    );
    panels.push({
      title: t('compare.title'),
      // Paper has no list of the variants, so its heads say all that differs.
      ...stopsTable(
        locale,
        columns.map(each => ({...each, head: each.name})),
        totals,
      ),
    });
  }
  const gradients = `${t('plan.gf')}${UNIT_SPACE}${gradientsName(
    tripDive.dive.team[member],
  )}`;
  // Once cut out, each must still say whose it is.
  const [first, ...rest] = panels.map(panel => ({
    ...panel,
    title: facts.name + f.dot + panel.title,
    subtitle: [facts.date, facts.subtitle, gradients].join(f.dot),
  }));
  return [withBriefing(locale, facts, first), ...rest];
};

/** One dive's slates, with what they assume at the foot of each page. */
export function* slateSection(
  locale: Locale,
  divers: DiverProfile[],
  contents: DiveContents,
): Work<Section> {
  const {t, f} = locale;
  const {tripDive, slates} = contents;
  const panels = [];
  for (const slate of slates) {
    panels.push(...panelsOf(locale, divers, contents, slate));
    yield;
  }
  const assumptions = assumptionsFor(
    locale,
    divers,
    tripDive,
    slates.map(slate => slate.member),
  );
  return {
    title: diveName(locale, tripDive) + f.dot + f.day(tripDive.startMin),
    kind: 'slates',
    panels,
    footer: [
      ...plainLines([
        pairsText(locale, assumptions.settings),
        ...assumptions.divers
          .filter(({pairs}) => pairs.length)
          .map(({name, pairs}) =>
            pairLine(locale, [name, pairsText(locale, pairs)]),
          ),
        slateRemarks(locale, tripDive.dive, assumptions.remarks),
      ]),
      {text: t('safety.text'), isBold: true},
    ],
  };
}
