import type {Segment} from '../../engine/segments';
import type {TripDive} from '../../engine/trip/trip-dive';
import {capacityL} from '../../format/units';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import {type Cylinder, type Mix, mixName} from '../../models/gas';
import {standardCylinder} from '../../models/standards';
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

export const gasTone = ({o2Pct}: Mix): Tone => {
  if (o2Pct >= 80) {
    return 'oxygen';
  }
  return o2Pct > 40 ? 'good' : 'label';
};

const cylinderSize = ({f}: Locale, size: Omit<Cylinder, 'reserveBar'>) =>
  f.units === 'metric'
    ? f.amount('waterVolume', size.volumeL)
    : f.amount('capacity', capacityL(size.volumeL, size.workingPressureBar));

export const cylinderName = (
  locale: Locale,
  size: Omit<Cylinder, 'reserveBar'>,
) => {
  const measure = cylinderSize(locale, size);
  const name = standardCylinder(size)?.name ?? measure;
  const pressure = locale.f.pressure(size.workingPressureBar);
  return [...new Set([name, measure, pressure])].join(locale.f.dot);
};

export const diveName = (
  {t}: Locale,
  {dive, index}: Pick<TripDive, 'dive' | 'index'>,
) => dive?.name.trim() || t('dive.numbered', {number: index + 1});

export const diveNames = (locale: Locale, dives: Dive[]) =>
  dives
    .map(dive => diveName(locale, {dive, index: dive.order}))
    .join(locale.f.dot);

export const diverName = ({t}: Locale, divers: DiverProfile[], id: string) =>
  divers.find(diver => diver.id === id)?.name ?? t('divers.unknown');

export const gradientsName = (pair: {gfLow: number; gfHigh: number}) =>
  `${pair.gfLow}/${pair.gfHigh}`;

/** As dive tables label it, unless that would put it below the dive's bottom. */
export const stopName = ({f}: Locale, segments: Segment[], depthM: number) =>
  segments.some(
    ({kind, toM}) =>
      kind === 'level' && f.shown('depth', toM) >= f.shown('stopDepth', depthM),
  )
    ? f.stopDepth(depthM)
    : f.depth(depthM);

/** A depth as the stop table writes it: a level as entered, or else as a stop. */
export const depthName = (
  locale: Locale,
  segments: Segment[],
  depthM: number,
) =>
  segments.some(({kind, toM}) => kind === 'level' && toM === depthM)
    ? locale.f.depth(depthM)
    : stopName(locale, segments, depthM);
