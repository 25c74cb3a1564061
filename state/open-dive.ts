import {createContext, useContext} from 'react';
import {useRecoilCallback, useRecoilValue, useSetRecoilState} from 'recoil';
import {countedDives, planOf} from '../engine';
import type {Dive} from '../models/dive';
import {
  type DiveIds,
  diveTripState,
  originalState,
  quickDiveState,
} from './dive-source';
import {
  draftState,
  editsState,
  placeState,
  plannedDiveState,
  shownDiverState,
  unsavedState,
  withEdit,
} from './draft';

export {type DiveIds, quickPlanIds} from './dive-source';
export type {Draft, UnsavedDive} from './draft';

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

/** The ended dives that count for the quick plan's team, or would if they were not left out. */
export const useEarlierDives = () => {
  const counting = useRecoilValue(
    diveTripState({...useDiveIds(), isRested: undefined}),
  );
  const dive = useDraft()?.dive;
  return counting && dive
    ? countedDives({...counting.chain.diveAt(0), dive})
    : [];
};

/** A trip's dive that has unsaved edits, whichever screen is open. */
export const useUnsaved = () => useRecoilValue(unsavedState);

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
        if (original) {
          set(editsState, withEdit(ids, original, edit, undoLabel));
        }
      },
    [ids],
  );
};
