import type {Dive} from '../../models/dive';
import type {Kit} from '../../models/kit';
import {waterOf} from '../pressure';
import type {DecoEngine, DiverStart, Schedule} from '../results';
import {diveLevel} from './levels';
import {mayGoUpFreely, noStopLimitMin, surfaceFreely} from './no-stop';
import {outcomeOf} from './outcome';
import {newDiverState, newSimulation} from './simulation';
import {ascendByStops} from './staged-ascent';

const scheduleTogether = (
  {levels, options}: Dive,
  surfaceBar: number,
  kits: Kit[],
  starts: DiverStart[],
): Schedule[] => {
  const sim = newSimulation(
    options,
    waterOf(surfaceBar, options.waterType),
    kits.map((kit, index) =>
      newDiverState(kit, starts[index].tissues, {
        gas: kit.gases[0],
        setpoint: kit.rebreather?.lowSetpoint ?? null,
      }),
    ),
  );
  let heldAtM: number | null = null;
  for (let index = 0; index < levels.length && !sim.failure; index++) {
    heldAtM ??= index > 0 && !mayGoUpFreely(sim) ? sim.depthM : null;
    diveLevel(sim, levels[index], index);
  }

  const isFree = !sim.failure && mayGoUpFreely(sim);
  const isNoStop = isFree && sim.stopsMin === 0;
  const limitMin = isNoStop
    ? noStopLimitMin(sim, levels[levels.length - 1].timeMin)
    : 0;
  if (isFree) {
    surfaceFreely(sim);
  } else {
    ascendByStops(sim, 0, levels.length > 1);
  }
  return outcomeOf(sim, starts[0].tissues.timestampMin, isNoStop).map(ascent =>
    ascent.kind === 'noStop'
      ? {noStopLimitMin: limitMin, heldAtM, ...ascent}
      : ascent,
  );
};

/** One diver's schedule. Buddies on schedules of their own are not worked out. */
export const scheduleDiver = (
  dive: Dive,
  surfaceBar: number,
  starts: DiverStart[],
  member: number,
): Schedule =>
  dive.options.sharedSchedule
    ? scheduleTogether(dive, surfaceBar, dive.team, starts)[member]
    : scheduleTogether(
        dive,
        surfaceBar,
        [dive.team[member]],
        [starts[member]],
      )[0];

/** Tissues, stops, run time and no-stop limit. A solo dive is a team of one. */
export const scheduleDive: DecoEngine<Schedule> = (dive, surfaceBar, starts) =>
  dive.options.sharedSchedule
    ? scheduleTogether(dive, surfaceBar, dive.team, starts)
    : dive.team.map((_, member) =>
        scheduleDiver(dive, surfaceBar, starts, member),
      );
