import {mixesBreathed} from '../../engine';
import type {Step} from '../../models/dived';
import type {Mix} from '../../models/gas';
import type {LoggedDive} from './logged-dive';

/** What the user says where a log is silent, or its one gas is wrong. */
export interface GasAnswer {
  mix?: Mix;
  setpoint?: number;
}

export const mixesNamed = ({steps}: LoggedDive): Mix[] =>
  mixesBreathed(steps.flatMap(step => step.mix ?? []));

const hasLoop = ({steps}: LoggedDive): boolean =>
  steps.some(step => step.isLoop);

/** A computer is easily left on yesterday's gas. With several, the switches say that it was set. */
export const takesMix = (dive: LoggedDive): boolean =>
  dive.lacksGas || mixesNamed(dive).length === 1;

/** Some logbooks write a loop as open circuit on its diluent. */
export const takesSetpoint = (dive: LoggedDive): boolean =>
  dive.lacksSetpoint || (!hasLoop(dive) && mixesNamed(dive).length <= 1);

export const isAnswered = (dive: LoggedDive, answer: GasAnswer): boolean =>
  !(dive.lacksGas && !answer.mix) && !(dive.lacksSetpoint && !answer.setpoint);

/** The dive with all that was breathed on it, or null while some of that is unknown. */
export const answeredSteps = (
  dive: LoggedDive,
  answer: GasAnswer,
): Step[] | null => {
  const allAtBar = hasLoop(dive) ? null : answer.setpoint ?? null;
  const steps: Step[] = [];
  for (const {durationS, toM, mix: named, isLoop, loopBar} of dive.steps) {
    const mix = dive.lacksGas ? named ?? answer.mix : answer.mix ?? named;
    const setpoint = isLoop ? loopBar ?? answer.setpoint : allAtBar;
    if (!mix || setpoint === undefined) {
      return null;
    }
    steps.push({durationS, toM, o2Pct: mix.o2Pct, hePct: mix.hePct, setpoint});
  }
  return steps;
};
