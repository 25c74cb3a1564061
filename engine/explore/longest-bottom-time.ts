import {withLevel} from '../../models/levels';
import {RANGES} from '../../models/limits';
import {planAt} from '../trip/place';
import type {PlannedDive} from '../trip/trip-dive';
import {isDanger, type Warning} from '../warning';
import type {Work} from '../work';
import {
  dangersInBoth,
  type Goal,
  obstacleTo,
  type Reach,
  type Solution,
  type Solutions,
  type SolverOptions,
} from './goal';
import {sparingLaterDives} from './later-dives';

const limitsTime = (warning: Warning) =>
  isDanger(warning) || warning.code === 'pastTurn';

/**
 * The dangers that an answer may leave standing. Gas or bailout that falls short is
 * never one, or a diver with less of it would be offered more time.
 */
const MAY_STAND: Warning['code'][] = [
  'ppO2High',
  'setpointHigh',
  'hypoxic',
  'hypoxicAtSurface',
  'overlap',
  'afterOverMValue',
];

/**
 * The longest time at the first level that suits every diver, without stops and with.
 * Counts up to the first failure, because a longer bottom time can give a shorter run
 * time, and a diver may always leave early.
 */
export function* longestBottomTime(
  tripDive: PlannedDive,
  {runTimeCapMin, save}: SolverOptions = {},
): Work<Solutions> {
  const {dive, results} = tripDive;
  const {min, max} = RANGES.bottomTimeMin;
  const [{depthM, timeMin: plannedMin}] = dive.levels;
  const shortestMin = Math.max(
    min,
    Math.ceil(depthM / dive.options.descentRate - 1e-9),
  );
  const diveWith = (timeMin: number) => withLevel(dive, 0, {timeMin});
  const resultsAt = (timeMin: number) =>
    planAt(tripDive, diveWith(timeMin)).results;
  const standing = dangersInBoth(
    results,
    resultsAt(shortestMin + (plannedMin === shortestMin ? 1 : 0)),
  ).map(dangers => dangers.filter(({code}) => MAY_STAND.includes(code)));

  function* countUp(goal: Goal, passedMin: number | null): Work<Reach> {
    let minutes = passedMin;
    for (let atMin = minutes ? minutes + 1 : shortestMin; ; minutes = atMin++) {
      const obstacle =
        atMin > max
          ? ({kind: 'outOfRange', member: 0} as const)
          : obstacleTo(goal, resultsAt(atMin), standing, limitsTime);
      if (obstacle) {
        return {minutes, obstacle: {...obstacle, atMin}};
      }
      yield;
    }
  }

  function* settle(goal: Goal, reach: Reach): Work<Solution> {
    const longestMin = reach.minutes ?? 0;
    const answer = yield* sparingLaterDives(reach, {
      ...goal,
      tripDive,
      save,
      diveWith,
      fallbacksMin: [Math.floor(plannedMin), shortestMin].filter(
        minutes => minutes >= shortestMin && minutes < longestMin,
      ),
    });
    const planPassesBeyond =
      plannedMin >= longestMin + 1 &&
      !obstacleTo(goal, results, standing, limitsTime);
    return {...answer, planPassesBeyond};
  }

  const direct = {allowsStops: false, runTimeCapMin};
  const staged = {allowsStops: true, runTimeCapMin};
  const noStops = yield* countUp(direct, null);
  const withStops = yield* countUp(staged, noStops.minutes);
  return {
    noStops: yield* settle(direct, noStops),
    withStops: yield* settle(staged, withStops),
    standing,
  };
}
