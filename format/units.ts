import {roundNearest} from './rounding';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const PSI_PER_BAR = 14.503773773;
const FEET_PER_METRE = 1 / 0.3048;
const CUBIC_FEET_PER_LITRE = 1 / 28.316846592;

/**
 * `perStored` converts from the stored, metric value. `digits` is how finely a
 * converted value shows, and `step` is one press of a stepper.
 */
const unit = <Name extends string>(
  name: Name,
  perStored: number,
  digits: number,
  step: number,
) => ({name, perStored, digits, step});

const inBoth = <T>(same: T) => ({metric: same, imperial: same});

const UNITS = {
  depth: {
    metric: unit('m', 1, 1, 1),
    imperial: unit('ft', FEET_PER_METRE, 0, 5),
  },
  elevation: {
    metric: unit('m', 1, 0, 100),
    imperial: unit('ft', FEET_PER_METRE, 0, 500),
  },
  rate: {
    metric: unit('mPerMin', 1, 1, 1),
    imperial: unit('ftPerMin', FEET_PER_METRE, 0, 5),
  },
  pressure: {
    metric: unit('bar', 1, 0, 10),
    imperial: unit('psi', PSI_PER_BAR, 0, 100),
  },
  airPressure: {
    metric: unit('bar', 1, 3, 1),
    imperial: unit('psi', PSI_PER_BAR, 2, 1),
  },
  gas: {
    metric: unit('litres', 1, 0, 100),
    imperial: unit('cuFt', CUBIC_FEET_PER_LITRE, 1, 5),
  },
  sac: {
    metric: unit('litresPerMin', 1, 1, 1),
    imperial: unit('cuFtPerMin', CUBIC_FEET_PER_LITRE, 2, 0.05),
  },
  capacity: inBoth(unit('cuFt', CUBIC_FEET_PER_LITRE, 1, 5)),
  waterVolume: inBoth(unit('litres', 1, 1, 1)),
  oxygenRate: inBoth(unit('litresPerMin', 1, 1, 0.1)),
  minutes: inBoth(unit('min', 1, 0, 1)),
  hours: inBoth(unit('hours', 1, 0, 1)),
  percent: inBoth(unit('percent', 1, 0, 1)),
  gradient: inBoth(unit('percent', 1, 0, 5)),
  ppO2: inBoth(unit('bar', 1, 2, 0.05)),
  density: inBoth(unit('gramsPerLitre', 1, 1, 1)),
  factor: inBoth(unit('times', 1, 1, 0.25)),
  count: inBoth(unit('times', 1, 0, 1)),
};

export type Quantity = keyof typeof UNITS;
export type Unit = (typeof UNITS)[Quantity][UnitSystem];

export const unitOf = (quantity: Quantity, system: UnitSystem): Unit =>
  UNITS[quantity][system];

/** Without floating-point noise, so that the same entry is always the same number. */
export const toStored = (
  quantity: Quantity,
  system: UnitSystem,
  shown: number,
) => roundNearest(shown / unitOf(quantity, system).perStored, 10);

/** A starting value that is a round figure in the user's own units. */
export const roundDepthM = (system: UnitSystem, metres: number, feet: number) =>
  system === 'metric' ? metres : toStored('depth', system, feet);
