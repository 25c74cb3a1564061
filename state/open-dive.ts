import {useEffect, useRef} from 'react';
import {useRecoilCallback, useRecoilValue} from 'recoil';
import {planAt, type Place} from '../engine/trip';
import {planOf} from '../engine/trip/leg';
import {diveSchema, type Dive} from '../models/dive';
import {isSame} from '../models/same';
import {nextDive} from '../models/profile-fill';
import {derived, libraryState, stored} from './atoms';
import {openTripState} from './open-trip';

/** An edit is planned at once; any that follow within this wait for the last. */
const DEBOUNCE_MS = 40;

/** The planner's inputs. A field that cannot be read holds NaN. */
export interface Draft {
  original: Dive;
  dive: Dive;
  isValid: boolean;
}

const draftState = stored<Draft | null>('draft', null);
/** What the engine is given: null from the moment that an input is invalid. */
const settledState = stored<Dive | null>('settledDive', null);

const openIdState = derived('openDiveId', get => get(draftState)?.dive.id);

const placeState = derived<Place | null>('place', get => {
  const open = get(openTripState);
  const id = get(openIdState);
  const saved = open?.legs.find(leg => leg.id === id);
  return (
    open && (saved ?? {site: open.site, previous: open.legs.at(-1) ?? null})
  );
});

const openLegState = derived('openLeg', get => {
  const place = get(placeState);
  const dive = get(settledState);
  return place && dive && planAt(place, dive);
});

const isEditedState = derived('isEdited', get => {
  const draft = get(draftState);
  return draft !== null && !isSame(draft.dive, draft.original);
});

export const useDraft = () => useRecoilValue(draftState);
export const usePlace = () => useRecoilValue(placeState);
export const useIsDiveEdited = () => useRecoilValue(isEditedState);

/** The open dive's plan, unsaved edits included; null while an input is invalid. */
export const useOpenLeg = () => useRecoilValue(openLegState);

/** The same, with one diver's plan if they have one. */
export const useOpenPlan = (member: number) => {
  const leg = useOpenLeg();
  return {leg, plan: leg && planOf(leg, member)};
};

export const useSetOpenDive = () =>
  useRecoilCallback(
    ({set}) =>
      (dive: Dive | null) => {
        set(draftState, dive && {original: dive, dive, isValid: true});
        set(settledState, dive);
      },
    [],
  );

/** Opens a new dive at the end of the open trip; false if there is no diver yet. */
export const useOpenNextDive = () => {
  const setOpenDive = useSetOpenDive();
  return useRecoilCallback(
    ({snapshot}) =>
      () => {
        const open = snapshot.getLoadable(openTripState).getValue();
        const library = snapshot.getLoadable(libraryState).getValue();
        const dive = open && nextDive(open.trip, library);
        setOpenDive(dive);
        return dive !== null;
      },
    [setOpenDive],
  );
};

export const useEditDive = () => {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const settle = useRecoilCallback(
    ({snapshot, set}) =>
      () => {
        timer.current = undefined;
        const draft = snapshot.getLoadable(draftState).getValue();
        set(settledState, draft?.isValid ? draft.dive : null);
      },
    [],
  );

  return useRecoilCallback(
    ({snapshot, set}) =>
      (edit: (dive: Dive) => Dive) => {
        const draft = snapshot.getLoadable(draftState).getValue();
        if (!draft) {
          return;
        }
        const dive = edit(draft.dive);
        const isValid = diveSchema.safeParse(dive).success;
        set(draftState, {...draft, dive, isValid});
        // Results are found by a diver's place in the team, so that cannot lag.
        const isSameTeam = dive.buddies.length === draft.dive.buddies.length;
        if (!isValid || !isSameTeam || timer.current === undefined) {
          set(settledState, isValid ? dive : null);
        }
        clearTimeout(timer.current);
        timer.current = setTimeout(settle, DEBOUNCE_MS);
      },
    [settle],
  );
};
