import {isStop, type Segment} from '../../../engine';
import type {Entry} from '../entries';
import {asGiven, seconds} from '../figures';
import type {Definitions} from './definitions';
import {pascals} from './xml';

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

const modeOf = ({setpoint}: Segment) =>
  setpoint === null ? 'opencircuit' : 'closedcircuit';

/** What is breathed from here on, where it changes. The schema fixes the order. */
const changesAt = (
  leaving: Segment,
  before: Segment | undefined,
  define: Definitions,
) => {
  const {gas, setpoint} = leaving;
  const mode = modeOf(leaving);
  const isNewMode = mode !== (before ? modeOf(before) : 'opencircuit');
  return {
    setpo2:
      setpoint === null || setpoint === before?.setpoint
        ? undefined
        : {'#text': pascals(setpoint), '@_setby': 'user'},
    switchmix: gas === before?.gas && !isNewMode ? undefined : define.mix(gas),
    divemode: isNewMode ? {'@_type': mode} : undefined,
  };
};

export const waypointsOf = (
  {segments, totalRunTimeMin}: Entry['profile'],
  define: Definitions,
) => {
  const endS = seconds(totalRunTimeMin);
  const corners = cornersOf(segments).filter(({divetime}) => divetime < endS);
  return [
    ...corners.map(({divetime, leaving, decostop}, index) => ({
      decostop,
      depth: asGiven(leaving.fromM),
      divetime,
      ...changesAt(leaving, corners[index - 1]?.leaving, define),
    })),
    {
      decostop: segments.some(isStop) ? NO_STOP : undefined,
      depth: 0,
      divetime: endS,
    },
  ];
};
