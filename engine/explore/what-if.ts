import type {Dive} from '../../models/dive';
import {isAssessed, type PlanResult} from '../results';
import {planAt} from '../trip/place';
import type {PlannedDive} from '../trip/trip-dive';
import {dangersFirst, type Warning} from '../warning';
import type {Work} from '../work';
import {dangersAdded} from './concerns';
import {afterFailure, type Failure, failuresOf} from './failures';
import {stretched} from './stretch';

export type Variation = {kind: 'longer' | 'deeper' | 'both'} | Failure;

export interface WhatIf {
  variation: Variation;
  /** Those to whom it can happen. */
  diverIds: string[];
  /** Null when the case is deeper or longer than a dive may be. */
  tripDive: PlannedDive | null;
}

/** Longer, deeper, both, and then all that can fail. */
export const variationsOf = (
  {team, options}: Dive,
  member: number,
): Variation[] => [
  {kind: 'longer'},
  {kind: 'deeper'},
  {kind: 'both'},
  ...failuresOf(team[member], options.sharedSchedule ? team : [team[member]]),
];

const isMinimumGas = ({code}: Warning) => code === 'minimumGas';

/**
 * Minimum gas worked out after one failure would be for a second on the same dive.
 * So a case lacks it only where the plan itself does.
 */
const withoutSecondFailure = (
  result: PlanResult,
  planned: PlanResult,
): PlanResult => {
  if (!isAssessed(result) || planned.warnings.some(isMinimumGas)) {
    return result;
  }
  return {
    ...result,
    warnings: result.warnings.filter(each => !isMinimumGas(each)),
    cylinders: result.cylinders.map(use => ({
      ...use,
      minimum: null,
      hasDanger:
        use.hasDanger &&
        (use.usedL > use.availableL || use.endBar < use.cylinder.reserveBar),
    })),
  };
};

/** Nobody goes down without their travel gas, so a case leaves the surface as the plan does. */
const withPlannedStart = (warnings: Warning[], planned: PlanResult) => [
  ...warnings.filter(({code}) => code !== 'hypoxicAtSurface'),
  ...planned.warnings.filter(({code}) => code === 'hypoxicAtSurface'),
];

/**
 * A team has one table for a failure, whoever has it. So each diver that it can
 * befall is planned twice on one schedule, with it and without. Their result is the
 * one with it, and also has the dangers of waiting for a buddy who has it.
 */
const planFailure = (
  tripDive: PlannedDive,
  member: number,
  failure: Failure,
): PlannedDive => {
  const {dive} = tripDive;
  const isForAll =
    dive.options.sharedSchedule && failure.kind !== 'bailoutLost';
  const team = dive.team.map(
    (kit, index) =>
      ((isForAll || index === member) && afterFailure(kit, failure)) || kit,
  );
  const struck = dive.team.filter((kit, index) => kit !== team[index]);
  const spared = struck.length > 1 ? struck : [];
  const planned = planAt(tripDive, {...dive, team: [...team, ...spared]});

  const results = planned.results.slice(0, team.length).map((result, index) => {
    const whenSpared = planned.results
      .filter(other => other.diverId === result.diverId)
      .flatMap(other => dangersAdded(result, other));
    const either = {
      ...result,
      warnings: dangersFirst(
        withPlannedStart(
          [...result.warnings, ...whenSpared],
          tripDive.results[index],
        ),
      ),
    };
    // Without a stage, the plan itself can take the back gas under its minimum.
    return failure.kind === 'stageLost'
      ? either
      : withoutSecondFailure(either, tripDive.results[index]);
  });
  return {
    ...planned,
    dive: {...dive, team},
    starts: planned.starts.slice(0, team.length),
    results,
  };
};

const isFailure = (variation: Variation): variation is Failure =>
  'gas' in variation || variation.kind === 'lowSetpoint';

const planVariation = (
  tripDive: PlannedDive,
  member: number,
  variation: Variation,
) => {
  if (isFailure(variation)) {
    return planFailure(tripDive, member, variation);
  }
  const {whatIfMin, whatIfDepthM} = tripDive.dive.options;
  const dive = stretched(
    tripDive.dive,
    variation.kind === 'deeper' ? 0 : whatIfMin,
    variation.kind === 'longer' ? 0 : whatIfDepthM,
  );
  return dive && planAt(tripDive, dive);
};

/** The contingencies for one diver's slate. */
export function* whatIfs(
  tripDive: PlannedDive,
  member: number,
): Work<WhatIf[]> {
  const cases: WhatIf[] = [];
  for (const variation of variationsOf(tripDive.dive, member)) {
    cases.push({
      variation,
      diverIds: tripDive.dive.team
        .filter(kit => !isFailure(variation) || afterFailure(kit, variation))
        .map(kit => kit.diverId),
      tripDive: planVariation(tripDive, member, variation),
    });
    yield;
  }
  return cases;
}
