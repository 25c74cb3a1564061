import type {CarriedGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {pressureAt, type Water} from '../pressure';
import {isStop, type Segment} from '../segments';

/** Minutes at the surface that take as much gas as these minutes at depth. */
export const surfaceMinutes = (
  water: Water,
  {fromM, toM, durationMin}: Pick<Segment, 'fromM' | 'toM' | 'durationMin'>,
): number =>
  (pressureAt(water, (fromM + toM) / 2) / water.surfaceBar) * durationMin;

/**
 * Litres of one gas. Deco SAC applies from the first row of the stop table on,
 * and bottom SAC again at any later level.
 */
export const litresUsed = (
  segments: Segment[],
  gas: CarriedGas,
  kit: Kit,
  water: Water,
): number => {
  let sac = kit.sacBottom;
  let litres = 0;
  for (const segment of segments) {
    if (segment.kind !== 'ascent') {
      sac = isStop(segment) ? kit.sacDeco : kit.sacBottom;
    }
    if (segment.gas === gas) {
      litres += sac * surfaceMinutes(water, segment);
    }
  }
  return litres;
};
