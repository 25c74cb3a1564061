import type {PropsWithChildren} from 'react';
import type {Edit} from '../../state/library';
import {Button} from './Button';
import {useLocale} from './locale';
import {Sheet} from './Sheet';
import {useSave} from './useSave';

interface Props {
  name: string;
  label?: string;
  /** Null while deleting is blocked. */
  edit: Edit | null;
  onDeleted(): void;
  onClose(): void;
}

/** Asks before deleting, which can then be undone. Its children say what will happen. */
export const DeleteSheet = ({
  name,
  label,
  edit,
  onDeleted,
  onClose,
  children,
}: PropsWithChildren<Props>) => {
  const {t} = useLocale();
  const {save, notice} = useSave();
  return (
    <Sheet
      title={t('common.deleteTitle', {name})}
      onClose={onClose}
      notice={notice}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            look="danger"
            label={label ?? t('common.delete')}
            disabled={!edit}
            onPress={() =>
              edit && save(edit, onDeleted, t('common.deleted', {name}))
            }
          />
        </>
      }>
      {children}
    </Sheet>
  );
};
