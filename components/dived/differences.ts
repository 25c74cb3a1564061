import {planOf, stopTimeMin, type TripDive} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import type {PlanChange} from '../../state/plan-changes';
import type {Locale} from '../generic/locale';
import {diveName, diverName} from '../plan/names';
import {limitText} from '../plan/plan-text';
import {warningsOf} from '../plan/team-warnings';

export interface Difference {
  label: string;
  was: string;
  now: string;
}

const figuresOf = (locale: Locale, tripDive: TripDive, member: number) => {
  const {t, f} = locale;
  const plan = planOf(tripDive, member);
  return {
    [t('dive.startsAt')]: f.clock(tripDive.startMin),
    [t('plan.runTime')]: plan ? f.time(plan.totalRunTimeMin) : t('plan.noPlan'),
    [t('plan.stops')]:
      plan && f.time(plan.kind === 'deco' ? stopTimeMin(plan) : 0),
    [t('plan.noStopLimit')]:
      plan?.kind === 'noStop' && limitText(locale, plan.noStopLimitMin),
    [t('plan.cns')]: plan && f.load(plan.cnsPct),
  };
};

/** A dive's new dangers, and the figures that read differently for the diver who has most of those. */
export const diveDifferences = (
  locale: Locale,
  divers: DiverProfile[],
  {before, after, gained}: PlanChange,
) => {
  const byMember = after.results.map((_, member) => {
    const old = figuresOf(locale, before, member);
    return Object.entries(figuresOf(locale, after, member)).flatMap(
      ([label, now]): Difference[] => {
        const was = old[label];
        return was && now && was !== now ? [{label, was, now}] : [];
      },
    );
  });
  const most = Math.max(...byMember.map(each => each.length));
  const member = byMember.findIndex(each => each.length === most);
  const buddy = diverName(locale, divers, after.results[member].diverId);
  return {
    id: after.id,
    name: diveName(locale, after) + (member > 0 ? locale.f.dot + buddy : ''),
    figures: byMember[member],
    dangers: warningsOf(locale, divers, gained, 'danger').map(
      each => each.title,
    ),
  };
};
