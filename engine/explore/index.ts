export {type LongestBottomTime, longestBottomTime} from './longest-bottom-time';
export {
  ceilingLine,
  HEAT_COLUMNS,
  heatColumns,
  type Moment,
  momentAt,
} from './moments';
export {shortestInterval} from './shortest-interval';
export {compareTeam, type TeamComparison} from './team-limits';
export {
  type Concern,
  concernsOf,
  type Variation,
  type WhatIf,
  whatIfs,
} from './what-if';
