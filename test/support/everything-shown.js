import {ceilingLine, heatColumns, momentAt} from '../../engine/explore/moments';
import {tableOf} from '../../engine/explore/table';
import {compareTeam} from '../../engine/explore/team-limits';
import {whatIfs} from '../../engine/explore/what-if';
import {endMin} from '../../engine/segments';
import {exposureTrack, oxygenByDay} from '../../engine/trip/exposure';
import {earliestFlight} from '../../engine/trip/flying';
import {waterAt} from '../../engine/trip/leg';
import {residualCost} from '../../engine/trip/residual-cost';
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
export const everythingShown = (legs, diverIds) => ({
  flight: earliestFlight(legs),
  tracks: diverIds.map(id => exposureTrack(legs, id)),
  days: diverIds.map(id => oxygenByDay(legs, id)),
  dives: legs.map(leg => ({
    results: leg.results,
    clock: [leg.startMin, leg.endMin],
    charts: leg.results.map(plan => chartOf(plan, waterAt(leg))),
    cost: residualCost(leg),
    team: finish(compareTeam(leg)),
    whatIfs: finish(whatIfs(leg, 0)).map(each => each.leg?.results),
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
