import type {Dive} from '../../models/dive';
import {isDived} from '../../models/dived';
import {type Settings, withUnits} from '../../models/settings';
import type {Edit} from '../library';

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
  isDived(dive) ? dive : replan(dive);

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
