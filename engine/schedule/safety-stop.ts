import {namedStopM} from '../stop-grid';
import type {Simulation} from './simulation';

/** Whole minutes that a dive with stops still owes at 6 m and above, if a safety stop is set. */
export const safetyOwedMin = ({options, team}: Simulation): number => {
  if (!options.safetyStop) {
    return 0;
  }
  const {segments} = team[0];
  const shallowM = namedStopM(options.units, 6);
  let owedMin = options.safetyStop.timeMin;
  for (let i = segments.length - 1; segments[i]?.toM <= shallowM; i--) {
    const {fromM, toM, durationMin} = segments[i];
    owedMin -= fromM === toM ? durationMin : 0;
  }
  return Math.max(0, Math.ceil(owedMin - 1e-9));
};
