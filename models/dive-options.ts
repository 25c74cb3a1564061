import {z} from 'zod';
import {roundDepthM, UNIT_SYSTEMS} from '../format/units';
import {numberIn} from './fields';
import {RANGES} from './limits';
import {type Settings, settingsSchema} from './settings';

export const TURN_RULES = ['none', 'halves', 'thirds', 'sixths'] as const;

const fromSettings = settingsSchema.shape;

/** What the whole team shares besides the levels. No plan reads the settings. */
export const diveOptionsSchema = z.object({
  /** Sets the stop step, 3 m or 10 ft, and the limits that are round figures. */
  units: z.enum(UNIT_SYSTEMS),
  /** With stops in feet, 3 means 10 ft and 6 means 20 ft. */
  lastStopM: fromSettings.lastStopM,
  ppO2Bottom: fromSettings.ppO2Bottom,
  ppO2Deco: fromSettings.ppO2Deco,
  waterType: fromSettings.waterType,
  descentRate: fromSettings.descentRate,
  ascentRate: fromSettings.ascentRate,
  /** From the first stop on; null keeps the ascent rate. */
  decoAscentRate: numberIn(RANGES.rate).nullable(),
  switchMin: numberIn(RANGES.switchMin),
  oxygenBreaks: z
    .object({
      onMin: numberIn(RANGES.oxygenOnMin),
      offMin: numberIn(RANGES.oxygenOffMin),
    })
    .nullable(),
  safetyStop: z
    .object({
      depthM: numberIn(RANGES.safetyStopM),
      timeMin: numberIn(RANGES.safetyStopMin),
    })
    .nullable(),
  /** Spent at depth before an emergency ascent. */
  problemMin: numberIn(RANGES.problemMin),
  /** Multiplies bottom SAC for minimum gas. */
  stressFactor: numberIn(RANGES.stressFactor),
  turnRule: z.enum(TURN_RULES),
  whatIfMin: numberIn(RANGES.extraMin),
  whatIfDepthM: numberIn(RANGES.extraDepthM),
  sharedSchedule: z.boolean(),
});

export type DiveOptions = z.infer<typeof diveOptionsSchema>;

export const defaultOptions = (settings: Settings): DiveOptions => ({
  units: settings.units,
  lastStopM: settings.lastStopM,
  ppO2Bottom: settings.ppO2Bottom,
  ppO2Deco: settings.ppO2Deco,
  waterType: settings.waterType,
  descentRate: settings.descentRate,
  ascentRate: settings.ascentRate,
  decoAscentRate: null,
  switchMin: 1,
  oxygenBreaks: null,
  safetyStop: null,
  problemMin: 1,
  stressFactor: 2,
  turnRule: 'none',
  whatIfMin: 5,
  whatIfDepthM: roundDepthM(settings.units, 3, 10),
  sharedSchedule: false,
});
