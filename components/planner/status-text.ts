import {type PlannedDive, planOf} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import type {Locale} from '../generic/locale';
import {limitFigure} from '../plan/plan-text';
import {warningsOf} from '../plan/team-warnings';

interface Verdict {
  kind: 'danger' | 'caution' | 'good';
  title: string;
  /** How many there are of its kind, in words. */
  count?: string;
}

const verdictText = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive | null,
  member: number,
): Verdict => {
  const {t} = locale;
  if (!tripDive || tripDive.blockedBy) {
    return {
      kind: 'danger',
      title: t(tripDive ? 'plan.noPlan' : 'plan.checkInput'),
    };
  }
  const {results} = tripDive;
  const isLoop = Boolean(planOf(tripDive, member)?.bailout);
  for (const kind of ['danger', 'caution'] as const) {
    const [worst, ...more] = warningsOf(locale, divers, results, kind);
    if (worst) {
      const count = t(`plan.${kind}s`, {count: more.length + 1});
      if (isLoop && kind === 'caution') {
        return {kind, title: t('onLoop.bailoutHolds') + locale.f.dot + count};
      }
      const {title} = worst;
      return {
        kind,
        title: more.length ? `${title}\u00a0+${more.length}` : title,
        count,
      };
    }
  }
  return {
    kind: 'good',
    title: t(isLoop ? 'onLoop.bailoutHolds' : 'plan.noWarnings'),
  };
};

const answerText = (
  locale: Locale,
  tripDive: PlannedDive | null,
  member: number,
) => {
  const {t, f} = locale;
  const plan = tripDive && planOf(tripDive, member);
  if (!plan) {
    return {runTime: '–', figure: '–', meaning: ''};
  }
  const runTime = f.time(plan.totalRunTimeMin);
  if (plan.kind === 'deco') {
    return {runTime, figure: runTime, meaning: t('plan.foot.stops')};
  }
  // The limit is the last level's, and must not pass for the first one's.
  const last = tripDive.dive.levels.slice(1).at(-1);
  return {
    runTime,
    figure: limitFigure(locale, plan.noStopLimitMin),
    meaning: last
      ? t('plan.foot.limitAt', {depth: f.depth(last.depthM)})
      : t('plan.foot.limit'),
  };
};

/** The foot's words: the no-stop limit or that stops are required, and the worst warning. */
export const statusText = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive | null,
  member: number,
) => {
  const {runTime, figure, meaning} = answerText(locale, tripDive, member);
  const {kind, title, count} = verdictText(locale, divers, tripDive, member);
  const isNoStop = tripDive?.results[member].kind === 'noStop';
  const spoken = [
    `${locale.t('plan.runTime')} ${runTime}`,
    isNoStop ? `${figure} ${meaning}` : meaning,
    count,
    title,
  ];
  return {
    figure,
    meaning,
    kind,
    title,
    spoken: spoken.filter(Boolean).join(', '),
  };
};

export type StatusText = ReturnType<typeof statusText>;
