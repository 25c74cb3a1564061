import {useCallback} from 'react';
import {useUnsaved} from './open-dive';
import {useServices} from './services';
import {useWriteWhenIdle} from './when-idle';

const TYPING_PAUSE_MS = 300;

/** Keeps the unsaved dive in a file for as long as there is one. */
export const DraftKeeper = () => {
  const {draft} = useServices();
  const unsaved = useUnsaved();
  useWriteWhenIdle(
    useCallback(() => draft.keep(unsaved), [draft, unsaved]),
    unsaved ? TYPING_PAUSE_MS : 0,
  );
  return null;
};
