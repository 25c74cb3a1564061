import {type PlanResult, type TripDive, type Warning} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import type {Locale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {diveName, diverName} from './names';
import {wordWarning} from './warning-text';

type Warned = Pick<PlanResult, 'diverId' | 'warnings'>;

/** A team's warnings of one severity, each once, with the divers who have it. */
export const groupWarnings = (
  results: Warned[],
  severity: Warning['severity'],
) => {
  const alike = new Map<string, {warning: Warning; ids: Set<string>}>();
  for (const {warnings, diverId} of results) {
    for (const warning of warnings.filter(each => each.severity === severity)) {
      const gas = 'gas' in warning && {...warning.gas, id: ''};
      const key = JSON.stringify({...warning, gas});
      alike.set(key, {warning, ids: new Set(alike.get(key)?.ids).add(diverId)});
    }
  }
  return [...alike.values()];
};

/** One of those in words. In a team, it names whom it concerns. */
export const wordGroup = (
  locale: Locale,
  divers: DiverProfile[],
  results: Warned[],
  {warning, ids}: ReturnType<typeof groupWarnings>[number],
) => {
  const message = wordWarning(locale, warning);
  const label = [...ids]
    .map(id => diverName(locale, divers, id))
    .join(locale.f.dot);
  return results.length > 1
    ? {
        ...message,
        title: locale.t('common.labelled', {label, value: message.title}),
      }
    : message;
};

export const warningsOf = (
  locale: Locale,
  divers: DiverProfile[],
  results: Warned[],
  severity: Warning['severity'],
) =>
  groupWarnings(results, severity).map(group =>
    wordGroup(locale, divers, results, group),
  );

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
