import {AIR} from '../models/standards';
import {type Inspired, inspired, openCircuit} from './breathing';
import {COMPARTMENTS, HELIUM, type Kinetics, NITROGEN} from './coefficients';

/** Inert gas in each compartment, in bar. Never changed once made. */
export interface Loading {
  pN2: readonly number[];
  pHe: readonly number[];
}

export interface TissueState extends Loading {
  /** On the site's clock. */
  timestampMin: number;
}

/** Shared, so that dives without helium skip half of the arithmetic. */
const EMPTY: readonly number[] = new Array(COMPARTMENTS).fill(0);

/** Stops recur at the same few lengths, and surface intervals do not. */
const LONGEST_TABLED_MIN = 60;

const SURFACE_AIR = openCircuit(AIR);

/** Schreiner's equation, which at constant depth is Haldane's. */
const loadGas = (
  pressures: readonly number[],
  {rates, leftAfter}: Kinetics,
  fromBar: number,
  toBar: number,
  minutes: number,
) => {
  if (minutes === 0 || (pressures === EMPTY && fromBar === 0 && toBar === 0)) {
    return pressures;
  }
  const next = pressures.slice();
  if (fromBar === toBar && minutes < LONGEST_TABLED_MIN && minutes % 1 === 0) {
    const left = leftAfter(minutes);
    for (let i = 0; i < COMPARTMENTS; i++) {
      next[i] = toBar + (next[i] - toBar) * left[i];
    }
    return next;
  }
  const {exp} = Math;
  const slope = (toBar - fromBar) / minutes;
  const back = -minutes;
  for (let i = 0; i < COMPARTMENTS; i++) {
    const rate = rates[i];
    const lag = slope / rate;
    next[i] = toBar - lag + (next[i] - fromBar + lag) * exp(rate * back);
  }
  return next;
};

/** The loading after breathing gas that changes evenly from `from` to `to`. */
export const load = (
  {pN2, pHe}: Loading,
  from: Inspired,
  to: Inspired,
  minutes: number,
): Loading => ({
  pN2: loadGas(pN2, NITROGEN, from.n2Bar, to.n2Bar, minutes),
  pHe: loadGas(pHe, HELIUM, from.heBar, to.heBar, minutes),
});

export const saturatedWithAir = (
  surfaceBar: number,
  timestampMin: number,
): TissueState => ({
  pN2: EMPTY.map(() => inspired(SURFACE_AIR, surfaceBar).n2Bar),
  pHe: EMPTY,
  timestampMin,
});

/** Breathes air at the surface until `untilMin`, if that is later. */
export const restUntil = (
  state: TissueState,
  surfaceBar: number,
  untilMin: number,
): TissueState => {
  const air = inspired(SURFACE_AIR, surfaceBar);
  const minutes = Math.max(0, untilMin - state.timestampMin);
  const {pN2, pHe} = load(state, air, air, minutes);
  return {pN2, pHe, timestampMin: untilMin};
};
