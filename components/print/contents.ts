import {
  type DiveFills,
  fillList,
  hasDive,
  planAt,
  type PlannedDive,
  planOf,
  type RangeSteps,
  type RangeTable,
  rangeTable,
  type Surfaced,
  type TripDive,
  type WhatIf,
  whatIfs,
  type Work,
} from '../../engine';
import {midnightOf} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {wasPlanned} from '../../models/dived';

/** What the user asked to have printed. */
export interface Request {
  /** All of the trip's, which tell what is left in each cylinder. */
  tripDives: TripDive[];
  /** Those to print, all of one day. */
  chosen: TripDive[];
  /** Null for everyone. */
  diverId: string | null;
  range: 'none' | 'runTimes' | 'stops';
  hasFills: boolean;
  steps?: RangeSteps;
  /** Plans to compare with the dive whose id they have. */
  variants?: Dive[];
}

export interface DiveContents {
  tripDive: PlannedDive;
  slates: {member: number; plan: Surfaced; cases: WhatIf[]}[];
  range: RangeTable | null;
  hasRangeStops: boolean;
  variants: PlannedDive[];
}

interface Contents {
  dives: DiveContents[];
  fills: DiveFills[];
}

export const onDayOf = (tripDives: TripDive[], clockMin: number) =>
  tripDives.filter(each => midnightOf(each.startMin) === midnightOf(clockMin));

/** Those who get a slate: the chosen divers who are on the dive and have a plan. */
export const slatedOn = (tripDive: TripDive, diverId: string | null) =>
  (tripDive.dive && wasPlanned(tripDive.dive) ? tripDive.results : []).flatMap(
    (result, member) => {
      const plan = planOf(tripDive, member);
      return plan && [null, result.diverId].includes(diverId)
        ? {member, plan}
        : [];
    },
  );

function* diveContents(
  tripDive: PlannedDive,
  {diverId, range, steps, variants = []}: Request,
): Work<DiveContents> {
  const slates = [];
  for (const each of slatedOn(tripDive, diverId)) {
    slates.push({...each, cases: yield* whatIfs(tripDive, each.member)});
  }
  return {
    tripDive,
    slates,
    range: range === 'none' ? null : yield* rangeTable(tripDive, steps),
    hasRangeStops: range === 'stops',
    variants: variants
      .filter(dive => dive.id === tripDive.id)
      .map(dive => planAt(tripDive, dive)),
  };
}

/** Every plan that the pages need. */
export function* contentsOf(request: Request): Work<Contents> {
  const {tripDives, chosen, diverId, hasFills} = request;
  const dives = [];
  for (const tripDive of chosen.filter(hasDive)) {
    if (slatedOn(tripDive, diverId).length) {
      dives.push(yield* diveContents(tripDive, request));
    }
  }
  const day = hasFills ? onDayOf(tripDives, chosen[0].startMin) : [];
  const untilThen = tripDives.slice(
    0,
    tripDives.indexOf(day[day.length - 1]) + 1,
  );
  const fills = yield* fillList(untilThen);
  return {dives, fills: fills.filter(each => day.includes(each.tripDive))};
}
