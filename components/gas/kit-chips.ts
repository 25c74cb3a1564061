import {bailoutGases, type Segment} from '../../engine';
import {isOnLoop, type LoopKit} from '../../models/circuit';
import {isValidGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import {faultsOf} from '../../models/rebreather';
import type {Tone} from '../../stylesheets/colors';
import type {Locale} from '../generic/locale';
import {gasLabels} from '../plan/gas-labels';
import {
  cylinderSizes,
  fractionsName,
  roleName,
  setpointsName,
} from '../plan/gas-names';

export interface KitChip {
  /** A sheet, or the editor of the gas at that index. */
  opens: 'bottom' | 'loop' | 'bailout' | number;
  label: string;
  detail?: string;
  spoken?: string;
  tone?: Tone;
  isFaulty: boolean;
}

const loopChips = (
  locale: Locale,
  kit: LoopKit,
  isValid: boolean,
): KitChip[] => {
  const {t, f} = locale;
  const [diluent, ...others] = kit.gases;
  const bailout = bailoutGases(kit);
  const cylinders = bailout.flatMap(gas => gas.cylinders);
  const faults = isValid ? null : faultsOf(kit.rebreather);
  return [
    {
      opens: 'loop',
      label:
        t('loop.chip', {mix: fractionsName(locale, diluent)}) +
        f.dot +
        setpointsName(locale, kit.rebreather),
      isFaulty: faults !== null && (faults.loop || !isValidGas(diluent)),
    },
    {
      opens: 'bailout',
      label: t('common.labelled', {
        label: t('loop.bailout'),
        value: cylinders.length,
      }),
      detail:
        cylinders.length === 1
          ? fractionsName(locale, bailout[0]) +
            f.dot +
            cylinderSizes(locale, cylinders)
          : undefined,
      isFaulty:
        cylinders.length === 0 ||
        (faults !== null && (faults.bailout || !others.every(isValidGas))),
    },
  ];
};

/** Only on a dive that is not valid can a gas be outside the limits. */
export const kitChips = (
  locale: Locale,
  kit: Kit,
  segments: Segment[],
  isValid: boolean,
): KitChip[] => {
  if (isOnLoop(kit)) {
    return loopChips(locale, kit, isValid);
  }
  return gasLabels(locale, kit, segments).map(
    ({gas, head, label, tone}, index) => {
      const sizes = cylinderSizes(locale, gas.cylinders);
      const whole = label + locale.f.dot + sizes;
      const detail =
        head === label
          ? sizes
          : sizes + locale.f.dot + locale.t('gas.travelGas');
      return {
        opens: index || 'bottom',
        ...(kit.gases.length > 1 ? {label: head, detail} : {label: whole}),
        spoken: `${roleName(
          locale,
          index ? 'deco' : 'bottom',
          false,
        )}, ${whole}`,
        tone,
        isFaulty: !isValid && !isValidGas(gas),
      };
    },
  );
};
