import type {Dive} from '../../models/dive';
import type {Kit} from '../../models/kit';
import {memberOf, partIn} from '../../models/team';
import {oxygenDose} from '../assess/oxygen';
import {ascentGas} from '../breathing/gas-choice';
import {type DivedResult, followDived} from '../dived';
import {type Water, waterOf} from '../pressure';
import {type DiverStart, hasPlan, type Surfaced} from '../results';
import {breathe, type Segment} from '../segments';
import type {Loading, TissueState} from '../tissues';
import {highestGradient} from '../tolerance';
import type {AnyResult, TripDive} from './trip-dive';

/** What one dive leaves in one diver. */
export interface Outcome {
  tissues: TissueState;
  /** With what is left from earlier dives. */
  cnsPct: number;
  otu: number;
  neededStops: boolean;
  /** The highest GF of a dive that passed an M-value, and otherwise 0. */
  overGfPct: number;
}

/** A diver's dive as dived or else as planned, the lead's if they are not listed; null if they stayed dry. */
export const planFollowed = <R extends AnyResult>(
  {dive, results, dived}: TripDive<R>,
  diverId: string,
) => {
  if (!dive || partIn(dive, diverId) === 'satOut') {
    return null;
  }
  const member = Math.max(0, memberOf(dive, diverId));
  const result = results[member];
  return dived.at(member) ?? (hasPlan(result) ? result : null);
};

export const outcomeOf = (
  result: DivedResult | Surfaced<AnyResult>,
): Outcome => ({
  tissues: result.tissuesAtSurface,
  // A bare schedule has no oxygen figures, and whoever asked for one needs none.
  cnsPct: 'otu' in result ? result.cnsPct : 0,
  otu: 'otu' in result ? result.otu : 0,
  // Stops that were entered as levels are still decompression.
  neededStops:
    result.kind === 'dived'
      ? result.neededStops
      : result.kind === 'deco' || result.heldAtM !== null,
  overGfPct:
    result.kind === 'dived' &&
    result.warnings.some(({code}) => code === 'overMValue')
      ? Math.ceil(result.peakGfPct)
      : 0,
});

/** The same depths and times on this kit: its bottom gas, and its deco gases at the stops. */
const onGasesOf = (
  {gases, rebreather}: Kit,
  segments: Segment[],
  {options}: Dive,
  water: Water,
): Segment[] => {
  let gas = gases[0];
  let setpoint = rebreather && rebreather.lowSetpoint;
  return segments.map(segment => {
    const {kind, toM: depthM} = segment;
    if (rebreather) {
      setpoint = kind === 'level' ? rebreather.highSetpoint : setpoint;
    } else if (kind === 'deco' || kind === 'switch') {
      gas = ascentGas(gases, gas, {options, water, depthM}, depthM, true);
    } else if (kind !== 'ascent') {
      gas = gases[0];
    }
    return {...segment, gas, setpoint};
  });
};

/** Takes a diver along a dive that was not worked out for them, or not from this start. */
export const followAlong = (
  dive: Dive,
  followed: DivedResult | Surfaced<AnyResult>,
  diverId: string,
  surfaceBar: number,
  startAt: (clockMin?: number) => DiverStart,
): Outcome => {
  const ownKit = dive.offTeam.find(
    each => each.diverId === diverId && each.part === 'ownGases',
  )?.kit;
  const kit = ownKit ?? dive.team[Math.max(0, memberOf(dive, diverId))];
  if (followed.kind === 'dived') {
    return outcomeOf(followDived(dive, kit, surfaceBar, startAt));
  }
  const start = startAt();
  const water = waterOf(surfaceBar, dive.options.waterType);
  const segments = ownKit
    ? onGasesOf(ownKit, followed.segments, dive, water)
    : followed.segments;
  const loading = segments.reduce<Loading>(
    (before, each) =>
      breathe(before, each, water, each.fromM, each.toM, each.durationMin),
    start.tissues,
  );
  const dose = oxygenDose(segments, water);
  return {
    tissues: {...followed.tissuesAtSurface, ...loading},
    cnsPct: start.cnsPct + dose.cnsPct,
    otu: dose.otu,
    neededStops:
      outcomeOf(followed).neededStops ||
      100 * highestGradient(loading, surfaceBar) >
        Math.max(kit.gfHigh, followed.surfacingGfPct),
    overGfPct: 0,
  };
};
