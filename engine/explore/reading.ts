import {gaugesAt, supplyOf} from '../breathing/gas-use';
import {type CylinderUse, hasPlan, type Surfaced} from '../results';
import {timeToSurfaceMin} from '../schedule/early-ascent';
import {type PlannedDive, waterAt} from '../trip/trip-dive';
import {type Moment, momentAt} from './moments';

/** What a diver's computer and gauge would show at one moment of their plan. */
export interface Reading extends Moment {
  /** Null if an ascent from here has no plan. */
  toSurfaceMin: number | null;
  /** The one being breathed; on the loop, the oxygen. */
  cylinder: CylinderUse;
  gaugeBar: number;
}

export const readingAt = (
  tripDive: PlannedDive,
  plan: Surfaced,
  timeMin: number,
): Reading => {
  const {team, options} = tripDive.dive;
  const {segments, cylinders} = plan;
  const kit = team[tripDive.results.indexOf(plan)];
  const water = waterAt(tripDive);
  const moment = momentAt(segments, water, timeMin);
  const together = tripDive.results.flatMap((result, member) =>
    hasPlan(result) && (options.sharedSchedule || result === plan)
      ? {kit: team[member], segments: result.segments}
      : [],
  );
  const supply =
    moment.setpoint === null ? supplyOf(cylinders, kit, moment.gas) : [];
  const cylinder =
    supply.find(({doneAtMin}) => (doneAtMin ?? Infinity) > timeMin) ??
    cylinders[cylinders.length - 1];
  const gaugesBar = gaugesAt(kit, segments, water, timeMin);
  return {
    ...moment,
    toSurfaceMin: timeToSurfaceMin(options, water, together, timeMin),
    cylinder,
    gaugeBar: gaugesBar[cylinders.indexOf(cylinder)],
  };
};
