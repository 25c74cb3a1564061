import {surfacingMin} from '../../models/clock';
import type {Ascent, Stop} from '../results';
import {endMin, isStop, lastLevelIndex} from '../segments';
import {highestGradient} from '../tolerance';
import {staysUnderLine} from './line-check';
import type {DiverState, Simulation} from './simulation';

const ascentOf = (
  sim: Simulation,
  {segments, loading}: DiverState,
  startMin: number,
  isNoStop: boolean,
): Ascent => {
  const bottom = lastLevelIndex(segments);
  const stops: Stop[] = [];
  let firstStopM: number | null = null;
  for (let i = 0; i < segments.length; i++) {
    const segment = segments[i];
    firstStopM ??= segment.line.firstStopM;
    if (isStop(segment)) {
      stops.push({
        kind: segment.kind,
        depthM: segment.toM,
        timeMin: segment.durationMin,
        runTimeMin: endMin(segment),
        gasId: segment.gas.id,
      });
    }
  }
  // A dive that fails the no-stop test must never end with an empty table.
  const reason =
    sim.failure ?? (isNoStop || stops.length ? null : 'noStopDepth');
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
      timestampMin: surfacingMin(startMin, sim.timeMin),
    },
  };
  return isNoStop
    ? {kind: 'noStop', ...surfacing}
    : {kind: 'deco', firstStopM, ...surfacing};
};

/** What a finished simulation gives each diver, if the dive began at `startMin` on the clock. */
export const outcomeOf = (
  sim: Simulation,
  startMin: number,
  isNoStop: boolean,
): Ascent[] => {
  const isSound = (diver: DiverState) =>
    staysUnderLine(diver.segments, sim.water);
  sim.failure ??= sim.team.every(isSound) ? null : 'overLine';
  return sim.team.map(diver => ascentOf(sim, diver, startMin, isNoStop));
};
