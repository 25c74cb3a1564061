import {toStored, type UnitSystem} from '../format/units';
import type {Cylinder, GasRole, Mix} from './gas';

export const AIR: Mix = {o2Pct: 21, hePct: 0};

export const STANDARD_MIXES: (Mix & {role: GasRole})[] = [
  {...AIR, role: 'bottom'},
  {o2Pct: 28, hePct: 0, role: 'bottom'},
  {o2Pct: 32, hePct: 0, role: 'bottom'},
  {o2Pct: 36, hePct: 0, role: 'bottom'},
  {o2Pct: 50, hePct: 0, role: 'deco'},
  {o2Pct: 80, hePct: 0, role: 'deco'},
  {o2Pct: 100, hePct: 0, role: 'deco'},
  {o2Pct: 21, hePct: 35, role: 'bottom'},
  {o2Pct: 18, hePct: 45, role: 'bottom'},
  {o2Pct: 15, hePct: 55, role: 'bottom'},
  {o2Pct: 12, hePct: 65, role: 'bottom'},
  {o2Pct: 10, hePct: 70, role: 'bottom'},
  {o2Pct: 35, hePct: 25, role: 'deco'},
];

export const COMMON_GRADIENTS = [
  {gfLow: 30, gfHigh: 70},
  {gfLow: 35, gfHigh: 75},
  {gfLow: 50, gfHigh: 70},
  {gfLow: 50, gfHigh: 80},
  {gfLow: 40, gfHigh: 85},
];

export type CylinderSize = Pick<Cylinder, 'volumeL' | 'workingPressureBar'>;

/** A metric size goes by its litres, and has no model. */
type StandardCylinder = CylinderSize & {model?: string};

const psi = (shown: number) => toStored('pressure', 'imperial', shown);

const metric = (volumeL: number, ...pressures: number[]) =>
  pressures.map(workingPressureBar => ({volumeL, workingPressureBar}));

const american = (model: string, volumeL: number, ratedPsi: number) => ({
  model,
  volumeL,
  workingPressureBar: psi(ratedPsi),
});

/**
 * Water volumes as Luxfer (AL), Faber (HP80, HP100, LP85, LP108), Worthington (HP120,
 * HP130) and PST (LP104) make them, by way of the Dive Kit open data's cylinders.json
 * (github.com/majani-plus/divekit-open-data, version 2026.10.30.3).
 */
export const STANDARD_CYLINDERS: StandardCylinder[] = [
  ...metric(3, 200, 232),
  ...metric(7, 200, 232, 300),
  ...metric(8.5, 232),
  ...metric(10, 200, 232, 300),
  ...metric(12, 200, 232, 300),
  ...metric(15, 200, 232),
  american('AL19', 2.87, 3000),
  american('AL40', 5.7, 3000),
  american('AL63', 9, 3000),
  american('AL80', 11.1, 3000),
  american('HP80', 10.2, 3442),
  american('HP100', 12.9, 3442),
  american('HP120', 15.3, 3442),
  american('HP130', 16, 3442),
  // Stamped 2,400 psi, and rated with the 10 % that the plus mark allows.
  american('LP85', 13, 2640),
  american('LP104', 16.6, 2640),
  american('LP108', 17, 2640),
];

/** Matches what shows on screen, so 11.1 L at 207 bar is an AL80 too. */
export const standardCylinder = (size: CylinderSize) =>
  STANDARD_CYLINDERS.find(
    ({volumeL, workingPressureBar}) =>
      Math.abs(volumeL - size.volumeL) < 0.05 &&
      Math.abs(workingPressureBar - size.workingPressureBar) < 0.5,
  );

const single = (
  units: UnitSystem,
  volumeL: number,
  workingPressureBar = units === 'metric' ? 200 : psi(3000),
): Cylinder => ({
  volumeL,
  rig: 'single',
  workingPressureBar,
  reserveBar: units === 'metric' ? 50 : psi(500),
});

/** 12 L or an AL80. */
export const defaultCylinder = (units: UnitSystem): Cylinder =>
  single(units, units === 'metric' ? 12 : 11.1);

/** For a deco gas: 7 L or an AL40. */
export const smallStage = (units: UnitSystem): Cylinder =>
  single(units, units === 'metric' ? 7 : 5.7);

/** For deep bailout: an AL80. */
export const largeStage = (units: UnitSystem): Cylinder =>
  single(units, 11.1, psi(3000));

/** An AL80, dropped at half its fill plus about 15 bar, so that it covers the way back. */
export const bottomStage = (units: UnitSystem): Cylinder => ({
  ...largeStage(units),
  reserveBar: units === 'metric' ? 120 : psi(1700),
});

/** For a rebreather's diluent or oxygen: 3 L or an AL19. */
export const loopCylinder = (units: UnitSystem): Cylinder =>
  single(units, units === 'metric' ? 3 : 2.87);
