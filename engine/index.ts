// The engine's one entry. ESLint keeps the other layers from reaching past it.

export {cnsLimitPassed} from './assess/warnings';
export {type Breathing, breathedMix} from './breathing';
export {
  bestMix,
  deepestDecoM,
  density,
  isHypoxic,
  MAX_DENSITY,
  endLimitM,
  densityLimitPassed,
  ppO2,
  modM,
  n2Pct,
  narcoticDepthM,
} from './breathing/mix';
export {bailoutGases, leanestBreathable} from './breathing/gas-choice';
export {type CylinderRole, gasUse, gaugesAt} from './breathing/gas-use';
export {COMPARTMENTS} from './coefficients';
export * from './dived';
export {type Explanation, explanationsOf} from './explanations';
export * from './explore';
export * from './fills';
export * from './nostop';
export {ENGINE_VERSION, planDive} from './plan-dive';
export {
  SEA_LEVEL_BAR,
  surfacePressureBar,
  type Water,
  waterOf,
} from './pressure';
export {capacityL, compressibility, gaugeBarWith, litresAt} from './real-gas';
export * from './results';
export {scheduleDive} from './schedule';
export {timeToSurfaceMin} from './schedule/early-ascent';
export {
  endMin,
  isStop,
  lastLevelIndex,
  outlineOf,
  type Segment,
  type StopKind,
  switchesOf,
} from './segments';
export {namedStopM, stopDepthM, stopDepthsFrom, withStopsIn} from './stop-grid';
export {tableOf, type TableRow} from './table';
export * from './trip';
export * from './warning';
export type {Work} from './work';
