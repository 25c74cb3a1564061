import {surfacingMin, tripStartMin} from '../../models/clock';
import type {Dive, DiveStart} from '../../models/dive';
import {totalBottomMin} from '../../models/levels';
import {arrivalOf, type Trip} from '../../models/trip';
import {planDive} from '../plan-dive';
import {surfacePressureBar} from '../pressure';
import {type DecoEngine, hasPlan} from '../results';
import {saturatedWithAir} from '../tissues';
import {startOf} from './history';
import type {
  AnyResult,
  Blocked,
  PlannedDive,
  Site,
  TripDive,
} from './trip-dive';

export const siteOf = (trip: Trip): Site => {
  const surfaceBar = surfacePressureBar(trip.elevationM);
  const arrival = arrivalOf(trip);
  const rested = arrival
    ? saturatedWithAir(
        surfacePressureBar(arrival.fromElevationM),
        arrival.clockMin,
      )
    : saturatedWithAir(surfaceBar, tripStartMin(trip));
  return {surfaceBar, rested};
};

/** When a dive starts, if what it follows ends at `afterMin`. */
export const startMinOf = (start: DiveStart, afterMin: number): number =>
  start.kind === 'clock' ? start.clockMin : afterMin + start.intervalMin;

const blockerAfter = <R extends AnyResult>(tripDive: TripDive<R> | null) =>
  tripDive &&
  (tripDive.blockedBy ??
    (tripDive.dive && tripDive.results.every(hasPlan) ? null : tripDive));

/** Puts a dive, or the gap that a lost one leaves, after `previous`. */
export const followWith = <R extends AnyResult, D extends Dive | null>(
  engine: DecoEngine<R>,
  site: Site,
  previous: TripDive<R> | null,
  id: string,
  dive: D,
): TripDive<R> & {dive: D} => {
  const blockedBy = blockerAfter(previous);
  const afterMin = previous?.endMin ?? site.rested.timestampMin;
  const startMin = dive ? startMinOf(dive.start, afterMin) : afterMin;
  const tripDive: TripDive<R> & {dive: D} = {
    id,
    dive,
    index: previous ? previous.index + 1 : 0,
    site,
    previous,
    blockedBy,
    startMin,
    endMin: startMin,
    starts: [],
    results: [],
    aftermaths: new Map(),
  };
  if (!dive) {
    return tripDive;
  }
  if (blockedBy) {
    tripDive.results = dive.team.map(
      ({diverId}): Blocked => ({
        kind: 'blocked',
        diveId: id,
        diverId,
        blockedById: blockedBy.id,
        warnings: [],
      }),
    );
  } else {
    tripDive.starts = dive.team.map(kit =>
      startOf(site, previous, kit.diverId, startMin),
    );
    tripDive.results = engine(
      dive,

      site.surfaceBar,
      tripDive.starts,
    );
  }
  const lead: AnyResult = tripDive.results[0];
  const minutes = hasPlan(lead) ? lead.totalRunTimeMin : totalBottomMin(dive);
  tripDive.endMin = surfacingMin(startMin, minutes);
  return tripDive;
};

/** Where a dive goes: at a site, after a dive or first. */
export type Place = Pick<TripDive, 'site' | 'previous'>;

export const planAt = ({site, previous}: Place, dive: Dive): PlannedDive =>
  followWith(planDive, site, previous, dive.id, dive);
