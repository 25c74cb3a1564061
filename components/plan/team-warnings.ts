import {type PlanResult, type Warning} from '../../engine/results';
import {type Leg} from '../../engine/trip/leg';
import type {DiverProfile} from '../../models/diver';
import type {Message} from '../generic/Note';
import type {Words} from '../generic/words';
import {diveName, diverName} from './names';
import {wordWarning} from './warning-text';

/** A team's warnings of one severity, each once, with the divers who have it. */
export const groupWarnings = (
  results: PlanResult[],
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

/** The same in words. In a team, each names whom it concerns. */
export const warningsOf = (
  words: Words,
  divers: DiverProfile[],
  results: PlanResult[],
  severity: Warning['severity'],
) =>
  groupWarnings(results, severity).map(({warning, ids}) => {
    // The whole team dives the same levels.
    const [lead] = results;
    const message = wordWarning(
      words,
      warning,
      lead.kind === 'blocked' ? [] : lead.segments,
    );
    const label = [...ids]
      .map(id => diverName(words, divers, id))
      .join(words.f.dot);
    return results.length > 1
      ? {
          ...message,
          title: words.t('common.labelled', {label, value: message.title}),
        }
      : message;
  });

/** A leg's dangers, or that an earlier dive leaves it with no plan. */
export const dangersOf = (
  words: Words,
  divers: DiverProfile[],
  leg: Leg,
): Required<Message>[] =>
  leg.blockedBy
    ? [
        {
          kind: 'danger',
          title: words.t('plan.blocked', {
            name: diveName(words, leg.blockedBy),
          }),
          text: words.t('plan.blockedText'),
        },
      ]
    : warningsOf(words, divers, leg.results, 'danger');
