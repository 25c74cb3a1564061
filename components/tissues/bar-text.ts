import {UNIT_SPACE} from '../../format';
import type {Locale} from '../generic/locale';

/** Always two decimals, so that a column lines up. */
export const barFigure = ({f}: Locale, bar: number): string =>
  bar.toFixed(2).replace('.', f.plain(0.5)[1]);

/** Gas pressures in the body are in bar in both systems of units, as ppO2 is. */
export const barText = (locale: Locale, bar: number): string =>
  barFigure(locale, bar) + UNIT_SPACE + locale.f.unit('ppO2');
