import type {DiveOptions} from '../../models/dive-options';
import {type CarriedGas, isSameMix} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {breathedMix} from '../breathing';
import {
  density,
  densityLimitPassed,
  endLimitM,
  n2Pct,
  narcoticDepthM,
  NOISE,
} from '../breathing/mix';
import type {Water} from '../pressure';
import type {Schedule} from '../results';
import type {Segment} from '../segments';
import {caution, type Warning} from '../warning';

const lowestM = ({fromM, toM}: Segment) => (fromM > toM ? fromM : toM);

/** Of segments that go equally deep, the last, which on the loop has the level's setpoint. */
const deepestOf = (segments: Segment[]) =>
  segments.reduce((a, b) => (lowestM(b) >= lowestM(a) ? b : a));

const atDeepest = (segment: Segment, limitM: number, water: Water) => {
  const found: Warning[] = [];
  const {gas} = segment;
  const depthM = lowestM(segment);
  const mix = breathedMix(segment, water, depthM);
  const grams = density(mix, water, depthM);
  const limit = densityLimitPassed(grams);
  if (limit) {
    found.push(caution({code: 'density', gas, depthM, density: grams, limit}));
  }
  const narcoticM = narcoticDepthM(mix, water, depthM);
  if (narcoticM > limitM + NOISE) {
    found.push(
      caution({
        code: 'narcosis',
        gas,
        depthM,
        narcoticDepthM: narcoticM,
        limitM,
      }),
    );
  }
  return found;
};

const whyUnused = (gas: CarriedGas, kit: Kit, segments: Segment[]) => {
  if (gas.o2Pct <= kit.gases[0].o2Pct) {
    return 'notRicher';
  }
  const isOutranked = segments.some(each => each.gas.o2Pct >= gas.o2Pct);
  return isOutranked ? 'outranked' : 'tooRich';
};

/** The rule of fifths for isobaric counter-diffusion. */
const atSwitches = (segments: Segment[]) => {
  const found: Warning[] = [];
  for (let i = 1; i < segments.length; i++) {
    const {gas, fromM: depthM} = segments[i];
    const before = segments[i - 1].gas;
    const heFallPct = before.hePct - gas.hePct;
    const n2RisePct = heFallPct > 0 ? n2Pct(gas) - n2Pct(before) : 0;
    if (heFallPct > 0 && n2RisePct > heFallPct / 5 + NOISE) {
      found.push(
        caution({code: 'counterDiffusion', gas, depthM, n2RisePct, heFallPct}),
      );
    }
  }
  return found;
};

/** Each gas's density and narcosis where it is breathed, or that it never is. */
export const mixWarnings = (
  {kind, segments}: Schedule,
  kit: Kit,
  options: DiveOptions,
  water: Water,
): Warning[] => [
  ...kit.gases.flatMap((gas, index) => {
    const breathed = segments.filter(each => each.gas === gas);
    if (breathed.length) {
      return atDeepest(deepestOf(breathed), endLimitM(kit, options), water);
    }
    const isUnused =
      index > 0 &&
      kind === 'deco' &&
      !kit.rebreather &&
      !segments.some(each => isSameMix(each.gas, gas));
    return isUnused
      ? caution({code: 'unusedGas', gas, reason: whyUnused(gas, kit, segments)})
      : [];
  }),
  ...atSwitches(segments),
];
