import {NewerDataError} from '../../services/storage-service';
import {type Edit, useCommit, useLibrary} from '../../state/library';
import {type Locale, useLocale} from './locale';
import type {Message} from './Note';
import {useAction} from './useAction';

export const saveFailure = ({t}: Locale, error: unknown): Message => ({
  kind: 'danger',
  title: t('storage.saveFailed'),
  text: t(
    error instanceof NewerDataError
      ? 'storage.newer'
      : 'storage.saveFailedText',
  ),
});

type Save = (
  edit: Edit,
  onSaved?: () => void,
  undoLabel?: string,
) => Promise<void>;

/**
 * `onSaved` runs only once the edit is stored; otherwise `notice` says why not,
 * until a save from anywhere has worked. With an `undoLabel`, which says what
 * was done, the edit can be undone.
 */
export const useSave = () => {
  const locale = useLocale();
  const commit = useCommit();
  const {run, runEach, notice} = useAction(useLibrary());
  const onFailure = (error: unknown) => saveFailure(locale, error);
  const save: Save = (edit, onSaved, undoLabel) =>
    run(() => commit(edit, onSaved, undoLabel), onFailure);
  return {
    save,
    /** For what is stored as it is entered: `save` ignores a call while one runs. */
    saveEach: (edit: Edit) => runEach(() => commit(edit), onFailure),
    notice,
  };
};
