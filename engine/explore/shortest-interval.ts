import {DAY_MIN} from '../../models/clock';
import {afterInterval, atClock} from '../../models/dive';
import {arrivalOf} from '../../models/trip';
import {planDive} from '../plan-dive';
import {type DecoEngine, hasPlan} from '../results';
import {scheduleDive} from '../schedule';
import {historyAt, startAfter, surfacedMin} from '../trip/history';
import type {AnyResult, PlannedDive} from '../trip/trip-dive';
import type {Work} from '../work';
import {hasDangerLike} from './concerns';
import {
  dangersInBoth,
  type Goal,
  obstacleTo,
  type Reach,
  type Solution,
  type Solutions,
  type SolverOptions,
} from './goal';
import {comeDown, LONGEST_MIN} from './interval-search';
import {sparingLaterDives} from './later-dives';

/** Each look is this share of the one before. Dangers fade more evenly than stops do. */
const STRIDES = {stops: 0.94, dangers: 0.75};

/**
 * The shortest surface interval from which every longer one also makes the dive
 * no-stop, and with a cap also the shortest that keeps its stops within that run time.
 * A dive that keeps a clock time gets another clock time.
 */
export function* shortestInterval(
  tripDive: PlannedDive,
  {runTimeCapMin, save}: SolverOptions = {},
): Work<Solutions> {
  const {site, previous, dive, results, blockedBy} = tripDive;
  // Fixed here, so that a look weeks ahead does not run into another trip's dives.
  const histories = dive.team.map(kit =>
    historyAt(tripDive, kit.diverId, tripDive.orderMin),
  );
  const surfaced = histories.flatMap(last => (last ? surfacedMin(last) : []));
  const afterMin =
    previous?.endMin ??
    (surfaced.length ? Math.max(...surfaced) : tripDive.startMin);
  const arrivalMin = arrivalOf(site.trip)?.clockMin ?? afterMin;
  const earliestMin = Math.max(0, Math.ceil(arrivalMin - afterMin));
  const earliest: Reach = {
    minutes: earliestMin,
    obstacle: earliestMin
      ? {kind: 'arrival', member: 0, atMin: earliestMin - 1}
      : null,
  };
  const plannedMin = Math.ceil(tripDive.startMin - afterMin);

  const diveWith = (minutes: number) => ({
    ...dive,
    start:
      dive.start.kind === 'clock'
        ? atClock(afterMin + minutes)
        : afterInterval(minutes),
  });
  const resultsAt = <R>(engine: DecoEngine<R>, minutes: number) =>
    blockedBy
      ? results
      : engine(
          dive,
          site.surfaceBar,
          histories.map(last => startAfter(last, site, afterMin + minutes)),
        );
  const standing = dangersInBoth(
    resultsAt(planDive, DAY_MIN),
    resultsAt(planDive, LONGEST_MIN),
  ).map((dangers, member) =>
    dangers.filter(danger => hasDangerLike(results[member], danger)),
  );

  function* solve(goal: Goal): Work<Solution> {
    const tryStops = (atMin: number) => {
      const tried: AnyResult[] = resultsAt(scheduleDive, atMin);
      const stops = tried
        .filter(hasPlan)
        .map(plan => plan.stops.map(stop => stop.timeMin))
        .join(';');
      return {atMin, stops, obstacle: obstacleTo(goal, tried, standing)};
    };
    const tryDangers = (atMin: number) => ({
      atMin,
      obstacle: obstacleTo(goal, resultsAt(planDive, atMin), standing),
    });
    const byStops = yield* comeDown(tryStops, STRIDES.stops, earliest);
    const reach = yield* comeDown(tryDangers, STRIDES.dangers, byStops);
    const shortestMin = reach.minutes ?? Infinity;
    const answer = yield* sparingLaterDives(reach, {
      ...goal,
      tripDive,
      save,
      diveWith,
      fallbacksMin: plannedMin > shortestMin ? [plannedMin] : [],
    });
    const planPassesBeyond =
      plannedMin < shortestMin && !obstacleTo(goal, results, standing);
    return {...answer, planPassesBeyond};
  }

  return {
    noStops: yield* solve({allowsStops: false}),
    withStops:
      runTimeCapMin === undefined
        ? null
        : yield* solve({allowsStops: true, runTimeCapMin}),
    standing,
  };
}
