import {z} from 'zod';
import {roundDepthM, UNIT_SYSTEMS, type UnitSystem} from '../format/units';
import {LANGUAGES} from '../translation/languages';
import {numberIn} from './fields';
import {RANGES} from './limits';

export const waterTypeField = z.enum(['salt', 'fresh']);

export const settingsSchema = z.object({
  language: z.enum(['device', ...LANGUAGES]),
  units: z.enum(UNIT_SYSTEMS),
  ppO2Bottom: numberIn(RANGES.ppO2),
  ppO2Deco: numberIn(RANGES.ppO2),
  lastStopM: z.literal([3, 6]),
  descentRate: numberIn(RANGES.rate),
  ascentRate: numberIn(RANGES.rate),
  waterType: waterTypeField,
  noticeAccepted: z.boolean(),
});

export type WaterType = z.infer<typeof waterTypeField>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'device',
  units: 'metric',
  ppO2Bottom: 1.4,
  ppO2Deco: 1.6,
  lastStopM: 3,
  descentRate: 18,
  ascentRate: 9,
  waterType: 'salt',
  noticeAccepted: false,
};

const FEET_PER_MIN = {descentRate: 60, ascentRate: 30};

/** A rate that is still the default becomes the round default of the new units. */
export const withUnits = (settings: Settings, units: UnitSystem): Settings => {
  const rate = (key: keyof typeof FEET_PER_MIN) => {
    const defaultIn = (system: UnitSystem) =>
      roundDepthM(system, DEFAULT_SETTINGS[key], FEET_PER_MIN[key]);
    return settings[key] === defaultIn(settings.units)
      ? defaultIn(units)
      : settings[key];
  };
  return {
    ...settings,
    units,
    descentRate: rate('descentRate'),
    ascentRate: rate('ascentRate'),
  };
};
