import {capacityL} from '../../format/units';
import {type Cylinder, type Mix, mixName, totalVolumeL} from '../../models/gas';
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

type Size = Pick<Cylinder, 'volumeL' | 'workingPressureBar'> &
  Partial<Cylinder>;

const cylinderSize = ({f}: Locale, size: Size) =>
  f.units === 'metric'
    ? f.amount('waterVolume', totalVolumeL({rig: 'single', ...size}))
    : f.amount(
        'capacity',
        capacityL(
          totalVolumeL({rig: 'single', ...size}),
          size.workingPressureBar,
        ),
      );

export const cylinderName = (locale: Locale, size: Size) => {
  const measure = cylinderSize(locale, size);
  const name = standardCylinder(size)?.name ?? measure;
  const pressure = locale.f.pressure(size.workingPressureBar);
  return [...new Set([name, measure, pressure])].join(locale.f.dot);
};
