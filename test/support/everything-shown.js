import {ceilingLine, heatColumns, momentAt} from '../../engine/explore/moments';
import {compareTeam} from '../../engine/explore/team-limits';
import {whatIfs} from '../../engine/explore/what-if';
import {endMin} from '../../engine/segments';
import {tableOf} from '../../engine/table';
import {exposureTrack, oxygenByDay} from '../../engine/trip/exposure';
import {earliestFlight} from '../../engine/trip/flying';
import {residualCost} from '../../engine/trip/residual-cost';
import {waterAt} from '../../engine/trip/trip-dive';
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

/** All that the screens ask of the engine for a trip, the solvers aside. */
export const everythingShown = (tripDives, diverIds) => ({
  flight: earliestFlight(tripDives),
  tracks: diverIds.map(id => exposureTrack(tripDives, id)),
  days: diverIds.map(id => oxygenByDay(tripDives, id)),
  dives: tripDives.map(tripDive => ({
    results: tripDive.results,
    clock: [tripDive.startMin, tripDive.endMin],
    charts: tripDive.results.map(plan => chartOf(plan, waterAt(tripDive))),
    cost: residualCost(tripDive),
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
