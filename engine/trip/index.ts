export {
  type Chain,
  chainFrom,
  chainOf,
  planAtOnce,
  planGradually,
  type Slot,
  slotsOf,
} from './chain';
export {
  type DiverOxygen,
  divesWithPlans,
  type ExposurePoint,
  exposureTrack,
  oxygenByDay,
  oxygenByDiver,
  type OxygenDay,
} from './exposure';
export {earliestFlight} from './flying';
export {planFollowed} from './history';
export {followWith, type Place, planAt, siteOf, startMinOf} from './place';
export {type ResidualCost, residualCost} from './residual-cost';
export {
  type AnyResult,
  divesBefore,
  hasDive,
  opensDay,
  type PlannedDive,
  planOf,
  type Site,
  type TripDive,
  waterAt,
} from './trip-dive';
