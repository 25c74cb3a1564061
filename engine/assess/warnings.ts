import type {Dive} from '../../models/dive';
import type {Kit} from '../../models/kit';
import type {DiverStart, Finding, Schedule, Supply, Warning} from '../results';
import {OXYGEN_FROM_PCT} from '../schedule/oxygen-breaks';
import {lastLevelIndex} from '../segments';
import {highestGradient, tolerates} from '../tolerance';
import {isShort} from './minimum-gas';
import {isUnderReserve} from './supplies';

const CNS_CAUTION_PCT = 80;
const CNS_DANGER_PCT = 100;
const FAST_ASCENT = 18;

export const danger = (finding: Finding): Warning => ({
  ...finding,
  severity: 'danger',
});

export const caution = (finding: Finding): Warning => ({
  ...finding,
  severity: 'caution',
});

/** `exits` holds, for each level, the dive that surfaces straight from it. */
export const scheduleWarnings = (
  schedule: Schedule,
  exits: Schedule[],
): Warning[] => {
  if (schedule.kind === 'outOfRange') {
    return [danger({code: 'outOfRange', reason: schedule.reason})];
  }
  // A shallow level can do the work of a stop without the table showing one.
  const held = exits.find(exit => exit.kind !== 'noStop')?.segments;
  return schedule.kind === 'noStop' && held
    ? [
        caution({
          code: 'noDirectAscent',
          depthM: held[lastLevelIndex(held)].toM,
        }),
      ]
    : [];
};

/** After a lower GF high for a repeat dive, or a quick way up to altitude. */
export const startWarnings = (
  {tissues}: DiverStart,
  {gfHigh}: Kit,
  surfaceBar: number,
): Warning[] =>
  tolerates(tissues, surfaceBar, gfHigh / 100)
    ? []
    : [
        caution({
          code: 'startsOverLine',
          gfPct: highestGradient(tissues, surfaceBar) * 100,
          limitPct: gfHigh,
        }),
      ];

/** The schedule leaves a break out where no other gas is breathable. */
export const breakWarnings = (
  {oxygenBreaks}: Dive['options'],
  {segments}: Schedule,
): Warning[] => {
  if (!oxygenBreaks) {
    return [];
  }
  let runMin = 0;
  let oxygenMin = 0;
  for (const {gas, kind, durationMin} of segments) {
    if (gas.o2Pct < OXYGEN_FROM_PCT || kind === 'descent' || kind === 'break') {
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

/** A plain shortage stands alone, so that one cause gives one warning. */
export const supplyWarnings = (supply: Supply): Warning[] => {
  const {gas, usedL, availableL, endBar, minimum} = supply;
  if (usedL > availableL) {
    return [danger({code: 'gasShort', gas, usedL, availableL})];
  }
  const found: Warning[] = [];
  if (isUnderReserve(supply)) {
    found.push(danger({code: 'underReserve', gas, endBar}));
  }
  if (minimum && isShort(minimum)) {
    found.push(danger({code: 'minimumGas', gas, ...minimum}));
  }
  return found;
};

const OTU_LIMITS = [
  {severity: 'danger', limit: 850},
  {severity: 'caution', limit: 300},
] as const;

/** The highest limit that a day's OTU is over. */
export const otuLimitPassed = (otu: number) =>
  OTU_LIMITS.find(({limit}) => otu > limit) ?? null;

export const exposureWarnings = (
  dive: Dive,
  start: DiverStart,
  cnsPct: number,
  otu: number,
): Warning[] => {
  const over = otuLimitPassed(otu);
  const found: Warning[] = over ? [{code: 'otu', otu, ...over}] : [];
  if (cnsPct > CNS_DANGER_PCT) {
    found.push(danger({code: 'cns', cnsPct, limitPct: CNS_DANGER_PCT}));
  } else if (cnsPct > CNS_CAUTION_PCT) {
    found.push(caution({code: 'cns', cnsPct, limitPct: CNS_CAUTION_PCT}));
  }
  if (start.intervalMin === 0) {
    found.push(caution({code: 'zeroInterval'}));
  }
  if (dive.options.ascentRate > FAST_ASCENT) {
    found.push(
      caution({
        code: 'fastAscent',
        rate: dive.options.ascentRate,
        limit: FAST_ASCENT,
      }),
    );
  }
  return found;
};
