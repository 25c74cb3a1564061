import {isStop, type Segment, type Surfaced} from '../../../engine';
import {asGiven, seconds} from '../figures';
import type {Definitions} from './definitions';

const decostopOf = (stop: Pick<Segment, 'kind' | 'toM' | 'durationMin'>) => ({
  '@_kind': stop.kind === 'safety' ? 'safety' : 'mandatory',
  '@_decodepth': asGiven(stop.toM),
  '@_duration': seconds(stop.durationMin),
});

/** Readers keep a stop as the ceiling until they meet another. */
const NO_STOP = decostopOf({kind: 'safety', toM: 0, durationMin: 0});

interface Corner {
  divetime: number;
  leaving: Segment;
  decostop?: typeof NO_STOP;
}

/** Segments that start in the same second share a corner, so time only rises. */
const cornersOf = (segments: Segment[]) => {
  const corners = new Map<number, Corner>();
  let hasStopped = false;
  for (const leaving of segments) {
    const divetime = seconds(leaving.startMin);
    let decostop = corners.get(divetime)?.decostop;
    if (isStop(leaving)) {
      decostop = decostopOf(leaving);
      hasStopped = true;
    } else if (hasStopped && leaving.kind === 'level') {
      decostop = NO_STOP;
    }
    corners.set(divetime, {divetime, leaving, decostop});
  }
  return [...corners.values()];
};

export const waypointsOf = (plan: Surfaced, define: Definitions) => [
  ...cornersOf(plan.segments).map(({divetime, leaving, decostop}, i, all) => ({
    decostop,
    depth: asGiven(leaving.fromM),
    divetime,
    switchmix:
      leaving.gas === all[i - 1]?.leaving.gas
        ? undefined
        : define.mix(leaving.gas),
  })),
  {
    decostop: plan.stops.length ? NO_STOP : undefined,
    depth: 0,
    divetime: seconds(plan.totalRunTimeMin),
  },
];
