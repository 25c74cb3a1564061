import {
  dangersFor,
  isAssessed,
  type PlannedDive,
  planOf,
  type Variation,
  type WhatIf,
} from '../../engine';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import type {Locale} from '../generic/locale';
import type {Column} from '../sidebyside/text';
import {fractionsName} from './gas-names';
import {diverName} from './names';
import {wordWarning} from './warning-text';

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

export const variationName = (
  locale: Locale,
  {options}: Dive,
  variation: Variation,
) =>
  locale.t(`whatIf.${variation.kind}`, {
    time: locale.f.minutes(options.whatIfMin),
    depth: locale.f.depth(options.whatIfDepthM),
    gas: 'gas' in variation ? fractionsName(locale, variation.gas) : '',
  });

/** Short enough for a column. */
const variationHead = (locale: Locale, dive: Dive, variation: Variation) => {
  switch (variation.kind) {
    case 'longer':
      return `+${locale.f.minutes(dive.options.whatIfMin)}`;
    case 'deeper':
      return `+${locale.f.depth(dive.options.whatIfDepthM)}`;
    case 'both':
      return locale.t('whatIf.bothHead');
    default:
      return variationName(locale, dive, variation);
  }
};

/** The dangers of a case, to one diver and all on their schedule. */
export const concernTitles = (
  locale: Locale,
  tripDive: PlannedDive | null,
  member: number,
): string[] => {
  if (!tripDive) {
    return [locale.t('warnings.outOfRange.title')];
  }
  const result = tripDive.results[member];
  return isAssessed(result)
    ? [
        ...new Set(
          dangersFor(tripDive, member).map(
            danger => wordWarning(locale, danger).title,
          ),
        ),
      ]
    : [locale.t('plan.noPlan')];
};

/** The same on one line, which is empty if there are none. */
export const concernsText = (
  locale: Locale,
  tripDive: PlannedDive | null,
  member: number,
): string => concernTitles(locale, tripDive, member).join(locale.f.dot);

/**
 * A slate's tables: the plan beside longer and deeper ones, on a loop the bailout from
 * each of those, and then what can fail.
 */
export const contingencyTables = (
  locale: Locale,
  base: PlannedDive,
  member: number,
  cases: WhatIf[],
): {title: string; columns: Column[]}[] => {
  const {t} = locale;
  const columnOf = (head: string, tripDive: PlannedDive | null) => {
    const plan = tripDive && planOf(tripDive, member);
    return {head, plan, concerns: concernsText(locale, tripDive, member)};
  };
  const onBailout = (column: ReturnType<typeof columnOf>): Column => ({
    ...column,
    plan: column.plan?.bailout ?? null,
  });

  const stretches = [columnOf(t('whatIf.plan'), base)];
  const failures: Column[] = [];
  for (const {variation, tripDive} of cases) {
    const head = variationHead(locale, base.dive, variation);
    const column = columnOf(head, tripDive);
    if ('gas' in variation || variation.kind === 'lowSetpoint') {
      failures.push(
        variation.kind === 'bailoutLost' ? onBailout(column) : column,
      );
    } else {
      stretches.push(column);
    }
  }
  return [
    {title: t('whatIf.stretchedTable'), columns: stretches},
    {
      title: t('whatIf.bailoutTable'),
      columns: stretches[0].plan?.bailout ? stretches.map(onBailout) : [],
    },
    {title: t('whatIf.failuresTable'), columns: failures},
  ].filter(table => table.columns.length);
};
