import {useMemo} from 'react';
import {useRecoilCallback, useRecoilValue, useResetRecoilState} from 'recoil';
import {undoState} from './atoms';
import {useCommit} from './library';

/** The last edit, if it can be undone. The object is the same for as long as that edit is. */
export const useUndo = () => {
  const offer = useRecoilValue(undoState);
  const dismiss = useResetRecoilState(undoState);
  const commit = useCommit();
  const readOffer = useRecoilCallback(
    ({snapshot}) =>
      () =>
        snapshot.getLoadable(undoState).getValue(),
    [],
  );
  return useMemo(
    () =>
      offer && {
        label: offer.label,
        dismiss,
        // An edit that was still waiting its turn has ended the offer by then.
        undo: () =>
          commit(() =>
            readOffer() === offer ? {...offer.before, keepsStamps: true} : {},
          ),
      },
    [offer, dismiss, commit, readOffer],
  );
};
