import type {Obstacle, PlannedDive, Solution} from '../../engine';
import type {DiverProfile} from '../../models/diver';
import {RANGES} from '../../models/limits';
import type {Locale} from '../generic/locale';
import {diveName, diverName} from '../plan/names';
import {wordWarning} from '../plan/warning-text';

export type SolverName = 'longest' | 'shortest';

export const solvedText = ({f}: Locale, solver: SolverName, minutes: number) =>
  solver === 'longest' ? f.minutes(minutes) : f.duration(minutes);

const causeText = (locale: Locale, obstacle: Obstacle) => {
  switch (obstacle.kind) {
    case 'warning':
      return wordWarning(locale, obstacle.warning).title;
    case 'noDirectAscent':
    case 'bailoutStops':
    case 'outOfRange':
      return locale.t(`warnings.${obstacle.kind}.title`);
    default:
      return locale.t(`solver.obstacles.${obstacle.kind}`);
  }
};

/** Why an answer goes no further: at which value, on which dive, for whom, and what. */
export const obstacleText = (
  locale: Locale,
  divers: DiverProfile[],
  tripDive: PlannedDive,
  solver: SolverName,
  obstacle: NonNullable<Solution['obstacle']>,
): string => {
  const {t, f} = locale;
  const {later, member, atMin, kind} = obstacle;
  const {dive, results} = later ?? tripDive;
  // On one schedule, the stops and the run time are everyone's.
  const isOneDivers =
    kind === 'warning' ||
    kind === 'bailoutStops' ||
    (kind !== 'order' && kind !== 'arrival' && !dive?.options.sharedSchedule);
  const parts = [
    later &&
      kind !== 'order' &&
      t('solver.later', {name: diveName(locale, later)}),
    results.length > 1 &&
      isOneDivers &&
      diverName(locale, divers, results[member].diverId),
    causeText(locale, obstacle),
  ];
  return t('common.labelled', {
    label:
      atMin === RANGES.intervalMin.max
        ? t('solver.rested')
        : t('solver.at', {value: solvedText(locale, solver, atMin)}),
    value: parts.filter(Boolean).join(f.dot),
  });
};
