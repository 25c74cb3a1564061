import {type PlannedDive, plannedReport, type Report} from '../../engine';
import {roundUp} from '../../format/rounding';
import {DAY_MIN, midnightOf} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {entryFor, entryOf, isDived, runTimeMinOf} from '../../models/dived';
import {totalBottomMin} from '../../models/levels';
import {isInRange, RANGES} from '../../models/limits';

/** One diver's place in the team, or null for all who have no entry of their own. */
export type Scope = number | null;

export interface DivedForm {
  dayMin: number;
  timeOfDayMin: number;
  /** None while a log stands. */
  levels: Report['levels'];
  /** As it was typed, so that it stays put. Null follows the levels. */
  end: {kind: 'runTime' | 'clock'; minutes: number} | null;
}

export const RUN_TIME = {...RANGES.bottomTimeMin, max: DAY_MIN};

export const hasOwnEntry = (dive: Dive, member: number): boolean =>
  dive.team.length > 1 &&
  entryOf(dive, dive.team[member].diverId)?.isOwn === true;

export const membersIn = (dive: Dive, scope: Scope): number[] =>
  scope === null
    ? [...dive.team.keys()].filter(member => !hasOwnEntry(dive, member))
    : [scope];

const runTimeOf = (dive: Dive, member: number) =>
  roundUp(runTimeMinOf(entryFor(dive, member).steps));

/** Those of a dived dive whose own stops bring them up at another time than the first of them. */
export const surfacingApart = (dive: Dive, scope: Scope): number[] => {
  const [first, ...others] = membersIn(dive, scope);
  return others.filter(
    each => runTimeOf(dive, each) !== runTimeOf(dive, first),
  );
};

const formOf = ({startMin, levels, runTimeMin}: Report): DivedForm => ({
  dayMin: midnightOf(startMin),
  timeOfDayMin: Math.round(startMin - midnightOf(startMin)),
  levels,
  end: runTimeMin === null ? null : {kind: 'runTime', minutes: runTimeMin},
});

export const plannedForm = (tripDive: PlannedDive): DivedForm =>
  formOf(plannedReport(tripDive));

export const storedForm = (tripDive: PlannedDive, scope: Scope): DivedForm => {
  const {dive} = tripDive;
  if (!isDived(dive)) {
    return plannedForm(tripDive);
  }
  const [first] = membersIn(dive, scope);
  const isTogether = surfacingApart(dive, scope).length === 0;
  return formOf({
    ...entryFor(dive, first),
    runTimeMin: isTogether ? runTimeOf(dive, first) : null,
  });
};

/** A surfacing time before the start is on the next day. */
export const typedRunTimeMin = ({end, timeOfDayMin}: DivedForm) =>
  end?.kind === 'clock'
    ? (end.minutes - timeOfDayMin + DAY_MIN) % DAY_MIN
    : end && end.minutes;

/** More than this between two clock times is taken for the wrong order, not for a night in the water. */
const LONGEST_BY_CLOCK_MIN = DAY_MIN / 2;

export const endsTooSoon = (form: DivedForm): boolean => {
  const runTimeMin = typedRunTimeMin(form) ?? NaN;
  return (
    runTimeMin < totalBottomMin(form) ||
    (form.end?.kind === 'clock' && runTimeMin > LONGEST_BY_CLOCK_MIN)
  );
};

export const isComplete = (form: DivedForm): boolean =>
  isInRange(form.timeOfDayMin, RANGES.timeOfDayMin) &&
  isInRange(typedRunTimeMin(form) ?? RUN_TIME.min, RUN_TIME) &&
  !endsTooSoon(form) &&
  form.levels.every(
    ({depthM, timeMin}) =>
      isInRange(depthM, RANGES.depthM) &&
      isInRange(timeMin, RANGES.bottomTimeMin),
  );
