import {withLevel} from '../../models/levels';
import {RANGES} from '../../models/limits';
import {profileProblems} from '../../models/rules';
import {hasPlan, type PlanResult} from '../results';
import {planAt} from '../trip/place';
import type {PlannedDive} from '../trip/trip-dive';
import {isDanger, type Warning} from '../warning';
import type {Work} from '../work';

type Concern = 'range' | 'gas' | 'minimumGas' | 'ppO2' | 'cns' | 'otu';
const CONCERNS: Partial<Record<Warning['code'], Concern>> = {
  gasShort: 'gas',
  underReserve: 'gas',
  minimumGas: 'minimumGas',
  ppO2High: 'ppO2',
  hypoxic: 'ppO2',
  hypoxicAtSurface: 'ppO2',
  cns: 'cns',
  otu: 'otu',
};
export const concernsOf = (result: PlanResult): Concern[] =>
  hasPlan(result)
    ? result.warnings
        .filter(isDanger)
        .map(each => CONCERNS[each.code] ?? 'range')
    : ['range'];

export interface LongestBottomTime {
  /** Null when even the shortest dive to this depth fails. */
  bottomTimeMin: number | null;
  limit: Exclude<Concern, 'ppO2'> | 'runTime';
  diverId: string;
}

export const isWithin = (plan: {totalRunTimeMin: number}, capMin: number) =>
  plan.totalRunTimeMin <= capMin + 1e-9;

const limitOf = (result: PlanResult, capMin: number) =>
  // ppO2 depends on depth alone, so no bottom time cures or causes it.
  concernsOf(result).find(concern => concern !== 'ppO2') ??
  (hasPlan(result) && !isWithin(result, capMin) ? 'runTime' : null);

/**
 * The longest time at the first level that suits every diver. Counts up to the
 * first failure, because a longer bottom time can give a shorter run time.
 */
export function* longestBottomTime(
  tripDive: PlannedDive,
  runTimeCapMin = Infinity,
): Work<LongestBottomTime> {
  const {min, max} = RANGES.bottomTimeMin;
  let bottomTimeMin = null;
  for (let minutes: number = min; minutes <= max; minutes++) {
    const dive = withLevel(tripDive.dive, 0, {timeMin: minutes});
    if (profileProblems(dive).length) {
      continue;
    }
    for (const result of planAt(tripDive, dive).results) {
      const limit = limitOf(result, runTimeCapMin);
      if (limit) {
        return {bottomTimeMin, limit, diverId: result.diverId};
      }
    }
    bottomTimeMin = minutes;
    yield;
  }
  return {
    bottomTimeMin,
    limit: 'range',
    diverId: tripDive.dive.team[0].diverId,
  };
}
