import {dequal} from 'dequal';
import {createContext, useContext} from 'react';
import {
  type SetRecoilState,
  useRecoilCallback,
  useRecoilValue,
  useSetRecoilState,
} from 'recoil';
import {planAt, planOf} from '../engine';
import {type Dive, isValidDive} from '../models/dive';
import {isQuickPlan} from '../models/quick-plan';
import {memberOf} from '../models/team';
import {derived, derivedFamily, stored} from './atoms';
import {
  type DiveIds,
  diveTripState,
  originalState,
  placeState,
  quickDiveState,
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

export interface UnsavedDive {
  ids: DiveIds;
  /** A field that cannot be read holds NaN. */
  dive: Dive;
}

interface Edits extends UnsavedDive {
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

/** One for each dive that differs from how it was opened, the latest first. */
const editsState = stored<Edits[]>('edits', []);
const shownDiverState = stored('shownDiver', '');

const draftState = derivedFamily('draft', (ids: DiveIds, get): Draft | null => {
  const original = get(originalState(ids));
  if (!original) {
    return null;
  }
  const edits = get(editsState).find(each => each.dive.id === ids.diveId) ?? {
    ids,
    dive: original,
  };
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

/** The quick plan's inputs, for where its start does not matter. */
export const useQuickDive = () => useRecoilValue(quickDiveState(0));

const unsavedState = derived<UnsavedDive | undefined>('unsaved', get =>
  get(editsState).find(({ids}) => !isQuickPlan(ids)),
);

/** A trip's dive that has unsaved edits, whichever screen is open. */
export const useUnsaved = () => useRecoilValue(unsavedState);
export const useUnsavedDive = () => useUnsaved()?.dive;
export const resumeEdits = (set: SetRecoilState, {ids, dive}: UnsavedDive) =>
  set(editsState, [{ids, dive}]);

export const useDropEdits = () => {
  const setEdits = useSetRecoilState(editsState);
  return (diveId: string) =>
    setEdits(all => all.filter(({dive}) => dive.id !== diveId));
};

export const useShowDiver = () => useSetRecoilState(shownDiverState);

/** With an `undoLabel`, which says what was done, an edit can be undone until the next. */
export const useEditDive = () => {
  const ids = useDiveIds();
  return useRecoilCallback(
    ({snapshot, set}) =>
      (edit: (dive: Dive) => Dive, undoLabel?: string) => {
        const original = snapshot.getLoadable(originalState(ids)).getValue();
        set(editsState, all => {
          if (!original) {
            return all;
          }
          const own = all.find(({dive}) => dive.id === ids.diveId);
          const others = all.filter(each => each !== own);
          const before = own?.dive ?? original;
          const next = edit(before);
          const dive = dequal(next, original) ? original : next;
          if (undoLabel) {
            return [{ids, dive, undo: {label: undoLabel, before}}, ...others];
          }
          // A quick plan's original moves as it is remembered, so its edits stay.
          return dive === original && !isQuickPlan(ids)
            ? others
            : [{ids, dive}, ...others];
        });
      },
    [ids],
  );
};
