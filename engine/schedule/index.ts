import {surfacingMin} from '../../models/clock';
import type {Kit} from '../../models/dive';
import {levelsOf} from '../../models/levels';
import {teamOf} from '../../models/team';
import {waterOf} from '../pressure';
import type {DecoEngine, DiverStart, Schedule} from '../results';
import {endMin, isStop, lastLevelIndex} from '../segments';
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
import {ascendByStops} from './staged-ascent';
import {
  advance,
  freshLine,
  isPastFirstStop,
  type Walk,
  type Walker,
} from './walk';

const mayGoUpFreely = (walk: Walk) =>
  !isPastFirstStop(walk) && passesNoStop(walk);

const arriveAtLevel = (diver: Walker) => {
  if (diver.breakGas) {
    endBreak(diver);
  }
  if (diver.line.firstStopM === null) {
    diver.line = freshLine(diver.kit);
  }
};

/** Dives every level and surfaces. Gives the no-stop limit, if there is one. */
const walkDive = (walk: Walk): number | null => {
  const levels = levelsOf(walk.dive);
  let maxDepthM = 0;
  for (let index = 0; index < levels.length; index++) {
    const {depthM, timeMin} = levels[index];
    const {timeMin: leftMin, travelUpMin} = walk;
    let travelMin = 0;
    if (depthM > walk.depthM) {
      descendTo(walk, depthM);
      travelMin = walk.timeMin - leftMin;
    } else if (depthM < walk.depthM) {
      if (mayGoUpFreely(walk)) {
        ascendFreely(walk, depthM);
      } else {
        ascendByStops(walk, depthM, maxDepthM, index > 1);
      }
      walk.team.forEach(arriveAtLevel);
      travelMin = walk.travelUpMin - travelUpMin;
    }
    if (walk.failure) {
      return null;
    }
    advance(walk, 'level', depthM, Math.max(0, timeMin - travelMin));
    maxDepthM = Math.max(maxDepthM, depthM);
  }

  if (!mayGoUpFreely(walk)) {
    ascendByStops(walk, 0, maxDepthM, levels.length > 1);
    return null;
  }
  let limitMin = null;
  if (walk.stopsMin === 0) {
    limitMin = noStopLimitMin(walk, levels[levels.length - 1].timeMin);
    makeSafetyStop(walk);
  }
  ascendFreely(walk, 0);
  return limitMin;
};

const scheduleOf = (
  walk: Walk,
  {segments, loading}: Walker,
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
  const reason = walk.failure ?? (isStopless ? 'noStopDepth' : null);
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
    totalRunTimeMin: walk.timeMin,
    ascentTimeMin: walk.timeMin - endMin(segments[bottom]),
    surfacingGfPct: highestGradient(loading, walk.water.surfaceBar) * 100,
    tissuesAtSurface: {
      pN2: loading.pN2,
      pHe: loading.pHe,
      timestampMin: surfacingMin(start.tissues.timestampMin, walk.timeMin),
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
  settings,
  surfaceBar,
  starts,
) => {
  const together = (kits: Kit[], own: DiverStart[]) => {
    const walk: Walk = {
      dive,
      settings,
      water: waterOf(surfaceBar, dive.waterType),
      team: kits.map((kit, index) => ({
        kit,
        loading: own[index].tissues,
        gas: kit.gases[0],
        breakGas: null,
        oxygenMin: 0,
        line: freshLine(kit),
        segments: [],
      })),
      depthM: 0,
      timeMin: 0,
      stopsMin: 0,
      travelUpMin: 0,
      failure: null,
    };
    const limitMin = walkDive(walk);
    const isSound = (diver: Walker) =>
      staysUnderLine(diver.segments, walk.water);
    walk.failure ??= walk.team.every(isSound) ? null : 'overLine';
    return walk.team.map((diver, index) =>
      scheduleOf(walk, diver, own[index], limitMin),
    );
  };
  return dive.sharedSchedule
    ? together(teamOf(dive), starts)
    : teamOf(dive).map((kit, index) => together([kit], [starts[index]])[0]);
};
