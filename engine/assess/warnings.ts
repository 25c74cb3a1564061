import type {DiveOptions} from '../../models/dive-options';
import type {Kit} from '../../models/kit';
import {NOISE} from '../breathing/mix';
import type {DiverStart, Schedule} from '../results';
import {OXYGEN_FROM_PCT} from '../schedule/oxygen-breaks';
import {highestGradient, tolerates} from '../tolerance';
import {caution, danger, type Warning} from '../warning';

/** 18 m/min and 60 ft/min. */
const FAST_ASCENT = {metric: 18, imperial: 18.288};

export const scheduleWarnings = (
  schedule: Schedule,
  {rebreather}: Kit,
  {ascentRate, units}: DiveOptions,
): Warning[] => {
  const found: Warning[] = [];
  if (schedule.kind === 'outOfRange') {
    found.push(danger({code: 'outOfRange', reason: schedule.reason}));
  } else if (
    rebreather &&
    schedule.totalRunTimeMin > rebreather.scrubberMin + NOISE
  ) {
    found.push(
      danger({
        code: 'scrubber',
        runTimeMin: schedule.totalRunTimeMin,
        scrubberMin: rebreather.scrubberMin,
      }),
    );
  }
  // A shallow level can do the work of a stop without the table showing one.
  if (schedule.kind === 'noStop' && schedule.heldAtM !== null) {
    found.push(caution({code: 'noDirectAscent', depthM: schedule.heldAtM}));
  }
  if (ascentRate > FAST_ASCENT[units] + NOISE) {
    found.push(
      caution({
        code: 'fastAscent',
        rate: ascentRate,
        limit: FAST_ASCENT[units],
      }),
    );
  }
  return found;
};

/** While one of the team is still under water, the dive cannot start for any of them. */
export const startWarnings = (
  starts: DiverStart[],
  member: number,
  {gfHigh}: Kit,
  surfaceBar: number,
): Warning[] => {
  const {tissues, intervalMin} = starts[member];
  const overlapMin = -Math.min(...starts.map(each => each.intervalMin ?? 0));
  const found: Warning[] = [];
  if (overlapMin > 0) {
    found.push(danger({code: 'overlap', overlapMin}));
  } else if (intervalMin === 0) {
    found.push(caution({code: 'zeroInterval'}));
  }
  // After a lower GF high for a repeat dive, or a quick way up to altitude.
  if (!tolerates(tissues, surfaceBar, gfHigh / 100)) {
    found.push(
      caution({
        code: 'startsOverLine',
        gfPct: highestGradient(tissues, surfaceBar) * 100,
        limitPct: gfHigh,
      }),
    );
  }
  return found;
};

/** The schedule leaves a break out where no other gas is breathable. */
export const breakWarnings = (
  {oxygenBreaks}: DiveOptions,
  {segments}: Schedule,
): Warning[] => {
  if (!oxygenBreaks) {
    return [];
  }
  let runMin = 0;
  let oxygenMin = 0;
  for (const {gas, setpoint, kind, durationMin} of segments) {
    if (
      setpoint !== null ||
      gas.o2Pct < OXYGEN_FROM_PCT ||
      kind === 'descent' ||
      kind === 'break'
    ) {
      runMin = 0;
    } else if (kind === 'deco' || kind === 'switch') {
      runMin += durationMin;
      oxygenMin = Math.max(oxygenMin, runMin);
    }
  }
  return oxygenMin > oxygenBreaks.onMin
    ? [caution({code: 'noBreakGas', oxygenMin})]
    : [];
};

const limitPassed =
  (dangerOver: number, cautionOver: number) => (value: number) => {
    if (value > dangerOver) {
      return {severity: 'danger', limit: dangerOver} as const;
    }
    return value > cautionOver
      ? ({severity: 'caution', limit: cautionOver} as const)
      : null;
  };

/** The highest limit that a day's OTU is over: Hamilton's Repex doses for one day, and for day after day. */
export const otuLimitPassed = limitPassed(850, 300);
export const cnsLimitPassed = limitPassed(100, 80);

export const oxygenWarnings = (cnsPct: number, otu: number): Warning[] => {
  const overOtu = otuLimitPassed(otu);
  const overCns = cnsLimitPassed(cnsPct);
  const found: Warning[] = overOtu ? [{code: 'otu', otu, ...overOtu}] : [];
  return overCns
    ? [
        ...found,
        {
          code: 'cns',
          cnsPct,
          limitPct: overCns.limit,
          severity: overCns.severity,
        },
      ]
    : found;
};
