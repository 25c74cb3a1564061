import {roundNearest} from '../../format/rounding';
import {
  DEEPEST_DIVED_M,
  HIGHEST_LOOP_BAR,
  LONGEST_DIVED_S,
} from '../../models/dived';
import type {Mix} from '../../models/gas';
import {DiveError} from './problems';

/** What a computer noted at one moment. All but the depth hold until the next such note. */
export interface Reading {
  timeS: number;
  depthM?: number;
  mix?: Mix;
  isLoop?: boolean;
  ppO2Bar?: number;
  setpointBar?: number;
}

/** From one sample to the next. What the file does not say is null. */
export interface LogStep {
  durationS: number;
  toM: number;
  mix: Mix | null;
  isLoop: boolean;
  loopBar: number | null;
}

/** A dive ends at the sample after its last one deeper than this. */
const SURFACE_M = 1;
/** A computer may name its first gas this late, or file an event this far out of turn. */
const SLACK_S = 60;

export const notedAtStart = <K extends keyof Reading>(
  readings: Reading[],
  key: K,
): Reading[K] | undefined =>
  readings.find(
    reading => reading.timeS <= SLACK_S && reading[key] !== undefined,
  )?.[key];

/** An idle or failed sensor reads nothing, or far too much. */
export const isLoopBar = (bar = 0): boolean =>
  bar > 0 && bar <= HIGHEST_LOOP_BAR;

const inOrder = (readings: Reading[]): Reading[] => {
  let latestS = 0;
  return readings.map(reading => {
    const {timeS, depthM = 0} = reading;
    if (!(timeS >= latestS - SLACK_S && timeS <= LONGEST_DIVED_S)) {
      throw new DiveError('badSamples', `${timeS} s`);
    }
    if (depthM > DEEPEST_DIVED_M) {
      throw new DiveError('badSamples', `${depthM} m`);
    }
    latestS = Math.max(latestS, timeS);
    return timeS < latestS ? {...reading, timeS: latestS} : reading;
  });
};

/** As far as the end of the dive, with a depth for each note between two samples. */
const underWater = (readings: Reading[]) => {
  const lastDeep = readings.findLastIndex(({depthM = 0}) => depthM > SURFACE_M);
  if (lastDeep < 0) {
    const hasDepths = readings.some(({depthM}) => depthM !== undefined);
    throw new DiveError(hasDepths ? 'tooShallow' : 'noSamples');
  }
  const depthsM: number[] = [];
  for (let i = 0; i < readings.length && depthsM.length < lastDeep + 2; i++) {
    const {timeS, depthM} = readings[i];
    if (depthM === undefined) {
      continue;
    }
    const fromM = depthsM[depthsM.length - 1] ?? 0;
    const fromS = readings[depthsM.length - 1]?.timeS ?? 0;
    while (depthsM.length < i) {
      const share =
        (readings[depthsM.length].timeS - fromS) / (timeS - fromS || 1);
      depthsM.push(fromM + (depthM - fromM) * share);
    }
    depthsM.push(depthM);
  }
  return depthsM.map(depthM => roundNearest(Math.max(0, depthM), 2));
};

/** From surface to surface. A loop is at its logged ppO2, or else its logged setpoint. */
export const stepsFrom = (noted: Reading[]): LogStep[] => {
  const readings = inOrder(noted);
  const firstOf = (key: 'ppO2Bar' | 'setpointBar') =>
    readings.find(reading => isLoopBar(reading[key]))?.[key];
  let mix = notedAtStart(readings, 'mix') ?? null;
  let isLoop = notedAtStart(readings, 'isLoop') ?? false;
  let setpointBar = firstOf('setpointBar') ?? firstOf('ppO2Bar');
  let ppO2Bar: number | undefined;
  let fromS = 0;

  const steps = underWater(readings).map((toM, index): LogStep => {
    const reading = readings[index];
    const timeS = Math.round(reading.timeS);
    const bar = isLoop ? ppO2Bar ?? setpointBar : undefined;
    const loopBar = bar === undefined ? null : roundNearest(bar, 3);
    const step = {durationS: timeS - fromS, toM, mix, isLoop, loopBar};
    fromS = timeS;
    mix = reading.mix ?? mix;
    isLoop = reading.isLoop ?? isLoop;
    ppO2Bar = isLoopBar(reading.ppO2Bar) ? reading.ppO2Bar : ppO2Bar;
    setpointBar = isLoopBar(reading.setpointBar)
      ? reading.setpointBar
      : setpointBar;
    return step;
  });
  if (fromS === 0) {
    throw new DiveError('noSamples');
  }
  // What is noted and changed again within one instant was never breathed.
  let breathed = steps.find(step => step.durationS > 0) ?? steps[0];
  return [...steps, {...breathed, durationS: 0, toM: 0}].flatMap(
    (step, index) => {
      if (step.durationS > 0) {
        return (breathed = step);
      }
      const moves = step.toM !== (steps[index - 1]?.toM ?? 0);
      return moves ? {...breathed, durationS: 0, toM: step.toM} : [];
    },
  );
};
