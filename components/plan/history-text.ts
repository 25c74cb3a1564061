import {divesBefore, type PlannedDive, type ResidualCost} from '../../engine';
import {tripStartMin} from '../../models/clock';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import {partIn} from '../../models/team';
import type {Trip} from '../../models/trip';
import type {Locale} from '../generic/locale';
import {diverName} from './names';
import {limitText} from './plan-text';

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
  const last = dive.levels.slice(1).at(-1);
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
  return tripDive.dive.team.flatMap(({diverId}) =>
    (['assumed', 'satOut'] as const).flatMap(part => {
      const count = earlier.filter(
        dive => partIn(dive, diverId) === part,
      ).length;
      const name = diverName(locale, divers, diverId);
      return count ? locale.t(`plan.${part}`, {name, count}) : [];
    }),
  );
};

export const acclimatisationText = ({t, f}: Locale, trip: Trip): string =>
  trip.arrival
    ? t('trip.arrived', {
        elevation: f.elevation(trip.arrival.fromElevationM),
        hours: f.amount(
          'hours',
          (tripStartMin(trip) - trip.arrival.clockMin) / 60,
        ),
      })
    : t('trip.acclimatised');
