import type {CarriedGas} from '../../models/gas';
import {breathedPpO2, type Breathing, inspired} from '../breathing';
import {gfAt} from '../gf-line';
import {pressureAt, type Water} from '../pressure';
import {endMin, partWay, type Segment} from '../segments';
import type {Loading} from '../tissues';
import {gradients} from '../tolerance';
import {ceilingOf, limitsOf} from './ceiling';

/** A diver at one instant. Lists hold each compartment, the fastest first. */
export interface Moment extends Breathing<CarriedGas>, Loading {
  timeMin: number;
  depthM: number;
  ambientBar: number;
  ppO2: number;
  ceilingM: number;
  /** What the GF line allows at this depth. */
  allowedGfPct: number;
  /** The most inert gas that this allows. */
  limitsBar: number[];
  /** Negative while under ambient pressure. */
  gfPcts: number[];
}

/** At a corner, the segment that ends there, so that a level's last minute is still on its gas. */
const stateAt = (segments: Segment[], water: Water, timeMin: number) => {
  const segment =
    segments.find(each => endMin(each) > timeMin - 1e-9) ??
    segments[segments.length - 1];
  const intoMin = Math.max(0, timeMin - segment.startMin);
  const share =
    intoMin < segment.durationMin ? intoMin / segment.durationMin : 1;
  const {depthM, loading} = partWay(segment, water, share);
  return {segment, depthM, loading, ambientBar: pressureAt(water, depthM)};
};

export const momentAt = (
  segments: Segment[],
  water: Water,
  timeMin: number,
): Moment => {
  const state = stateAt(segments, water, timeMin);
  const {segment, depthM, loading, ambientBar} = state;
  const gf = gfAt(segment.line, depthM);
  return {
    timeMin,
    depthM,
    ambientBar,
    gas: segment.gas,
    setpoint: segment.setpoint,
    pN2: loading.pN2,
    pHe: loading.pHe,
    ppO2: breathedPpO2(segment, water, depthM),
    ceilingM: ceilingOf(loading, segment.line, water),
    allowedGfPct: gf * 100,
    limitsBar: limitsOf(loading, ambientBar, gf),
    gfPcts: gradients(loading, ambientBar).map(gradient => gradient * 100),
  };
};

/** The highest limit of any compartment during a dive, so that one scale holds every moment. */
export const highestLimitBar = (segments: Segment[], water: Water): number =>
  segments.reduce((most, {after, line, toM}) => {
    const limits = limitsOf(after, pressureAt(water, toM), gfAt(line, toM));
    return Math.max(most, ...limits);
  }, 0);

export const HEAT_COLUMNS = 96;

/**
 * Every compartment at the end of each of `columns` equal slices, in percent. One that
 * takes on gas is negative, by what it lacks of the inert gas breathed. One that gives
 * gas off has its gradient, or 0 while it is under ambient pressure.
 */
export const heatColumns = (
  segments: Segment[],
  water: Water,
  columns: number,
): number[][] => {
  const sliceMin = endMin(segments[segments.length - 1]) / columns;
  return Array.from({length: columns}, (_, column) => {
    const timeMin = sliceMin * (column + 1);
    const {segment, loading, ambientBar} = stateAt(segments, water, timeMin);
    const {n2Bar, heBar} = inspired(segment, ambientBar);
    return gradients(loading, ambientBar).map((gradient, i) => {
      const lackBar = n2Bar + heBar - loading.pN2[i] - loading.pHe[i];
      return lackBar > 0
        ? (-100 * lackBar) / (n2Bar + heBar)
        : 100 * Math.max(0, gradient);
    });
  });
};
