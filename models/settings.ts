import {z} from 'zod';
import {UNIT_SYSTEMS} from '../format/units';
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
