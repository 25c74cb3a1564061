import type {Dive} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import {withoutGas} from '../../models/kit';
import {deepestM} from '../../models/levels';
import {isInRange, RANGES} from '../../models/limits';
import {withKit} from '../../models/team';
import type {PlanResult} from '../results';
import {planAt} from '../trip/place';
import type {PlannedDive} from '../trip/trip-dive';
import {isDanger, type Warning} from '../warning';
import type {Work} from '../work';

export type Variation =
  | {kind: 'longer' | 'deeper' | 'both'}
  | {kind: 'lost'; gas: CarriedGas};

export interface WhatIf {
  variation: Variation;
  /** Null when the case is deeper or longer than a dive may be. */
  tripDive: PlannedDive | null;
}

/** Deepens every level at the greatest depth, and lengthens the first of them. */
const stretched = (dive: Dive, extraMin: number, extraM: number) => {
  const bottomM = deepestM(dive);
  const depthM = bottomM + extraM;
  const levels = dive.levels.map(level =>
    level.depthM === bottomM ? {...level, depthM} : level,
  );
  const index = levels.findIndex(level => level.depthM === depthM);
  const timeMin = levels[index].timeMin + extraMin;
  levels[index] = {...levels[index], timeMin};
  return isInRange(depthM, RANGES.depthM) &&
    isInRange(timeMin, RANGES.bottomTimeMin)
    ? {...dive, levels}
    : null;
};

/** Longer, deeper, both, and each of one diver's deco gases lost. */
export function* whatIfs(
  tripDive: PlannedDive,
  member: number,
): Work<WhatIf[]> {
  const {dive} = tripDive;
  const kit = dive.team[member];
  const dives: [Variation, Dive | null][] = [
    [{kind: 'longer'}, stretched(dive, dive.options.whatIfMin, 0)],
    [{kind: 'deeper'}, stretched(dive, 0, dive.options.whatIfDepthM)],
    [
      {kind: 'both'},
      stretched(dive, dive.options.whatIfMin, dive.options.whatIfDepthM),
    ],
  ];
  for (const gas of kit.gases.slice(1)) {
    const without = withKit(dive, member, withoutGas(kit, gas.id));
    dives.push([{kind: 'lost', gas}, without]);
  }
  const cases: WhatIf[] = [];
  for (const [variation, varied] of dives) {
    cases.push({variation, tripDive: varied && planAt(tripDive, varied)});
    yield;
  }
  return cases;
}

const CONCERNS: Partial<Record<Warning['code'], Concern>> = {
  outOfRange: 'range',
  gasShort: 'gas',
  underReserve: 'gas',
  minimumGas: 'minimumGas',
  ppO2High: 'ppO2',
  hypoxic: 'ppO2',
  hypoxicAtSurface: 'ppO2',
  cns: 'cns',
  otu: 'otu',
};

export type Concern = 'range' | 'gas' | 'minimumGas' | 'ppO2' | 'cns' | 'otu';

/** What a plan's dangers are about. A blocked dive has none, yet is not sound. */
export const concernsOf = ({kind, warnings}: PlanResult): Concern[] => {
  const found = warnings.filter(isDanger).flatMap(w => CONCERNS[w.code] ?? []);
  return kind === 'blocked' || kind === 'invalid'
    ? ['range']
    : [...new Set(found)];
};
