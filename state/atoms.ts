import {
  atom,
  type GetRecoilValue,
  type RecoilState,
  selector,
  selectorFamily,
  type SerializableParam,
} from 'recoil';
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

/** The same, with one value for each parameter. */
export const derivedFamily = <P extends SerializableParam, T>(
  key: string,
  compute: (parameter: P, get: GetRecoilValue) => T,
) =>
  selectorFamily<T, P>({
    key,
    get:
      parameter =>
      ({get}) =>
        compute(parameter, get),
    cachePolicy_UNSTABLE: {eviction: 'most-recent'},
    dangerouslyAllowMutability: true,
  });

export const tripsState = stored<Library['trips']>('trips');
export const divesState = stored<Library['dives']>('dives');
export const diversState = stored<Library['divers']>('divers');
export const gasesState = stored<Library['gases']>('gases');
export const settingsState = stored<Library['settings']>('settings');
export const noticesState = stored<Library['notices']>('notices');
export const quickPlanState = stored<Library['quickPlan']>('quickPlan');

/** The last edit, if it has a label, with the collections that it replaced. */
export const undoState = stored<{label: string; before: Changes} | null>(
  'undo',
  null,
);

export const libraryState = derived<Library>('library', get => ({
  trips: get(tripsState),
  dives: get(divesState),
  divers: get(diversState),
  gases: get(gasesState),
  settings: get(settingsState),
  quickPlan: get(quickPlanState),
  notices: get(noticesState),
}));

export const divesByIdState = derived('divesById', get =>
  byId(get(divesState)),
);

export const applyChanges = (
  set: <T>(state: RecoilState<T>, value: T) => void,
  changes: Changes,
): void => {
  const {trips, dives, divers, gases, settings, quickPlan, notices} = changes;
  trips && set(tripsState, trips);
  dives && set(divesState, dives);
  divers && set(diversState, divers);
  gases && set(gasesState, gases);
  settings && set(settingsState, settings);
  quickPlan && set(quickPlanState, quickPlan);
  notices && set(noticesState, notices);
};
