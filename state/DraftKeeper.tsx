import {useCallback} from 'react';
import {useUnsavedDive} from './open-dive';
import {useServices} from './services';
import {useWriteWhenIdle} from './when-idle';

const TYPING_PAUSE_MS = 400;

/** Keeps the unsaved dive in a file for as long as there is one. */
export const DraftKeeper = () => {
  const {draft} = useServices();
  const dive = useUnsavedDive() ?? null;
  useWriteWhenIdle(
    useCallback(() => draft.keep(dive), [draft, dive]),
    dive ? TYPING_PAUSE_MS : 0,
  );
  return null;
};
