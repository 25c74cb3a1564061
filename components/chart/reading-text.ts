import type {Reading} from '../../engine';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {fractionsName} from '../plan/gas-names';

/** The figures that both the planner's chart and the tissues screen read out. */
export const readingText = (locale: Locale, reading: Reading) => {
  const {t, f} = locale;
  const {toSurfaceMin, cylinder, gaugeBar, ceilingM} = reading;
  return {
    toSurface: [
      t('chart.toSurface'),
      toSurfaceMin === null ? '–' : f.time(toSurfaceMin),
    ],
    gauge: [
      cylinder.role === 'stage'
        ? t('card.roles.stage')
        : fractionsName(locale, cylinder.gas),
      f.pressureLeft(gaugeBar),
    ],
    ceiling: [t('chart.ceiling'), f.ceiling(ceilingM)],
  } satisfies Record<string, LabelledText>;
};
