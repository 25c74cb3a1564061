import type {CarriedGas} from '../../models/gas';
import {breathedPpO2} from '../breathing';
import {gfAt} from '../gf-line';
import {pressureAt, type Water} from '../pressure';
import {endMin, partWay, type Segment} from '../segments';
import {gradients} from '../tolerance';
import {ceilingOf} from './ceiling';

/** All that the chart reads out for one instant. */
export interface Moment {
  timeMin: number;
  depthM: number;
  gas: CarriedGas;
  setpoint: number | null;
  ppO2: number;
  ceilingM: number;
  /** What the GF line allows at this depth. */
  allowedGfPct: number;
  /** Each compartment, fastest first; negative while under ambient pressure. */
  gfPcts: number[];
}

const stateAt = (segments: Segment[], water: Water, timeMin: number) => {
  const segment =
    segments.find(each => endMin(each) > timeMin) ??
    segments[segments.length - 1];
  const intoMin = Math.max(0, timeMin - segment.startMin);
  const share =
    intoMin < segment.durationMin ? intoMin / segment.durationMin : 1;
  const {depthM, loading} = partWay(segment, water, share);
  const gfPcts = gradients(loading, pressureAt(water, depthM)).map(
    g => g * 100,
  );
  return {segment, depthM, loading, gfPcts};
};

export const momentAt = (
  segments: Segment[],
  water: Water,
  timeMin: number,
): Moment => {
  const {segment, depthM, loading, gfPcts} = stateAt(segments, water, timeMin);
  return {
    timeMin,
    depthM,
    gas: segment.gas,
    setpoint: segment.setpoint,
    ppO2: breathedPpO2(segment, water, depthM),
    ceilingM: ceilingOf(loading, segment.line, water),
    allowedGfPct: gfAt(segment.line, depthM) * 100,
    gfPcts,
  };
};

export const HEAT_COLUMNS = 96;

/** Every compartment's gradient at the end of each of `columns` equal slices. */
export const heatColumns = (
  segments: Segment[],
  water: Water,
  columns: number,
): number[][] => {
  const sliceMin = endMin(segments[segments.length - 1]) / columns;
  return Array.from(
    {length: columns},
    (_, column) => stateAt(segments, water, sliceMin * (column + 1)).gfPcts,
  );
};
