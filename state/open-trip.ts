import {useRecoilValue} from 'recoil';
import {type Chain, chainOf, type Site} from '../engine';
import type {Trip} from '../models/trip';
import {derived, derivedFamily, divesState, tripsState} from './atoms';

export interface OpenTrip {
  trip: Trip;
  site: Site;
  chain: Chain;
}

export const tripsAndDivesState = derived('tripsAndDives', get => ({
  trips: get(tripsState),
  dives: get(divesState),
}));

/** All that plans depend on. */
export const useTripsAndDives = () => useRecoilValue(tripsAndDivesState);

export const openTripState = derivedFamily(
  'openTrip',
  (tripId: string, get): OpenTrip | null => {
    const trips = get(tripsState);
    const trip = trips.find(each => each.id === tripId);
    const chain = trip && chainOf(trip, {trips, dives: get(divesState)});
    return chain ? {trip, site: chain.site, chain} : null;
  },
);

export const useOpenTrip = (tripId: string) =>
  useRecoilValue(openTripState(tripId));
