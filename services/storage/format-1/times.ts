import {
  type DecoEngine,
  followWith,
  type Schedule,
  scheduleDive,
  siteOf,
  type TripDive,
} from '../../../engine';
import {midnightOf, tripStartMin} from '../../../models/clock';
import {
  atClock,
  type Dive,
  isValidDive,
  withOptions,
} from '../../../models/dive';
import {type Trip, tripSchema} from '../../../models/trip';

/** Today's engine, except that only a no-stop dive had a safety stop. */
const scheduleAsBefore: DecoEngine<Schedule> = (dive, ...conditions) => {
  const schedules = scheduleDive(dive, ...conditions);
  const isNoStop = ({kind}: Schedule) => kind === 'noStop';
  return !dive.options.safetyStop || schedules.every(isNoStop)
    ? schedules
    : scheduleDive(withOptions(dive, {safetyStop: null}), ...conditions).map(
        (bare, member) => (isNoStop(bare) ? schedules[member] : bare),
      );
};

/**
 * When format 1, which planned each trip alone, started each day's first dive,
 * by its id. After a dive that is lost or invalid, no time is known.
 */
export const dayStartsOf = (trip: Trip, dives: Map<string, Dive>) => {
  const site = siteOf(trip);
  const startMin = tripStartMin(trip);
  const dayStarts = new Map([[trip.diveIds[0], startMin]]);
  let last: TripDive<Schedule> | null = null;
  for (const id of tripSchema.safeParse(trip).success ? trip.diveIds : []) {
    const dive = dives.get(id);
    if (!dive || !isValidDive(dive)) {
      break;
    }
    const timed: Dive = last ? dive : {...dive, start: atClock(startMin)};
    last = followWith(scheduleAsBefore, site, last, id, timed);
    if (last.previous && last.previous.startMin < midnightOf(last.startMin)) {
      dayStarts.set(id, last.startMin);
    }
  }
  return dayStarts;
};
