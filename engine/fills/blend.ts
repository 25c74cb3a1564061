import type {Mix} from '../../models/gas';
import {n2Pct} from '../breathing/mix';
import {SEA_LEVEL_BAR} from '../pressure';
import {compressibility, realBar} from '../real-gas';

// Amounts are moles at 20 °C, counted as litres at 1 bar for each litre of cylinder.

/** What a cylinder holds, by its gauge. At 0 that is one atmosphere of the mix. */
export interface Contents {
  mix: Mix;
  bar: number;
}

export interface Order {
  start: Contents;
  wanted: Contents;
  topUp: Mix;
}

/** Why a mix cannot be made: the top-up gas, or what stays in the empty cylinder. */
export type Obstacle = 'noNitrogen' | 'tooMuchHelium' | 'tooRich' | 'residue';

export type Blend =
  | {
      kind: 'steps';
      drainToBar: number | null;
      heliumToBar: number;
      oxygenToBar: number;
      /** The wanted mix, or one within half a point of it. */
      mix: Mix;
    }
  | {kind: 'impossible'; obstacle: Obstacle};

type Portion = [mix: Mix, amount: number];

const HELIUM: Mix = {o2Pct: 0, hePct: 100};
const OXYGEN: Mix = {o2Pct: 100, hePct: 0};
const NOISE = 1e-6;
const TOLERANCE_PCT = 0.5 + NOISE;

const amountOf = ({mix, bar}: Contents) =>
  (bar + SEA_LEVEL_BAR) / compressibility(mix, bar + SEA_LEVEL_BAR);

const together = (portions: Portion[]): Contents => {
  const sum = (share: (mix: Mix) => number) =>
    portions.reduce((total, [mix, amount]) => total + share(mix) * amount, 0);
  const amount = sum(() => 1);
  const mix = {
    o2Pct: sum(each => each.o2Pct) / amount,
    hePct: sum(each => each.hePct) / amount,
  };
  return {mix, bar: Math.max(0, realBar(mix, amount) - SEA_LEVEL_BAR)};
};

const clamp = (value: number, most: number) =>
  Math.max(0, Math.min(value, most));

/** What is missing of each gas with this much of the old mix kept. Negative is too much. */
const missing = ({start, wanted, topUp}: Order, kept: number) => {
  const total = amountOf(wanted);
  const of = (pct: (mix: Mix) => number) =>
    (total * pct(wanted.mix) - kept * pct(start.mix)) / 100;
  const nitrogen = of(n2Pct);
  const helium = of(mix => mix.hePct);
  // Only the top-up gas brings nitrogen, and some oxygen and helium with it.
  const perPct = n2Pct(topUp) > NOISE ? nitrogen / n2Pct(topUp) : 0;
  return {
    nitrogen,
    helium,
    pureHelium: helium - perPct * topUp.hePct,
    pureOxygen: of(mix => mix.o2Pct) - perPct * topUp.o2Pct,
  };
};

/** The most of the old mix that leaves nothing in excess. Each lack is linear in it. */
const mostKept = (order: Order) => {
  const all = amountOf(order.start);
  const withNone = missing(order, 0);
  const withAll = missing(order, all);
  const limits = (['nitrogen', 'pureHelium', 'pureOxygen'] as const)
    .filter(gas => withAll[gas] < Math.min(0, withNone[gas]) - NOISE)
    .map(gas => (all * withNone[gas]) / (withNone[gas] - withAll[gas]));
  return Math.max(amountOf({...order.start, bar: 0}), Math.min(all, ...limits));
};

/** The old mix, helium, oxygen and top-up gas that come nearest to the order. */
const portionsOf = (order: Order, kept: number): Portion[] => {
  const {start, wanted, topUp} = order;
  const lack = missing(order, kept);
  const added = amountOf(wanted) - kept;
  const oxygen = clamp(lack.pureOxygen, added);
  const rest = added - oxygen;
  const share = topUp.hePct / 100;
  const helium = clamp((lack.helium - rest * share) / (1 - share), rest);
  return [
    [start.mix, kept],
    [HELIUM, helium],
    [OXYGEN, oxygen],
    [topUp, rest - helium],
  ];
};

const isNear = (a: Mix, b: Mix) =>
  Math.abs(a.o2Pct - b.o2Pct) <= TOLERANCE_PCT &&
  Math.abs(a.hePct - b.hePct) <= TOLERANCE_PCT;

const obstacleTo = (order: Order): Obstacle => {
  if (isNear(together(portionsOf(order, 0)).mix, order.wanted.mix)) {
    return 'residue';
  }
  if (n2Pct(order.topUp) <= NOISE) {
    return 'noNitrogen';
  }
  const {pureHelium, pureOxygen} = missing(order, 0);
  return pureHelium < pureOxygen ? 'tooMuchHelium' : 'tooRich';
};

/** The gauge after draining, after helium and after oxygen. The top-up gas does the rest. */
export const blend = (order: Order): Blend => {
  const kept = mostKept(order);
  const portions = portionsOf(order, kept);
  const {mix} = together(portions);
  // The last gas goes to the wanted pressure, also where the mix is only near.
  const barAfter = (count: number) =>
    portions.slice(count).some(([, amount]) => amount > NOISE)
      ? Math.min(order.wanted.bar, together(portions.slice(0, count)).bar)
      : order.wanted.bar;
  return isNear(mix, order.wanted.mix)
    ? {
        kind: 'steps',
        drainToBar: kept < amountOf(order.start) ? barAfter(1) : null,
        heliumToBar: barAfter(2),
        oxygenToBar: barAfter(3),
        mix,
      }
    : {kind: 'impossible', obstacle: obstacleTo(order)};
};

/** Litres of pure gas that a blend takes, in a cylinder of this water volume. */
export const pureGasFor = (order: Order, volumeL: number) => {
  const [, [, helium], [, oxygen]] = portionsOf(order, mostKept(order));
  return {heliumL: helium * volumeL, oxygenL: oxygen * volumeL};
};

/** What the top-up gas alone makes at the wanted pressure; null if there is no room for any. */
export const toppedUp = ({start, wanted, topUp}: Order): Mix | null => {
  if (start.bar >= wanted.bar) {
    return null;
  }
  const kept = amountOf(start);
  let {mix} = start;
  // How much fits depends on the mix that results. Each round gains a digit or so.
  for (let round = 0; round < 12; round++) {
    mix = together([
      [start.mix, kept],
      [topUp, amountOf({mix, bar: wanted.bar}) - kept],
    ]).mix;
  }
  return mix;
};
