import {withOptions} from '../models/dive';
import {ceilingOf} from './explore/ceiling';
import {hasPlan, type Stop, stopTimeMin, type Surfaced} from './results';
import {scheduleDiver} from './schedule';
import {type PlannedDive, waterAt} from './trip';

/** Something in a plan that is right, and looks like a contradiction. */
export type Explanation =
  | {code: 'ceilingWithoutStops' | 'shorterThanOwn'; depthM: number}
  | {
      code: 'ceilingBelowFirstStop' | 'switchBelowFirstStop';
      depthM: number;
      firstStopM: number;
    };

const deepestCeilingM = (tripDive: PlannedDive, {segments}: Surfaced) =>
  Math.max(
    ...segments
      .filter(({kind}) => kind === 'level')
      .map(({after, line}) => ceilingOf(after, line, waterAt(tripDive))),
  );

const minutesAt = (stops: Stop[], depthM: number) =>
  stopTimeMin({stops: stops.filter(stop => stop.depthM === depthM)});

/** The shallowest stop that the team's schedule makes shorter than the diver's own would. */
const shortenedStop = (
  {dive, site, starts}: PlannedDive,
  member: number,
  {stops}: Surfaced,
) => {
  if (!dive.options.sharedSchedule || dive.team.length === 1) {
    return undefined;
  }
  const alone = withOptions(dive, {sharedSchedule: false});
  const own = scheduleDiver(alone, site.surfaceBar, starts, member);
  const ownStops = hasPlan(own) ? own.stops : [];
  return ownStops
    .filter(
      ({kind, depthM}) =>
        kind === 'deco' &&
        minutesAt(stops, depthM) < minutesAt(ownStops, depthM),
    )
    .at(-1);
};

export const explanationsOf = (
  tripDive: PlannedDive,
  member: number,
  plan: Surfaced,
): Explanation[] => {
  const depthM = deepestCeilingM(tripDive, plan);
  if (plan.kind === 'noStop') {
    return depthM > 0 && plan.heldAtM === null
      ? [{code: 'ceilingWithoutStops', depthM}]
      : [];
  }
  const [first] = plan.stops;
  const firstStopM = (plan.stops.find(({kind}) => kind === 'deco') ?? first)
    .depthM;
  const shortened = shortenedStop(tripDive, member, plan);
  const found: Explanation[] = [];
  if (first.kind === 'switch' && first.depthM > firstStopM) {
    found.push({
      code: 'switchBelowFirstStop',
      depthM: first.depthM,
      firstStopM,
    });
  }
  if (depthM > firstStopM) {
    found.push({code: 'ceilingBelowFirstStop', depthM, firstStopM});
  }
  if (shortened) {
    found.push({code: 'shorterThanOwn', depthM: shortened.depthM});
  }
  return found;
};
