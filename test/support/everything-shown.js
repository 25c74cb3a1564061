import {
  ceilingLine,
  compareTeam,
  departureAfter,
  earliestFlight,
  endMin,
  explanationsOf,
  exposureTrack,
  hasPlan,
  heatColumns,
  momentAt,
  oxygenByDay,
  passedLimit,
  readingAt,
  residualCost,
  scrubbersOn,
  tableOf,
  waterAt,
  whatIfs,
} from '../../engine';
import {finish} from './planning';

const {isFinite} = Number;

const chartOf = ({segments}, water) =>
  segments && {
    table: tableOf(segments),
    ceiling: ceilingLine(segments, water),
    heat: heatColumns(segments, water, 3),
    moments: [0, 0.5, 1].map(share =>
      momentAt(segments, water, share * endMin(segments.at(-1))),
    ),
  };

const factsOf = (tripDive, plan, member) =>
  hasPlan(plan) && [
    explanationsOf(tripDive, member, plan),
    passedLimit(tripDive, member),
    [0, 0.3, 1].map(share =>
      readingAt(tripDive, plan, share * plan.totalRunTimeMin),
    ),
  ];

/** All that the screens ask of the engine for a trip, the solvers aside. */
export const everythingShown = (tripDives, diverIds) => ({
  flight: earliestFlight(tripDives),
  tracks: diverIds.map(id => exposureTrack(tripDives, id)),
  days: diverIds.map(id => oxygenByDay(tripDives, id)),
  dives: tripDives.map(tripDive => ({
    results: tripDive.results,
    clock: [tripDive.startMin, tripDive.endMin],
    charts: tripDive.results.map(plan => chartOf(plan, waterAt(tripDive))),
    facts: tripDive.results.map((plan, member) =>
      factsOf(tripDive, plan, member),
    ),
    cost: residualCost(tripDive),
    departure: departureAfter(tripDive, 3000),
    scrubbers: scrubbersOn(tripDive),
    team: finish(compareTeam(tripDive)),
    whatIfs: finish(whatIfs(tripDive, 0)).map(each => each.tripDive?.results),
  })),
});

/** The path to a NaN or an infinity anywhere in `value`, or null. */
export const nonFiniteIn = value => {
  if (typeof value !== 'object') {
    return typeof value === 'number' && !isFinite(value) ? `${value}` : null;
  }
  for (const key in value) {
    const path = nonFiniteIn(value[key]);
    if (path) {
      return `${key} ${path}`;
    }
  }
  return null;
};
