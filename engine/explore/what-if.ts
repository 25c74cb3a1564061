import type {Dive} from '../../models/dive';
import {planAt} from '../trip/place';
import type {PlannedDive} from '../trip/trip-dive';
import {dangersFirst} from '../warning';
import type {Work} from '../work';
import {dangersAdded} from './concerns';
import {afterFailure, type Failure, failuresOf} from './failures';
import {stretched} from './stretch';

export type Variation = {kind: 'longer' | 'deeper' | 'both'} | Failure;

export interface WhatIf {
  variation: Variation;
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

  const results = planned.results.slice(0, team.length).map(result => {
    const whenSpared = planned.results
      .filter(other => other.diverId === result.diverId)
      .flatMap(other => dangersAdded(result, other));
    return {
      ...result,
      warnings: dangersFirst([...result.warnings, ...whenSpared]),
    };
  });
  return {
    ...planned,
    dive: {...dive, team},
    starts: planned.starts.slice(0, team.length),
    results,
  };
};

const planVariation = (
  tripDive: PlannedDive,
  member: number,
  variation: Variation,
) => {
  if ('gas' in variation || variation.kind === 'lowSetpoint') {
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
      tripDive: planVariation(tripDive, member, variation),
    });
    yield;
  }
  return cases;
}
