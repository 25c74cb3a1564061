import {maxDepthMOf, type Step} from '../../models/dived';
import {isSameMix} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {oxygenDose} from '../assess/oxygen';
import {SEA_LEVEL_BAR, waterOf} from '../pressure';
import {saturatedWithAir} from '../tissues';
import {highestGradient} from '../tolerance';
import {segmentsAlong} from './steps';

/** How far a sample may lie from the line that replaces it, the coarsest first. */
const TOLERANCES_M = [0.6, 0.3, 0.15, 0.05];
/** How far a loop's ppO2 may wander within one piece, for each metre of that. */
const LOOP_BAR_PER_M = 0.2;
/** The most that surfacing GF or CNS may change, in points. */
const MAX_CHANGE = 0.25;

const isSameBreathing = (a: Step, b: Step, toleranceBar: number) =>
  isSameMix(a, b) &&
  (a.setpoint === null || b.setpoint === null
    ? a.setpoint === b.setpoint
    : Math.abs(a.setpoint - b.setpoint) <= toleranceBar);

const joined = (run: Step[]): Step => {
  const last = run[run.length - 1];
  const durationS = run.reduce((sum, step) => sum + step.durationS, 0);
  if (last.setpoint === null || run.length === 1) {
    return {...last, durationS};
  }
  const barSeconds = run.reduce(
    (sum, step) => sum + (step.setpoint ?? 0) * step.durationS,
    0,
  );
  const setpoint = Math.round((1000 * barSeconds) / durationS) / 1000;
  return {...last, durationS, setpoint};
};

/** In one pass: a line grows for as long as its slope suits every sample that it skips. */
const thinned = (steps: Step[], toleranceM: number): Step[] => {
  const maxDepthM = maxDepthMOf(steps);
  const deepest = steps.findIndex(step => step.toM === maxDepthM);
  const kept: Step[] = [];
  for (let first = 0, end = 1; first < steps.length; first = end++) {
    const fromM = steps[first - 1]?.toM ?? 0;
    let timeS = steps[first].durationS;
    let leastSlope = -Infinity;
    let mostSlope = Infinity;
    for (; end < steps.length && end - 1 !== deepest && timeS > 0; end++) {
      const skippedM = steps[end - 1].toM - fromM;
      leastSlope = Math.max(leastSlope, (skippedM - toleranceM) / timeS);
      mostSlope = Math.min(mostSlope, (skippedM + toleranceM) / timeS);
      timeS += steps[end].durationS;
      const slope = (steps[end].toM - fromM) / timeS;
      if (
        slope < leastSlope ||
        slope > mostSlope ||
        !isSameBreathing(steps[first], steps[end], toleranceM * LOOP_BAR_PER_M)
      ) {
        break;
      }
    }
    kept.push(joined(steps.slice(first, end)));
  }
  return kept;
};

const figuresOf = (steps: Step[], kit: Kit) => {
  const water = waterOf(SEA_LEVEL_BAR, 'salt');
  const rested = saturatedWithAir(SEA_LEVEL_BAR, 0);
  const segments = segmentsAlong(steps, kit, rested, water);
  const {after} = segments[segments.length - 1];
  return [
    highestGradient(after, SEA_LEVEL_BAR) * 100,
    oxygenDose(segments, water).cnsPct,
  ];
};

/** A log in far fewer steps, with its greatest depth, switches, surfacing GF and CNS. */
export const simplified = (steps: Step[], kit: Kit): Step[] => {
  const exact = figuresOf(steps, kit);
  for (const toleranceM of TOLERANCES_M) {
    const fewer = thinned(steps, toleranceM);
    const isFaithful = figuresOf(fewer, kit).every(
      (figure, index) => Math.abs(figure - exact[index]) <= MAX_CHANGE,
    );
    if (isFaithful) {
      return fewer;
    }
  }
  return steps;
};
