import type {CarriedGas} from '../models/gas';
import {type Breathing, inspired} from './breathing';
import type {GfLine} from './gf-line';
import {pressureAt, type Water} from './pressure';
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
  return load(loading, from, to, minutes);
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

/** The segments that begin on another gas than the one before. */
export const switchesOf = (segments: Segment[]): Segment[] =>
  segments.filter((each, i) => i > 0 && each.gas !== segments[i - 1].gas);

/** The profile's corner points, as minutes and metres. */
export const outlineOf = (segments: Segment[]): [number, number][] => [
  [0, 0],
  ...segments.map((each): [number, number] => [endMin(each), each.toM]),
];
