import {UNIT_SPACE} from '../format';
import {PSI_PER_BAR} from '../format/units';
import type {Cylinder, GasMix, Mix} from './gas';

export const AIR: Mix = {o2Pct: 21, hePct: 0};

export const STANDARD_MIXES: (Mix & Pick<GasMix, 'role'>)[] = [
  {...AIR, role: 'bottom'},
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

export const STANDARD_CYLINDERS = [
  {name: `7${UNIT_SPACE}L`, volumeL: 7, workingPressureBar: 200},
  {name: `10${UNIT_SPACE}L`, volumeL: 10, workingPressureBar: 200},
  {name: `12${UNIT_SPACE}L`, volumeL: 12, workingPressureBar: 200},
  {name: `15${UNIT_SPACE}L`, volumeL: 15, workingPressureBar: 200},
  {name: `2 × 12${UNIT_SPACE}L`, volumeL: 24, workingPressureBar: 200},
  {name: 'AL40', volumeL: 5.7, workingPressureBar: 3000 / PSI_PER_BAR},
  {name: 'AL80', volumeL: 11.1, workingPressureBar: 3000 / PSI_PER_BAR},
  {name: 'HP100', volumeL: 12.9, workingPressureBar: 3442 / PSI_PER_BAR},
  {name: 'HP120', volumeL: 15.3, workingPressureBar: 3442 / PSI_PER_BAR},
];

/** Matches what shows on screen, so 11.1 L at 207 bar is an AL80 too. */
export const standardCylinder = (
  size: Pick<Cylinder, 'volumeL' | 'workingPressureBar'>,
) =>
  STANDARD_CYLINDERS.find(
    ({volumeL, workingPressureBar}) =>
      Math.abs(volumeL - size.volumeL) < 0.05 &&
      Math.abs(workingPressureBar - size.workingPressureBar) < 0.5,
  );
