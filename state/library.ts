import {useCallback} from 'react';
import {useRecoilCallback, useRecoilValue} from 'recoil';
import {completeChanges} from '../models/changes';
import {tripStartMin} from '../models/clock';
import type {Changes, Library} from '../models/library';
import {
  applyChanges,
  derived,
  diversState,
  gasesState,
  libraryState,
  noticesState,
  settingsState,
  tripsState,
  undoState,
} from './atoms';
import {useServices} from './services';

const sortedTripsState = derived('sortedTrips', get =>
  [...get(tripsState)].sort((a, b) => tripStartMin(a) - tripStartMin(b)),
);

export const useLibrary = () => useRecoilValue(libraryState);
export const useTrips = () => useRecoilValue(sortedTripsState);
export const useDivers = () => useRecoilValue(diversState);
export const useGases = () => useRecoilValue(gasesState);
export const useNotices = () => useRecoilValue(noticesState);
export const useSettings = () => useRecoilValue(settingsState);

/** Reads the library when called, without subscribing to it. */
const useReadLibrary = () =>
  useRecoilCallback(
    ({snapshot}) =>
      () =>
        snapshot.getLoadable(libraryState).getValue(),
    [],
  );

/** `keepsStamps` is for trips that bring their own `changedAt`, as from a file. */
export type Edit = (library: Library) => Changes & {keepsStamps?: boolean};

const replacedBy = (changes: Changes, library: Library): Changes =>
  Object.fromEntries(Object.entries(library).filter(([key]) => key in changes));

/**
 * Stores an edit and only then shows it, so a screen never shows what was not
 * saved. Edits wait their turn, so each one sees those before it. What
 * `onShown` does, such as leaving a screen, is drawn together with the edit.
 * One with an `undoLabel` can be undone until the next one.
 */
export const useCommit = () => {
  const {storage, inTurn} = useServices();
  const readLibrary = useReadLibrary();
  const show = useRecoilCallback(
    ({set}) =>
      (changes: Changes, before: Changes, label?: string) => {
        applyChanges(set, changes);
        if (Object.keys(changes).length > 0) {
          set(undoState, label ? {label, before} : null);
        }
      },
    [],
  );
  return useCallback(
    (edit: Edit, onShown?: () => void, undoLabel?: string) =>
      inTurn(async () => {
        const library = readLibrary();
        const {keepsStamps, ...edited} = edit(library);
        const now = keepsStamps ? null : new Date().toISOString();
        const changes = completeChanges(library, edited, now);
        await storage.save(changes, () => {
          show(changes, replacedBy(changes, library), undoLabel);
          onShown?.();
        });
      }),
    [storage, inTurn, readLibrary, show],
  );
};
