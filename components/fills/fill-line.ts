import {type Fill, isStillFull} from '../../engine';
import {roundUp} from '../../format/rounding';
import type {Locale} from '../generic/locale';
import {fractionsName} from '../plan/gas-names';
import {cylinderText} from '../share/kit-facts';

const leastText = ({t, f}: Locale, {leastBar, wanted}: Fill) => {
  if (typeof leastBar === 'string') {
    const problem = t(`fills.${leastBar}`);
    return {least: `▲ ${problem}`, problem};
  }
  const pressure = f.pressureNeeded(leastBar);
  if (leastBar > wanted.bar) {
    return {least: `▲ ${pressure}`, problem: t('fills.short', {pressure})};
  }
  // Rounding up must not put it over a fill that is enough.
  const isAll =
    f.shown('pressure', leastBar, roundUp) > f.shown('pressure', wanted.bar);
  return {least: isAll ? f.pressure(wanted.bar) : pressure, problem: ''};
};

const leftText = (locale: Locale, fill: Fill) => {
  const {t, f} = locale;
  if (!fill.left) {
    return '';
  }
  return isStillFull(fill)
    ? t('fills.stillFull')
    : t('fills.left', {
        pressure: f.pressureLeft(fill.left.bar),
        gas: fractionsName(locale, fill.left.mix),
      });
};

/** One cylinder in words. */
export const lineOf = (locale: Locale, fill: Fill) => ({
  fill,
  gas: fractionsName(locale, fill.wanted.mix),
  size: cylinderText(locale, fill),
  pressure: locale.f.pressure(fill.wanted.bar),
  left: leftText(locale, fill),
  ...leastText(locale, fill),
});

export type FillLine = ReturnType<typeof lineOf>;
