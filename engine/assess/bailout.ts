import type {DiveOptions} from '../../models/dive-options';
import type {Kit} from '../../models/kit';
import {openCircuit} from '../breathing';
import {bailoutGases, firstBailoutGas} from '../breathing/gas-choice';
import {deepestDecoM, isHypoxic, ppO2} from '../breathing/mix';
import type {Water} from '../pressure';
import {
  type Bailout,
  type DiverStart,
  hasPlan,
  type Schedule,
} from '../results';
import {emergencyAscent} from '../schedule/early-ascent';
import {endMin, type Segment, untilEachLevel} from '../segments';
import {caution, danger, type Warning} from '../warning';
import {oxygenDose} from './oxygen';
import {cnsLimitPassed} from './warnings';

/** A rebreather diver's own ascent on open circuit from the end of each level. */
export const bailoutsOf = (
  kit: Kit,
  planned: Segment[],
  start: DiverStart,
  options: DiveOptions,
  water: Water,
): Bailout[] => {
  const {rebreather} = kit;
  if (!rebreather) {
    return [];
  }
  return untilEachLevel(planned).flatMap(before => {
    const level = before[before.length - 1];
    const gas = firstBailoutGas(kit, {options, water, depthM: level.toM});
    if (!gas) {
      return [];
    }
    const diver = {
      kit: {...kit, ...rebreather.bailoutGf, gases: bailoutGases(kit)},
      before,
      breathing: openCircuit(gas),
      stressedSac: rebreather.sacBailout,
    };
    const ascent = emergencyAscent(
      options,
      water,
      diver,
      start.tissues.timestampMin,
    );
    const segments = before.concat(ascent.segments);
    const {cnsPct, otu} = oxygenDose(segments, water);
    return {
      ...ascent,
      segments,
      fromM: level.toM,
      fromMin: endMin(level),
      cnsPct: start.cnsPct + cnsPct,
      otu,
    };
  });
};

const lengthOf = (bailout: Bailout) =>
  hasPlan(bailout) ? bailout.ascentTimeMin : Infinity;

/** The one with no plan, or else with the longest ascent. */
export const worstBailout = (bailouts: Bailout[]): Bailout | null =>
  bailouts.length
    ? bailouts.reduce((a, b) => (lengthOf(b) > lengthOf(a) ? b : a))
    : null;

const unbreathable = (
  bailouts: Bailout[],
  options: DiveOptions,
  water: Water,
): Warning[] => {
  for (const {gas, setpoint, fromM, toM} of bailouts.flatMap(
    each => each.segments,
  )) {
    const isTooRich = fromM > deepestDecoM(gas, options, water.surfaceBar);
    if (setpoint === null && (isTooRich || isHypoxic(gas, water, toM))) {
      const depthM = isTooRich ? fromM : toM;
      return [
        danger({
          code: 'bailoutUnbreathable',
          gas,
          depthM,
          ppO2: ppO2(gas, water, depthM),
        }),
      ];
    }
  }
  return [];
};

/** All that is wrong with bailing out but the amount of gas, which is each cylinder's own matter. */
export const bailoutWarnings = (
  bailouts: Bailout[],
  planned: Schedule,
  options: DiveOptions,
  water: Water,
): Warning[] => {
  const worst = worstBailout(bailouts);
  if (!worst) {
    return [danger({code: 'noBailout'})];
  }
  const found = unbreathable(bailouts, options, water);
  const withStops = bailouts.find(each => each.kind === 'deco');
  if (!hasPlan(worst)) {
    found.push(
      danger({
        code: 'bailoutOutOfRange',
        depthM: worst.fromM,
        reason: worst.reason,
      }),
    );
  } else if (withStops && planned.kind === 'noStop') {
    found.push(caution({code: 'bailoutStops', depthM: withStops.fromM}));
  }
  const cnsPct = Math.max(...bailouts.map(each => each.cnsPct));
  const over = cnsLimitPassed(cnsPct);
  return over
    ? [...found, caution({code: 'bailoutCns', cnsPct, limitPct: over.limit})]
    : found;
};
