import {
  type Bailout,
  breathedMix,
  density,
  hasPlan,
  narcoticDepthM,
  passedLimit,
  type PlannedDive,
  stopTimeMin,
  type Surfaced,
  waterAt,
} from '../../engine';
import type {Kit} from '../../models/kit';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {gradientsName} from './names';
import {firstStopText} from './plan-text';

const passedLimitPairs = (
  {t, f}: Locale,
  tripDive: PlannedDive,
  member: number,
): LabelledText[] => {
  const passed = passedLimit(tripDive, member);
  if (!passed) {
    return [];
  }
  const label =
    tripDive.dive.levels.length > 1
      ? t('plan.limitAt', {depth: f.depth(passed.depthM)})
      : t('plan.noStopLimit');
  return [
    [label, passed.limitMin ? f.timeLimit(passed.limitMin) : t('plan.noLimit')],
  ];
};

/** What the four totals leave out. */
export const factPairs = (
  locale: Locale,
  tripDive: PlannedDive,
  member: number,
  plan: Surfaced,
): LabelledText[] => {
  const {t, f} = locale;
  const ascent: LabelledText[] =
    plan.kind === 'deco'
      ? [
          [t('plan.firstStop'), firstStopText(locale, plan)],
          [t('plan.stops'), f.time(stopTimeMin(plan))],
          ...passedLimitPairs(locale, tripDive, member),
        ]
      : [[t('plan.ascent'), f.time(plan.ascentTimeMin)]];
  return [
    ...ascent,
    [t('plan.surfacingGf'), f.load(plan.surfacingGfPct)],
    [t('plan.otu'), f.otu(plan.otu)],
  ];
};

/** What the loop takes if all goes well, and how it breathes at the deepest level. */
export const loopPairs = (
  {t, f}: Locale,
  tripDive: PlannedDive,
  {segments, cylinders, gasUseL}: Surfaced,
): LabelledText[] => {
  const water = waterAt(tripDive);
  const deepest = segments
    .filter(({kind}) => kind === 'level')
    .reduce((a, b) => (b.toM > a.toM ? b : a));
  const mix = breathedMix(deepest, water, deepest.toM);
  const narcoticM = Math.max(0, narcoticDepthM(mix, water, deepest.toM));
  return [
    [t('onLoop.oxygenUsed'), f.gasUsed(cylinders[cylinders.length - 1].usedL)],
    [t('onLoop.diluentUsed'), f.gasUsed(gasUseL[deepest.gas.id])],
    [t('onLoop.density'), f.density(density(mix, water, deepest.toM))],
    [t('onLoop.end'), f.depthFelt(narcoticM)],
  ];
};

export const bailoutPairs = (
  {t, f}: Locale,
  kit: Kit,
  bailout: Bailout,
): LabelledText[] => [
  [t('onLoop.bailoutFrom'), f.depth(bailout.fromM)],
  [
    t('plan.ascent'),
    hasPlan(bailout) ? f.time(bailout.ascentTimeMin) : t('plan.noPlan'),
  ],
  [t('plan.gf'), gradientsName(kit.rebreather?.bailoutGf ?? kit)],
];
