export {alternativesOf} from './alternatives';
export {
  fixedMinOf,
  type Position,
  slotsWith,
  slotsWithAll,
  slotsWithout,
  withStart,
} from './arrange';
export {
  chainOf,
  chainWith,
  quickPlace,
  type Trips,
  tripsReaching,
} from './calendar';
export {type Chain, chainFrom, planAtOnce, planGradually} from './chain';
export {
  countedDives,
  countedTrips,
  earlierDivesOf,
  tripsDivedBy,
} from './counted';
export {newStartIn, placeOf} from './draft-place';
export {
  type DiverOxygen,
  divesWithPlans,
  type ExposurePoint,
  exposureTrack,
  oxygenByDay,
  oxygenByDiver,
  type OxygenDay,
  peakCnsPct,
} from './exposure';
export {earliestFlight, flightAfter} from './flying';
export {planFollowed} from './followed';
export {type Departure, departureAfter, GUIDELINE_CLIMB_M} from './going-up';
export {type Slot, slotOf} from './itinerary';
export {followWith, planAt, startMinOf, timesAt} from './place';
export {type ResidualCost, residualCost} from './residual-cost';
export {scrubbersOn} from './scrubber';
export {type Site, siteOf} from './site';
export {
  type AnyResult,
  divesBefore,
  hasDive,
  hasKnownStart,
  hasOutcome,
  opensDay,
  type Place,
  type PlannedDive,
  planOf,
  type TripDive,
  waterAt,
} from './trip-dive';
