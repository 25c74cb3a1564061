import {dequal} from 'dequal';
import {useRecoilValue, useSetRecoilState} from 'recoil';
import {siteOf} from '../engine/trip';
import {type Chain, chainFrom, slotsOf} from '../engine/trip/chain';
import type {Site} from '../engine/trip/trip-dive';
import {planSettingsOf} from '../models/settings';
import type {Trip} from '../models/trip';
import {
  derived,
  divesByIdState,
  settingsState,
  stored,
  tripsState,
} from './atoms';

export interface OpenTrip {
  trip: Trip;
  site: Site;
  chain: Chain;
}

const openTripIdState = stored<string | null>('openTripId', null);

/** The last answer, whose dives are reused up to the first dive that changed. */
let known: OpenTrip | undefined;

export const openTripState = derived<OpenTrip | null>('openTrip', get => {
  const id = get(openTripIdState);
  const trip = get(tripsState).find(each => each.id === id);
  if (!trip) {
    return null;
  }
  const fresh = siteOf(trip, planSettingsOf(get(settingsState)));
  const site = known && dequal(known.site, fresh) ? known.site : fresh;
  const slots = slotsOf(trip, get(divesByIdState));
  const chain = chainFrom({site, previous: null}, slots, known?.chain);
  known = {trip, site, chain};
  return known;
});

export const useOpenTrip = () => useRecoilValue(openTripState);
export const useSetOpenTrip = () => useSetRecoilState(openTripIdState);
