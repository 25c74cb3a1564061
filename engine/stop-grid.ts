import type {Dive} from '../models/dive';
import type {DiveOptions} from '../models/dive-options';

// Stops are counted in whole steps, since no remainder of 3.048 m comes out even.

type Units = DiveOptions['units'];

const STEP_MM = {metric: 3000, imperial: 3048};
/** In steps: far above floating-point noise, and far below anything typed. */
const NOISE = 1e-6;

/** The depth of the stop that is this many steps down. */
export const stopDepthM = (units: Units, steps: number): number =>
  (steps * STEP_MM[units]) / 1000;

/** Whole at a stop depth, however that was converted from feet. */
export const stepsTo = (units: Units, depthM: number): number => {
  const steps = (depthM * 1000) / STEP_MM[units];
  const whole = Math.round(steps);
  return steps > whole - NOISE && steps < whole + NOISE ? whole : steps;
};

/** The depth itself, in the grid's own spelling if it is a stop depth. */
export const snapToGrid = (units: Units, depthM: number): number => {
  const steps = stepsTo(units, depthM);
  return Number.isInteger(steps) ? stopDepthM(units, steps) : depthM;
};

/** The deepest stop depth that is shallower than `depthM`. */
export const stopAbove = (units: Units, depthM: number): number =>
  stopDepthM(units, Math.ceil(stepsTo(units, depthM)) - 1);

/** What a depth that names a metric stop means on this grid: in feet, 6 m is 20 ft. */
export const namedStopM = (units: Units, metricStopM: number): number =>
  stopDepthM(units, stepsTo('metric', metricStopM));

/** The stop depths at and above `depthM`, the deepest first. */
export const stopDepthsFrom = (units: Units, depthM: number): number[] => {
  const count = Math.floor(stepsTo(units, depthM));
  return Array.from({length: count}, (_, i) => stopDepthM(units, count - i));
};

/** The dive with its stops in these units. A chosen switch stays at the same step. */
export const withStopsIn = (dive: Dive, units: Units): Dive => {
  const moved = (depthM: number) => {
    const steps = stepsTo(dive.options.units, depthM);
    return Number.isInteger(steps) ? stopDepthM(units, steps) : depthM;
  };
  return {
    ...dive,
    options: {...dive.options, units},
    team: dive.team.map(kit => ({
      ...kit,
      gases: kit.gases.map(gas => ({
        ...gas,
        switchDepthM: gas.switchDepthM && moved(gas.switchDepthM),
      })),
    })),
  };
};
