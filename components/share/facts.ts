import {dequal} from 'dequal';
import {type PlannedDive, planOf, type Surfaced} from '../../engine';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import {deepestM} from '../../models/levels';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {diveName, diverName} from '../plan/names';
import {bottomTimeText} from '../plan/plan-text';
import {warningsOf} from '../plan/team-warnings';
import {verdictOf} from '../plan/verdict';
import {assumptionsFor} from './assumptions';
import {alike, shared} from './in-common';
import {gasFacts, gaugePairs, levelPairs} from './kit-facts';

export interface Subject {
  tripDive: PlannedDive;
  member: number;
  plan: Surfaced;
  divers: DiverProfile[];
}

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
  const assumptions = assumptionsFor(locale, divers, tripDive, members);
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
    /** The other gases, once for all who carry the same. */
    kits: alike(gases.own, assumptions.divers).map(({names, list}) => ({
      name: names.join(f.dot),
      gases: list,
    })),
    pairs: pairs.common,
    messages: verdictOf(locale, divers, tripDive, member),
    cautions: warningsOf(
      locale,
      divers,
      members.map(each => results[each]),
      'caution',
    ).map(({title}) => title),
    /** What sets each apart; empty for one diver. */
    divers: (members.length > 1 ? assumptions.divers : []).map(
      (diver, index) => ({
        name: diver.name,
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

/** A team's slate says first for whom its cases hold. */
export const slateRemarks = (
  {t}: Locale,
  {team, options}: Dive,
  remarks: string,
) =>
  team.length > 1 && options.sharedSchedule
    ? `${t('whatIf.forWhoever')} ${remarks}`
    : remarks;

/** All that is said around the tables of one diver's slate, as a picture, as text and on paper. */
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
  return {...facts, remarks: slateRemarks(locale, dive, facts.remarks)};
};
