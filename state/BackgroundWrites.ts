import {useCallback, useEffect} from 'react';
import {useRecoilValue} from 'recoil';
import {isQuickPlan} from '../models/quick-plan';
import {tripsState} from './atoms';
import {editsState} from './draft';
import {useLibrary} from './library';
import {useServices} from './services';
import {useWriteWhenIdle} from './when-idle';

const TYPING_PAUSE_MS = 300;
/** Long enough for the screen that follows a save to have been drawn. */
const AFTER_SAVE_MS = 700;
const FLUSH_EVERY_MS = 3000;

const useKeepDrafts = () => {
  const {drafts} = useServices();
  const edits = useRecoilValue(editsState);
  useWriteWhenIdle(
    useCallback(
      () =>
        drafts.keep(
          edits.flatMap(({ids, dive}) => (isQuickPlan(ids) ? [] : {ids, dive})),
        ),
      [drafts, edits],
    ),
    edits.length > 0 ? TYPING_PAUSE_MS : 0,
  );
};

const useKeepLastGood = () => {
  const {storage} = useServices();
  const library = useLibrary();
  useWriteWhenIdle(
    useCallback(() => storage.keepLastGood(library), [storage, library]),
    AFTER_SAVE_MS,
  );
};

const useFlushCache = () => {
  const {cache} = useServices();
  const trips = useRecoilValue(tripsState);
  useEffect(() => {
    const ids = trips.map(trip => trip.id);
    const timer = setInterval(() => cache.flush(ids), FLUSH_EVERY_MS);
    return () => clearInterval(timer);
  }, [cache, trips]);
};

/** Writes what no tap saves: unsaved dives, the last good state and the result cache. */
export const BackgroundWrites = () => {
  useKeepDrafts();
  useKeepLastGood();
  useFlushCache();
  return null;
};
