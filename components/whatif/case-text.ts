import {
  dangersFor,
  isAssessed,
  type PlannedDive,
  type Variation,
  type WhatIf,
} from '../../engine';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import type {Locale} from '../generic/locale';
import {fractionsName} from '../plan/gas-names';
import {diverName} from '../plan/names';
import {wordWarning} from '../plan/warning-text';

/** In a team, a screen's title says whose figures it shows. */
export const titleFor = (
  locale: Locale,
  title: string,
  divers: DiverProfile[],
  {team}: Dive,
  member: number,
): string =>
  team.length > 1
    ? title + locale.f.dot + diverName(locale, divers, team[member].diverId)
    : title;

/** What concerns only buddies names them, so that no diver takes it for their own. */
const namingOthers = (
  locale: Locale,
  divers: DiverProfile[],
  text: string,
  diverIds: string[],
  ownId: string,
) =>
  diverIds.includes(ownId)
    ? text
    : `${text} (${diverIds
        .map(id => diverName(locale, divers, id))
        .join(', ')})`;

const variationName = (locale: Locale, {options}: Dive, variation: Variation) =>
  locale.t(`whatIf.${variation.kind}`, {
    time: locale.f.minutes(options.whatIfMin),
    depth: locale.f.depth(options.whatIfDepthM),
    gas: 'gas' in variation ? fractionsName(locale, variation.gas) : '',
  });

export const caseName = (
  locale: Locale,
  divers: DiverProfile[],
  dive: Dive,
  member: number,
  {variation, diverIds}: WhatIf,
): string =>
  namingOthers(
    locale,
    divers,
    variationName(locale, dive, variation),
    diverIds,
    dive.team[member].diverId,
  );

/** The dangers of a case, to one diver and all on their schedule. */
export const dangerTitles = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive | null,
  member: number,
): string[] => {
  if (!tripDive) {
    return [locale.t('warnings.outOfRange.title')];
  }
  const result = tripDive.results[member];
  const titles = dangersFor(tripDive, member).map(danger =>
    namingOthers(
      locale,
      divers,
      wordWarning(locale, danger).title,
      danger.diverIds,
      result.diverId,
    ),
  );
  return isAssessed(result) ? [...new Set(titles)] : [locale.t('plan.noPlan')];
};
