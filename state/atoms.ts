import {atom, type GetRecoilValue, type RecoilState, selector} from 'recoil';
import {byId, type Changes, type Library} from '../models/library';

// Recoil freezes values in development, and the engine memoises inside its own.

export const stored = <T>(key: string, initial?: T) =>
  atom<T>({key, default: initial, dangerouslyAllowMutability: true});

/** Keeps only its latest value; by default a selector keeps every one. */
export const derived = <T>(key: string, compute: (get: GetRecoilValue) => T) =>
  selector<T>({
    key,
    get: ({get}) => compute(get),
    cachePolicy_UNSTABLE: {eviction: 'most-recent'},
    dangerouslyAllowMutability: true,
  });

export const tripsState = stored<Library['trips']>('trips');
const divesState = stored<Library['dives']>('dives');
export const diversState = stored<Library['divers']>('divers');
export const gasesState = stored<Library['gases']>('gases');
export const settingsState = stored<Library['settings']>('settings');

export const libraryState = derived<Library>('library', get => ({
  trips: get(tripsState),
  dives: get(divesState),
  divers: get(diversState),
  gases: get(gasesState),
  settings: get(settingsState),
}));

export const divesByIdState = derived('divesById', get =>
  byId(get(divesState)),
);

export const applyChanges = (
  set: <T>(state: RecoilState<T>, value: T) => void,
  changes: Changes,
): void => {
  const {trips, dives, divers, gases, settings} = changes;
  trips && set(tripsState, trips);
  dives && set(divesState, dives);
  divers && set(diversState, divers);
  gases && set(gasesState, gases);
  settings && set(settingsState, settings);
};
