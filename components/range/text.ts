import {hasPlan, type PlannedDive, planOf, type RangeTable} from '../../engine';
import type {Locale} from '../generic/locale';
import {concernsText} from '../plan/what-if-text';

const cellText = (locale: Locale, tripDive: PlannedDive, member: number) => {
  const {f} = locale;
  const plan = planOf(tripDive, member);
  const bailout = plan?.bailout;
  return {
    runTime: plan ? f.runTime(plan.totalRunTimeMin) : '–',
    /** The run time on bailout; empty on open circuit. */
    bailout:
      bailout && hasPlan(bailout) ? f.runTime(bailout.totalRunTimeMin) : '',
    hasStops: plan?.kind === 'deco',
    concerns: concernsText(locale, tripDive, member),
  };
};

/** A range table in words, for its screen and the PDF. */
export const rangeText = (
  locale: Locale,
  base: PlannedDive,
  member: number,
  {timesMin, rows}: RangeTable,
) => ({
  times: timesMin.map(locale.f.minutes),
  rows: rows.map(({depthM, cells}) => ({
    depth: locale.f.depth(depthM),
    cells: cells.map(
      tripDive =>
        tripDive && {
          ...cellText(locale, tripDive, member),
          tripDive,
          isPlan: tripDive === base,
        },
    ),
  })),
});

export type RangeText = ReturnType<typeof rangeText>;
export type RangeCellText = NonNullable<
  RangeText['rows'][number]['cells'][number]
>;
