import {
  type Concern,
  concernsOf,
  type PlannedDive,
  type Variation,
} from '../../engine';
import type {Dive} from '../../models/dive';
import type {Locale} from '../generic/locale';
import {fractionsName} from './gas-names';

export const variationName = (
  locale: Locale,
  dive: Dive,
  variation: Variation,
) =>
  locale.t(`whatIf.${variation.kind}`, {
    time: locale.f.minutes(dive.options.whatIfMin),
    depth: locale.f.amount('stopDepth', dive.options.whatIfDepthM),
    gas: variation.kind === 'lost' ? fractionsName(locale, variation.gas) : '',
  });

/** What fails in a case, for one diver and all on their schedule; empty if nothing. */
export const concernsText = (
  {t, f}: Locale,
  tripDive: PlannedDive | null,
  member: number,
): string => {
  const concerns: Concern[] = tripDive?.results
    .filter(
      (_, index) => tripDive.dive.options.sharedSchedule || index === member,
    )
    .flatMap(concernsOf) ?? ['range'];
  return [...new Set(concerns)]
    .map(concern => t(`concerns.${concern}`))
    .join(f.dot);
};
