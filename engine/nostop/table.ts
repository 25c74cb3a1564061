import type {Dive} from '../../models/dive';
import type {DiveOptions} from '../../models/dive-options';
import {isSameMix, type Mix} from '../../models/gas';
import {newLevel} from '../../models/levels';
import {withKit} from '../../models/team';
import {isHypoxic, NOISE, ppO2} from '../breathing/mix';
import {stopDepthM} from '../stop-grid';
import {type PlannedDive, waterAt} from '../trip';
import {lastLevelLimitMin} from './limit';

/** In stop steps: from 9 m (30 ft) to 42 m (140 ft), and with helium to 66 m (220 ft). */
const SHALLOWEST = 3;
const DEEPEST = 14;
const DEEPEST_WITH_HELIUM = 22;

/** The dive that a cell stands for: one level, with this mix as the diver's bottom gas. */
export const noStopDive = (
  dive: Dive,
  member: number,
  {o2Pct, hePct}: Mix,
  depthM: number,
  timeMin: number,
): Dive => {
  const [bottom, ...others] = dive.team[member].gases;
  const gas = isSameMix(bottom, {o2Pct, hePct})
    ? bottom
    : {...bottom, name: '', o2Pct, hePct};
  return {
    ...withKit(dive, member, {gases: [gas, ...others]}),
    levels: [newLevel(depthM, timeMin)],
  };
};

export interface NoStopRow {
  depthM: number;
  /** For each mix; null beyond its ppO2 limit, or with no time free of stops. */
  limitsMin: (number | null)[];
}

const limitOn = (
  tripDive: PlannedDive,
  member: number,
  mix: Mix,
  depthM: number,
) => {
  const {dive} = tripDive;
  const water = waterAt(tripDive);
  const isBreathable =
    ppO2(mix, water, depthM) <= dive.options.ppO2Bottom + NOISE &&
    (dive.team[member].rebreather !== null || !isHypoxic(mix, water, 0));
  const cell = noStopDive(dive, member, mix, depthM, 1);
  return (isBreathable && lastLevelLimitMin(tripDive, cell, member)) || null;
};

/** The limits at one depth, on the tissues, GFs and options of a dive that has a start. */
export const noStopRow = (
  tripDive: PlannedDive,
  member: number,
  mixes: Mix[],
  depthM: number,
): NoStopRow => ({
  depthM,
  limitsMin: mixes.map(mix => limitOn(tripDive, member, mix, depthM)),
});

/** Every depth at which one of the mixes has time without stops. */
export const noStopTable = (
  tripDive: PlannedDive,
  member: number,
  mixes: Mix[],
  units: DiveOptions['units'],
): NoStopRow[] =>
  Array.from({length: DEEPEST_WITH_HELIUM - SHALLOWEST + 1}, (_, index) => {
    const steps = SHALLOWEST + index;
    const depthM = stopDepthM(units, steps);
    const limitsMin = mixes.map(mix =>
      steps <= DEEPEST || mix.hePct > 0
        ? limitOn(tripDive, member, mix, depthM)
        : null,
    );
    return {depthM, limitsMin};
  }).filter(row => row.limitsMin.some(Boolean));
