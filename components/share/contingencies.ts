import {type PlannedDive, planOf, type WhatIf} from '../../engine';
import type {Locale} from '../generic/locale';
import type {Column} from '../sidebyside/text';
import {caseName, dangerTitles} from '../whatif/case-text';
import type {Subject} from './facts';

/**
 * A slate's tables: the plan beside longer and deeper ones, and then what can fail.
 * Bailouts have tables of their own, so that none is read for stops on the loop.
 */
export const contingencyTables = (
  locale: Locale,
  {tripDive: base, member, plan, divers}: Subject,
  cases: WhatIf[],
): {title: string; columns: Column[]}[] => {
  const {t, f} = locale;
  const {whatIfMin, whatIfDepthM} = base.dive.options;
  const columnOf = (head: string, tripDive: PlannedDive | null) => ({
    head,
    plan: tripDive && planOf(tripDive, member),
    dangers: dangerTitles(locale, divers, tripDive, member),
  });
  const onBailout = (column: ReturnType<typeof columnOf>): Column => ({
    ...column,
    plan: column.plan?.bailout ?? null,
  });

  const [longer, deeper, both, ...failures] = cases;
  const stretches = [
    columnOf(t('whatIf.plan'), base),
    columnOf(`+${f.minutes(whatIfMin)}`, longer.tripDive),
    columnOf(`+${f.depth(whatIfDepthM)}`, deeper.tripDive),
    columnOf(t('whatIf.bothHead'), both.tripDive),
  ];
  const failing = (isBailout: boolean) =>
    failures
      .filter(({variation}) => (variation.kind === 'bailoutLost') === isBailout)
      .map(each =>
        columnOf(
          caseName(locale, divers, base.dive, member, each),
          each.tripDive,
        ),
      );
  return [
    {title: t('whatIf.stretchedTable'), columns: stretches},
    {
      title: t('whatIf.bailoutTable'),
      columns: plan.bailout ? stretches.map(onBailout) : [],
    },
    {
      title: t('whatIf.bailoutFailuresTable'),
      columns: failing(true).map(onBailout),
    },
    {title: t('whatIf.failuresTable'), columns: failing(false)},
  ].filter(table => table.columns.length);
};
