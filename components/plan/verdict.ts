import {type Surfaced} from '../../engine/results';
import {type DiveLeg, planOf} from '../../engine/trip/leg';
import type {DiverProfile} from '../../models/diver';
import type {Message} from '../generic/Note';
import type {Words} from '../generic/words';
import {limitText, stopsText} from './messages';
import {diverName} from './names';
import {dangersOf} from './team-warnings';
import {wordWarning} from './warning-text';

const noStopMessage = (
  words: Words,
  divers: DiverProfile[],
  {dive, results}: DiveLeg,
  plan: Surfaced,
): Message | null => {
  if (plan.kind !== 'noStop') {
    return null;
  }
  const {t} = words;
  const limit = limitText(words, plan.noStopLimitMin);
  const text = t(dive.levels.length ? 'plan.lastLevelLimit' : 'plan.limit', {
    limit,
  });
  // This caution qualifies the verdict itself, so it never folds away.
  const proviso = plan.warnings.find(({code}) => code === 'noDirectAscent');
  const isForAll = results.every(result => result.kind === 'noStop');
  const label = diverName(words, divers, plan.diverId);
  const value = t('plan.noDeco');
  return {
    kind: isForAll && !proviso ? 'good' : 'caution',
    title: isForAll ? value : t('common.labelled', {label, value}),
    text: proviso
      ? `${text}\n${wordWarning(words, proviso, plan.segments).text}`
      : text,
  };
};

/** In a team: whose table this is, and on separate schedules what the others need. */
const whoseMessage = (
  words: Words,
  divers: DiverProfile[],
  leg: DiveLeg,
  member: number,
): Message | null => {
  const {t, f} = words;
  const {dive, results} = leg;
  const name = diverName(words, divers, results[member].diverId);
  if (dive.buddies.length === 0) {
    return null;
  }
  if (dive.sharedSchedule) {
    return {kind: 'info', text: t('card.sharedSchedule', {name})};
  }
  const others = results.flatMap(({diverId}, index) => {
    const plan = planOf(leg, index);
    const value = plan
      ? `${t('plan.runTime')} ${f.time(plan.totalRunTimeMin)}${
          f.dot
        }${stopsText(words, plan)}`
      : t('plan.noPlan');
    const label = diverName(words, divers, diverId);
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
  words: Words,
  divers: DiverProfile[],
  leg: DiveLeg,
  member: number,
): Message[] => {
  const plan = planOf(leg, member);
  return [
    ...dangersOf(words, divers, leg),
    plan && whoseMessage(words, divers, leg, member),
    plan && noStopMessage(words, divers, leg, plan),
  ].filter(message => message !== null);
};
