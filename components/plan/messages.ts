import {
  type Concern,
  concernsOf,
  type Variation,
} from '../../engine/explore/what-if';
import {stopTimeMin, type Surfaced} from '../../engine/results';
import {partIn} from '../../engine/trip/history';
import type {ResidualCost} from '../../engine/trip/residual-cost';
import {divesBefore, type PlannedDive} from '../../engine/trip/trip-dive';
import {UNIT_SPACE} from '../../format';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import {levelsOf} from '../../models/levels';
import {RANGES} from '../../models/limits';
import {teamOf} from '../../models/team';
import type {Trip} from '../../models/trip';
import type {Locale} from '../generic/locale';
import {diverName, fractionsName, stopName} from './names';

// Short phrases that screens, cards and shared text have in common.

export const limitText = ({t, f}: Locale, minutes: number): string =>
  minutes >= RANGES.bottomTimeMin.max
    ? t('plan.orMore', {time: f.timeLimit(minutes)})
    : f.timeLimit(minutes);

/** The table's first stop, which on a shared schedule may be made for a buddy. */
export const firstStopText = (
  locale: Locale,
  {kind, stops, segments}: Surfaced,
): string =>
  kind === 'deco'
    ? stopName(
        locale,
        segments,
        (stops.find(stop => stop.kind === 'deco') ?? stops[0]).depthM,
      )
    : locale.t('plan.none');

export const costText = (
  locale: Locale,
  dive: Dive,
  cost: ResidualCost,
): string => {
  const {t, f} = locale;
  if (cost.kind === 'longer') {
    return t('plan.costLonger', {time: f.time(cost.extraMin)});
  }
  const value = t('plan.costLimit', {
    limit: limitText(locale, cost.limitMin),
    rested: limitText(locale, cost.restedLimitMin),
  });
  // The limit is the last level's, and must not pass for the max depth's.
  const last = dive.levels.at(-1);
  return last
    ? t('common.labelled', {label: f.depth(last.depthM), value})
    : value;
};

/** What is taken for granted about each diver's earlier dives. */
export const assumptionsOf = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive,
): string[] => {
  const earlier = divesBefore(tripDive).flatMap(each => each.dive ?? []);
  return teamOf(tripDive.dive).flatMap(({diverId}) =>
    (['assumed', 'satOut'] as const).flatMap(part => {
      const count = earlier.filter(
        dive => partIn(dive, diverId) === part,
      ).length;
      const name = diverName(locale, divers, diverId);
      return count ? locale.t(`plan.${part}`, {name, count}) : [];
    }),
  );
};

export const acclimatisationText = ({t, f}: Locale, {arrival}: Trip): string =>
  arrival
    ? t('trip.arrived', {
        elevation: f.elevation(arrival.fromElevationM),
        hours: f.amount('hours', arrival.hours),
      })
    : t('trip.acclimatised');

export const variationName = (
  locale: Locale,
  dive: Dive,
  variation: Variation,
) =>
  locale.t(`whatIf.${variation.kind}`, {
    time: locale.f.minutes(dive.whatIfMin),
    depth: locale.f.amount('stopDepth', dive.whatIfDepthM),
    gas: variation.kind === 'lost' ? fractionsName(locale, variation.gas) : '',
  });

/** What fails in a case, for one diver and all on their schedule; empty if nothing. */
export const concernsText = (
  {t, f}: Locale,
  tripDive: PlannedDive | null,
  member: number,
): string => {
  const concerns: Concern[] = tripDive?.results
    .filter((_, index) => tripDive.dive.sharedSchedule || index === member)
    .flatMap(concernsOf) ?? ['range'];
  return [...new Set(concerns)]
    .map(concern => t(`concerns.${concern}`))
    .join(f.dot);
};

export const stopsText = ({t, f}: Locale, plan: Surfaced): string =>
  plan.kind === 'deco'
    ? `${t('plan.stops')} ${f.time(stopTimeMin(plan))}`
    : t('plan.noStops');

/** Each level's time, since their sum beside the max depth would read as one level. */
export const bottomTimeText = ({f}: Locale, dive: Dive): string =>
  `${levelsOf(dive)
    .map(level => f.number(level.timeMin))
    .join('+')}${UNIT_SPACE}${f.unit('minutes')}`;
