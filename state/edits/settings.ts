import {roundDepthM, type UnitSystem} from '../../format/units';
import type {Dive} from '../../models/dive';
import {DEFAULT_SETTINGS, type Settings} from '../../models/settings';
import type {Edit} from '../library';

const FEET_PER_MIN = {descentRate: 60, ascentRate: 30};

/** A rate that is still the default becomes the round default of the new units. */
const withUnits = (settings: Settings, units: UnitSystem): Settings => {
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

export const changeSettings =
  (change: Partial<Settings>): Edit =>
  ({settings}) => ({
    settings: {
      ...withUnits(settings, change.units ?? settings.units),
      ...change,
    },
  });

/** Gives a dive some settings. It returns the dive itself if that has them. */
export type Replan = (dive: Dive) => Dive;

/** What was dived is history, and keeps the plan that it had. */
export const replanned = (dive: Dive, replan: Replan): Dive =>
  dive.dived.length > 0 ? dive : replan(dive);

export const replanTrips =
  (replan: Replan, tripIds: string[]): Edit =>
  ({dives}) => {
    const chosen = new Set(tripIds);
    return {
      dives: dives.map(dive =>
        chosen.has(dive.tripId) ? replanned(dive, replan) : dive,
      ),
    };
  };
