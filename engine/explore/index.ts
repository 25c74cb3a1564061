export {ceilingLine} from './ceiling';
export {
  bailoutOf,
  cautionsAdded,
  dangersAdded,
  dangersFor,
  stopsGained,
} from './concerns';
export type {Obstacle, Solution, Solutions} from './goal';
export {longestBottomTime} from './longest-bottom-time';
export {
  HEAT_COLUMNS,
  heatColumns,
  highestLimitBar,
  type Moment,
  momentAt,
} from './moments';
export {
  defaultSteps,
  type RangeSteps,
  type RangeTable,
  rangeTable,
} from './range-table';
export {type Reading, readingAt} from './reading';
export {shortestInterval} from './shortest-interval';
export {type AlignedCell, type AlignedRow, alignPlans} from './side-by-side';
export {deepestLevel} from './stretch';
export {compareTeam} from './team-limits';
export {type Variation, variationsOf, type WhatIf, whatIfs} from './what-if';
export {
  adopting,
  distinctLineup,
  gradientVariant,
  isInLineup,
  type Lineup,
  MAX_VARIANTS,
  pinning,
  type Variant,
  withVariant,
} from './variants';
