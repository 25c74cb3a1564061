import type {DiveOptions} from '../../models/dive-options';
import {maxDepthMOf, type Step} from '../../models/dived';
import {isSameMix} from '../../models/gas';
import type {Kit} from '../../models/kit';
import type {Rebreather} from '../../models/rebreather';
import {ascentGas, descentGas} from '../breathing/gas-choice';
import type {Water} from '../pressure';
import type {Loading} from '../tissues';
import {owesStops} from './crossing';
import {mixesBreathed, segmentsAlong} from './steps';

/** One diver going into the water. */
export interface Entering {
  kit: Kit;
  tissues: Loading;
  options: DiveOptions;
  water: Water;
}

export type Outline = Pick<Step, 'durationS' | 'toM' | 'stop'>[];

/** Nobody holds a stop to the centimetre. */
const DEPTH_SLACK_M = 1;
/** A long piece of travel is cut this fine, to find where a switch falls. */
const SLICE_M = 3;
/** The descent is over at this share of the greatest depth. */
const BOTTOM_SHARE = 0.9;

const sliced = (outline: Outline) =>
  outline.flatMap(({durationS, toM, stop}, piece) => {
    const fromM = outline[piece - 1]?.toM ?? 0;
    const count = Math.ceil(Math.abs(toM - fromM) / SLICE_M) || 1;
    const depthAfter = (done: number) =>
      done === count ? toM : fromM + ((toM - fromM) * done) / count;
    return Array.from({length: count}, (_, done) => ({
      piece,
      stop,
      durationS: durationS / count,
      fromM: depthAfter(done),
      toM: depthAfter(done + 1),
      /** The greatest depth from here on. */
      deepestLeftM: 0,
    }));
  });

const setpointOnceDown = ({deco, highSetpoint}: Rebreather, depthM: number) =>
  deco && depthM <= deco.fromDepthM ? deco.setpoint : highSetpoint;

const breatheAlong = (
  outline: Outline,
  {kit, options, water}: Entering,
  hasStops: boolean,
): Step[] => {
  const slices = sliced(outline);
  slices.reduceRight((deepestM, slice) => {
    slice.deepestLeftM = Math.max(deepestM, slice.fromM);
    return slice.deepestLeftM;
  }, 0);
  const bottomM = BOTTOM_SHARE * maxDepthMOf(outline);
  const steps: Step[] = [];
  let gas = kit.gases[0];
  let isDown = false;

  slices.forEach((slice, index) => {
    const {durationS, fromM, toM, stop, deepestLeftM} = slice;
    isDown ||= fromM >= bottomM;
    const isInDeco = hasStops && deepestLeftM < bottomM;
    const depthM = deepestLeftM - DEPTH_SLACK_M;
    let setpoint = null;
    if (kit.rebreather) {
      setpoint = isDown
        ? setpointOnceDown(kit.rebreather, isInDeco ? depthM : Infinity)
        : kit.rebreather.lowSetpoint;
    } else {
      gas = isDown
        ? ascentGas(kit.gases, gas, {options, water, depthM}, toM, isInDeco)
        : descentGas(kit, {options, water, depthM: fromM});
    }
    const last = steps[steps.length - 1];
    const isSamePiece = slices[index - 1]?.piece === slice.piece;
    if (isSamePiece && isSameMix(last, gas) && last.setpoint === setpoint) {
      last.durationS += durationS;
      last.toM = toM;
    } else {
      const {o2Pct, hePct} = gas;
      steps.push({durationS, toM, o2Pct, hePct, setpoint, ...(stop && {stop})});
    }
  });
  return steps;
};

/**
 * Depths and times on a diver's own gases. As in a plan, deco gases are breathed only
 * if stops are owed, and only once the diver stays above their switch depth.
 */
export const onOwnGases = (outline: Outline, diver: Entering): Step[] => {
  const {kit, tissues, options, water} = diver;
  const plain = breatheAlong(outline, diver, false);
  const hasStops = segmentsAlong(plain, kit, tissues, water).some(segment =>
    owesStops(segment, options, water),
  );
  return hasStops ? breatheAlong(outline, diver, true) : plain;
};

/** A buddy's profile beside another's. With the very same mixes, they switch together. */
export const alongside = (steps: Step[], diver: Entering): Step[] => {
  const {gases, rebreather} = diver.kit;
  const mixes = mixesBreathed(steps);
  const isAlike =
    !rebreather &&
    steps.every(step => step.setpoint === null) &&
    mixes.length === gases.length &&
    mixes.every(mix => gases.some(gas => isSameMix(gas, mix)));
  return isAlike ? steps : onOwnGases(steps, diver);
};
