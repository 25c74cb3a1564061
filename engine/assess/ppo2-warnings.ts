import type {Dive} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {breathedPpO2} from '../breathing';
import {deepestDecoM, isHypoxic, NOISE, ppO2} from '../breathing/mix';
import type {Water} from '../pressure';
import type {Segment} from '../segments';
import {caution, danger, type Warning} from '../warning';

/** Printed tables take the surface as 1 bar, and so allow this much more at the bottom. */
const TABLE_MARGIN_BAR = 0.02;

type TooRich = Extract<Warning, {code: 'ppO2High' | 'setpointHigh'}>;

const tooRich = (
  segment: Segment,
  isWorking: boolean,
  {options}: Dive,
  water: Water,
): TooRich | null => {
  const {gas} = segment;
  const depthM = Math.max(segment.fromM, segment.toM);
  const bar = breathedPpO2(segment, water, depthM);
  const limitBar = isWorking ? options.ppO2Bottom : options.ppO2Deco;
  if (bar <= limitBar + NOISE) {
    return null;
  }
  const isOwn = bar === ppO2(gas, water, depthM);
  if (
    !isWorking &&
    isOwn &&
    depthM <= deepestDecoM(gas, options, water.surfaceBar)
  ) {
    return null;
  }
  const severity =
    isWorking && bar <= limitBar + TABLE_MARGIN_BAR + NOISE
      ? 'caution'
      : 'danger';
  return {
    code: isOwn ? 'ppO2High' : 'setpointHigh',
    severity,
    gas,
    depthM,
    ppO2: bar,
    limitBar,
  };
};

const isWorse = (a: TooRich, b?: TooRich) =>
  !b || (a.severity === b.severity ? a.ppO2 > b.ppO2 : a.severity === 'danger');

/**
 * The worst excess of each gas. A level is held to the bottom limit unless it is for
 * resting, and so is the bottom gas on its way down to a level on another gas.
 * Leaving a level adds nothing to it.
 */
const richWarnings = (
  segments: Segment[],
  kit: Kit,
  dive: Dive,
  water: Water,
) => {
  const worst = new Map<CarriedGas, TooRich>();
  let level = 0;
  segments.forEach((segment, index) => {
    const {kind, gas} = segment;
    const isBesideLevel = (other?: Segment) =>
      other?.kind === 'level' && other.gas === gas;
    if (
      (kind === 'ascent' && isBesideLevel(segments[index - 1])) ||
      (kind === 'descent' && isBesideLevel(segments[index + 1]))
    ) {
      return;
    }
    const isWorking =
      kind === 'level'
        ? !dive.levels[level++].isResting
        : kind === 'descent' && gas === kit.gases[0];
    const found = tooRich(segment, isWorking, dive, water);
    if (found && isWorse(found, worst.get(gas))) {
      worst.set(gas, found);
    }
  });
  return [...worst.values()];
};

const leanWarnings = (
  gas: CarriedGas,
  breathed: Segment[],
  kit: Kit,
  water: Water,
) => {
  const found: Warning[] = [];
  const isFirst = breathed[0]?.fromM === 0;
  if (isFirst || gas === kit.gases[0]) {
    const warn = isFirst ? danger : caution;
    found.push(
      warn({
        code: 'hypoxicAtSurface',
        gas,
        ppO2: ppO2(gas, water, 0),
        isDiluent: kit.rebreather !== null,
      }),
    );
  }
  // Leaving the surface has its own warning, above.
  const depthM = Math.min(
    ...breathed.map(({fromM, toM}) => Math.min(fromM || toM, toM)),
  );
  if (isHypoxic(gas, water, depthM)) {
    found.push(
      danger({code: 'hypoxic', gas, depthM, ppO2: ppO2(gas, water, depthM)}),
    );
  }
  return found;
};

/** On the descent the setpoint is low on purpose, so only levels count. */
const richDiluent = (segments: Segment[], water: Water): Warning[] =>
  segments
    .flatMap(({kind, gas, setpoint, toM: depthM}) =>
      kind === 'level' &&
      setpoint !== null &&
      ppO2(gas, water, depthM) > setpoint + NOISE
        ? {gas, depthM, setpoint, ppO2: ppO2(gas, water, depthM)}
        : [],
    )
    .sort((a, b) => b.depthM - a.depthM)
    .slice(0, 1)
    .map(found => caution({code: 'diluentRich', ...found}));

/** Too much oxygen or too little, wherever a gas is breathed. */
export const ppO2Warnings = (
  segments: Segment[],
  kit: Kit,
  dive: Dive,
  water: Water,
): Warning[] => [
  ...kit.gases
    .filter(gas => isHypoxic(gas, water, 0))
    .flatMap(gas =>
      leanWarnings(
        gas,
        segments.filter(each => each.gas === gas && each.setpoint === null),
        kit,
        water,
      ),
    ),
  ...richWarnings(segments, kit, dive, water),
  ...(kit.rebreather ? richDiluent(segments, water) : []),
];
