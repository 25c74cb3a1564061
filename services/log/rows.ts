import {hasDive, type PlannedDive, type TripDive} from '../../engine';
import {DAY_MIN} from '../../models/clock';
import {entryOf} from '../../models/dived';
import type {Mix} from '../../models/gas';
import {byId} from '../../models/library';
import {LIMITS} from '../../models/limits';
import {isOnTeam} from '../../models/team';
import type {Candidate} from './candidates';
import type {GasAnswer} from './gas-answer';
import {matchByTime} from './match';

/** What the user has said of one dive. */
export interface Decision {
  isTicked?: boolean;
  /** The planned dive that it is, or null for a new one. */
  diveId?: string | null;
  gas?: GasAnswer;
}

export interface Decisions {
  diverId: string;
  /** By the dive's number in the file. */
  byNumber: Record<number, Decision | undefined>;
  /** Overrides what is ticked to begin with. */
  ticks?: 'all' | 'none';
  /** For every dive whose gas the file does not name. */
  mix?: Mix;
}

export interface ImportRow extends Candidate {
  target: PlannedDive | null;
  /** The diver has another computer's log of the target. */
  replacesLog: boolean;
  gas: GasAnswer;
  isTicked: boolean;
}

/** Dives with less than this between them are offered as one trip. */
const SAME_TRIP_MIN = 4 * DAY_MIN;

/** The dives of a trip that a diver's log can be of. */
export const targetsFor = (tripDives: TripDive[], diverId: string) =>
  tripDives.filter(hasDive).filter(({dive}) => isOnTeam(dive, diverId));

/** The runs of dives that touch the trip's days, or for an empty trip the latest run. */
const ofThisTrip = (candidates: Candidate[], tripDives: TripDive[]) => {
  const runs: Candidate[][] = [];
  candidates.forEach((each, index) => {
    const isNear =
      each.startMin - candidates[index - 1]?.startMin < SAME_TRIP_MIN;
    if (isNear) {
      runs[runs.length - 1].push(each);
    } else {
      runs.push([each]);
    }
  });
  const isDuring = ({startMin}: Candidate) =>
    startMin > tripDives[0].startMin - SAME_TRIP_MIN &&
    startMin < tripDives[tripDives.length - 1].endMin + SAME_TRIP_MIN;
  return new Set(
    tripDives.length
      ? runs.filter(run => run.some(isDuring)).flat()
      : runs.at(-1),
  );
};

/** What would become of each dive of a file, the latest first. */
export const importRows = (
  candidates: Candidate[],
  tripDives: TripDive[],
  {diverId, byNumber, ticks, mix}: Decisions,
): ImportRow[] => {
  const targets = targetsFor(tripDives, diverId);
  const chosenIds = Object.values(byNumber).map(each => each?.diveId);
  const fresh = candidates.filter(each => !each.knownIn);
  const hasLog = ({dive}: PlannedDive) => {
    const entry = entryOf(dive, diverId);
    return entry?.source === 'log' && entry.isOwn;
  };
  const withLog = targets.filter(hasLog);
  // Only a log of the very same time can be another computer's of a logged dive.
  const loggedAt = ({startMin, logged}: Candidate) =>
    withLog.find(
      each =>
        each.startMin < startMin + logged.runTimeMin && startMin < each.endMin,
    );
  const matches = matchByTime(
    fresh.filter(
      each =>
        byNumber[each.logged.number]?.diveId === undefined && !loggedAt(each),
    ),
    targets.filter(each => !hasLog(each) && !chosenIds.includes(each.id)),
  );
  const likely = ofThisTrip(fresh, tripDives);
  const targetsById = byId(targets);
  const taken = new Set<PlannedDive | null>();
  let freePlaces = LIMITS.divesInTrip - tripDives.length;

  return [...candidates].reverse().map(candidate => {
    const {logged, knownIn} = candidate;
    const decision = byNumber[logged.number] ?? {};
    const wanted =
      (decision.diveId === undefined
        ? matches.get(candidate) ?? loggedAt(candidate)
        : targetsById.get(decision.diveId ?? '')) ?? null;
    const target = taken.has(wanted) ? null : wanted;
    const replacesLog = target !== null && hasLog(target);
    const isOffered = ticks ? ticks === 'all' : likely.has(candidate);
    const isTicked =
      !knownIn &&
      (decision.isTicked ??
        (isOffered && !replacesLog && (!!target || freePlaces > 0)));
    // Dives ticked by hand do not push others out unseen.
    freePlaces -= isOffered && !knownIn && !target ? 1 : 0;
    taken.add(isTicked ? target : null);
    const gas = decision.gas ?? (logged.lacksGas ? {mix} : {});
    return {...candidate, target, replacesLog, gas, isTicked};
  });
};
