import {dequal} from 'dequal';
import type {Dive} from '../../models/dive';
import {
  type DivedEntry,
  entryOf,
  teamEntryOf,
  wasPlanned,
} from '../../models/dived';
import {historyAt, startAfter} from '../trip/history';
import {timesAt} from '../trip/place';
import {type PlannedDive, planOf, waterAt} from '../trip/trip-dive';
import {alongside} from './own-gases';
import {stepsOf} from './steps';
import {type Typed, type TypedProfile, typedProfile} from './typed';

/** What a diver says of a dive. */
export interface Report extends Typed {
  startMin: number;
}

const startsAt = (tripDive: PlannedDive, clockMin: number) =>
  tripDive.dive.team.map(({diverId}) =>
    startAfter(
      historyAt(tripDive, diverId, tripDive.orderMin),
      tripDive.site,
      clockMin,
    ),
  );

/** The report of a dive that went as planned. */
export const plannedReport = (tripDive: PlannedDive): Report => ({
  startMin: timesAt(tripDive, tripDive.dive).plannedMin,
  levels: tripDive.dive.levels.map(({depthM, timeMin}) => ({depthM, timeMin})),
  runTimeMin: null,
});

/** One diver's entry. With the plan's own depths and times, it is their plan to the second. */
export const reportedEntry = (
  tripDive: PlannedDive,
  member: number,
  report: Report,
): Omit<TypedProfile, 'steps'> & {entry: DivedEntry} => {
  const {dive, site} = tripDive;
  const {startMin, levels} = report;
  const plan =
    dequal(report, {...plannedReport(tripDive), startMin}) &&
    planOf(tripDive, member);
  const starts = startsAt(tripDive, startMin);
  const {steps, ...fit} = plan
    ? {steps: stepsOf(plan.segments), spareMin: 0, missingMin: 0}
    : typedProfile(dive, site.surfaceBar, starts, member, report);
  const entry: DivedEntry = {
    diverId: dive.team[member].diverId,
    source: plan ? 'plan' : 'typed',
    isOwn: false,
    isUnplanned: !wasPlanned(dive),
    startMin,
    levels,
    steps,
  };
  return {entry, ...fit};
};

/** Gives everyone on a dived dive who has no entry the team's depths, on their own gases. */
export const withTeamAlong = (tripDive: PlannedDive, dive: Dive): Dive => {
  const leading = teamEntryOf(dive);
  const starts = startsAt(tripDive, leading.startMin);
  const missing = dive.team.flatMap((kit, member) =>
    entryOf(dive, kit.diverId)
      ? []
      : {
          ...leading,
          diverId: kit.diverId,
          isOwn: false,
          steps: alongside(leading.steps, {
            kit,
            tissues: starts[member].tissues,
            options: dive.options,
            water: waterAt(tripDive),
          }),
        },
  );
  return {...dive, dived: [...dive.dived, ...missing]};
};
