import {dequal} from 'dequal';
import {planAt} from '../engine';
import {type Dive, isValidDive} from '../models/dive';
import {isQuickPlan} from '../models/quick-plan';
import {memberOf} from '../models/team';
import {
  derived,
  derivedFamily,
  divesByIdState,
  stored,
  tripsState,
} from './atoms';
import {type DiveIds, originalState, placeFor} from './dive-source';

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
export const editsState = stored<Edits[]>('edits', []);
export const shownDiverState = stored('shownDiver', '');

/** Edits can outlive the app, and their dive be moved or marked as dived meanwhile. */
const caughtUp = (dive: Dive, {tripId, start, dived}: Dive): Dive => {
  if (dive.tripId !== tripId) {
    return {...dive, tripId, start, dived};
  }
  return dequal(dive.dived, dived) ? dive : {...dive, dived};
};

export const draftState = derivedFamily(
  'draft',
  (ids: DiveIds, get): Draft | null => {
    const original = get(originalState(ids));
    if (!original) {
      return null;
    }
    const edits = get(editsState).find(each => each.dive.id === ids.diveId);
    const dive = edits ? caughtUp(edits.dive, original) : original;
    return {
      ids,
      dive,
      undo: edits?.undo,
      original,
      isValid: isValidDive(dive),
      member: Math.max(0, memberOf(dive, get(shownDiverState))),
    };
  },
);

/** A step of its own, so that showing another diver plans nothing again. */
const validDiveState = derivedFamily('validDive', (ids: DiveIds, get) => {
  const draft = get(draftState(ids));
  return draft?.isValid ? draft.dive : null;
});

const startState = derivedFamily(
  'start',
  (ids: DiveIds, get) => get(draftState(ids))?.dive.start,
);

/** Joined by spaces, which no id holds, so that other edits of the team keep the place. */
const diverIdsState = derivedFamily('diverIds', (ids: DiveIds, get) =>
  get(draftState(ids))
    ?.dive.team.map(kit => kit.diverId)
    .join(' '),
);

export const placeState = derivedFamily('place', (ids: DiveIds, get) => {
  const start = get(startState(ids));
  const diverIds = get(diverIdsState(ids))?.split(' ');
  return start ? placeFor(ids, {start, diverIds}, get) : null;
});

export const plannedDiveState = derivedFamily(
  'plannedDive',
  (ids: DiveIds, get) => {
    const place = get(placeState(ids));
    const dive = get(validDiveState(ids));
    return place && dive && planAt(place, dive);
  },
);

export const unsavedState = derived(
  'unsaved',
  (get): UnsavedDive | undefined => {
    const unsaved = get(editsState).find(
      ({ids}) =>
        get(divesByIdState).has(ids.diveId) ||
        get(tripsState).some(({id}) => id === ids.tripId),
    );
    const tripId = unsaved && get(divesByIdState).get(unsaved.dive.id)?.tripId;
    return unsaved && tripId && tripId !== unsaved.ids.tripId
      ? {...unsaved, ids: {tripId, diveId: unsaved.dive.id}}
      : unsaved;
  },
);

export const withEdit =
  (
    ids: DiveIds,
    original: Dive,
    edit: (dive: Dive) => Dive,
    undoLabel?: string,
  ) =>
  (all: Edits[]): Edits[] => {
    const own = all.find(({dive}) => dive.id === ids.diveId);
    const others = all.filter(each => each !== own);
    const before = own ? caughtUp(own.dive, original) : original;
    const next = edit(before);
    const dive = dequal(next, original) ? original : next;
    if (undoLabel) {
      return [{ids, dive, undo: {label: undoLabel, before}}, ...others];
    }
    // A quick plan's original moves as it is remembered, so its edits stay.
    return dive === original && !isQuickPlan(ids)
      ? others
      : [{ids, dive}, ...others];
  };
