import {roundNearest} from '../../format/rounding';
import type {Mix} from '../../models/gas';
import type {Locale} from '../generic/locale';

/** As finely as a blender's gauge reads: a tenth of a bar, or a psi. */
export const gaugeText = ({f}: Locale, bar: number): string =>
  f.amount('pressure', bar, shown =>
    roundNearest(shown, f.units === 'metric' ? 1 : 0),
  );

/** A mix as an analyser would read it. */
export const analysisText = ({t, f}: Locale, {o2Pct, hePct}: Mix): string =>
  t('blender.fractions', {
    oxygen: f.share(roundNearest(o2Pct, 1)),
    helium: f.share(roundNearest(hePct, 1)),
  });
