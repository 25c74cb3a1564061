import {useCallback} from 'react';
import {NewerDataError} from '../../services/storage-service';
import {type Edit, useCommit} from '../../state/library';
import {useLocale} from './locale';
import {useAction} from './useAction';

/** `onSaved` runs only once the edit is stored; otherwise `notice` says why not. */
export const useSave = () => {
  const {t} = useLocale();
  const commit = useCommit();
  const {run, notice} = useAction();
  const save = useCallback(
    (edit: Edit, onSaved?: () => void) =>
      run(
        () => commit(edit, onSaved),
        error => ({
          kind: 'danger',
          title: t('storage.saveFailed'),
          text: t(
            error instanceof NewerDataError
              ? 'storage.newer'
              : 'storage.saveFailedText',
          ),
        }),
      ),
    [run, commit, t],
  );
  return {save, notice};
};
