import {type PlanResult, type TripDive, type Warning} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import type {Locale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {diveName, diverName} from './names';
import {wordWarning} from './warning-text';

type Warned = Pick<PlanResult, 'diverId' | 'warnings'>;

/** What harms soonest comes first. The rest keep the engine's order. */
const WORST_FIRST: Warning['code'][] = [
  'outOfRange',
  'hypoxic',
  'hypoxicAtSurface',
  'ppO2High',
  'gasShort',
  'noBailout',
  'bailoutUnbreathable',
  'bailoutShort',
  'cns',
];

const rankOf = ({code}: Warning) =>
  WORST_FIRST.indexOf(code) + 1 || WORST_FIRST.length + 1;

type Worded = Required<Message> & {diverId: string; code: Warning['code']};

const groupedBy = (part: 'title' | 'text', all: Worded[]) =>
  [...new Set(all.map(each => each[part]))].map(words =>
    all.filter(each => each[part] === words),
  );

/** The warnings of one severity, the worst first. In a team, each is said once and names whom it concerns. */
export const warningsOf = (
  locale: Locale,
  divers: DiverProfile[],
  results: Warned[],
  severity: Warning['severity'],
): Required<Message>[] => {
  const worded = results
    .flatMap(({diverId, warnings}) =>
      warnings.map(warning => ({diverId, warning})),
    )
    .filter(({warning}) => warning.severity === severity)
    .sort((a, b) => rankOf(a.warning) - rankOf(b.warning))
    .map(({diverId, warning}) => ({
      ...wordWarning(locale, warning),
      diverId,
      code: warning.code,
    }));
  const namesIn = (group: Worded[]) => {
    const ids = [...new Set(group.map(each => each.diverId))];
    return ids.length > 2 && ids.length === results.length
      ? locale.t('team.everyone')
      : ids.map(id => diverName(locale, divers, id)).join(locale.f.dot);
  };
  const named = (group: Worded[], value: string) =>
    locale.t('common.labelled', {label: namesIn(group), value});

  return groupedBy('title', worded).map(group => ({
    kind: severity,
    // All have the overlap of whoever is still under water.
    title:
      results.length > 1 && group[0].code !== 'overlap'
        ? named(group, group[0].title)
        : group[0].title,
    text: groupedBy('text', group)
      .map(some =>
        namesIn(some) === namesIn(group)
          ? some[0].text
          : named(some, some[0].text),
      )
      .join('\n'),
  }));
};

const blockedMessage = (
  locale: Locale,
  {site}: TripDive,
  blocker: NonNullable<TripDive['blockedBy']>,
): Required<Message> => {
  const {t, f} = locale;
  const name = diveName(locale, blocker);
  return {
    kind: 'danger',
    title: t('plan.blocked', {
      name:
        blocker.site.trip.id === site.trip.id
          ? name
          : blocker.site.trip.name + f.dot + name,
    }),
    text: t('plan.blockedText'),
  };
};

/** A dive's dangers, or why it has no plan. */
export const dangersOf = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: TripDive,
): Required<Message>[] => {
  const {t} = locale;
  const {blockedBy, results} = tripDive;
  if (blockedBy) {
    return [blockedMessage(locale, tripDive, blockedBy)];
  }
  return results[0]?.kind === 'invalid'
    ? [{kind: 'danger', title: t('plan.checkInput'), text: t('fault.stored')}]
    : warningsOf(locale, divers, results, 'danger');
};
