import {useCallback} from 'react';
import {useRecoilCallback, useRecoilValue} from 'recoil';
import {tripStartMin} from '../models/clock';
import type {Changes, Library} from '../models/library';
import {
  applyChanges,
  derived,
  diversState,
  gasesState,
  libraryState,
  settingsState,
  tripsState,
} from './atoms';
import {useServices} from './services';

const sortedTripsState = derived('sortedTrips', get =>
  [...get(tripsState)].sort((a, b) => tripStartMin(a) - tripStartMin(b)),
);

export const useLibrary = () => useRecoilValue(libraryState);
export const useTrips = () => useRecoilValue(sortedTripsState);
export const useDivers = () => useRecoilValue(diversState);
export const useGases = () => useRecoilValue(gasesState);
export const useSettings = () => useRecoilValue(settingsState);

/** Reads the library when called, without subscribing to it. */
const useReadLibrary = () =>
  useRecoilCallback(
    ({snapshot}) =>
      () =>
        snapshot.getLoadable(libraryState).getValue(),
    [],
  );

export type Edit = (library: Library) => Changes;

/**
 * Stores an edit and only then shows it, so a screen never shows what was not
 * saved. Edits wait their turn, so each one sees those before it. What
 * `onShown` does, such as leaving a screen, is drawn together with the edit.
 */
export const useCommit = () => {
  const {storage, inTurn} = useServices();
  const readLibrary = useReadLibrary();
  const show = useRecoilCallback(
    ({set}) =>
      (changes: Changes) =>
        applyChanges(set, changes),
    [],
  );
  return useCallback(
    (edit: Edit, onShown?: () => void) =>
      inTurn(async () => {
        const changes = edit(readLibrary());
        await storage.save(changes, () => {
          show(changes);
          onShown?.();
        });
      }),
    [storage, inTurn, readLibrary, show],
  );
};
