import {UNIT_SPACE} from '../../format';
import type {UnitSystem} from '../../format/units';
import type {Dive} from '../../models/dive';
import {defaultOptions} from '../../models/dive-options';
import type {Kit} from '../../models/kit';
import {DEFAULT_SETTINGS} from '../../models/settings';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {lastStopName} from './names';

/** What every plan rests on, and each further option that is switched on. */
export const optionPairs = (
  locale: Locale,
  {options}: Pick<Dive, 'options'>,
  kit: Pick<Kit, 'sacBottom' | 'sacDeco' | 'maxEndM'>,
): LabelledText[] => {
  const {t, f} = locale;
  const {units, decoAscentRate, oxygenBreaks: breaks, safetyStop} = options;
  const usual = defaultOptions(DEFAULT_SETTINGS);
  const pairs: (LabelledText | false | null)[] = [
    [
      t('options.rates'),
      f.pair('rate', options.descentRate, options.ascentRate),
    ],
    [t('options.sac'), f.pair('sac', kit.sacBottom, kit.sacDeco)],
    [t('options.water'), t(`options.${options.waterType}`)],
    [t('settings.lastStop'), lastStopName(locale, units, options.lastStopM)],
    [t('options.ppO2'), f.pair('ppO2', options.ppO2Bottom, options.ppO2Deco)],
    units !== f.units && [t('options.stopStep'), stopStepName(locale, units)],
    decoAscentRate !== null && [
      t('fields.decoAscentRate'),
      f.rate(decoAscentRate),
    ],
    options.switchMin !== usual.switchMin && [
      t('fields.switchMin'),
      f.minutes(options.switchMin),
    ],
    breaks && [
      t('options.oxygenBreaks'),
      f.pair('minutes', breaks.onMin, breaks.offMin),
    ],
    safetyStop && [
      t('table.safety'),
      `${f.depth(safetyStop.depthM)} / ${f.minutes(safetyStop.timeMin)}`,
    ],
    options.turnRule !== usual.turnRule && [
      t('options.turnRule'),
      t(`options.${options.turnRule}`),
    ],
    options.stressFactor !== usual.stressFactor && [
      t('fields.stressFactor'),
      f.plain(options.stressFactor),
    ],
    options.problemMin !== usual.problemMin && [
      t('fields.problemMin'),
      f.minutes(options.problemMin),
    ],
    kit.maxEndM !== null && [t('fields.maxEndM'), f.depth(kit.maxEndM)],
  ];
  return pairs.flatMap(pair => (pair ? [pair] : []));
};

/** In its own units, whatever the user's are. */
export const stopStepName = ({t}: Locale, units: UnitSystem): string =>
  units === 'metric'
    ? `3${UNIT_SPACE}${t('units.m')}`
    : `10${UNIT_SPACE}${t('units.ft')}`;
