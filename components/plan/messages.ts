import {
  type Concern,
  concernsOf,
  type Variation,
} from '../../engine/explore/what-if';
import type {PlanResult, Surfaced, Warning} from '../../engine/results';
import {partIn} from '../../engine/trip/history';
import {type DiveLeg, type Leg, legsBefore} from '../../engine/trip/leg';
import type {ResidualCost} from '../../engine/trip/residual-cost';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import {RANGES} from '../../models/limits';
import {teamOf} from '../../models/team';
import type {Trip} from '../../models/trip';
import type {Message} from '../generic/Note';
import type {Words} from '../generic/words';
import {diveName, diverName, fractionsName} from './names';
import {wordWarning} from './warning-text';

// What screens, cards and shared text all say about a plan.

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
    const message = wordWarning(words, warning);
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

export const limitText = ({t, f}: Words, minutes: number): string =>
  minutes >= RANGES.bottomTimeMin.max
    ? t('plan.orMore', {time: f.timeLimit(minutes)})
    : f.timeLimit(minutes);

export const noStopMessage = (
  words: Words,
  dive: Dive,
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
  return {
    kind: proviso ? 'caution' : 'good',
    title: t('plan.noDeco'),
    text: proviso ? `${text}\n${wordWarning(words, proviso).text}` : text,
  };
};

/** The table's first stop, which on a shared schedule may be made for a buddy. */
export const firstStopText = ({t, f}: Words, {kind, stops}: Surfaced): string =>
  kind === 'deco'
    ? f.stopDepth((stops.find(stop => stop.kind === 'deco') ?? stops[0]).depthM)
    : t('plan.none');

export const costText = (words: Words, cost: ResidualCost): string =>
  cost.kind === 'longer'
    ? words.t('plan.costLonger', {time: words.f.time(cost.extraMin)})
    : words.t('plan.costLimit', {
        limit: limitText(words, cost.limitMin),
        rested: limitText(words, cost.restedLimitMin),
      });

/** What is taken for granted about each diver's earlier dives. */
export const assumptionsOf = (
  words: Words,
  divers: DiverProfile[],
  leg: DiveLeg,
): string[] => {
  const earlier = legsBefore(leg).flatMap(each => each.dive ?? []);
  return teamOf(leg.dive).flatMap(({diverId}) =>
    (['assumed', 'satOut'] as const).flatMap(part => {
      const count = earlier.filter(
        dive => partIn(dive, diverId) === part,
      ).length;
      const name = diverName(words, divers, diverId);
      return count ? words.t(`plan.${part}`, {name, count}) : [];
    }),
  );
};

export const acclimatisationText = ({t, f}: Words, {arrival}: Trip): string =>
  arrival
    ? t('trip.arrived', {
        elevation: f.elevation(arrival.fromElevationM),
        hours: f.amount('hours', arrival.hours),
      })
    : t('trip.acclimatised');

export const variationName = (words: Words, dive: Dive, variation: Variation) =>
  words.t(`whatIf.${variation.kind}`, {
    time: words.f.minutes(dive.whatIfMin),
    depth: words.f.amount('stopDepth', dive.whatIfDepthM),
    gas: variation.kind === 'lost' ? fractionsName(words, variation.gas) : '',
  });

/** What fails in a case, for one diver and all on their schedule; empty if nothing. */
export const concernsText = (
  {t, f}: Words,
  leg: DiveLeg | null,
  member: number,
): string => {
  const concerns: Concern[] = leg?.results
    .filter((_, index) => leg.dive.sharedSchedule || index === member)
    .flatMap(concernsOf) ?? ['range'];
  return [...new Set(concerns)]
    .map(concern => t(`concerns.${concern}`))
    .join(f.dot);
};
