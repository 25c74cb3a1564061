import {dequal} from 'dequal';
import {useCallback, useRef} from 'react';
import {useRecoilCallback, useRecoilValue, useSetRecoilState} from 'recoil';
import {type Place, planAt} from '../engine/trip';
import {planOf} from '../engine/trip/trip-dive';
import {compiledDiveSchema, type Dive} from '../models/dive';
import {nextDive} from '../models/profile-fill';
import {teamOf} from '../models/team';
import {placeIn} from '../models/trip';
import {derived, libraryState, stored} from './atoms';
import {openTripState} from './open-trip';

/** An edit is planned at once; any that follow within this wait for the last. */
const DEBOUNCE_MS = 40;

/** The planner's inputs. A field that cannot be read holds NaN. */
export interface Draft {
  original: Dive;
  dive: Dive;
  /** Whose kit and plan are shown, as a place in the team. */
  member: number;
  isValid: boolean;
  /** What the engine is given: null from the moment that an input is invalid. */
  settled: Dive | null;
}

const draftState = stored<Draft | null>('draft', null);

const settledState = derived(
  'settledDive',
  get => get(draftState)?.settled ?? null,
);
const openIdState = derived('openDiveId', get => get(draftState)?.dive.id);

// Each apart, so that saving the dive does not have it planned again.
const siteState = derived('site', get => get(openTripState)?.site ?? null);
const previousState = derived('previousDive', get => {
  const open = get(openTripState);
  const id = get(openIdState);
  const index = open && id ? placeIn(open.trip, id) : 0;
  return open && index > 0 ? open.chain.diveAt(index - 1) : null;
});

const placeState = derived<Place | null>('place', get => {
  const site = get(siteState);
  return site && {site, previous: get(previousState)};
});

const plannedDiveState = derived('plannedDive', get => {
  const place = get(placeState);
  const dive = get(settledState);
  return place && dive && planAt(place, dive);
});

const isValidState = derived(
  'isValid',
  get => get(draftState)?.isValid ?? false,
);
const isEditedState = derived('isEdited', get => {
  const draft = get(draftState);
  return draft !== null && !dequal(draft.dive, draft.original);
});

export const useDraft = () => useRecoilValue(draftState);
/** Reads the dive as edited when called, without subscribing to it. */
export const useReadDive = () =>
  useRecoilCallback(
    ({snapshot}) =>
      () =>
        snapshot.getLoadable(draftState).getValue()?.dive,
    [],
  );

export const usePlace = () => useRecoilValue(placeState);
export const useIsDiveValid = () => useRecoilValue(isValidState);
export const useIsDiveEdited = () => useRecoilValue(isEditedState);

/** The open dive's plan, unsaved edits included; null while an input is invalid. */
export const usePlannedDive = () => useRecoilValue(plannedDiveState);

/** The same, with one diver's plan if they have one. */
export const useOpenPlan = (member: number) => {
  const tripDive = usePlannedDive();
  return {tripDive, plan: tripDive && planOf(tripDive, member)};
};

/** Follows the shown diver into `dive`; null if they are not on it. */
const memberIn = (dive: Dive, draft: Draft | null) => {
  const shownId = draft && teamOf(draft.dive)[draft.member].diverId;
  const member = teamOf(dive).findIndex(kit => kit.diverId === shownId);
  return member < 0 ? null : member;
};

/** Shows the lead diver, unless told to stay with the one who is shown now. */
export const useSetOpenDive = () => {
  const setDraft = useSetRecoilState(draftState);
  return useCallback(
    (dive: Dive | null, keepsDiver = false) =>
      setDraft(
        draft =>
          dive && {
            original: dive,
            dive,
            member: memberIn(dive, keepsDiver ? draft : null) ?? 0,
            isValid: true,
            settled: dive,
          },
      ),
    [setDraft],
  );
};

export const useShowMember = () => {
  const setDraft = useSetRecoilState(draftState);
  return (member: number) => setDraft(draft => draft && {...draft, member});
};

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

const settle = (draft: Draft | null) =>
  draft && {...draft, settled: draft.isValid ? draft.dive : null};

export const useEditDive = () => {
  const setDraft = useSetRecoilState(draftState);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastEditMs = useRef(0);

  return useCallback(
    (edit: (dive: Dive) => Dive) => {
      const isInBurst = Date.now() - lastEditMs.current < DEBOUNCE_MS;
      lastEditMs.current = Date.now();
      clearTimeout(timer.current);
      if (isInBurst) {
        timer.current = setTimeout(() => setDraft(settle), DEBOUNCE_MS);
      }
      setDraft(draft => {
        if (!draft) {
          return null;
        }
        const dive = edit(draft.dive);
        // Results are found by a diver's place in the team, so that cannot lag.
        const isSameTeam = dive.buddies.length === draft.dive.buddies.length;
        const next = {
          ...draft,
          dive,
          member: isSameTeam ? draft.member : memberIn(dive, draft) ?? 0,
          isValid: compiledDiveSchema.safeParse(dive).success,
        };
        return isInBurst && next.isValid && isSameTeam ? next : settle(next);
      });
    },
    [setDraft],
  );
};
