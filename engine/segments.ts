import type {CarriedGas} from '../models/gas';
import {type Breathing, inspired, pureOxygenBar} from './breathing';
import type {GfLine} from './gf-line';
import {depthAt, pressureAt, type Water} from './pressure';
import {load, type Loading} from './tissues';

/** `switch` is a hold that only a gas switch causes; `break` is off oxygen. */
export type StopKind = 'deco' | 'switch' | 'break' | 'safety';
export type SegmentKind = 'descent' | 'level' | 'ascent' | StopKind;

/** A straight piece of one diver's dive. All else is derived from these. */
export interface Segment extends Breathing<CarriedGas> {
  kind: SegmentKind;
  fromM: number;
  toM: number;
  startMin: number;
  durationMin: number;
  /** Litres a minute at the surface, on open circuit. */
  sac: number;
  /** For a level, the line of the ascent that leaves it. */
  line: GfLine;
  before: Loading;
  after: Loading;
}

export const isStop = (
  segment: Segment,
): segment is Segment & {kind: StopKind} =>
  segment.kind !== 'ascent' &&
  segment.kind !== 'level' &&
  segment.kind !== 'descent';

export const endMin = (segment: Segment): number =>
  segment.startMin + segment.durationMin;

export const lastLevelIndex = (segments: Segment[]): number => {
  let index = segments.length - 1;
  while (segments[index].kind !== 'level') {
    index--;
  }
  return index;
};

const NO_INERT_GAS = {n2Bar: 0, heBar: 0};

export const breathe = (
  loading: Loading,
  breathing: Breathing,
  water: Water,
  fromM: number,
  toM: number,
  minutes: number,
): Loading => {
  const from = inspired(breathing, pressureAt(water, fromM));
  const to = toM === fromM ? from : inspired(breathing, pressureAt(water, toM));
  // Above the depth at which a loop is pure oxygen, its inert gas no longer falls.
  const kneeM =
    breathing.setpoint === null
      ? 0
      : depthAt(water, pureOxygenBar(breathing.setpoint));
  if ((fromM - kneeM) * (toM - kneeM) >= 0) {
    return load(loading, from, to, minutes);
  }
  const firstMin = (minutes * (kneeM - fromM)) / (toM - fromM);
  return load(
    load(loading, from, NO_INERT_GAS, firstMin),
    NO_INERT_GAS,
    to,
    minutes - firstMin,
  );
};

/** The depth and the loading after `share` (0 to 1) of a segment. */
export const partWay = (segment: Segment, water: Water, share: number) => {
  const {before, fromM, toM, durationMin} = segment;
  const depthM = fromM + (toM - fromM) * share;
  const minutes = durationMin * share;
  return {
    depthM,
    loading: breathe(before, segment, water, fromM, depthM, minutes),
  };
};

/** The dive as far as a run time. */
export const segmentsUntil = (
  segments: Segment[],
  water: Water,
  timeMin: number,
): Segment[] => {
  const index = segments.findIndex(each => endMin(each) > timeMin);
  if (index < 0) {
    return segments;
  }
  const cut = segments[index];
  const durationMin = Math.max(0, timeMin - cut.startMin);
  const {depthM, loading} = partWay(cut, water, durationMin / cut.durationMin);
  return [
    ...segments.slice(0, index),
    {...cut, toM: depthM, durationMin, after: loading},
  ];
};

/** The dive as far as the end of each level. */
export const untilEachLevel = (segments: Segment[]): Segment[][] => {
  const parts = [];
  for (let i = 0; i < segments.length; i++) {
    if (segments[i].kind === 'level') {
      parts.push(segments.slice(0, i + 1));
    }
  }
  return parts;
};

/** Whether a segment begins on another gas than the one before, or by leaving the loop. */
export const isSwitchAt = (segments: Segment[], index: number): boolean =>
  index > 0 &&
  (segments[index].gas !== segments[index - 1].gas ||
    (segments[index].setpoint === null &&
      segments[index - 1].setpoint !== null));

export const switchesOf = (segments: Segment[]): Segment[] =>
  segments.filter((_, index) => isSwitchAt(segments, index));

/** The profile's corner points, as minutes and metres. */
export const outlineOf = (segments: Segment[]): [number, number][] => [
  [0, 0],
  ...segments.map((each): [number, number] => [endMin(each), each.toM]),
];
