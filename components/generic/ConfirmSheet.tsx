import type {PropsWithChildren} from 'react';
import type {Edit} from '../../state/library';
import {Button} from './Button';
import {useLocale} from './locale';
import {Sheet} from './Sheet';
import {useSave} from './useSave';

interface Props {
  title: string;
  label: string;
  look: 'primary' | 'danger';
  /** Null while it cannot be confirmed. */
  edit: Edit | null;
  undoLabel: string;
  onSaved(): void;
  onClose(): void;
}

/** Asks before an edit, which can then be undone. Its children say what will happen. */
export const ConfirmSheet = ({
  label,
  look,
  edit,
  undoLabel,
  onSaved,
  ...sheet
}: PropsWithChildren<Props>) => {
  const {t} = useLocale();
  const {save, notice} = useSave();
  return (
    <Sheet
      {...sheet}
      notice={notice}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={sheet.onClose} />
          <Button
            look={look}
            label={label}
            disabled={!edit}
            onPress={() => edit && save(edit, onSaved, undoLabel)}
          />
        </>
      }
    />
  );
};
