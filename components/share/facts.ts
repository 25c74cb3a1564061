import {dequal} from 'dequal';
import {type PlannedDive, planOf, type Surfaced} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import {deepestM} from '../../models/levels';
import {ALTITUDE_FROM_M} from '../../models/trip';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {acclimatisationText, historyLines} from '../plan/history-text';
import {diveName, diverName} from '../plan/names';
import {bottomTimeText} from '../plan/plan-text';
import {warningsOf} from '../plan/team-warnings';
import {verdictOf} from '../plan/verdict';
import {gasFacts, gaugePairs, levelPairs, settingPairs} from './kit-facts';

export interface Subject {
  tripDive: PlannedDive;
  member: number;
  plan: Surfaced;
  divers: DiverProfile[];
}

/** What is in all of these lists, and what is left of each. */
const shared = <T>(lists: T[][]) => {
  const isCommon = (item: T) =>
    lists.every(list => list.some(other => dequal(other, item)));
  return {
    common: lists[0].filter(isCommon),
    own: lists.map(list => list.filter(item => !isCommon(item))),
  };
};

const historyLine = ({t, f}: Locale, tripDive: PlannedDive, member: number) => {
  const {intervalMin} = tripDive.starts[member];
  return intervalMin === null
    ? t('card.firstDive')
    : t(tripDive.index ? 'card.repetitive' : 'card.afterEarlier', {
        number: tripDive.index + 1,
        interval: f.duration(Math.max(0, intervalMin)),
      });
};

/** The small print for these divers: what they share once, and the rest for each. */
export const assumptionsFor = (
  locale: Locale,
  {tripDive, divers}: Pick<Subject, 'tripDive' | 'divers'>,
  members: number[],
) => {
  const {t, f} = locale;
  const {dive, site} = tripDive;
  const kits = members.map(member => dive.team[member]);
  const names = kits.map(kit => diverName(locale, divers, kit.diverId));
  const settings = shared(kits.map(kit => settingPairs(locale, dive, kit)));
  const history = shared(
    members.map(member => [historyLine(locale, tripDive, member)]),
  );
  const hasMinimum = members.some(member =>
    planOf(tripDive, member)?.cylinders.some(use => use.minimum),
  );
  return {
    settings: [
      ...settings.common,
      [t('fields.elevationM'), f.elevation(site.trip.elevationM)],
    ] satisfies LabelledText[],
    divers: names.map((name, index) => ({name, pairs: settings.own[index]})),
    remarks: [
      ...history.common,
      ...history.own.flatMap((lines, index) =>
        lines.map(value => t('common.labelled', {label: names[index], value})),
      ),
      ...historyLines(locale, divers, tripDive),
      ...(site.trip.elevationM > ALTITUDE_FROM_M
        ? [acclimatisationText(locale, site.trip)]
        : []),
      t('card.model'),
      ...(hasMinimum ? [t('card.directAscent')] : []),
    ].join(' '),
  };
};

const outcomePairs = ({t, f}: Locale, plan: Surfaced | null): LabelledText[] =>
  plan ? [[t('plan.cns'), f.load(plan.cnsPct)]] : [];

const factsOf = (
  locale: Locale,
  subject: Subject,
  members: number[],
  figures: LabelledText[],
) => {
  const {f} = locale;
  const {tripDive, member, plan, divers} = subject;
  const {dive, results, site, startMin} = tripDive;
  const assumptions = assumptionsFor(locale, subject, members);
  const gases = shared(
    members.map(each => gasFacts(locale, dive.team[each], results[each])),
  );
  const pairs = shared(
    members.map(each =>
      [
        ...levelPairs(locale, dive, dive.team[each], results[each]),
        ...gaugePairs(locale, results[each]),
        ...outcomePairs(locale, planOf(tripDive, each)),
      ].filter(pair => !figures.some(figure => dequal(figure, pair))),
    ),
  );
  return {
    ...assumptions,
    name: diveName(locale, tripDive),
    date: f.date(startMin),
    subtitle: [
      f.clock(startMin),
      site.trip.name,
      diverName(locale, divers, plan.diverId),
    ]
      .filter(Boolean)
      .join(f.dot),
    figures,
    gases: gases.common,
    pairs: pairs.common,
    messages: verdictOf(locale, divers, tripDive, member),
    cautions: warningsOf(locale, divers, results, 'caution').map(
      ({title}) => title,
    ),
    /** What sets each apart; empty for one diver. */
    divers: (members.length > 1 ? assumptions.divers : []).map(
      (diver, index) => ({
        name: diver.name,
        gases: gases.own[index],
        pairs: [...pairs.own[index], ...diver.pairs],
      }),
    ),
  };
};

export type Facts = ReturnType<typeof factsOf>;

/** All that the card and its text say around the table, for the whole team. */
export const cardFacts = (locale: Locale, subject: Subject): Facts => {
  const {t, f} = locale;
  const {dive} = subject.tripDive;
  return factsOf(
    locale,
    subject,
    dive.team.map((_, member) => member),
    [
      [t('dive.maxDepth'), f.depth(deepestM(dive))],
      [t('dive.bottomTime'), bottomTimeText(locale, dive)],
      [t('plan.runTime'), f.time(subject.plan.totalRunTimeMin)],
    ],
  );
};

/** The same for one diver's slate, as a picture, as text and on paper. */
export const slateFacts = (locale: Locale, subject: Subject): Facts => {
  const {t, f} = locale;
  const {dive} = subject.tripDive;
  const isOneLevel = dive.levels.length === 1;
  const facts = factsOf(
    locale,
    subject,
    [subject.member],
    [
      [
        t(isOneLevel ? 'table.depth' : 'dive.maxDepth'),
        f.depth(deepestM(dive)),
      ],
      [
        t(isOneLevel ? 'card.leaveAt' : 'dive.bottomTime'),
        bottomTimeText(locale, dive),
      ],
      ...gaugePairs(locale, subject.plan),
    ],
  );
  return dive.team.length > 1 && dive.options.sharedSchedule
    ? {...facts, remarks: `${t('whatIf.forWhoever')} ${facts.remarks}`}
    : facts;
};
