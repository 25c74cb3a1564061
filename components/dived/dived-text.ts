import {
  mixesBreathed,
  type PlannedDive,
  plannedReport,
  planOf,
  type Segment,
} from '../../engine';
import {roundNearest} from '../../format/rounding';
import {surfacingMin} from '../../models/clock';
import {type Step, wasPlanned} from '../../models/dived';
import type {DiverProfile} from '../../models/diver';
import {deepestM} from '../../models/levels';
import type {Point} from '../chart/scale';
import type {Locale} from '../generic/locale';
import {fractionsName} from '../plan/gas-names';
import {dangersOf, warningsOf} from '../plan/team-warnings';

type Breathed = Pick<Step, 'o2Pct' | 'hePct' | 'setpoint'>;

/** The gases in the order first breathed, a loop's apart from its bailout. */
export const breathedText = (locale: Locale, steps: Breathed[]): string => {
  const {t, f} = locale;
  const names = (isLoop: boolean) =>
    mixesBreathed(steps.filter(step => (step.setpoint !== null) === isLoop))
      .map(mix => fractionsName(locale, mix))
      .join(f.dot);
  const [loop, open] = [names(true), names(false)];
  return loop
    ? [
        t('dived.loop', {gases: loop}),
        open && t('dived.bailout', {gases: open}),
      ]
        .filter(Boolean)
        .join(f.dot)
    : open;
};

export const gasesAlongText = (locale: Locale, segments: Segment[]): string =>
  breathedText(
    locale,
    segments.map(({gas, setpoint}) => ({...gas, setpoint})),
  );

export const timesText = ({f}: Locale, startMin: number, runTimeMin: number) =>
  `${f.clock(startMin)} – ${f.clock(surfacingMin(startMin, runTimeMin))}`;

/** The plan in one line, to hold what happened against. */
export const plannedText = ({t, f}: Locale, tripDive: PlannedDive): string => {
  if (!wasPlanned(tripDive.dive)) {
    return t('dived.unplanned');
  }
  const plan = planOf(tripDive);
  const figures = [
    f.clock(plannedReport(tripDive).startMin),
    f.depth(deepestM(tripDive.dive)),
    plan && f.time(plan.totalRunTimeMin),
  ];
  return t('common.labelled', {
    label: t('dived.plan'),
    value: figures.filter(Boolean).join(f.dot),
  });
};

/** The team's dangers and cautions as dived, or that an earlier dive hides them. */
export const divedWarnings = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive,
) =>
  tripDive.blockedBy
    ? dangersOf(locale, divers, tripDive)
    : (['danger', 'caution'] as const).flatMap(severity =>
        warningsOf(locale, divers, tripDive.dived, severity),
      );

export const outlineOfSteps = (steps: Pick<Step, 'durationS' | 'toM'>[]) => {
  const outline: Point[] = [[0, 0]];
  steps.forEach(({durationS, toM}, index) =>
    outline.push([outline[index][0] + durationS / 60, toM]),
  );
  return outline;
};

/** A computer's centimetres would pass for typed figures, and be shown in full. */
export const loggedDepth = ({f}: Locale, depthM: number): string =>
  f.amount('depth', depthM, roundNearest);
