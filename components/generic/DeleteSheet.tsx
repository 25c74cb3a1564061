import type {PropsWithChildren} from 'react';
import type {Edit} from '../../state/library';
import {ConfirmSheet} from './ConfirmSheet';
import {useLocale} from './locale';

interface Props {
  name: string;
  label?: string;
  /** Null while deleting is blocked. */
  edit: Edit | null;
  onDeleted(): void;
  onClose(): void;
}

export const DeleteSheet = ({
  name,
  label,
  onDeleted,
  ...sheet
}: PropsWithChildren<Props>) => {
  const {t} = useLocale();
  return (
    <ConfirmSheet
      title={t('common.deleteTitle', {name})}
      label={label ?? t('common.delete')}
      look="danger"
      undoLabel={t('common.deleted', {name})}
      onSaved={onDeleted}
      {...sheet}
    />
  );
};
