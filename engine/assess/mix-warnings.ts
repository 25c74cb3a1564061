import type {DiveOptions} from '../../models/dive-options';
import type {CarriedGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {
  deepestDecoM,
  density,
  isHypoxic,
  MAX_DENSITY,
  MAX_END_M,
  n2Pct,
  narcoticDepthM,
  ppO2,
  RECOMMENDED_DENSITY,
} from '../breathing/mix';
import type {Water} from '../pressure';
import type {Schedule, Warning} from '../results';
import type {Segment} from '../segments';
import {caution, danger} from './warnings';

const NOISE = 1e-9;

interface Context {
  kit: Kit;
  options: DiveOptions;
  water: Water;
}

const atDeepest = (
  gas: CarriedGas,
  depthM: number,
  {kit, options, water}: Context,
) => {
  const found: Warning[] = [];
  const bar = ppO2(gas, water, depthM);
  const isBottom = gas === kit.gases[0];
  const limitBar = isBottom ? options.ppO2Bottom : options.ppO2Deco;
  if (
    isBottom
      ? bar > limitBar + NOISE
      : depthM > deepestDecoM(gas, options, water.surfaceBar)
  ) {
    found.push(danger({code: 'ppO2High', gas, depthM, ppO2: bar, limitBar}));
  }
  const grams = density(gas, water, depthM);
  if (grams > RECOMMENDED_DENSITY) {
    const limit = grams > MAX_DENSITY ? MAX_DENSITY : RECOMMENDED_DENSITY;
    found.push(caution({code: 'density', gas, depthM, density: grams, limit}));
  }
  const narcoticM = narcoticDepthM(gas, water, depthM);
  if (narcoticM > MAX_END_M + NOISE) {
    found.push(
      caution({code: 'narcosis', gas, depthM, narcoticDepthM: narcoticM}),
    );
  }
  return found;
};

const atShallowest = (
  gas: CarriedGas,
  breathed: Segment[],
  {kit, water}: Context,
) => {
  const found: Warning[] = [];
  const isFirst = breathed[0]?.fromM === 0;
  if ((isFirst || gas === kit.gases[0]) && isHypoxic(gas, water, 0)) {
    const warn = isFirst ? danger : caution;
    found.push(
      warn({code: 'hypoxicAtSurface', gas, ppO2: ppO2(gas, water, 0)}),
    );
  }
  // Leaving the surface has its own warning, above.
  const depthM = Math.min(
    ...breathed.map(({fromM, toM}) => Math.min(fromM || toM, toM)),
  );
  if (isHypoxic(gas, water, depthM)) {
    const bar = ppO2(gas, water, depthM);
    found.push(danger({code: 'hypoxic', gas, depthM, ppO2: bar}));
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
const atSwitches = (segments: Segment[]) =>
  segments.flatMap(({gas, fromM: depthM}, index) => {
    const before = index ? segments[index - 1].gas : gas;
    const heFallPct = before.hePct - gas.hePct;
    const n2RisePct = n2Pct(gas) - n2Pct(before);
    return heFallPct > 0 && n2RisePct > heFallPct / 5 + NOISE
      ? caution({code: 'counterDiffusion', gas, depthM, n2RisePct, heFallPct})
      : [];
  });

/** What is wrong with each gas where it is breathed, or that it never is. */
export const mixWarnings = (
  schedule: Schedule,
  context: Context,
): Warning[] => [
  ...context.kit.gases.flatMap((gas, index) => {
    const breathed = schedule.segments.filter(each => each.gas === gas);
    const found = atShallowest(gas, breathed, context);
    if (breathed.length) {
      const depthM = Math.max(...breathed.map(s => Math.max(s.fromM, s.toM)));
      found.push(...atDeepest(gas, depthM, context));
    } else if (index > 0 && schedule.kind === 'deco') {
      const reason = whyUnused(gas, context.kit, schedule.segments);
      found.push(caution({code: 'unusedGas', gas, reason}));
    }
    return found;
  }),
  ...atSwitches(schedule.segments),
];
