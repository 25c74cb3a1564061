import {dequal} from 'dequal';
import {newStartIn} from '../../engine';
import type {Dive} from '../../models/dive';
import {defaultOptions} from '../../models/dive-options';
import {newId} from '../../models/ids';
import type {QuickSite} from '../../models/quick-plan';
import type {Trip} from '../../models/trip';
import type {Edit} from '../library';
import {saveDive} from './dives';

export const rememberQuickDive =
  (dive: Dive): Edit =>
  ({quickPlan, settings}) => {
    const next = {...quickPlan, dive, defaults: defaultOptions(settings)};
    return dequal(next, quickPlan) ? {} : {quickPlan: next};
  };

export const saveQuickSite =
  (site: QuickSite): Edit =>
  ({quickPlan}) => ({quickPlan: {...quickPlan, ...site}});

const copyFor = (dive: Dive, trip: Trip): Dive => ({
  ...dive,
  id: newId(),
  tripId: trip.id,
  status: 'planned',
});

/** Stores `trip` with a copy of the quick plan as its first dive. */
export const startTripWith =
  (dive: Dive, trip: Trip): Edit =>
  ({trips, dives}) => {
    const copy = copyFor(dive, trip);
    return {
      trips: [...trips, {...trip, diveIds: [copy.id]}],
      dives: [...dives, copy],
    };
  };

/** Adds a copy of the quick plan after a trip's last dive. */
export const addToTrip =
  (dive: Dive, trip: Trip): Edit =>
  library =>
    saveDive({...copyFor(dive, trip), start: newStartIn(trip, library)})(
      library,
    );
