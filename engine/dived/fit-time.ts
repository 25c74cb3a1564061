import {runTimeMinOf, type Step} from '../../models/dived';
import {RANGES} from '../../models/limits';

const NOISE_S = 1e-6;

const riseM = (steps: Step[], index: number) =>
  (steps[index - 1]?.toM ?? 0) - steps[index].toM;

/** Waits on the last piece of the ascent, at the last stop's depth or above it. */
const lengthened = (steps: Step[], extraS: number, lastStopM: number) => {
  const last = steps[steps.length - 1];
  const before = steps[steps.length - 2];
  if (before.stop) {
    const held = {...before, durationS: before.durationS + extraS};
    return [...steps.slice(0, -2), held, last];
  }
  const holdM = Math.min(before.toM, lastStopM);
  const leftS = (last.durationS * holdM) / before.toM;
  return [
    ...steps.slice(0, -1),
    {...last, toM: holdM, durationS: last.durationS - leftS},
    {...last, toM: holdM, durationS: extraS, stop: 'safety' as const},
    {...last, durationS: leftS},
  ];
};

/** Cuts the shallowest stops. With none left the ascent was faster, and at worst the dive shorter. */
const shortened = (original: Step[], missingS: number) => {
  const steps = original.map(step => ({...step}));
  const cut = (step: Step, mostS: number) => {
    const cutS = Math.min(missingS, mostS);
    step.durationS -= cutS;
    missingS -= cutS;
  };
  const lastFirst = [...steps].reverse();
  lastFirst
    .filter(step => step.stop)
    .sort((a, b) => a.toM - b.toM)
    .forEach(step => cut(step, step.durationS));

  const bottom = steps.findLastIndex(
    (step, index) => !step.stop && riseM(steps, index) <= 0,
  );
  const spareS = steps.map((step, index) =>
    index > bottom
      ? step.durationS - (60 * riseM(steps, index)) / RANGES.rate.max
      : 0,
  );
  const allSpareS = spareS.reduce((sum, each) => sum + each, NOISE_S);
  const share = Math.min(1, missingS / allSpareS);
  steps.forEach((step, index) => cut(step, share * spareS[index]));

  lastFirst
    .slice(steps.length - 1 - bottom)
    .forEach(step => cut(step, step.durationS));
  return steps;
};

/** The profile, made to surface at this run time. */
export const fitToRunTime = (
  steps: Step[],
  runTimeMin: number,
  lastStopM: number,
): Step[] => {
  const extraS = (runTimeMin - runTimeMinOf(steps)) * 60;
  if (Math.abs(extraS) < NOISE_S) {
    return steps;
  }
  const fitted =
    extraS > 0
      ? lengthened(steps, extraS, lastStopM)
      : shortened(steps, -extraS);
  return fitted.filter(
    (step, index) => step.durationS > NOISE_S || riseM(fitted, index) !== 0,
  );
};
