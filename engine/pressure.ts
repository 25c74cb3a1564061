import type {WaterType} from '../models/settings';

/** All that turns a depth into a pressure. */
export interface Water {
  surfaceBar: number;
  metresPerBar: number;
}

export const SEA_LEVEL_BAR = 1.01325;

/** The barometric formula of the International Standard Atmosphere. */
export const surfacePressureBar = (elevationM: number): number =>
  SEA_LEVEL_BAR * (1 - 2.25577e-5 * elevationM) ** 5.25588;

export const waterOf = (surfaceBar: number, type: WaterType): Water => ({
  surfaceBar,
  metresPerBar: type === 'salt' ? 10 : 10.3,
});

export const pressureAt = (water: Water, depthM: number): number =>
  water.surfaceBar + depthM / water.metresPerBar;

export const depthAt = (water: Water, pressureBar: number): number =>
  Math.max(0, (pressureBar - water.surfaceBar) * water.metresPerBar);
