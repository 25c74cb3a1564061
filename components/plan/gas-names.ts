import {capacityL} from '../../engine';
import {
  type CarriedCylinder,
  type Cylinder,
  type GasRole,
  type Mix,
  mixName,
  startBarOf,
} from '../../models/gas';
import type {Rebreather} from '../../models/rebreather';
import {type CylinderSize, standardCylinder} from '../../models/standards';
import type {Tone} from '../../stylesheets/colors';
import type {Locale} from '../generic/locale';

export const fractionsName = ({f, gasNames}: Locale, mix: Mix): string =>
  mixName(mix, gasNames, f.plain);

/** A name of the user's never hides what is in the cylinder. */
export const gasName = (locale: Locale, gas: Mix & {name: string}): string => {
  const fractions = fractionsName(locale, gas);
  const name = gas.name.trim();
  return name && name !== fractions ? `${name} (${fractions})` : fractions;
};

/** On the loop the bottom gas is the diluent, and deco gases are bailout. */
export const roleName = ({t}: Locale, role: GasRole, isLoop: boolean) => {
  if (isLoop) {
    return t(role === 'bottom' ? 'loop.diluent' : 'loop.bailoutGas');
  }
  return t(role === 'bottom' ? 'gas.bottomGas' : 'gas.decoGas');
};

export const setpointsName = (
  {t, f}: Locale,
  {lowSetpoint, highSetpoint, deco}: Rebreather,
): string =>
  [lowSetpoint, highSetpoint, ...(deco ? [deco.setpoint] : [])]
    .map(f.plain)
    .reduce((from, to) => t('loop.fromTo', {from, to}));

export const gasTone = ({o2Pct}: Mix): Tone => {
  if (o2Pct >= 80) {
    return 'oxygen';
  }
  return o2Pct > 40 ? 'good' : 'label';
};

type Size = CylinderSize & Partial<Pick<Cylinder, 'rig'>>;

/** Litres of water, or in imperial the air that it really holds. */
const measureOf = ({f}: Locale, {volumeL, workingPressureBar}: Size) =>
  f.units === 'metric'
    ? f.amount('waterVolume', volumeL)
    : f.amount('capacity', capacityL(volumeL, workingPressureBar));

const singleName = (locale: Locale, size: Size) => {
  const standard = standardCylinder(size);
  return standard
    ? standard.model ?? locale.f.amount('waterVolume', standard.volumeL)
    : measureOf(locale, size);
};

/** As divers say it: 12 L, AL40, 2 × LP85 sidemount. */
export const cylinderSize = (locale: Locale, cylinder: Size): string => {
  const {rig = 'single'} = cylinder;
  const size = (rig === 'single' ? '' : '2 × ') + singleName(locale, cylinder);
  return rig === 'sidemount'
    ? locale.t('cylinder.sidemountPair', {size})
    : size;
};

/** All that hold one mix: 2 × 12 L + AL80. */
export const cylinderSizes = (locale: Locale, cylinders: Size[]): string =>
  cylinders.map(cylinder => cylinderSize(locale, cylinder)).join(' + ');

/** In full: AL80 · 11.1 L · 207 bar, or 2 × AL80 · 207 bar. */
export const cylinderName = (locale: Locale, cylinder: Size): string => {
  const measure = measureOf(locale, cylinder);
  const size = cylinderSize(locale, cylinder);
  return [
    size,
    size === singleName(locale, cylinder) && measure !== size && measure,
    locale.f.pressure(cylinder.workingPressureBar),
  ]
    .filter(Boolean)
    .join(locale.f.dot);
};

/** The same, with a start pressure that was typed. */
export const filledName = (locale: Locale, cylinder: CarriedCylinder) => {
  const {t, f} = locale;
  const name = cylinderName(locale, cylinder);
  const bar = startBarOf(cylinder);
  return bar === cylinder.workingPressureBar
    ? name
    : name + f.dot + t('cylinder.filledTo', {pressure: f.pressure(bar)});
};

/** A mix with what holds it: EAN50 · 7 L. */
export const gasAndSize = (
  locale: Locale,
  gas: Mix & {name: string; cylinders: Size[]},
): string =>
  gasName(locale, gas) + locale.f.dot + cylinderSizes(locale, gas.cylinders);
