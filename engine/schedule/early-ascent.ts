import type {DiveOptions} from '../../models/dive-options';
import type {CarriedGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import type {Breathing} from '../breathing';
import type {Water} from '../pressure';
import type {Ascent} from '../results';
import {
  endMin,
  isStop,
  lastLevelIndex,
  type Segment,
  segmentsUntil,
} from '../segments';
import {mayGoUpFreely, surfaceFreely} from './no-stop';
import {outcomeOf} from './outcome';
import {
  advance,
  newDiverState,
  newSimulation,
  type Simulation,
} from './simulation';
import {ascendByStops} from './staged-ascent';

/** A diver who breaks off their plan, with the dive so far. */
interface Departure {
  kit: Kit;
  before: Segment[];
}

const resume = (
  options: DiveOptions,
  water: Water,
  departures: Departure[],
): Simulation => {
  const team = departures.map(({kit, before}) => {
    const last = before[before.length - 1];
    return newDiverState(kit, last.after, last);
  });
  const [{before}] = departures;
  const last = before[before.length - 1];
  const sim = newSimulation(options, water, team);
  sim.depthM = last.toM;
  sim.maxDepthM = Math.max(...before.map(segment => segment.toM));
  sim.timeMin = endMin(last);
  return sim;
};

/** Says whether the way up was free of stops. */
const surface = (
  sim: Simulation,
  before: Segment[],
  isEnough?: () => boolean,
) => {
  const isFree = mayGoUpFreely(sim);
  const levels = before.filter(segment => segment.kind === 'level').length;
  if (isFree) {
    surfaceFreely(sim);
  } else {
    ascendByStops(sim, 0, levels > 1 || sim.isPastFirstStop, isEnough);
  }
  return isFree;
};

export interface Emergency extends Departure {
  /** What the diver breathes from the moment of the problem. */
  breathing: Breathing<CarriedGas>;
  stressedSac: number;
}

/** The team after its time at depth to sort out the problem. */
const afterProblem = (
  options: DiveOptions,
  water: Water,
  divers: Emergency[],
) => {
  const sim = resume({...options, safetyStop: null}, water, divers);
  sim.team.forEach((diver, index) => {
    const {kit, breathing, stressedSac} = divers[index];
    diver.kit = {...kit, sacDeco: kit.sacBottom};
    diver.gas = breathing.gas;
    diver.setpoint = breathing.setpoint;
    diver.sac = stressedSac;
  });
  advance(sim, 'level', sim.depthM, options.problemMin);
  return sim;
};

/**
 * An ascent planned afresh after some time at depth to sort out a problem. The diver
 * breathes at the stressed rate until its first row and at bottom SAC from there,
 * and makes no safety stop. Its segments begin with the problem.
 */
export const emergencyAscent = (
  options: DiveOptions,
  water: Water,
  diver: Emergency,
  startMin: number,
): Ascent => {
  const sim = afterProblem(options, water, [diver]);
  return outcomeOf(sim, startMin, surface(sim, diver.before))[0];
};

/** The same for divers who stay together, only until `isEnough` holds for each one's segments. */
export const emergencyAscentUntil = (
  options: DiveOptions,
  water: Water,
  divers: Emergency[],
  isEnough: (segments: Segment[]) => boolean,
) => {
  const sim = afterProblem(options, water, divers);
  const ascents = sim.team.map(diver => diver.segments);
  surface(sim, divers[0].before, () => ascents.every(isEnough));
  return {ascents, hasWayUp: !sim.failure};
};

/**
 * The minutes that divers on one schedule need to surface from a run time on, or
 * null if that has no plan. On the last ascent it is what is left of the plan.
 */
export const timeToSurfaceMin = (
  options: DiveOptions,
  water: Water,
  divers: {kit: Kit; segments: Segment[]}[],
  timeMin: number,
): number | null => {
  const [{segments}] = divers;
  if (timeMin >= endMin(segments[lastLevelIndex(segments)])) {
    return Math.max(0, endMin(segments[segments.length - 1]) - timeMin);
  }
  const departures = divers.map(diver => ({
    kit: diver.kit,
    before: segmentsUntil(diver.segments, water, timeMin),
  }));
  const sim = resume(options, water, departures);
  departures.forEach(({before}, index) => {
    const {line} = before[before.length - 1];
    // A GF line that has begun stays in force.
    if (
      before.some(
        each =>
          each.line === line && isStop(each) && each.toM === line.firstStopM,
      )
    ) {
      sim.team[index].line = line;
      sim.isPastFirstStop = true;
    }
  });
  surface(sim, departures[0].before);
  return sim.failure ? null : sim.timeMin - timeMin;
};
