import type {CarriedGas} from '../models/gas';
import {endMin, isSwitchAt, type Segment, type StopKind} from './segments';

export interface TableRow {
  /** `passing` is a switch made without holding, as from a travel gas. */
  kind: StopKind | 'travel' | 'level' | 'passing' | 'surface';
  depthM: number;
  timeMin: number;
  /** When the diver leaves the row. */
  runTimeMin: number;
  gas: CarriedGas;
  /** Null on open circuit. */
  setpoint: number | null;
  isSwitch: boolean;
}

const surfaceRow = (
  {gas, setpoint}: Segment,
  runTimeMin: number,
  kind: TableRow['kind'],
): TableRow => ({
  kind,
  depthM: 0,
  timeMin: 0,
  runTimeMin,
  gas,
  setpoint,
  isSwitch: false,
});

/** The table that divers copy: every level, stop and switch, then the surface. */
export const tableOf = (segments: Segment[]): TableRow[] => {
  const rows = segments.flatMap((segment, index): TableRow[] => {
    const {kind, gas, setpoint, fromM: depthM, durationMin, startMin} = segment;
    const isSwitch = isSwitchAt(segments, index);
    const place = {depthM, gas, setpoint, isSwitch};
    if (kind !== 'ascent' && kind !== 'descent') {
      return [
        {...place, kind, timeMin: durationMin, runTimeMin: endMin(segment)},
      ];
    }
    return isSwitch
      ? [{...place, kind: 'passing', timeMin: 0, runTimeMin: startMin}]
      : [];
  });
  // A dive that starts on a travel gas must not look as if it started on the next.
  if (rows[0].isSwitch) {
    rows.unshift(surfaceRow(segments[0], 0, 'travel'));
  }
  const last = segments[segments.length - 1];
  return rows.concat(surfaceRow(last, endMin(last), 'surface'));
};
