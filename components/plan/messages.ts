import {
  type Concern,
  concernsOf,
  type Variation,
} from '../../engine/explore/what-if';
import {stopTimeMin, type Surfaced} from '../../engine/results';
import {partIn} from '../../engine/trip/history';
import {type DiveLeg, legsBefore} from '../../engine/trip/leg';
import type {ResidualCost} from '../../engine/trip/residual-cost';
import {UNIT_SPACE} from '../../format';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import {levelsOf} from '../../models/levels';
import {RANGES} from '../../models/limits';
import {teamOf} from '../../models/team';
import type {Trip} from '../../models/trip';
import type {Words} from '../generic/words';
import {diverName, fractionsName, stopName} from './names';

// Short phrases that screens, cards and shared text have in common.

export const limitText = ({t, f}: Words, minutes: number): string =>
  minutes >= RANGES.bottomTimeMin.max
    ? t('plan.orMore', {time: f.timeLimit(minutes)})
    : f.timeLimit(minutes);

/** The table's first stop, which on a shared schedule may be made for a buddy. */
export const firstStopText = (
  words: Words,
  {kind, stops, segments}: Surfaced,
): string =>
  kind === 'deco'
    ? stopName(
        words,
        segments,
        (stops.find(stop => stop.kind === 'deco') ?? stops[0]).depthM,
      )
    : words.t('plan.none');

export const costText = (
  words: Words,
  dive: Dive,
  cost: ResidualCost,
): string => {
  const {t, f} = words;
  if (cost.kind === 'longer') {
    return t('plan.costLonger', {time: f.time(cost.extraMin)});
  }
  const value = t('plan.costLimit', {
    limit: limitText(words, cost.limitMin),
    rested: limitText(words, cost.restedLimitMin),
  });
  // The limit is the last level's, and must not pass for the max depth's.
  const last = dive.levels.at(-1);
  return last
    ? t('common.labelled', {label: f.depth(last.depthM), value})
    : value;
};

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

export const stopsText = ({t, f}: Words, plan: Surfaced): string =>
  plan.kind === 'deco'
    ? `${t('plan.stops')} ${f.time(stopTimeMin(plan))}`
    : t('plan.noStops');

/** Each level's time, since their sum beside the max depth would read as one level. */
export const bottomTimeText = ({f}: Words, dive: Dive): string =>
  `${levelsOf(dive)
    .map(level => f.number(level.timeMin))
    .join('+')}${UNIT_SPACE}${f.unit('minutes')}`;
