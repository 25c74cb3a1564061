import {type PlannedDive, planOf, type Surfaced} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import type {Locale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {diverName} from './names';
import {limitText, stopsText} from './plan-text';
import {dangersOf} from './team-warnings';
import {wordWarning} from './warning-text';

export const noStopMessage = (
  locale: Locale,
  divers: DiverProfile[],
  {dive, results}: PlannedDive,
  plan: Surfaced,
): Message | null => {
  if (plan.kind !== 'noStop') {
    return null;
  }
  const {t} = locale;
  const limit = limitText(locale, plan.noStopLimitMin);
  const text = t(
    dive.levels.length > 1 ? 'plan.lastLevelLimit' : 'plan.limit',
    {
      limit,
    },
  );
  // This caution qualifies the verdict itself, so it never folds away.
  const proviso = plan.warnings.find(({code}) => code === 'noDirectAscent');
  const isForAll = results.every(result => result.kind === 'noStop');
  const label = diverName(locale, divers, plan.diverId);
  const value = t('plan.noDeco');
  return {
    kind: isForAll && !proviso ? 'good' : 'caution',
    title: isForAll ? value : t('common.labelled', {label, value}),
    text: proviso ? `${text}\n${wordWarning(locale, proviso).text}` : text,
  };
};

/** In a team: whose table this is, and on separate schedules what the others need. */
export const whoseMessage = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive,
  member: number,
): Message | null => {
  const {t, f} = locale;
  const {dive, results} = tripDive;
  const name = diverName(locale, divers, results[member].diverId);
  if (dive.team.length === 1) {
    return null;
  }
  if (dive.options.sharedSchedule) {
    return {kind: 'info', text: t('card.sharedSchedule', {name})};
  }
  const others = results.flatMap(({diverId}, index) => {
    const plan = planOf(tripDive, index);
    const value = plan
      ? `${t('plan.runTime')} ${f.time(plan.totalRunTimeMin)}${
          f.dot
        }${stopsText(locale, plan)}`
      : t('plan.noPlan');
    const label = diverName(locale, divers, diverId);
    return index === member ? [] : t('common.labelled', {label, value});
  });
  return {
    kind: 'caution',
    title: t('card.ownSchedule', {name}),
    text: others.join('\n'),
  };
};

/** What must be read before a diver's table, on screen and on a card alike. */
export const verdictOf = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive,
  member: number,
): Message[] => {
  const plan = planOf(tripDive, member);
  return [
    ...dangersOf(locale, divers, tripDive),
    plan && whoseMessage(locale, divers, tripDive, member),
    plan && noStopMessage(locale, divers, tripDive, plan),
  ].filter(message => message !== null);
};
