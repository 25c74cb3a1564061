import {withOptions} from '../../models/dive';
import {
  type Assessed,
  type CylinderUse,
  hasPlan,
  isAssessed,
  type PlanResult,
} from '../results';
import {planAt} from '../trip/place';
import type {PlannedDive} from '../trip/trip-dive';
import type {Work} from '../work';

interface TeamComparison {
  /** Each diver's plan if they dived alone. */
  alone: PlanResult[];
  /** Each diver's plan on the one schedule. */
  together: PlanResult[];
  /** Who is nearest each limit: several divers on a tie. */
  limits: Record<'stops' | 'gas' | 'oxygen', string[]>;
}

/** Above 1 where the cylinder has a warning. */
const strain = ({
  cylinder,
  usedL,
  availableL,
  startBar,
  endBar,
  minimum,
}: CylinderUse) =>
  Math.max(
    usedL / availableL,
    (startBar - endBar) / (startBar - cylinder.reserveBar),
    minimum
      ? (startBar - minimum.plannedBar + minimum.neededBar) / startBar
      : 0,
  );

const highest = (results: PlanResult[], score: (of: Assessed) => number) => {
  const scores = results.map(each => (isAssessed(each) ? score(each) : 0));
  const top = Math.max(...scores);
  return results
    .filter((_, index) => top > 0 && scores[index] === top)
    .map(result => result.diverId);
};

const stopsScore = (result: Assessed) => {
  if (!hasPlan(result)) {
    return Infinity;
  }
  // Any dive with stops outranks those without, and there a short limit leads.
  return result.kind === 'deco'
    ? 1 + result.totalRunTimeMin
    : 1 / result.noStopLimitMin;
};

export function* compareTeam(tripDive: PlannedDive): Work<TeamComparison> {
  const {dive, results} = tripDive;
  const other = planAt(
    tripDive,
    withOptions(dive, {sharedSchedule: !dive.options.sharedSchedule}),
  );
  yield;
  const alone = dive.options.sharedSchedule ? other.results : results;
  return {
    alone,
    together: dive.options.sharedSchedule ? results : other.results,
    limits: {
      stops: highest(alone, stopsScore),
      gas: highest(results, each => Math.max(...each.cylinders.map(strain))),
      oxygen: highest(results, each => each.cnsPct),
    },
  };
}
