import {namedStopM, type TripDive} from '../../engine';
import type {UnitSystem} from '../../format/units';
import type {Dive} from '../../models/dive';
import {type DiverProfile, NO_PROFILE_ID} from '../../models/diver';
import {isQuickPlan} from '../../models/quick-plan';
import type {Trip} from '../../models/trip';
import type {Locale} from '../generic/locale';

export const diveName = (
  {t}: Locale,
  {dive, index}: Pick<TripDive, 'dive' | 'index'>,
) =>
  dive?.name.trim() ||
  (dive && isQuickPlan(dive)
    ? t('quickPlan.title')
    : t('dive.numbered', {number: index + 1}));

export const tripName = ({t}: Locale, {id, name}: Trip) =>
  isQuickPlan({tripId: id}) ? t('quickPlan.title') : name;

export const diveNames = (locale: Locale, dives: Dive[], trips: Trip[]) =>
  dives
    .map(dive =>
      diveName(locale, {
        dive,
        index: Math.max(0, ...trips.map(trip => trip.diveIds.indexOf(dive.id))),
      }),
    )
    .join(locale.f.dot);

export const diverName = ({t}: Locale, divers: DiverProfile[], id: string) =>
  divers.find(diver => diver.id === id)?.name ??
  t(id === NO_PROFILE_ID ? 'divers.me' : 'divers.unknown');

export const gradientsName = (pair: {gfLow: number; gfHigh: number}) =>
  `${pair.gfLow}/${pair.gfHigh}`;

/** Its true depth, on the stops of `units`. */
export const lastStopName = (
  {f}: Locale,
  units: UnitSystem,
  lastStopM: number,
) => f.stopDepth(namedStopM(units, lastStopM));
