// The engine's one entry. ESLint keeps the other layers from reaching past it.

export {type Breathing, breathedMix, breathedPpO2} from './breathing';
export {
  bestMix,
  deepestDecoM,
  density,
  isHypoxic,
  MAX_DENSITY,
  MAX_END_M,
  modM,
  n2Pct,
  narcoticDepthM,
} from './breathing/mix';
export {COMPARTMENTS} from './coefficients';
export * from './explore';
export {ENGINE_VERSION, planDive} from './plan-dive';
export {
  pressureAt,
  SEA_LEVEL_BAR,
  surfacePressureBar,
  type Water,
  waterOf,
} from './pressure';
export * from './results';
export {scheduleDive} from './schedule';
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
export type {Work} from './work';
