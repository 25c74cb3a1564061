import {modM, SEA_LEVEL_BAR} from '../../engine';
import {isSameMix, type Mix} from '../../models/gas';
import {RANGES} from '../../models/limits';
import {AIR} from '../../models/standards';
import {DiveError} from './problems';
import {isLoopBar, notedAtStart, type Reading} from './readings';
import {
  childrenOf,
  nodeAt,
  numberAt,
  textAt,
  toNumber,
  type XmlNode,
} from './xml';

export interface DefinedMix {
  /** Null if its fractions are impossible. */
  mix: Mix | null;
  /** Shearwater tells a diluent from a bailout gas only by its name. */
  isLoop?: boolean;
}

export type Mixes = Map<string, DefinedMix>;

/** The standard asks for pascals, and Shearwater writes bar. */
const barOf = (value: number) => (value > 100 ? value / 100_000 : value);

const definedAs = (mixes: Mixes, ref: string) => {
  const defined = mixes.get(ref);
  if (!defined?.mix) {
    throw new DiveError(defined ? 'impossibleGas' : 'unknownGas', ref);
  }
  return {mix: defined.mix, isLoop: defined.isLoop};
};

const requiredNumber = (text: string) => {
  const value = toNumber(text);
  if (!Number.isFinite(value)) {
    throw new DiveError('badSamples', text || '?');
  }
  return value;
};

/** The middle one of the oxygen cells, as a rebreather votes. */
const measuredBar = (waypoint: XmlNode): number | undefined => {
  const bars = childrenOf(waypoint, 'measuredpo2')
    .concat(childrenOf(waypoint, 'ppo2'))
    .map(cell => barOf(numberAt(cell)))
    .filter(isLoopBar)
    .sort((a, b) => a - b);
  return bars[Math.floor((bars.length - 1) / 2)];
};

const readWaypoints = (waypoints: XmlNode[], mixes: Mixes) => {
  let mode = '';
  let isModeNamed = false;
  return waypoints.map((waypoint): Reading => {
    const depth = textAt(waypoint, 'depth');
    const change = nodeAt(waypoint, 'switchmix');
    const ref =
      change && (textAt(change, '@ref') || textAt(change, 'link', '@ref'));
    const gas = ref ? definedAs(mixes, ref) : undefined;
    const setpointBar = barOf(numberAt(waypoint, 'setpo2'));
    const cellsBar = measuredBar(waypoint);
    const stated = textAt(waypoint, 'divemode', '@type');
    if (stated.startsWith('apn')) {
      throw new DiveError('freedive');
    }

    let isLoop = gas?.isLoop;
    if (stated && stated !== mode) {
      mode = stated;
      isLoop ??= mode.endsWith('closedcircuit');
    }
    isModeNamed ||= isLoop !== undefined;
    // Where no mode is named, a setpoint is a loop, and one of 0 a bailout.
    if (!isModeNamed && !Number.isNaN(setpointBar)) {
      isLoop = setpointBar > 0;
    }
    return {
      timeS: requiredNumber(textAt(waypoint, 'divetime')),
      depthM: depth ? requiredNumber(depth) : undefined,
      mix: gas?.mix,
      isLoop,
      ppO2Bar: cellsBar ?? barOf(numberAt(waypoint, 'calculatedpo2')),
      setpointBar,
    };
  });
};

/** A tank's links may lead to equipment as well, but one of them must be its gas. */
const tankMixes = (dive: XmlNode | undefined, mixes: Mixes) =>
  childrenOf(dive, 'tankdata').flatMap(tank => {
    const refs = childrenOf(tank, 'link')
      .map(link => textAt(link, '@ref'))
      .filter(Boolean);
    const ref = refs.find(each => mixes.has(each)) ?? refs[0];
    return ref ? definedAs(mixes, ref).mix : [];
  });

/** For a dive that starts with no switch: its first tank that can be breathed as deep as it goes on it. */
const firstMix = (
  dive: XmlNode | undefined,
  readings: Reading[],
  mixes: Mixes,
) => {
  const switchAt = readings.findIndex(reading => reading.mix);
  const deepestM = readings
    .slice(0, switchAt < 0 ? undefined : switchAt + 1)
    .reduce((most, {depthM = 0}) => Math.max(most, depthM), 0);
  const tanks = tankMixes(dive, mixes);
  const lone = mixes.size === 1 ? [...mixes.values()][0].mix : null;
  return (
    tanks.find(mix => modM(mix, RANGES.ppO2.max, SEA_LEVEL_BAR) >= deepestM) ??
    tanks.sort((a, b) => a.o2Pct - b.o2Pct)[0] ??
    // Logbooks define air whether or not anyone breathed it.
    (lone && !isSameMix(lone, AIR) ? lone : undefined)
  );
};

export const uddfReadings = (
  dive: XmlNode | undefined,
  waypoints: XmlNode[],
  mixes: Mixes,
): Reading[] => {
  const readings = readWaypoints(waypoints, mixes);
  const apparatus = textAt(dive, 'informationbeforedive', 'apparatus');
  const start = {
    timeS: 0,
    mix: notedAtStart(readings, 'mix') ?? firstMix(dive, readings, mixes),
    isLoop: notedAtStart(readings, 'isLoop') ?? apparatus === 'rebreather',
  };
  return [start, ...readings];
};
