import {surfacingMin} from '../../models/clock';
import type {Kit} from '../../models/kit';
import type {Level} from '../../models/levels';
import {openCircuit} from '../breathing';
import {waterOf} from '../pressure';
import type {DecoEngine, DiverStart, Schedule} from '../results';
import {endMin, isStop, lastLevelIndex} from '../segments';
import {snapToGrid} from '../stop-grid';
import {highestGradient} from '../tolerance';
import {descendTo} from './descent';
import {staysUnderLine} from './line-check';
import {
  ascendFreely,
  makeSafetyStop,
  noStopLimitMin,
  passesNoStop,
} from './no-stop';
import {endBreak} from './oxygen-breaks';
import {
  advance,
  type DiverState,
  freshLine,
  newDiverState,
  newSimulation,
  type Simulation,
} from './simulation';
import {ascendByStops} from './staged-ascent';

const mayGoUpFreely = (sim: Simulation) =>
  !sim.isPastFirstStop && passesNoStop(sim);

const arriveAtLevel = (diver: DiverState) => {
  if (diver.pausedGas) {
    endBreak(diver);
  }
  if (diver.line.firstStopM === null) {
    diver.line = freshLine(diver.kit);
  }
};

/** Dives every level and surfaces. Gives the no-stop limit, if there is one. */
const simulateDive = (sim: Simulation, levels: Level[]): number | null => {
  for (let index = 0; index < levels.length; index++) {
    const {timeMin} = levels[index];
    const depthM = snapToGrid(sim.options.units, levels[index].depthM);
    const {timeMin: leftMin, travelUpMin} = sim;
    let travelMin = 0;
    if (depthM > sim.depthM) {
      descendTo(sim, depthM);
      travelMin = sim.timeMin - leftMin;
    } else if (depthM < sim.depthM) {
      if (mayGoUpFreely(sim)) {
        ascendFreely(sim, depthM);
      } else {
        ascendByStops(sim, depthM, index > 1);
      }
      sim.team.forEach(arriveAtLevel);
      travelMin = sim.travelUpMin - travelUpMin;
    }
    if (sim.failure) {
      return null;
    }
    advance(sim, 'level', depthM, Math.max(0, timeMin - travelMin));
    sim.maxDepthM = Math.max(sim.maxDepthM, depthM);
  }

  if (!mayGoUpFreely(sim)) {
    ascendByStops(sim, 0, levels.length > 1);
    return null;
  }
  let limitMin = null;
  if (sim.stopsMin === 0) {
    limitMin = noStopLimitMin(sim, levels[levels.length - 1].timeMin);
    makeSafetyStop(sim);
  }
  ascendFreely(sim, 0);
  return limitMin;
};

const scheduleOf = (
  sim: Simulation,
  {segments, loading}: DiverState,
  start: DiverStart,
  limitMin: number | null,
): Schedule => {
  const bottom = lastLevelIndex(segments);
  const stops = segments.filter(isStop).map(segment => ({
    kind: segment.kind,
    depthM: segment.toM,
    timeMin: segment.durationMin,
    runTimeMin: endMin(segment),
    gasId: segment.gas.id,
  }));
  // A dive that fails the no-stop test must never end with an empty table.
  const isStopless = limitMin === null && stops.length === 0;
  const reason = sim.failure ?? (isStopless ? 'noStopDepth' : null);
  if (reason) {
    return {
      kind: 'outOfRange',
      reason,
      segments: segments.slice(0, bottom + 1),
    };
  }
  const surfacing = {
    segments,
    stops,
    totalRunTimeMin: sim.timeMin,
    ascentTimeMin: sim.timeMin - endMin(segments[bottom]),
    surfacingGfPct: highestGradient(loading, sim.water.surfaceBar) * 100,
    tissuesAtSurface: {
      pN2: loading.pN2,
      pHe: loading.pHe,
      timestampMin: surfacingMin(start.tissues.timestampMin, sim.timeMin),
    },
  };
  if (limitMin !== null) {
    return {...surfacing, kind: 'noStop', noStopLimitMin: limitMin};
  }
  const first = segments.find(segment => segment.line.firstStopM !== null);
  return {
    ...surfacing,
    kind: 'deco',
    firstStopM: first?.line.firstStopM ?? null,
  };
};

/** Tissues, stops, run time and no-stop limit. A solo dive is a team of one. */
export const scheduleDive: DecoEngine<Schedule> = (
  dive,
  surfaceBar,
  starts,
) => {
  const together = (kits: Kit[], own: DiverStart[]) => {
    const sim = newSimulation(
      dive.options,
      waterOf(surfaceBar, dive.options.waterType),
      kits.map((kit, index) =>
        newDiverState(kit, own[index].tissues, openCircuit(kit.gases[0])),
      ),
    );
    const limitMin = simulateDive(sim, dive.levels);
    const isSound = (diver: DiverState) =>
      staysUnderLine(diver.segments, sim.water);
    sim.failure ??= sim.team.every(isSound) ? null : 'overLine';
    return sim.team.map((diver, index) =>
      scheduleOf(sim, diver, own[index], limitMin),
    );
  };
  return dive.options.sharedSchedule
    ? together(dive.team, starts)
    : dive.team.map((kit, index) => together([kit], [starts[index]])[0]);
};
