import {dequal} from 'dequal';
import {createContext, useContext, useRef} from 'react';
import {
  useRecoilCallback,
  useRecoilValue,
  useResetRecoilState,
  useSetRecoilState,
} from 'recoil';
import {type Place, planAt, planOf} from '../engine';
import {type Dive, isValidDive} from '../models/dive';
import {nextDive} from '../models/profile-fill';
import {memberOf} from '../models/team';
import {placeIn} from '../models/trip';
import {derivedFamily, divesByIdState, libraryState, stored} from './atoms';
import {openTripState} from './open-trip';

/** An edit is planned at once; any that follow within this wait for the last. */
const DEBOUNCE_MS = 40;

/** An id that is not stored yet stands for the trip's next dive. */
export type DiveIds = {tripId: string; diveId: string};

/** A screen provides its route's ids, and the hooks here answer for that dive. */
export const OpenDive = createContext<DiveIds | null>(null);

export const useDiveIds = (): DiveIds => {
  const ids = useContext(OpenDive);
  if (!ids) {
    throw new Error('OpenDive is missing');
  }
  return {tripId: ids.tripId, diveId: ids.diveId};
};

interface Edits {
  /** A field that cannot be read holds NaN. */
  dive: Dive;
  isValid: boolean;
  /** What the engine is given: null from the moment that an input is invalid. */
  settled: Dive | null;
}

/** The planner's inputs. */
export interface Draft extends Edits {
  original: Dive;
  /** Whose kit and plan are shown, as a place in the team. */
  member: number;
}

const settle = (dive: Dive): Edits => {
  const isValid = isValidDive(dive);
  return {dive, isValid, settled: isValid ? dive : null};
};

/** Null while no dive differs from what is stored. */
const editsState = stored<Edits | null>('edits', null);
const shownDiverState = stored('shownDiver', '');

const originalState = derivedFamily(
  'original',
  ({tripId, diveId}: DiveIds, get) => {
    const saved = get(divesByIdState).get(diveId);
    const open = get(openTripState(tripId));
    const next = !saved && open ? nextDive(open.trip, get(libraryState)) : null;
    return saved ?? (next && {...next, id: diveId});
  },
);

const draftState = derivedFamily('draft', (ids: DiveIds, get): Draft | null => {
  const original = get(originalState(ids));
  if (!original) {
    return null;
  }
  const edits = get(editsState);
  const own = edits?.dive.id === ids.diveId ? edits : settle(original);
  return {
    ...own,
    original,
    member: Math.max(0, memberOf(own.dive, get(shownDiverState))),
  };
});

const settledState = derivedFamily(
  'settled',
  (ids: DiveIds, get) => get(draftState(ids))?.settled ?? null,
);

const placeState = derivedFamily(
  'place',
  ({tripId, diveId}: DiveIds, get): Place | null => {
    const open = get(openTripState(tripId));
    const index = open ? placeIn(open.trip, diveId) : 0;
    return (
      open && {
        site: open.site,
        previous: index ? open.chain.diveAt(index - 1) : null,
      }
    );
  },
);

const plannedDiveState = derivedFamily('plannedDive', (ids: DiveIds, get) => {
  const place = get(placeState(ids));
  const dive = get(settledState(ids));
  return place && dive && planAt(place, dive);
});

export const useDraft = () => useRecoilValue(draftState(useDiveIds()));
export const usePlace = () => useRecoilValue(placeState(useDiveIds()));

/** The trip that the open dive is in. */
export const useDiveTrip = () =>
  useRecoilValue(openTripState(useDiveIds().tripId));

/** The open dive's plan, unsaved edits included; null while an input is invalid. */
export const usePlannedDive = () =>
  useRecoilValue(plannedDiveState(useDiveIds()));

/** The same, with one diver's plan if they have one. */
export const useOpenPlan = (member: number) => {
  const tripDive = usePlannedDive();
  return {tripDive, plan: tripDive && planOf(tripDive, member)};
};

/** The dive that has unsaved edits, whichever screen is open. */
export const useUnsavedDive = () => useRecoilValue(editsState)?.dive;
export const useDropEdits = () => useResetRecoilState(editsState);
export const useShowDiver = () => useSetRecoilState(shownDiverState);

export const useEditDive = () => {
  const {tripId, diveId} = useDiveIds();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastEditMs = useRef(0);

  return useRecoilCallback(
    ({snapshot, set}) =>
      (edit: (dive: Dive) => Dive) => {
        const original = snapshot
          .getLoadable(originalState({tripId, diveId}))
          .getValue();
        const isInBurst = Date.now() - lastEditMs.current < DEBOUNCE_MS;
        lastEditMs.current = Date.now();
        clearTimeout(timer.current);
        if (isInBurst) {
          timer.current = setTimeout(
            () => set(editsState, edits => edits && settle(edits.dive)),
            DEBOUNCE_MS,
          );
        }
        set(editsState, edits => {
          const own = edits?.dive.id === diveId ? edits : null;
          const before = own?.dive ?? original;
          const next = before && settle(edit(before));
          if (!next || dequal(next.dive, original)) {
            return null;
          }
          // Results are found by a diver's place in the team, so that cannot lag.
          const mayLag =
            next.isValid && own?.settled?.team.length === next.dive.team.length;
          return isInBurst && mayLag ? {...next, settled: own.settled} : next;
        });
      },
    [tripId, diveId],
  );
};
