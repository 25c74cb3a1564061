import {expose, gradientPct} from './body';

const {ceil, max, min} = Math;
const MAX_SAMPLES = 12;
const NO_FIRST_STOP = {firstStopM: null};

/** One diver who is taken along a schedule, and keeps a GF line of their own. */
export const follower = (start, {gfLow, gfHigh}, barAt, startM) => {
  const samples = [];
  let body = start;
  let line = {...NO_FIRST_STOP};

  const gfOn = ({firstStopM}, depthM) =>
    firstStopM
      ? gfHigh + (gfLow - gfHigh) * min(1, depthM / firstStopM)
      : gfHigh;

  /** GF points above what the ascent rules allow at that depth. */
  const overAt = depthM =>
    gradientPct(body, barAt(depthM)) -
    (line.firstStopM || depthM === 0 ? gfOn(line, depthM) : gfLow);

  return {
    overAt,
    body: () => body,
    hasFirstStop: () => line.firstStopM !== null,

    clearFirstStop: () => {
      line = {...NO_FIRST_STOP};
    },

    /** Says whether this is the first stop. */
    arrive: (depthM, nextM) => {
      const isFirst =
        !line.firstStopM && overAt(nextM) > 0 && overAt(depthM) <= 0;
      line.firstStopM ??= isFirst ? depthM : null;
      return isFirst;
    },

    /** GF points above GF high after `extraMin` more and a direct ascent. */
    overOnSurfacing: (segment, ascentRate, extraMin) => {
      const {toM} = segment;
      const leaving = expose(body, segment, barAt(toM), barAt(toM), extraMin);
      const up = expose(
        leaving,
        segment,
        barAt(toM),
        barAt(0),
        toM / ascentRate,
      );
      return gradientPct(up, barAt(0)) - gfHigh;
    },

    /** A first stop found later binds the ascent to it, but not the level before. */
    move: (segment, minutes, isAscending) => {
      const {fromM, toM} = segment;
      const steps = min(MAX_SAMPLES, max(2, ceil(minutes)));
      const depthAt = step => fromM + ((toM - fromM) * step) / steps;
      for (let step = 1; step <= steps; step++) {
        const depthM = depthAt(step);
        const bar = barAt(depthM);
        body = expose(
          body,
          segment,
          barAt(depthAt(step - 1)),
          bar,
          minutes / steps,
        );
        samples.push({
          depthM,
          gfPct: gradientPct(body, bar),
          line: isAscending || line.firstStopM ? line : NO_FIRST_STOP,
        });
      }
    },

    /** Someone who enters the water above the line counts from first being under. */
    excessPct: () => {
      let counts = gradientPct(start, barAt(startM)) <= gfHigh;
      return samples.reduce((highest, sample) => {
        const over = sample.gfPct - gfOn(sample.line, sample.depthM);
        counts ||= over <= 0;
        return counts ? max(highest, over) : highest;
      }, -100);
    },
  };
};
