import {dequal} from 'dequal';
import {createContext, useContext} from 'react';
import {
  atomFamily,
  useRecoilCallback,
  useRecoilValue,
  useResetRecoilState,
  useSetRecoilState,
} from 'recoil';
import {planAt, planOf} from '../engine';
import {type Dive, isValidDive} from '../models/dive';
import {memberOf} from '../models/team';
import {derivedFamily, stored} from './atoms';
import {
  type DiveIds,
  diveTripState,
  originalState,
  placeState,
} from './dive-source';

export {type DiveIds, quickPlanIds} from './dive-source';

/** A screen provides its route's ids, and the hooks here answer for that dive. */
export const OpenDive = createContext<DiveIds | null>(null);

/** Without the route's other parameters, so that all screens share one plan. */
export const useDiveIds = (): DiveIds => {
  const ids = useContext(OpenDive);
  if (!ids) {
    throw new Error('OpenDive is missing');
  }
  const {tripId, diveId, dayMin, afterDiveId, nowMin, isRested} = ids;
  return {tripId, diveId, dayMin, afterDiveId, nowMin, isRested};
};

interface Edits {
  /** A field that cannot be read holds NaN. */
  dive: Dive;
  /** The last edit, if it was one to be undone. */
  undo?: {label: string; before: Dive};
}

/** The planner's inputs. */
export interface Draft extends Edits {
  original: Dive;
  isValid: boolean;
  /** Whose kit and plan are shown, as a place in the team. */
  member: number;
}

/** By dive id, and null while that dive is as it was opened. */
const editsState = atomFamily<Edits | null, string>({
  key: 'edits',
  default: null,
  dangerouslyAllowMutability: true,
});
const shownDiverState = stored('shownDiver', '');

const draftState = derivedFamily('draft', (ids: DiveIds, get): Draft | null => {
  const original = get(originalState(ids));
  if (!original) {
    return null;
  }
  const edits = get(editsState(ids.diveId)) ?? {dive: original};
  return {
    ...edits,
    original,
    isValid: isValidDive(edits.dive),
    member: Math.max(0, memberOf(edits.dive, get(shownDiverState))),
  };
});

/** A step of its own, so that showing another diver plans nothing again. */
const validDiveState = derivedFamily('validDive', (ids: DiveIds, get) => {
  const draft = get(draftState(ids));
  return draft?.isValid ? draft.dive : null;
});

const plannedDiveState = derivedFamily('plannedDive', (ids: DiveIds, get) => {
  const place = get(placeState(ids));
  const dive = get(validDiveState(ids));
  return place && dive && planAt(place, dive);
});

export const useDraft = () => useRecoilValue(draftState(useDiveIds()));
export const usePlace = () => useRecoilValue(placeState(useDiveIds()));

/** The trip that the open dive is in. The quick plan's is not in the library. */
export const useDiveTrip = () => useRecoilValue(diveTripState(useDiveIds()));

/** The open dive's plan, unsaved edits included; null while an input is invalid. */
export const usePlannedDive = () =>
  useRecoilValue(plannedDiveState(useDiveIds()));

/** The same, with one diver's plan if they have one. */
export const useOpenPlan = (member: number) => {
  const tripDive = usePlannedDive();
  return {tripDive, plan: tripDive && planOf(tripDive, member)};
};

export const useUnsavedDive = (): Dive | undefined => undefined;
export const useDropEdits = () =>
  useResetRecoilState(editsState(useDiveIds().diveId));
export const useShowDiver = () => useSetRecoilState(shownDiverState);

/** With an `undoLabel`, which says what was done, an edit can be undone until the next. */
export const useEditDive = () => {
  const ids = useDiveIds();
  return useRecoilCallback(
    ({snapshot, set}) =>
      (edit: (dive: Dive) => Dive, undoLabel?: string) => {
        const original = snapshot.getLoadable(originalState(ids)).getValue();
        set(editsState(ids.diveId), edits => {
          const before = edits?.dive ?? original;
          if (!before || !original) {
            return null;
          }
          const next = edit(before);
          return {
            dive: dequal(next, original) ? original : next,
            undo: undoLabel ? {label: undoLabel, before} : undefined,
          };
        });
      },
    [ids],
  );
};
